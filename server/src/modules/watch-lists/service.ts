import type { Clock } from '@/domain/clock';
import type { ProductRow } from '../../db/schema/catalog';
import type { WatchListRow } from '../../db/schema/watch-lists';
import { groupBy } from '../../group-by';
import { type ApiError, NotFoundError, ValidationError } from '../../http/errors';
import type { ProductRepository } from '../products/repository';
import type { BuyerContext, ProductService } from '../products/service';
import type { ItemRow, WatchListRepository } from './repository';
import type { WatchList, WatchListSummary } from './schemas';
import { listPreviewArticleNumbers, toSummary } from './to-summary';
import { type Item, MAX_CUSTOMER_ITEM_COUNT, validateItems } from './validate-items';

const MAX_LIST_COUNT = 1000;

type ListEdit = { id: string; editedAt: string };
type NameEdit = ListEdit & { name: string };

export class WatchListService {
  constructor(
    private readonly clock: Clock,
    private readonly watchListRepository: WatchListRepository,
    private readonly productRepository: ProductRepository,
    private readonly products: ProductService,
  ) {}

  listWatchLists(customerNumber: string): WatchListSummary[] {
    const rows = this.watchListRepository.listByCustomer(customerNumber);
    const itemRows = this.watchListRepository.listItems(rows.map((row) => row.id));
    const itemRowsByListId = groupBy(itemRows, (item) => item.listId);
    const products = this.loadPreviewProducts([...itemRowsByListId.values()]);
    return rows.map((row) => toSummary(row, itemRowsByListId.get(row.id) ?? [], products));
  }

  getWatchList(listId: string, buyer: BuyerContext): WatchList {
    const row = this.getOwnRow(buyer.customerNumber, listId);
    if (row.isDeleted) throw new NotFoundError('Watch list', listId);

    const itemRows = this.watchListRepository.listItems([listId]);
    const quantities = new Map(itemRows.map((item) => [item.articleNumber, item.qty]));
    const items = this.products.listProducts([...quantities.keys()], buyer).map((product) => ({
      articleNumber: product.articleNumber,
      qty: quantities.get(product.articleNumber) ?? product.packSize,
      product,
    }));
    return { ...toSummary(row, itemRows, this.loadPreviewProducts([itemRows])), items };
  }

  /** Creating an existing list is a write to its name, so that the request can be replayed. */
  createWatchList(customerNumber: string, edit: NameEdit): WatchListSummary {
    if (this.watchListRepository.findById(edit.id)) return this.renameWatchList(customerNumber, edit);
    this.assertCapacityForList(customerNumber, edit.id);
    this.watchListRepository.insertList(
      { id: edit.id, customerNumber, name: edit.name },
      this.getWriteTime(edit),
    );
    return this.getSummary(customerNumber, edit.id);
  }

  renameWatchList(customerNumber: string, edit: NameEdit): WatchListSummary {
    const { id } = this.getEditableRow(customerNumber, edit);
    this.watchListRepository.writeName(id, edit.name, this.getWriteTime(edit));
    return this.getSummary(customerNumber, id);
  }

  deleteWatchList(customerNumber: string, edit: ListEdit): void {
    const { id } = this.getOwnRow(customerNumber, edit.id);
    this.watchListRepository.writeExistence(id, { isDeleted: true }, this.getWriteTime(edit));
  }

  setItem(customerNumber: string, edit: ListEdit & Item): void {
    const [error] = this.setItems(customerNumber, { ...edit, items: [edit] }).values();
    if (error) throw error;
  }

  /** Writes the valid items, and returns the errors of the others by article number. */
  setItems(customerNumber: string, edit: ListEdit & { items: Item[] }): Map<string, ApiError> {
    const { id } = this.getEditableRow(customerNumber, edit);
    const products = this.productRepository.indexByArticleNumber(
      edit.items.map((item) => item.articleNumber),
    );
    const { validItems, errors } = validateItems(edit.items, products, {
      listItems: this.watchListRepository.listItems([id]),
      otherItemCount: this.watchListRepository.countItemsOutsideList(customerNumber, id),
    });
    if (validItems.length > 0) this.watchListRepository.writeItems(id, validItems, this.getWriteTime(edit));
    return errors;
  }

  removeItem(customerNumber: string, edit: ListEdit & Pick<Item, 'articleNumber'>): void {
    const { id } = this.getEditableRow(customerNumber, edit);
    // An unknown article is in no list, so its tombstone would only take space.
    if (!this.productRepository.findByArticleNumber(edit.articleNumber)) return;
    const tombstone = { articleNumber: edit.articleNumber, qty: null };
    this.watchListRepository.writeItems(id, [tombstone], this.getWriteTime(edit));
  }

  /** Caps `editedAt`, so that a device whose clock is ahead cannot override later edits. */
  private getWriteTime({ editedAt }: ListEdit): string {
    return new Date(Math.min(Date.parse(editedAt), this.clock.now().getTime())).toISOString();
  }

  private getOwnRow(customerNumber: string, listId: string): WatchListRow {
    const row = this.watchListRepository.findById(listId);
    if (row?.customerNumber !== customerNumber) throw new NotFoundError('Watch list', listId);
    return row;
  }

  /** A newer edit restores a deleted list, which then counts towards the customer's limits again. */
  private getEditableRow(customerNumber: string, edit: ListEdit): WatchListRow {
    const row = this.getOwnRow(customerNumber, edit.id);
    if (row.isDeleted && row.updatedAt <= this.getWriteTime(edit))
      this.assertCapacityForList(customerNumber, row.id);
    return row;
  }

  private assertCapacityForList(customerNumber: string, listId: string): void {
    const listCount = this.watchListRepository.listByCustomer(customerNumber).length + 1;
    const itemCount =
      this.watchListRepository.countItemsOutsideList(customerNumber, listId) +
      this.watchListRepository.listItems([listId]).length;
    if (listCount <= MAX_LIST_COUNT && itemCount <= MAX_CUSTOMER_ITEM_COUNT) return;
    throw new ValidationError({
      field: 'id',
      message: `A customer has at most ${MAX_LIST_COUNT} watch lists and ${MAX_CUSTOMER_ITEM_COUNT} items`,
    });
  }

  private getSummary(customerNumber: string, listId: string): WatchListSummary {
    const itemRows = this.watchListRepository.listItems([listId]);
    return toSummary(this.getOwnRow(customerNumber, listId), itemRows, this.loadPreviewProducts([itemRows]));
  }

  private loadPreviewProducts(itemRowsOfLists: ItemRow[][]): Map<string, ProductRow> {
    return this.productRepository.indexByArticleNumber(itemRowsOfLists.flatMap(listPreviewArticleNumbers));
  }
}

import type { Clock } from '@/domain/clock';
import { MAX_ORDER_LINE_COUNT } from '@/domain/limits';
import { isValidQuantity } from '@/domain/quantity';
import type { WatchListRow } from '../../db/schema/watch-lists';
import { groupBy } from '../../group-by';
import { NotFoundError, ValidationError } from '../../http/errors';
import { getMainImageUrl, PREVIEW_IMAGE_COUNT, selectPreviewImageUrls } from '../media/image-url';
import type { ProductRepository } from '../products/repository';
import type { BuyerContext, ProductService } from '../products/service';
import type { ItemRow, WatchListRepository } from './repository';
import type { WatchList, WatchListSummary } from './schemas';

const MAX_LIST_COUNT = 1000;
const MAX_ITEM_COUNT = MAX_ORDER_LINE_COUNT;

type ListEdit = { id: string; editedAt: string };
type NameEdit = ListEdit & { name: string };
type ItemEdit = ListEdit & { articleNumber: string };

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
    return rows.map((row) => this.toSummary(row, itemRowsByListId.get(row.id) ?? []));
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
    return { ...this.toSummary(row, itemRows), items };
  }

  /** Creating an existing list is a write to its name, so that the request can be replayed. */
  createWatchList(customerNumber: string, edit: NameEdit): WatchListSummary {
    if (this.watchListRepository.findById(edit.id)) return this.renameWatchList(customerNumber, edit);
    if (this.watchListRepository.listByCustomer(customerNumber).length >= MAX_LIST_COUNT) {
      throw new ValidationError({
        field: 'id',
        message: `A customer has at most ${MAX_LIST_COUNT} watch lists`,
      });
    }
    this.watchListRepository.insertList(
      { id: edit.id, customerNumber, name: edit.name },
      this.getWriteTime(edit),
    );
    return this.getSummary(customerNumber, edit.id);
  }

  renameWatchList(customerNumber: string, edit: NameEdit): WatchListSummary {
    const { id } = this.getOwnRow(customerNumber, edit.id);
    this.watchListRepository.writeName(id, edit.name, this.getWriteTime(edit));
    return this.getSummary(customerNumber, id);
  }

  deleteWatchList(customerNumber: string, edit: ListEdit): void {
    const { id } = this.getOwnRow(customerNumber, edit.id);
    this.watchListRepository.writeExistence(id, { isDeleted: true }, this.getWriteTime(edit));
  }

  setItem(customerNumber: string, edit: ItemEdit & { qty: number }): void {
    const { articleNumber, qty } = edit;
    const { id: listId } = this.getOwnRow(customerNumber, edit.id);
    this.assertValidItem(articleNumber, qty);
    const otherItems = this.watchListRepository
      .listItems([listId])
      .filter((item) => item.articleNumber !== articleNumber);
    if (otherItems.length >= MAX_ITEM_COUNT) {
      throw new ValidationError({
        field: 'articleNumber',
        message: `A watch list has at most ${MAX_ITEM_COUNT} items`,
      });
    }
    this.watchListRepository.writeItem({ listId, articleNumber, qty }, this.getWriteTime(edit));
  }

  removeItem(customerNumber: string, edit: ItemEdit): void {
    const { id: listId } = this.getOwnRow(customerNumber, edit.id);
    this.watchListRepository.writeItem(
      { listId, articleNumber: edit.articleNumber, qty: null },
      this.getWriteTime(edit),
    );
  }

  private assertValidItem(articleNumber: string, qty: number): void {
    const product = this.productRepository.findByArticleNumber(articleNumber);
    if (!product) throw new NotFoundError('Product', articleNumber);
    if (!isValidQuantity(qty, product.packSize)) {
      throw new ValidationError({
        field: 'qty',
        message: `${qty} is not a multiple of packSize ${product.packSize}`,
      });
    }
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

  private getSummary(customerNumber: string, listId: string): WatchListSummary {
    return this.toSummary(
      this.getOwnRow(customerNumber, listId),
      this.watchListRepository.listItems([listId]),
    );
  }

  private toSummary({ id, name, createdAt, updatedAt }: WatchListRow, itemRows: ItemRow[]): WatchListSummary {
    const articleNumbers = itemRows.slice(0, PREVIEW_IMAGE_COUNT).map((item) => item.articleNumber);
    const imageUrls = this.productRepository.listByArticleNumbers(articleNumbers).map(getMainImageUrl);
    return {
      id,
      name,
      createdAt,
      updatedAt,
      itemCount: itemRows.length,
      imageUrls: selectPreviewImageUrls(imageUrls),
    };
  }
}

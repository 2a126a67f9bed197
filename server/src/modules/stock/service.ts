import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Clock } from '@/domain/clock';
import type { Database } from '../../db/databases';
import type { ProductRow } from '../../db/schema/catalog';
import { branchStock, deliveryStock } from '../../db/schema/stock';
import { isInJsonArray, prepareInsert, runInTransaction } from '../../db/statements';
import type { BranchService } from '../branches/service';
import type { ArticleStock, StockInfo } from './schemas';

type StockedProduct = Pick<ProductRow, 'articleNumber' | 'leadTimeDays'>;
type StockLookup = (product: StockedProduct) => StockInfo;
type StockListener = (items: ArticleStock[]) => void;

export class StockService {
  private readonly listeners: StockListener[] = [];
  private readonly selectDeliveryStock;
  private readonly selectBranchStock;
  private readonly insertDeliveryStock;
  private readonly insertBranchStock;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly branches: BranchService,
  ) {
    this.selectDeliveryStock = database
      .select()
      .from(deliveryStock)
      .where(isInJsonArray(deliveryStock.articleNumber, 'articleNumbers'))
      .prepare();
    this.selectBranchStock = database
      .select({ articleNumber: branchStock.articleNumber, qty: branchStock.qty })
      .from(branchStock)
      .where(
        and(
          isInJsonArray(branchStock.articleNumber, 'articleNumbers'),
          eq(branchStock.branchId, sql.placeholder('branchId')),
        ),
      )
      .prepare();
    this.insertDeliveryStock = prepareInsert(database, deliveryStock);
    this.insertBranchStock = prepareInsert(database, branchStock);
  }

  /** Reads the stock of all `products` in two queries, and returns a lookup into the result. */
  loadStockLookup(products: StockedProduct[], branchId: string): StockLookup {
    const articleNumbers = JSON.stringify(products.map((product) => product.articleNumber));
    const deliveryQuantities = indexQuantities(this.selectDeliveryStock.all({ articleNumbers }));
    const branchQuantities = indexQuantities(this.selectBranchStock.all({ articleNumbers, branchId }));
    const fetchedAt = this.clock.now().toISOString();
    return ({ articleNumber, leadTimeDays }) => ({
      articleNumber,
      deliveryQty: deliveryQuantities.get(articleNumber) ?? 0,
      branchId,
      branchQty: branchQuantities.get(articleNumber) ?? 0,
      leadTimeDays,
      fetchedAt,
    });
  }

  /** Returns the stock at one branch or, without `branchId`, at every branch. */
  listStock(products: StockedProduct[], branchId?: string): StockInfo[] {
    if (branchId) this.branches.assertExists(branchId);
    const branchIds = branchId ? [branchId] : this.branches.listBranches().map(({ id }) => id);
    return branchIds.flatMap((id) => products.map(this.loadStockLookup(products, id)));
  }

  /** `listener` runs after each committed update, with the complete new stock of its articles. */
  addChangeListener(listener: StockListener): void {
    this.listeners.push(listener);
  }

  replaceStock(items: ArticleStock[]): void {
    const branchIds = new Set(items.flatMap((item) => item.branches.map(({ branchId }) => branchId)));
    for (const branchId of branchIds) this.branches.assertExists(branchId, 'items.branches.branchId');

    const articleNumbers = items.map((item) => item.articleNumber);
    runInTransaction(this.database, () => {
      this.database.delete(deliveryStock).where(inArray(deliveryStock.articleNumber, articleNumbers)).run();
      this.database.delete(branchStock).where(inArray(branchStock.articleNumber, articleNumbers)).run();
      for (const item of items) this.insertArticleStock(item);
    });
    for (const listener of this.listeners) listener(items);
  }

  private insertArticleStock({ articleNumber, deliveryQty, branches }: ArticleStock): void {
    if (deliveryQty > 0) this.insertDeliveryStock({ articleNumber, qty: deliveryQty });
    for (const { branchId, qty } of branches) {
      if (qty > 0) this.insertBranchStock({ articleNumber, branchId, qty });
    }
  }
}

function indexQuantities(rows: { articleNumber: string; qty: number }[]): Map<string, number> {
  return new Map(rows.map((row) => [row.articleNumber, row.qty]));
}

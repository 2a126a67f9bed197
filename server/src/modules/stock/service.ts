import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Clock } from '@/domain/clock';
import type { Database } from '../../db/databases';
import type { ProductRow } from '../../db/schema/catalog';
import { stock } from '../../db/schema/stock';
import { createRowDecoder, isInJsonArray, prepareInsert, runInTransaction } from '../../db/statements';
import type { BranchService } from '../branches/service';
import type { ArticleStock, Quantities, StockInfo } from './schemas';

type StockedProduct = Pick<ProductRow, 'articleNumber' | 'leadTimeDays'>;
export type StockLookup<Product = StockedProduct> = (product: Product) => StockInfo;
type StockListener = (items: ArticleStock[]) => void;

const NO_STOCK: Quantities = { deliveryQty: 0, branchQty: 0 };

export class StockService {
  private readonly listeners: StockListener[] = [];
  private readonly selectQuantities;
  private readonly deleteRows;
  private readonly insertRow;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly branches: BranchService,
  ) {
    this.selectQuantities = database
      .select({
        articleNumber: stock.articleNumber,
        deliveryQty: stock.deliveryQty,
        branchQty: sql<number>`coalesce(${stock.branchQuantities} ->> ${sql.placeholder('branchPath')}, 0)`,
      })
      .from(sql`json_each(${sql.placeholder('articleNumbers')}) as article_numbers`)
      .innerJoin(stock, eq(stock.articleNumber, sql`article_numbers.value`))
      .prepare();
    this.deleteRows = database
      .delete(stock)
      .where(isInJsonArray(stock.articleNumber, 'articleNumbers'))
      .prepare();
    this.insertRow = prepareInsert(database, stock);
  }

  /** Reads the stock of all `products` in one query, and returns a lookup into the result. */
  loadStockLookup(products: StockedProduct[], branchId: string): StockLookup {
    const articleNumbers = JSON.stringify(products.map((product) => product.articleNumber));
    const rows = this.selectQuantities.all({ articleNumbers, branchPath: `$.${JSON.stringify(branchId)}` });
    const rowsByArticleNumber = new Map(rows.map((row) => [row.articleNumber, row]));
    return this.createStockLookup(
      branchId,
      (product) => rowsByArticleNumber.get(product.articleNumber) ?? NO_STOCK,
    );
  }

  createStockLookup<Product extends StockedProduct>(
    branchId: string,
    getQuantities: (product: Product) => Quantities,
  ): StockLookup<Product> {
    const fetchedAt = this.clock.now().toISOString();
    return (product) => {
      const { articleNumber, leadTimeDays } = product;
      const { deliveryQty, branchQty } = getQuantities(product);
      return { articleNumber, deliveryQty, branchId, branchQty, leadTimeDays, fetchedAt };
    };
  }

  /** Returns the stock at one branch or, without `branchId`, at every branch. */
  listStock(products: StockedProduct[], branchId?: string): StockInfo[] {
    if (branchId) this.branches.assertExists(branchId);
    const branchIds = branchId ? [branchId] : this.branches.listBranches().map(({ id }) => id);
    return branchIds.flatMap((id) => products.map(this.loadStockLookup(products, id)));
  }

  /** Streams every article for which the ERP has sent stock. Drizzle's driver can only load all rows at once. */
  *readAllStock(): Generator<ArticleStock> {
    const decodeRow = createRowDecoder(getTableColumns(stock));
    const statement = this.database.$client.prepare<[], unknown[]>(
      this.database.select().from(stock).toSQL().sql,
    );
    for (const values of statement.raw().iterate()) yield toArticleStock(decodeRow(values));
  }

  /** `listener` runs after each committed update, with the complete new stock of its articles. */
  addChangeListener(listener: StockListener): void {
    this.listeners.push(listener);
  }

  replaceStock(items: ArticleStock[]): void {
    const branchIds = new Set(items.flatMap((item) => item.branches.map(({ branchId }) => branchId)));
    for (const branchId of branchIds) this.branches.assertExists(branchId, 'items.branches.branchId');

    const articleNumbers = JSON.stringify(items.map((item) => item.articleNumber));
    runInTransaction(this.database, () => {
      this.deleteRows.run({ articleNumbers });
      for (const item of items) this.insertRow(toStockRow(item));
    });
    for (const listener of this.listeners) listener(items);
  }
}

function toArticleStock({
  articleNumber,
  deliveryQty,
  branchQuantities,
}: typeof stock.$inferSelect): ArticleStock {
  const branches = Object.entries(branchQuantities).map(([branchId, qty]) => ({ branchId, qty }));
  return { articleNumber, deliveryQty, branches };
}

function toStockRow({ articleNumber, deliveryQty, branches }: ArticleStock): typeof stock.$inferSelect {
  const entries = branches.filter(({ qty }) => qty > 0).map(({ branchId, qty }) => [branchId, qty] as const);
  return { articleNumber, deliveryQty, branchQuantities: Object.fromEntries(entries) };
}

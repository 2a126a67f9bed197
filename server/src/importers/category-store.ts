import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../db/databases';
import { categories, type CategoryRow, products } from '../db/schema/catalog';

/** Resolves category paths to stable ids, and keeps the categories' summary columns current. */
export class CategoryStore {
  private readonly database: Database;
  private readonly childIdsByParentId = new Map<number | null, Map<string, number>>();
  private readonly parentIdsById = new Map<number, number | null>();

  constructor(database: Database) {
    this.database = database;
    for (const row of database.select().from(categories).all()) this.cacheCategory(row);
  }

  /** Returns the id of the path's last category, or null for an empty path. Creates missing categories. */
  resolvePath(categoryPath: string[]): number | null {
    let categoryId: number | null = null;
    for (const name of categoryPath) {
      categoryId =
        this.childIdsByParentId.get(categoryId)?.get(name) ?? this.insertCategory(categoryId, name);
    }
    return categoryId;
  }

  isInSubtree(categoryId: number | null, rootId: number | null): boolean {
    if (categoryId === null) return false;
    return categoryId === rootId || this.isInSubtree(this.parentIdsById.get(categoryId) ?? null, rootId);
  }

  /** Recomputes `productCount` and `imageName` of every category from the products in its subtree. */
  updateSummaries(): void {
    const rowsById = new Map<number | null, CategoryRow>();
    for (const row of this.database.select().from(categories).all()) {
      rowsById.set(row.id, { ...row, productCount: 0, imageName: null });
    }
    for (const summary of this.summarizeDirectProducts()) {
      for (let row = rowsById.get(summary.categoryId); row; row = rowsById.get(row.parentId)) {
        row.productCount += summary.productCount;
        row.imageName ??= summary.imageName;
      }
    }
    for (const { id, productCount, imageName } of rowsById.values()) {
      this.database.update(categories).set({ productCount, imageName }).where(eq(categories.id, id)).run();
    }
  }

  private insertCategory(parentId: number | null, name: string): number {
    const row = this.database.insert(categories).values({ parentId, name }).returning().get();
    this.cacheCategory(row);
    return row.id;
  }

  private cacheCategory({ id, parentId, name }: CategoryRow): void {
    const idsByName = this.childIdsByParentId.get(parentId) ?? new Map<string, number>();
    this.childIdsByParentId.set(parentId, idsByName.set(name, id));
    this.parentIdsById.set(id, parentId);
  }

  /** Largest category first, so that a parent shows the image of its most typical product. */
  private summarizeDirectProducts(): {
    categoryId: number | null;
    productCount: number;
    imageName: string | null;
  }[] {
    return this.database
      .select({
        categoryId: products.categoryId,
        productCount: count(),
        imageName: sql<string | null>`min(${products.imageNames} ->> 0)`,
      })
      .from(products)
      .where(and(eq(products.isDiscontinued, false), isNotNull(products.categoryId)))
      .groupBy(products.categoryId)
      .orderBy(sql`count(*) desc`, products.categoryId)
      .all();
  }
}

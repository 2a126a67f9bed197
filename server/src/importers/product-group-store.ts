import type { Database } from '../db/databases';
import { type ProductGroupRow, productGroups } from '../db/schema/catalog';

/** The suppliers' coded product groups, which become category paths. */
export class ProductGroupStore {
  private readonly database: Database;
  private readonly groupsByKey: Map<string | null, ProductGroupRow>;
  private readonly cachedPathsByKey = new Map<string, string[]>();

  constructor(database: Database) {
    const groups = database.select().from(productGroups).all();
    this.database = database;
    this.groupsByKey = new Map(groups.map((group) => [group.key, group]));
  }

  saveGroup(group: ProductGroupRow): void {
    this.database
      .insert(productGroups)
      .values(group)
      .onConflictDoUpdate({ target: productGroups.key, set: group })
      .run();
    this.groupsByKey.set(group.key, group);
    this.cachedPathsByKey.clear();
  }

  /** Returns the names from the top group down to `key`, or undefined if none of them has a name. */
  findCategoryPath(key: string): string[] | undefined {
    let categoryPath = this.cachedPathsByKey.get(key);
    if (!categoryPath) {
      categoryPath = this.buildCategoryPath(key);
      this.cachedPathsByKey.set(key, categoryPath);
    }
    return categoryPath.length > 0 ? categoryPath : undefined;
  }

  private buildCategoryPath(key: string): string[] {
    // A set, because a file can make a group its own ancestor.
    const ancestors = new Set<ProductGroupRow>();
    let group = this.groupsByKey.get(key);
    while (group && !ancestors.has(group)) {
      ancestors.add(group);
      group = this.groupsByKey.get(group.parentKey);
    }
    const names = [...ancestors].map(({ name }) => name);
    return names.filter((name) => name !== '').toReversed();
  }
}

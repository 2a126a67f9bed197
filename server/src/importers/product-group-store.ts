import type { Database } from '../db/databases';
import { type ProductGroupRow, productGroups } from '../db/schema/catalog';

/** The suppliers' coded product groups, which become category paths. */
export class ProductGroupStore {
  private readonly database: Database;
  private readonly groupsByKey: Map<string | null, ProductGroupRow>;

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
  }

  /** Returns the names from the top group down to `key`, or undefined if none of them has a name. */
  findCategoryPath(key: string): string[] | undefined {
    // A set, because a file can make a group its own ancestor.
    const lineage = new Set<ProductGroupRow>();
    let group = this.groupsByKey.get(key);
    while (group && !lineage.has(group)) {
      lineage.add(group);
      group = this.groupsByKey.get(group.parentKey);
    }
    const names = [...lineage].map(({ name }) => name).filter((name) => name !== '');
    return names.length > 0 ? names.toReversed() : undefined;
  }
}

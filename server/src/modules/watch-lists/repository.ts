import { and, count, desc, eq, isNotNull, lte, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { watchListItems, type WatchListRow, watchLists } from '../../db/schema/watch-lists';
import { isInJsonArray, runInTransaction } from '../../db/statements';

export type ItemRow = Pick<typeof watchListItems.$inferSelect, 'listId' | 'articleNumber' | 'qty'>;

/**
 * A list's name, its existence and each of its items are separate last-write-wins registers. Every write
 * is conditional on `editedAt`, so the result does not depend on the order or the number of deliveries.
 */
export class WatchListRepository {
  private readonly selectById;
  private readonly selectByCustomer;
  private readonly selectItems;
  private readonly selectItemCount;
  private readonly upsertItem;

  constructor(private readonly database: Database) {
    const isCurrentListOfCustomer = and(
      eq(watchLists.customerNumber, sql.placeholder('customerNumber')),
      eq(watchLists.isDeleted, false),
    );
    this.selectById = database
      .select()
      .from(watchLists)
      .where(eq(watchLists.id, sql.placeholder('listId')))
      .prepare();
    this.selectByCustomer = database
      .select()
      .from(watchLists)
      .where(isCurrentListOfCustomer)
      .orderBy(desc(watchLists.updatedAt), watchLists.id)
      .prepare();
    this.selectItems = database
      .select({
        listId: watchListItems.listId,
        articleNumber: watchListItems.articleNumber,
        qty: watchListItems.qty,
      })
      .from(watchListItems)
      .where(and(isInJsonArray(watchListItems.listId, 'listIds'), isNotNull(watchListItems.qty)))
      .orderBy(watchListItems.createdAt, sql`${watchListItems}.rowid`)
      .prepare();
    this.selectItemCount = database
      .select({ itemCount: count(watchListItems.qty) })
      .from(watchLists)
      .innerJoin(watchListItems, eq(watchListItems.listId, watchLists.id))
      .where(and(isCurrentListOfCustomer, ne(watchLists.id, sql.placeholder('listId'))))
      .prepare();
    const editedAt = sql.placeholder('editedAt');
    this.upsertItem = database
      .insert(watchListItems)
      .values({
        listId: sql.placeholder('listId'),
        articleNumber: sql.placeholder('articleNumber'),
        qty: sql.placeholder('qty'),
        createdAt: editedAt,
        editedAt,
      })
      .onConflictDoUpdate({
        target: [watchListItems.listId, watchListItems.articleNumber],
        set: { qty: sql`excluded.qty`, editedAt: sql`excluded.edited_at` },
        setWhere: lte(watchListItems.editedAt, editedAt),
      })
      .prepare();
  }

  /** Also finds a deleted list. */
  findById(listId: string): WatchListRow | undefined {
    return this.selectById.get({ listId });
  }

  listByCustomer(customerNumber: string): WatchListRow[] {
    return this.selectByCustomer.all({ customerNumber });
  }

  listItems(listIds: string[]): ItemRow[] {
    return this.selectItems.all({ listIds: JSON.stringify(listIds) });
  }

  countItemsOutsideList(customerNumber: string, listId: string): number {
    return this.selectItemCount.get({ customerNumber, listId })?.itemCount ?? 0;
  }

  insertList(list: Pick<WatchListRow, 'id' | 'customerNumber' | 'name'>, editedAt: string): void {
    this.database
      .insert(watchLists)
      .values({ ...list, nameEditedAt: editedAt, createdAt: editedAt, updatedAt: editedAt })
      .run();
  }

  writeName(listId: string, name: string, editedAt: string): void {
    runInTransaction(this.database, () => {
      this.database
        .update(watchLists)
        .set({ name, nameEditedAt: editedAt })
        .where(and(eq(watchLists.id, listId), lte(watchLists.nameEditedAt, editedAt)))
        .run();
      this.writeExistence(listId, { isDeleted: false }, editedAt);
    });
  }

  /** A `qty` of null removes the item. */
  writeItems(listId: string, items: Omit<ItemRow, 'listId'>[], editedAt: string): void {
    runInTransaction(this.database, () => {
      for (const { articleNumber, qty } of items)
        this.upsertItem.run({ listId, articleNumber, qty, editedAt });
      this.writeExistence(listId, { isDeleted: false }, editedAt);
    });
  }

  writeExistence(listId: string, { isDeleted }: Pick<WatchListRow, 'isDeleted'>, editedAt: string): void {
    this.database
      .update(watchLists)
      .set({ isDeleted, updatedAt: editedAt })
      .where(and(eq(watchLists.id, listId), lte(watchLists.updatedAt, editedAt)))
      .run();
  }
}

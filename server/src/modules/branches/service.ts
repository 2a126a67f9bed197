import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { branches } from '../../db/schema/branches';
import { ValidationError } from '../../http/errors';
import type { Branch, BranchInput } from './schemas';

export class BranchService {
  private readonly selectAll;
  private readonly selectById;
  /** Branches are never deleted, so one that exists has to be looked up only once. */
  private readonly knownIds = new Set<string>();

  constructor(private readonly database: Database) {
    this.selectAll = database.select().from(branches).orderBy(branches.name).prepare();
    this.selectById = database
      .select({ id: branches.id })
      .from(branches)
      .where(eq(branches.id, sql.placeholder('branchId')))
      .prepare();
  }

  listBranches(): Branch[] {
    return this.selectAll.all();
  }

  /** Throws a `ValidationError` for the request's `field` unless the branch exists. */
  assertExists(branchId: string, field = 'branchId'): void {
    if (this.knownIds.has(branchId)) return;
    if (!this.selectById.get({ branchId }))
      throw new ValidationError({ field, message: `Unknown branch ${branchId}` });
    this.knownIds.add(branchId);
  }

  saveBranch(id: string, { street = null, phone = null, ...fields }: BranchInput): void {
    // Without `id`, because assigning it makes SQLite check the foreign key of every order.
    const values = { street, phone, ...fields };
    this.database
      .insert(branches)
      .values({ id, ...values })
      .onConflictDoUpdate({ target: branches.id, set: values })
      .run();
  }
}

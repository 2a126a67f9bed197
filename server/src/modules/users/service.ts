import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { customers, users } from '../../db/schema/customers';
import { NotFoundError } from '../../http/errors';
import type { BranchService } from '../branches/service';
import type { User, UserUpdate } from './schemas';

type LoginName = Pick<User, 'customerNumber' | 'username'>;

export function normalizeUsername(username: string): string {
  return username.normalize().toLowerCase();
}

export class UserService {
  private readonly selectUser;

  constructor(
    private readonly database: Database,
    private readonly branches: BranchService,
  ) {
    this.selectUser = database
      .select({
        id: users.id,
        customerNumber: users.customerNumber,
        username: users.username,
        companyName: customers.companyName,
        defaultBranchId: users.defaultBranchId,
        biometricEnabled: users.biometricEnabled,
        trackingConsent: users.trackingConsent,
      })
      .from(users)
      .innerJoin(customers, eq(customers.customerNumber, users.customerNumber))
      .where(eq(users.id, sql.placeholder('userId')))
      .prepare();
  }

  getUser(userId: string): User {
    const user = this.selectUser.get({ userId });
    if (!user) throw new NotFoundError('User', userId);
    return user;
  }

  findUserId({ customerNumber, username }: LoginName): string | undefined {
    const hasLoginName = and(
      eq(users.customerNumber, customerNumber),
      eq(users.normalizedUsername, normalizeUsername(username)),
    );
    return this.database.select({ id: users.id }).from(users).where(hasLoginName).get()?.id;
  }

  updateSettings(userId: string, update: UserUpdate): User {
    if (update.defaultBranchId) this.branches.assertExists(update.defaultBranchId, 'defaultBranchId');
    if (Object.keys(update).length > 0)
      this.database.update(users).set(update).where(eq(users.id, userId)).run();
    return this.getUser(userId);
  }

  /** Creates or updates the user and returns its id. Repeating a `defaultBranchId` keeps the user's choice. */
  saveUser({ customerNumber, username }: LoginName, defaultBranchId: string): string {
    this.branches.assertExists(defaultBranchId, 'defaultBranchId');
    const normalizedUsername = normalizeUsername(username);
    const erpBranchId = defaultBranchId;
    const newBranchId = sql`iif(${eq(users.erpBranchId, erpBranchId)}, ${users.defaultBranchId}, ${erpBranchId})`;
    const { id } = this.database
      .insert(users)
      .values({
        id: randomUUID(),
        customerNumber,
        username,
        normalizedUsername,
        defaultBranchId,
        erpBranchId,
      })
      .onConflictDoUpdate({
        target: [users.customerNumber, users.normalizedUsername],
        set: { username, erpBranchId, defaultBranchId: newBranchId },
      })
      .returning({ id: users.id })
      .get();
    return id;
  }
}

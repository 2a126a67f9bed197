import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { apiKeys } from '../../db/schema/credentials';
import { generateToken, hashToken } from '../auth/tokens';

export class ApiKeyService {
  private readonly selectByHash;

  constructor(private readonly database: Database) {
    this.selectByHash = database
      .select()
      .from(apiKeys)
      .where(eq(apiKeys.keyHash, sql.placeholder('keyHash')))
      .prepare();
  }

  isValidKey(apiKey: string): boolean {
    return this.selectByHash.get({ keyHash: hashToken(apiKey) }) !== undefined;
  }

  /** Returns the new key. Only its hash is stored. */
  createKey(name: string): string {
    const apiKey = generateToken();
    const { changes } = this.database
      .insert(apiKeys)
      .values({ name, keyHash: hashToken(apiKey) })
      .onConflictDoNothing()
      .run();
    if (changes === 0) throw new Error(`API key "${name}" already exists; revoke it or choose another name`);
    return apiKey;
  }

  revokeKey(name: string): void {
    const { changes } = this.database.delete(apiKeys).where(eq(apiKeys.name, name)).run();
    if (changes === 0) throw new Error(`API key "${name}" does not exist`);
  }
}

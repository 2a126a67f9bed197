import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { Clock } from '@/domain/clock';
import type { Database } from '../../db/databases';
import { type SessionRow, sessions } from '../../db/schema/credentials';
import { users } from '../../db/schema/customers';
import type { AuthenticatedUser } from '../../http/authentication';
import { ApiError } from '../../http/errors';
import type { Session } from './schemas';
import { generateToken, hashToken } from './tokens';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;
const REFRESH_TOKEN_LIFETIME_MS = 60 * 24 * 60 * 60 * 1000;

type IssuedTokens = {
  session: Session;
  columns: Pick<
    SessionRow,
    'accessTokenHash' | 'accessTokenExpiresAt' | 'refreshTokenHash' | 'refreshTokenExpiresAt'
  >;
};

export class SessionService {
  private readonly selectUserByAccessToken;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.selectUserByAccessToken = database
      .select({
        id: users.id,
        sessionId: sessions.id,
        customerNumber: users.customerNumber,
        defaultBranchId: users.defaultBranchId,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(
        and(
          eq(sessions.accessTokenHash, sql.placeholder('tokenHash')),
          gt(sessions.accessTokenExpiresAt, sql.placeholder('now')),
        ),
      )
      .prepare();
  }

  findUser(accessToken: string): AuthenticatedUser | undefined {
    return this.selectUserByAccessToken.get({ tokenHash: hashToken(accessToken), now: this.getTimestamp() });
  }

  createSession(userId: string): Session {
    this.database.delete(sessions).where(lte(sessions.refreshTokenExpiresAt, this.getTimestamp())).run();
    const sessionKey = generateToken();
    const { session, columns } = this.issueTokens(sessionKey);
    this.database
      .insert(sessions)
      .values({ id: hashToken(sessionKey), userId, ...columns })
      .run();
    return session;
  }

  /**
   * Rotates both tokens. The response can get lost, so `refreshToken` stays valid until its successor
   * is used. Any other token of the session indicates theft and revokes the session.
   */
  refreshSession(refreshToken: string): Session {
    const sessionKey = getSessionKey(refreshToken);
    const isSession = eq(sessions.id, hashToken(sessionKey));
    const row = this.database.select().from(sessions).where(isSession).get();
    const tokenHash = hashToken(refreshToken);
    const expiresAt = row && getRefreshTokenExpiry(row, tokenHash);
    if (!expiresAt || expiresAt <= this.getTimestamp()) {
      this.revokeSession(refreshToken);
      throw new ApiError('INVALID_REFRESH_TOKEN', 'refreshToken is unknown, expired or superseded');
    }

    const { session, columns } = this.issueTokens(sessionKey);
    this.database
      .update(sessions)
      .set({ ...columns, previousRefreshTokenHash: tokenHash, previousRefreshTokenExpiresAt: expiresAt })
      .where(isSession)
      .run();
    return session;
  }

  revokeSession(refreshToken: string): void {
    const sessionId = hashToken(getSessionKey(refreshToken));
    this.database.delete(sessions).where(eq(sessions.id, sessionId)).run();
  }

  revokeAllSessions(userId: string): void {
    this.database.delete(sessions).where(eq(sessions.userId, userId)).run();
  }

  revokeOtherSessions(user: AuthenticatedUser): void {
    this.database
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), ne(sessions.id, user.sessionId)))
      .run();
  }

  private issueTokens(sessionKey: string): IssuedTokens {
    const accessToken = generateToken();
    const refreshToken = `${sessionKey}.${generateToken()}`;
    const expiresAt = this.getTimestamp(ACCESS_TOKEN_LIFETIME_MS);
    return {
      session: { accessToken, refreshToken, expiresAt },
      columns: {
        accessTokenHash: hashToken(accessToken),
        accessTokenExpiresAt: expiresAt,
        refreshTokenHash: hashToken(refreshToken),
        refreshTokenExpiresAt: this.getTimestamp(REFRESH_TOKEN_LIFETIME_MS),
      },
    };
  }

  private getTimestamp(offsetMs = 0): string {
    return new Date(this.clock.now().getTime() + offsetMs).toISOString();
  }
}

/** A refresh token is `<session key>.<secret>`, so a superseded one still identifies its session. */
function getSessionKey(refreshToken: string): string {
  const [sessionKey = ''] = refreshToken.split('.');
  return sessionKey;
}

function getRefreshTokenExpiry(row: SessionRow, tokenHash: string): string | null {
  if (tokenHash === row.refreshTokenHash) return row.refreshTokenExpiresAt;
  if (tokenHash === row.previousRefreshTokenHash) return row.previousRefreshTokenExpiresAt;
  return null;
}

import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { users } from '../../db/schema/customers';
import { runInTransaction } from '../../db/statements';
import type { AuthenticatedUser } from '../../http/authentication';
import { ApiError } from '../../http/errors';
import type { UserInput } from '../users/schemas';
import type { UserService } from '../users/service';
import type { LoginRequest, LoginResponse, PasswordChange } from './schemas';
import type { SessionService } from './session-service';

type Credentials = Pick<typeof users.$inferSelect, 'passwordHash' | 'isDisabled'>;

/** Checks and changes passwords. They are hashed with the library's default, argon2id. */
export class CredentialService {
  constructor(
    private readonly database: Database,
    private readonly userService: UserService,
    private readonly sessions: SessionService,
  ) {}

  async logIn({ password, ...loginName }: LoginRequest): Promise<LoginResponse> {
    const userId = this.userService.findUserId(loginName) ?? '';
    const isCorrect = await this.isCurrentPassword(userId, password);
    if (!isCorrect || this.findCredentials(userId)?.isDisabled) {
      throw new ApiError('INVALID_CREDENTIALS', 'customerNumber, username or password is incorrect');
    }
    return { ...this.sessions.createSession(userId), user: this.userService.getUser(userId) };
  }

  async changePassword(
    user: AuthenticatedUser,
    { currentPassword, newPassword }: PasswordChange,
  ): Promise<void> {
    const passwordHash = await hash(newPassword);
    if (!(await this.isCurrentPassword(user.id, currentPassword))) {
      throw new ApiError('INCORRECT_PASSWORD', 'currentPassword is incorrect');
    }
    runInTransaction(this.database, () => {
      this.updateCredentials(user.id, { passwordHash });
      this.sessions.revokeOtherSessions(user);
    });
  }

  /** Applies the ERP's values. Repeating the current password keeps the user's sessions. */
  async setCredentials(userId: string, { password, isDisabled }: UserInput): Promise<void> {
    const isNewPassword = password !== undefined && !(await this.isCurrentPassword(userId, password));
    const passwordHash = isNewPassword ? await hash(password) : undefined;
    if (passwordHash === undefined && isDisabled === undefined) return;

    runInTransaction(this.database, () => {
      this.updateCredentials(userId, { passwordHash, isDisabled });
      if (isNewPassword || isDisabled) this.sessions.revokeAllSessions(userId);
    });
  }

  private async isCurrentPassword(userId: string, password: string): Promise<boolean> {
    const passwordHash = this.findCredentials(userId)?.passwordHash;
    if (!passwordHash) {
      // Takes as long as a verification, so the response time does not reveal which users exist.
      await hash(password);
      return false;
    }
    // The password can change while the verification runs on another thread.
    return (
      (await verify(passwordHash, password)) && passwordHash === this.findCredentials(userId)?.passwordHash
    );
  }

  private findCredentials(userId: string): Credentials | undefined {
    return this.database.select().from(users).where(eq(users.id, userId)).get();
  }

  private updateCredentials(userId: string, credentials: Partial<Credentials>): void {
    this.database.update(users).set(credentials).where(eq(users.id, userId)).run();
  }
}

import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { createRateLimit } from '../../runtime/rate-limit.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Caller } from './access-tokens.ts';
import type { Challenges } from './challenges.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import type { Sessions } from './sessions.ts';
import { PASSWORD_RATE_LIMIT } from './sign-in.ts';
import { getUser, lockUserByEmail, updateUser } from './users.ts';

/** Changes that a signed-in user makes to their address and password. */
export function createCredentials(
  runtime: Runtime,
  { sessions, challenges }: { sessions: Sessions; challenges: Challenges },
) {
  const { db } = runtime;
  const passwordLimit = createRateLimit(runtime, PASSWORD_RATE_LIMIT);

  async function requestEmailConfirmation(userId: string, email: string) {
    const { email: previousEmail } = await getUser(db, userId);
    const user = await runTransaction(db, async (transaction) => {
      const lockedUser = await lockUserByEmail(transaction, previousEmail);
      if (lockedUser?.emailConfirmed !== false) {
        throw ApiError.atField('email', 'email-already-confirmed');
      }
      return updateUser(transaction, userId, { email });
    });
    await challenges.requestChallenge({ email, language: user.language, purpose: 'confirm-email' });
    return user;
  }

  async function confirmEmail(userId: string, code: string) {
    const { email } = await getUser(db, userId);
    return challenges.redeemChallenge('confirm-email', { email, code }, async (transaction) => {
      const lockedUser = await lockUserByEmail(transaction, email);
      if (lockedUser?.id !== userId) throw ApiError.atField('code', 'invalid-code');
      return updateUser(transaction, userId, { emailConfirmed: true });
    });
  }

  /** Guards a sensitive action. An account without a password passes. */
  async function requirePassword(userId: string, currentPassword: string) {
    const user = await getUser(db, userId);
    await passwordLimit.consumeAttempt(user.email);
    if (user.passwordHash && !(await verifyPassword(user.passwordHash, currentPassword))) {
      throw ApiError.atField('currentPassword', 'wrong-password');
    }
    return user;
  }

  async function changePassword(
    { userId, sessionId }: Caller,
    { currentPassword = '', newPassword }: { currentPassword?: string; newPassword: string },
  ) {
    await requirePassword(userId, currentPassword);
    const passwordHash = await hashPassword(newPassword);
    await runTransaction(db, async (transaction) => {
      await updateUser(transaction, userId, { passwordHash });
      await sessions.endSessionsOfUser(transaction, userId, sessionId);
    });
  }

  return { requestEmailConfirmation, confirmEmail, requirePassword, changePassword };
}

import type { MailProof } from '@home-energy/core/api/accounts';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { Language } from '@home-energy/core/model/fields';
import { createUniqueName } from '@home-energy/core/model/names';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { createTransactionHook } from '../../runtime/event.ts';
import { createRateLimit } from '../../runtime/rate-limit.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Challenges } from './challenges.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import type { Sessions } from './sessions.ts';
import type { ChallengeRow, UserRow } from './tables.ts';
import { findUserByEmail, insertUser, lockUserByEmail, updateUser } from './users.ts';

export const PASSWORD_RATE_LIMIT = { name: 'password', maxAttempts: 10, windowMs: 15 * MINUTE_MS };

interface Credentials {
  email: string;
  password: string;
}

interface Redemption {
  proof: MailProof;
  claimCode?: string;
}

/** Every way to start a session. */
export function createSignIn(
  runtime: Runtime,
  { sessions, challenges }: { sessions: Sessions; challenges: Challenges },
) {
  const { db, clock } = runtime;
  const passwordLimit = createRateLimit(runtime, PASSWORD_RATE_LIMIT);
  const takeoverHook = createTransactionHook<{ userId: string; claimCode: string | undefined }>();

  async function signUp(request: Credentials & { displayName: string; language: Language }) {
    const { email, displayName, language } = request;
    const passwordHash = await hashPassword(request.password);
    return runTransaction(db, async (transaction) => {
      const user = await insertUser(transaction, {
        email,
        emailConfirmed: false,
        passwordHash,
        displayName,
        language,
        createdAt: toTimestamp(clock.nowMs()),
      });
      await challenges.queueChallenge(transaction, { email, language, purpose: 'confirm-email' });
      return sessions.startSession(transaction, user);
    });
  }

  async function signInWithPassword({ email, password }: Credentials) {
    await passwordLimit.consumeAttempt(email);
    const user = await findUserByEmail(db, email);
    const isValid = await verifyPassword(user?.passwordHash, password);
    if (!user || !isValid) throw new ApiError('wrong-credentials', 'email or password is wrong');
    await passwordLimit.resetAttempts(email);
    return sessions.startSession(db, user);
  }

  /** Whoever made an unconfirmed account may not be who reads its mail, and must lose access. */
  async function takeOverIfUnconfirmed(transaction: Database, user: UserRow, claimCode?: string) {
    if (user.emailConfirmed) return user;
    await takeoverHook.run(transaction, { userId: user.id, claimCode });
    await sessions.endSessionsOfUser(transaction, user.id);
    return updateUser(transaction, user.id, { emailConfirmed: true, passwordHash: null });
  }

  function insertPasswordlessUser(transaction: Database, { email, language }: ChallengeRow) {
    return insertUser(transaction, {
      email,
      emailConfirmed: true,
      displayName: createUniqueName(email.slice(0, email.indexOf('@')), new Set()),
      language,
      createdAt: toTimestamp(clock.nowMs()),
    });
  }

  function redeemMagicLink({ proof, claimCode }: Redemption) {
    return challenges.redeemChallenge('magic-link', proof, async (transaction, challenge) => {
      const existingUser = await lockUserByEmail(transaction, challenge.email);
      const user = existingUser
        ? await takeOverIfUnconfirmed(transaction, existingUser, claimCode)
        : await insertPasswordlessUser(transaction, challenge);
      return sessions.startSession(transaction, user);
    });
  }

  async function redeemPasswordReset(request: Redemption & { password: string }) {
    const passwordHash = await hashPassword(request.password);
    const session = await challenges.redeemChallenge(
      'password-reset',
      request.proof,
      async (transaction, { email }) => {
        const user = await lockUserByEmail(transaction, email);
        if (!user) throw ApiError.atField('code', 'invalid-code');
        await takeOverIfUnconfirmed(transaction, user, request.claimCode);
        await sessions.endSessionsOfUser(transaction, user.id);
        const updatedUser = await updateUser(transaction, user.id, { passwordHash });
        return sessions.startSession(transaction, updatedUser);
      },
    );
    await passwordLimit.resetAttempts(session.user.email);
    return session;
  }

  return {
    signUp,
    signInWithPassword,
    redeemMagicLink,
    redeemPasswordReset,
    /** A listener throws to refuse handing an unconfirmed account to the reader of its mail. */
    onTakeover: takeoverHook.subscribe,
  };
}

import {
  MAILED_CODE_LENGTH,
  MAILED_LINK_PATHS,
  type MailProof,
} from '@home-energy/core/api/accounts';
import { MINUTE_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { createMailQueue } from '../../runtime/mail-queue.ts';
import { schedulePruning } from '../../runtime/pruning.ts';
import { createRateLimit } from '../../runtime/rate-limit.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { computeHmac, createRandomCode, createRandomToken } from '../../runtime/secrets.ts';
import { composeChallengeMail } from './challenge-mails.ts';
import type { ChallengePurpose, ChallengeRow } from './tables.ts';
import { findUserByEmail } from './users.ts';

const CHALLENGE_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_WRONG_ATTEMPTS = 5;
const MAIL_RATE_LIMIT = { name: 'challenge mail', maxAttempts: 5, windowMs: 15 * MINUTE_MS };

type ChallengeRequest = Pick<ChallengeRow, 'email' | 'purpose' | 'language'>;

/** Mailed codes and links, which prove that someone reads an address. */
export function createChallenges(runtime: Runtime) {
  const { db, clock, settings } = runtime;
  const mailLimit = createRateLimit(runtime, MAIL_RATE_LIMIT);
  const hashProof = (secret: string) => computeHmac(settings.secret, `challenge:${secret}`);
  schedulePruning(runtime, 'mailChallenges', 'expiresAt');

  async function storeChallenge(request: ChallengeRequest) {
    const token = createRandomToken();
    const code = createRandomCode('0123456789', MAILED_CODE_LENGTH);
    const challenge = {
      ...request,
      tokenHash: hashProof(token),
      codeHash: hashProof(code),
      wrongAttemptCount: 0,
      expiresAt: toTimestamp(clock.nowMs() + CHALLENGE_LIFETIME_MS),
    };
    await db
      .insertInto('mailChallenges')
      .values(challenge)
      .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(challenge))
      .execute();
    return { token, code };
  }

  function buildLink(purpose: ChallengePurpose, token: string): string | undefined {
    if (purpose === 'confirm-email') return undefined;
    return new URL(`${MAILED_LINK_PATHS[purpose]}?token=${token}`, settings.publicUrl).href;
  }

  // The account is looked up here, so that the request behaves alike with and without one.
  const mailQueue = createMailQueue<ChallengeRequest>(runtime, 'challenge', async (queued) => {
    const user = await findUserByEmail(db, queued.email);
    if (!user && queued.purpose !== 'magic-link') return null;
    const request = { ...queued, language: user?.language ?? queued.language };
    const { token, code } = await storeChallenge(request);
    return composeChallengeMail(request, { code, link: buildLink(request.purpose, token) });
  });

  /** Counts a wrong code in the statement that compares it, so parallel guesses count too. */
  async function findChallenge(purpose: ChallengePurpose, proof: MailProof) {
    const isWrong = 'code' in proof ? sql`code_hash <> ${hashProof(proof.code)}` : sql`false`;
    const challenge = await db
      .updateTable('mailChallenges')
      .set({ wrongAttemptCount: sql`wrong_attempt_count + (${isWrong})::integer` })
      .where((eb) =>
        'code' in proof
          ? eb('email', '=', proof.email)
          : eb('tokenHash', '=', hashProof(proof.token)),
      )
      .where('purpose', '=', purpose)
      .where('expiresAt', '>', toTimestamp(clock.nowMs()))
      .where('wrongAttemptCount', '<', MAX_WRONG_ATTEMPTS)
      .returning(['tokenHash', isWrong.as('isWrong')])
      .executeTakeFirst();
    return challenge?.isWrong ? undefined : challenge;
  }

  function queueChallenge(transaction: Database, request: ChallengeRequest): Promise<void> {
    return mailQueue.schedule(transaction, request, { key: `${request.purpose}:${request.email}` });
  }

  return {
    queueChallenge,

    /** Like `queueChallenge`, within the limit on mails to one address. */
    async requestChallenge(request: ChallengeRequest): Promise<void> {
      await mailLimit.consumeAttempt(`${request.purpose}:${request.email}`);
      await queueChallenge(db, request);
    },

    /** Spends the challenge and runs `work` in one transaction. If `work` throws, it is unspent. */
    async redeemChallenge<Result>(
      purpose: ChallengePurpose,
      proof: MailProof,
      work: (transaction: Database, challenge: ChallengeRow) => Promise<Result>,
    ): Promise<Result> {
      const match = await findChallenge(purpose, proof);
      if (!match) throw ApiError.atField('code', 'invalid-code');
      return runTransaction(db, async (transaction) => {
        const challenge = await transaction
          .deleteFrom('mailChallenges')
          .where('tokenHash', '=', match.tokenHash)
          .returningAll()
          .executeTakeFirstOrThrow(() => ApiError.atField('code', 'invalid-code'));
        return work(transaction, challenge);
      });
    },
  };
}

export type Challenges = ReturnType<typeof createChallenges>;

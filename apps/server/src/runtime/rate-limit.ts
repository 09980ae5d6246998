import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import { ApiError } from '../http/api-error.ts';
import type { Runtime } from './runtime.ts';
import { computeHmac } from './secrets.ts';

export interface RateLimitRule {
  name: string;
  maxAttempts: number;
  windowMs: number;
}

/** Counts attempts in the database, so that the limit holds across processes and restarts. */
export function createRateLimit({ db, clock, settings }: Runtime, rule: RateLimitRule) {
  // Subjects are mail and IP addresses, which are not to be stored.
  const toKey = (subject: string) => computeHmac(settings.secret, `${rule.name}:${subject}`);

  return {
    /** Throws `rate-limited` once `subject` has used up its attempts. */
    async consumeAttempt(subject: string): Promise<void> {
      const nowMs = clock.nowMs();
      const isExpired = sql`rate_limits.expires_at <= ${toTimestamp(nowMs)}`;
      const { attemptCount, expiresAt } = await db
        .insertInto('rateLimits')
        .values({
          key: toKey(subject),
          attemptCount: 1,
          expiresAt: toTimestamp(nowMs + rule.windowMs),
        })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            attemptCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.attempt_count + 1 END`,
            expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
          }),
        )
        .returning(['attemptCount', 'expiresAt'])
        .executeTakeFirstOrThrow();
      if (attemptCount > rule.maxAttempts) {
        throw new ApiError(
          'rate-limited',
          `${rule.name} allows ${rule.maxAttempts} attempts until ${expiresAt}`,
        );
      }
    },

    async resetAttempts(subject: string): Promise<void> {
      await db.deleteFrom('rateLimits').where('key', '=', toKey(subject)).execute();
    },
  };
}

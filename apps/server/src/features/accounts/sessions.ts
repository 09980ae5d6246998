import type { Session } from '@home-energy/core/api/accounts';
import { DAY_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { schedulePruning } from '../../runtime/pruning.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { areSecretsEqual, computeHmac } from '../../runtime/secrets.ts';
import type { Live } from '../live/live.ts';
import type { AccessTokens } from './access-tokens.ts';
import type { SessionRow, UserRow } from './tables.ts';
import { getUser, toUser } from './users.ts';

export const SESSION_LIFETIME_MS = 90 * DAY_MS;
export const MAX_SESSIONS_PER_USER = 50;

export type IssuedSession = Required<Session>;

export function createSessions(
  runtime: Runtime,
  { accessTokens, live }: { accessTokens: AccessTokens; live: Live },
) {
  const { db, clock, settings } = runtime;
  schedulePruning(runtime, 'sessions', 'expiresAt');

  // Derived rather than random, so that repeating a refresh returns the same next token.
  function buildRefreshToken(sessionId: string, generation: number): string {
    const claim = `${sessionId}.${generation}`;
    return `${claim}.${computeHmac(settings.secret, `refresh:${claim}`)}`;
  }

  function parseRefreshToken(token: string) {
    const [sessionId = '', generationText] = token.split('.');
    const generation = Number(generationText);
    if (!areSecretsEqual(token, buildRefreshToken(sessionId, generation))) {
      throw new ApiError('unauthenticated', 'refreshToken is missing or invalid');
    }
    return { sessionId, generation };
  }

  async function issueTokens(session: SessionRow, user: UserRow): Promise<IssuedSession> {
    return {
      user: toUser(user),
      accessToken: await accessTokens.issueToken({ userId: user.id, sessionId: session.id }),
      refreshToken: buildRefreshToken(session.id, session.generation),
      refreshExpiresAt: session.expiresAt,
    };
  }

  /** Makes room for one more session, at the expense of those that were refreshed longest ago. */
  async function endExcessSessions(transaction: Database, userId: string) {
    const excessIds = transaction
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', userId)
      .orderBy('expiresAt', 'desc')
      .offset(MAX_SESSIONS_PER_USER - 1);
    const { numDeletedRows } = await transaction
      .deleteFrom('sessions')
      .where('id', 'in', excessIds)
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0n) live.recheckAccess(transaction, userId);
  }

  async function startSession(transaction: Database, user: UserRow): Promise<IssuedSession> {
    await endExcessSessions(transaction, user.id);
    const session = await transaction
      .insertInto('sessions')
      .values({ userId: user.id, expiresAt: toTimestamp(clock.nowMs() + SESSION_LIFETIME_MS) })
      .returningAll()
      .executeTakeFirstOrThrow();
    return issueTokens(session, user);
  }

  /** Accepts the current token, or the one before it in case its reply was lost. */
  async function refreshSession(refreshToken: string): Promise<IssuedSession> {
    const { sessionId, generation } = parseRefreshToken(refreshToken);
    const nowMs = clock.nowMs();
    const session = await db
      .updateTable('sessions')
      .set({ generation: generation + 1, expiresAt: toTimestamp(nowMs + SESSION_LIFETIME_MS) })
      .where('id', '=', sessionId)
      .where('generation', 'in', [generation, generation + 1])
      .where('expiresAt', '>', toTimestamp(nowMs))
      .returningAll()
      .executeTakeFirst();
    if (session) return issueTokens(session, await getUser(db, session.userId));

    // An older token means that two parties hold this session.
    await endSession(sessionId);
    throw new ApiError('unauthenticated', 'The session has ended');
  }

  async function endSession(sessionId: string): Promise<void> {
    const session = await db
      .deleteFrom('sessions')
      .where('id', '=', sessionId)
      .returning('userId')
      .executeTakeFirst();
    if (session) live.recheckAccess(db, session.userId);
  }

  function revokeRefreshToken(refreshToken: string): Promise<void> {
    return endSession(parseRefreshToken(refreshToken).sessionId);
  }

  async function endSessionsOfUser(transaction: Database, userId: string, keptSessionId?: string) {
    let query = transaction.deleteFrom('sessions').where('userId', '=', userId);
    if (keptSessionId) query = query.where('id', '!=', keptSessionId);
    await query.execute();
    live.recheckAccess(transaction, userId);
  }

  return { startSession, refreshSession, revokeRefreshToken, endSession, endSessionsOfUser };
}

export type Sessions = ReturnType<typeof createSessions>;

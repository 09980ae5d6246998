import {
  refreshSession,
  sessionSchema,
  type Session,
  type User,
} from '@home-energy/core/api/accounts';
import { buildPath } from '@home-energy/core/api/endpoint';
import { parseJson } from '@home-energy/core/parse-json';
import type * as z from 'zod';
import type { SecureStore } from '../platform/services.ts';
import { ApiError, hasErrorCode } from './api-error.ts';
import type { SendRequest } from './http-client.ts';

const STORAGE_KEY = 'session.v1';

const storedSessionSchema = sessionSchema.omit({ accessToken: true });
type StoredSession = z.infer<typeof storedSessionSchema>;

interface SessionManagerOptions {
  secureStore: SecureStore;
  sendRequest: SendRequest;
  nowMs(): number;
  /** `user` is null once the session has ended. */
  onUserChange(user: User | null): void;
}

export type SessionManager = ReturnType<typeof createSessionManager>;

/** Owns the tokens. The access token stays in memory, and neither enters the Redux store. */
export function createSessionManager(options: SessionManagerOptions) {
  const { secureStore, sendRequest, nowMs, onUserChange } = options;
  let storedSession: StoredSession | undefined;
  let accessToken: string | undefined;
  let pendingRefresh: Promise<string> | undefined;

  async function saveSession(session: StoredSession) {
    storedSession = session;
    onUserChange(session.user);
    await secureStore.set(STORAGE_KEY, JSON.stringify(session));
  }

  async function start(session: Session): Promise<void> {
    accessToken = session.accessToken;
    await saveSession(storedSessionSchema.parse(session));
  }

  async function end(): Promise<void> {
    storedSession = undefined;
    accessToken = undefined;
    onUserChange(null);
    await secureStore.delete(STORAGE_KEY);
  }

  function requireSession(): StoredSession {
    if (storedSession) return storedSession;
    throw new ApiError({ code: 'unauthenticated', message: 'The session has ended' });
  }

  async function refreshTokens(): Promise<string> {
    const body = { refreshToken: requireSession().refreshToken };
    const request = { method: refreshSession.method, path: buildPath(refreshSession), body };
    const response = await sendRequest(request).catch(async (error: unknown) => {
      if (hasErrorCode(error, 'unauthenticated')) await end();
      throw error;
    });

    // The user may have signed out while the request was in flight.
    requireSession();
    const session = sessionSchema.parse(response);
    await start(session);
    return session.accessToken;
  }

  return {
    start,
    end,

    /** Needs no network, so that a cold start works offline until the refresh token expires. */
    async restore(): Promise<void> {
      const stored = parseJson(storedSessionSchema, (await secureStore.get(STORAGE_KEY)) ?? '');
      if (!stored.ok || Date.parse(stored.value.refreshExpiresAt) <= nowMs()) return end();
      storedSession = stored.value;
      onUserChange(storedSession.user);
    },

    async updateUser(user: User): Promise<void> {
      if (storedSession?.user.id === user.id) await saveSession({ ...storedSession, user });
    },

    /** Concurrent callers share one refresh, because a refresh token is good only once. */
    async getAccessToken(): Promise<string> {
      if (accessToken) return accessToken;
      pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = undefined));
      return pendingRefresh;
    },

    /** Makes the next `getAccessToken` refresh, unless `rejectedToken` is already replaced. */
    discardAccessToken(rejectedToken: string): void {
      if (accessToken === rejectedToken) accessToken = undefined;
    },
  };
}

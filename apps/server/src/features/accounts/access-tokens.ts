import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Runtime } from '../../runtime/runtime.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_CACHED_TOKENS = 10_000;

export interface Caller {
  userId: string;
  sessionId: string;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

/** JWTs that name a user and a session, and never a role. */
export function createAccessTokens({ settings, clock }: Runtime) {
  const key = new TextEncoder().encode(settings.secret);
  const verifiedClaims = new LRUCache<string, Claims>({ max: MAX_CACHED_TOKENS });

  async function verifySignature(token: string): Promise<Claims | undefined> {
    try {
      const options = { algorithms: ['HS256'], currentDate: new Date(clock.nowMs()) };
      const { payload } = await jwtVerify<Claims>(token, key, options);
      verifiedClaims.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  return {
    issueToken({ userId, sessionId }: Caller): Promise<string> {
      return new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setExpirationTime(new Date(clock.nowMs() + ACCESS_TOKEN_LIFETIME_MS))
        .sign(key);
    },

    async verifyToken(token: string): Promise<Caller | undefined> {
      const claims = verifiedClaims.get(token) ?? (await verifySignature(token));
      if (!claims || claims.exp * SECOND_MS <= clock.nowMs()) return undefined;
      return { userId: claims.sub, sessionId: claims.sid };
    },
  };
}

export type AccessTokens = ReturnType<typeof createAccessTokens>;

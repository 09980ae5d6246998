import type { Session, TokenDelivery } from '@home-energy/core/api/accounts';
import { API_PREFIX } from '@home-energy/core/api/endpoint';
import { SECOND_MS } from '@home-energy/core/durations';
import type { FastifyReply } from 'fastify';
import { SESSION_LIFETIME_MS, type IssuedSession } from './sessions.ts';

export const REFRESH_COOKIE_NAME = 'refresh_token';
export const REFRESH_COOKIE_PATH = `${API_PREFIX}/auth`;

export function deliverSession(
  reply: FastifyReply,
  session: IssuedSession,
  delivery: TokenDelivery,
): Session {
  if (delivery === 'body') return session;
  const { refreshToken, ...readableSession } = session;
  reply.setCookie(REFRESH_COOKIE_NAME, refreshToken, {
    path: REFRESH_COOKIE_PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure: reply.request.protocol === 'https',
    maxAge: SESSION_LIFETIME_MS / SECOND_MS,
  });
  return readableSession;
}

export function clearRefreshCookie(reply: FastifyReply): void {
  reply.clearCookie(REFRESH_COOKIE_NAME, { path: REFRESH_COOKIE_PATH });
}

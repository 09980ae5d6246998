import * as api from '@home-energy/core/api/accounts';
import { MINUTE_MS } from '@home-energy/core/durations';
import { getClientNetwork } from '../../http/client-address.ts';
import type { Router } from '../../http/router.ts';
import { createRateLimit } from '../../runtime/rate-limit.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Accounts } from './accounts.ts';
import { clearRefreshCookie, deliverSession, REFRESH_COOKIE_NAME } from './refresh-cookie.ts';
import { getUser, toUser, updateUser } from './users.ts';

/** Shared by all requests that hash a password, send a mail or try a code. */
const IP_RATE_LIMIT = { name: 'authentication', maxAttempts: 200, windowMs: 15 * MINUTE_MS };

export function registerAccountRoutes(router: Router, runtime: Runtime, accounts: Accounts) {
  const { db } = runtime;
  const { signIn, sessions, challenges, credentials } = accounts;
  const ipLimit = createRateLimit(runtime, IP_RATE_LIMIT);

  router.handle(api.signUp, async ({ body, request, reply }) => {
    await ipLimit.consumeAttempt(getClientNetwork(request));
    return deliverSession(reply, await signIn.signUp(body), body.tokenDelivery);
  });

  router.handle(api.signIn, async ({ body, request, reply }) => {
    await ipLimit.consumeAttempt(getClientNetwork(request));
    return deliverSession(reply, await signIn.signInWithPassword(body), body.tokenDelivery);
  });

  router.handle(api.requestMagicLink, async ({ body, request }) => {
    await ipLimit.consumeAttempt(getClientNetwork(request));
    await challenges.requestChallenge({ ...body, purpose: 'magic-link' });
  });

  router.handle(api.redeemMagicLink, async ({ body, request, reply }) => {
    await ipLimit.consumeAttempt(getClientNetwork(request));
    return deliverSession(reply, await signIn.redeemMagicLink(body), body.tokenDelivery);
  });

  router.handle(api.requestPasswordReset, async ({ body, request }) => {
    await ipLimit.consumeAttempt(getClientNetwork(request));
    await challenges.requestChallenge({ ...body, language: 'en', purpose: 'password-reset' });
  });

  router.handle(api.redeemPasswordReset, async ({ body, request, reply }) => {
    await ipLimit.consumeAttempt(getClientNetwork(request));
    return deliverSession(reply, await signIn.redeemPasswordReset(body), body.tokenDelivery);
  });

  router.handle(api.refreshSession, async ({ body, request, reply }) => {
    const refreshToken = body.refreshToken ?? request.cookies[REFRESH_COOKIE_NAME] ?? '';
    const delivery = body.refreshToken === undefined ? 'cookie' : 'body';
    return deliverSession(reply, await sessions.refreshSession(refreshToken), delivery);
  });

  router.handle(api.signOut, async ({ body, caller, reply }) => {
    if (body.everywhere) await sessions.endSessionsOfUser(db, caller.userId);
    else await sessions.endSession(caller.sessionId);
    clearRefreshCookie(reply);
  });

  router.handle(api.revokeRefreshCookie, async ({ request, reply }) => {
    clearRefreshCookie(reply);
    const refreshToken = request.cookies[REFRESH_COOKIE_NAME];
    if (refreshToken) await sessions.revokeRefreshToken(refreshToken);
  });

  router.handle(api.getProfile, async ({ caller }) => toUser(await getUser(db, caller.userId)));

  router.handle(api.updateProfile, async ({ body, caller }) =>
    toUser(await updateUser(db, caller.userId, body)),
  );

  router.handle(api.requestEmailConfirmation, async ({ body, caller, request }) => {
    await ipLimit.consumeAttempt(getClientNetwork(request));
    return toUser(await credentials.requestEmailConfirmation(caller.userId, body.email));
  });

  router.handle(api.confirmEmail, async ({ body, caller }) =>
    toUser(await credentials.confirmEmail(caller.userId, body.code)),
  );

  router.handle(api.changePassword, ({ body, caller }) => credentials.changePassword(caller, body));
}

import { randomUUID } from 'node:crypto';
import * as api from '@home-energy/core/api/accounts';
import { buildPath } from '@home-energy/core/api/endpoint';
import { claimHome } from '@home-energy/core/api/homes';
import { LIVE_CLOSE_CODES } from '@home-energy/core/api/live';
import { DAY_MS, MINUTE_MS } from '@home-energy/core/durations';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client.ts';
import { registerTestHub } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import {
  createTestUser,
  TEST_PASSWORD as password,
} from '../../../../../test/support/test-user.ts';

const server = await startTestServer();
afterAll(server.stop);
// All tests come from one IP address, so each starts in a new rate limit window.
beforeEach(() => server.clock.advanceBy(15 * MINUTE_MS));

const UNAUTHENTICATED = { code: 'unauthenticated' };
const INVALID_CODE = { code: 'invalid-code' };

const createEmail = () => `${randomUUID()}@example.com`;
const createClient = (session) => createApiClient(server.url, () => session.accessToken);
const getProfile = (session) => createClient(session)(api.getProfile);
const signIn = (body) => server.call(api.signIn, { body: { password, ...body } });
const refreshSession = ({ refreshToken }) =>
  server.call(api.refreshSession, { body: { refreshToken } });
const redeemMagicLink = (proof, claimCode?) =>
  server.call(api.redeemMagicLink, { body: { proof, claimCode } });

async function signUp(body = {}) {
  const session = await server.call(api.signUp, {
    body: { email: createEmail(), password, displayName: 'Alex', ...body },
  });
  return { ...session, email: session.user.email, call: createClient(session) };
}

async function readLastMail(email: string) {
  await server.waitUntilIdle();
  const mail = server.mailbox.mails.findLast(({ to }) => to === email);
  return (
    mail && {
      ...mail,
      code: /^\d{8}$/m.exec(mail.text)[0],
      token: /token=(\S+)/.exec(mail.text)?.[1],
    }
  );
}

async function requestMail(endpoint, email: string) {
  await server.waitUntilIdle();
  await server.call(endpoint, { body: { email } });
  return readLastMail(email);
}

describe('passwords', () => {
  test('an address matches whatever its case and surrounding spaces', async () => {
    const { email, user } = await signUp();
    expect(await signIn({ email: ` ${email.toUpperCase()} ` })).toMatchObject({ user });
  });

  test('a taken address is refused at its field', async () => {
    const { email } = await signUp();
    await expect(signUp({ email })).rejects.toMatchObject({
      fields: [{ path: 'email', code: 'email-taken' }],
    });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await signUp();
    const refusal = { status: 400, code: 'wrong-credentials' };
    await expect(signIn({ email, password: 'wrong' })).rejects.toMatchObject(refusal);
    await expect(signIn({ email: createEmail() })).rejects.toMatchObject(refusal);
  });

  test('ten wrong passwords block an address for 15 minutes', async () => {
    const { email } = await signUp();
    await Promise.allSettled(
      Array.from({ length: 10 }, () => signIn({ email, password: 'wrong' })),
    );

    await expect(signIn({ email })).rejects.toMatchObject({ code: 'rate-limited' });
    await server.clock.advanceBy(15 * MINUTE_MS);
    expect(await signIn({ email })).toMatchObject({ user: { email } });
  });

  test('a change needs the current password', async () => {
    const { call } = await signUp();
    const body = { currentPassword: 'wrong', newPassword: 'a new password' };
    await expect(call(api.changePassword, { body })).rejects.toMatchObject({
      code: 'wrong-password',
    });
  });

  test('a change ends the other sessions only', async () => {
    const session = await signUp();
    const otherSession = await signIn({ email: session.email });

    await session.call(api.changePassword, {
      body: { currentPassword: password, newPassword: 'a new password' },
    });

    await expect(getProfile(otherSession)).rejects.toMatchObject(UNAUTHENTICATED);
    expect(await getProfile(session)).toEqual(session.user);
  });

  test('a reset replaces the password and ends earlier sessions', async () => {
    const { email, call } = await createTestUser(server);
    const { token } = await requestMail(api.requestPasswordReset, email);

    await server.call(api.redeemPasswordReset, {
      body: { proof: { token }, password: 'a new password' },
    });

    await expect(call(api.getProfile)).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(signIn({ email })).rejects.toMatchObject({ code: 'wrong-credentials' });
    expect(await signIn({ email, password: 'a new password' })).toMatchObject({ user: { email } });
  });

  test('a reset request for an unknown address succeeds and sends nothing', async () => {
    expect(await requestMail(api.requestPasswordReset, createEmail())).toBeUndefined();
  });
});

describe('address confirmation', () => {
  test('the mailed code confirms the address', async () => {
    const { email, call } = await signUp();
    const { code } = await readLastMail(email);
    expect(await call(api.confirmEmail, { body: { code } })).toMatchObject({
      emailConfirmed: true,
    });
  });

  test("the mail is in the user's language", async () => {
    const { email } = await signUp({ language: 'fr' });
    expect((await readLastMail(email)).subject).toBe('Confirmez votre adresse e-mail');
  });

  test('the code of a mistyped address does not confirm the corrected one', async () => {
    const { email, call } = await signUp();
    const { code } = await readLastMail(email);

    await call(api.requestEmailConfirmation, { body: { email: createEmail() } });

    await expect(call(api.confirmEmail, { body: { code } })).rejects.toMatchObject(INVALID_CODE);
  });

  test('a confirmed address cannot be corrected', async () => {
    const { call } = await createTestUser(server);
    const correction = call(api.requestEmailConfirmation, { body: { email: createEmail() } });
    await expect(correction).rejects.toMatchObject({ code: 'email-already-confirmed' });
  });
});

describe('magic links', () => {
  test('a code creates a confirmed account for a new address', async () => {
    const email = createEmail();
    const { code } = await requestMail(api.requestMagicLink, email);
    const { user } = await redeemMagicLink({ email, code });
    expect(user).toMatchObject({ email, emailConfirmed: true, hasPassword: false });
  });

  test('a link works once', async () => {
    const { token } = await requestMail(api.requestMagicLink, createEmail());
    const results = await Promise.allSettled([
      redeemMagicLink({ token }),
      redeemMagicLink({ token }),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a link expires after 15 minutes', async () => {
    const { token } = await requestMail(api.requestMagicLink, createEmail());
    await server.clock.advanceBy(15 * MINUTE_MS);
    await expect(redeemMagicLink({ token })).rejects.toMatchObject(INVALID_CODE);
  });

  test('five wrong codes invalidate the code and the link', async () => {
    const email = createEmail();
    const { code, token } = await requestMail(api.requestMagicLink, email);
    await Promise.allSettled(
      Array.from({ length: 5 }, () => redeemMagicLink({ email, code: 'xxxxxxxx' })),
    );

    await expect(redeemMagicLink({ email, code })).rejects.toMatchObject(INVALID_CODE);
    await expect(redeemMagicLink({ token })).rejects.toMatchObject(INVALID_CODE);
  });

  test('the database holds neither the code nor the link', async () => {
    const { code, token } = await requestMail(api.requestMagicLink, createEmail());
    const rows = await server.getDb().selectFrom('mailChallenges').selectAll().execute();
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${token}`));
  });

  test('a link locks out whoever made an unconfirmed account', async () => {
    const firstSession = await signUp();
    const { token } = await requestMail(api.requestMagicLink, firstSession.email);

    const { user } = await redeemMagicLink({ token });

    expect(user.hasPassword).toBe(false);
    await expect(getProfile(firstSession)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('an unconfirmed account with a home also needs the claim code', async () => {
    const { email, call } = await signUp();
    const { serial: hubSerial, claimCode } = await registerTestHub(server);
    await call(claimHome, { body: { hubSerial, claimCode, name: 'Home', timezone: 'UTC' } });
    const { token } = await requestMail(api.requestMagicLink, email);

    await expect(redeemMagicLink({ token })).rejects.toMatchObject({ code: 'claim-code-required' });
    await expect(redeemMagicLink({ token }, 'wrong')).rejects.toMatchObject({
      code: 'invalid-claim',
    });
    expect(await redeemMagicLink({ token }, claimCode)).toMatchObject({ user: { email } });
  });
});

describe('sessions', () => {
  test('an access token expires after 15 minutes', async () => {
    const session = await signUp();
    await getProfile(session);
    await server.clock.advanceBy(15 * MINUTE_MS);
    await expect(getProfile(session)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('a refresh whose reply was lost can be repeated', async () => {
    const session = await signUp();
    const lostReply = await refreshSession(session);
    expect(lostReply.refreshToken).not.toBe(session.refreshToken);
    expect(await refreshSession(session)).toEqual(lostReply);
  });

  test('an older refresh token ends the session', async () => {
    const firstTokens = await signUp();
    const latestTokens = await refreshSession(await refreshSession(firstTokens));

    await expect(refreshSession(firstTokens)).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(getProfile(latestTokens)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('a refresh token expires after 90 days', async () => {
    const session = await signUp();
    await server.clock.jumpTo(new Date(server.clock.nowMs() + 90 * DAY_MS).toISOString());
    await expect(refreshSession(session)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('signing out ends this session only', async () => {
    const session = await signUp();
    const otherSession = await signIn({ email: session.email });

    await session.call(api.signOut, { body: {} });

    await expect(getProfile(session)).rejects.toMatchObject(UNAUTHENTICATED);
    expect(await getProfile(otherSession)).toEqual(session.user);
  });

  test("signing out everywhere closes another session's socket", async () => {
    const user = await createTestUser(server);
    const live = await user.openLiveSocket(null);

    await createClient(await signIn({ email: user.email }))(api.signOut, {
      body: { everywhere: true },
    });

    expect(await live.closeCode).toBe(LIVE_CLOSE_CODES.unauthenticated);
  });

  test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
    const { email } = await signUp();

    const response = await fetch(server.url + buildPath(api.signIn), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password, tokenDelivery: 'cookie' }),
    });

    expect(await response.json()).not.toHaveProperty('refreshToken');
    expect(response.headers.get('set-cookie')).toMatch(/^refresh_token=.+HttpOnly/);
  });
});

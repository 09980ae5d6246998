import { refreshSession, requestMagicLink, signIn } from '@home-energy/core/api/accounts';
import { claimHome } from '@home-energy/core/api/homes';
import { createTestUser, TEST_PASSWORD } from '../support/test-user.ts';
import type { BrowserSystem } from './support/browser-system.ts';
import { getButton, getField, getHeading, submitForm } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

async function waitForMail({ server }: BrowserSystem, recipient: string) {
  const findMail = () => server.mailbox.mails.find((mail) => mail.to === recipient);
  await expect.poll(findMail).toBeDefined();
  const { text } = findMail()!;
  return { code: /^\d{8}$/m.exec(text)![0], link: /^http\S+$/m.exec(text)?.[0] };
}

test('a browser keeps no token where scripts can read it', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ user: null });
  await submitForm(page, { Email: system.owner.email, Password: TEST_PASSWORD }, 'Sign in');
  await expect(getHeading(page, 'Your homes')).toBeVisible();

  expect(await page.context().cookies()).toMatchObject([{ httpOnly: true }]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/token/i);
});

test('a wrong password is reported', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ user: null });

  await submitForm(page, { Email: system.owner.email, Password: 'not the password' }, 'Sign in');

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
});

test('the code of a magic-link mail signs in', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ user: null });
  await getButton(page, 'Get a sign-in link').click();
  await submitForm(page, { Email: system.owner.email }, 'Send the link');
  const { code } = await waitForMail(system, system.owner.email);

  await submitForm(page, { 'Code from the email': code }, 'Sign in');

  await expect(getHeading(page, 'Your homes')).toBeVisible();
});

test('a magic link is spent by a tap, not by loading it', async ({ startSystem }) => {
  const system = await startSystem();
  await system.server.call(requestMagicLink, { body: { email: system.owner.email } });
  const { link } = await waitForMail(system, system.owner.email);
  const firstPage = await system.openApp({ user: null, path: link });
  await expect(getButton(firstPage, 'Sign in')).toBeVisible();

  const secondPage = await system.openApp({ user: null, path: link });
  await getButton(secondPage, 'Sign in').click();
  await expect(getHeading(secondPage, 'Your homes')).toBeVisible();

  await getButton(firstPage, 'Sign in').click();
  await expect(firstPage.getByRole('alert')).toContainText('wrong, used or expired');
});

test('a magic link to an unconfirmed account with a home asks for the claim code', async ({
  startSystem,
}) => {
  const system = await startSystem();
  const user = await createTestUser(system.server, { emailConfirmed: false });
  const { serial: hubSerial, claimCode } = await system.addSpareHub();
  await user.call(claimHome, {
    body: { hubSerial, claimCode, name: 'Cabin', timezone: 'Europe/Oslo' },
  });
  await system.server.call(requestMagicLink, { body: { email: user.email } });
  const page = await system.openApp({
    user: null,
    path: (await waitForMail(system, user.email)).link,
  });

  await getButton(page, 'Sign in').click();
  await submitForm(page, { 'Claim code': claimCode }, 'Sign in');

  await expect(getButton(page, /^Cabin/)).toBeVisible();
});

test('a forgotten password is replaced through the mailed link', async ({ startSystem }) => {
  const system = await startSystem();
  const body = { email: system.owner.email, password: 'a new password' };
  const page = await system.openApp({ user: null });
  await getButton(page, 'Forgot your password?').click();
  await submitForm(page, { Email: body.email }, 'Send the link');

  const linkPage = await system.openApp({
    user: null,
    path: (await waitForMail(system, body.email)).link,
  });
  await submitForm(linkPage, { 'New password': body.password }, 'Set password');

  await expect(getHeading(linkPage, 'Your homes')).toBeVisible();
  expect(await system.server.call(signIn, { body })).toMatchObject({ user: { email: body.email } });
});

test('a mistyped address is corrected, then confirmed with its code', async ({ startSystem }) => {
  const system = await startSystem();
  const user = await createTestUser(system.server, {
    email: 'sma@example.com',
    emailConfirmed: false,
  });
  const page = await system.openApp({ user, homeId: null });
  await getButton(page, 'Enter the code').click();

  await getButton(page, 'Correct the address').click();
  await submitForm(page, { Email: 'sam@example.com' }, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  const { code } = await waitForMail(system, 'sam@example.com');
  await submitForm(page, { 'Code from the email': code }, 'Confirm');

  await expect(getHeading(page, 'Your homes')).toBeVisible();
  await expect(getButton(page, 'Enter the code')).toBeHidden();
});

test('Retry signs in once an unreachable service is back', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ user: null });
  await page.route('**/api/**', (route) => route.abort());
  await submitForm(page, { Email: system.owner.email, Password: TEST_PASSWORD }, 'Sign in');
  await expect(getHeading(page, 'The service cannot be reached')).toBeVisible();

  await page.route('**/api/auth/sign-in', (route) => route.continue());
  await getButton(page, 'Retry').click();

  await expect(getHeading(page, 'Your homes')).toBeVisible();
});

test('the retry screen returns to the filled form by itself', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ user: null });

  await system.restartServer(async () => {
    await submitForm(page, { Email: system.owner.email, Password: TEST_PASSWORD }, 'Sign in');
    await expect(getHeading(page, 'The service cannot be reached')).toBeVisible();
  });

  await expect(getField(page, 'Email')).toHaveValue(system.owner.email);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('choosing another server opens its own page', async ({ startSystem }) => {
  const [system, otherSystem] = await Promise.all([startSystem(), startSystem()]);
  const page = await system.openApp({ user: null });
  await getButton(page, /^Server/).click();

  await submitForm(page, { 'Server address': otherSystem.server.url }, 'Save');

  await expect(page).toHaveURL(({ origin }) => origin === otherSystem.server.url);
  await submitForm(page, { Email: otherSystem.owner.email, Password: TEST_PASSWORD }, 'Sign in');
  await expect(getHeading(page, 'Your homes')).toBeVisible();
});

test('the profile switches the app to French', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ path: '/settings/account' });
  await getButton(page, /^Profile/).click();

  await page.getByRole('radio', { name: 'Français' }).click();
  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'Compte')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('changing the password signs out other browsers only', async ({ startSystem }) => {
  const system = await startSystem();
  const otherPage = await system.openApp();
  const page = await system.openApp({ path: '/settings/account' });
  await getButton(page, 'Change password').click();

  await submitForm(
    page,
    { 'Current password': TEST_PASSWORD, 'New password': 'a new password' },
    'Change password',
  );

  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
  await expect(getHeading(page, 'Account')).toBeVisible();
});

test('signing out offline ends the session once the network is back', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ path: '/settings/account' });
  await expect(getHeading(page, 'Account')).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'Sign out').click();
  await expect(getHeading(page, 'Home Energy Control')).toBeVisible();
  const [{ value: refreshToken }] = await page.context().cookies();

  await page.context().setOffline(false);

  await expect.poll(() => page.context().cookies()).toEqual([]);
  const refresh = system.server.call(refreshSession, { body: { refreshToken } });
  await expect(refresh).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('signing out everywhere ends every session', async ({ startSystem }) => {
  const system = await startSystem();
  const otherPage = await system.openApp();
  const page = await system.openApp({ path: '/settings/account' });

  await getButton(page, 'Sign out everywhere').click();
  await getButton(page.getByRole('dialog'), 'Sign out everywhere').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
});

test('the return key moves from the email to the password', async ({ startSystem }) => {
  const page = await (await startSystem()).openApp({ user: null });

  await getField(page, 'Email').press('Enter');

  await expect(getField(page, 'Password')).toBeFocused();
});

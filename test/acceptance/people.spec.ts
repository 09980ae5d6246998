import { createInvitation } from '@home-energy/core/api/people';
import { findHomeOf, listMailsTo, listRoles } from '../support/household.ts';
import { createTestUser, TEST_PASSWORD } from '../support/test-user.ts';
import { getButton, getHeading, submitForm } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const OWNER_ROWS = /^(People|Transfer ownership|Move out|Replace the hub|Reset data|Delete home)/;
const PEOPLE_PATH = '/settings/home/people';

test('check 9: a member is shown neither users, transfer nor reset', async ({ startSystem }) => {
  const system = await startSystem();
  async function openHomeSettings(user) {
    const page = await system.openApp({ user });
    await getButton(page, 'Settings').click();
    await getButton(page, /^Home/).click();
    await expect(page.getByText('Your role')).toBeVisible();
    return page;
  }

  const ownerPage = await openHomeSettings(system.owner);
  const memberPage = await openHomeSettings(await system.addMember('member'));

  await expect(getButton(ownerPage, OWNER_ROWS)).toHaveCount(6);
  await expect(getButton(memberPage, OWNER_ROWS)).toHaveCount(0);
});

test('someone without an account joins from the link in an invitation', async ({ startSystem }) => {
  const system = await startSystem({ home: { name: 'Rose Cottage' } });
  const email = 'sam@example.com';
  const ownerPage = await system.openApp({ path: PEOPLE_PATH });
  await getButton(ownerPage, 'Invite a member').click();
  await submitForm(ownerPage, { Email: email }, 'Send invitation');
  await expect(getButton(ownerPage, /^sam@example.com.*Invited/)).toBeVisible();

  const [invitationMail] = await listMailsTo(system.server, { email });
  const page = await system.openApp({ user: null, path: invitationMail.text.match(/http\S+/)[0] });
  await getButton(page, 'Sign up').click();
  await submitForm(
    page,
    { 'Your name': 'Sam', Email: email, Password: TEST_PASSWORD },
    'Create account',
  );
  await expect(getHeading(page, 'Confirm your address to see your invitations')).toBeVisible();
  const [, codeMail] = await listMailsTo(system.server, { email });
  const [, code] = codeMail.text.split('\n\n');
  await submitForm(page, { 'Code from the email': code }, 'Confirm');
  await getButton(page, 'Accept').click();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await expect(getButton(ownerPage, /^Sam.*Sees energy/)).toBeVisible();
});

test('the link in an invitation opens it after signing in', async ({ startSystem }) => {
  const system = await startSystem();
  const { email } = await createTestUser(system.server);
  await system.owner.call(createInvitation, {
    params: system.params,
    body: { email, role: 'member' },
  });

  const page = await system.openApp({ user: null, path: '/invitations' });
  await submitForm(page, { Email: email, Password: TEST_PASSWORD }, 'Sign in');
  await getButton(page, 'Decline').click();

  await expect(getHeading(page, 'No invitation is waiting')).toBeVisible();
});

test("changing the installer closes the home in the previous installer's app", async ({
  startSystem,
}) => {
  const system = await startSystem();
  const installer = await system.addMember('installer', { displayName: 'Nadia' });
  const installerPage = await system.openApp({ user: installer });
  await expect(installerPage.getByRole('tab', { name: 'Devices' })).toBeVisible();

  const page = await system.openApp({ path: PEOPLE_PATH });
  await getButton(page, 'Change installer').click();
  await expect(
    page.getByText('Nadia is your installer now, and will lose access at once.'),
  ).toBeVisible();
  await submitForm(page, { Email: 'new@example.com' }, 'Send invitation');

  await expect(installerPage.getByText('You no longer have access to the home')).toBeVisible();
});

test("granting energy access adds the Energy tab to the installer's open app", async ({
  startSystem,
}) => {
  const system = await startSystem();
  const installer = await system.addMember('installer', { displayName: 'Nadia' });
  const installerPage = await system.openApp({ user: installer });
  await expect(installerPage.getByRole('tab')).toHaveText(['Dashboard', 'Devices', 'News']);

  const page = await system.openApp({ path: PEOPLE_PATH });
  await getButton(page, /^Nadia/).click();
  await page.getByRole('switch', { name: 'Energy access' }).click();
  await getButton(page, 'Save').click();

  await expect(installerPage.getByRole('tab', { name: 'Energy' })).toBeVisible();
});

test('the owner removes a member after confirming', async ({ startSystem }) => {
  const system = await startSystem();
  const member = await system.addMember('member', { displayName: 'Sam' });
  const page = await system.openApp({ path: PEOPLE_PATH });

  await getButton(page, /^Sam/).click();
  await getButton(page, 'Remove from this home').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText(member.email)).toBeHidden();
  expect(await listRoles(system.homeId, [member])).toEqual([null]);
});

test('a member leaves a home', async ({ startSystem }) => {
  const system = await startSystem();
  const member = await system.addMember('member');
  const page = await system.openApp({ user: member, path: '/settings/home' });

  await getButton(page, 'Leave this home').click();
  await getButton(page, 'Leave').click();

  await expect(getHeading(page, 'No home yet. Add your hub.')).toBeVisible();
  expect(await findHomeOf(member, system.homeId)).toBeUndefined();
});

import { readFile } from 'node:fs/promises';
import { getProfile } from '@home-energy/core/api/accounts';
import { strFromU8, unzipSync } from 'fflate';
import { TEST_PASSWORD } from '../support/test-user.ts';
import { getButton, submitForm } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const ACCOUNT_PATH = '/settings/account';

async function requestDeletion(page) {
  await getButton(page, 'Delete account').click();
  await submitForm(page, { Password: TEST_PASSWORD }, 'Delete my account');
  await getButton(page, 'Delete').click();
}

test('the data download saves an archive', async ({ startSystem }) => {
  const system = await startSystem({ devices: [{ name: 'Lamp', model: 'dimmer' }] });
  const page = await system.openApp({ path: ACCOUNT_PATH });
  await getButton(page, /^Your data/).click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Download my data').click();

  const files = unzipSync(await readFile(await (await download).path()));
  expect(strFromU8(files['Home/home.txt'])).toContain('Name: Lamp');
});

test('deleting the account signs out', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ path: ACCOUNT_PATH });

  await requestDeletion(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(system.owner.call(getProfile)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the owner of a shared home is led to transfer it before deleting the account', async ({
  startSystem,
}) => {
  const system = await startSystem();
  await system.addMember('member');
  const page = await system.openApp({ path: ACCOUNT_PATH });

  await requestDeletion(page);

  await expect(page.getByText('You own “Home”, which has other members.')).toBeVisible();
  await getButton(page, 'Transfer').click();
  await expect(getButton(page, 'Send request')).toBeVisible();
});

import { getButton, getField, submitForm } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const path = '/settings/home/rooms';
const roomsByZone = { Upstairs: ['Bedroom', 'Office'] };

test('the owner adds a zone and a room in it', async ({ startSystem }) => {
  const system = await startSystem();
  const page = await system.openApp({ path });

  await getButton(page, 'Add zone').click();
  await submitForm(page, { Name: 'Garden' }, 'Save');
  await getButton(page, 'Add room').click();
  await getButton(page, /^Zone/).click();
  await page.getByRole('radio', { name: 'Garden' }).click();
  await submitForm(page, { Name: 'Shed' }, 'Save');

  await expect(getButton(page, /^Shed/)).toContainText('Garden');
  await expect(getButton(page, /^Garden/)).toContainText('1 room');
});

test('the owner moves several devices to a room at once', async ({ startSystem }) => {
  const devices = ['Left', 'Right', 'Porch'].map((name) => ({ name, model: 'io-shutter' }));
  const system = await startSystem({ roomsByZone, devices });
  const page = await system.openApp({ path });

  await getButton(page, /^Office/).click();
  await getButton(page, /^Devices in this room/).click();
  await page.getByRole('checkbox', { name: 'Left' }).click();
  await page.getByRole('checkbox', { name: 'Right' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Office/)).toContainText('2 devices');
});

test('a duplicate name is refused and the draft is kept', async ({ startSystem }) => {
  const system = await startSystem({ roomsByZone });
  const page = await system.openApp({ path });

  await getButton(page, 'Add room').click();
  await submitForm(page, { Name: 'bedroom' }, 'Save');

  await expect(page.getByRole('alert')).toHaveText('This name is already in use.');
  await expect(getField(page, 'Name')).toHaveValue('bedroom');
});

test('the owner reorders rooms', async ({ startSystem }) => {
  const system = await startSystem({ roomsByZone });
  const page = await system.openApp({ path });

  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move Office up').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^(Bedroom|Office)/)).toContainText(['Office', 'Bedroom']);
});

test('the owner deletes a room after confirming', async ({ startSystem }) => {
  const system = await startSystem({ roomsByZone });
  const page = await system.openApp({ path });

  await getButton(page, /^Office/).click();
  await getButton(page, 'Delete room').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, /^Upstairs/)).toContainText('1 room');
  await expect(getButton(page, /^Office/)).toBeHidden();
});

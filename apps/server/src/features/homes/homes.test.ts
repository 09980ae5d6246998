import { claimHome, listHomes, updateHome } from '@home-energy/core/api/homes';
import { afterAll, expect, test } from 'vitest';
import { createTestHome, registerTestHub } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../../test/support/test-user.ts';

const server = await startTestServer();
afterAll(server.stop);

const createUserAndHub = () => Promise.all([createTestUser(server), registerTestHub(server)]);

function claimHub(user, { serial, claimCode }) {
  return user.call(claimHome, {
    body: { hubSerial: serial, claimCode, name: 'Home', timezone: 'Europe/Paris' },
  });
}

test('claiming a hub makes the caller the owner of a new home', async () => {
  const [user, hub] = await createUserAndHub();
  await claimHub(user, hub);
  expect(await user.call(listHomes)).toMatchObject([{ hubSerial: hub.serial, role: 'owner' }]);
});

test('case, spaces and dashes do not matter in a claim', async () => {
  const [user, hub] = await createUserAndHub();
  const serial = hub.serial.toLowerCase().replaceAll('-', '');
  const claimCode = hub.claimCode.toLowerCase().replaceAll('-', ' ');
  expect(await claimHub(user, { serial, claimCode })).toMatchObject({ hubSerial: hub.serial });
});

test.each([{ serial: 'HUB-0' }, { claimCode: '0000' }])(
  'a claim with %j is invalid',
  async (mistake) => {
    const [user, hub] = await createUserAndHub();
    await expect(claimHub(user, { ...hub, ...mistake })).rejects.toMatchObject({
      code: 'invalid-claim',
    });
  },
);

test('a claimed hub cannot be claimed again', async () => {
  const { hubLogin } = await createTestHome(server);
  await expect(claimHub(await createTestUser(server), hubLogin)).rejects.toMatchObject({
    code: 'invalid-claim',
  });
});

test('ten wrong claims block the next', async () => {
  const [user, hub] = await createUserAndHub();
  await Promise.allSettled(
    Array.from({ length: 10 }, () => claimHub(user, { ...hub, claimCode: '0000' })),
  );
  await expect(claimHub(user, hub)).rejects.toMatchObject({ code: 'rate-limited' });
});

test('coordinates are stored to 0.01°', async () => {
  const { owner, params } = await createTestHome(server);
  await owner.call(updateHome, {
    params,
    body: { coordinates: { latitude: 45.76404, longitude: 4.83566 } },
  });
  expect(await owner.call(listHomes)).toMatchObject([
    { coordinates: { latitude: 45.76, longitude: 4.84 } },
  ]);
});

test('an unknown time zone is refused at its field', async () => {
  const { owner, params } = await createTestHome(server);
  await expect(
    owner.call(updateHome, { params, body: { timezone: 'Mars/Olympus' } }),
  ).rejects.toMatchObject({
    fields: [{ path: 'timezone', code: 'invalid-timezone' }],
  });
});

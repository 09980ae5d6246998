import { randomUUID } from 'node:crypto';
import { listCommands, sendCommand, sendGroupFavourite } from '@home-energy/core/api/commands';
import { afterAll, expect, test } from 'vitest';
import { createConnectedHome } from '../../../../../test/support/test-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

const server = await startTestServer();
afterAll(server.stop);

const COVER_NAMES = Array.from({ length: 9 }, (_value, index) => `Cover ${index + 1}`);

/** Sends Favourite to nine RTS covers. The first command has reached the hub on return. */
async function startGroupFavourite() {
  const covers = COVER_NAMES.map((name) => ({ name, kind: 'cover', protocol: 'rts' }) as const);
  const { owner, params, deviceIds, hub } = await createConnectedHome(server, covers);
  const buildTarget = (name: string) => ({ deviceId: deviceIds[name], requestId: randomUUID() });
  await owner.call(sendGroupFavourite, { params, body: { targets: COVER_NAMES.map(buildTarget) } });
  await hub.flush();
  return {
    hub,
    readLog: (name: string) =>
      owner.call(listCommands, { params, query: { deviceId: deviceIds[name] } }),
    stopCover: (name: string) =>
      owner.call(sendCommand, { params, body: { ...buildTarget(name), command: 'stop' } }),
  };
}

test('commands leave 1.5 s apart, each with its own 10 s', async () => {
  const { hub } = await startGroupFavourite();
  const startMs = server.clock.nowMs();

  await server.clock.advanceBy(12_000);
  await hub.flush();

  expect(
    hub.listCommands().map(({ address, expiresAtMs }) => [address, expiresAtMs - startMs]),
  ).toEqual(COVER_NAMES.map((name, index) => [name, index * 1500 + 10_000]));
});

test("a person's Stop takes the next slot", async () => {
  const { hub, stopCover } = await startGroupFavourite();

  await stopCover('Cover 1');
  await server.clock.advanceBy(1500);
  await hub.flush();

  expect(hub.listCommands().map(({ command }) => command)).toEqual(['favourite', 'stop']);
});

test("a person's Stop cancels the waiting move of that cover", async () => {
  const { hub, stopCover, readLog } = await startGroupFavourite();

  await stopCover('Cover 5');
  await hub.flush();

  expect(await readLog('Cover 5')).toMatchObject([
    { command: 'stop' },
    { command: 'favourite', status: 'failed', reason: 'superseded' },
  ]);
});

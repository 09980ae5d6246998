import { randomUUID } from 'node:crypto';
import { listCommands, sendCommand } from '@home-energy/core/api/commands';
import { listDevices } from '@home-energy/core/api/devices';
import { getHubStatus } from '@home-energy/core/api/homes';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { openWebSocketConnection } from '@home-energy/hub/link/connection';
import { expect, it, onTestFinished } from 'vitest';
import { createTestHome } from '../support/test-home.ts';
import { startTestServer } from '../support/test-server.ts';
import { waitUntil } from '../support/wait-until.ts';
import { createHubHarness } from './hub-harness.ts';

/** `link.stalledDeliveries` collects the server's messages for as long as it is set. */
async function connectToRealServer() {
  const { clock, gateway, startHub } = createHubHarness();
  const server = await startTestServer({ clock });
  onTestFinished(server.stop);
  const { owner, params, hubLogin } = await createTestHome(server);
  const link = { stalledDeliveries: undefined as (() => void)[] | undefined };

  function openConnection(request, listener) {
    function onMessage(text: string) {
      if (link.stalledDeliveries) link.stalledDeliveries.push(() => listener.onMessage(text));
      else listener.onMessage(text);
    }
    return openWebSocketConnection(request, { ...listener, onMessage });
  }

  await startHub({ serverUrl: server.url, ...hubLogin, openConnection });
  const device = await waitUntil(async () => (await owner.call(listDevices, { params }))[0]);
  return { clock, gateway, server, owner, params, link, deviceId: device.id };
}

it('times out a command that reaches the hub 45 seconds late, and moves nothing', async () => {
  const { clock, gateway, owner, params, link, deviceId } = await connectToRealServer();
  const body = { deviceId, requestId: randomUUID(), command: 'on' };
  link.stalledDeliveries = [];
  await owner.call(sendCommand, { params, body });
  await expect.poll(() => link.stalledDeliveries).toHaveLength(1);

  await clock.advanceBy(45 * SECOND_MS);
  for (const deliverMessage of link.stalledDeliveries) deliverMessage();

  const commands = await owner.call(listCommands, { params, query: {} });
  expect(commands).toMatchObject([{ status: 'timeout' }]);
  expect(gateway.driver.executeCommand).not.toHaveBeenCalled();
});

it('is online again within a minute of a server restart', async () => {
  const { clock, server, owner, params } = await connectToRealServer();

  await server.restart(() => clock.advanceBy(5 * MINUTE_MS));
  await clock.advanceBy(MINUTE_MS);

  await expect
    .poll(() => owner.call(getHubStatus, { params }))
    .toMatchObject({ offlineSince: null });
});

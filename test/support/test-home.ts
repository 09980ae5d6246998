import { listDevices } from '@home-energy/core/api/devices';
import { claimHome } from '@home-energy/core/api/homes';
import { registerHub } from '@home-energy/server/features/hubs/register-hub';
import { connectScriptedHub, type buildHubDevice } from './scripted-hub.ts';
import type { TestInstance } from './test-server.ts';
import { createTestUser } from './test-user.ts';

export function registerTestHub(server: TestInstance) {
  return registerHub(server.getDb(), server.clock.nowMs());
}

/** A new owner's home, whose hub has not connected. */
export async function createTestHome(
  server: TestInstance,
  details: { name?: string; timezone?: string; gridZone?: string } = {},
) {
  const [owner, hubLogin] = await Promise.all([createTestUser(server), registerTestHub(server)]);
  const claim = { hubSerial: hubLogin.serial, claimCode: hubLogin.claimCode };
  const home = await owner.call(claimHome, {
    body: { name: 'Home', timezone: 'Europe/Paris', gridZone: 'FR', ...details, ...claim },
  });
  return { home, homeId: home.id, params: { homeId: home.id }, owner, hubLogin };
}

/** A home whose scripted hub has listed `devices`. `deviceIds` maps their names to their ids. */
export async function createConnectedHome(
  server: TestInstance,
  devices: Parameters<typeof buildHubDevice>[0][],
  details?: Parameters<typeof createTestHome>[1],
) {
  const testHome = await createTestHome(server, details);
  const hub = await connectScriptedHub(server, testHome.hubLogin);
  await hub.sendDevices(devices);
  const storedDevices = await testHome.owner.call(listDevices, { params: testHome.params });
  const deviceIds = Object.fromEntries(storedDevices.map(({ name, id }) => [name, id]));
  return { ...testHome, hub, deviceIds };
}

export type ConnectedHome = Awaited<ReturnType<typeof createConnectedHome>>;

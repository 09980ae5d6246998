import { listDevices } from '@home-energy/core/api/devices';
import { claimHome } from '@home-energy/core/api/homes';
import type { ApiClient } from './api-client.ts';
import type { DevContext } from './dev-context.ts';
import { createUserClient, ensureDemoUser } from './dev-users.ts';
import type { Installation } from './installation.ts';

interface HomeDetails {
  name: string;
  timezone: string;
  gridZone: string;
}

export interface DevHome extends DevContext {
  installation: Installation;
  /** Calls the API as the home's owner. */
  call: ApiClient;
  params: { homeId: string };
  /** Takes the simulated device's name, so it also finds one that was renamed in the app. */
  getDeviceId(name: string): string;
}

export type Seed = (home: DevHome) => Promise<unknown>;

function findHomeOwner({ app }: DevContext, hubSerial: string) {
  return app.runtime.db
    .selectFrom('homes')
    .innerJoin('memberships', 'memberships.homeId', 'homes.id')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .where('homes.hubSerial', '=', hubSerial)
    .where('memberships.role', '=', 'owner')
    .where('memberships.state', '=', 'active')
    .select('memberships.homeId')
    .selectAll('users')
    .executeTakeFirst();
}

/** The installation's home. If its hub is unclaimed, the demo owner claims it first. */
export async function ensureHome(
  context: DevContext,
  installation: Installation,
  details: HomeDetails,
): Promise<DevHome> {
  const { serial: hubSerial, claimCode, hub, equipment } = installation;
  const owner = await findHomeOwner(context, hubSerial);
  const call = await createUserClient(context, owner ?? (await ensureDemoUser(context, 'owner')));
  let homeId = owner?.homeId;
  if (!homeId) {
    await hub.stop();
    homeId = (await call(claimHome, { body: { ...details, hubSerial, claimCode } })).id;
    await hub.start();
  }

  // The hub sends its device list on connecting. Wait until the server has stored it.
  await hub.pingServer();
  await context.app.runtime.supervisor.waitUntilIdle();
  const params = { homeId };
  const devices = await call(listDevices, { params });

  function getDeviceId(name: string): string {
    const { address } = equipment.getDevice(name).address;
    const device = devices.find((candidate) => candidate.address === address);
    if (!device) throw new Error(`Device "${name}" was deleted. Start again with --reset.`);
    return device.id;
  }

  return { ...context, installation, call, params, getDeviceId };
}

/** Runs, in order, each seed that has not yet run for this home. */
export async function runSeeds(home: DevHome, seedsByName: Record<string, Seed>): Promise<void> {
  for (const [name, seedHome] of Object.entries(seedsByName)) {
    const key = `seeded:${home.params.homeId}:${name}`;
    if (await home.store.readValue<boolean>(key)) continue;
    await seedHome(home);
    await home.store.writeValue(key, true);
  }
}

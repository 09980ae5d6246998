import { createRoutine } from '@home-energy/core/api/calendar';
import { createScenario } from '@home-energy/core/api/scenarios';
import { MINUTE_MS } from '@home-energy/core/durations';
import { ALL_WEEKDAYS } from '@home-energy/core/model/schedule';
import { toTimestamp } from '@home-energy/core/rules/time';
import { onTestFinished } from 'vitest';
import { createCluster, type Cluster, type ClusterServer } from './cluster.ts';
import { createHubProcess } from './hub-process.ts';
import { startLinkProxy } from './link-proxy.ts';
import type { Random } from '../../support/random.ts';

const SERVER_COUNT = 3;
const HOME_COUNT = 3;
const ROUTINE_COUNT = 30;

function buildScenario(name: string, dimmerIds: string[]) {
  const actions = dimmerIds.map((deviceId, index) => ({
    deviceId,
    command: 'set-level',
    value: 50,
    delaySec: index % 2,
  }));
  return { name, actions };
}

/** A home with a scenario to launch, and a routine for each of the coming minutes. */
async function startHome(cluster: Cluster, pickServer: () => ClusterServer) {
  const server = pickServer();
  const home = await cluster.createHome(server);
  // Like a load balancer, it gives each connection to any server.
  const hubLink = await startLinkProxy(() => pickServer().url);
  const hub = createHubProcess({ ...home.hubLogin, serverUrl: hubLink.url });
  hub.startWithBacklog();
  onTestFinished(hub.dispose);

  const devices = await home.waitForDevices(server);
  const dimmerIds = devices.filter(({ kind }) => kind === 'dimmer').map(({ id }) => id);
  const addScenario = async (name: string) =>
    (await home.call(server, createScenario, { body: buildScenario(name, dimmerIds) })).id;
  const routine = { days: ALL_WEEKDAYS, scenarioId: await addScenario('Scheduled') };
  const routines = [];
  for (let minute = 1; minute <= ROUTINE_COUNT; minute++) {
    const time = toTimestamp(Date.now() + minute * MINUTE_MS).slice(11, 16);
    routines.push(await home.call(server, createRoutine, { body: { ...routine, time } }));
  }
  return { ...home, hub, hubLink, dimmerIds, routines, scenarioId: await addScenario('Launched') };
}

export async function startFaultSystem(random: Random) {
  const cluster = await createCluster();
  const servers = await Promise.all(
    Array.from({ length: SERVER_COUNT }, () => cluster.startServer()),
  );
  const pickServer = () => random.pickItem(servers);
  const homes = await Promise.all(
    Array.from({ length: HOME_COUNT }, () => startHome(cluster, pickServer)),
  );
  return { ...cluster, servers, homes };
}

export type FaultSystem = Awaited<ReturnType<typeof startFaultSystem>>;

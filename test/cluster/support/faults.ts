import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@home-energy/core/durations';
import pLimit from 'p-limit';
import type { ClusterServer } from './cluster.ts';
import type { FaultSystem } from './fault-system.ts';
import type { LinkProxy } from './link-proxy.ts';
import type { Random } from '../../support/random.ts';

/** Long enough for a commit or a mail to go through while its reply is held back. */
const REPLY_LOSS_MS = 300;

/** Starts it again until it stays up, as a service manager would. */
async function restartServer(server: ClusterServer): Promise<void> {
  try {
    await server.start();
  } catch {
    await delay(SECOND_MS / 2);
    await restartServer(server);
  }
}

async function killServer(server: ClusterServer, durationMs: number) {
  await server.stop('SIGKILL');
  await delay(durationMs);
  await restartServer(server);
}

async function killHub(hub, durationMs: number) {
  await hub.kill();
  await delay(durationMs);
  hub.startWithBacklog();
}

async function disconnectLinks(links: LinkProxy[], durationMs: number) {
  for (const link of links) link.stallReplies();
  await delay(REPLY_LOSS_MS);
  for (const link of links) link.disconnect();
  await delay(durationMs);
  for (const link of links) link.restore();
}

function listFaults({ servers, homes }: FaultSystem): ((durationMs: number) => Promise<void>)[] {
  const linkGroups = ['postgres', 'nats', 'smtp'].flatMap((service) => {
    const links = servers.map((server) => server.links[service]);
    return [links, ...links.map((link) => [link])];
  });
  const hubLinks = homes.map(({ hubLink }) => hubLink);
  return [
    ...servers.map((server) => killServer.bind(null, server)),
    ...homes.map(({ hub }) => killHub.bind(null, hub)),
    ...linkGroups.map((links) => disconnectLinks.bind(null, links)),
    disconnectLinks.bind(null, hubLinks),
  ];
}

/** Faults overlap, except with themselves. Each is drawn once before any is drawn again. */
export async function injectFaults(system: FaultSystem, random: Random, faultCount: number) {
  const faults = listFaults(system).map((runFault) => ({ runFault, queue: pLimit(1) }));
  const undrawnFaults = new Set();
  const recoveries = [];
  while (recoveries.length < faultCount) {
    if (undrawnFaults.size === 0) faults.forEach((fault) => undrawnFaults.add(fault));
    const fault = random.pickItem([...undrawnFaults]);
    undrawnFaults.delete(fault);
    await delay(random.drawInteger(0, 3 * SECOND_MS));
    recoveries.push(fault.queue(fault.runFault, random.drawInteger(0, 3 * SECOND_MS)));
  }
  await Promise.all(recoveries);
}

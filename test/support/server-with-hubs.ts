import { createFakeHub, type FakeHub, type FakeHubOptions } from '../../dev/fake-hub/fake-hub.ts';
import type { HomeLayout } from '../../dev/home-layout.ts';
import { createEquipment } from '../../dev/simulator/equipment.ts';
import type { AmbientPower } from '../../dev/simulator/meters.ts';
import { createTestClock, type TestClock } from './test-clock.ts';
import { startTestServer, type TestServerOptions } from './test-server.ts';

export interface TestHubOptions extends Pick<FakeHubOptions, 'protocols' | 'extraGateways'> {
  devices?: HomeLayout['devices'];
  ambientPower?: Partial<AmbientPower>;
}

export interface ServerWithHubsOptions {
  /** The clock's first timestamp. */
  startAt?: string;
  server?: Omit<TestServerOptions, 'clock'>;
}

/** A server and its fake hubs, on a clock that moves on only when they have all caught up. */
export async function startServerWithHubs(options: ServerWithHubsOptions) {
  const hubs: FakeHub[] = [];
  const baseClock = createTestClock(options.startAt);
  const clock: TestClock = {
    ...baseClock,
    // Otherwise an advance would reach a command's deadline while its ack is still in flight.
    setTimer: (delayMs, callback) => baseClock.setTimer(delayMs, () => runAndFlush(callback)),
  };
  const server = await startTestServer({ ...options.server, clock });
  let messageCount = 0;

  function countMessage({ type }: { type: string }) {
    if (type !== 'heartbeat') messageCount += 1;
  }

  const pingServer = () => Promise.all(hubs.map((hub) => hub.pingServer()));

  async function receiveServerMessages() {
    await server.getApp().runtime.supervisor.waitUntilIdle();
    await pingServer();
  }

  async function flushHubLinks() {
    const initialMessageCount = messageCount;
    await pingServer();
    await receiveServerMessages();
    if (messageCount > initialMessageCount) await flushHubLinks();
  }

  /** Most timers send nothing, which one round trip is enough to show. */
  async function runAndFlush(callback: () => unknown) {
    const initialMessageCount = messageCount;
    await callback();
    if (hubs.length === 0) return;
    await receiveServerMessages();
    if (messageCount > initialMessageCount) await flushHubLinks();
  }

  async function waitUntilIdle() {
    await flushHubLinks();
    await baseClock.advanceBy(0);
  }

  async function startHub(login: { serial: string; secret: string }, hubOptions: TestHubOptions) {
    const { devices = [], ambientPower = {}, protocols, extraGateways } = hubOptions;
    const equipment = createEquipment(clock, devices);
    equipment.setAmbientPower(ambientPower);
    const hub = createFakeHub({
      ...login,
      serverUrl: server.url,
      log: server.getApp().runtime.log,
      clock,
      equipment,
      protocols,
      extraGateways,
    });
    hubs.push(hub);
    hub.events.on('hubMessage', countMessage).on('serverMessage', countMessage);
    await hub.start();
    await waitUntilIdle();
    return { hub, equipment };
  }

  return {
    server,
    startHub,
    /** Resolves once the hubs and the server have handled everything, without moving the clock. */
    waitUntilIdle,
    clock: {
      ...clock,
      advanceBy: (durationMs) => waitUntilIdle().then(() => clock.advanceBy(durationMs)),
      advanceTo: (timestamp) => waitUntilIdle().then(() => clock.advanceTo(timestamp)),
      jumpTo: (timestamp) => waitUntilIdle().then(() => clock.jumpTo(timestamp)),
    } satisfies TestClock,
    /** Unlike `server.restart`, this reconnects the hubs without a back-off. */
    async restartServer(whileStopped?: () => Promise<unknown>) {
      const linkedHubs = hubs.filter((hub) => !hub.getFaults().isLinkCut);
      for (const hub of linkedHubs) hub.cutLink();
      await server.restart(whileStopped);
      await Promise.all(linkedHubs.map((hub) => hub.restoreLink()));
      await waitUntilIdle();
    },
    async stop() {
      await Promise.all(hubs.map((hub) => hub.dispose()));
      await server.stop();
    },
  };
}

import { randomUUID } from 'node:crypto';
import { sendCommand } from '@home-energy/core/api/commands';
import { listDevices } from '@home-energy/core/api/devices';
import { updateHome, type Coordinates } from '@home-energy/core/api/homes';
import type { DeviceCommand } from '@home-energy/core/model/command';
import type { Role } from '@home-energy/core/rules/permissions';
import { createFakeHub, type FakeHub, type FakeHubOptions } from '../../dev/fake-hub/fake-hub.ts';
import { applyHomeLayout, type HomeLayout } from '../../dev/home-layout.ts';
import { createEquipment } from '../../dev/simulator/equipment.ts';
import type { AmbientPower } from '../../dev/simulator/meters.ts';
import { createTestClock, type TestClock } from './test-clock.ts';
import { createTestHome, registerTestHub } from './test-home.ts';
import { startTestServer, type TestServerOptions } from './test-server.ts';
import { addTestMember } from './test-user.ts';

interface TestHubOptions extends Pick<FakeHubOptions, 'protocols' | 'extraGateways'> {
  devices?: HomeLayout['devices'];
  ambientPower?: Partial<AmbientPower>;
}

export interface TestSystemOptions extends TestHubOptions, Pick<HomeLayout, 'roomsByZone'> {
  /** The clock's first timestamp. */
  startAt?: string;
  home?: Parameters<typeof createTestHome>[1] & { coordinates?: Coordinates };
  server?: Omit<TestServerOptions, 'clock'>;
}

/** A server and its fake hubs, on a clock that moves on only when they have all caught up. */
async function startServerWithHubs(options: TestSystemOptions) {
  const hubs: FakeHub[] = [];
  const baseClock = createTestClock(options.startAt);
  const clock: TestClock = {
    ...baseClock,
    // Otherwise an advance would reach a command's deadline while its ack is still in flight.
    setTimer: (delayMs, callback) =>
      baseClock.setTimer(delayMs, async () => {
        await callback();
        if (hubs.length > 0) await flushHubLinks();
      }),
  };
  const server = await startTestServer({ ...options.server, clock });
  let messageCount = 0;

  function countMessage({ type }: { type: string }) {
    if (type !== 'heartbeat') messageCount += 1;
  }

  async function flushHubLinks() {
    const initialMessageCount = messageCount;
    await Promise.all(hubs.map((hub) => hub.pingServer()));
    await server.getApp().runtime.supervisor.waitUntilIdle();
    await Promise.all(hubs.map((hub) => hub.pingServer()));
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

/** The real server, database, mailbox and hub program, with one home of simulated equipment. */
export async function startTestSystem(options: TestSystemOptions = {}) {
  const { devices = [], roomsByZone, home: { coordinates, ...homeDetails } = {} } = options;
  const { startHub, ...system } = await startServerWithHubs(options);
  const testHome = await createTestHome(system.server, homeDetails);
  const { owner, homeId, params } = testHome;
  const { hub, equipment } = await startHub(testHome.hubLogin, options);
  const deviceIds = await applyHomeLayout(owner.call, homeId, { devices, roomsByZone });
  if (coordinates) await owner.call(updateHome, { params, body: { coordinates } });

  /** The device as the API gives it. `equipment.getDevice` gives the simulated one. */
  async function readDevice(name: string) {
    const device = (await owner.call(listDevices, { params })).find((entry) => entry.name === name);
    if (!device) throw new Error(`The server lists no device with the name "${name}"`);
    return device;
  }

  return {
    ...system,
    ...testHome,
    hub,
    equipment,
    /** By name, for the devices that were paired at the start. */
    deviceIds,
    readDevice,
    /** Sends a command as the owner, and resolves once the hub's answer, if any, is stored. */
    async sendCommand(deviceName: string, command: DeviceCommand) {
      const { id: deviceId } = await readDevice(deviceName);
      const requestId = randomUUID();
      await owner.call(sendCommand, { params, body: { ...command, deviceId, requestId } });
      await system.waitUntilIdle();
      return requestId;
    },
    addMember: (role: Role, profile?: Parameters<typeof addTestMember>[3]) =>
      addTestMember(system.server, homeId, role, profile),
    /** Connects another hub, which nobody has claimed. */
    async addSpareHub(hubOptions: TestHubOptions = {}) {
      const login = await registerTestHub(system.server);
      return { ...login, ...(await startHub(login, hubOptions)) };
    },
  };
}

export type TestSystem = Awaited<ReturnType<typeof startTestSystem>>;

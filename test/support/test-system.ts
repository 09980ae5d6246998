import { randomUUID } from 'node:crypto';
import { sendCommand } from '@home-energy/core/api/commands';
import { listDevices } from '@home-energy/core/api/devices';
import { updateHome, type Coordinates } from '@home-energy/core/api/homes';
import type { DeviceCommand } from '@home-energy/core/model/command';
import type { Role } from '@home-energy/core/rules/permissions';
import { applyHomeLayout, type HomeLayout } from '../../dev/home-layout.ts';
import {
  startServerWithHubs,
  type ServerWithHubsOptions,
  type TestHubOptions,
} from './server-with-hubs.ts';
import { createTestHome, registerTestHub } from './test-home.ts';
import { addTestMember } from './test-user.ts';

export interface TestSystemOptions extends ServerWithHubsOptions, TestHubOptions {
  home?: Parameters<typeof createTestHome>[1] & { coordinates?: Coordinates };
  roomsByZone?: HomeLayout['roomsByZone'];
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

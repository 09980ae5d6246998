import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Measurement } from '@home-energy/core/hub-protocol/from-hub';
import { PROTOCOLS, type Protocol } from '@home-energy/core/model/device';
import type { GatewayDefinition } from '@home-energy/hub/gateways/gateway-host';
import { createHub, type Hub, type HubOptions } from '@home-energy/hub/hub';
import type { Equipment } from '../simulator/equipment.ts';
import { createSimulatedDriver } from '../simulator/simulated-driver.ts';
import { uploadHistory } from './history-upload.ts';
import { createHubNetwork } from './hub-network.ts';

export interface FakeHubOptions extends Pick<
  HubOptions,
  'serverUrl' | 'serial' | 'secret' | 'clock' | 'log'
> {
  equipment: Equipment;
  /** The protocols that get a simulated gateway. By default, all of them. */
  protocols?: readonly Protocol[];
  /** Real drivers to run beside the simulated ones. */
  extraGateways?: readonly GatewayDefinition[];
}

/** A past measurement of the simulated device called `deviceName`. */
export interface HistoryEntry extends Pick<Measurement, 'startMs' | 'endMs' | 'inWh'> {
  deviceName: string;
  outWh?: number;
}

export type FakeHub = ReturnType<typeof createFakeHub>;

/** The real hub program, with simulated drivers and a network that can fail. */
export function createFakeHub(options: FakeHubOptions) {
  const { equipment, protocols = PROTOCOLS, extraGateways = [], ...hubOptions } = options;
  const network = createHubNetwork();
  const stateDirectory = mkdtempSync(path.join(tmpdir(), 'home-energy-hub-'));
  const simulatedGateways = protocols.map((protocol): GatewayDefinition => ({
    id: `simulated-${protocol}`,
    createDriver: (context) => createSimulatedDriver(equipment, protocol, context),
  }));
  const gateways = [...simulatedGateways, ...extraGateways];
  let hub: Hub | undefined;

  async function waitForConnection() {
    if (!hub || network.faults.isLinkCut || network.getWelcome()) return;
    await network.waitForMessage(({ type }) => type === 'welcome');
  }

  async function start() {
    const { openConnection } = network;
    hub = createHub({ ...hubOptions, stateDirectory, gateways, openConnection });
    hub.start();
    await waitForConnection();
  }

  async function stop() {
    await hub?.stop();
    hub = undefined;
  }

  function toMeasurement({ deviceName, outWh, ...entry }: HistoryEntry): Measurement {
    return { ...equipment.getDevice(deviceName).address, ...entry, outWh: outWh ?? null };
  }

  // The hub records nothing before its welcome, so this gives it a baseline without delay.
  network.events.on('serverMessage', ({ type }) => {
    if (type === 'welcome') equipment.events.emit('change', { type: 'power' });
  });

  return {
    stateDirectory,
    /** Every message on the link, also a command that is then dropped. */
    events: network.events,
    getFaults: () => ({ ...network.faults }),
    pingServer: network.pingServer,
    start,
    /** Like a power cut of the hub alone: its state stays on disk for the next `start`. */
    stop,
    restart: () => stop().then(start),
    /** The hub keeps metering and driving its devices, without the server. */
    cutLink: () => network.setLinkCut(true),
    async restoreLink() {
      network.setLinkCut(false);
      await waitForConnection();
    },
    /** Discards each command whole: no ack or report follows, and the heartbeat goes on. */
    setDropsAcks(dropsAcks: boolean) {
      network.faults.dropsAcks = dropsAcks;
    },
    uploadHistory: (entries: HistoryEntry[]) => uploadHistory(network, entries.map(toMeasurement)),
    /** Stops the hub and deletes its state. */
    async dispose() {
      await stop();
      rmSync(stateDirectory, { recursive: true, force: true });
    },
  };
}

import { startInterval, type Clock } from '@home-energy/core/clock';
import {
  HEARTBEAT_INTERVAL_MS,
  HUB_PROTOCOL_VERSION,
  HUB_SOCKET_PATH,
} from '@home-energy/core/hub-protocol/connection';
import type { HubDevice, HubMessage } from '@home-energy/core/hub-protocol/from-hub';
import type { ServerMessage } from '@home-energy/core/hub-protocol/to-hub';
import { openTestSocket } from './test-socket.ts';

export const TEST_GATEWAY = {
  id: 'gateway',
  label: 'Test gateway',
  online: true,
  protocols: ['zigbee', 'io', 'rts'],
  jobTypes: [],
} satisfies Extract<HubMessage, { type: 'devices' }>['gateways'][number];

/** A reachable ZigBee switch whose address is its name, unless `device` says otherwise. */
export function buildHubDevice(device: Partial<HubDevice> & { name: string }): HubDevice {
  return {
    protocol: 'zigbee',
    address: device.name,
    gatewayId: TEST_GATEWAY.id,
    kind: 'switch',
    traits: {},
    state: {},
    reachable: true,
    ...device,
  };
}

export function openHubSocket(serverUrl: string, { serial, secret }: HubLogin) {
  const authorization = `Basic ${btoa(`${serial}:${secret}`)}`;
  return openTestSocket<ServerMessage, HubMessage>(serverUrl + HUB_SOCKET_PATH, { authorization });
}

interface HubLogin {
  serial: string;
  secret: string;
}

/** A hub that does the handshake and the heartbeats, and otherwise sends what the test tells it. */
export async function connectScriptedHub(
  server: { url: string; clock: Clock; waitUntilIdle(): Promise<void> },
  login: HubLogin,
  { uptimeMs = 0 } = {},
) {
  const hub = await openHubSocket(server.url, login);
  hub.send({ type: 'hello', protocolVersion: HUB_PROTOCOL_VERSION, uptimeMs });
  const welcome = await hub.receive('welcome');
  const sendHeartbeat = () => hub.send({ type: 'heartbeat' });
  const stopHeartbeats = startInterval(server.clock, HEARTBEAT_INTERVAL_MS, sendHeartbeat);
  void hub.closeCode.then(stopHeartbeats);

  /** Resolves once the server has handled everything sent so far, and its replies have arrived. */
  async function flush() {
    const exchangePing = () =>
      Promise.race([
        hub.closeCode,
        new Promise((resolve) => hub.socket.once('pong', resolve).ping()),
      ]);
    await exchangePing();
    await server.waitUntilIdle();
    await exchangePing();
  }

  async function sendAndFlush(message: HubMessage) {
    hub.send(message);
    await flush();
  }

  return {
    ...hub,
    welcome,
    stopHeartbeats,
    flush,
    sendAndFlush,
    listCommands: () => hub.messages.filter((message) => message.type === 'command'),
    sendDevices: (devices: Parameters<typeof buildHubDevice>[0][]) =>
      sendAndFlush({
        type: 'devices',
        gateways: [TEST_GATEWAY],
        devices: devices.map(buildHubDevice),
      }),
  };
}

export type ScriptedHub = Awaited<ReturnType<typeof connectScriptedHub>>;

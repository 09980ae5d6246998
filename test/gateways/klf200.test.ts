import { SECOND_MS } from '@home-energy/core/durations';
import { deviceCommandSchema } from '@home-energy/core/model/command';
import { klf200GatewayType } from '@home-energy/hub/drivers/klf200/klf200';
import { describe, expect, it } from 'vitest';
import { describeDriverContract } from './driver-contract.ts';
import { checkConnection, startDriver } from './driver-harness.ts';
import { createFaultProxy } from './fault-proxy.ts';
import {
  AWNING,
  createKlfNode,
  GARAGE_DOOR,
  LIGHT,
  SHUTTER,
  startKlf200StandIn,
  WINDOW,
  type KlfFixture,
} from './klf200-stand-in.ts';

const KEEP_ALIVE_INTERVAL_MS = 30 * SECOND_MS;
const TLS_ALERT_RECORD_TYPE = 21;

async function connectGateway() {
  const gateway = await startKlf200StandIn();
  const getLastRequest = () => gateway.requests.at(-1)!.command;
  return { gateway, getLastRequest, hub: await startDriver(klf200GatewayType, gateway.settings) };
}

async function listDevices(nodes: KlfFixture[]) {
  const gateway = Object.assign(await startKlf200StandIn(), { nodes });
  return checkConnection(klf200GatewayType, gateway.settings);
}

describeDriverContract({
  gatewayType: klf200GatewayType,
  secretSetting: 'password',
  sampleCommand: {
    device: SHUTTER,
    command: { command: 'close' },
    expectedState: { position: 70, motion: 'closing' },
  },
  async startGateway(forwardPort) {
    const { settings, moves } = await startKlf200StandIn();
    return {
      settings: { ...settings, port: await forwardPort(settings.port) },
      countCommands: () => moves.length,
    };
  },
});

describe('the connection', () => {
  it("carries no password to a certificate other than the maker's", async () => {
    const { settings, requests } = await startKlf200StandIn();

    const check = checkConnection(klf200GatewayType, { ...settings, certificateSha256: undefined });

    await expect(check).rejects.toThrow('unknown certificate');
    expect(requests).toEqual([]);
  });

  it('ends with a TLS shutdown', async () => {
    const { settings } = await startKlf200StandIn();
    const proxy = createFaultProxy();
    const hub = await startDriver(klf200GatewayType, {
      ...settings,
      port: await proxy.forwardPort(settings.port),
    });

    await hub.driver.stop();

    await expect.poll(() => proxy.getLastClientChunk()![0]).toBe(TLS_ALERT_RECORD_TYPE);
  });

  it('survives a keep-alive that finds the gateway busy', async () => {
    const { gateway, hub } = await connectGateway();

    gateway.isBusy = true;
    await hub.clock.advanceBy(KEEP_ALIVE_INTERVAL_MS);

    expect(hub.recorded.isOnline).toBe(true);
  });

  it('is dropped after a notification that is too short', async () => {
    const { gateway, hub } = await connectGateway();

    gateway.sendNotification(0x0211, SHUTTER.id);

    await expect.poll(() => hub.recorded.isOnline).toBe(false);
  });
});

describe('the node list', () => {
  it.each([
    { node: SHUTTER, kind: 'cover', state: { position: 70 } },
    { node: WINDOW, kind: 'cover', state: { position: 0 } },
    { node: AWNING, kind: 'cover', state: { position: 0 } },
    { node: LIGHT, kind: 'dimmer', state: { on: false, level: 0 } },
    { node: createKlfNode(3, 'Plug', 15, 0), kind: 'switch', state: { on: true } },
    {
      node: createKlfNode(4, 'Unknown position', 2, 0xf7ff),
      kind: 'cover',
      state: { position: null },
    },
  ])('maps $node.name to $state', async ({ node, kind, state }) => {
    expect(await listDevices([node])).toMatchObject([
      { address: node.serial, name: node.name, kind, state },
    ]);
  });

  it('addresses a node without a serial number by its id', async () => {
    expect(await listDevices([{ ...LIGHT, serial: '00' }])).toMatchObject([
      { address: 'klf200-node-11' },
    ]);
  });

  it('leaves out a garage door', async () => {
    expect(await listDevices([GARAGE_DOOR])).toEqual([]);
  });

  it('can be empty', async () => {
    expect(await listDevices([])).toEqual([]);
  });

  it('follows a cover that a remote moves', async () => {
    const { gateway, hub } = await connectGateway();

    gateway.reportTravel(SHUTTER, 20 * 512, 0);

    await expect.poll(() => hub.getState(SHUTTER)).toEqual({ position: 80, motion: 'opening' });
  });

  it('is read again after the gateway says that its table changed', async () => {
    const { gateway, hub } = await connectGateway();

    gateway.nodes = [SHUTTER];
    gateway.sendNotification(0x0112, ...Buffer.alloc(52));
    await hub.clock.advanceBy(KEEP_ALIVE_INTERVAL_MS);

    expect(hub.recorded.devices).toHaveLength(1);
  });
});

describe('a command', () => {
  it.each([
    ['shutter', 'set-position', 25, 75 * 512, SHUTTER],
    ['shutter', 'set-position', 150, 0, SHUTTER],
    ['shutter', 'stop', null, 0xd200, SHUTTER],
    ['window', 'open', null, 0, WINDOW],
    ['awning', 'close', null, 0, AWNING],
    ['light', 'set-level', 40, 60 * 512, LIGHT],
    ['light', 'off', null, 0xc800, LIGHT],
  ])('for a %s sends %s %s as %i', async (_description, command, value, expectedValue, node) => {
    const { gateway, hub } = await connectGateway();

    await hub.sendCommand(node, deviceCommandSchema.parse({ command, value }));

    expect(gateway.moves).toMatchObject([{ nodeId: node.id, value: expectedValue }]);
  });

  it('has its own session among simultaneous ones', async () => {
    const { gateway, hub } = await connectGateway();

    await Promise.all(
      [SHUTTER, WINDOW, AWNING].map((node) => hub.sendCommand(node, { command: 'open' })),
    );

    expect(new Set(gateway.moves.map(({ sessionId }) => sessionId)).size).toBe(3);
  });

  it.each([
    { reason: 'rain', runStatus: 0, statusReply: 0xe3 },
    { reason: 'wind', runStatus: 1, statusReply: 0xeb },
    { reason: 'obstacle', runStatus: 1, statusReply: 0x04 },
    { reason: 'gateway-error', runStatus: 1, statusReply: 0x0f },
  ])(
    'is refused for $reason after its ack, with the real position',
    async ({ reason, ...status }) => {
      const { gateway, hub } = await connectGateway();
      await hub.sendCommand(WINDOW, { command: 'open' });

      gateway.endLastMove({ ...status, value: 93 * 512 });

      await expect.poll(() => hub.recorded.refusals).toEqual([reason]);
      expect(hub.getState(WINDOW)).toEqual({ position: 7 });
    },
  );

  it('fails when the gateway rejects it', async () => {
    const { gateway, hub } = await connectGateway();
    gateway.acceptsMoves = false;

    expect(await hub.sendCommand(WINDOW, { command: 'open' })).toEqual({
      status: 'failed',
      reason: 'gateway-error',
    });
  });

  it('is sent again when the gateway was busy', async () => {
    const { gateway, hub, getLastRequest } = await connectGateway();
    gateway.isBusy = true;
    const result = hub.sendCommand(WINDOW, { command: 'open' });
    await expect.poll(getLastRequest).toBe(0x0300);

    gateway.isBusy = false;
    await expect.poll(() => hub.clock.advanceBy(100).then(() => gateway.moves)).toHaveLength(1);

    expect(await result).toEqual({ status: 'acked' });
  });
});

import { klf200GatewayType } from '@home-energy/hub/drivers/klf200/klf200';
import { describe, expect, it } from 'vitest';
import { startDriver } from './driver-harness.ts';
import { createKlfNode, LIGHT, startKlf200StandIn } from './klf200-stand-in.ts';

const COPY_CONTROLLER = 0x010a;
const CANCEL_COPY = 0x010d;

async function connectGateway(behaviour: object = {}) {
  const gateway = Object.assign(await startKlf200StandIn(), behaviour);
  const findRequest = (command: number) =>
    gateway.requests.find((request) => request.command === command);
  return { gateway, findRequest, hub: await startDriver(klf200GatewayType, gateway.settings) };
}

describe('discovery', () => {
  it('lists a new node and names it as found', async () => {
    const { gateway, hub } = await connectGateway();
    const blind = createKlfNode(20, 'New blind', 10, 0);
    gateway.nodes = [blind];

    const result = await hub.runJob({ type: 'discovery' });

    expect(result).toEqual({
      status: 'succeeded',
      partial: false,
      found: [{ protocol: 'io', address: blind.address }],
    });
    expect(hub.getDevice(blind)).toBeDefined();
  });

  it.each([
    [{ status: 0, hasWrongKeyNode: true }, { partial: true }],
    [{ status: 6 }, { partial: true }],
    [{ status: 5 }, { reason: 'gateway-error' }],
    [{ status: 7 }, { reason: 'gateway-busy' }],
  ])('turns %j into %j', async (discovery, expected) => {
    const { hub } = await connectGateway({ discovery });

    expect(await hub.runJob({ type: 'discovery' })).toMatchObject(expected);
  });
});

it('removes one node from the gateway and from the list', async () => {
  const { gateway, hub } = await connectGateway();

  await hub.runJob({ type: 'remove', device: LIGHT, force: false });

  expect(gateway.nodes.map(({ id }) => id)).toEqual([0, 1, 2, 12]);
  expect(hub.getDevice(LIGHT)).toBeUndefined();
});

describe('key sharing', () => {
  it.each([
    ['take', 0],
    ['give', 1],
  ] as const)('to %s uses copy mode %i', async (direction, mode) => {
    const { hub, findRequest } = await connectGateway();

    const result = await hub.runJob({ type: 'key-sharing', direction });

    expect(result.status).toBe('succeeded');
    expect(findRequest(COPY_CONTROLLER)!.data).toEqual(Buffer.of(mode));
  });

  it.each([
    [2, { status: 'succeeded', partial: false }],
    [3, { status: 'succeeded', partial: true }],
    [9, { status: 'failed', reason: 'no-controller-found' }],
  ])(
    'falls back to receiving the key alone, and turns status %i into %j',
    async (receiveKeyStatus, expected) => {
      const { hub } = await connectGateway({ copyStatus: 1, receiveKeyStatus });

      expect(await hub.runJob({ type: 'key-sharing', direction: 'take' })).toMatchObject(expected);
    },
  );

  it('stops offering the key on Cancel', async () => {
    const { hub, findRequest } = await connectGateway({ copyStatus: undefined });
    const controller = new AbortController();
    const result = hub.runJob(
      { type: 'key-sharing', direction: 'give' },
      { signal: controller.signal },
    );
    await expect.poll(() => findRequest(COPY_CONTROLLER)).toBeDefined();

    controller.abort();

    expect(await result).toEqual({ status: 'cancelled' });
    await expect.poll(() => findRequest(CANCEL_COPY)).toBeDefined();
  });
});

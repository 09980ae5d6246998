import { MINUTE_MS } from '@home-energy/core/durations';
import { deviceCommandSchema, RTS_COMMAND_SPACING_MS } from '@home-energy/core/model/command';
import { espsomfyGatewayType } from '@home-energy/hub/drivers/espsomfy/espsomfy';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeDriverContract } from './driver-contract.ts';
import { startDriver } from './driver-harness.ts';
import { createShade, startEspsomfyStandIn } from './espsomfy-stand-in.ts';
import { splitBytes } from './split-bytes.ts';

const COVER = createShade(1);
const AWNING_TYPE = 3;

async function connectGateway(...shadeFields: object[]) {
  const shades = shadeFields.map((fields, index) => createShade(index + 1, fields));
  const gateway = await startEspsomfyStandIn(shades);
  return { gateway, shades, hub: await startDriver(espsomfyGatewayType, gateway.settings) };
}

describeDriverContract({
  gatewayType: espsomfyGatewayType,
  sampleCommand: {
    device: COVER,
    command: { command: 'close' },
    expectedState: { motion: 'closing', estimated: true },
  },
  async startGateway(forwardPort) {
    const { settings, transmissions } = await startEspsomfyStandIn([COVER]);
    const ports = {
      port: await forwardPort(settings.port),
      socketPort: await forwardPort(settings.socketPort),
    };
    return { settings: { ...settings, ...ports }, countCommands: () => transmissions.length };
  },
});

describe('a shade', () => {
  it.each([
    [{ position: 30 }, { position: 70 }],
    [{ position: 30, flipPosition: true }, { position: 30 }],
    [{ position: 30, shadeType: AWNING_TYPE }, { position: 30 }],
    [{ position: 30, shadeType: AWNING_TYPE, flipPosition: true }, { position: 70 }],
    [{ position: 124 }, { position: null }],
    [{ direction: 1 }, { position: 100, motion: 'closing' }],
    [
      { direction: 1, shadeType: AWNING_TYPE },
      { position: 0, motion: 'opening' },
    ],
  ])('with %j has the state %j', async (fields, expected) => {
    const { hub } = await connectGateway(fields);

    expect(hub.getState(COVER)).toEqual({ ...expected, estimated: true });
  });

  it('is not positionable with the default travel times', async () => {
    const { hub } = await connectGateway({ upTime: 10_000, downTime: 10_000 });

    expect(hub.getDevice(COVER)!.traits.positionable).toBe(false);
  });

  it("is listed within a minute of being added on the gateway's web page", async () => {
    const { gateway, hub } = await connectGateway();

    gateway.shades.push(COVER);
    await hub.clock.advanceBy(MINUTE_MS);

    expect(hub.getDevice(COVER)).toBeDefined();
  });
});

describe('a command', () => {
  it.each([
    ['set-position', 25, {}, [{ button: 'down', target: 75 }]],
    ['set-position', 25, { flipPosition: true }, [{ button: 'up', target: 25 }]],
    ['set-position', 150, { position: 0 }, [{ button: 'up' }]],
    ['set-position', 25, { position: 75, direction: 1 }, [{ button: 'my' }]],
    ['close', null, { position: 100 }, [{ button: 'down' }]],
    ['close', null, { shadeType: AWNING_TYPE }, [{ button: 'up' }]],
    ['stop', null, { direction: 1 }, [{ button: 'my' }]],
    ['stop', null, { direction: 0, myPos: 65 }, []],
    ['favourite', null, { myPos: 65 }, [{ button: 'my' }]],
    ['favourite', null, { myPos: 65, position: 65 }, [{ button: 'my' }]],
  ])('%s %s on a shade with %j transmits %j', async (command, value, fields, expected) => {
    const { gateway, hub } = await connectGateway(fields);

    const result = await hub.sendCommand(COVER, deviceCommandSchema.parse({ command, value }));

    expect(result).toEqual({ status: 'acked' });
    expect(gateway.transmissions).toMatchObject(expected);
  });

  it('stops a cover whose movement the socket has not reported yet', async () => {
    const { gateway, hub } = await connectGateway({});
    gateway.shades[0]!.direction = 1;

    await hub.sendCommand(COVER, { command: 'stop' });

    expect(gateway.listButtons()).toEqual(['my']);
  });

  it('fails when the gateway answers with an error', async () => {
    const { gateway, hub } = await connectGateway({});
    gateway.shades = [];

    expect(await hub.sendCommand(COVER, { command: 'open' })).toEqual({
      status: 'failed',
      reason: 'gateway-error',
    });
  });
});

describe('Favourite', () => {
  it('fails when the gateway has no favourite position', async () => {
    const { hub } = await connectGateway({ myPos: -1 });

    expect(await hub.sendCommand(COVER, { command: 'favourite' })).toEqual({
      status: 'failed',
      reason: 'no-favourite',
    });
  });

  it('stops a moving cover first', async () => {
    const { gateway, hub } = await connectGateway({ myPos: 65, direction: -1 });

    void hub.sendCommand(COVER, { command: 'favourite' });

    await expect
      .poll(() => hub.clock.advanceBy(100).then(gateway.listButtons))
      .toEqual(['my', 'my']);
  });

  it('keeps the pacing of nine covers', async () => {
    const { gateway, hub, shades } = await connectGateway(...Array(9).fill({ myPos: 65 }));
    const transmissionCounts = [];

    for (const shade of shades) {
      await hub.sendCommand(shade, { command: 'favourite' });
      transmissionCounts.push(gateway.transmissions.length);
      await hub.clock.advanceBy(RTS_COMMAND_SPACING_MS);
    }

    expect(transmissionCounts).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });
});

it('reads a fragmented socket message that follows damaged ones', async () => {
  const { gateway, hub } = await connectGateway({});
  const [client] = gateway.clients;
  let position = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(fc.uint8Array()), fc.array(fc.nat()), async (noise, offsets) => {
      position += 1;
      const message = `42[shadeState,${JSON.stringify({ ...COVER, name: 'Fenêtre', position })}]`;
      const fragments = splitBytes(Buffer.from(message), offsets);

      for (const bytes of noise) client!.send(bytes, { binary: false });
      fragments.forEach((bytes, index) =>
        client!.send(bytes, { binary: false, fin: index === offsets.length }),
      );

      await expect.poll(() => hub.getState(COVER)!.position).toBe(100 - position);
    }),
    { numRuns: 30 },
  );
});

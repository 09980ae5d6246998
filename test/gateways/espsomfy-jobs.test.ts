import type { JobContext } from '@home-energy/hub/drivers/driver';
import { espsomfyGatewayType } from '@home-energy/hub/drivers/espsomfy/espsomfy';
import { describe, expect, it } from 'vitest';
import { startDriver } from './driver-harness.ts';
import { createShade, startEspsomfyStandIn, type ShadeFixture } from './espsomfy-stand-in.ts';

const COVER = createShade(1);
const TRAVEL_TIMES = { openSeconds: 18.5, closeSeconds: 16 };

type Answers = Record<string, () => object | Promise<object>>;

async function connectGateway(...shades: ShadeFixture[]) {
  const gateway = await startEspsomfyStandIn(shades);
  const hub = await startDriver(espsomfyGatewayType, gateway.settings);
  const controller = new AbortController();
  const questions: string[] = [];

  function cancelJob(): never {
    controller.abort();
    throw controller.signal.reason;
  }

  function pairCover(overrides: Answers = {}) {
    const answers: Answers = {
      'prog-pressed': () => ({}),
      jogged: () => ({ jogged: true }),
      'travel-times': () => ({ travelTimes: TRAVEL_TIMES }),
      ...overrides,
    };
    const askUser = async (question: string) => {
      questions.push(question);
      return { question, ...(await answers[question]!()) };
    };
    return hub.runJob(
      { type: 'rts-pairing', coverType: 'shutter' },
      { signal: controller.signal, askUser: askUser as JobContext['askUser'] },
    );
  }

  return { gateway, hub, questions, pairCover, cancelJob };
}

describe('pairing', () => {
  it('asks for PROG, the jog and the travel times, then names the cover', async () => {
    const { questions, pairCover } = await connectGateway();

    const result = await pairCover();

    expect(questions).toEqual(['prog-pressed', 'jogged', 'travel-times']);
    expect(result).toEqual({
      status: 'succeeded',
      found: [{ protocol: 'rts', address: COVER.address }],
    });
  });

  it('stores a paired, timed shade on the gateway', async () => {
    const { gateway, pairCover } = await connectGateway();

    await pairCover();

    expect(gateway.shades).toMatchObject([
      { name: 'Shutter', paired: true, upTime: 18_500, downTime: 16_000 },
    ]);
  });

  it('presses PROG for longer when the motor did not jog', async () => {
    const { gateway, pairCover } = await connectGateway();

    await pairCover({ jogged: () => ({ jogged: gateway.transmissions.length === 2 }) });

    expect(gateway.transmissions).toMatchObject([
      { button: 'prog', repeat: undefined },
      { button: 'prog', repeat: 7 },
    ]);
  });

  it('links the remote whose PROG button it heard', async () => {
    const { gateway, hub, pairCover } = await connectGateway(COVER);

    await pairCover({
      async 'prog-pressed'() {
        await expect.poll(() => gateway.frameSubscribers.size).toBe(1);
        gateway.pressRemote(555_001, 'Prog');
        gateway.pressRemote(555_002, 'Up');
        // Socket messages arrive in order, so this one shows that the presses have arrived.
        gateway.updateShade(COVER.shadeId, { position: 100 });
        await expect.poll(() => hub.getState(COVER)!.position).toBe(0);
        return {};
      },
    });

    expect(gateway.shades[1]!.linkedRemotes).toEqual([{ remoteAddress: 555_001 }]);
  });

  it('deletes the shade when cancelled before the jog', async () => {
    const { gateway, pairCover, cancelJob } = await connectGateway();

    expect(await pairCover({ jogged: cancelJob })).toEqual({ status: 'cancelled' });
    expect(gateway.shades).toEqual([]);
  });

  it('keeps the shade, untimed, when cancelled after the jog', async () => {
    const { hub, pairCover, cancelJob } = await connectGateway();

    await pairCover({ 'travel-times': cancelJob });

    expect(hub.getDevice(COVER)!.traits.positionable).toBe(false);
  });

  it('replaces a shade that an interrupted pairing left', async () => {
    const { gateway, pairCover } = await connectGateway(
      createShade(1, { name: 'Pairing in progress' }),
    );

    await pairCover();

    expect(gateway.shades).toMatchObject([{ name: 'Shutter' }]);
  });

  it("does not reuse a removed cover's address, which its motor still obeys", async () => {
    const { hub, pairCover } = await connectGateway(COVER);
    await hub.runJob({ type: 'remove', device: COVER, force: false });

    await pairCover();

    expect(hub.recorded.devices).toHaveLength(1);
    expect(hub.getDevice(COVER)).toBeUndefined();
  });

  it('fails when the gateway holds 32 shades', async () => {
    const { pairCover } = await connectGateway(
      ...Array.from({ length: 32 }, (_, index) => createShade(index + 1)),
    );

    expect(await pairCover()).toEqual({ status: 'failed', reason: 'gateway-full' });
  });
});

describe('travel times', () => {
  it.each([TRAVEL_TIMES, { openSeconds: 10, closeSeconds: 10 }])(
    'of %j make a cover positionable',
    async (travelTimes) => {
      const { hub } = await connectGateway(COVER);

      await hub.runJob({ type: 'travel-times', device: COVER, travelTimes });

      expect(hub.getDevice(COVER)!.traits).toMatchObject({ positionable: true, travelTimes });
    },
  );

  it('of an awning count opening as down', async () => {
    const { gateway, hub } = await connectGateway(createShade(1, { shadeType: 3 }));

    await hub.runJob({ type: 'travel-times', device: COVER, travelTimes: TRAVEL_TIMES });

    expect(gateway.shades).toMatchObject([{ downTime: 18_500, upTime: 16_000 }]);
  });
});

describe('storing favourite position 35', () => {
  it.each([
    ['programs it', { myPos: -1 }, 'succeeded', 65],
    ['again does not erase it', { myPos: 65 }, 'succeeded', 65],
    ['fails while the cover moves', { direction: 1 }, 'failed', -1],
  ])('%s', async (_description, fields, expectedStatus, expectedMyPos) => {
    const { gateway, hub } = await connectGateway(createShade(1, fields));

    const { status } = await hub.runJob({ type: 'store-favourite', device: COVER, position: 35 });

    expect([status, gateway.shades[0]!.myPos]).toEqual([expectedStatus, expectedMyPos]);
  });
});

describe('removal', () => {
  it('deletes the shade', async () => {
    const { hub } = await connectGateway(COVER);

    await hub.runJob({ type: 'remove', device: COVER, force: false });

    expect(hub.recorded.devices).toEqual([]);
  });

  it('fails while the shade is in a group', async () => {
    const { hub } = await connectGateway(createShade(1, { inGroup: true }));

    expect(await hub.runJob({ type: 'remove', device: COVER, force: false })).toEqual({
      status: 'failed',
      reason: 'gateway-error',
    });
  });
});

import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { shellyGatewayType } from '@home-energy/hub/drivers/shelly/shelly';
import { describe, expect, it } from 'vitest';
import { describeDriverContract } from './driver-contract.ts';
import { checkConnection, startDriver } from './driver-harness.ts';
import {
  createThreePhaseStatus,
  createTwoClampStatus,
  SHELLY_MAC,
  startShellyStandIn,
} from './shelly-stand-in.ts';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const FIRST_CLAMP = { protocol: 'lan', address: `${SHELLY_MAC}/em1:0` };
const SECOND_CLAMP = { protocol: 'lan', address: `${SHELLY_MAC}/em1:1` };

async function connectMeter(status?: object) {
  const meter = await startShellyStandIn(status);
  return { meter, hub: await startDriver(shellyGatewayType, meter.settings) };
}

describeDriverContract({
  gatewayType: shellyGatewayType,
  secretSetting: 'password',
  async startGateway(forwardPort) {
    const { settings } = await startShellyStandIn();
    return { settings: { ...settings, port: await forwardPort(settings.port) } };
  },
});

describe('a meter with two clamps', () => {
  it('reports signed watts and unscaled Wh counters per clamp', async () => {
    const { hub } = await connectMeter();

    expect(hub.recorded.meterSamples).toEqual([
      { ...FIRST_CLAMP, powerW: -812.4, inCounterWh: 152_340.25, outCounterWh: 48_200.5 },
      { ...SECOND_CLAMP, powerW: 1490.1, inCounterWh: 98_765.75, outCounterWh: 12 },
    ]);
  });

  it('reports an unmeasured value as absent, not as zero', async () => {
    const { hub } = await connectMeter({ 'em1:0': { act_power: null } });

    expect(hub.recorded.meterSamples).toEqual([FIRST_CLAMP]);
  });

  it('finds both clamps in a rescan', async () => {
    const { hub } = await connectMeter();

    expect(await hub.runJob({ type: 'rescan' })).toEqual({
      status: 'succeeded',
      found: [FIRST_CLAMP, SECOND_CLAMP],
    });
  });

  it('misses no sample when the digest nonce expires', async () => {
    const { hub, meter } = await connectMeter();

    meter.nonce = '71aa03f2';
    await hub.clock.advanceBy(POLL_INTERVAL_MS);

    expect(hub.recorded.meterSamples).toHaveLength(4);
  });

  it('lists the channels again when the profile changes', async () => {
    const { hub, meter } = await connectMeter();

    meter.status = createThreePhaseStatus(0, 0, 0);
    await hub.clock.advanceBy(POLL_INTERVAL_MS);

    expect(hub.recorded.devices).toMatchObject([{ address: `${SHELLY_MAC}/em:0`, kind: 'meter' }]);
  });
});

describe('a three-phase meter', () => {
  it.each([
    { powerW: 600, inWh: 10, outWh: 0 },
    { powerW: -1200, inWh: 0, outWh: 20 },
  ])('nets the phases over a minute at $powerW W', async ({ powerW, inWh, outWh }) => {
    const { hub, meter } = await connectMeter(createThreePhaseStatus(powerW, 5000, 3000));

    // 50 Wh left on one phase and came back on another.
    meter.status = createThreePhaseStatus(powerW, 5050 + inWh, 3050 + outWh);
    await hub.clock.advanceBy(MINUTE_MS);

    expect(hub.recorded.meterSamples.at(-1)).toMatchObject({
      inCounterWh: expect.closeTo(inWh),
      outCounterWh: expect.closeTo(outWh),
    });
  });

  it.each([
    { name: 'adds the net rise', rawInWh: 5900, rawOutWh: 3200, expectedInWh: 710 },
    { name: 'adds nothing for a reset meter', rawInWh: 40, rawOutWh: 0, expectedInWh: 10 },
  ])('$name across a restart of the hub', async ({ rawInWh, rawOutWh, expectedInWh }) => {
    const { hub, meter } = await connectMeter(createThreePhaseStatus(600, 5000, 3000));
    await hub.clock.advanceBy(MINUTE_MS);
    await hub.driver.stop();

    meter.status = createThreePhaseStatus(600, rawInWh, rawOutWh);
    const restarted = await startDriver(shellyGatewayType, meter.settings, {
      storage: hub.storage,
    });

    expect(restarted.recorded.meterSamples).toMatchObject([
      { inCounterWh: expect.closeTo(expectedInWh), outCounterWh: 0 },
    ]);
  });
});

describe('checkConnection', () => {
  it.each([
    { change: { info: { type: 'SHEM', mac: SHELLY_MAC } }, message: 'first-generation' },
    { change: { info: ['another product'] }, message: 'a gateway of this type' },
    { change: { status: { 'switch:0': {} } }, message: 'no energy meter channel' },
    {
      change: { status: { ...createTwoClampStatus(), padding: 'x'.repeat(300_000) } },
      message: 'exceeds the limit',
    },
  ])('says "$message"', async ({ change, message }) => {
    const meter = Object.assign(await startShellyStandIn(), change);

    await expect(checkConnection(shellyGatewayType, meter.settings)).rejects.toThrow(message);
  });
});

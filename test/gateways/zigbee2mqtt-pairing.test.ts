import { SECOND_MS } from '@home-energy/core/durations';
import { describe, expect, it } from 'vitest';
import { connectUnits } from './zigbee2mqtt-harness.ts';
import { createUnit, toDeviceAddress } from './zigbee2mqtt-units.ts';

const PAIRING_DURATION_MS = 120 * SECOND_MS;

async function startPairing(...pairedUnits) {
  const connection = await connectUnits(...pairedUnits);
  const controller = new AbortController();
  const progress = {};
  const result = connection.hub.runJob(
    { type: 'zigbee-pairing' },
    { signal: controller.signal, reportProgress: (change) => Object.assign(progress, change) },
  );
  await expect.poll(() => progress.endsAtMs).toBeDefined();
  return { ...connection, controller, progress, result };
}

describe('pairing', () => {
  it('opens the network for 120 seconds', async () => {
    const { bridge, hub, progress } = await startPairing();

    expect(bridge.received.at(-1)).toMatchObject({
      topic: 'bridge/request/permit_join',
      body: { time: 120 },
    });
    expect(progress.endsAtMs).toBe(hub.clock.nowMs() + PAIRING_DURATION_MS);
  });

  it('finds each channel of a unit that joins', async () => {
    const { bridge, hub, progress, result } = await startPairing();
    const relay = createUnit('double-relay');
    const found = [toDeviceAddress(relay, 'l1'), toDeviceAddress(relay, 'l2')];

    bridge.joinUnit(relay)();
    await expect.poll(() => progress).toMatchObject({ interviewCount: 0, found });
    await hub.clock.advanceBy(PAIRING_DURATION_MS);

    expect(await result).toEqual({ status: 'succeeded', found, partial: false });
    expect(hub.recorded.devices).toMatchObject(found);
  });

  it('finds a unit that was paired before', async () => {
    const bulb = createUnit('bulb');
    const { bridge, progress } = await startPairing(bulb);

    bridge.publishEvent('device_announce', bulb);

    await expect.poll(() => progress.found).toEqual([toDeviceAddress(bulb)]);
  });

  it('waits for an interview that outlasts the countdown', async () => {
    const { bridge, hub, progress, result } = await startPairing();
    const valve = createUnit('valve');
    const endInterview = bridge.joinUnit(valve);
    await expect.poll(() => progress.interviewCount).toBe(1);

    await hub.clock.advanceBy(PAIRING_DURATION_MS + 30 * SECOND_MS);
    endInterview();

    expect(await result).toMatchObject({ found: [toDeviceAddress(valve)] });
  });

  it('is partial when an interview fails', async () => {
    const { bridge, hub, result, flushMessages } = await startPairing();

    bridge.joinUnit(createUnit('contact'))('failed');
    await flushMessages();
    await hub.clock.advanceBy(PAIRING_DURATION_MS);

    expect(await result).toEqual({ status: 'succeeded', found: [], partial: true });
  });

  it('closes the network when cancelled', async () => {
    const { bridge, controller, result } = await startPairing();

    controller.abort();

    expect(await result).toEqual({ status: 'cancelled' });
    await expect.poll(bridge.isJoiningPermitted).toBe(false);
  });

  it('fails when Zigbee2MQTT stops', async () => {
    const { bridge, result } = await startPairing();

    bridge.setBridgeState('offline');

    expect(await result).toEqual({ status: 'failed', reason: 'gateway-unreachable' });
  });
});

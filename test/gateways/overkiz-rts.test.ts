import { SECOND_MS } from '@home-energy/core/durations';
import { COMMAND_TIMEOUT_MS, RTS_COMMAND_SPACING_MS } from '@home-energy/core/model/command';
import { overkizGatewayType } from '@home-energy/hub/drivers/overkiz/overkiz';
import { describe, expect, it } from 'vitest';
import { startDriver } from './driver-harness.ts';
import { createRtsShutter, RTS_SHUTTER } from './overkiz-devices.ts';
import { connectBox } from './overkiz-harness.ts';

const TRAVEL_TIMES = { closeSeconds: 20, openSeconds: 25 };

/** Timed RTS shutters, fully open and idle. */
async function connectOpenShutters(devices = [RTS_SHUTTER]) {
  const { box, hub } = await connectBox(devices);
  for (const device of devices) {
    await hub.sendCommand(device, { command: 'open' });
    await hub.runJob({ type: 'travel-times', device, travelTimes: TRAVEL_TIMES });
    await hub.clock.advanceBy(RTS_COMMAND_SPACING_MS);
  }
  box.acceptedActions = [];
  return {
    box,
    hub,
    moveTo: (value: number, device = devices[0]) =>
      hub.sendCommand(device, { command: 'set-position', value }),
    advanceSeconds: (seconds: number) => hub.clock.advanceBy(seconds * SECOND_MS),
    listButtons: () => box.listCommands().map(({ name }) => name),
  };
}

describe('a timed move', () => {
  it('is offered once the travel times are known', async () => {
    const { hub } = await connectOpenShutters();

    expect(hub.getDevice(RTS_SHUTTER)!.traits).toMatchObject({
      positionable: true,
      travelTimes: TRAVEL_TIMES,
    });
  });

  it('ends with Stop at the target', async () => {
    const { hub, moveTo, advanceSeconds, listButtons } = await connectOpenShutters();

    await moveTo(50);
    await advanceSeconds(9.5);
    expect(listButtons()).toEqual(['close']);

    await advanceSeconds(0.5);
    expect(listButtons()).toEqual(['close', 'stop']);
    expect(hub.getState(RTS_SHUTTER)).toEqual({ position: 50, estimated: true });
  });

  it('reports its progress', async () => {
    const { hub, moveTo, advanceSeconds } = await connectOpenShutters();

    await moveTo(50);
    await advanceSeconds(4);

    expect(hub.getState(RTS_SHUTTER)).toEqual({ position: 80, motion: 'closing', estimated: true });
  });

  it('loses its Stop to a later command', async () => {
    const { hub, moveTo, advanceSeconds, listButtons } = await connectOpenShutters();
    await moveTo(50);
    await advanceSeconds(2);

    await hub.sendCommand(RTS_SHUTTER, { command: 'open' });
    await advanceSeconds(30);

    expect(listButtons()).toEqual(['close', 'open']);
  });

  it('runs to the end when its Stop cannot go out before the motor is idle', async () => {
    const { hub, moveTo, advanceSeconds, listButtons } = await connectOpenShutters();
    await moveTo(10);

    await hub.clock.jumpTo(new Date(hub.clock.nowMs() + 21 * SECOND_MS).toISOString());
    await advanceSeconds(5);

    expect(listButtons()).toEqual(['close']);
    expect(hub.getState(RTS_SHUTTER)).toEqual({ position: 0, estimated: true });
  });

  it('starts from the stored position and times after a restart', async () => {
    const { box, hub, moveTo, advanceSeconds } = await connectOpenShutters();
    await moveTo(50);
    await advanceSeconds(10);
    await hub.driver.stop();

    const restarted = await startDriver(overkizGatewayType, box.settings, { storage: hub.storage });

    expect(restarted.getDevice(RTS_SHUTTER)).toMatchObject({
      state: { position: 50 },
      traits: { travelTimes: TRAVEL_TIMES },
    });
  });
});

describe('the radio', () => {
  const shutters = Array.from({ length: 9 }, (_, index) => createRtsShutter(index));
  const [first, second] = shutters;

  it("delays a timed Stop that closely follows another cover's frame", async () => {
    const { hub, moveTo, advanceSeconds, listButtons } = await connectOpenShutters([first, second]);
    await moveTo(50, first);
    await advanceSeconds(9.5);
    await moveTo(0, second);

    await advanceSeconds(1.4);
    expect(listButtons()).toEqual(['close', 'close']);

    await advanceSeconds(0.1);
    expect(listButtons()).toEqual(['close', 'close', 'stop']);
    expect(hub.getState(first)).toEqual({ position: 45, estimated: true });
  });

  it('delays a command that closely follows a timed Stop', async () => {
    const { moveTo, advanceSeconds, listButtons } = await connectOpenShutters([first, second]);
    await moveTo(50, first);
    await advanceSeconds(10);

    const result = moveTo(0, second);
    await advanceSeconds(1.4);
    expect(listButtons()).toEqual(['close', 'stop']);

    await advanceSeconds(0.1);
    expect(await result).toEqual({ status: 'acked' });
  });

  it('drops a waiting Stop when its cover gets a later command', async () => {
    const { moveTo, advanceSeconds, listButtons } = await connectOpenShutters([first, second]);
    await moveTo(50, first);
    await advanceSeconds(9.5);
    await moveTo(0, second);
    await advanceSeconds(1);

    const result = moveTo(100, first);
    await advanceSeconds(5);
    await result;

    expect(listButtons()).toEqual(['close', 'close', 'open']);
  });

  it('sends nine paced timed moves within their timeouts, and stops each', async () => {
    const { hub, moveTo, advanceSeconds, listButtons } = await connectOpenShutters(shutters);

    const ackDelays = [];
    for (const shutter of shutters) {
      const startMs = hub.clock.nowMs();
      ackDelays.push(moveTo(50, shutter).then(() => hub.clock.nowMs() - startMs));
      await hub.clock.advanceBy(RTS_COMMAND_SPACING_MS);
    }
    await advanceSeconds(25);

    expect(Math.max(...(await Promise.all(ackDelays)))).toBeLessThan(COMMAND_TIMEOUT_MS);
    expect(listButtons().filter((button) => button === 'stop')).toHaveLength(shutters.length);
  });
});

describe('Favourite', () => {
  it('stops a moving cover first', async () => {
    const { hub, moveTo, advanceSeconds, listButtons } = await connectOpenShutters();
    await moveTo(0);
    await advanceSeconds(2);

    const result = hub.sendCommand(RTS_SHUTTER, { command: 'favourite' });
    await expect.poll(() => hub.getState(RTS_SHUTTER)).not.toHaveProperty('motion');
    await hub.clock.advanceBy(RTS_COMMAND_SPACING_MS);
    await result;

    expect(listButtons()).toEqual(['close', 'stop', 'my']);
  });

  it('reaches 12 paced covers through a queue of 10, all estimated', async () => {
    const devices = Array.from({ length: 12 }, (_, index) => createRtsShutter(index));
    const { box, hub } = await connectBox(devices);

    for (const device of devices) {
      await hub.sendCommand(device, { command: 'favourite' }, { favouritePosition: 35 });
      await hub.clock.advanceBy(RTS_COMMAND_SPACING_MS);
    }

    expect(box.acceptedActions).toHaveLength(12);
    expect(devices.map(hub.getState)).toEqual(Array(12).fill({ position: 35, estimated: true }));
  });
});

import { SECOND_MS } from '@home-energy/core/durations';
import { RTS_COMMAND_SPACING_MS } from '@home-energy/core/model/command';
import { overkizGatewayType } from '@home-energy/hub/drivers/overkiz/overkiz';
import { describe, expect, it } from 'vitest';
import { startDriver } from './driver-harness.ts';
import { createRtsShutter, RTS_SHUTTER } from './overkiz-devices.ts';
import { connectBox } from './overkiz-harness.ts';

const TRAVEL_TIMES = { closeSeconds: 20, openSeconds: 25 };

/** A timed RTS shutter, fully open and idle. */
async function connectOpenShutter() {
  const { box, hub } = await connectBox();
  await hub.sendCommand(RTS_SHUTTER, { command: 'open' });
  await hub.runJob({ type: 'travel-times', device: RTS_SHUTTER, travelTimes: TRAVEL_TIMES });
  box.acceptedActions = [];
  return {
    box,
    hub,
    moveTo: (value: number) => hub.sendCommand(RTS_SHUTTER, { command: 'set-position', value }),
    advanceSeconds: (seconds: number) => hub.clock.advanceBy(seconds * SECOND_MS),
    listButtons: () => box.listCommands().map(({ name }) => name),
  };
}

describe('a timed move', () => {
  it('is offered once the travel times are known', async () => {
    const { hub } = await connectOpenShutter();

    expect(hub.getDevice(RTS_SHUTTER)!.traits).toMatchObject({
      positionable: true,
      travelTimes: TRAVEL_TIMES,
    });
  });

  it('ends with Stop at the target', async () => {
    const { hub, moveTo, advanceSeconds, listButtons } = await connectOpenShutter();

    await moveTo(50);
    await advanceSeconds(9.5);
    expect(listButtons()).toEqual(['close']);

    await advanceSeconds(0.5);
    expect(listButtons()).toEqual(['close', 'stop']);
    expect(hub.getState(RTS_SHUTTER)).toEqual({ position: 50, estimated: true });
  });

  it('reports its progress', async () => {
    const { hub, moveTo, advanceSeconds } = await connectOpenShutter();

    await moveTo(50);
    await advanceSeconds(4);

    expect(hub.getState(RTS_SHUTTER)).toEqual({ position: 80, motion: 'closing', estimated: true });
  });

  it('loses its Stop to a later command', async () => {
    const { hub, moveTo, advanceSeconds, listButtons } = await connectOpenShutter();
    await moveTo(50);
    await advanceSeconds(2);

    await hub.sendCommand(RTS_SHUTTER, { command: 'open' });
    await advanceSeconds(30);

    expect(listButtons()).toEqual(['close', 'open']);
  });

  it('runs to the end when its Stop cannot go out before the motor is idle', async () => {
    const { hub, moveTo, advanceSeconds, listButtons } = await connectOpenShutter();
    await moveTo(10);

    await hub.clock.jumpTo(new Date(hub.clock.nowMs() + 21 * SECOND_MS).toISOString());
    await advanceSeconds(5);

    expect(listButtons()).toEqual(['close']);
    expect(hub.getState(RTS_SHUTTER)).toEqual({ position: 0, estimated: true });
  });

  it('starts from the stored position and times after a restart', async () => {
    const { box, hub, moveTo, advanceSeconds } = await connectOpenShutter();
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

describe('Favourite', () => {
  it('stops a moving cover first', async () => {
    const { hub, moveTo, advanceSeconds, listButtons } = await connectOpenShutter();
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

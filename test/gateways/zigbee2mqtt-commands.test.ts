import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { describe, expect, it } from 'vitest';
import { connectUnits } from './zigbee2mqtt-harness.ts';
import { createUnit, exposeClimate, exposeCover, toDeviceAddress } from './zigbee2mqtt-units.ts';

const ACKED = { status: 'acked' };
const UNREACHABLE = { status: 'failed', reason: 'device-unreachable' };

async function connectUnit(model, overrides?) {
  const unit = createUnit(model, overrides);
  const connection = await connectUnits(unit);
  const { hub } = connection;
  return {
    ...connection,
    unit,
    sendCommand: (command, context?) => hub.sendCommand(toDeviceAddress(unit), command, context),
    getState: () => hub.getState(toDeviceAddress(unit)),
  };
}

describe('a command', () => {
  it('is not acked by a state message that holds another value', async () => {
    const { bridge, unit, sendCommand, flushMessages } = await connectUnit('plug');
    const controller = new AbortController();
    unit.radio = 'silent';

    const result = sendCommand({ command: 'on' }, { signal: controller.signal });
    bridge.reportValues(unit, { power: 1 });
    await flushMessages();
    controller.abort();

    expect(await result).toEqual({ status: 'failed', reason: 'expired' });
  });

  it('fails when Zigbee2MQTT logs its failure', async () => {
    const { sendCommand } = await connectUnit('plug', { radio: 'dead' });

    expect(await sendCommand({ command: 'on' })).toEqual(UNREACHABLE);
  });

  it('fails when Zigbee2MQTT stops before answering', async () => {
    const { bridge, sendCommand } = await connectUnit('plug', { radio: 'silent' });

    const result = sendCommand({ command: 'on' });
    bridge.setBridgeState('offline');

    expect(await result).toEqual(UNREACHABLE);
  });

  it('is not published for an offline unit', async () => {
    const { bridge, unit, sendCommand, flushMessages } = await connectUnit('plug');
    bridge.setAvailability(unit, 'offline');
    await flushMessages();

    expect(await sendCommand({ command: 'on' })).toEqual(UNREACHABLE);
    await flushMessages();
    expect(bridge.listWrites()).toEqual([]);
  });

  it.each([
    [7, 10],
    [19.5, 20],
  ])('turns setpoint %d into %d for a thermostat of 10 to 28 by 1', async (value, expectedC) => {
    const exposes = [exposeClimate({ value_min: 10, value_max: 28, value_step: 1 })];
    const { sendCommand, getState } = await connectUnit('valve', { exposes });

    await sendCommand({ command: 'set-setpoint', value });

    expect(getState()).toEqual({ setpoint: expectedC, tempC: 16.5 });
  });
});

describe('a cover', () => {
  it('acks Close, which nothing echoes, on the answer to a position request', async () => {
    const { sendCommand, getState } = await connectUnit('shutter');

    expect(await sendCommand({ command: 'close' })).toEqual(ACKED);
    expect(getState()).toEqual({ position: 100, motion: 'closing' });
  });

  it('does not take the echo of a position for its arrival', async () => {
    const { sendCommand, getState } = await connectUnit('shutter');

    expect(await sendCommand({ command: 'set-position', value: 30 })).toEqual(ACKED);
    expect(getState()).toEqual({ position: 100, motion: 'closing' });
  });

  it('travels until it reports its target', async () => {
    const { bridge, unit, sendCommand, getState } = await connectUnit('shutter');
    await sendCommand({ command: 'set-position', value: 30 });

    bridge.reportValues(unit, { position: 60 });
    await expect.poll(getState).toEqual({ position: 60, motion: 'closing' });
    bridge.reportValues(unit, { position: 30 });

    await expect.poll(getState).toEqual({ position: 30 });
  });

  it('stops travelling on Stop', async () => {
    const { unit, sendCommand, getState } = await connectUnit('shutter');
    await sendCommand({ command: 'close' });
    unit.values.position = 70;

    await sendCommand({ command: 'stop' });

    expect(getState()).toEqual({ position: 70 });
  });

  it('stops travelling when its position no longer changes', async () => {
    const { hub, sendCommand, getState } = await connectUnit('shutter');
    await sendCommand({ command: 'close' });

    await hub.clock.advanceBy(12 * SECOND_MS);

    expect(getState()).toEqual({ position: 100 });
  });

  it('shows no travel after a failed command', async () => {
    const { unit, sendCommand, getState } = await connectUnit('shutter');
    unit.radio = 'dead';

    await sendCommand({ command: 'close' });

    expect(getState()).toEqual({ position: 100 });
  });

  it('with no position acks after a second, and reports a later error as a refusal', async () => {
    const exposes = [exposeCover()];
    const { bridge, hub, unit, sendCommand } = await connectUnit('shutter', { exposes });

    const result = sendCommand({ command: 'open' });
    await hub.clock.advanceBy(SECOND_MS);
    expect(await result).toEqual(ACKED);
    bridge.logWriteFailure(unit, 'state');

    await expect.poll(() => hub.recorded.refusals).toEqual(['device-unreachable']);
  });

  it('with no position refuses set-position', async () => {
    const { sendCommand } = await connectUnit('shutter', { exposes: [exposeCover()] });

    const result = await sendCommand({ command: 'set-position', value: 30 });

    expect(result).toEqual({ status: 'failed', reason: 'unsupported' });
  });
});

describe('a sleeping valve', () => {
  async function setSleepingValve() {
    const valve = await connectUnit('valve');
    valve.unit.radio = 'silent';
    const result = valve.sendCommand({ command: 'set-setpoint', value: 20.5 });
    await valve.hub.clock.advanceBy(SECOND_MS);
    return { ...valve, result: await result };
  }

  it('is acked with a pending setpoint', async () => {
    const { result, getState } = await setSleepingValve();

    expect(result).toEqual(ACKED);
    expect(getState()).toMatchObject({ setpoint: 17, pendingSetpoint: 20.5 });
  });

  it('stays pending through a radio timeout and a report of its old setpoint', async () => {
    const { bridge, hub, unit, getState, flushMessages } = await setSleepingValve();

    bridge.logWriteFailure(unit, 'occupied_heating_setpoint');
    bridge.reportValues(unit, { local_temperature: 16 });
    await flushMessages();
    await hub.clock.advanceBy(16 * MINUTE_MS);

    expect(getState()).toMatchObject({ pendingSetpoint: 20.5, tempC: 16 });
    expect(hub.recorded.refusals).toEqual([]);
  });

  it.each([
    ['confirms the setpoint', 20.5],
    ['is turned by hand', 23],
  ])('is no longer pending once it %s', async (_event, setpoint) => {
    const { bridge, hub, unit, getState } = await setSleepingValve();
    await hub.clock.advanceBy(4 * MINUTE_MS);

    bridge.reportValues(unit, { occupied_heating_setpoint: setpoint });

    await expect.poll(getState).toEqual({ setpoint, tempC: 16.5, batteryPct: 80 });
  });
});

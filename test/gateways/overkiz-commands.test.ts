import { deviceCommandSchema, type DeviceCommand } from '@home-energy/core/model/command';
import { describe, expect, it } from 'vitest';
import {
  AWNING,
  createOverkizDevice,
  DIMMER,
  IO_SHUTTER,
  RTS_LIGHT,
  RTS_SHUTTER,
  VALVE,
} from './overkiz-devices.ts';
import { connectBox } from './overkiz-harness.ts';

const CLOSE: DeviceCommand = { command: 'close' };
const ACKED = { status: 'acked' };

const createHeater = (operatingMode: string) =>
  createOverkizDevice(
    'io/1',
    'HeatingSystem',
    ['setTargetTemperature/1', 'setDerogatedTargetTemperature/1'],
    { OperatingMode: operatingMode, TargetTemperature: 21, 'io:EffectiveTemperatureSetpoint': 17 },
  );

describe('the command on the wire', () => {
  it.each([
    ['shutter', 'set-position', 25, 'setClosure', [75], IO_SHUTTER],
    ['shutter', 'set-position', 150, 'setClosure', [0], IO_SHUTTER],
    ['shutter that is said to be there', 'set-position', 70, 'setClosure', [30], IO_SHUTTER],
    ['awning', 'open', null, 'deploy', [], AWNING],
    ['awning', 'close', null, 'undeploy', [], AWNING],
    ['awning', 'set-position', 25, 'setDeployment', [25], AWNING],
    ['dimmer', 'set-level', 40, 'setIntensity', [40], DIMMER],
    ['valve', 'set-setpoint', 20.5, 'setDerogation', [20.5, 'further_notice'], VALVE],
    ['manual heater', 'set-setpoint', 19, 'setTargetTemperature', [19], createHeater('basic')],
    [
      'automatic heater',
      'set-setpoint',
      19,
      'setDerogatedTargetTemperature',
      [19],
      createHeater('auto'),
    ],
    ['RTS shutter', 'favourite', null, 'my', [0], RTS_SHUTTER],
    [
      'generic RTS cover',
      'open',
      null,
      'up',
      [0],
      createOverkizDevice('rts/1', 'Generic', ['up/1']),
    ],
    [
      'RTS cover without durations',
      'open',
      null,
      'open',
      [],
      createOverkizDevice('rts/1', 'Screen', ['open']),
    ],
  ])('%s: %s %s is %s %j', async (_description, command, value, name, parameters, device) => {
    const { box, startCommand } = await connectBox([device]);

    await startCommand(device, deviceCommandSchema.parse({ command, value }));

    expect(box.listCommands()).toEqual([{ name, parameters }]);
  });

  it('is never one that the device does not declare', async () => {
    const { hub } = await connectBox();

    expect(await hub.sendCommand(DIMMER, CLOSE)).toEqual({
      status: 'failed',
      reason: 'unsupported',
    });
  });
});

describe('the result', () => {
  it('is an ack as soon as a cover is in progress', async () => {
    const { startCommand, fetchEvents } = await connectBox();
    const { result } = await startCommand(IO_SHUTTER, CLOSE);

    await fetchEvents();

    expect(await result).toEqual(ACKED);
  });

  it('is an ack on a matching state when the box sends no execution events', async () => {
    const { box, startCommand, fetchEvents } = await connectBox();
    box.sendsExecutionEvents = false;
    const { result } = await startCommand(IO_SHUTTER, CLOSE);

    box.changeStates(IO_SHUTTER, { TargetClosure: 100, Moving: true });
    await fetchEvents();

    expect(await result).toEqual(ACKED);
  });

  it('is an ack when an execution that changes nothing ends without any event', async () => {
    const { box, startCommand, fetchEvents } = await connectBox();
    box.sendsExecutionEvents = false;
    const { result } = await startCommand(DIMMER, { command: 'off' });

    box.endExecutions('COMPLETED');
    await fetchEvents();

    expect(await result).toEqual(ACKED);
  });

  it('is a failure when a light does not answer', async () => {
    const { box, startCommand, fetchEvents } = await connectBox();
    const { result } = await startCommand(DIMMER, { command: 'on' });

    box.endExecutions('FAILED', { failureType: 'ACTUATORNOANSWER' });
    await fetchEvents();

    expect(await result).toEqual({ status: 'failed', reason: 'device-unreachable' });
  });

  it.each([
    ['PRIORITY_LOCK__RAIN', ['rain']],
    ['PRIORITY_LOCK__WIND', ['wind']],
    ['PRIORITY_LOCK__USER', ['locked']],
    ['WHILEEXEC_BLOCKED_BY_HAZARD', ['obstacle']],
    ['A_FUTURE_FAILURE', ['gateway-error']],
    ['CMDCANCELLED', []],
  ])('of %s after an ack is the refusals %j', async (failureType, expectedRefusals) => {
    const { box, hub, startCommand, fetchEvents } = await connectBox();
    await startCommand(IO_SHUTTER, CLOSE);
    await fetchEvents();

    box.endExecutions('FAILED', { failureType });
    await fetchEvents();

    expect(hub.recorded.refusals).toEqual(expectedRefusals);
  });
});

describe('an assumed state', () => {
  it.each([20.5, 22])(
    'shows setpoint 20.5 as pending until the valve reports %d',
    async (setpoint) => {
      const { box, hub, fetchEvents } = await connectBox();

      await hub.sendCommand(VALVE, { command: 'set-setpoint', value: 20.5 });
      expect(hub.getState(VALVE)).toMatchObject({ setpoint: 17, pendingSetpoint: 20.5 });

      box.changeStates(VALVE, { TargetTemperature: setpoint });
      await fetchEvents();
      expect(hub.getState(VALVE)).not.toHaveProperty('pendingSetpoint');
    },
  );

  it('ends when a heater that follows its program applies the setpoint', async () => {
    const heater = createHeater('prog');
    const { box, hub, fetchEvents } = await connectBox([heater]);
    await hub.sendCommand(heater, { command: 'set-setpoint', value: 19 });

    box.changeStates(heater, { 'io:EffectiveTemperatureSetpoint': 19 });
    await fetchEvents();

    expect(hub.getState(heater)).toEqual({ setpoint: 19 });
  });

  it('shows an RTS light as on', async () => {
    const { hub } = await connectBox();

    await hub.sendCommand(RTS_LIGHT, { command: 'on' });

    expect(hub.getState(RTS_LIGHT)).toEqual({ on: true, estimated: true });
  });
});

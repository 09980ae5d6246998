import { SECOND_MS } from '@home-energy/core/durations';
import { deviceCommandSchema, type DeviceCommand } from '@home-energy/core/model/command';
import { overkizGatewayType } from '@home-energy/hub/drivers/overkiz/overkiz';
import { describe, expect, it } from 'vitest';
import { startDriver } from './driver-harness.ts';
import {
  AWNING,
  createIoShutter,
  createOverkizDevice,
  DIMMER,
  IO_SHUTTER,
  OVERKIZ_DEVICES,
  RTS_LIGHT,
  RTS_SHUTTER,
  VALVE,
  type OverkizFixture,
} from './overkiz-devices.ts';
import { startOverkizStandIn } from './overkiz-stand-in.ts';

const CLOSE: DeviceCommand = { command: 'close' };
const ACKED = { status: 'acked' };
const SHUTTERS = Array.from({ length: 12 }, (_, index) => createIoShutter(index + 1));

const createHeater = (operatingMode: string) =>
  createOverkizDevice(
    'io/1',
    'HeatingSystem',
    ['setTargetTemperature/1', 'setDerogatedTargetTemperature/1'],
    { OperatingMode: operatingMode },
  );

async function connectBox(devices = OVERKIZ_DEVICES) {
  const box = await startOverkizStandIn({ devices });
  const hub = await startDriver(overkizGatewayType, box.settings);
  // The driver's requests run in order, so a rescan ends after those that were already due.
  const waitForRequests = () => hub.runJob({ type: 'rescan' });

  async function startCommand(
    device: OverkizFixture,
    command: DeviceCommand,
    signal?: AbortSignal,
  ) {
    const result = hub.sendCommand(device, command, signal && { signal });
    await waitForRequests();
    return { result };
  }

  function fillExecutionQueue() {
    box.runningExecutions = Array.from({ length: 10 }, (_, index) => ({
      id: `other-${index}`,
      actions: [],
    }));
  }

  const fetchEvents = () => hub.clock.advanceBy(SECOND_MS);
  return { box, hub, startCommand, waitForRequests, fillExecutionQueue, fetchEvents };
}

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

  it('shows an RTS light as on', async () => {
    const { hub } = await connectBox();

    await hub.sendCommand(RTS_LIGHT, { command: 'on' });

    expect(hub.getState(RTS_LIGHT)).toEqual({ on: true, estimated: true });
  });
});

describe('the execution queue', () => {
  it('takes 12 simultaneous covers as one execution', async () => {
    const { box, hub, waitForRequests } = await connectBox(SHUTTERS);

    for (const shutter of SHUTTERS) void hub.sendCommand(shutter, CLOSE);
    await waitForRequests();

    expect(box.runningExecutions.map(({ actions }) => actions.length)).toEqual([12]);
  });

  it.each([20, 300, 900])(
    'takes 12 covers %i ms apart, and keeps a slot for Stop',
    async (intervalMs) => {
      const { box, hub, startCommand } = await connectBox(SHUTTERS);

      for (const shutter of SHUTTERS) {
        await startCommand(shutter, CLOSE);
        await hub.clock.advanceBy(intervalMs);
      }
      await hub.clock.advanceBy(4 * SECOND_MS);

      expect(box.acceptedActions).toHaveLength(12);
      expect(box.runningExecutions.length).toBeLessThan(10);
    },
  );

  it('gets only the later of two waiting commands for a device', async () => {
    const { box, hub, startCommand } = await connectBox();

    const earlierResult = hub.sendCommand(IO_SHUTTER, CLOSE);
    await startCommand(IO_SHUTTER, { command: 'open' });

    expect(await earlierResult).toEqual({ status: 'failed', reason: 'superseded' });
    expect(box.listCommands()).toMatchObject([{ name: 'open' }]);
  });

  it('is tried again when other apps have filled it', async () => {
    const { box, hub, startCommand, fillExecutionQueue } = await connectBox();
    fillExecutionQueue();
    await startCommand(IO_SHUTTER, CLOSE);

    box.endExecutions('COMPLETED');
    await hub.clock.advanceBy(SECOND_MS);

    expect(box.acceptedActions).toHaveLength(1);
  });

  it('gets no command that expired while it was full', async () => {
    const { box, hub, startCommand, fillExecutionQueue } = await connectBox();
    const expiry = new AbortController();
    fillExecutionQueue();
    await startCommand(IO_SHUTTER, CLOSE, expiry.signal);

    expiry.abort();
    box.endExecutions('COMPLETED');
    await hub.clock.advanceBy(SECOND_MS);

    expect(box.acceptedActions).toEqual([]);
  });

  it('fails a command as busy when it stays full', async () => {
    const { hub, startCommand, fillExecutionQueue } = await connectBox();
    fillExecutionQueue();
    const { result } = await startCommand(IO_SHUTTER, CLOSE);

    await hub.clock.advanceBy(9 * SECOND_MS);

    expect(await result).toEqual({ status: 'failed', reason: 'gateway-busy' });
  });
});

describe('a batch', () => {
  it('goes out without a device that the box no longer knows', async () => {
    const { box, hub } = await connectBox();
    box.devices = [RTS_SHUTTER];

    const results = await Promise.all(
      [IO_SHUTTER, RTS_SHUTTER].map((cover) => hub.sendCommand(cover, CLOSE)),
    );

    expect(results).toEqual([{ status: 'failed', reason: 'device-unreachable' }, ACKED]);
  });

  it.each([
    ['the event names', { failedCommands: [{ deviceURL: AWNING.deviceURL }] }, { Closure: 30 }],
    ['did not arrive', {}, { Closure: 100 }],
  ])('fails only the device that %s', async (_description, details, shutterStates) => {
    const { box, hub, startCommand, fetchEvents } = await connectBox();
    const shutterRefusals: string[] = [];
    void hub.sendCommand(IO_SHUTTER, CLOSE, {
      reportRefusal: (reason) => shutterRefusals.push(reason),
    });
    await startCommand(AWNING, { command: 'open' });

    box.changeStates(IO_SHUTTER, shutterStates);
    box.endExecutions('FAILED', { failureType: 'PRIORITY_LOCK__WIND', ...details });
    await fetchEvents();

    expect([hub.recorded.refusals, shutterRefusals]).toEqual([['wind'], []]);
  });
});

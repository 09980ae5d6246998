import { HOUR_MS } from '@home-energy/core/durations';
import { hubDeviceSchema } from '@home-energy/core/hub-protocol/from-hub';
import { PROTOCOLS } from '@home-energy/core/model/device';
import { describe, expect, it, vi } from 'vitest';
import { createTestClock } from '../../test/support/test-clock.ts';
import { VALVE_WAKE_DELAY_MS } from './actuators/sleeping-valve.ts';
import { createEquipment } from './equipment.ts';
import { DEVICE_MODELS, type DeviceSpec } from './models.ts';
import { createSimulatedDriver } from './simulated-driver.ts';

function startDriver(protocol, specs: DeviceSpec[]) {
  const clock = createTestClock();
  const equipment = createEquipment(clock, specs);
  const listener = {
    onConnectionChange: vi.fn(),
    onDeviceList: vi.fn(),
    onDeviceReport: vi.fn(),
    onMeterSample: vi.fn(),
  };
  const abortController = new AbortController();
  const context = {
    signal: abortController.signal,
    reportRefusal: vi.fn(),
    reportProgress: vi.fn(),
    askUser: vi.fn(),
  };
  const driver = createSimulatedDriver(equipment, protocol, { clock, listener });
  driver.start();

  return {
    clock,
    equipment,
    context,
    abortController,
    sendCommand: (name, command, value?) =>
      driver.executeCommand(equipment.getDevice(name).address, { command, value }, context),
    runJob: (request) => driver.jobs[request.type](request, context),
    getListedDevices: () => listener.onDeviceList.mock.lastCall[0],
    getReportedState: () => listener.onDeviceReport.mock.lastCall[0].state,
    getSample: () => listener.onMeterSample.mock.lastCall[0],
  };
}

it('lists every model in a form that the hub protocol accepts', () => {
  const specs = Object.keys(DEVICE_MODELS).map((model) => ({ name: model, model }));

  const devices = PROTOCOLS.flatMap((protocol) => startDriver(protocol, specs).getListedDevices());

  const deviceListSchema = hubDeviceSchema.omit({ gatewayId: true }).array();
  expect(deviceListSchema.parse(devices)).toHaveLength(specs.length);
});

describe('a two-way cover', () => {
  const specs: DeviceSpec[] = [{ name: 'Shutter', model: 'io-shutter' }];

  it('reports its motion until it arrives', async () => {
    const { clock, sendCommand, getReportedState } = startDriver('io', specs);

    await sendCommand('Shutter', 'close');
    await clock.advanceBy(5000);
    expect(getReportedState()).toEqual({ position: 75, motion: 'closing' });

    await clock.advanceBy(15_000);
    expect(getReportedState()).toEqual({ position: 0 });
  });

  it('refuses a command in the wind', async () => {
    const { equipment, sendCommand } = startDriver('io', specs);
    equipment.getDevice('Shutter').setRefusal('wind');

    expect(await sendCommand('Shutter', 'close')).toEqual({ status: 'failed', reason: 'wind' });
  });

  it('stops at an obstacle after the ack', async () => {
    const { clock, equipment, context, sendCommand, getReportedState } = startDriver('io', specs);
    equipment.getDevice('Shutter').setRefusal('obstacle');

    expect(await sendCommand('Shutter', 'close')).toEqual({ status: 'acked' });
    await clock.advanceBy(20_000);

    expect(context.reportRefusal).toHaveBeenCalledExactlyOnceWith('obstacle');
    expect(getReportedState()).toEqual({ position: 50 });
  });
});

describe('an RTS cover', () => {
  const specs: DeviceSpec[] = [
    { name: 'Left', model: 'rts-shutter', favouritePosition: 30 },
    { name: 'Right', model: 'rts-shutter' },
  ];

  it('reaches a position by timing', async () => {
    const { clock, equipment, sendCommand, getReportedState } = startDriver('rts', specs);

    await sendCommand('Left', 'set-position', 60);
    await clock.advanceBy(20_000);

    expect(equipment.getDevice('Left').getState()).toEqual({ position: 60 });
    expect(getReportedState()).toEqual({ position: 60, estimated: true });
  });

  it('moves to its favourite on Stop while idle', async () => {
    const { clock, equipment, sendCommand } = startDriver('rts', specs);

    await sendCommand('Left', 'stop');
    await clock.advanceBy(20_000);

    expect(equipment.getDevice('Left').getState()).toEqual({ position: 30 });
  });

  it('has an unknown position after Favourite with none recorded', async () => {
    const { sendCommand, getReportedState } = startDriver('rts', specs);

    await sendCommand('Right', 'favourite');

    expect(getReportedState()).toEqual({ position: null, estimated: true });
  });

  it.each([
    { gapMs: 1000, expectedPosition: 100 },
    { gapMs: 1500, expectedPosition: 0 },
  ])('ends at $expectedPosition when Close follows a frame by $gapMs ms', async (example) => {
    const { clock, equipment, sendCommand } = startDriver('rts', specs);

    await sendCommand('Left', 'close');
    await clock.advanceBy(example.gapMs);
    await sendCommand('Right', 'close');
    await clock.advanceBy(20_000);

    expect(equipment.getDevice('Right').getState().position).toBe(example.expectedPosition);
  });
});

it('holds a setpoint for a sleeping valve until it wakes', async () => {
  const { clock, sendCommand, getReportedState } = startDriver('zigbee', [
    { name: 'Valve', model: 'sleeping-valve' },
  ]);

  await sendCommand('Valve', 'set-setpoint', 20.5);
  expect(getReportedState()).toMatchObject({ setpoint: 17, pendingSetpoint: 20.5 });

  await clock.advanceBy(VALVE_WAKE_DELAY_MS);
  expect(getReportedState()).toEqual({ setpoint: 20.5, tempC: 17.5, batteryPct: 80 });
});

it('counts export on the grid meter, then import once the heater exceeds the surplus', async () => {
  const { clock, equipment, getSample } = startDriver('lan', [
    { name: 'Grid', model: 'grid-meter' },
    { name: 'Heater', model: 'water-heater' },
  ]);
  const baseline = getSample();

  equipment.setAmbientPower({ solarW: 2000, baseLoadW: 300 });
  await clock.advanceBy(HOUR_MS);
  equipment.getDevice('Heater').setState({ on: true });
  await clock.advanceBy(HOUR_MS);

  expect(getSample().powerW).toBe(700);
  expect(getSample().outCounterWh - baseline.outCounterWh).toBeCloseTo(1700);
  expect(getSample().inCounterWh - baseline.inCounterWh).toBeCloseTo(700);
});

describe('jobs', () => {
  it('pairs an unpaired ZigBee device, and ends after 120 s', async () => {
    const { clock, equipment, runJob, getListedDevices } = startDriver('zigbee', [
      { name: 'Plug', model: 'plug', paired: false },
    ]);
    expect(getListedDevices()).toEqual([]);

    const result = runJob({ type: 'zigbee-pairing' });
    await expect.poll(getListedDevices).toHaveLength(1);
    await clock.advanceBy(120_000);

    const found = [equipment.getDevice('Plug').address];
    expect(await result).toEqual({ status: 'succeeded', found });
  });

  it('ends ZigBee pairing when it is aborted', async () => {
    const { runJob, abortController } = startDriver('zigbee', []);

    const result = runJob({ type: 'zigbee-pairing' });
    abortController.abort();

    await expect(result).rejects.toThrow('aborted');
  });

  it('repeats the PROG step until the motor jogs', async () => {
    const { context, runJob, getListedDevices } = startDriver('rts', []);
    const travelTimes = { openSeconds: 18, closeSeconds: 16 };
    for (const answer of [{}, { jogged: false }, {}, { jogged: true }, { travelTimes }]) {
      context.askUser.mockResolvedValueOnce(answer);
    }

    await runJob({ type: 'rts-pairing', coverType: 'awning' });

    expect(getListedDevices()).toMatchObject([
      { name: 'RTS awning', traits: { defaultCoverType: 'awning', travelTimes } },
    ]);
  });

  it('maps 100 devices so that each has a parent listed before it', async () => {
    const specs = Array.from({ length: 100 }, (_, index) => ({
      name: `Device ${index}`,
      model: index % 3 === 0 ? 'switch' : 'thermometer',
    }));

    const { network } = await startDriver('zigbee', specs).runJob({ type: 'network-map' });

    const addresses = network.map((node) => node.unitAddress);
    const rootNodes = network.filter(
      (node, index) => !addresses.slice(0, index).includes(node.parentAddress),
    );
    expect(network).toHaveLength(101);
    expect(rootNodes).toMatchObject([{ role: 'coordinator' }]);
  });

  it('removes an unplugged ZigBee device only by force', async () => {
    const { equipment, runJob, getListedDevices } = startDriver('zigbee', [
      { name: 'Plug', model: 'plug' },
    ]);
    const plug = equipment.getDevice('Plug');
    plug.setUnplugged(true);

    await runJob({ type: 'remove', device: plug.address, force: false });
    expect(getListedDevices()).toHaveLength(1);

    await runJob({ type: 'remove', device: plug.address, force: true });
    expect(getListedDevices()).toEqual([]);
  });
});

import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { overkizGatewayType } from '@home-energy/hub/drivers/overkiz/overkiz';
import { describe, expect, it } from 'vitest';
import { describeDriverContract } from './driver-contract.ts';
import { checkConnection } from './driver-harness.ts';
import { createCertificates } from './overkiz-certificates.ts';
import {
  AWNING,
  createIoShutter,
  createOverkizDevice,
  DIMMER,
  HEATER_METER,
  IO_SHUTTER,
  OVERKIZ_DEVICES,
  OVERKIZ_PIN,
  RTS_SHUTTER,
  VALVE,
  VALVE_SENSOR,
} from './overkiz-devices.ts';
import { connectBox } from './overkiz-harness.ts';
import { startOverkizStandIn } from './overkiz-stand-in.ts';

const inspectDevices = (...devices: unknown[]) =>
  overkizGatewayType.inspectDeviceList!({ devices });

describeDriverContract({
  gatewayType: overkizGatewayType,
  secretSetting: 'token',
  sampleCommand: {
    device: RTS_SHUTTER,
    command: { command: 'close' },
    expectedState: { position: 0 },
  },
  async startGateway(forwardPort) {
    const box = await startOverkizStandIn();
    return {
      settings: { ...box.settings, port: await forwardPort(box.settings.port) },
      countCommands: () => box.acceptedActions.length,
    };
  },
});

describe('the certificate', () => {
  it.each([`${OVERKIZ_PIN}.local`, `gateway-${OVERKIZ_PIN}.local`])(
    'may name %s',
    async (certificateName) => {
      const { settings } = await startOverkizStandIn({ certificateName });

      expect(await checkConnection(overkizGatewayType, settings)).toHaveLength(
        OVERKIZ_DEVICES.length,
      );
    },
  );

  it('is refused when it names another box', async () => {
    const { settings } = await startOverkizStandIn({ certificateName: '9999-0000-1111.local' });

    await expect(checkConnection(overkizGatewayType, settings)).rejects.toThrow('Check "pin"');
  });

  it('is refused when another authority signed it', async () => {
    const { settings } = await startOverkizStandIn();
    const { authorityFile } = await createCertificates('other.local');

    const check = checkConnection(overkizGatewayType, { ...settings, authorityFile });

    await expect(check).rejects.toThrow(/not trusted.*authorityFile/);
  });

  it('needs a readable authority file', async () => {
    const { settings } = await startOverkizStandIn();

    const check = checkConnection(overkizGatewayType, {
      ...settings,
      authorityFile: 'missing.crt',
    });

    await expect(check).rejects.toThrow(/Cannot read .*missing\.crt/);
  });
});

describe('inspectDeviceList', () => {
  it.each([
    [{ Closure: 30 }, 70],
    [{ Closure: '30' }, 70],
    [{ Closure: 100, OpenClosed: 'open' }, 0],
    [{ Closure: 108, Memorized1Position: 85 }, 15],
    [{ Closure: 108, Memorized1Position: 105 }, null],
    [{ Closure: 124, TargetClosure: 40 }, 60],
    [{ Closure: 124, TargetClosure: 124 }, null],
    [{ Closure: 124 }, null],
    [{ Closure: -5 }, null],
    [{ Closure: null }, null],
  ])('maps a shutter with %j to position %s', (states, position) => {
    expect(inspectDevices(createIoShutter(1, states))[0]!.state).toEqual({ position });
  });

  it.each([
    {
      device: AWNING,
      expected: { state: { position: 20 }, traits: { defaultCoverType: 'awning' } },
    },
    {
      device: RTS_SHUTTER,
      expected: { state: { position: null, estimated: true }, traits: { positionable: false } },
    },
    { device: DIMMER, expected: { kind: 'dimmer', state: { on: false, level: 0 } } },
    { device: HEATER_METER, expected: { kind: 'meter', traits: { metering: true } } },
    { device: VALVE_SENSOR, expected: { kind: 'sensor', state: { tempC: 19.3 } } },
    {
      device: VALVE,
      expected: {
        state: { setpoint: 17, batteryPct: 64 },
        traits: { setpointRange: { minC: 7, maxC: 26 } },
      },
    },
    {
      device: createOverkizDevice('io/1', 'ContactSensor', [], { Contact: 'open' }),
      expected: { state: { open: true }, traits: { contact: true } },
    },
    {
      device: createOverkizDevice('io/1', 'SmokeSensor', [], { Smoke: 'notDetected' }),
      expected: { state: { alarm: false } },
    },
  ])('maps $device.label', ({ device, expected }) => {
    expect(inspectDevices(device)).toMatchObject([{ address: device.deviceURL, ...expected }]);
  });

  it.each([
    ['has no definition', { ...DIMMER, definition: undefined }],
    ['uses another radio', { ...DIMMER, deviceURL: `zwave://${OVERKIZ_PIN}/5` }],
    ['is a garage door', createOverkizDevice('io/1', 'GarageDoor', ['open', 'close'])],
    ['is null', null],
  ])('skips a device that %s', (_description, device) => {
    expect(inspectDevices(device, IO_SHUTTER)).toMatchObject([{ address: IO_SHUTTER.address }]);
  });

  it('keeps a device whose parameter counts are text', () => {
    const definition = { uiClass: 'Screen', commands: [{ commandName: 'open', nparams: '0' }] };

    expect(inspectDevices({ ...IO_SHUTTER, definition })).toMatchObject([{ kind: 'cover' }]);
  });

  it('names the field that another file lacks', () => {
    expect(() => overkizGatewayType.inspectDeviceList!({})).toThrow('devices');
  });
});

describe('events', () => {
  it('report travel, keeping the states that did not change', async () => {
    const { box, hub } = await connectBox();

    box.changeStates(IO_SHUTTER, { TargetClosure: 100 });
    box.changeStates(IO_SHUTTER, { Moving: true });
    await hub.clock.advanceBy(SECOND_MS);

    expect(hub.getState(IO_SHUTTER)).toEqual({ position: 70, motion: 'closing' });
  });

  it("give a valve its sensor's temperature", async () => {
    const { box, hub } = await connectBox();

    box.changeStates(VALVE_SENSOR, { Temperature: 21.5 });
    await hub.clock.advanceBy(SECOND_MS);

    expect(hub.getState(VALVE)!.tempC).toBe(21.5);
  });

  it('report an energy counter in Wh', async () => {
    const { box, hub } = await connectBox();

    box.changeStates(HEATER_METER, { ElectricEnergyConsumption: '81250' });
    await hub.clock.advanceBy(SECOND_MS);

    expect(hub.recorded.meterSamples).toMatchObject([
      { inCounterWh: 81_000 },
      { inCounterWh: 81_250 },
    ]);
  });

  it('are not needed for a counter that stands still', async () => {
    const { hub } = await connectBox();

    await hub.clock.advanceBy(MINUTE_MS);

    expect(hub.recorded.meterSamples).toHaveLength(2);
  });

  it('mark a device unreachable', async () => {
    const { box, hub } = await connectBox();

    box.emitEvent({ name: 'DeviceUnavailableEvent', deviceURL: DIMMER.deviceURL });
    await hub.clock.advanceBy(SECOND_MS);

    expect(hub.getDevice(DIMMER)!.reachable).toBe(false);
  });

  it('make a device reachable by its status alone', async () => {
    const { box, hub, fetchEvents } = await connectBox([{ ...DIMMER, available: false }]);

    box.changeStates(DIMMER, { Status: 'available' });
    await fetchEvents();

    expect(hub.getDevice(DIMMER)!.reachable).toBe(true);
  });

  it('update the list when a device is removed', async () => {
    const { box, hub } = await connectBox();

    box.devices = [DIMMER];
    box.emitEvent({ name: 'DeviceRemovedEvent', deviceURL: IO_SHUTTER.deviceURL });
    await hub.clock.advanceBy(SECOND_MS);

    expect(hub.recorded.devices).toHaveLength(1);
  });

  it('are read past unknown and malformed ones', async () => {
    const { box, hub } = await connectBox();

    box.emitEvent({ name: 'CommandExecutionStateChangedEvent' });
    box.emitEvent({ name: 'DeviceStateChangedEvent', deviceStates: 7 });
    box.changeStates(DIMMER, { OnOff: 'on' });
    await hub.clock.advanceBy(SECOND_MS);

    expect(hub.getState(DIMMER)!.on).toBe(true);
  });

  it('that went to a lost listener are made up for from the setup', async () => {
    const { box, hub } = await connectBox();

    box.listenerId = undefined;
    box.changeStates(IO_SHUTTER, { Closure: 90 });
    await hub.clock.advanceBy(SECOND_MS);

    expect(hub.getState(IO_SHUTTER)).toEqual({ position: 10 });
  });
});

it("finds a device that was paired in the maker's app in a rescan", async () => {
  const { box, hub } = await connectBox();
  const shutter = createIoShutter(200);
  box.devices = [shutter];

  const result = await hub.runJob({ type: 'rescan' });

  expect(result).toEqual({
    status: 'succeeded',
    found: [{ protocol: 'io', address: shutter.address }],
  });
});

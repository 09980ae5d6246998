import { zigbee2mqttGatewayType } from '@home-energy/hub/drivers/zigbee2mqtt/zigbee2mqtt';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createUnit,
  exposeBinary,
  exposeClimate,
  exposeNumber,
  exposeOnOff,
  exposeSwitch,
  toListEntry,
} from './zigbee2mqtt-units.ts';

const { inspectDeviceList } = zigbee2mqttGatewayType;

const ACTION = { type: 'enum', name: 'action', property: 'action', access: 1 };
const BATTERY = exposeNumber('battery', '%');

function mapExposes(exposes: object[], description = 'Unit') {
  const unit = createUnit('plug', { ieeeAddress: '0x1', exposes, description });
  return inspectDeviceList([toListEntry(unit)]);
}

function exposeMeters(...suffixes: string[]) {
  return suffixes.flatMap((suffix) => [
    exposeNumber(`power${suffix}`, 'W'),
    exposeNumber(`energy${suffix}`, 'kWh'),
  ]);
}

describe('device kinds', () => {
  it.each([
    ['a light without brightness', [{ type: 'light', features: [exposeOnOff()] }], ['0x1 switch']],
    ['a bare settable state', [exposeOnOff()], ['0x1 switch']],
    ['a metering plug', [exposeSwitch(), ...exposeMeters('')], ['0x1 switch']],
    [
      'a thermostat with a setting exposed as a switch',
      [exposeClimate(), { type: 'switch', features: [exposeOnOff({ property: 'away_mode' })] }],
      ['0x1 thermostat'],
    ],
    [
      'a thermostat with a power switch',
      [exposeClimate(), exposeOnOff()],
      ['0x1 thermostat', '0x1/switch switch'],
    ],
    ['two independent clamps', exposeMeters('_a', '_b'), ['0x1/a meter', '0x1/b meter']],
    ['three phases with a total', exposeMeters('', '_a', '_b', '_c'), ['0x1 meter']],
    ['a power that is not a number', [exposeBinary('power')], ['0x1 sensor']],
    ['an energy without a unit', [exposeNumber('energy')], ['0x1 sensor']],
    ['a button with a thermometer', [ACTION, exposeNumber('temperature', '°C')], ['0x1 sensor']],
    ['a remote control', [ACTION, BATTERY], []],
    ['a lock', [{ type: 'lock', features: [exposeOnOff()] }, BATTERY], []],
    ['a repeater', [exposeNumber('linkquality', 'lqi')], []],
  ])('maps %s', (_description, exposes, expectedDevices) => {
    const devices = mapExposes(exposes).map(({ address, kind }) => `${address} ${kind}`);

    expect(devices).toEqual(expectedDevices);
  });

  it('skips a unit with no definition, and an invalid entry', () => {
    const entry = toListEntry(createUnit('bulb'));
    const entries = [{ ieee_address: '0x2', friendly_name: 'new' }, { ieee_address: '#' }, entry];

    expect(inspectDeviceList(entries)).toMatchObject([{ address: entry.ieee_address }]);
  });

  it('keeps a valid expose among arbitrary ones', () => {
    fc.assert(
      fc.property(fc.array(fc.jsonValue()), (exposes) => {
        expect(mapExposes([...exposes, exposeSwitch()])).toMatchObject([{ kind: 'switch' }]);
      }),
    );
  });
});

describe('traits', () => {
  it.each([
    ['Smart plug', [exposeSwitch(), ...exposeMeters('')], 'appliance'],
    ['DIN rail energy meter with relay', [exposeSwitch(), ...exposeMeters('')], undefined],
    ['Power sensor', exposeMeters(''), undefined],
    ['Linky interface', createUnit('linky').exposes, 'grid'],
  ])('give "%s" its obvious meter role, if any', (description, exposes, expectedRole) => {
    expect(mapExposes(exposes, description)[0].traits.defaultMeterRole).toBe(expectedRole);
  });

  it('count a meter that two channels share once', () => {
    const devices = mapExposes([exposeSwitch('l1'), exposeSwitch('l2'), ...exposeMeters('')]);

    expect(devices.map(({ traits }) => traits.metering)).toEqual([true, undefined]);
  });

  it("state a setpoint range that is narrower than the product's", () => {
    const [device] = mapExposes([exposeClimate({ value_min: 10, value_max: 45, value_step: 1 })]);

    expect(device.traits.setpointRange).toEqual({ minC: 10, maxC: 30, stepC: 1 });
  });
});

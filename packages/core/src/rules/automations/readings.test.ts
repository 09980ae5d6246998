import { describe, expect, it } from 'vitest';
import { triggerSchema } from '../../model/automation.ts';
import { listStateFields } from './readings.ts';
import { observeReadings } from './trigger-types.ts';

const UNKNOWN_POWER = { loadW: null, productionW: null, gridW: null, powerWByDeviceId: {} };
const HEATER_ID = '0b0e3c53-6f0c-4d0a-9d55-3f1b4e6a7c21';
const HEATER_ACTIONS = [{ deviceId: HEATER_ID, command: 'off' }];

function observePower(fields, power, heater = { state: { on: false }, traits: {} }) {
  const trigger = triggerSchema.parse({ type: 'power', deviceId: HEATER_ID, ...fields });
  const readings = {
    devicesById: new Map([[HEATER_ID, heater]]),
    power: { ...UNKNOWN_POWER, ...power },
  };
  return observeReadings(trigger, HEATER_ACTIONS, readings);
}

describe('a power threshold', () => {
  it.each([
    ['load', 'above', { loadW: 1001 }, 'match'],
    ['load', 'above', { loadW: 1000 }, 'margin'],
    ['load', 'above', { loadW: 899 }, 'clear'],
    ['load', 'below', { loadW: 1100 }, 'margin'],
    ['load', 'below', { loadW: 1101 }, 'clear'],
    ['load', 'below', {}, 'unknown'],
    ['production', 'above', { productionW: 1500, loadW: 0 }, 'match'],
    ['grid-import', 'above', { loadW: 3000, productionW: 2500 }, 'clear'],
    ['grid-import', 'above', { gridW: 1200 }, 'match'],
    ['device', 'above', { powerWByDeviceId: { [HEATER_ID]: 2400 } }, 'match'],
    ['device', 'below', { loadW: 300 }, 'unknown'],
    ['surplus', 'above', { gridW: -1200 }, 'match'],
    ['surplus', 'above', { productionW: 3000 }, 'unknown'],
  ])('on %s %s 1,000 W reads %j as %s', (quantity, comparison, power, expected) => {
    expect(observePower({ quantity, comparison, thresholdW: 1000 }, power)).toBe(expected);
  });
});

describe('a surplus threshold, while its own heater is on', () => {
  const lowSurplus = { quantity: 'surplus', comparison: 'below', thresholdW: 2000 };
  const power = { productionW: 2800, loadW: 2700 };
  const meteredHeater = { state: { on: true }, traits: { metering: true } };

  it('adds back the measured draw', () => {
    const meteredPower = { ...power, powerWByDeviceId: { [HEATER_ID]: 2400 } };

    expect(observePower(lowSurplus, meteredPower, meteredHeater)).toBe('clear');
  });

  it('adds back the stated draw of a heater without a meter', () => {
    const heater = { state: { on: true }, traits: {} };

    expect(observePower({ ...lowSurplus, unmeteredLoadW: 2400 }, power, heater)).toBe('clear');
  });

  it('is unknown if the meter of the heater is silent', () => {
    expect(observePower(lowSurplus, power, meteredHeater)).toBe('unknown');
  });
});

describe('a device state', () => {
  const isOpen = { field: 'open', equals: true };
  const isCold = { field: 'tempC', comparison: 'below', threshold: 18 };
  const isRaised = { field: 'position', comparison: 'above', threshold: 0 };

  it.each([
    [isOpen, { open: true }, true, 'match'],
    [isOpen, { open: false }, true, 'clear'],
    [isOpen, { open: true }, false, 'unknown'],
    [isOpen, {}, true, 'unknown'],
    [isCold, { tempC: 18.2 }, true, 'margin'],
    [isRaised, { position: 0 }, true, 'clear'],
    [isRaised, { position: null }, true, 'unknown'],
  ])('%j reads %j (reachable: %s) as %s', (predicate, state, reachable, expected) => {
    const condition = { type: 'device', deviceId: 'sensor', state: predicate };
    const devicesById = new Map([['sensor', { state, reachable }]]);

    expect(observeReadings(condition, [], { devicesById })).toBe(expected);
  });
});

describe('listStateFields', () => {
  it.each([
    [{ kind: 'dimmer', state: {}, traits: {} }, ['on', 'level']],
    [
      { kind: 'sensor', state: { batteryPct: 80 }, traits: { contact: true } },
      ['open', 'batteryPct'],
    ],
    [{ kind: 'meter', state: {}, traits: {} }, []],
  ])('offers for %j the fields %j', (device, expected) => {
    expect(listStateFields(device)).toEqual(expected);
  });
});

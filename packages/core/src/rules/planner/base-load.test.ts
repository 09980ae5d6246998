import { describe, expect, it } from 'vitest';
import { PARIS, toParisRange } from '../../../../../test/support/energy-fixtures.ts';
import { buildDefinition } from '../../../../../test/support/load-fixtures.ts';
import { MINUTE_MS } from '../../durations.ts';
import { computeFlows } from '../energy/flows.ts';
import { addPowerSample, buildBaseHistory, getMeanPower, toBasePower } from './base-load.ts';

describe('an hour in which the heater took 2,400 Wh', () => {
  const range = toParisRange('2027-06-15 00:00', '2027-06-15 01:00');
  const hourlyWhByDate = new Map([['2027-06-15', [2400]]]);
  const heater = { definition: buildDefinition(), hourlyWhByDate, runs: [] };

  function buildHistory(producedWh: number | null, isSpan = false) {
    const flows = computeFlows(
      { importedWh: 0, exportedWh: 100, producedWh, loadWh: null },
      'meter',
    );
    const day = { date: '2027-06-15', readings: [{ ...range, ...flows, isSpan }] };
    return buildBaseHistory([day], [heater], range, PARIS);
  }

  it('is forecast without the heater', () => {
    expect(buildHistory(2800)).toMatchObject({ baseWh: [300], producedWh: [2800] });
  });

  it('shows its surplus without a solar meter', () => {
    expect(buildHistory(null)).toMatchObject({ baseWh: [0], producedWh: [2500] });
  });

  it('is a gap if it is only part of a span', () => {
    expect(buildHistory(2800, true)).toMatchObject({ baseWh: [null] });
  });
});

it('sees no surplus in an unmetered heater whose thermostat has cut out', () => {
  const power = {
    gridW: 300,
    loadW: 300,
    productionW: 0,
    isDeviceSum: false,
    powerWByDeviceId: {},
  };
  expect(toBasePower(power, { meteredDeviceIds: [], estimatedW: 2400 }).producedW).toBe(0);
});

it('moves the live mean by under 500 W for a minute of a 2 kW kettle', () => {
  const idle = addPowerSample(undefined, { baseW: 0, producedW: 0 }, 0);
  const boiling = addPowerSample(idle, { baseW: 2000, producedW: 0 }, 10 * MINUTE_MS);
  expect(getMeanPower(boiling, 11 * MINUTE_MS).baseW).toBeCloseTo(363, 0);
});

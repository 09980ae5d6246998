import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createHour,
  createHours,
  createSeries,
  createSpan,
  PARIS,
  toParisMs,
  toParisRange,
} from '../../../../../test/support/energy-fixtures.ts';
import { QUARTER_HOUR_MS } from '../../durations.ts';
import { computeSum } from '../../numbers.ts';
import { getLocalDayRange } from '../time.ts';
import { deriveDays } from './derive.ts';
import type { MeterSeries } from './readings.ts';
import { sumReadings } from './totals.ts';

const DAY = '2027-06-15';
const NEXT_DAY = '2027-06-16';
const NOON = `${DAY} 12:00`;
const IMPORT = { source: 'import' } as const;

function deriveReadings(...series: MeterSeries[]) {
  return deriveDays(series, PARIS).flatMap((day) => day.readings);
}

function deriveTotals(...series: MeterSeries[]) {
  return sumReadings(deriveDays(series, PARIS));
}

describe('roles', () => {
  const grid = createSeries('grid', [createHour(NOON, 300, 1200)]);
  const solar = createSeries('solar', [createHour(NOON, 2000)]);
  const load = createSeries('load', [createHour(NOON, 500)]);
  const plug = createSeries('appliance', [createHour(NOON, 400)]);

  test('load is import plus production minus export', () => {
    expect(deriveReadings(grid, solar)).toMatchObject([
      { consumedWh: 1100, producedWh: 2000, exportedWh: 1200, isExportEstimated: false },
    ]);
  });

  test('export is estimated without a grid meter', () => {
    expect(deriveReadings(load, solar)).toMatchObject([
      { consumedWh: 500, importedWh: 0, exportedWh: 1500, isExportEstimated: true },
    ]);
  });

  test('export is not taken for production', () => {
    expect(deriveTotals(grid)).toMatchObject({
      producedWh: 0,
      exportedWh: 1200,
      selfConsumptionPct: null,
      bases: ['grid-only'],
    });
  });

  test('production alone says nothing about consumption or export', () => {
    expect(deriveTotals(solar)).toMatchObject({
      hourCount: 0,
      producedWh: 2000,
      exportedWh: 0,
      selfConsumptionPct: null,
    });
  });

  test('a solar meter that counts in reverse still gives production', () => {
    const reversed = createSeries('solar', [createHour(NOON, 2, 2000)]);
    expect(deriveTotals(reversed).producedWh).toBe(2000);
  });

  test('two meters of one role add up', () => {
    expect(deriveTotals(solar, { ...solar, meterId: 'garage' }).producedWh).toBe(4000);
  });

  test('appliances are not added to a home meter', () => {
    expect(deriveTotals(load, plug).consumedWh).toBe(500);
  });

  test('appliances do not fill a gap of the home meter', () => {
    const laterPlug = createSeries('appliance', [createHour(`${DAY} 15:00`, 400)]);
    expect(deriveReadings(load, laterPlug)).toHaveLength(1);
  });

  test('appliances are summed without a home meter', () => {
    expect(deriveReadings(plug, { ...plug, meterId: 'heater' })).toMatchObject([
      { consumedWh: 800, basis: 'devices' },
    ]);
  });
});

describe('sources', () => {
  const hub = createSeries('grid', [createHour(NOON, 1000)]);
  const imported = createSeries('grid', [createHour(NOON, 900)], IMPORT);

  test('the hub takes precedence over an import', () => {
    expect(deriveTotals(imported, hub).consumedWh).toBe(1000);
  });

  test('a grid import does not replace the load that the hub measured', () => {
    const load = createSeries('load', [createHour(NOON, 700)]);
    expect(deriveTotals(imported, load).consumedWh).toBe(700);
  });

  test('of two imports, the first listed counts', () => {
    const newer = createSeries('grid', [createHour(NOON, 800)], IMPORT);
    expect(deriveTotals(newer, imported).consumedWh).toBe(800);
  });

  test('a correction takes precedence over the hub', () => {
    const correction = createSeries('load', [createHour(NOON, 50)], { source: 'correction' });
    expect(deriveReadings(hub, correction)).toMatchObject([
      { consumedWh: 50, basis: 'correction' },
    ]);
  });

  test('an import completes an hour that the hub measured in part', () => {
    const halfHour = createSeries('grid', [createSpan(`${DAY} 12:30`, `${DAY} 13:00`, 400)]);
    expect(deriveTotals(halfHour, imported).consumedWh).toBe(900);
  });

  test('import and export combine from separate files', () => {
    const exported = createSeries('grid', [{ ...createHour(NOON, 0, 250), inWh: null }], IMPORT);
    expect(deriveTotals(exported, imported)).toMatchObject({ importedWh: 900, exportedWh: 250 });
  });
});

describe('spans', () => {
  const dailyTotal = createSeries('grid', [createSpan(DAY, NEXT_DAY, 10_000)], IMPORT);

  test('a daily total is one span and no hours', () => {
    expect(deriveReadings(dailyTotal)).toMatchObject([
      { ...toParisRange(DAY, NEXT_DAY), isSpan: true, consumedWh: expect.closeTo(10_000) },
    ]);
  });

  test('a daily total keeps only what the measured hours leave', () => {
    const morning = createSeries('grid', createHours(DAY, NOON, 100));
    expect(deriveTotals(dailyTotal, morning)).toMatchObject({
      hourCount: 24,
      consumedWh: 10_000,
      spanConsumedWh: 8800,
    });
  });

  test('imported hours fill an outage of the hub', () => {
    const outage = createSeries('grid', [createSpan(NOON, `${DAY} 15:00`, 1500)]);
    const hours = createSeries('grid', createHours(NOON, `${DAY} 15:00`, 500), IMPORT);
    expect(deriveTotals(outage, hours)).toMatchObject({ consumedWh: 1500, spanConsumedWh: 0 });
  });

  test('daily production combines with hourly import and export', () => {
    const grid = createSeries('grid', createHours(DAY, NEXT_DAY, 100, 50));
    const solar = createSeries('solar', [createSpan(DAY, NEXT_DAY, 4800)], IMPORT);
    expect(deriveTotals(grid, solar)).toMatchObject({
      hourCount: 24,
      consumedWh: 6000,
      spanConsumedWh: 3600,
      exportedWh: 1200,
      selfConsumptionPct: expect.closeTo(75),
    });
  });

  test('hourly production combines with daily import and export', () => {
    const grid = createSeries('grid', [createSpan(DAY, NEXT_DAY, 2400, 1200)], IMPORT);
    const solar = createSeries('solar', [createHour(NOON, 4800)]);
    expect(deriveTotals(grid, solar)).toMatchObject({ consumedWh: 6000, producedWh: 4800 });
  });

  test('the span of an appliance counts in its day but in none of its hours', () => {
    const plug = createSeries('appliance', [createSpan(DAY, `${DAY} 03:00`, 900)]);
    expect(deriveDays([plug], PARIS)[0]?.devices).toMatchObject([
      { consumedWh: 900, hourlyWh: [null, null, null] },
    ]);
  });
});

describe('for any run of measurements', () => {
  const timezoneArbitrary = fc.constantFrom(PARIS, 'Asia/Kathmandu', 'America/St_Johns');
  const seriesArbitrary = fc
    .array(fc.tuple(fc.constantFrom(1, 2, 4, 9, 200), fc.nat(5000)), {
      minLength: 1,
      maxLength: 40,
    })
    .map((steps) => {
      let endMs = toParisMs('2027-10-30 21:00');
      const measurements = steps.map(([quarterCount, inWh]) => {
        const startMs = endMs;
        endMs += quarterCount * QUARTER_HOUR_MS;
        return { startMs, endMs, inWh, outWh: null };
      });
      return createSeries('grid', measurements);
    });

  test('the total is kept, in any zone and however often it is imported', () => {
    const property = fc.property(seriesArbitrary, timezoneArbitrary, (series, timezone) => {
      const copy = { ...series, ...IMPORT };
      const expectedWh = computeSum(series.measurements.map(({ inWh }) => inWh!));
      expect(sumReadings(deriveDays([series, copy, copy], timezone)).consumedWh).toBe(expectedWh);
    });
    fc.assert(property);
  });

  test('deriving one day gives the same as deriving all', () => {
    const property = fc.property(seriesArbitrary, timezoneArbitrary, (series, timezone) => {
      for (const day of deriveDays([series], timezone)) {
        const range = getLocalDayRange(day.date, timezone);
        expect(deriveDays([series], timezone, range)).toEqual([day]);
      }
    });
    fc.assert(property);
  });
});

test('an hour starts on the local hour in a zone offset by 45 minutes', () => {
  const startMs = Date.parse('2027-01-12T06:00Z');
  const quarter = { startMs, endMs: startMs + QUARTER_HOUR_MS, inWh: 100, outWh: null };
  const [day] = deriveDays([createSeries('load', [quarter])], 'Asia/Kathmandu');
  expect(day?.readings).toMatchObject([{ startMs: Date.parse('2027-01-12T05:15Z') }]);
});

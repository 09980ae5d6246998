import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimateFlows } from '../../../../../test/support/energy-fixtures.ts';
import { addDays, getLocalDayRange } from '../time.ts';
import { HEATING_TYPES } from './answers.ts';
import { getHemisphere } from './hemisphere.ts';
import { estimateYearlyKwh, getYearEndingOn, measureYear } from './yearly-use.ts';

const TIMEZONE = 'Europe/Paris';
const YEAR = getYearEndingOn('2026-12-31');

function buildDays(startDate: string, dayCount: number, flows = estimateFlows(10_000, 0)) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(startDate, index);
    return { date, readings: [{ ...getLocalDayRange(date, TIMEZONE), ...flows, isSpan: true }] };
  });
}

const measureDays = (days) => measureYear(days, YEAR, TIMEZONE);

describe('measureYear', () => {
  it('is final with twelve whole months', () => {
    expect(measureDays(buildDays('2026-01-01', 365))).toMatchObject({
      monthsCovered: 12,
      isProvisional: false,
    });
  });

  it('is provisional one day short of twelve months', () => {
    expect(measureDays(buildDays('2026-01-02', 364)).isProvisional).toBe(true);
  });

  it.each([
    { missingDayCount: 36, isProvisional: false },
    { missingDayCount: 37, isProvisional: true },
  ])(
    'needs 90% of the hours: $missingDayCount days missing',
    ({ missingDayCount, isProvisional }) => {
      const days = buildDays('2026-01-01', 365).toSpliced(120, missingDayCount);

      expect(measureDays(days).isProvisional).toBe(isProvisional);
    },
  );

  it('is null under 24 hours of readings', () => {
    expect(measureDays(buildDays('2026-03-29', 1))).toBeNull();
  });

  it('is null with production alone', () => {
    const flows = { ...estimateFlows(0, 5000), basis: 'production-only' as const };

    expect(measureDays(buildDays('2026-06-01', 30, flows))).toBeNull();
  });
});

describe('estimateYearlyKwh', () => {
  const january = measureDays(buildDays('2026-01-01', 31));

  it.each([
    { heating: 'electric-heaters', hemisphere: 'north', weight: 0.146 },
    { heating: 'heat-pump', hemisphere: 'north', weight: 0.138 },
    { heating: 'gas', hemisphere: 'north', weight: 0.101 },
    { heating: 'electric-heaters', hemisphere: 'south', weight: 0.038 },
  ])(
    'weighs January $weight with $heating in the $hemisphere',
    ({ heating, hemisphere, weight }) => {
      expect(estimateYearlyKwh(january, heating, hemisphere)).toBeCloseTo(310 / weight);
    },
  );

  it('gives the same estimate from part of a month as from all of it', () => {
    const tenDays = measureDays(buildDays('2026-01-05', 10));

    expect(estimateYearlyKwh(tenDays, 'gas', 'north')).toBeCloseTo(310 / 0.101);
  });

  it('leaves a whole year exactly as measured', () => {
    const year = measureDays(buildDays('2026-01-01', 365));

    fc.assert(
      fc.property(fc.constantFrom(...HEATING_TYPES), fc.nat(50_000), (heating, kwh) => {
        expect(estimateYearlyKwh({ ...year, consumedWh: kwh * 1000 }, heating, 'north')).toBe(kwh);
      }),
    );
  });
});

it.each([
  { timezone: 'Europe/Paris', latitude: undefined, expected: 'north' },
  { timezone: 'Australia/Sydney', latitude: undefined, expected: 'south' },
  { timezone: 'UTC', latitude: -33.87, expected: 'south' },
])('puts $timezone at latitude $latitude in the $expected', ({ timezone, latitude, expected }) => {
  expect(getHemisphere(timezone, latitude)).toBe(expected);
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  estimateFlows,
  OFF_PEAK_TARIFF,
  PARIS,
} from '../../../../../test/support/energy-fixtures.ts';
import {
  buildDefinition,
  createDailyHours,
  createHeaterProfile,
} from '../../../../../test/support/load-fixtures.ts';
import type { LoadDefinition } from '../../model/flexible-load.ts';
import type { EnergyDay } from '../energy/readings.ts';
import { sumReadings } from '../energy/totals.ts';
import { computeBill } from '../tariff/bill.ts';
import { createSingleTariffPricing } from '../tariff/pricing.ts';
import { addDays } from '../time.ts';
import { findAlwaysOnLoad } from './always-on.ts';
import { computeDaySavings, type ScheduledLoad } from './baseline.ts';
import { forecastBill } from './bill-forecast.ts';
import { rescheduleDay } from './reschedule-day.ts';

const DATE = '2027-06-15';
const pricing = createSingleTariffPricing({ ...OFF_PEAK_TARIFF, exportPrice: 0.04 }, PARIS);
const HOME = { pricing, timezone: PARIS };

type Profile = (hour: number) => number;

function buildDay(date: string, getLoadWh: Profile, getSolarWh: Profile = () => 0): EnergyDay {
  const readings = createDailyHours(date, 1, () => 0).map(({ startMs, endMs }, hour) => ({
    startMs,
    endMs,
    isSpan: false,
    ...estimateFlows(getLoadWh(hour), getSolarWh(hour)),
  }));
  return { date, readings };
}

function buildDays(startDate: string, powersW: number[]): EnergyDay[] {
  return powersW.map((powerW, index) => buildDay(addDays(startDate, index), () => powerW));
}

/** A day with a 100 W base load and a metered heater that ran from `startHour`. */
function buildHeaterDay(
  startHour: number,
  { date = DATE, noonSolarW = 0, definition = {} as Partial<LoadDefinition> } = {},
) {
  const getHeaterWh = createHeaterProfile(startHour);
  const getSolarWh = (hour: number) => (hour === 12 || hour === 13 ? noonSolarW : 0);
  const day = buildDay(date, (hour) => 100 + getHeaterWh(hour), getSolarWh);
  const load: ScheduledLoad = {
    definition: buildDefinition(definition),
    hourlyWhByDate: new Map([[date, day.readings.map((_reading, hour) => getHeaterWh(hour))]]),
    runs: [],
    baseline: null,
    firstDate: date,
  };
  return { day, load };
}

describe("a day's saving against a start at 22:00", () => {
  it('counts the export that the sun would have earned', () => {
    const { day, load } = buildHeaterDay(12, { noonSolarW: 3000 });
    expect(computeDaySavings(day, [load], HOME).amounts[0]).toBeCloseTo(4.8 * (0.15 - 0.04));
  });

  it('charges for what a small surplus did not cover', () => {
    const { day, load } = buildHeaterDay(12, { noonSolarW: 1100 });
    const livedCost = 2 * 0.04 + 2.8 * 0.2;
    expect(computeDaySavings(day, [load], HOME).amounts[0]).toBeCloseTo(4.8 * 0.15 - livedCost);
  });

  it('is not counted with an hour missing', () => {
    const { day, load } = buildHeaterDay(12);
    expect(computeDaySavings({ ...day, readings: day.readings.slice(1) }, [load], HOME)).toBeNull();
  });
});

it('saves nothing when the load keeps its earlier hours, in any sun', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 6000 }), (noonSolarW) => {
      const { day, load } = buildHeaterDay(12, { noonSolarW, definition: { usualStart: '12:00' } });
      expect(computeDaySavings(day, [load], HOME).amounts[0]).toBeCloseTo(0);
    }),
  );
});

describe('a day rescheduled with hindsight', () => {
  it('uses the same energy and costs no more, also across clock changes', () => {
    const optionsArbitrary = fc.record({
      date: fc.constantFrom(DATE, '2027-03-28', '2027-10-31'),
      noonSolarW: fc.integer({ min: 0, max: 6000 }),
    });
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 21 }), optionsArbitrary, (startHour, options) => {
        const { day, load } = buildHeaterDay(startHour, options);
        const rescheduled = rescheduleDay(day, [load], HOME);
        expect(sumReadings([rescheduled]).consumedWh).toBe(sumReadings([day]).consumedWh);
        const change =
          computeBill([rescheduled], pricing).total - computeBill([day], pricing).total;
        expect(change).toBeLessThan(1e-9);
      }),
    );
  });

  it('keeps a load within its window', () => {
    const window = { start: '08:00', end: '20:00', days: [2] };
    const { day, load } = buildHeaterDay(18, { definition: { window } });
    expect(computeBill([rescheduleDay(day, [load], HOME)], pricing).total).toBeCloseTo(1.4);
  });

  it('finds an unmeasured load at its stated start', () => {
    const { day, load } = buildHeaterDay(18, { definition: { usualStart: '18:00' } });
    const newLoad = { ...load, hourlyWhByDate: new Map(), firstDate: '2028-01-01' };
    expect(computeBill([rescheduleDay(day, [newLoad], HOME)], pricing).total).toBeCloseTo(1.16);
  });
});

describe('the always-on load after a week at 100 W', () => {
  it.each([
    { lastWeekW: [100, 100, 900, 100, 100, 100, 100], powerW: 100, risenFromW: null },
    { lastWeekW: [125, 125, 125, 125, 125, 125, 125], powerW: 125, risenFromW: null },
    { lastWeekW: [100, 100, 100, 140, 140, 140, 140], powerW: 140, risenFromW: 100 },
  ])('is $powerW W after $lastWeekW', ({ lastWeekW, ...expected }) => {
    const days = buildDays('2027-06-01', [...new Array(7).fill(100), ...lastWeekW]);
    expect(findAlwaysOnLoad(days, DATE, PARIS)).toEqual(expected);
  });
});

describe('the forecast bill, at 4.40 for a day of 1 kW', () => {
  it("starts a month from the previous month's days", () => {
    const days = buildDays('2027-05-29', [1000, 1000, 1000]);
    expect(forecastBill(days, '2027-06-01', pricing)).toMatchObject({
      totalSoFar: 0,
      total: expect.closeTo(30 * 4.4),
    });
  });

  it('fills a gap with the mean instead of zero', () => {
    const days = buildDays('2027-06-10', [1000, 1000, 1000]);
    expect(forecastBill(days, DATE, pricing).total).toBeCloseTo(30 * 4.4);
  });

  it('counts a day that has already cost more than the mean', () => {
    const days = buildDays('2027-06-12', [1000, 1000, 1000, 5000]);
    expect(forecastBill(days, DATE, pricing).total).toBeCloseTo(34 * 4.4);
  });

  it('has so far a standing charge for every day since the first reading', () => {
    const days = buildDays('2027-06-10', [0, 0, 0]);
    const tariff = { ...OFF_PEAK_TARIFF, standingChargePerDay: 0.5 };
    const forecast = forecastBill(days, DATE, createSingleTariffPricing(tariff, PARIS));
    expect(forecast.totalSoFar).toBe(6 * 0.5);
  });

  it('needs three days', () => {
    expect(forecastBill(buildDays('2027-06-10', [1000, 1000]), DATE, pricing)).toBeNull();
  });
});

import { expect, test } from 'vitest';
import {
  createHour,
  createHours,
  createSeries,
  createSpan,
  OFF_PEAK_TARIFF,
  PARIS,
} from '../../../../../test/support/energy-fixtures.ts';
import { createSingleTariffPricing } from '../tariff/pricing.ts';
import { computeChangePct } from './comparison.ts';
import { deriveDays } from './derive.ts';
import { addMonths, getPeriod, getPeriodDates, toTimeRange, type PeriodUnit } from './periods.ts';
import type { MeterSeries } from './readings.ts';
import { computeRemainder, summarizePeriod } from './summary.ts';

const steadyLoad = createSeries('load', createHours('2027-01-01', '2028-01-01', 1000));
const dailyTotal = createSeries('grid', [createSpan('2027-01-12', '2027-01-13', 9000)]);

function summarizeSeries(unit: PeriodUnit, date: string, ...series: MeterSeries[]) {
  const period = getPeriod(unit, date);
  const dates = getPeriodDates(period);
  const days = deriveDays(series, PARIS, toTimeRange(dates, PARIS));
  const pricing = createSingleTariffPricing(OFF_PEAK_TARIFF, PARIS);
  return summarizePeriod(period, days, { pricing, timezone: PARIS, billedDates: dates });
}

test.each([
  ['2027-01-12', 24, 4.4],
  ['2027-03-28', 23, 4.25],
  ['2027-10-31', 25, 4.55],
])('%s has %i hours and costs %d', (date, hourCount, cost) => {
  const { buckets, bill } = summarizeSeries('day', date, steadyLoad);
  expect(buckets.map(({ totals }) => totals?.consumedWh)).toEqual(Array(hourCount).fill(1000));
  expect(bill?.cost).toBeCloseTo(cost, 9);
});

test.each([
  ['2027-03-15', 743_000],
  ['2027-10-15', 745_000],
])('the month of %s totals %i Wh', (date, consumedWh) => {
  expect(summarizeSeries('month', date, steadyLoad).totals.consumedWh).toBe(consumedWh);
});

test('a year has a bucket for each month', () => {
  const { buckets } = summarizeSeries('year', '2027-06-01', steadyLoad);
  expect(buckets.map(({ totals }) => totals?.hourCount)).toEqual([
    744, 672, 743, 720, 744, 720, 744, 744, 720, 745, 720, 744,
  ]);
});

test('a missing hour is a gap, and a measured zero is not', () => {
  const load = createSeries('load', [createHour('2027-01-12 00:00', 0)]);
  const { buckets } = summarizeSeries('day', '2027-01-12', load);
  expect(buckets.slice(0, 2)).toMatchObject([{ totals: { consumedWh: 0 } }, { totals: null }]);
});

test('a daily total counts in its day but fills no hour', () => {
  const { totals, buckets } = summarizeSeries('day', '2027-01-12', dailyTotal);
  expect(totals).toMatchObject({ consumedWh: 9000, spanConsumedWh: 9000 });
  expect(buckets.filter((bucket) => bucket.totals)).toEqual([]);
});

test('a daily total fills its bucket of the month', () => {
  const { buckets } = summarizeSeries('month', '2027-01-12', dailyTotal);
  expect(buckets[11]).toMatchObject({ date: '2027-01-12', totals: { consumedWh: 9000 } });
});

test('self-consumption nets each hour separately', () => {
  const load = createSeries('load', [
    createHour('2027-06-15 12:00', 500),
    createHour('2027-06-15 13:00', 3000),
    createHour('2027-06-15 23:00', 2000),
  ]);
  const solar = createSeries('solar', [
    createHour('2027-06-15 12:00', 2500),
    createHour('2027-06-15 13:00', 500),
  ]);
  expect(summarizeSeries('day', '2027-06-15', load, solar).totals).toMatchObject({
    exportedWh: 2000,
    selfConsumptionPct: expect.closeTo(33.33),
  });
});

test.each([
  [3000, { otherWh: 600, excessWh: 0 }],
  [2300, { otherWh: 0, excessWh: 100 }],
])('devices of 2,400 Wh in a home of %i Wh leave %j', (homeWh, expected) => {
  expect(computeRemainder(homeWh, [{ consumedWh: 2000 }, { consumedWh: 400 }])).toEqual(expected);
});

test.each([
  [744, 25],
  [300, null],
])(
  'against an earlier period of %i hours, the change in 720 hours is %s',
  (hourCount, expected) => {
    const current = { hourCount: 720, consumedWh: 500 };
    expect(computeChangePct(current, { hourCount, consumedWh: 400 })).toBe(expected);
  },
);

test('a year before 29 February is 28 February', () => {
  expect(addMonths('2028-02-29', -12)).toBe('2027-02-28');
});

import { describe, expect, test } from 'vitest';
import {
  createHour,
  createSeries,
  createSpan,
  OFF_PEAK_TARIFF,
  PARIS,
  TEMPO_TARIFF,
} from '../../../../../test/support/energy-fixtures.ts';
import { deriveDays } from '../energy/derive.ts';
import type { MeterSeries } from '../energy/readings.ts';
import { computeBill } from './bill.ts';
import { createSingleTariffPricing } from './pricing.ts';
import { tariffSchema } from './tariff.ts';

function computeSeriesBill(series: MeterSeries[], tariff: object, published = {}) {
  const pricing = createSingleTariffPricing(tariffSchema.parse(tariff), PARIS, published);
  return computeBill(deriveDays(series, PARIS), pricing);
}

test('an hour that a band edge cuts is split by minutes', () => {
  const load = createSeries('load', [
    createHour('2027-01-12 22:00', 2000),
    createHour('2027-01-12 23:00', 3000),
    createHour('2027-01-13 00:00', 3000),
    createHour('2027-01-13 06:00', 1000),
  ]);
  const tariff = { ...OFF_PEAK_TARIFF, offPeakStart: '22:30', offPeakEnd: '06:30' };
  expect(computeSeriesBill([load], tariff).cost).toBeCloseTo(1.425, 9);
});

test('a daily total is priced at the mean price of its day', () => {
  const grid = createSeries('grid', [createSpan('2027-01-12', '2027-01-13', 24_000)]);
  expect(computeSeriesBill([grid], OFF_PEAK_TARIFF).cost).toBeCloseTo(4.4, 9);
});

test('the bill takes off solar and export, and adds the standing charge', () => {
  const load = createSeries('load', [
    createHour('2027-06-15 12:00', 500),
    createHour('2027-06-15 13:00', 3000),
    createHour('2027-06-15 23:00', 2000),
  ]);
  const solar = createSeries('solar', [
    createHour('2027-06-15 12:00', 2500),
    createHour('2027-06-15 13:00', 500),
  ]);
  const tariff = { ...OFF_PEAK_TARIFF, standingChargePerDay: 0.6, exportPrice: 0.04 };

  expect(computeSeriesBill([load, solar], tariff)).toEqual({
    cost: expect.closeTo(1, 9),
    solarSaving: expect.closeTo(0.2, 9),
    exportIncome: expect.closeTo(0.08, 9),
    standingCharge: 0.6,
    total: expect.closeTo(1.32, 9),
    dayCount: 1,
    unpricedWh: 0,
  });
});

test.each([
  ['instant', 0.2 - 0.016],
  ['hourly', 0.12],
])('with %s netting, 1 kWh in and 0.4 kWh out in one hour cost %d', (netting, expected) => {
  const grid = createSeries('grid', [createHour('2027-06-15 12:00', 1000, 400)]);
  const tariff = { ...OFF_PEAK_TARIFF, exportPrice: 0.04, netting };
  expect(computeSeriesBill([grid], tariff).total).toBeCloseTo(expected, 9);
});

describe('day colours', () => {
  const coloursByDate = new Map([
    ['2027-01-11', 'blue'],
    ['2027-01-12', 'red'],
    ['2027-01-13', 'white'],
  ]);

  test('a colour lasts from 06:00 to 06:00', () => {
    const load = createSeries('load', [
      createHour('2027-01-12 05:00', 7000),
      createHour('2027-01-12 06:00', 1000),
      createHour('2027-01-12 22:00', 2000),
      createHour('2027-01-13 05:00', 3000),
      createHour('2027-01-13 06:00', 1000),
    ]);
    expect(computeSeriesBill([load], TEMPO_TARIFF, { coloursByDate }).cost).toBeCloseTo(2.6, 9);
  });

  test('energy on a day without a colour is flagged instead of priced', () => {
    const load = createSeries('load', [createHour('2027-01-14 12:00', 1000)]);
    const bill = computeSeriesBill([load], TEMPO_TARIFF, { coloursByDate });
    expect(bill).toMatchObject({ cost: 0, unpricedWh: 1000 });
  });
});

import { expect, it } from 'vitest';
import { buildWindow } from '../../../../../test/support/planner-fixtures.ts';
import { MINUTE_MS } from '../../durations.ts';
import { createSingleTariffPricing } from '../tariff/pricing.ts';
import { simpleTariffSchema } from '../tariff/tariff.ts';
import { buildPriceSeries } from './price-series.ts';

const tariff = simpleTariffSchema.parse({
  currency: 'EUR',
  pricePerKwh: 0.5,
  offPeakPrice: 0.25,
  offPeakStart: '00:30',
  offPeakEnd: '07:30',
});

it.each([
  { slotMinutes: 30, expected: [0.25, 0.5, 0.5, 0.5] },
  { slotMinutes: 60, expected: [0.375, 0.5] },
])('prices a change at 07:30 in slots of $slotMinutes minutes', ({ slotMinutes, expected }) => {
  const pricing = createSingleTariffPricing(tariff, 'UTC');
  const series = buildPriceSeries(pricing, buildWindow(0, 2), slotMinutes * MINUTE_MS);
  expect(series.importPrices).toEqual(expected);
});

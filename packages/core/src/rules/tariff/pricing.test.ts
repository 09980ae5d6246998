import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  OFF_PEAK_TARIFF,
  PARIS,
  toParisMs,
  toParisRange,
} from '../../../../../test/support/energy-fixtures.ts';
import { MINUTE_MS } from '../../durations.ts';
import { computeMean } from '../../numbers.ts';
import { isInTimeWindow, toLocalDateTime, toLocalTime } from '../time.ts';
import { listImplausibleAmounts } from './plausibility.ts';
import { createPricing, createSingleTariffPricing, type Pricing } from './pricing.ts';
import { simpleTariffSchema, tariffSchema } from './tariff.ts';

function createParisPricing(fields: object, published = {}) {
  const tariff = tariffSchema.parse({ currency: 'EUR', ...fields });
  return createSingleTariffPricing(tariff, PARIS, published);
}

function getImportPrice(pricing: Pricing, localDateTime: string) {
  return pricing.getRate(toParisMs(localDateTime)).importPrice;
}

describe('a simple tariff', () => {
  test.each([
    ['21:59', 0.2, 'peak'],
    ['22:00', 0.15, 'off-peak'],
    ['00:00', 0.15, 'off-peak'],
    ['06:00', 0.2, 'peak'],
  ])('at %s costs %d, %s', (time, importPrice, band) => {
    const rate = createParisPricing(OFF_PEAK_TARIFF).getRate(toParisMs(`2027-01-12 ${time}`));
    expect(rate).toMatchObject({ importPrice, band });
  });

  test('treats an off-peak price of zero as a price', () => {
    const pricing = createParisPricing({ ...OFF_PEAK_TARIFF, offPeakPrice: 0 });
    expect(getImportPrice(pricing, '2027-01-12 23:00')).toBe(0);
  });

  test('requires hours with an off-peak price', () => {
    const result = simpleTariffSchema.safeParse({ ...OFF_PEAK_TARIFF, offPeakEnd: null });
    expect(result.error?.issues).toMatchObject([{ path: ['offPeakEnd'], message: 'required' }]);
  });
});

describe('windows', () => {
  const pricing = createParisPricing({
    kind: 'windows',
    pricePerKwh: 0.25,
    windows: [
      { start: '17:00', end: '20:00', days: [1, 2, 3, 4, 5], months: [12, 1], pricePerKwh: 0.6 },
      { start: '22:00', end: '07:00', days: [5], pricePerKwh: 0.1 },
      { start: '00:00', end: '00:00', days: [6, 7], pricePerKwh: 0.18 },
    ],
  });

  test.each([
    ['a weekday evening in season', '2027-01-12 18:00', 0.6, 'peak'],
    ['a weekday evening out of season', '2027-06-15 18:00', 0.25, 'peak'],
    ['Saturday morning in a window that starts on Friday', '2027-01-16 06:00', 0.1, 'off-peak'],
    ['a whole weekend day', '2027-01-17 18:00', 0.18, 'off-peak'],
  ])('prices %s', (_name, localDateTime, importPrice, band) => {
    expect(pricing.getRate(toParisMs(localDateTime))).toMatchObject({ importPrice, band });
  });

  test('the base price is off-peak when every window is dearer', () => {
    const windows = [{ start: '17:00', end: '20:00', pricePerKwh: 0.6 }];
    const peakOnly = createParisPricing({ kind: 'windows', pricePerKwh: 0.25, windows });
    expect(peakOnly.getRate(toParisMs('2027-01-12 10:00')).band).toBe('off-peak');
  });

  test('the mean over a range equals the mean of its minutes, across clock changes', () => {
    const timeArbitrary = fc.integer({ min: 0, max: 1439 }).map(toLocalTime);
    const windowArbitrary = fc.record({
      start: timeArbitrary,
      end: timeArbitrary,
      days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      pricePerKwh: fc.integer({ min: -5, max: 50 }),
    });
    const property = fc.property(
      fc.array(windowArbitrary, { minLength: 1, maxLength: 4 }),
      fc.constantFrom('2027-03-27 20:07', '2027-10-30 20:00', '2027-01-12 11:30').map(toParisMs),
      fc.integer({ min: 1, max: 900 }),
      (windows, startMs, minuteCount) => {
        const minutePrices = Array.from({ length: minuteCount }, (_, minute) => {
          const local = toLocalDateTime(startMs + minute * MINUTE_MS, PARIS);
          return windows.find((window) => isInTimeWindow(window, local))?.pricePerKwh ?? 20;
        });
        const expected = computeMean(minutePrices);

        const { getMeanPrices } = createParisPricing({ kind: 'windows', pricePerKwh: 20, windows });
        const mean = getMeanPrices({ startMs, endMs: startMs + minuteCount * MINUTE_MS });
        expect(mean.importPrice).toBeCloseTo(expected, 9);
      },
    );
    fc.assert(property);
  });
});

describe('dynamic prices', () => {
  const importSlots = [
    { ...toParisRange('2027-01-12 10:00', '2027-01-12 10:30'), price: -0.1 },
    { ...toParisRange('2027-01-12 10:30', '2027-01-12 11:00'), price: 0.3 },
    { ...toParisRange('2027-01-12 11:30', '2027-01-12 12:00'), price: 0.4 },
  ];
  const exportSlots = [{ ...toParisRange('2027-01-12 10:00', '2027-01-12 11:00'), price: 0.05 }];
  const pricing = createParisPricing(
    { kind: 'dynamic', hasDynamicExport: true },
    { importSlots, exportSlots },
  );

  test('an hour costs the mean of its halves', () => {
    const mean = pricing.getMeanPrices(toParisRange('2027-01-12 10:00', '2027-01-12 11:00'));
    expect(mean).toMatchObject({ importPrice: expect.closeTo(0.1, 9), exportPrice: 0.05 });
  });

  test('an hour with a missing half has no price', () => {
    const mean = pricing.getMeanPrices(toParisRange('2027-01-12 11:00', '2027-01-12 12:00'));
    expect(mean).toMatchObject({ importPrice: null, exportPrice: null });
  });

  test.each([
    ['10:15', 'off-peak'],
    ['11:45', 'peak'],
    ['11:15', null],
  ])('the band at %s is %s', (time, band) => {
    expect(pricing.getRate(toParisMs(`2027-01-12 ${time}`)).band).toBe(band);
  });
});

describe('versions', () => {
  const createFlatTariff = (pricePerKwh: number) =>
    simpleTariffSchema.parse({ currency: 'EUR', pricePerKwh });
  const pricing = createPricing(
    [
      { validFrom: '2027-02-01', tariff: createFlatTariff(0.22) },
      { validFrom: '2027-01-08', tariff: createFlatTariff(0.2) },
    ],
    PARIS,
  );

  test('a new price starts at local midnight and leaves the past alone', () => {
    expect(getImportPrice(pricing, '2027-01-31 23:59')).toBe(0.2);
    expect(getImportPrice(pricing, '2027-02-01 00:00')).toBe(0.22);
  });

  test('the first version covers all earlier time', () => {
    expect(getImportPrice(pricing, '2016-06-01 12:00')).toBe(0.2);
  });

  test.each([
    [22, [22]],
    [-0.2, [-0.2]],
    [0.22, []],
    [0, []],
  ])('a price of %d asks to confirm %j', (pricePerKwh, expected) => {
    expect(listImplausibleAmounts(createFlatTariff(pricePerKwh))).toEqual(expected);
  });
});

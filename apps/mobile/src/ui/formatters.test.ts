import { DAY_MS, HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import { getFixedT } from 'i18next';
import { describe, expect, test } from 'vitest';
import { initI18n } from '../locales/i18n.ts';
import { createFormatters } from './formatters.ts';

initI18n('en');
const english = createFormatters('en-GB', 'Europe/Paris', getFixedT('en'));
const french = createFormatters('fr-FR', 'Europe/Paris', getFixedT('fr'));

const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

test.each([
  ['EUR', '€'],
  ['CHF', 'CHF'],
])('the symbol of %s is %s in both languages', (currency, expected) => {
  expect(english.formatCurrencySymbol(currency)).toBe(expected);
  expect(french.formatCurrencySymbol(currency)).toBe(expected);
});

describe('formatMoney', () => {
  test.each([
    [0.35 + 0.45 + 0.45 + 0.175, '€1.43'],
    [1.4249999999999998, '€1.43'],
    [1.4249, '€1.42'],
    [-1.005, '-€1.01'],
    [-0.001, '€0.00'],
  ])('rounds %d to %s', (amount, expected) => {
    expect(english.formatMoney(amount, 'EUR')).toBe(expected);
  });

  test('rounds once for a currency without decimals', () => {
    expect(english.formatMoney(10.496, 'JPY')).toBe('JP¥10');
  });

  test('follows the locale', () => {
    expect(normalizeSpaces(french.formatMoney(1147.85, 'EUR'))).toBe('1 147,85 €');
  });
});

test.each([
  [0, '0 kWh'],
  [1234, '1.23 kWh'],
  [19_568, '19.6 kWh'],
  [6_094_221, '6,094 kWh'],
])('formatEnergy shows %d Wh as %s', (energyWh, expected) => {
  expect(normalizeSpaces(english.formatEnergy(energyWh))).toBe(expected);
});

test("formatDateTime uses the home's time zone", () => {
  expect(english.formatDateTime('2027-08-09T23:30:00Z', 'dayMonth')).toBe('10 Aug, 01:30');
});

test('formatWeekday counts from Monday', () => {
  expect([1, 7].map((weekday) => french.formatWeekday(weekday))).toEqual(['lundi', 'dimanche']);
});

test.each([
  [0, '0 s'],
  [90_000, '1 min 30 s'],
  [90 * MINUTE_MS, '1 h 30 min'],
])('formatDuration shows %d ms as %s', (durationMs, expected) => {
  expect(normalizeSpaces(english.formatDuration(durationMs))).toBe(expected);
});

test.each([
  [-500, 'just now'],
  [61_000, '1 min ago'],
  [2.9 * HOUR_MS, '2 h ago'],
  [3 * DAY_MS, '3 days ago'],
])('formatAge shows %d ms as %s', (ageMs, expected) => {
  expect(normalizeSpaces(english.formatAge(ageMs))).toBe(expected);
});

test('formatList joins the last item with a conjunction', () => {
  expect(french.formatList(['Salon', 'Cuisine', 'Bureau'])).toBe('Salon, Cuisine et Bureau');
});

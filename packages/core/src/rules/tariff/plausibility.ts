import type { Tariff } from './tariff.ts';

/** About twice the highest retail price per kWh. Above it, cents were probably typed for units. */
const MAX_PLAUSIBLE_PRICES: Record<string, number> = {
  EUR: 1.5,
  GBP: 1.5,
  CHF: 1.5,
  USD: 1.5,
  CAD: 2,
  AUD: 2,
  NZD: 2,
  PLN: 6,
  DKK: 12,
  NOK: 15,
  SEK: 15,
  CZK: 35,
  INR: 50,
  JPY: 200,
};

/** A day's standing charge can be worth several kWh. */
const STANDING_CHARGE_FACTOR = 3;

export const CURRENCIES = Object.keys(MAX_PLAUSIBLE_PRICES);

function listImportPrices(tariff: Tariff): (number | null)[] {
  switch (tariff.kind) {
    case 'simple':
      return [tariff.pricePerKwh, tariff.offPeakPrice];
    case 'windows':
      return [tariff.pricePerKwh, ...tariff.windows.map((window) => window.pricePerKwh)];
    case 'colours':
      return Object.values(tariff.prices).flatMap((day) => [day.pricePerKwh, day.offPeakPrice]);
    case 'dynamic':
      return [];
  }
}

export function getMaxPlausiblePrice(currency: string): number {
  return MAX_PLAUSIBLE_PRICES[currency] ?? Infinity;
}

/** The amounts that are valid but probably mistyped, which the owner confirms before saving. */
export function listImplausibleAmounts(tariff: Tariff): number[] {
  const maxPrice = getMaxPlausiblePrice(tariff.currency);
  const amounts = [...listImportPrices(tariff), tariff.exportPrice]
    .filter((price) => price !== null)
    .filter((price) => price < 0 || price > maxPrice);
  if (tariff.standingChargePerDay > maxPrice * STANDING_CHARGE_FACTOR) {
    amounts.push(tariff.standingChargePerDay);
  }
  return amounts;
}

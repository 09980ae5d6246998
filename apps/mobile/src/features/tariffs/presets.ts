import { WEEKEND_DAYS, WORKDAYS } from '@home-energy/core/model/schedule';
import type { AgileRegion, Tariff } from '@home-energy/core/rules/tariff/tariff';

/** `Value` while it is being typed: a number or the region may still be empty. */
type Draft<Value> = Value extends number
  ? number | null
  : Value extends AgileRegion
    ? Value | ''
    : Value extends object
      ? { [Key in keyof Value]: Draft<Value[Key]> }
      : Value;

export type TariffDraft = Draft<Tariff>;

const NOVEMBER_TO_MARCH = [1, 2, 3, 11, 12];
const ALL_DAY = { start: '00:00', end: '00:00', pricePerKwh: null };
export const NIGHT_WINDOW = { start: '22:00', end: '06:00', pricePerKwh: null };
const OFF_PEAK_HOURS = { offPeakStart: NIGHT_WINDOW.start, offPeakEnd: NIGHT_WINDOW.end };
const EMPTY_PRICES = { pricePerKwh: null, offPeakPrice: null };

/** A preset gives a tariff its shape and never a price, since suppliers change those often. */
const PRESETS = {
  simple: { kind: 'simple', ...EMPTY_PRICES, ...OFF_PEAK_HOURS },
  windows: {
    kind: 'windows',
    pricePerKwh: null,
    windows: [{ start: '16:00', end: '20:00', days: WORKDAYS, pricePerKwh: null }, NIGHT_WINDOW],
  },
  weekend: {
    kind: 'windows',
    pricePerKwh: null,
    windows: [{ ...ALL_DAY, days: WEEKEND_DAYS }, NIGHT_WINDOW],
  },
  seasons: {
    kind: 'windows',
    pricePerKwh: null,
    windows: [
      { ...NIGHT_WINDOW, months: NOVEMBER_TO_MARCH },
      { ...ALL_DAY, months: NOVEMBER_TO_MARCH },
      NIGHT_WINDOW,
    ],
  },
  tempo: {
    kind: 'colours',
    currency: 'EUR',
    prices: { blue: EMPTY_PRICES, white: EMPTY_PRICES, red: EMPTY_PRICES },
    ...OFF_PEAK_HOURS,
    usesFeed: true,
  },
  agile: { kind: 'dynamic', currency: 'GBP', hasDynamicExport: false, agileRegion: '' },
  dynamic: { kind: 'dynamic', hasDynamicExport: false, agileRegion: null },
} satisfies Record<string, Partial<TariffDraft>>;

type PresetName = keyof typeof PRESETS;
export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

const CURRENCIES_BY_COUNTRY: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  CZ: 'CZK',
  DK: 'DKK',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  NO: 'NOK',
  NZ: 'NZD',
  PL: 'PLN',
  SE: 'SEK',
  US: 'USD',
};

/** A simple tariff without prices, in the currency of the grid zone's country. */
export function createEmptyTariff(gridZone: string | null): TariffDraft {
  return {
    ...PRESETS.simple,
    currency: CURRENCIES_BY_COUNTRY[gridZone?.slice(0, 2) ?? ''] ?? 'EUR',
    standingChargePerDay: 0,
    exportPrice: null,
    netting: 'instant',
  };
}

/** Keeps what every shape has in common. */
export function applyPreset(tariff: TariffDraft, name: PresetName): TariffDraft {
  const { currency, standingChargePerDay, exportPrice, netting } = tariff;
  return { currency, standingChargePerDay, exportPrice, netting, ...PRESETS[name] };
}

export function getPresetName(tariff: TariffDraft): PresetName {
  if (tariff.kind === 'colours') return 'tempo';
  return tariff.kind === 'dynamic' && tariff.agileRegion !== null ? 'agile' : tariff.kind;
}

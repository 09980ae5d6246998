import type { LocalDate, TimeRange } from '../time.ts';
import type { DayColour, TariffBand } from './tariff.ts';

export interface PriceSlot extends TimeRange {
  price: number;
}

/** What a file or a feed supplies. Slots are sorted by start and do not overlap. */
export interface PublishedPrices {
  coloursByDate?: ReadonlyMap<LocalDate, DayColour>;
  importSlots?: readonly PriceSlot[];
  exportSlots?: readonly PriceSlot[];
}

/** Prices per kWh that hold throughout a range. A null price is unknown. */
export interface Rate extends TimeRange {
  importPrice: number | null;
  /** Zero when export is not paid. */
  exportPrice: number | null;
  band: TariffBand | null;
}

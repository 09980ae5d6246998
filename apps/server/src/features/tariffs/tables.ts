import type { DayColour, Tariff } from '@home-energy/core/rules/tariff/tariff';
import type { LocalDate } from '@home-energy/core/rules/time';
import type { Generated } from 'kysely';
import type { JsonColumn } from '../../db/columns.ts';
import type { PriceDirection } from './feed-client.ts';

/** Minutes count from the start of the row's UTC day. */
export type PackedSlot = [startMinute: number, endMinute: number, price: number];

export interface TariffTables {
  tariffVersions: {
    id: Generated<string>;
    homeId: string;
    validFrom: LocalDate;
    tariff: JsonColumn<Tariff>;
    feedIds: string[];
  };
  /** A null `homeId` marks the rows of a feed, here and in `priceDays`. */
  dayColours: { homeId: string | null; date: LocalDate; colour: DayColour };
  priceDays: {
    homeId: string | null;
    agileRegion: string | null;
    direction: PriceDirection;
    utcDay: number;
    slots: JsonColumn<PackedSlot[]>;
  };
  feedPolls: { feedId: string; dueAt: string; historyFetchedAt: string | null };
}

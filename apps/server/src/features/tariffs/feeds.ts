import { AGILE_REGIONS, type Tariff } from '@home-energy/core/rules/tariff/tariff';
import type { TimeRange } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import type { PriceFeedSettings } from '../../runtime/runtime.ts';
import { writeColours } from './day-colours.ts';
import { fetchAgileSlots, fetchTempoColours, type PriceDirection } from './feed-client.ts';
import { writeSlots } from './price-slots.ts';

export interface Feed {
  id: string;
  isUsedBy(tariff: Tariff): boolean;
  /** Fetches and stores `range`, and returns whether anything changed. */
  update(db: Database, settings: PriceFeedSettings, range: TimeRange): Promise<boolean>;
}

const TEMPO_FEED: Feed = {
  id: 'tempo',
  isUsedBy: (tariff) => tariff.kind === 'colours' && tariff.usesFeed,
  async update(db, settings, range) {
    return writeColours(db, null, await fetchTempoColours(settings, range));
  },
};

function createAgileFeed(direction: PriceDirection, region: string): Feed {
  return {
    id: `agile-${direction}-${region}`,
    isUsedBy: (tariff) =>
      tariff.kind === 'dynamic' &&
      tariff.agileRegion === region &&
      (direction === 'import' || tariff.hasDynamicExport),
    async update(db, settings, range) {
      const slots = await fetchAgileSlots(settings, { direction, region }, range);
      return writeSlots(db, { homeId: null, agileRegion: region, direction }, slots);
    },
  };
}

export const FEEDS: readonly Feed[] = [
  TEMPO_FEED,
  ...AGILE_REGIONS.map((region) => createAgileFeed('import', region)),
  ...AGILE_REGIONS.map((region) => createAgileFeed('export', region)),
];

export function listFeedIds(tariff: Tariff): string[] {
  return FEEDS.filter((feed) => feed.isUsedBy(tariff)).map((feed) => feed.id);
}

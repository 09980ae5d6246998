import { localDateSchema } from '@home-energy/core/model/fields';
import type { PriceSlot } from '@home-energy/core/rules/tariff/rates';
import { DAY_COLOURS, priceSchema, type DayColour } from '@home-energy/core/rules/tariff/tariff';
import { toTimestamp, type LocalDate, type TimeRange } from '@home-energy/core/rules/time';
import { sortByStart } from '@home-energy/core/rules/time-ranges';
import * as z from 'zod';
import { fetchFeed } from '../../runtime/fetch-feed.ts';
import type { PriceFeedSettings } from '../../runtime/runtime.ts';

/** The largest page that Octopus serves. */
const AGILE_PAGE_SIZE = 1500;
const MAX_AGILE_PAGES = 100;
const PENCE_PER_POUND = 100;
const SEPTEMBER_INDEX = 8;

export type PriceDirection = 'import' | 'export';

/** `codeJour` is 0 until the colour is announced, then 1 for blue, 2 for white and 3 for red. */
const tempoDaysSchema = z.array(
  z.object({ dateJour: localDateSchema, codeJour: z.int().min(0).max(3) }),
);

const instantSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const agilePageSchema = z.object({
  next: z.string().nullable(),
  results: z.array(
    z.object({ value_inc_vat: priceSchema, valid_from: instantSchema, valid_to: instantSchema }),
  ),
});

async function fetchJson<Body>(url: string, schema: z.ZodType<Body>): Promise<Body> {
  // Without this header, the Tempo service answers in JSON-LD.
  const { bytes } = await fetchFeed(url, { accept: 'application/json' });
  return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}

/** A Tempo season runs from 1 September to 31 August. */
function getSeasonStartYear(instantMs: number): number {
  const date = new Date(instantMs);
  return date.getUTCFullYear() - (date.getUTCMonth() < SEPTEMBER_INDEX ? 1 : 0);
}

/** The announced colours of every season that overlaps `range`, from api-couleur-tempo.fr. */
export async function fetchTempoColours({ tempoUrl }: PriceFeedSettings, range: TimeRange) {
  const coloursByDate = new Map<LocalDate, DayColour>();
  const lastYear = getSeasonStartYear(range.endMs);
  for (let year = getSeasonStartYear(range.startMs); year <= lastYear; year++) {
    const url = `${tempoUrl}/api/joursTempo?periode=${year}-${year + 1}`;
    for (const { dateJour, codeJour } of await fetchJson(url, tempoDaysSchema)) {
      const colour = DAY_COLOURS[codeJour - 1];
      if (colour) coloursByDate.set(dateJour, colour);
    }
  }
  return coloursByDate;
}

/** The published Octopus Agile prices within `range`, in pounds with VAT, oldest first. */
export async function fetchAgileSlots(
  { octopusUrl, agileProductCodes }: PriceFeedSettings,
  { direction, region }: { direction: PriceDirection; region: string },
  range: TimeRange,
): Promise<PriceSlot[]> {
  const productCode = agileProductCodes[direction];
  const tariffUrl = `${octopusUrl}/v1/products/${productCode}/electricity-tariffs/E-1R-${productCode}-${region}`;
  // Pages are newest first, so a price published meanwhile repeats rows on the next page.
  const slotsByStartMs = new Map<number, PriceSlot>();

  // Pages are requested by number, so that a reply cannot send the server to another address.
  for (let pageNumber = 1; pageNumber <= MAX_AGILE_PAGES; pageNumber++) {
    const query = new URLSearchParams({
      period_from: toTimestamp(range.startMs),
      period_to: toTimestamp(range.endMs),
      page_size: String(AGILE_PAGE_SIZE),
      page: String(pageNumber),
    });
    const url = `${tariffUrl}/standard-unit-rates/?${query.toString()}`;
    const page = await fetchJson(url, agilePageSchema);
    for (const { valid_from: startMs, valid_to: endMs, value_inc_vat: pence } of page.results) {
      slotsByStartMs.set(startMs, { startMs, endMs, price: pence / PENCE_PER_POUND });
    }
    if (page.next === null) return sortByStart(slotsByStartMs.values());
  }
  throw new Error(`${tariffUrl} has more than ${MAX_AGILE_PAGES} pages`);
}

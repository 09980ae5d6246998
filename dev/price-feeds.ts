import { MINUTE_MS } from '@home-energy/core/durations';
import { addDays, getWeekday, toTimestamp, type LocalDate } from '@home-energy/core/rules/time';
import type { PriceFeedSettings } from '@home-energy/server/runtime/runtime';
import { fastify } from 'fastify';
import * as z from 'zod';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const TEMPO_CODES = { blue: 1, white: 2, red: 3 };
const WINTER_MONTHS = [11, 12, 1, 2, 3];
/** From Monday. Gives about 22 red and 43 white days a season, as the real tariff has. */
const WINTER_WEEK_COLOURS = ['white', 'red', 'white', 'blue', 'blue', 'blue', 'blue'] as const;
const AGILE_PRODUCT_CODES = { import: 'AGILE-IMPORT', export: 'AGILE-EXPORT' };
const EXPORT_PRICE_RATIO = 0.5;

const tempoQuerySchema = z.object({ periode: z.string().regex(/^\d{4}-\d{4}$/) });
const agileParamsSchema = z.object({ productCode: z.string() });
const agileQuerySchema = z.object({
  period_from: z.iso.datetime(),
  period_to: z.iso.datetime(),
  page: z.coerce.number(),
  page_size: z.coerce.number(),
});

function getTempoCode(date: LocalDate): number {
  const isWinter = WINTER_MONTHS.includes(new Date(date).getUTCMonth() + 1);
  const winterColour = isWinter ? WINTER_WEEK_COLOURS[getWeekday(date) - 1] : undefined;
  return TEMPO_CODES[winterColour ?? 'blue'];
}

/** A season runs from 1 September of `startYear` to 31 August. */
function listTempoDays(startYear: number) {
  const days = [];
  for (let date = `${startYear}-09-01`; date < `${startYear + 1}-09-01`; date = addDays(date, 1)) {
    days.push({ dateJour: date, codeJour: getTempoCode(date) });
  }
  return days;
}

function getAgileImportPence(startMs: number): number {
  const hour = new Date(startMs).getUTCHours();
  if (hour < 6) return 12;
  return hour >= 16 && hour < 19 ? 36 : 22;
}

function listAgileRates(productCode: string, fromMs: number, toMs: number) {
  const priceRatio = productCode === AGILE_PRODUCT_CODES.export ? EXPORT_PRICE_RATIO : 1;
  const rates = [];
  for (let startMs = fromMs - (fromMs % HALF_HOUR_MS); startMs < toMs; startMs += HALF_HOUR_MS) {
    rates.push({
      value_inc_vat: getAgileImportPence(startMs) * priceRatio,
      valid_from: toTimestamp(startMs),
      valid_to: toTimestamp(startMs + HALF_HOUR_MS),
    });
  }
  return rates;
}

/** Serves invented Tempo colours and Agile prices on `host`, in the formats of the real feeds. */
export async function startPriceFeeds(host: string) {
  const server = fastify();
  server.get('/api/joursTempo', (request) => {
    const { periode } = tempoQuerySchema.parse(request.query);
    return listTempoDays(Number.parseInt(periode));
  });
  server.get(
    '/v1/products/:productCode/electricity-tariffs/:tariffCode/standard-unit-rates/',
    (request) => {
      const { productCode } = agileParamsSchema.parse(request.params);
      const query = agileQuerySchema.parse(request.query);
      const periodEndMs = Date.parse(query.period_to);
      const pageDurationMs = query.page_size * HALF_HOUR_MS;
      const pageStartMs = Date.parse(query.period_from) + (query.page - 1) * pageDurationMs;
      const pageEndMs = Math.min(pageStartMs + pageDurationMs, periodEndMs);
      return {
        next: pageEndMs < periodEndMs ? `?page=${query.page + 1}` : null,
        results: listAgileRates(productCode, pageStartMs, pageEndMs),
      };
    },
  );

  const url = await server.listen({ host, port: 0 });
  const settings: PriceFeedSettings = {
    tempoUrl: url,
    octopusUrl: url,
    agileProductCodes: AGILE_PRODUCT_CODES,
  };
  return { settings, stop: () => server.close() };
}

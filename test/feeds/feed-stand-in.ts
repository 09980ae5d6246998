import { createServer } from 'node:http';
import { MINUTE_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { listenOnLoopback, LOOPBACK_HOST } from '../gateways/loopback.ts';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const MAX_PAGE_SIZE = 1500;
const UNIT_RATES_PATH =
  /^\/v1\/products\/([\w-]+)\/electricity-tariffs\/(E-1R-\1-[A-P])\/standard-unit-rates\/$/;

function getTempoSeason(date: string): string {
  const startYear = Number(date.slice(0, 4)) - (date.slice(5) < '09-01' ? 1 : 0);
  return `${startYear}-${startYear + 1}`;
}

/** Serves the Tempo colours and the Octopus unit rates as their documentation describes them. */
export async function startFeedStandIn() {
  const tempoCodesByDate = new Map<string, number>();
  const agileRates: { tariffCode: string; startMs: number; pence: number }[] = [];
  const requests: URL[] = [];
  const faults: { status: number; body: string }[] = [];

  function listTempoDays({ searchParams }: URL) {
    return [...tempoCodesByDate]
      .map(([dateJour, codeJour]) => ({ dateJour, codeJour, periode: getTempoSeason(dateJour) }))
      .filter(({ periode }) => periode === searchParams.get('periode'));
  }

  function getUnitRatePage(url: URL, tariffCode: string) {
    const query = Object.fromEntries(url.searchParams);
    const pageSize = Math.min(MAX_PAGE_SIZE, Number(query.page_size ?? 100));
    const pageNumber = Number(query.page ?? 1);
    const rates = agileRates
      .filter((rate) => rate.tariffCode === tariffCode)
      .filter(({ startMs }) => startMs + HALF_HOUR_MS > Date.parse(query.period_from))
      .filter(({ startMs }) => startMs < Date.parse(query.period_to))
      .sort((a, b) => b.startMs - a.startMs);
    const nextUrl = new URL(url);
    nextUrl.searchParams.set('page', String(pageNumber + 1));
    return {
      count: rates.length,
      next: pageNumber * pageSize < rates.length ? nextUrl.href : null,
      results: rates.slice((pageNumber - 1) * pageSize, pageNumber * pageSize).map((rate) => ({
        value_exc_vat: rate.pence / 1.05,
        value_inc_vat: rate.pence,
        valid_from: toTimestamp(rate.startMs).replace('.000', ''),
        valid_to: toTimestamp(rate.startMs + HALF_HOUR_MS).replace('.000', ''),
        payment_method: null,
      })),
    };
  }

  function buildReply(url: URL) {
    const tariffCode = UNIT_RATES_PATH.exec(url.pathname)?.[2];
    if (tariffCode) return { status: 200, body: JSON.stringify(getUnitRatePage(url, tariffCode)) };
    if (url.pathname !== '/api/joursTempo') return { status: 404, body: '{"detail":"Not found."}' };
    return { status: 200, body: JSON.stringify(listTempoDays(url)) };
  }

  const server = createServer((request, response) => {
    const url = new URL(request.url!, `http://${request.headers.host}`);
    requests.push(url);
    const { status, body } = faults.shift() ?? buildReply(url);
    response.writeHead(status, { 'content-type': 'application/json' }).end(body);
  });

  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
    requests,
    publishTempoCode: (date: string, code: number) => tempoCodesByDate.set(date, code),
    /** Publishes one price for every half-hour between two timestamps. */
    publishAgileRates(tariffCode: string, start: string, end: string, pence: number) {
      for (let startMs = Date.parse(start); startMs < Date.parse(end); startMs += HALF_HOUR_MS) {
        agileRates.push({ tariffCode, startMs, pence });
      }
    },
    failNextRequest: (status: number, body: string) => faults.push({ status, body }),
  };
}

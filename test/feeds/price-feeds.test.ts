import { getEnergyReport } from '@home-energy/core/api/energy';
import { createComparedTariff, deleteComparedTariff } from '@home-energy/core/api/savings';
import { createTariffVersion, listTariffVersions } from '@home-energy/core/api/tariffs';
import { toTimestamp } from '@home-energy/core/rules/time';
import {
  FEED_POLL_INTERVAL_MS,
  HISTORY_FETCH_INTERVAL_MS,
} from '@home-energy/server/features/tariffs/feed-poller';
import { describe, expect, onTestFinished, test } from 'vitest';
import { TEMPO_TARIFF } from '../support/energy-fixtures.ts';
import { createTestHome } from '../support/test-home.ts';
import { startTestServer } from '../support/test-server.ts';
import { startFeedStandIn } from './feed-stand-in.ts';

const TEMPO = { ...TEMPO_TARIFF, usesFeed: true };
const AGILE = { kind: 'dynamic', currency: 'GBP', agileRegion: 'C' };
const IMPORT_CODE = 'E-1R-AGILE-IN-C';

/** The server's clock starts on 12 January 2027 at 11:00 UTC. */
async function startSystem() {
  const feeds = await startFeedStandIn();
  const agileProductCodes = { import: 'AGILE-IN', export: 'AGILE-OUT' };
  const priceFeeds = { tempoUrl: feeds.url, octopusUrl: feeds.url, agileProductCodes };
  const server = await startTestServer({ settings: { priceFeeds } });
  onTestFinished(server.stop);

  async function addHome(tariff) {
    const { owner, params } = await createTestHome(server, { timezone: 'Europe/London' });
    await owner.call(createTariffVersion, { params, body: { validFrom: '2027-01-01', tariff } });
    await server.waitUntilIdle();
    return {
      readRate: async () => (await owner.call(listTariffVersions, { params })).currentRate,
      async readNoonPrice(date) {
        const report = await owner.call(getEnergyReport, { params, query: { unit: 'day', date } });
        return report.buckets[12].prices.importPrice;
      },
    };
  }

  const advanceBy = (durationMs) =>
    server.clock.jumpTo(toTimestamp(server.clock.nowMs() + durationMs));
  return { feeds, server, addHome, advanceBy };
}

test('nothing is fetched while no home has chosen a feed', async () => {
  const { feeds, addHome, advanceBy } = await startSystem();
  await addHome(TEMPO_TARIFF);
  await addHome({ ...AGILE, agileRegion: null });

  await advanceBy(FEED_POLL_INTERVAL_MS);

  expect(feeds.requests).toEqual([]);
});

test('a feed is polled for a compared tariff, until that is deleted', async () => {
  const { feeds, server, advanceBy } = await startSystem();
  const { owner, params } = await createTestHome(server);
  const body = { name: 'Agile', tariff: AGILE };
  const { id } = await owner.call(createComparedTariff, { params, body });
  await server.waitUntilIdle();
  expect(feeds.requests).toHaveLength(1);

  await owner.call(deleteComparedTariff, { params: { ...params, comparedTariffId: id } });
  await advanceBy(FEED_POLL_INTERVAL_MS);

  expect(feeds.requests).toHaveLength(1);
});

test('homes and server processes share one poll', async () => {
  const { feeds, server, addHome, advanceBy } = await startSystem();
  await server.addInstance();
  await addHome(AGILE);
  await addHome(AGILE);

  await advanceBy(FEED_POLL_INTERVAL_MS);

  expect(feeds.requests).toHaveLength(2);
});

test.each([
  ['an error status', 503, ''],
  ['a page that is not JSON', 200, '<html>'],
  ['JSON of another shape', 200, '{"results":[{"value_inc_vat":"free"}]}'],
])('a feed that answers with %s is tried again', async (_name, status, body) => {
  const { feeds, addHome, advanceBy } = await startSystem();
  feeds.publishAgileRates(IMPORT_CODE, '2027-01-12', '2027-01-13', 25);
  feeds.failNextRequest(status, body);
  const { readRate } = await addHome(AGILE);
  expect((await readRate()).importPrice).toBeNull();

  await advanceBy(FEED_POLL_INTERVAL_MS);

  expect((await readRate()).importPrice).toBe(0.25);
});

describe('Tempo', () => {
  test("tomorrow's colour is unknown until it is announced", async () => {
    const { feeds, addHome, advanceBy } = await startSystem();
    feeds.publishTempoCode('2027-01-12', 3);
    feeds.publishTempoCode('2027-01-13', 0);
    const { readRate } = await addHome(TEMPO);
    expect((await readRate()).colours).toEqual({ today: 'red', tomorrow: null });

    feeds.publishTempoCode('2027-01-13', 2);
    await advanceBy(FEED_POLL_INTERVAL_MS);

    expect((await readRate()).colours.tomorrow).toBe('white');
  });

  test('earlier seasons are fetched too', async () => {
    const { feeds, addHome } = await startSystem();
    feeds.publishTempoCode('2025-02-03', 3);

    const { readNoonPrice } = await addHome(TEMPO);

    expect(await readNoonPrice('2025-02-03')).toBe(0.7);
  });
});

describe('Agile', () => {
  test('every page is read, and pence become pounds', async () => {
    const { feeds, addHome } = await startSystem();
    feeds.publishAgileRates(IMPORT_CODE, '2026-11-01', '2027-01-13', -2.1);

    const { readNoonPrice } = await addHome(AGILE);

    expect(feeds.requests).toHaveLength(3);
    expect(await readNoonPrice('2026-11-01')).toBe(-0.021);
  });

  test('a day that was long missing is filled in once it is published', async () => {
    const { feeds, addHome, advanceBy } = await startSystem();
    feeds.publishAgileRates(IMPORT_CODE, '2026-12-02', '2027-01-13', 25);
    const { readNoonPrice } = await addHome(AGILE);
    expect(await readNoonPrice('2026-12-01')).toBeNull();

    feeds.publishAgileRates(IMPORT_CODE, '2026-12-01', '2026-12-02', 30);
    await advanceBy(HISTORY_FETCH_INTERVAL_MS);

    expect(await readNoonPrice('2026-12-01')).toBe(0.3);
  });

  test("a home does not get another region's prices", async () => {
    const { feeds, addHome } = await startSystem();
    feeds.publishAgileRates(IMPORT_CODE, '2027-01-12', '2027-01-13', 25);
    await addHome(AGILE);

    const { readRate } = await addHome({ ...AGILE, agileRegion: 'H' });

    expect((await readRate()).importPrice).toBeNull();
  });

  test('export prices are fetched for a home that sells at them', async () => {
    const { feeds, addHome } = await startSystem();

    await addHome({ ...AGILE, hasDynamicExport: true });

    expect(feeds.requests.at(-1).pathname).toContain('/E-1R-AGILE-OUT-C/');
  });
});

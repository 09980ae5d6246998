import { afterAll, describe, expect, test } from 'vitest';
import {
  createHour,
  createHours,
  OFF_PEAK_TARIFF,
} from '../../../../../test/support/energy-fixtures.ts';
import { createMeteredHome } from '../../../../../test/support/metered-home.ts';
import { startTestServer } from '../../../../../test/support/test-server.ts';

// The server's clock stands at noon on 12 January 2027, in Paris.
const server = await startTestServer();
afterAll(server.stop);

const createHome = () => createMeteredHome(server, { House: 'load' });

test('a new home has zero totals, no history and no bill', async () => {
  const { readReport } = await createHome();

  expect(await readReport('day', '2027-01-12')).toMatchObject({
    history: null,
    elapsedHourCount: 12,
    totals: { consumedWh: 0, producedWh: 0, selfConsumptionPct: null },
    bill: null,
    comparisons: [],
  });
});

test('the hours of a day carry their off-peak share, with or without readings', async () => {
  const { readReport, addTariff } = await createHome();
  await addTariff({ ...OFF_PEAK_TARIFF, offPeakEnd: '01:30' });

  const { buckets } = await readReport('day', '2027-01-12');

  expect(buckets.slice(0, 3).map(({ prices }) => prices.offPeakShare)).toEqual([1, 0.5, 0]);
});

test('a finished month is compared with the whole month before and a year earlier', async () => {
  const { sendMeasurements, readReport } = await createHome();
  await sendMeasurements({ House: createHours('2025-12-01', '2026-01-01', 100) });
  await sendMeasurements({ House: createHours('2026-11-01', '2027-01-01', 200) });

  expect((await readReport('month', '2026-12-25')).comparisons).toMatchObject([
    { kind: 'previous', startDate: '2026-11-01', totals: { consumedWh: 720 * 200 } },
    { kind: 'last-year', startDate: '2025-12-01', totals: { consumedWh: 744 * 100 } },
  ]);
});

test('today is compared with yesterday up to the same time', async () => {
  const { sendMeasurements, readReport } = await createHome();
  await sendMeasurements({ House: createHours('2027-01-11', '2027-01-12 12:00', 100) });

  const { comparisons } = await readReport('day', '2027-01-12');

  expect(comparisons).toMatchObject([{ totals: { hourCount: 12, consumedWh: 1200 } }]);
});

test('a month whose readings stop early is compared up to its last reading', async () => {
  const { sendMeasurements, readReport } = await createHome();
  await sendMeasurements({ House: createHours('2026-12-01', '2027-01-03', 100) });

  const { comparisons } = await readReport('month', '2027-01-12');

  expect(comparisons).toMatchObject([{ totals: { hourCount: 48 } }]);
});

test('refuses a date outside the supported years', async () => {
  const { readReport } = await createHome();

  await expect(readReport('year', '0001-01-01')).rejects.toMatchObject({ status: 400 });
});

describe('the standing charge', () => {
  /** It has readings on 5 and 20 November, and on 10 January. */
  async function createHomeWithGaps() {
    const home = await createHome();
    await home.addTariff({ ...OFF_PEAK_TARIFF, standingChargePerDay: 0.5 });
    const dates = ['2026-11-05', '2026-11-20', '2027-01-10'];
    await home.sendMeasurements({ House: dates.map((date) => createHour(date, 0)) });
    return home;
  }

  test.each([
    { days: 'every day from the first reading', unit: 'month', date: '2026-11-01', dayCount: 26 },
    { days: 'a month without readings', unit: 'year', date: '2026-01-01', dayCount: 26 + 31 },
    { days: 'no day after today', unit: 'month', date: '2027-01-01', dayCount: 12 },
    { days: 'no day before the first reading', unit: 'month', date: '2026-10-01', dayCount: 0 },
  ])('counts $days', async ({ unit, date, dayCount }) => {
    const { readReport } = await createHomeWithGaps();

    expect((await readReport(unit, date)).bill).toMatchObject({ dayCount, total: dayCount * 0.5 });
  });

  test('leaves a day without readings a gap in the chart', async () => {
    const { readReport } = await createHomeWithGaps();

    const { buckets } = await readReport('month', '2026-11-01');

    expect(buckets[5]).toMatchObject({ date: '2026-11-06', totals: null, bill: null });
  });

  test('counts as many days in the month that a running one is compared with', async () => {
    const { readReport, sendMeasurements } = await createHomeWithGaps();
    await sendMeasurements({ House: [createHour('2026-12-02', 0)] });

    const { comparisons } = await readReport('month', '2027-01-01');

    expect(comparisons).toMatchObject([{ bill: { dayCount: 12 } }]);
  });
});

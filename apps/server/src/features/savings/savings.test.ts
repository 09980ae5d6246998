import { randomUUID } from 'node:crypto';
import { saveFlexibleLoad } from '@home-energy/core/api/planner';
import * as api from '@home-energy/core/api/savings';
import type { LoadDefinition } from '@home-energy/core/model/flexible-load';
import { describe, expect, test } from 'vitest';
import {
  createSpan,
  OFF_PEAK_TARIFF,
  toParisMs,
} from '../../../../../test/support/energy-fixtures.ts';
import {
  buildDefinition,
  createDailyHours,
  createHeaterProfile,
} from '../../../../../test/support/load-fixtures.ts';
import { startSavingsHome } from '../../../../../test/support/savings-home.ts';
import { createTestHome } from '../../../../../test/support/test-home.ts';

const FLAT_TARIFF = { kind: 'simple', currency: 'EUR', pricePerKwh: 0.18 };

/** A 100 W base load, which costs 0.44 a day, and a heater that takes 4.8 kWh. */
async function startHome() {
  const home = await startSavingsHome();
  const { owner, params } = home;
  return {
    ...home,
    async sendDays(startDate: string, dayCount: number, heaterStartHour: number) {
      const getHeaterWh = createHeaterProfile(heaterStartHour);
      await home.sendMeasurements({
        House: createDailyHours(startDate, dayCount, (hour) => 100 + getHeaterWh(hour)),
        Heater: createDailyHours(startDate, dayCount, getHeaterWh),
      });
    },
    saveLoad: (overrides?: Partial<LoadDefinition>) =>
      owner.call(saveFlexibleLoad, {
        params: { ...params, deviceId: home.deviceIds.Heater },
        body: buildDefinition(overrides),
      }),
    addComparedTariff: (name: string, tariff: object) =>
      owner.call(api.createComparedTariff, { params, body: { name, tariff } }),
    readSavings: () => owner.call(api.getSavings, { params }),
    readComparison: () => owner.call(api.compareTariffs, { params }),
  };
}

test('a home without readings has no figures', async () => {
  const { readSavings } = await startHome();

  expect(await readSavings()).toMatchObject({ scheduling: null, alwaysOn: null, forecast: null });
});

test('the always-on load is priced for a year', async () => {
  const { sendDays, readSavings } = await startHome();
  await sendDays('2027-01-05', 7, 18);

  expect((await readSavings()).alwaysOn).toEqual({
    powerW: 100,
    risenFromW: null,
    costPerYear: expect.closeTo(0.44 * 365),
  });
});

describe('what scheduling saved', () => {
  async function moveHeater(earlierHour: number, scheduledHour: number) {
    const home = await startHome();
    await home.sendDays('2027-01-05', 7, earlierHour);
    await home.saveLoad();
    await home.reconnectAt(toParisMs('2027-01-15 12:00'));
    await home.sendDays('2027-01-13', 2, scheduledHour);
    return (await home.readSavings()).scheduling;
  }

  test('is measured against the hours before set-up', async () => {
    expect(await moveHeater(18, 22)).toMatchObject({
      dayCount: 2,
      amount: expect.closeTo(2 * 4.8 * 0.05),
      sharePct: expect.closeTo((100 * 0.24) / (0.44 + 0.96)),
      loads: [
        { usualStart: '18:00', baselineDates: { firstDate: '2027-01-05', lastDate: '2027-01-11' } },
      ],
    });
  });

  test('is negative for a loss', async () => {
    expect((await moveHeater(1, 18)).amount).toBeCloseTo(-0.48);
  });

  test('comes from the command log and the stated start for a load without a meter', async () => {
    const home = await startHome();
    await home.saveLoad({ hasContactor: true, usualStart: '21:00' });
    const hub = await home.reconnectAt(toParisMs('2027-01-14 12:00'));
    await home.sendDays('2027-01-13', 1, 1);
    // The thermostat cut out at 03:00.
    const switchings = Object.entries({ on: '01:00', off: '04:00' }).map(([command, time]) => ({
      requestId: randomUUID(),
      loadId: home.deviceIds.Heater,
      command,
      atMs: toParisMs(`2027-01-13 ${time}`),
      status: 'acked',
    }));
    await hub.sendAndFlush({ type: 'switchings', switchings });

    expect((await home.readSavings()).scheduling.loads).toMatchObject([
      { amount: expect.closeTo(2.4 * 0.05), isEstimated: true, baselineDates: null },
    ]);
  });
});

describe('the tariff comparison', () => {
  test('prices each tariff as lived and with scheduling', async () => {
    const home = await startHome();
    await home.sendDays('2027-01-02', 10, 18);
    await home.saveLoad();
    await home.addComparedTariff('Flat', FLAT_TARIFF);

    expect(await home.readComparison()).toMatchObject({
      dayCount: 10,
      results: [
        { name: 'Flat', livedTotal: expect.closeTo(12.96), scheduledTotal: expect.closeTo(12.96) },
        { name: null, livedTotal: expect.closeTo(14), scheduledTotal: expect.closeTo(11.6) },
      ],
    });
  });

  test.each([
    ['missing-prices', { kind: 'dynamic', currency: 'EUR' }],
    ['other-currency', { ...FLAT_TARIFF, currency: 'GBP' }],
  ])('ranks a tariff last for %s', async (exclusion, tariff) => {
    const home = await startHome();
    await home.sendDays('2027-01-02', 10, 18);
    await home.addComparedTariff('Offer', tariff);

    expect((await home.readComparison()).results).toMatchObject([{ name: null }, { exclusion }]);
  });

  test('is approximate when only daily totals are known', async () => {
    const home = await startHome();
    await home.sendMeasurements({ House: [createSpan('2027-01-02', '2027-01-09', 70_000)] });

    expect((await home.readComparison()).isApproximate).toBe(true);
  });

  test("does not let another home's tariff be edited", async () => {
    const home = await startHome();
    const { id: comparedTariffId } = await home.addComparedTariff('Flat', FLAT_TARIFF);
    const { owner, homeId } = await createTestHome(home.server);

    const update = owner.call(api.updateComparedTariff, {
      params: { homeId, comparedTariffId },
      body: { name: 'Mine', tariff: OFF_PEAK_TARIFF },
    });

    await expect(update).rejects.toMatchObject({ code: 'not-found' });
  });
});

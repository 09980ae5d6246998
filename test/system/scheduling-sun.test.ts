import { HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import { computeSum } from '@home-energy/core/numbers';
import { createSingleTariffPricing } from '@home-energy/core/rules/tariff/pricing';
import type { TimeRange } from '@home-energy/core/rules/time';
import { getOverlapMs } from '@home-energy/core/rules/time-ranges';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PARIS, toParisMs, toParisRange } from '../support/energy-fixtures.ts';
import { createDailyHours } from '../support/load-fixtures.ts';
import { SOLAR_TARIFF, startScheduledSystem } from '../support/scheduled-system.ts';

const BASE_W = 300;
const HEATER_W = 2400;
const DAY_START_MS = toParisMs('2027-06-15 07:00');
const DAYLIGHT_MINUTES = 12 * 60;

/** `minute` counts from 07:00. */
function getClearSkyW(minute: number): number {
  return Math.max(0, Math.round(3600 * Math.sin((Math.PI * minute) / DAYLIGHT_MINUTES)));
}

/** Spells of 1 to 20 minutes, two in three of them overcast. */
const cloudyWByMinute = fc
  .sample(fc.noBias(fc.integer({ min: 1, max: 20 })), { seed: 2, numRuns: 300 })
  .flatMap((minuteCount, index) => new Array(minuteCount).fill(index % 3 === 0 ? 1 : 0.15))
  .slice(0, 24 * 60)
  .map((clearness, minute) => Math.round(clearness * getClearSkyW(minute)));

/** The cloudy day's bill with instant netting. */
function computeCloudyBill(heaterRuns: TimeRange[]): number {
  const pricing = createSingleTariffPricing(SOLAR_TARIFF, PARIS);
  const costs = cloudyWByMinute.map((solarW, minute) => {
    const startMs = DAY_START_MS + minute * MINUTE_MS;
    const range = { startMs, endMs: startMs + MINUTE_MS };
    const { importPrice, exportPrice } = pricing.getRate(startMs);
    const getCost = (gridW: number, durationMs: number) =>
      (gridW / 1000) * (durationMs / HOUR_MS) * (gridW > 0 ? importPrice : exportPrice);
    const onMs = computeSum(heaterRuns.map((run) => getOverlapMs(run, range)));
    return getCost(BASE_W + HEATER_W - solarW, onMs) + getCost(BASE_W - solarW, MINUTE_MS - onMs);
  });
  return computeSum(costs);
}

function listSunnyHistory() {
  const hours = createDailyHours('2027-06-01', 14, (hour) => getClearSkyW((hour - 6.5) * 60));
  return hours.flatMap(({ inWh: solarWh, startMs, endMs }) => [
    { deviceName: 'Solar', startMs, endMs, inWh: solarWh },
    {
      deviceName: 'Grid',
      startMs,
      endMs,
      inWh: Math.max(0, BASE_W - solarWh),
      outWh: Math.max(0, solarWh - BASE_W),
    },
  ]);
}

it('meets the need on a cloudy day, without chatter and for less than a night timer', async () => {
  const system = await startScheduledSystem('2027-06-15 07:00');
  await system.hub.uploadHistory(listSunnyHistory());
  await system.saveLoad({ requiredKwh: 7.2 });

  for (const solarW of cloudyWByMinute.slice(0, DAYLIGHT_MINUTES + 1)) {
    system.equipment.setAmbientPower({ solarW });
    await system.clock.advanceBy(MINUTE_MS);
  }
  await system.advanceTo('2027-06-16 07:00');

  const runs = system.listRelayRuns();
  const onTimesMs = runs.map(({ startMs, endMs }) => endMs - startMs);
  const offTimesMs = runs.slice(1).map(({ startMs }, index) => startMs - runs[index].endMs);
  const nightTimerRun = toParisRange('2027-06-15 22:00', '2027-06-16 01:00');
  expect.soft(system.sumRunMinutes()).toBeGreaterThanOrEqual(180);
  expect.soft(system.sumRunMinutes()).toBeLessThan(190);
  expect.soft(runs.length).toBeLessThanOrEqual(12);
  expect.soft(Math.min(...onTimesMs)).toBeGreaterThanOrEqual(10 * MINUTE_MS);
  expect.soft(Math.min(...offTimesMs)).toBeGreaterThanOrEqual(5 * MINUTE_MS);
  expect.soft(computeCloudyBill(runs)).toBeLessThan(computeCloudyBill([nightTimerRun]));
});

it.each([
  { wiring: 'a metering plug', hasContactor: false },
  { wiring: 'a contactor', hasContactor: true },
])('keeps a heater on $wiring running when it uses up the surplus', async ({ hasContactor }) => {
  const system = await startScheduledSystem('2027-06-15 12:00');
  await system.saveLoad({ hasContactor });

  system.equipment.setAmbientPower({ solarW: 2800 });
  await system.advanceTo('2027-06-15 13:30');

  expect(system.listSwitches()).toEqual(['12:02 on']);
});

it('leaves a 1 kW surplus alone, because instant netting would buy the other 1.4 kW', async () => {
  const tariff = { ...SOLAR_TARIFF, offPeakPrice: 0.1 };
  const system = await startScheduledSystem('2027-06-15 12:00', { tariff });
  system.equipment.setAmbientPower({ solarW: BASE_W + 1000 });
  await system.saveLoad();

  await system.advanceTo('2027-06-15 13:00');

  expect(system.listSwitches()).toEqual([]);
});

it("runs on the hour's earlier export with hourly netting", async () => {
  const tariff = { ...SOLAR_TARIFF, offPeakPrice: 0.1, netting: 'hourly' as const };
  const system = await startScheduledSystem('2027-06-15 12:00', { tariff });
  system.equipment.setAmbientPower({ solarW: BASE_W + 1000 });
  await system.saveLoad();

  await system.advanceTo('2027-06-15 15:00');

  // Three hours of 1 kW are 75 minutes of the heater.
  expect(system.sumRunMinutes()).toBeGreaterThan(65);
  expect(system.sumRunMinutes()).toBeLessThan(80);
});

it('plans again within minutes when the live meter disagrees', async () => {
  const system = await startScheduledSystem('2027-06-15 12:00');
  await system.saveLoad({ window: { start: '22:00', end: '07:00', days: [2] } });

  system.equipment.setAmbientPower({ solarW: 2000 });
  await system.advanceTo('2027-06-15 12:06');

  const { timeline } = await system.readScheduling();
  expect(timeline.slots[0].expectedProducedW).toBeGreaterThan(1000);
});

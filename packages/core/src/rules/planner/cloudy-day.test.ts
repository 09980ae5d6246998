import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildHistory,
  buildLoadSettings,
  buildNeed,
  buildPrices,
  buildWindow,
  createSimulatedHome,
  START_MS,
} from '../../../../../test/support/planner-fixtures.ts';
import { MINUTE_MS } from '../../durations.ts';
import { computeSum } from '../../numbers.ts';
import { buildHubPlan } from './build-hub-plan.ts';
import { planLoads } from './plan-loads.ts';
import { isPlanStale } from './replanning.ts';

// The day runs from 07:00 to 07:00, with off-peak hours from 22:00 to 06:00.
const MINUTES = Array.from({ length: 24 * 60 }, (_, minute) => minute);
const HOURS = MINUTES.slice(0, 24);
const OFF_PEAK_START_HOUR = 15;
const BASE_W = 300;
const REQUIRED_MINUTES = 180;

const prices = buildPrices(
  HOURS.map((hour) => (hour >= OFF_PEAK_START_HOUR && hour < 23 ? 0.1579 : 0.2065)),
);
const need = buildNeed({
  powerW: 2400,
  requiredWh: 7200,
  window: buildWindow(0, 24),
  minOnMs: 10 * MINUTE_MS,
});
const settings = buildLoadSettings(need);

function getClearSkyW(minute: number): number {
  return Math.max(0, 3600 * Math.sin((Math.PI * minute) / (12 * 60)));
}

const history = buildHistory({
  baseWh: HOURS.map(() => BASE_W),
  producedWh: HOURS.map((hour) => getClearSkyW(hour * 60 + 30)),
});

/** Spells of 1 to 20 minutes, two in three of them overcast. */
const clearnessByMinute = fc
  .sample(fc.noBias(fc.integer({ min: 1, max: 20 })), { seed: 1, numRuns: 300 })
  .flatMap((minuteCount, index) => new Array(minuteCount).fill(index % 3 === 0 ? 1 : 0.15));

function getProducedW(minute: number): number {
  return getClearSkyW(minute) * clearnessByMinute[minute];
}

function computeBill(gridWByMinute: number[]): number {
  return computeSum(
    gridWByMinute.map((gridW, minute) => {
      const hourlyPrices = gridW > 0 ? prices.importPrices : prices.exportPrices;
      return (gridW / 60 / 1000) * hourlyPrices[Math.floor(minute / 60)];
    }),
  );
}

function getNightTimerGridW(minute: number): number {
  const elapsedMinutes = minute - OFF_PEAK_START_HOUR * 60;
  const isOn = elapsedMinutes >= 0 && elapsedMinutes < REQUIRED_MINUTES;
  return BASE_W - getProducedW(minute) + (isOn ? need.powerW : 0);
}

function simulateDay(isConnected: boolean) {
  let plan = planLoads({ nowMs: START_MS, needs: [need], prices, history });
  const home = createSimulatedHome(buildHubPlan(plan, [settings]));
  let deliveredWh = 0;
  for (const minute of MINUTES) {
    const nowMs = START_MS + minute * MINUTE_MS;
    const live = { baseW: BASE_W, producedW: getProducedW(minute) };
    if (isConnected && isPlanStale(plan, nowMs, live)) {
      plan = planLoads({ nowMs, needs: [{ ...need, deliveredWh }], prices, history, live });
      home.plan = buildHubPlan(plan, [settings]);
    }
    home.runUntil(minute + 1, live.baseW - live.producedW);
    if (home.onLoadIds.has(need.loadId)) deliveredWh += need.powerW / 60;
  }
  return { switches: home.switches, deliveredWh, bill: computeBill(home.gridWByMinute) };
}

describe.each([
  { connection: 'with the server', isConnected: true },
  { connection: 'cut off from the server', isConnected: false },
])('a cloudy day after two sunny weeks, $connection', ({ isConnected }) => {
  const { switches, deliveredWh, bill } = simulateDay(isConnected);

  it('keeps the minimum on and off times', () => {
    for (const [index, [minute, , state]] of switches.slice(0, -1).entries()) {
      const dwellMs = (switches[index + 1][0] - minute) * MINUTE_MS;
      expect(dwellMs).toBeGreaterThanOrEqual(state === 'on' ? settings.minOnMs : settings.minOffMs);
    }
  });

  it('starts at most once per hour of daylight, on average', () => {
    expect(switches.filter(([, , state]) => state === 'on').length).toBeLessThanOrEqual(12);
  });

  it('meets the need, exceeding it by less than one minimum run', () => {
    expect(deliveredWh).toBeGreaterThanOrEqual(need.requiredWh);
    expect(deliveredWh).toBeLessThan(need.requiredWh + 400);
  });

  it('costs less than a night timer', () => {
    expect(bill).toBeLessThan(computeBill(MINUTES.map(getNightTimerGridW)));
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  OFF_PEAK_TARIFF,
  PARIS,
  toParisMs,
  toParisRange,
} from '../../../../../test/support/energy-fixtures.ts';
import { buildDefinition } from '../../../../../test/support/load-fixtures.ts';
import { HOUR_MS, MINUTE_MS } from '../../durations.ts';
import { LOAD_MODES, type LoadDefinition } from '../../model/flexible-load.ts';
import { createSingleTariffPricing } from '../tariff/pricing.ts';
import { toLocalTime } from '../time.ts';
import { hubPlanSchema } from './hub-plan.ts';
import { planHome, type HomeLoad, type HomePlanInput } from './plan-home.ts';
import { timelineSchema } from './timeline.ts';

function buildLoad(definition?: Partial<LoadDefinition>, index = 0): HomeLoad {
  return {
    deviceId: `00000000-0000-4000-8000-00000000000${index}`,
    name: `Load ${index}`,
    protocol: 'zigbee',
    address: `load-${index}`,
    definition: buildDefinition(definition),
    isMetered: true,
    baseline: null,
    status: null,
    runNow: null,
  };
}

function planHomeAt(time: string, overrides: Partial<HomePlanInput> = {}) {
  const result = planHome({
    nowMs: toParisMs(time),
    loads: [buildLoad()],
    calendar: { timezone: PARIS, away: null },
    pricing: createSingleTariffPricing(OFF_PEAK_TARIFF, PARIS),
    history: { startMs: 0, baseWh: [], producedWh: [] },
    live: undefined,
    meters: [],
    supplyLimitW: null,
    ...overrides,
  });
  const runsByLoad = result.timeline.loads.map(({ periods }) => periods.filter(({ isOn }) => isOn));
  return { ...result, runsByLoad };
}

describe('Away from 10 January until 18:00 on the 20th', () => {
  const away = {
    startDate: '2027-01-10',
    startTime: '09:00',
    returnDate: '2027-01-20',
    returnTime: '18:00',
    resumeBeforeMin: 0,
  };
  const calendar = { timezone: PARIS, away };

  it('still meets the last deadline before leaving', () => {
    expect(planHomeAt('2027-01-09 12:00', { calendar }).runsByLoad[0]).toMatchObject([
      toParisRange('2027-01-09 22:00', '2027-01-10 00:00'),
    ]);
  });

  it('is ready for a departure shortly before the deadline', () => {
    const earlyCalendar = { ...calendar, away: { ...away, startTime: '05:00' } };
    const { hubPlan } = planHomeAt('2027-01-09 12:00', { calendar: earlyCalendar });
    expect(hubPlan.loads[0].tasks).toMatchObject([{ endMs: toParisMs('2027-01-10 05:00') }]);
  });

  it('reheats a water heater before the return', () => {
    expect(planHomeAt('2027-01-19 19:00', { calendar }).runsByLoad[0][0]).toMatchObject(
      toParisRange('2027-01-20 15:00', '2027-01-20 17:00'),
    );
  });

  it('does not pause a load that runs while away', () => {
    const loads = [buildLoad({ runsWhileAway: true })];
    expect(planHomeAt('2027-01-12 07:00', { calendar, loads }).runsByLoad[0]).toHaveLength(1);
  });
});

it("plans only what the hub's report leaves to deliver", () => {
  const status = {
    isOn: true,
    reason: 'scheduled',
    progress: { deadlineMs: toParisMs('2027-01-13 07:00'), runMs: HOUR_MS },
    override: null,
    reportedAtMs: toParisMs('2027-01-12 22:00'),
  };
  const { runsByLoad } = planHomeAt('2027-01-12 22:30', { loads: [{ ...buildLoad(), status }] });
  expect(runsByLoad[0][0]).toMatchObject(toParisRange('2027-01-12 22:30', '2027-01-12 23:00'));
});

it('gives the first cheap hours to the higher priority when only one load fits', () => {
  const loads = [buildLoad({ priority: 'low', requiredKwh: 9.6 }), buildLoad({}, 1)];
  const { runsByLoad } = planHomeAt('2027-01-12 07:00', { loads, supplyLimitW: 3000 });
  expect(runsByLoad).toMatchObject([
    [toParisRange('2027-01-13 00:00', '2027-01-13 04:00')],
    [toParisRange('2027-01-12 22:00', '2027-01-13 00:00')],
  ]);
});

it("suggests a start when the sun covers a cycle's peak, not only its mean", () => {
  const dayWh = Array.from({ length: 24 }, (_value, hour) => ({ 9: 1000, 13: 2500 })[hour] ?? 0);
  const history = { startMs: toParisMs('2027-06-14'), baseWh: [], producedWh: dayWh };
  const loads = [buildLoad({ mode: 'suggestion', requiredKwh: 0.8, cycleMinutes: 60 })];
  expect(planHomeAt('2027-06-15 08:00', { history, loads }).runsByLoad[0]).toMatchObject([
    { ...toParisRange('2027-06-15 13:00', '2027-06-15 14:00'), reason: 'solar-surplus' },
  ]);
});

it('does not suggest the sun that a switched load will take', () => {
  const dayWh = Array.from({ length: 24 }, (_value, hour) => ({ 12: 2500, 14: 1800 })[hour] ?? 0);
  const history = { startMs: toParisMs('2027-06-14'), baseWh: [], producedWh: dayWh };
  const dishwasher = { mode: 'suggestion', requiredKwh: 0.8, cycleMinutes: 60 } as const;
  const loads = [buildLoad({ requiredKwh: 2.4 }), buildLoad(dishwasher, 1)];
  expect(planHomeAt('2027-06-15 07:00', { history, loads }).runsByLoad).toMatchObject([
    [toParisRange('2027-06-15 12:00', '2027-06-15 13:00')],
    [toParisRange('2027-06-15 14:00', '2027-06-15 15:00')],
  ]);
});

it('reports the energy that no longer fits before the deadline', () => {
  expect(planHomeAt('2027-01-12 06:00').timeline.loads[0].shortfall).toEqual({
    deadlineMs: toParisMs('2027-01-12 07:00'),
    energyWh: 2400,
  });
});

it("ends a load's plan before a window that the plan does not cover", () => {
  const window = { start: '13:00', end: '17:00', days: [1, 2, 3, 4, 5, 6, 7] };
  const { hubPlan } = planHomeAt('2027-01-12 12:00', {
    loads: [buildLoad(), buildLoad({ window }, 1)],
  });
  expect(hubPlan.loads.map(({ expiresAtMs }) => expiresAtMs)).toEqual([
    toParisMs('2027-01-14 07:00'),
    toParisMs('2027-01-13 12:00'),
  ]);
});

it('makes a valid plan for any load at any time around a clock change', () => {
  const timeArbitrary = fc.integer({ min: 0, max: 1439 }).map(toLocalTime);
  const definitionArbitrary = fc.record({
    mode: fc.constantFrom(...LOAD_MODES),
    requiredKwh: fc.integer({ min: 1, max: 400 }).map((tenths) => tenths / 10),
    window: fc.record({
      start: timeArbitrary,
      end: timeArbitrary,
      days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    }),
  });
  const scenarioArbitrary = fc.record({
    definition: definitionArbitrary,
    date: fc.constantFrom('2027-03-27', '2027-10-30'),
    minute: fc.integer({ min: 0, max: 48 * 60 }),
    overrides: fc.constantFrom({}, { pricing: null }),
  });
  fc.assert(
    fc.property(scenarioArbitrary, ({ definition, date, minute, overrides }) => {
      const nowMs = toParisMs(date) + minute * MINUTE_MS;
      const loads = [buildLoad(definition)];
      const { hubPlan, timeline } = planHomeAt(date, { ...overrides, nowMs, loads });
      expect(hubPlanSchema.safeParse(hubPlan).error).toBeUndefined();
      expect(timelineSchema.parse(timeline).slots).toHaveLength(48);
    }),
  );
});

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import { stepController } from '@home-energy/core/rules/planner/controller';
import {
  controllerStateSchema,
  INITIAL_CONTROLLER_STATE,
} from '@home-energy/core/rules/planner/controller-state';
import type { HubPlan, LoadSettings } from '@home-energy/core/rules/planner/hub-plan';
import { toLoadStatus } from '@home-energy/core/rules/planner/load-status';
import type {
  HourlyHistory,
  LoadNeed,
  PlanRequest,
  PriceSeries,
} from '@home-energy/core/rules/planner/types';

export const START_MS = Date.parse('2026-06-15T07:00:00Z');

export function toHourMs(hourIndex: number): number {
  return START_MS + hourIndex * HOUR_MS;
}

export function buildWindow(startHour: number, endHour: number) {
  return { startMs: toHourMs(startHour), endMs: toHourMs(endHour) };
}

export function buildPrices(importPrices: (number | null)[], exportPrice = 0.04): PriceSeries {
  return {
    startMs: START_MS,
    slotMs: HOUR_MS,
    importPrices,
    exportPrices: importPrices.map(() => exportPrice),
  };
}

/** Two weeks of identical days. Index 0 of each profile is the hour of `START_MS`. */
export function buildHistory(profile: { baseWh?: number[]; producedWh?: number[] }): HourlyHistory {
  const repeatDaily = (dayWh: number[] = []) =>
    Array.from({ length: 14 * 24 }, (_, index) => dayWh[index % 24] ?? 0);
  return {
    startMs: START_MS - 14 * DAY_MS,
    baseWh: repeatDaily(profile.baseWh),
    producedWh: repeatDaily(profile.producedWh),
  };
}

/** By default, one hour of a 2 kW heater within four hours. */
export function buildNeed(overrides: Partial<LoadNeed> = {}): LoadNeed {
  return {
    loadId: 'heater',
    powerW: 2000,
    interruptible: true,
    window: buildWindow(0, 4),
    requiredWh: 2000,
    deliveredWh: 0,
    minOnMs: 0,
    ...overrides,
  };
}

export function buildRequest(overrides: Partial<PlanRequest> = {}): PlanRequest {
  return {
    nowMs: START_MS,
    needs: [buildNeed()],
    prices: buildPrices([0.3, 0.2, 0.1, 0.25]),
    history: { startMs: START_MS, baseWh: [], producedWh: [] },
    ...overrides,
  };
}

export function buildLoadSettings(
  { loadId, powerW, interruptible }: LoadNeed,
  overrides: Partial<LoadSettings> = {},
): LoadSettings {
  return {
    loadId,
    powerW,
    interruptible,
    protocol: 'zigbee',
    address: loadId,
    isMetered: false,
    countsDrawnEnergy: false,
    priority: 0,
    minOnMs: 10 * MINUTE_MS,
    minOffMs: 5 * MINUTE_MS,
    restingState: 'off',
    runNow: null,
    ...overrides,
  };
}

/** Relays and a grid meter that the controller samples once a minute, from `START_MS`. */
export function createSimulatedHome(initialPlan: HubPlan) {
  const loads = initialPlan.loads.map(({ settings }) => settings);
  let state = INITIAL_CONTROLLER_STATE;
  const home = {
    plan: initialPlan as HubPlan | null,
    minute: 0,
    onLoadIds: new Set<string>(),
    /** What each relay's own meter reads. */
    meteredW: undefined as number | undefined,
    switches: [] as [minute: number, loadId: string, state: 'on' | 'off', reason: string][],
    gridWByMinute: [] as number[],
    /** `netW` is base consumption minus production, or null for a silent meter. */
    runUntil(endMinute: number, netW: number | null = 0) {
      for (; home.minute < endMinute; home.minute++) runMinute(netW);
    },
    getStatus: () => toLoadStatus(state.loads[0]),
    restartAt(minute: number) {
      state = controllerStateSchema.parse(JSON.parse(JSON.stringify(state)));
      home.minute = minute;
    },
  };

  function sumDrawW(): number {
    return loads
      .filter(({ loadId }) => home.onLoadIds.has(loadId))
      .reduce((totalW, { powerW }) => totalW + powerW, 0);
  }

  function runMinute(netW: number | null): void {
    const step = stepController(home.plan, state, {
      nowMs: START_MS + home.minute * MINUTE_MS,
      gridW: netW === null ? null : netW + sumDrawW(),
      relays: Object.fromEntries(
        loads.map(({ loadId }) => [
          loadId,
          { isOn: home.onLoadIds.has(loadId), powerW: home.meteredW },
        ]),
      ),
    });
    state = step.state;
    for (const { load, isOn, reason } of step.commands) {
      if (isOn) home.onLoadIds.add(load.loadId);
      else home.onLoadIds.delete(load.loadId);
      home.switches.push([home.minute, load.loadId, isOn ? 'on' : 'off', reason]);
    }
    home.gridWByMinute.push((netW ?? 0) + sumDrawW());
  }

  return home;
}

import type { FlexibleLoad } from '../../api/planner.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../durations.ts';
import type { DeviceAddress } from '../../model/device.ts';
import { getRequiredRunMs, getWindowLengthMs, LOAD_PRIORITIES } from '../../model/flexible-load.ts';
import { computeSum } from '../../numbers.ts';
import type { CalendarContext } from '../schedules/away.ts';
import type { Pricing } from '../tariff/pricing.ts';
import { getLocalHourStartMs, toLocalDateTime, type TimeRange } from '../time.ts';
import { buildHubPlan } from './build-hub-plan.ts';
import { createForecast, type Forecast } from './forecast.ts';
import type { HomeMeter, HubPlan, LoadSettings } from './hub-plan.ts';
import { deductOverride, findAwayPause, listLoadNeeds } from './load-needs.ts';
import type { Override } from './overrides.ts';
import { planLoads } from './plan-loads.ts';
import { buildPriceSeries } from './price-series.ts';
import { buildLoadTimeline, listTimelineSlots, type Timeline } from './timeline.ts';
import type { BasePower, HourlyHistory, LoadNeed, Plan, PlanRequest } from './types.ts';

/** Prices change on the half-hour. With hourly netting, a slot must be the hour that is netted. */
const SLOT_MS_BY_NETTING = { instant: 30 * MINUTE_MS, hourly: HOUR_MS };

export interface HomeLoad extends FlexibleLoad, DeviceAddress {
  /** The device's own meter measures the load. */
  isMetered: boolean;
  runNow: TimeRange | null;
}

export interface HomePlanInput {
  nowMs: number;
  loads: readonly HomeLoad[];
  calendar: CalendarContext;
  /** Null without a tariff, in which case only a surplus is cheaper than other energy. */
  pricing: Pricing | null;
  history: HourlyHistory;
  live: BasePower | undefined;
  meters: HomeMeter[];
  supplyLimitW: number | null;
}

/** False for a load that only gets a suggested start time. */
export function isSwitchedByHub({ definition }: Pick<FlexibleLoad, 'definition'>): boolean {
  return definition.mode !== 'suggestion';
}

export function findActiveOverride({ status }: FlexibleLoad, nowMs: number): Override | null {
  return status?.override && nowMs < status.override.endMs ? status.override : null;
}

/**
 * Lowest first: by the owner's priority, then by spare time in the window. The order does not change
 * as loads run, so that two of them do not swap places at each new plan.
 */
function sortByPriority(loads: readonly HomeLoad[]): HomeLoad[] {
  const getLevel = ({ definition }: HomeLoad) => LOAD_PRIORITIES.indexOf(definition.priority);
  const getSlackMs = ({ definition }: HomeLoad) =>
    getWindowLengthMs(definition.window) - getRequiredRunMs(definition);
  return [...loads].sort(
    (first, second) => getLevel(first) - getLevel(second) || getSlackMs(second) - getSlackMs(first),
  );
}

function toLoadSettings(load: HomeLoad, priority: number): LoadSettings {
  const { deviceId, protocol, address, isMetered, runNow, definition } = load;
  return {
    loadId: deviceId,
    protocol,
    address,
    isMetered,
    // A tank that draws nothing is hot, but a car that draws nothing may not be plugged in yet.
    countsDrawnEnergy: isMetered && definition.applianceType === 'car',
    runNow,
    powerW: definition.powerW,
    interruptible: definition.mode === 'interruptible',
    priority,
    minOnMs: definition.minOnMinutes * MINUTE_MS,
    minOffMs: definition.minOffMinutes * MINUTE_MS,
    restingState: definition.restingState,
  };
}

function buildRequest(input: HomePlanInput, needs: LoadNeed[]): PlanRequest {
  const { nowMs, pricing, history, live, supplyLimitW } = input;
  const { timezone } = input.calendar;
  const netting = pricing?.getTariff(toLocalDateTime(nowMs, timezone).date).netting ?? 'instant';
  const range = {
    startMs: getLocalHourStartMs(nowMs, timezone),
    endMs: Math.max(nowMs + DAY_MS, ...needs.map(({ window }) => window.endMs)),
  };
  const prices = buildPriceSeries(pricing, range, SLOT_MS_BY_NETTING[netting]);
  return { nowMs, needs, prices, history, live, netting, supplyLimitW: supplyLimitW ?? undefined };
}

/** The forecast with the runs of `plan` added to consumption. */
function addPlannedRuns(forecastSlot: Forecast, plan: Plan): Forecast {
  return (startMs) => {
    const forecast = forecastSlot(startMs);
    const index = plan.slots.findIndex((slot) => slot.startMs === startMs);
    const running = plan.schedules.filter(({ entries }) => (entries[index]?.energyWh ?? 0) > 0);
    const runningW = computeSum(running.map(({ need }) => need.powerW));
    return {
      ...forecast,
      expectedBaseW: forecast.expectedBaseW + runningW,
      netScenariosW: forecast.netScenariosW.map((scenarioW) => scenarioW + runningW),
    };
  };
}

/** Planned after the other loads, which must not wait for a run that nobody may start. */
function planSuggestions(input: HomePlanInput, switchedPlan: Plan): Plan {
  const { nowMs, loads, calendar } = input;
  const findNextNeed = (load: HomeLoad) =>
    listLoadNeeds(load, calendar, nowMs).find(
      ({ window }) => window.endMs - nowMs >= getRequiredRunMs(load.definition),
    );
  const needs = loads.flatMap((load) => (isSwitchedByHub(load) ? [] : (findNextNeed(load) ?? [])));
  const request = buildRequest(input, needs);
  return planLoads(request, addPlannedRuns(createForecast(request), switchedPlan));
}

function planSwitchedLoads(input: HomePlanInput) {
  const { nowMs, calendar, meters } = input;
  const loads = sortByPriority(input.loads.filter(isSwitchedByHub));
  const needs = loads.flatMap((load, priority) =>
    listLoadNeeds(load, calendar, nowMs).map((whole) => ({
      whole,
      remaining: deductOverride({ ...whole, priority }, findActiveOverride(load, nowMs), nowMs),
    })),
  );
  const remainingNeeds = needs.map(({ remaining }) => remaining);
  const request = buildRequest(input, remainingNeeds);
  const plan = planLoads(request);

  // The hub gets each whole window, so that it counts an override's run time towards the need.
  const schedules = plan.schedules.map((schedule, index) => ({
    ...schedule,
    need: needs[index]?.whole ?? schedule.need,
  }));
  const hubPlan = buildHubPlan({ ...plan, schedules }, loads.map(toLoadSettings), {
    meters,
    nettingOriginMs: request.netting === 'hourly' ? request.prices.startMs : null,
  });
  return { plan, hubPlan, slotMs: request.prices.slotMs };
}

/** One home's plan: as the planner made it, as its hub takes it, and as its apps show it. */
export function planHome(input: HomePlanInput): {
  plan: Plan;
  hubPlan: HubPlan;
  timeline: Timeline;
} {
  const { nowMs, loads, calendar, pricing } = input;
  const { plan, hubPlan, slotMs } = planSwitchedLoads(input);
  const suggestionPlan = loads.every(isSwitchedByHub) ? plan : planSuggestions(input, plan);
  const timeline = {
    createdAtMs: nowMs,
    currency: pricing?.currency ?? null,
    slots: listTimelineSlots(plan, slotMs),
    loads: loads.map((load) =>
      buildLoadTimeline(isSwitchedByHub(load) ? plan : suggestionPlan, load.deviceId, {
        override: findActiveOverride(load, nowMs),
        pause: findAwayPause(load.definition, calendar),
      }),
    ),
  };
  return { plan, hubPlan, timeline };
}

import { HOUR_MS, SECOND_MS } from '../../durations.ts';
import { computeSum } from '../../numbers.ts';
import { isInRange } from '../time-ranges.ts';
import {
  createLoadState,
  type ControllerState,
  type Decision,
  type LoadState,
  type RelaySample,
} from './controller-state.ts';
import { decideLoad, observeSurplus, type LoadContext } from './decide-load.ts';
import { getNettedGridW, updateHourBalance } from './hour-balance.ts';
import type { HubPlan, LoadSettings } from './hub-plan.ts';
import { observeRelay } from './observe-relay.ts';

/** Long enough for one start to show on the meter before the next is decided. */
const START_STAGGER_MS = 30 * SECOND_MS;
/** A shed load is restored only if it fits under this share of the supply limit. */
const RESTORE_LIMIT_RATIO = 0.95;
/** A clock that is further behind the plan's creation has lost the date, as after a power cut. */
const MAX_CLOCK_LAG_MS = HOUR_MS;

export interface ControllerSample {
  nowMs: number;
  /** Positive on import. Null without a recent reading. */
  gridW: number | null;
  /** An earlier step has seen this reading, so it may predate that step's commands. */
  isGridRepeated?: boolean;
  /** By `loadId`. An unreachable relay is left out. */
  relays: Readonly<Record<string, RelaySample>>;
}

export interface SwitchCommand extends Decision {
  load: LoadSettings;
}

interface ControllerStep {
  state: ControllerState;
  /** One per relay that is not as it should be, repeated at each step until it is. */
  commands: SwitchCommand[];
}

interface ControlledLoad extends LoadContext {
  drawW: number;
  /** This step's decision, where `state.decision` is the previous one. */
  decision: Decision;
}

function listPlannedLoads(plan: HubPlan | null, nowMs: number): HubPlan['loads'] {
  if (!plan || nowMs < plan.createdAtMs - MAX_CLOCK_LAG_MS) return [];
  return plan.loads.filter(({ expiresAtMs }) => nowMs < expiresAtMs);
}

/** The plan's loads and those that have left it but do not rest yet, highest priority first. */
function observeLoads(
  plan: HubPlan | null,
  previousStates: readonly LoadState[],
  { nowMs, relays }: ControllerSample,
): ControlledLoad[] {
  const plannedLoads = listPlannedLoads(plan, nowMs);
  const netting = plan?.nettingOriginMs ? 'hourly' : 'instant';
  const statesById = new Map(previousStates.map((state) => [state.settings.loadId, state]));
  for (const { settings } of plannedLoads) {
    const state =
      statesById.get(settings.loadId) ?? createLoadState(settings, relays[settings.loadId]);
    statesById.set(settings.loadId, { ...state, settings });
  }

  return [...statesById.values()]
    .sort((first, second) => second.settings.priority - first.settings.priority)
    .map((previous) => {
      const { loadId, powerW } = previous.settings;
      const relay = relays[loadId];
      const tasks = plannedLoads.find(({ settings }) => settings.loadId === loadId)?.tasks;
      const task = tasks?.find((candidate) => isInRange(candidate, nowMs));
      const state = observeRelay(previous, task, relay, nowMs);
      const drawW = relay?.isOn ? (relay.powerW ?? powerW) : 0;
      const isPlanned = tasks !== undefined;
      return { state, task, isPlanned, netting, drawW, decision: state.decision };
    });
}

function sumDrawW(loads: readonly ControlledLoad[]): number {
  return computeSum(loads.map((load) => load.drawW));
}

/** A load's surplus includes its own draw and what lower priorities take from the surplus. */
function decideLoads(loads: readonly ControlledLoad[], nowMs: number, gridW: number | null): void {
  for (const [index, load] of loads.entries()) {
    const yieldingLoads = loads
      .slice(index + 1)
      .filter(({ decision }) => decision.reason === 'surplus');
    const surplusW = gridW === null ? null : load.drawW + sumDrawW(yieldingLoads) - gridW;
    load.state = observeSurplus(load, surplusW, nowMs);
    load.decision = decideLoad(load, nowMs);
  }
}

function isSheddable({ state, decision, drawW }: ControlledLoad): boolean {
  return state.settings.interruptible && decision.isOn && drawW > 0;
}

/** Frees `excessW`, lowest priority first. Overrides and minimum on times do not prevent it. */
function shedLoads(loads: readonly ControlledLoad[], excessW: number): void {
  // The meter still includes the loads that are already being switched off.
  let remainingW = excessW - sumDrawW(loads.filter(({ decision }) => !decision.isOn));
  for (const load of loads.filter(isSheddable).reverse()) {
    if (remainingW <= 0) return;
    load.decision = { isOn: false, reason: 'supply-limit' };
    remainingW -= load.drawW;
  }
}

/** Lets through at most one start, and only one that fits. Returns the time of the last start. */
function admitStarts(
  loads: readonly ControlledLoad[],
  { nowMs, gridW }: ControllerSample,
  supplyLimitW: number,
  previousStartAtMs: number,
): number {
  let lastStartAtMs = previousStartAtMs;
  for (const [index, load] of loads.entries()) {
    const { decision: previous, settings, isObservedOn } = load.state;
    if (!load.decision.isOn || previous.isOn) continue;
    const limitW = supplyLimitW * (previous.reason === 'supply-limit' ? RESTORE_LIMIT_RATIO : 1);
    const excessW = (gridW ?? sumDrawW(loads)) + settings.powerW - limitW;
    if (isObservedOn === null || Math.abs(nowMs - lastStartAtMs) < START_STAGGER_MS) {
      load.decision = previous;
    } else if (excessW > 0) {
      load.decision = { isOn: false, reason: 'supply-limit' };
      const lowerLoads = loads.slice(index + 1);
      if (sumDrawW(lowerLoads.filter(isSheddable)) >= excessW) shedLoads(lowerLoads, excessW);
    } else {
      lastStartAtMs = nowMs;
    }
  }
  return lastStartAtMs;
}

/**
 * Carries out `plan` for one sample. Call it at each meter sample and at least once a minute, send
 * the commands, and pass the returned state to the next call.
 */
export function stepController(
  plan: HubPlan | null,
  previous: ControllerState,
  sample: ControllerSample,
): ControllerStep {
  const { nowMs, gridW } = sample;
  const supplyLimitW = plan?.supplyLimitW ?? Infinity;
  const nettingOriginMs = plan?.nettingOriginMs ?? null;
  const hourBalance =
    gridW === null || nettingOriginMs === null
      ? null
      : updateHourBalance(previous.hourBalance, nettingOriginMs, { nowMs, gridW });

  const loads = observeLoads(plan, previous.loads, sample);
  decideLoads(loads, nowMs, hourBalance ? getNettedGridW(hourBalance) : gridW);
  if (gridW !== null && !sample.isGridRepeated) shedLoads(loads, gridW - supplyLimitW);
  const lastStartAtMs = admitStarts(loads, sample, supplyLimitW, previous.lastStartAtMs);

  const commands = loads
    .filter(({ state, decision }) => state.isObservedOn === !decision.isOn)
    .map(({ state, decision }) => ({ load: state.settings, ...decision }));
  // A load that has reached its resting state is the household's again.
  const loadStates = loads
    .filter(
      ({ state, decision }) =>
        decision.reason !== 'resting' || state.isObservedOn !== decision.isOn,
    )
    .map(({ state, decision }) => ({
      ...state,
      decision,
      switchedAtMs: decision.isOn === state.decision.isOn ? state.switchedAtMs : nowMs,
    }));
  return { state: { version: 1, lastStartAtMs, hourBalance, loads: loadStates }, commands };
}

import type { Observation } from './readings.ts';

/** The part of a trigger's state that is stored. It is `unset` until the first known reading. */
export type TriggerPhase = 'unset' | 'armed' | 'fired';

export interface TriggerState {
  phase: TriggerPhase;
  /** Since when the readings have matched without a break, while the hold time runs. */
  matchedSinceMs: number | null;
  /** The readings were interrupted since they last failed to match, so no crossing was seen. */
  hasGap: boolean;
}

/** `catch-up` means that the change happened during an outage, at an unknown time. */
export type Firing = 'live' | 'catch-up';

interface TriggerTransition {
  state: TriggerState;
  firing: Firing | null;
}

/** The state after a restart, a reconnection or an unknown reading. */
export function restoreTriggerState(phase: TriggerPhase): TriggerState {
  return { phase, matchedSinceMs: null, hasGap: true };
}

function enterPhase(phase: TriggerPhase, firing: Firing | null = null): TriggerTransition {
  return { state: { phase, matchedSinceMs: null, hasGap: false }, firing };
}

/** A trigger fires once when its readings have matched for `holdMs`, then waits to be re-armed. */
export function advanceTrigger(
  state: TriggerState,
  observation: Observation,
  holdMs: number,
  nowMs: number,
): TriggerTransition {
  if (observation === 'unknown') return { state: restoreTriggerState(state.phase), firing: null };
  if (observation === 'clear') return enterPhase('armed');
  if (observation === 'margin') return enterPhase(state.phase === 'fired' ? 'fired' : 'armed');
  // A first reading that already matches is a baseline, not a change.
  if (state.phase !== 'armed') return enterPhase('fired');

  const matchedSinceMs = state.matchedSinceMs ?? nowMs;
  if (nowMs - matchedSinceMs < holdMs) return { state: { ...state, matchedSinceMs }, firing: null };
  return enterPhase('fired', state.hasGap ? 'catch-up' : 'live');
}

/** The phase of a new trigger whose first reading is `observation`. */
export function getBaselinePhase(observation: Observation): TriggerPhase {
  return advanceTrigger(restoreTriggerState('unset'), observation, 0, 0).state.phase;
}

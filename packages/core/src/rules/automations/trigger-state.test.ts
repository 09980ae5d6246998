import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../durations.ts';
import { advanceTrigger, restoreTriggerState } from './trigger-state.ts';
import { observeReadings } from './trigger-types.ts';

/** Feeds one observation a minute, and returns the firing of each minute that has one. */
function getFiringsByMinute(observations, { phase = 'unset', holdMs = 0 } = {}) {
  const firingsByMinute = {};
  let state = restoreTriggerState(phase);
  for (const [minute, observation] of observations.entries()) {
    const transition = advanceTrigger(state, observation, holdMs, minute * MINUTE_MS);
    if (transition.firing) firingsByMinute[minute] = transition.firing;
    state = transition.state;
  }
  return firingsByMinute;
}

describe('advanceTrigger', () => {
  it.each([
    ['fires once on a change', ['clear', 'match', 'match'], { 1: 'live' }],
    ['takes a first match as its baseline', ['match', 'match'], {}],
    ['fires again once cleared', ['match', 'clear', 'match'], { 2: 'live' }],
    ['is not re-armed within the margin', ['match', 'margin', 'match'], {}],
    ['is not re-armed by an unknown reading', ['match', 'unknown', 'match'], {}],
    ['catches up with a change during a gap', ['clear', 'unknown', 'match'], { 2: 'catch-up' }],
    [
      'fires live after a gap without change',
      ['clear', 'unknown', 'clear', 'match'],
      { 3: 'live' },
    ],
  ])('%s', (_label, observations, expected) => {
    expect(getFiringsByMinute(observations)).toEqual(expected);
  });

  it.each([
    ['fired', {}],
    ['armed', { 0: 'catch-up' }],
  ])('compares the first reading after a restart with the stored phase %s', (phase, expected) => {
    expect(getFiringsByMinute(['match'], { phase })).toEqual(expected);
  });

  it('fires only on crossings that hold, and re-arms past the margin', () => {
    const trigger = {
      type: 'power',
      quantity: 'load',
      comparison: 'above',
      thresholdW: 2000,
      marginPct: 10,
    };
    const loadsW = [
      1700, 2050, 1950, 2100, 2150, 2200, 1990, 2100, 2100, 2100, 1700, 2100, 2100, 2100,
    ];
    const observations = loadsW.map((loadW) => observeReadings(trigger, [], { power: { loadW } }));

    const firingsByMinute = getFiringsByMinute(observations, { holdMs: 2 * MINUTE_MS });

    expect(firingsByMinute).toEqual({ 5: 'live', 13: 'live' });
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../durations.ts';
import { advanceCounter, type CounterState } from './counter.ts';

/** Of a 3,680 W plug. */
function sumRisesWh(valuesWh: number[], intervalMs = 10 * MINUTE_MS): number {
  let state: CounterState | undefined;
  let totalWh = 0;
  for (const [index, valueWh] of valuesWh.entries()) {
    const step = advanceCounter(state, { valueWh, atMs: index * intervalMs, maxPowerW: 3680 });
    state = step.state;
    totalWh += step.riseWh ?? 0;
  }
  return totalWh;
}

describe('advanceCounter', () => {
  it.each([
    ['takes the first value as a baseline', [55_000], 0],
    ['ignores a brief zero', [55_000, 55_100, 0, 55_300], 300],
    [
      'ignores an old value that keeps returning',
      [116_700, 114_710, 117_400, 114_710, 117_500],
      800,
    ],
    ['ignores a spike', [2000, 2100, 2_200_000, 2300], 300],
    ['ignores a rise just beyond the rating', [2000, 3000, 2100], 100],
    ['books a rise at the full rating', [2000, 2613], 613],
    ['takes two low samples for no reset', [55_000, 10, 20], 0],
    ['takes three low samples for no reset when one falls', [55_000, 30, 20, 40], 0],
    ['books a reset from zero', [55_000, 55_100, 10, 60, 110, 160], 260],
    ['books a replacement meter from its first sample', [55_000, 30_000, 30_100, 30_200], 200],
    ['recovers from a baseline that was a brief zero', [0, 55_000, 55_100, 55_200, 55_300], 300],
    ['undoes a reset when the old count returns', [55_000, 0, 0, 0, 55_400, 55_500], 500],
  ])('%s', (_behaviour, valuesWh, expectedWh) => {
    expect(sumRisesWh(valuesWh)).toBe(expectedWh);
  });

  it.each([
    ['a false zero', [55_000, 0, 0, 0, 55_400], 400],
    ['a rollback to a saved value', [55_000, 54_000, 54_050, 54_120], 120],
  ])(
    'does not book the whole counter after %s in a long outage',
    (_fault, valuesWh, expectedWh) => {
      expect(sumRisesWh(valuesWh, DAY_MS)).toBe(expectedWh);
    },
  );

  it('books the hourly step of a counter that is repeated from a cache every 10 seconds', () => {
    expect(sumRisesWh([...Array(360).fill(55_000), 58_000], 10 * SECOND_MS)).toBe(3000);
  });

  it('ignores a spike after a month without change', () => {
    expect(sumRisesWh([...Array(30 * 144).fill(2000), 2_200_000, 2100])).toBe(100);
  });

  it('books the true total, whatever short glitches come between true samples', () => {
    const glitches = fc.array(fc.constantFrom(0, 9000, 4e9), { maxLength: 2 });

    fc.assert(
      fc.property(fc.array(fc.tuple(glitches, fc.nat(600))), (steps) => {
        let trueWh = 55_000;
        const valuesWh = steps.flatMap(([glitchesWh, riseWh]) => [
          ...glitchesWh,
          (trueWh += riseWh),
        ]);

        expect(sumRisesWh([55_000, ...valuesWh])).toBe(trueWh - 55_000);
      }),
    );
  });
});

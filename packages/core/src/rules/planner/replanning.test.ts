import { describe, expect, it } from 'vitest';
import { buildRequest, START_MS } from '../../../../../test/support/planner-fixtures.ts';
import { MINUTE_MS } from '../../durations.ts';
import { planLoads } from './plan-loads.ts';
import { isPlanStale } from './replanning.ts';

describe('isPlanStale', () => {
  const plan = planLoads(buildRequest({ live: { baseW: 300, producedW: 2000 } }));

  it.each([
    { minute: 30, producedW: 1800, expected: false },
    { minute: 30, producedW: 500, expected: true },
    { minute: 2, producedW: 500, expected: false },
    { minute: 60, producedW: 2000, expected: true },
  ])('is $expected at minute $minute with $producedW W', ({ minute, producedW, expected }) => {
    expect(isPlanStale(plan, START_MS + minute * MINUTE_MS, { baseW: 300, producedW })).toBe(
      expected,
    );
  });
});

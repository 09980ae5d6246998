import { describe, expect, it } from 'vitest';
import { buildRequest, START_MS } from '../../../../../test/support/planner-fixtures.ts';
import { MINUTE_MS } from '../../durations.ts';
import { planLoads } from './plan-loads.ts';
import { isPlanStale, listUpcomingWindows } from './replanning.ts';

describe('listUpcomingWindows', () => {
  const saturdayNoonMs = Date.parse('2026-03-28T11:00Z');

  it('keeps local deadlines across a clock change', () => {
    expect(
      listUpcomingWindows({ start: '07:00', end: '07:00' }, saturdayNoonMs, 'Europe/Paris'),
    ).toEqual([
      { startMs: Date.parse('2026-03-28T06:00Z'), endMs: Date.parse('2026-03-29T05:00Z') },
      { startMs: Date.parse('2026-03-29T05:00Z'), endMs: Date.parse('2026-03-30T05:00Z') },
    ]);
  });

  it('skips the weekdays on which the window does not open', () => {
    expect(
      listUpcomingWindows(
        { start: '18:00', end: '07:00', days: [1] },
        saturdayNoonMs,
        'Europe/Paris',
      ),
    ).toEqual([]);
  });
});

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

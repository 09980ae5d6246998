import { describe, expect, it } from 'vitest';
import { listUpcomingWindows } from './upcoming-windows.ts';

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

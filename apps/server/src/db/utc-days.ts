import { appendToGroup } from '@home-energy/core/append-to-group';
import { DAY_MS } from '@home-energy/core/durations';
import type { TimeRange } from '@home-energy/core/rules/time';

/** Days since 1970-01-01 UTC, which key the rows that pack one day of a time series. */
export function toUtcDay(instantMs: number): number {
  return Math.floor(instantMs / DAY_MS);
}

/** Groups ranges by the UTC day on which they start. */
export function groupByUtcDay<Range extends TimeRange>(ranges: readonly Range[]) {
  const rangesByDay = new Map<number, Range[]>();
  for (const range of ranges) appendToGroup(rangesByDay, toUtcDay(range.startMs), range);
  return [...rangesByDay];
}

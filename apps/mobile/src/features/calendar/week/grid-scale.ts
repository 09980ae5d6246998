import { MINUTES_PER_DAY, type DaySpan } from './build-week.ts';

export const GRID_HEIGHT = 240;

/** The distance from the top of the grid. */
export function toGridOffset(minuteOfDay: number): number {
  return (minuteOfDay / MINUTES_PER_DAY) * GRID_HEIGHT;
}

export function toGridBounds({ startMinute, endMinute }: DaySpan) {
  return { top: toGridOffset(startMinute), height: toGridOffset(endMinute - startMinute) };
}

import { MINUTES_PER_DAY, type DaySpan } from './build-week.ts';

export const TRACK_HEIGHT = 22;

/** A share of the track's width, which spans one day. */
export function toTrackPercent(minutes: number): `${number}%` {
  return `${(100 * minutes) / MINUTES_PER_DAY}%`;
}

export function toTrackBounds({ startMinute, endMinute }: DaySpan) {
  return { left: toTrackPercent(startMinute), width: toTrackPercent(endMinute - startMinute) };
}

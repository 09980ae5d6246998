import type { TimeRange } from './time.ts';

export function getOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

export function isInRange(range: TimeRange, instantMs: number): boolean {
  return instantMs >= range.startMs && instantMs < range.endMs;
}

/** The index of the first of the sorted `ranges` that ends after `instantMs`, by binary search. */
export function findRangeIndex(ranges: readonly TimeRange[], instantMs: number): number {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((ranges[middle]?.endMs ?? Infinity) > instantMs) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function sortByStart<Range extends TimeRange>(ranges: Iterable<Range>): Range[] {
  return [...ranges].sort((a, b) => a.startMs - b.startMs);
}

/** The sorted `preferred` ranges, with those of `others` that overlap none of them. */
export function overlayRanges<Range extends TimeRange>(
  preferred: readonly Range[],
  others: readonly Range[],
): Range[] {
  const kept = others.filter(({ startMs, endMs }) => {
    const next = preferred[findRangeIndex(preferred, startMs)];
    return !next || next.startMs >= endMs;
  });
  return sortByStart([...preferred, ...kept]);
}

/** Joins ranges that overlap or are at most `maxGapMs` apart. */
export function joinRanges(ranges: readonly TimeRange[], maxGapMs = 0): TimeRange[] {
  const joined: TimeRange[] = [];
  for (const { startMs, endMs } of sortByStart(ranges)) {
    const last = joined.at(-1);
    if (last && startMs <= last.endMs + maxGapMs) last.endMs = Math.max(last.endMs, endMs);
    else joined.push({ startMs, endMs });
  }
  return joined;
}

import { expect, test } from 'vitest';
import { mergePages } from './merge-pages.ts';

function buildPage(ids: number[], nextCursor: string | null) {
  return { entries: ids.map((id) => ({ id })), nextCursor };
}

test('a new entry neither duplicates nor drops the loaded ones', () => {
  const merged = mergePages(buildPage([5, 4], 'after-4'), buildPage([4, 3, 2, 1], null));

  expect(merged).toEqual(buildPage([5, 4, 3, 2, 1], null));
});

test('pagination restarts when the first page no longer overlaps the loaded entries', () => {
  const firstPage = buildPage([9, 8], 'after-8');

  expect(mergePages(firstPage, buildPage([4, 3, 2, 1], null))).toEqual(firstPage);
});

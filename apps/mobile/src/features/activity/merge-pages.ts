import type { ActivityPage } from '@home-energy/core/api/activity';

/**
 * Continues the first page, which reloads as things happen, with the entries loaded before. They
 * are dropped if the first page no longer overlaps them, so that the list never hides a gap.
 */
export function mergePages(firstPage: ActivityPage, loadedPages?: ActivityPage): ActivityPage {
  const lastId = firstPage.entries.at(-1)?.id;
  const overlapIndex = loadedPages?.entries.findIndex(({ id }) => id === lastId) ?? -1;
  if (!loadedPages || overlapIndex === -1) return firstPage;
  return {
    entries: [...firstPage.entries, ...loadedPages.entries.slice(overlapIndex + 1)],
    nextCursor: loadedPages.nextCursor,
  };
}

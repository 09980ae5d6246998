import {
  listActivity,
  type ActivityPage,
  type ActivityQuery,
} from '@home-energy/core/api/activity';
import { useState } from 'react';
import { useHomeMutation, useHomeQuery } from '../../data/index.ts';
import { mergePages } from './merge-pages.ts';

export type ActivityFilter = Pick<ActivityQuery, 'deviceId' | 'sourceId'>;

/** The log, newest first. `filter` must not change while the caller is mounted. */
export function useActivityPages(filter: ActivityFilter) {
  const query = useHomeQuery(listActivity, { query: filter });
  const pageMutation = useHomeMutation(listActivity);
  const [loadedPages, setLoadedPages] = useState<ActivityPage>();
  const { entries = [], nextCursor = null } = query.data ? mergePages(query.data, loadedPages) : {};

  function loadNextPage() {
    if (nextCursor === null) return;
    pageMutation.mutate(
      { query: { ...filter, cursor: nextCursor } },
      { onSuccess: (page) => setLoadedPages({ ...page, entries: [...entries, ...page.entries] }) },
    );
  }

  return {
    query,
    entries,
    hasNextPage: nextCursor !== null,
    isLoadingNextPage: pageMutation.isPending,
    loadNextPage,
  };
}

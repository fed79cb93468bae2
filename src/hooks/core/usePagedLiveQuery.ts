import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { LiveSource } from '@/lib/api/liveSource';
import { useLiveQuery } from './useLiveQuery';

const PAGE_SIZE = 20;
/** Two screens of tall cards, for a list of which most visitors see only the start. */
export const SHORT_FIRST_PAGE_SIZE = 10;

export interface PagedQuery<Item> {
  query: UseQueryResult<Item[]>;
  /** Does nothing while a page is loading or when the list is complete. */
  loadNextPage(): void;
}

/**
 * Pages a list by raising the limit of its one listener, so that edits and deletions stay live on
 * every page. `createSource` must be memoized and must leave `maxCount` out of its query key.
 */
export function usePagedLiveQuery<Item>(
  createSource: (maxCount: number) => LiveSource<Item[]> | null,
  firstPageSize: number = PAGE_SIZE,
): PagedQuery<Item> {
  const [maxCount, setMaxCount] = useState(firstPageSize);
  const source = useMemo(() => createSource(maxCount), [createSource, maxCount]);
  const query = useLiveQuery(source);

  function loadNextPage(): void {
    const itemCount = query.data?.length ?? 0;
    // A page that is mostly full counts as full, because malformed documents are left out.
    if (itemCount > maxCount - firstPageSize / 4) setMaxCount(maxCount + PAGE_SIZE);
  }

  return { query, loadNextPage };
}

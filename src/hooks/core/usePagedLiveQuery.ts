import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { LiveSource } from '@/lib/api/liveSource';
import { useLiveQuery } from './useLiveQuery';

const PAGE_SIZE = 20;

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
): PagedQuery<Item> {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const source = useMemo(() => createSource(maxCount), [createSource, maxCount]);
  const query = useLiveQuery(source);

  function loadNextPage(): void {
    const itemCount = query.data?.length ?? 0;
    // A page that is mostly full counts as full, because malformed documents are left out.
    if (itemCount > maxCount - PAGE_SIZE / 4) setMaxCount(maxCount + PAGE_SIZE);
  }

  return { query, loadNextPage };
}

import type { BoardFilters } from '@fresh-sheet/domain/free-agency/boardFilters';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import { listOpeningCellIds } from '@fresh-sheet/domain/openings/openingCells';
import { filterOpenings } from '@fresh-sheet/domain/openings/openingFilters';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { useStableValue } from '@/hooks/core/useStableValue';
import { createNearbyOpeningsSource } from '@/lib/api/openings';
import { useListedOpenings } from './useListedOpenings';

const INITIAL_MAX_COUNT = 25;
/** Raising the limit reads the earlier pages again. Geometric growth keeps the total linear. */
const GROWTH_FACTOR = 3;
/** A page that is mostly full counts as full, because malformed documents are left out. */
const FULL_PAGE_RATIO = 0.8;
/** Enough cards to fill a screen, after which scrolling requests the next page. */
const MIN_MATCH_COUNT = 8;

interface PageRequest {
  maxCount: number;
  /** The query's `dataUpdatedAt` when `maxCount` was raised. It changes once the page arrives. */
  previousDataUpdatedAt: number | null;
}

interface NearbyOpenings {
  query: UseQueryResult<Opening[]>;
  /** The loaded openings that pass the filters, soonest first. */
  openings: Opening[];
  /** False while later pages may hold more matches. */
  isComplete: boolean;
  loadNextPage(): void;
}

/** Filters on the device, and keeps paging until the matches fill a screen or no page is left. */
export function useNearbyOpenings(origin: Coordinates, filters: BoardFilters): NearbyOpenings {
  const cellIds = useStableValue(listOpeningCellIds(origin, filters.radiusKm));
  const [{ maxCount, previousDataUpdatedAt }, setPageRequest] = useState<PageRequest>({
    maxCount: INITIAL_MAX_COUNT,
    previousDataUpdatedAt: null,
  });
  const query = useAccountQuery(
    useCallback(
      (firebase, uid) => createNearbyOpeningsSource(firebase, uid, cellIds, maxCount),
      [cellIds, maxCount],
    ),
  );
  const { data, dataUpdatedAt } = query;
  const openings = filterOpenings(useListedOpenings(data), origin, filters);
  const isPageLoading = !data || dataUpdatedAt === previousDataUpdatedAt;
  const hasNextPage = !isPageLoading && data.length > maxCount * FULL_PAGE_RATIO;
  const isScreenFilled = openings.length >= MIN_MATCH_COUNT;

  const loadNextPage = useCallback(() => {
    if (!hasNextPage) return;
    setPageRequest({ maxCount: maxCount * GROWTH_FACTOR, previousDataUpdatedAt: dataUpdatedAt });
  }, [hasNextPage, maxCount, dataUpdatedAt]);

  useEffect(() => {
    if (!isScreenFilled) loadNextPage();
  }, [isScreenFilled, loadNextPage]);

  return { query, openings, isComplete: !isPageLoading && !hasNextPage, loadNextPage };
}

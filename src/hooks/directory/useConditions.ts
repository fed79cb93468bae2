import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Condition } from '@fresh-sheet/domain/reports/condition';
import { type ConditionCell, getConditionCellId } from '@fresh-sheet/domain/reports/conditionCell';
import {
  type QueryKey,
  queryOptions,
  skipToken,
  useQueries,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useIsScreenVisible } from '@/hooks/core/useIsScreenVisible';
import { useStableValue } from '@/hooks/core/useStableValue';
import { MAX_CONDITION_CELL_COUNT, subscribeToConditionCells } from '@/lib/api/conditionCells';
import { buildPublicKey } from '@/lib/offline/queryKeys';
import { useServices } from '@/lib/providers/ServicesProvider';

export interface Conditions {
  conditionsByRinkId: Map<string, Condition>;
  /** Returns null when the rink has no report, and undefined when its cell is not loaded. */
  getCondition(rink: Coordinates & { id: string }): Condition | null | undefined;
}

// Each cell is cached alone, so that a pan keeps the colors of the cells that stay in view.
function buildCellKey(cellId: string): QueryKey {
  return buildPublicKey('conditionCell', cellId);
}

function listLoadedCells(queries: { data?: ConditionCell }[]): ConditionCell[] {
  return queries.flatMap(({ data }) => data ?? []);
}

function buildConditions(cells: ConditionCell[]): Conditions {
  const conditionsByRinkId = new Map(cells.flatMap((cell) => Object.entries(cell.conditions)));
  const loadedCellIds = new Set(cells.map(({ id }) => id));
  return {
    conditionsByRinkId,
    getCondition: (rink) =>
      conditionsByRinkId.get(rink.id) ??
      (loadedCellIds.has(getConditionCellId(rink)) ? null : undefined),
  };
}

/** Follows the latest report of every rink in the first 30 cells that hold `points`. */
export function useConditions(points: readonly Coordinates[]): Conditions {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const isScreenVisible = useIsScreenVisible();
  const cellIds = useStableValue(
    [...new Set(points.map(getConditionCellId))].slice(0, MAX_CONDITION_CELL_COUNT).sort(),
  );

  useEffect(() => {
    if (!isScreenVisible || cellIds.length === 0) return;
    return subscribeToConditionCells(firebase, cellIds, (cells) => {
      for (const cell of cells) queryClient.setQueryData(buildCellKey(cell.id), cell);
    });
  }, [firebase, queryClient, isScreenVisible, cellIds]);

  const cells = useQueries({
    queries: cellIds.map((cellId) =>
      queryOptions<ConditionCell>({ queryKey: buildCellKey(cellId), queryFn: skipToken }),
    ),
    combine: listLoadedCells,
  });
  return useMemo(() => buildConditions(cells), [cells]);
}

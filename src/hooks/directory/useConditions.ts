import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Condition } from '@fresh-sheet/domain/reports/condition';
import { type ConditionCell, getConditionCellId } from '@fresh-sheet/domain/reports/conditionCell';
import { queryOptions, skipToken, useQueries, useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';
import { useIsScreenVisible } from '@/hooks/core/useIsScreenVisible';
import { useStableValue } from '@/hooks/core/useStableValue';
import { buildConditionCellKey, createConditionCellSource } from '@/lib/api/conditionCells';
import { useServices } from '@/lib/providers/ServicesProvider';
import { listenerPoolAtom } from '@/lib/stores/listenerPool';

const MAX_CONDITION_CELL_COUNT = 30;

export interface Conditions {
  conditionsByRinkId: Map<string, Condition>;
  /** Returns null when the rink has no report, and undefined when its cell is not loaded. */
  getCondition(rink: Coordinates & { id: string }): Condition | null | undefined;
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
  const listenerPool = useAtomValue(listenerPoolAtom);
  const isScreenVisible = useIsScreenVisible();
  const cellIds = useStableValue(
    [...new Set(points.map(getConditionCellId))].slice(0, MAX_CONDITION_CELL_COUNT).sort(),
  );

  useEffect(() => {
    if (!isScreenVisible) return;
    const unsubscribers = cellIds.map((id) => {
      const source = createConditionCellSource(firebase, id);
      return listenerPool.subscribe(source, {
        onData: (cell) => queryClient.setQueryData(source.queryKey, cell ?? { id, conditions: {} }),
        // The cached cell stays and ages, and the listener reconnects by itself.
        onInterruption: () => {},
      });
    });
    return (): void => {
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [firebase, queryClient, listenerPool, isScreenVisible, cellIds]);

  const cells = useQueries({
    queries: cellIds.map((cellId) =>
      queryOptions<ConditionCell>({ queryKey: buildConditionCellKey(cellId), queryFn: skipToken }),
    ),
    combine: listLoadedCells,
  });
  return useMemo(() => buildConditions(cells), [cells]);
}

import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Condition } from '@fresh-sheet/domain/reports/condition';
import { type ConditionCell, getConditionCellId } from '@fresh-sheet/domain/reports/conditionCell';
import { skipToken, useQuery } from '@tanstack/react-query';
import { buildConditionCellKey } from '@/lib/api/conditionCells';

/** Returns the condition that the rink's pin last showed. It starts no listener. */
export function useCachedCondition(rink: Coordinates & { id: string }): Condition | undefined {
  const { data: cell } = useQuery<ConditionCell>({
    queryKey: buildConditionCellKey(getConditionCellId(rink)),
    queryFn: skipToken,
  });
  return cell?.conditions[rink.id];
}

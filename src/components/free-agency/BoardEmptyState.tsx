import {
  DEFAULT_BOARD_FILTERS,
  hasActiveFilters,
} from '@fresh-sheet/domain/free-agency/boardFilters';
import { formatRadius, MAX_RADIUS_KM } from '@fresh-sheet/domain/free-agency/radius';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LabelledAction } from '@/components/ui/labelledAction';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { boardFiltersAtom } from '@/lib/stores/freeAgency';

interface BoardEmptyStateProps {
  /** A plural noun, as in "No players match". */
  subject: string;
  /** The next step, shown with `action` when no filter explains the empty board. */
  message: string;
  action: LabelledAction;
}

export function BoardEmptyState({ subject, message, action }: BoardEmptyStateProps): ReactElement {
  const [filters, setFilters] = useAtom(boardFiltersAtom);
  const unit = useDistanceUnit();
  const { radiusKm } = filters;
  const radiusText = formatRadius(radiusKm, unit);
  const widenAction = {
    label: `Search within ${formatRadius(MAX_RADIUS_KM, unit)}`,
    onPress: () => setFilters({ ...filters, radiusKm: MAX_RADIUS_KM }),
  };
  const secondaryAction = radiusKm < MAX_RADIUS_KM ? widenAction : undefined;

  if (hasActiveFilters(filters)) {
    return (
      <EmptyState
        title={`No ${subject} match`}
        message={`None fit your filters within ${radiusText}.`}
        action={{
          label: 'Clear filters',
          onPress: () => setFilters({ ...DEFAULT_BOARD_FILTERS, radiusKm }),
        }}
        secondaryAction={secondaryAction}
      />
    );
  }
  return (
    <EmptyState
      title={`No ${subject} within ${radiusText}`}
      message={message}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}

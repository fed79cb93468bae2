import { type Condition, getConditionLabel } from '@fresh-sheet/domain/reports/condition';
import { formatAgeRange } from '@fresh-sheet/domain/schedules/ageRange';
import type { RinkEvent } from '@fresh-sheet/domain/schedules/events';
import { getRinkTimeLabel } from '@fresh-sheet/domain/schedules/rinkTime';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { memo, type ReactElement } from 'react';
import { getChangeTag } from '@/components/schedules/occurrenceTags';
import { SessionRow } from '@/components/schedules/SessionRow';
import { ConditionMarker } from '@/components/ui/ConditionMarker';

export interface EventProps {
  event: RinkEvent;
  distanceText: string | null;
  /** The rink's latest report, if it is under 24 h old. */
  condition: Condition | null;
  onPress: (event: RinkEvent) => void;
}

export const EventRow = memo(function EventRow({
  event,
  distanceText,
  condition,
  onPress,
}: EventProps): ReactElement {
  const { rink, occurrence } = event;
  const { session, startsAt, isCancelled } = occurrence;
  const conditionAccessory = condition && {
    content: <ConditionMarker condition={condition} size="small" />,
    spokenLabel: `Latest report: ${getConditionLabel(condition)}`,
  };

  return (
    <SessionRow
      occurrence={occurrence}
      details={[
        rink.name,
        joinDetails(distanceText, formatAgeRange(session), session.priceNote),
        getRinkTimeLabel(rink.timeZone, startsAt),
        // The marker alone would read as a cancellation of this session.
        condition?.isClosed ? 'Reported closed in the last day' : null,
      ]}
      tag={getChangeTag(occurrence)}
      accessory={isCancelled ? null : conditionAccessory}
      onPress={() => onPress(event)}
    />
  );
});

import { getConditionLabel } from '@fresh-sheet/domain/reports/condition';
import { formatAgeRange } from '@fresh-sheet/domain/schedules/ageRange';
import { getRinkTimeLabel } from '@fresh-sheet/domain/schedules/rinkTime';
import { formatCountdown, formatTimeRange } from '@fresh-sheet/domain/schedules/sessionFormat';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttendButtons } from '@/components/schedules/AttendButtons';
import { AppText } from '@/components/ui/AppText';
import { ConditionMarker } from '@/components/ui/ConditionMarker';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import { useSessionActions } from '@/hooks/schedules/useSessionActions';
import type { EventProps } from './EventRow';

export function UpNextCard({ event, distanceText, condition, onPress }: EventProps): ReactElement {
  const now = useNow();
  const { rink, occurrence } = event;
  const { session, startsAt } = occurrence;
  const { openDirections, addToCalendar } = useSessionActions(rink, occurrence);
  const details = joinDetails(
    formatTimeRange(occurrence),
    formatAgeRange(session),
    session.priceNote,
    getRinkTimeLabel(rink.timeZone, startsAt),
  );

  return (
    <HighlightCard>
      <Touchable onPress={() => onPress(event)} style={styles.summary}>
        <View style={styles.header}>
          <AppText variant="label" color="link" style={styles.countdown}>
            {joinDetails('Up next', formatCountdown(startsAt, now))}
          </AppText>
          {condition && (
            <View style={styles.condition}>
              <ConditionMarker condition={condition} size="tiny" />
              <AppText variant="controlStrong">{getConditionLabel(condition)}</AppText>
            </View>
          )}
        </View>
        <AppText variant="heading">{session.title}</AppText>
        <View>
          <AppText color="foregroundMuted">{joinDetails(rink.name, distanceText)}</AppText>
          <AppText color="foregroundMuted">{details}</AppText>
        </View>
      </Touchable>
      <AttendButtons
        isProminent
        onOpenDirections={openDirections}
        onAddToCalendar={addToCalendar}
      />
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  countdown: { flexGrow: 1 },
  condition: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

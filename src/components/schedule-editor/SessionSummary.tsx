import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { formatSessionDays, formatTimeRange } from '@fresh-sheet/domain/schedules/sessionFormat';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SESSION_TYPE_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';

interface SessionSummaryProps extends PropsWithChildren {
  session: Session;
  /** Describes this date of the session rather than all of them. */
  occurrence?: Occurrence | null;
}

/** A session's title, days, time and sheet. `children` go below them. */
export function SessionSummary({
  session,
  occurrence,
  children,
}: SessionSummaryProps): ReactElement {
  const daysText = occurrence ? formatLocalDate(occurrence.date) : formatSessionDays(session);

  return (
    <View style={styles.row}>
      <View style={[styles.typeBar, { backgroundColor: SESSION_TYPE_COLORS[session.type] }]} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{session.title}</AppText>
        <AppText variant="secondary" color="foregroundMuted">
          {joinDetails(daysText, formatTimeRange(occurrence ?? session), session.sheetName)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  typeBar: { alignSelf: 'stretch', width: SPACING.xs, borderRadius: RADII.round },
  text: { flex: 1, gap: SPACING.xxs },
});

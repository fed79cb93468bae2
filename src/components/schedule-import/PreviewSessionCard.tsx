import { formatAgeRange } from '@fresh-sheet/domain/schedules/ageRange';
import type { PreviewSession } from '@fresh-sheet/domain/schedules/importPreview';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { SESSION_TYPE_LABELS } from '@fresh-sheet/domain/schedules/sessionType';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SessionSummary } from '@/components/schedule-editor/SessionSummary';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/spacing';

function formatSeason({ repeatWeekly, date, endDate }: Session, today: LocalDate): string | null {
  if (!repeatWeekly) return null;

  const startText = formatLocalDate(date, 'MMM d');
  const endText = endDate && formatLocalDate(endDate, 'MMM d');
  if (date <= today) return endText && `Until ${endText}`;
  return endText ? `${startText} – ${endText}` : `From ${startText}`;
}

interface PreviewSessionCardProps extends PreviewSession {
  today: LocalDate;
  onChangeType?: () => void;
}

export function PreviewSessionCard({
  session,
  differences,
  today,
  onChangeType,
}: PreviewSessionCardProps): ReactElement {
  return (
    <Card onPress={onChangeType} style={styles.card}>
      <SessionSummary session={session}>
        <AppText variant="secondary" color="foregroundMuted">
          <AppText variant="secondaryStrong" color={onChangeType ? 'link' : 'foregroundMuted'}>
            {SESSION_TYPE_LABELS[session.type]}
          </AppText>
          {[formatSeason(session, today), formatAgeRange(session), session.priceNote].map(
            (detail) => detail && ` · ${detail}`,
          )}
        </AppText>
        {differences.map((difference) => (
          <AppText key={difference} variant="secondaryStrong">
            {difference}
          </AppText>
        ))}
      </SessionSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});

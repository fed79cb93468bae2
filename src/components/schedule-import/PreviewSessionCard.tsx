import { formatAgeRange } from '@fresh-sheet/domain/schedules/ageRange';
import type { PreviewSession } from '@fresh-sheet/domain/schedules/importPreview';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { SESSION_TYPE_LABELS } from '@fresh-sheet/domain/schedules/sessionType';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SessionSummary } from '@/components/schedule-editor/SessionSummary';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/spacing';

function formatSeason({ repeatWeekly, date, endDate }: Session): string | null {
  if (!repeatWeekly) return null;

  const startText = formatLocalDate(date, 'MMM d');
  return endDate ? `${startText} – ${formatLocalDate(endDate, 'MMM d')}` : `From ${startText}`;
}

interface PreviewSessionCardProps extends PreviewSession {
  onChangeType?: () => void;
}

export function PreviewSessionCard({
  session,
  differences,
  onChangeType,
}: PreviewSessionCardProps): ReactElement {
  return (
    <Card onPress={onChangeType} style={styles.card}>
      <SessionSummary session={session}>
        <AppText variant="secondary" color="foregroundMuted">
          <AppText variant="secondaryStrong" color={onChangeType ? 'link' : 'foregroundMuted'}>
            {SESSION_TYPE_LABELS[session.type]}
          </AppText>
          {[formatSeason(session), formatAgeRange(session), session.priceNote].map(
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

import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { formatTimeRange } from '@fresh-sheet/domain/schedules/sessionFormat';
import { formatClockTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tag, type TagProps } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { SESSION_TYPE_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';

/** Fits "10:00 AM" at the default font size. */
export const TIME_COLUMN_WIDTH = 68;

const CHEVRON = <Icon name="chevron-forward" size="sm" color="foregroundMuted" />;

function TimeColumn({ startTime, caption }: { startTime: string; caption: string }): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
      <AppText variant="controlStrong" numberOfLines={1}>
        {startTime}
      </AppText>
      <AppText variant="caption" color="foregroundMuted" style={styles.caption} numberOfLines={1}>
        {caption}
      </AppText>
    </View>
  );
}

function DetailLines({ details }: Pick<SessionRowProps, 'details'>): ReactElement | null {
  const text = details.filter(Boolean).join('\n');
  if (!text) return null;

  return (
    <AppText variant="secondary" color="foregroundMuted">
      {text}
    </AppText>
  );
}

interface SessionRowProps {
  occurrence: Occurrence;
  /** The lines under the title. Empty ones are left out. */
  details: (string | null)[];
  /** Shown under the start time in place of the end time. */
  timeCaption?: string;
  tag?: TagProps | null;
  /** Shown in place of the chevron. With large text, `spokenLabel` is the last detail instead. */
  accessory?: { content: ReactNode; spokenLabel: string } | null;
  onPress: () => void;
}

export function SessionRow({
  occurrence,
  details,
  timeCaption,
  tag,
  accessory,
  onPress,
}: SessionRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasTimeColumn = !useIsNarrowScreen() && !isLargeText;
  const { session, startMinute, durationMinutes, isCancelled } = occurrence;
  const startTime = formatClockTime(startMinute);
  const endTime = formatClockTime(startMinute + durationMinutes);
  const tagElement = tag && <Tag {...tag} />;
  // The row's end holds one element, and none when large text needs the width.
  const isTagInline = isLargeText || Boolean(accessory);

  const timeText = timeCaption ? `${timeCaption} ${startTime}` : `${startTime} to ${endTime}`;
  const spokenLabel = [session.title, tag?.label, timeText, ...details, accessory?.spokenLabel]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={spokenLabel} onPress={() => onPress()} style={styles.row}>
      {hasTimeColumn && <TimeColumn startTime={startTime} caption={timeCaption ?? endTime} />}
      <View style={[styles.typeBar, { backgroundColor: SESSION_TYPE_COLORS[session.type] }]} />
      <View style={styles.text}>
        {!hasTimeColumn && (
          <AppText variant="secondaryStrong" color="link">
            {timeCaption ? timeText : formatTimeRange(occurrence)}
          </AppText>
        )}
        <AppText variant="bodyStrong" style={isCancelled && styles.cancelled}>
          {session.title}
        </AppText>
        <DetailLines
          details={isLargeText && accessory ? [...details, accessory.spokenLabel] : details}
        />
        {tag && isTagInline && <View style={styles.inlineTag}>{tagElement}</View>}
      </View>
      {!isLargeText && (accessory?.content ?? tagElement ?? CHEVRON)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.md,
  },
  caption: { marginTop: SPACING.xxs },
  typeBar: { alignSelf: 'stretch', width: SPACING.xs, borderRadius: RADII.round },
  text: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  inlineTag: { flexDirection: 'row', marginTop: SPACING.xs },
});

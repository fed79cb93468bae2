import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { type Condition, getConditionLabel } from '@fresh-sheet/domain/reports/condition';
import { getReportFreshness } from '@fresh-sheet/domain/reports/freshness';
import { getOpenStatus } from '@fresh-sheet/domain/rinks/openStatus';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ConditionMarker } from '@/components/ui/ConditionMarker';
import { Icon } from '@/components/ui/Icon';
import { ICON_SIZES, SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';

function CardLine({ marker, children }: PropsWithChildren<{ marker: ReactElement }>): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.marker}>{marker}</View>
      <AppText variant="secondary" color="foregroundMuted" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

export function TownLine({ rink }: { rink: DirectoryRink }): ReactElement {
  return (
    <CardLine marker={<Icon name="location-outline" size="sm" color="foregroundMuted" />}>
      {formatTownName(rink)}
    </CardLine>
  );
}

export function ConditionLine({ condition }: { condition: Condition | null }): ReactElement {
  const now = useNow();

  if (!condition || getReportFreshness(condition.observedAt, now) === 'stale') {
    return (
      <CardLine marker={<ConditionMarker condition={null} size="tiny" />}>
        No recent report
      </CardLine>
    );
  }
  return (
    <CardLine marker={<ConditionMarker condition={condition} size="tiny" />}>
      <AppText variant="secondaryStrong">{getConditionLabel(condition)}</AppText>{' '}
      {formatRelativeTime(condition.observedAt, now)}
    </CardLine>
  );
}

function formatOpenStatus({ hours, timeZone, hasSchedule }: DirectoryRink, now: number): string {
  if (!hours) return hasSchedule ? 'See schedule for times' : 'Hours not listed';
  const { isOpen, detail } = getOpenStatus(hours, getZonedTime(now, timeZone));
  return `${isOpen ? 'Open' : 'Closed'} ${detail}`.trim();
}

export function HoursLine({ rink }: { rink: DirectoryRink }): ReactElement {
  const now = useNow();

  return (
    <CardLine marker={<Icon name="time-outline" size="sm" color="foregroundMuted" />}>
      {formatOpenStatus(rink, now)}
    </CardLine>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + SPACING.xxs },
  marker: { width: ICON_SIZES.md, alignItems: 'center' },
  text: { flex: 1 },
});

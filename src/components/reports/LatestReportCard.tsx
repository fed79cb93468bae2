import { getConditionLabel, getReportCondition } from '@fresh-sheet/domain/reports/condition';
import { getReportFreshness } from '@fresh-sheet/domain/reports/freshness';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContributionNotice } from '@/components/submissions/ContributionNotice';
import { PostedTime } from '@/components/submissions/PostedTime';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConditionMarker } from '@/components/ui/ConditionMarker';
import { SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import type { ListedReport } from '@/lib/offline/mergeSubmissions';
import { ReportTags } from './ReportTags';

interface LatestReportCardProps {
  report: ListedReport;
  todayReportCount: number;
  onPress: () => void;
}

export function LatestReportCard({
  report,
  todayReportCount,
  onPress,
}: LatestReportCardProps): ReactElement {
  const condition = getReportCondition(report);
  const isStale = getReportFreshness(report.observedAt, useNow()) === 'stale';

  return (
    <Card onPress={onPress}>
      <View style={styles.summary}>
        <ConditionMarker condition={condition} size="large" />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <AppText variant="subheading">{getConditionLabel(condition)}</AppText>
            <PostedTime postedAt={report.observedAt} submission={report.submission} />
          </View>
          <ReportTags report={report}>
            {todayReportCount > 0 && (
              <AppText variant="secondary" color="foregroundMuted">
                {formatCount(todayReportCount, 'report')} today
              </AppText>
            )}
          </ReportTags>
        </View>
      </View>
      {report.note ? <AppText numberOfLines={2}>{report.note}</AppText> : null}
      {isStale && (
        <AppText variant="secondary" color="foregroundMuted">
          This is over a day old, so things may have changed.
        </AppText>
      )}
      <ContributionNotice contribution={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md + SPACING.xxs },
  details: { flex: 1, gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

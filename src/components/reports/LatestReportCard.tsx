import { getReportCondition } from '@fresh-sheet/domain/reports/condition';
import { getReportFreshness } from '@fresh-sheet/domain/reports/freshness';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { ReactElement } from 'react';
import { ContributionNotice } from '@/components/submissions/ContributionNotice';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useNow } from '@/hooks/core/useNow';
import type { ListedReport } from '@/lib/offline/mergeSubmissions';
import { ConditionSummary } from './ConditionSummary';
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
      <ConditionSummary condition={condition} submission={report.submission}>
        <ReportTags report={report}>
          {todayReportCount > 0 && (
            <AppText variant="secondary" color="foregroundMuted">
              {formatCount(todayReportCount, 'report')} today
            </AppText>
          )}
        </ReportTags>
      </ConditionSummary>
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

import { getAuthorLabel } from '@fresh-sheet/domain/accounts/author';
import { getConditionLabel, getReportCondition } from '@fresh-sheet/domain/reports/condition';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContributionHeader } from '@/components/submissions/ContributionHeader';
import { ContributionNotice } from '@/components/submissions/ContributionNotice';
import { PostedTime } from '@/components/submissions/PostedTime';
import { RinkLink } from '@/components/submissions/RinkLink';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConditionMarker } from '@/components/ui/ConditionMarker';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';
import { useReportMenuActions } from '@/hooks/reports/useReportMenuActions';
import { useIsOwnContent } from '@/hooks/submissions/useIsOwnContent';
import type { ListedReport } from '@/lib/offline/mergeSubmissions';
import { QueuedReportPhoto, ReportPhoto } from './ReportPhoto';
import { ReportTags } from './ReportTags';

interface ReportCardProps {
  report: ListedReport;
  hasRinkLink?: boolean;
}

export const ReportCard = memo(function ReportCard({
  report,
  hasRinkLink = false,
}: ReportCardProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const isOwnReport = useIsOwnContent(report);
  const menuActions = useReportMenuActions(report);
  const { rinkId, rinkName, note, photoUrl, submission } = report;
  const condition = getReportCondition(report);
  const conditionLabel = getConditionLabel(condition);
  const postedTime = <PostedTime postedAt={report.observedAt} submission={submission} />;

  return (
    // A recycled list cell must not keep the previous report's menu or photo viewer open.
    <Card key={report.id}>
      {hasRinkLink && <RinkLink rinkId={rinkId} rinkName={rinkName} />}
      <ContributionHeader
        leading={<ConditionMarker condition={condition} size="medium" />}
        trailing={!isNarrow && postedTime}
        menuTitle={isOwnReport ? 'Your report' : `Report by ${getAuthorLabel(report)}`}
        menuActions={menuActions}
      >
        <View style={styles.title}>
          <AppText
            role="heading"
            aria-label={`${conditionLabel}, ${report.rating} of 5`}
            variant="rowTitle"
          >
            {conditionLabel}
          </AppText>
          {isNarrow && postedTime}
        </View>
        <AppText variant="secondary" color="foregroundMuted" numberOfLines={isLargeText ? 2 : 1}>
          {isOwnReport ? 'You' : getAuthorLabel(report)}
        </AppText>
      </ContributionHeader>
      <ReportTags report={report} />
      {note ? <AppText>{note}</AppText> : null}
      <ContributionNotice contribution={report} />
      {photoUrl && (
        <ReportPhoto photoUrl={photoUrl} rinkName={rinkName} menuActions={menuActions} />
      )}
      {submission?.hasPhoto && <QueuedReportPhoto submission={submission} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});

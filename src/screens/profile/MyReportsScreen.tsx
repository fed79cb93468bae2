import { REWARDS } from '@fresh-sheet/domain/rewards/points';
import type { ReactElement } from 'react';
import { ReportCard } from '@/components/reports/ReportCard';
import { MyContributionList } from '@/components/submissions/MyContributionList';
import { useListedReports } from '@/hooks/reports/useListedReports';
import { useMyReports } from '@/hooks/reports/useMyReports';

export function MyReportsScreen(): ReactElement {
  const pagedQuery = useMyReports();
  const reports = useListedReports(pagedQuery.query.data);

  return (
    <MyContributionList
      subject="reports"
      pagedQuery={pagedQuery}
      items={reports}
      renderItem={(report) => <ReportCard report={report} hasRinkLink />}
      invitation={`Next time you're at a rink, tell other skaters what it's like. Each report earns ${REWARDS.report.points} points.`}
    />
  );
}

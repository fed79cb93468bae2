import { deleteReportContract } from '@fresh-sheet/domain/reports/reportContracts';
import type { MenuAction } from '@/components/ui/MenuButton';
import { useCallable } from '@/hooks/core/useCallable';
import { useContentMenuActions } from '@/hooks/moderation/useContentMenuActions';
import { useIsOwnContent } from '@/hooks/submissions/useIsOwnContent';
import { useRemovalActions } from '@/hooks/submissions/useRemovalActions';
import { useSubmissionQueue } from '@/hooks/submissions/useSubmissionQueue';
import { isUnposted, type ListedReport } from '@/lib/offline/mergeSubmissions';

/** Returns the actions in the menu of a report, and of its photo in the full-screen viewer. */
export function useReportMenuActions(report: ListedReport): MenuAction[] {
  const isOwnReport = useIsOwnContent(report);
  const moderationActions = useContentMenuActions({ kind: 'report', id: report.id }, report);
  const { discard } = useSubmissionQueue();
  const deletion = useCallable(deleteReportContract);
  const { deleteAction, discardAction } = useRemovalActions('report', {
    deleteFromServer: () => deletion.mutateAsync({ reportId: report.id }),
    discardFromQueue: () => discard(({ submissionId }) => submissionId === report.id),
  });

  if (!isOwnReport) return moderationActions;
  return [isUnposted(report) ? discardAction : deleteAction];
}

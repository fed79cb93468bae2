import type { ImportReport } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { Announcement } from '../schedules/scheduleEdit';

function hasNewCancellation({ before, after }: ImportReport['changed'][number]): boolean {
  return Object.entries(after.exceptions).some(
    ([date, { status }]) => status === 'cancelled' && before.exceptions[date]?.status !== status,
  );
}

/** Sums up a whole import in one sentence: "The schedule was updated: 60 sessions added." */
export function announceImport({ added, changed, removed }: ImportReport): Announcement {
  const cancelledCount = changed.filter(hasNewCancellation).length;
  const counts = {
    added: added.length,
    changed: changed.length - cancelledCount,
    cancelled: cancelledCount,
    removed: removed.length,
  };
  const clauses = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([verb, count]) => `${formatCount(count, 'session')} ${verb}`);
  return {
    summary: `The schedule was updated: ${clauses.join(', ')}.`,
    isCancellation: cancelledCount + removed.length > 0,
    date: null,
  };
}

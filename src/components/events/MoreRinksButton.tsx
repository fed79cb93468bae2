import { EVENT_RINK_PAGE_SIZE } from '@fresh-sheet/domain/schedules/eventRinks';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { EventSchedules } from '@/hooks/events/useEventSchedules';

export function MoreRinksButton({ query }: { query: EventSchedules }): ReactElement | null {
  const nextRinkCount = Math.min(query.remainingRinkCount, EVENT_RINK_PAGE_SIZE);

  if (nextRinkCount === 0) return null;
  return (
    <Button
      variant="secondary"
      label={`Include ${formatCount(nextRinkCount, 'more rink')}`}
      isLoading={query.isPending}
      onPress={query.loadMore}
    />
  );
}

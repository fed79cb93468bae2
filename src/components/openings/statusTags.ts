import type { OfferOutcome } from '@fresh-sheet/domain/openings/offerOutcome';
import { getOpeningStatus, type Opening } from '@fresh-sheet/domain/openings/opening';
import { formatOpenSpots, OPENING_STATUS_LABELS } from '@fresh-sheet/domain/openings/openingFormat';
import type { TagProps } from '@/components/ui/Tag';

export const OFFER_OUTCOME_TAGS: Record<OfferOutcome, TagProps> = {
  pending: { label: 'Waiting for an answer', variant: 'notice', icon: 'hourglass-outline' },
  confirmed: { label: 'Confirmed', variant: 'accent', icon: 'checkmark-circle' },
  declined: { label: 'Not this time' },
  withdrawn: { label: 'You withdrew' },
  filled: { label: 'Game is full' },
  expired: { label: 'No answer' },
  cancelled: { label: OPENING_STATUS_LABELS.cancelled, variant: 'danger' },
};

export function getOpeningStatusTag(opening: Opening, now: number): TagProps {
  const status = getOpeningStatus(opening, now);
  if (opening.isHidden) return { label: 'Hidden', variant: 'danger' };
  if (status === 'open') return { label: formatOpenSpots(opening) };

  const label = OPENING_STATUS_LABELS[status];
  if (status === 'filled') return { label, icon: 'checkmark-circle', iconColor: 'positive' };
  return { label, variant: status === 'cancelled' ? 'danger' : 'neutral' };
}

import type { Offer } from '@fresh-sheet/domain/openings/offer';
import { isUpcoming, type Opening } from '@fresh-sheet/domain/openings/opening';
import { setOpeningStatusContract } from '@fresh-sheet/domain/openings/openingContracts';
import { countConfirmedOffers } from '@fresh-sheet/domain/openings/openingState';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useCallableAction } from '@/hooks/core/useCallableAction';
import { useNow } from '@/hooks/core/useNow';

interface ManageSectionProps {
  opening: Opening;
  offers: Offer[];
  onPostAgain: () => void;
}

/** Renders nothing once the game has started or is cancelled. */
export function ManageSection({
  opening,
  offers,
  onPostAgain,
}: ManageSectionProps): ReactElement | null {
  const now = useNow();
  const { sendRequest, pendingRequest } = useCallableAction(setOpeningStatusContract);
  const { id: openingId, status, isHidden } = opening;
  const isMarkedFilled = status === 'filled' && countConfirmedOffers(offers) < opening.spots;

  if (!isUpcoming(opening, now)) return null;

  function getProgressText(requestedStatus: Opening['status']): string | undefined {
    return pendingRequest?.status === requestedStatus ? 'Saving…' : undefined;
  }

  function markFilled(): void {
    sendRequest({ openingId, status: 'filled' }, 'Marked as filled', {
      title: 'Mark this opening as filled?',
      message: "It leaves the board, and we'll tell anyone who is waiting for your answer.",
      confirmLabel: 'Mark filled',
    });
  }

  function cancelOpening(): void {
    sendRequest({ openingId, status: 'cancelled' }, 'Opening cancelled', {
      title: 'Cancel this opening?',
      message: "We'll tell everyone who is confirmed or waiting. You can't undo this.",
      confirmLabel: 'Cancel opening',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
  }

  return (
    <Section title="Manage">
      <RowGroup>
        {status === 'open' && !isHidden && (
          <ListRow icon="copy-outline" label="Post again" onPress={onPostAgain} />
        )}
        {status === 'open' && (
          <ListRow
            icon="checkmark-done-outline"
            label="Mark filled"
            value={getProgressText('filled')}
            trailingIcon={null}
            onPress={markFilled}
          />
        )}
        {isMarkedFilled && (
          <ListRow
            icon="refresh-outline"
            label="Reopen"
            value={getProgressText('open')}
            trailingIcon={null}
            onPress={() => sendRequest({ openingId, status: 'open' }, 'Opening reopened')}
          />
        )}
        <ListRow
          icon="close-circle-outline"
          label="Cancel opening"
          value={getProgressText('cancelled')}
          isDestructive
          trailingIcon={null}
          onPress={cancelOpening}
        />
      </RowGroup>
    </Section>
  );
}

import type { Offer } from '@fresh-sheet/domain/openings/offer';
import { withdrawOfferContract } from '@fresh-sheet/domain/openings/openingContracts';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useCallableAction } from '@/hooks/core/useCallableAction';

interface WithdrawButtonProps {
  offer: Offer;
}

export function WithdrawButton({
  offer: { openingId, status },
}: WithdrawButtonProps): ReactElement {
  const { sendRequest, pendingRequest } = useCallableAction(withdrawOfferContract);
  const isConfirmed = status === 'confirmed';

  function withdrawOffer(): void {
    sendRequest({ openingId }, "We'll let the team know", {
      title: isConfirmed ? 'Give up your spot?' : 'Withdraw your offer?',
      message: "We'll tell the team that you can no longer play.",
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
  }

  return (
    <Button
      variant="secondary"
      label={isConfirmed ? "I can't make it" : 'Withdraw offer'}
      isLoading={pendingRequest !== null}
      onPress={withdrawOffer}
    />
  );
}

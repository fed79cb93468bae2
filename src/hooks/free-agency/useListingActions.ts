import { LISTING_LIFETIME_DAYS } from '@fresh-sheet/domain/free-agency/listingState';
import { useToast } from '@/hooks/core/useToast';
import { deleteListing, setListingActive } from '@/lib/api/listings';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useServices } from '@/lib/providers/ServicesProvider';
import { type ListingWrite, useListingMutation } from './useListingMutation';

interface ListingActions {
  renewListing(): Promise<void>;
  resumeListing(): Promise<void>;
  pauseListing(): Promise<void>;
  removeListing(): Promise<void>;
  isPending: boolean;
}

export function useListingActions(uid: string): ListingActions {
  const { dialogs } = useServices();
  const { showToast, showRequestError } = useToast();
  const { mutateAsync, isPending } = useListingMutation(uid);

  async function runWrite(successMessage: string, write: ListingWrite): Promise<void> {
    try {
      await mutateAsync(write);
      playSuccessHaptic();
      showToast(successMessage);
    } catch (error) {
      showRequestError(error);
    }
  }

  function renewListing(): Promise<void> {
    return runWrite(`Renewed for ${LISTING_LIFETIME_DAYS} days`, (firebase) =>
      setListingActive(firebase, uid, true),
    );
  }

  function resumeListing(): Promise<void> {
    return runWrite("You're back on the board", (firebase) =>
      setListingActive(firebase, uid, true),
    );
  }

  function pauseListing(): Promise<void> {
    return runWrite('Listing paused', (firebase) => setListingActive(firebase, uid, false));
  }

  async function removeListing(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove your listing?',
      message: 'Your availability and contact details will be deleted. Your notes and games stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await runWrite('Listing removed', (firebase) => deleteListing(firebase, uid));
  }

  return { renewListing, resumeListing, pauseListing, removeListing, isPending };
}

import { isListingFit } from '@fresh-sheet/domain/free-agency/listingFit';
import { isListed } from '@fresh-sheet/domain/free-agency/listingState';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import { useNow } from '@/hooks/core/useNow';
import { useListing } from '@/hooks/free-agency/useListing';

/** Returns a function that tells whether another user's opening fits the user's listing. */
export function useListingFit(): (opening: Opening) => boolean {
  const now = useNow();
  const { data: listing } = useListing();

  if (!listing || !isListed(listing, now)) return () => false;
  return (opening) => opening.userId !== listing.userId && isListingFit(listing, opening);
}

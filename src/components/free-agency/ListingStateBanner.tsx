import type { Listing } from '@fresh-sheet/domain/free-agency/listing';
import {
  countDaysUntilExpiry,
  getListingState,
  LISTING_LIFETIME_DAYS,
} from '@fresh-sheet/domain/free-agency/listingState';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/hooks/core/useNow';
import { useOpenWebPage } from '@/hooks/core/useOpenWebPage';

interface ListingStateBannerProps {
  listing: Listing;
}

export function ListingStateBanner({ listing }: ListingStateBannerProps): ReactElement {
  const now = useNow();
  const openWebPage = useOpenWebPage();
  const remainingDaysText = formatCount(countDaysUntilExpiry(listing, now), 'day');

  switch (getListingState(listing, now)) {
    case 'active':
      return (
        <Banner
          variant="neutral"
          icon="checkmark-circle"
          title="Teams can find you"
          message={`You're listed for another ${remainingDaysText}.`}
        />
      );
    case 'expiring':
      return (
        <Banner
          icon="time-outline"
          title={`Expires in ${remainingDaysText}`}
          message="Renew it to keep hearing about games that fit."
        />
      );
    case 'paused':
      return (
        <Banner
          icon="pause-circle-outline"
          title="Your listing is paused"
          message="Teams can't find you, and you won't hear about openings."
        />
      );
    case 'expired':
      return (
        <Banner
          icon="time-outline"
          title="Your listing has expired"
          message={`Listings leave the board after ${LISTING_LIFETIME_DAYS} days without an update.`}
        />
      );
    case 'hidden':
      return (
        <Banner
          variant="danger"
          icon="eye-off-outline"
          title="Hidden by a moderator"
          message="Nobody else can see your listing, and it can't be changed."
          action={{ label: 'Contact support', onPress: () => openWebPage('support') }}
        />
      );
  }
}

import type { Offer } from '@fresh-sheet/domain/openings/offer';
import { getOpeningStatus, type Opening } from '@fresh-sheet/domain/openings/opening';
import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/hooks/core/useNow';
import { useListingFit } from '@/hooks/openings/useListingFit';

const BANNERS = {
  cancelled: {
    variant: 'danger',
    icon: 'close-circle-outline',
    title: 'This game was cancelled',
    message: 'Other games may still need you.',
  },
  started: {
    variant: 'neutral',
    icon: 'time-outline',
    title: 'This opening has closed',
    message: 'An opening closes when its game starts.',
  },
  declined: {
    variant: 'neutral',
    icon: 'information-circle-outline',
    title: 'The team went another way',
    message: 'Thanks for offering to play.',
  },
  withdrawn: {
    variant: 'neutral',
    icon: 'arrow-undo-outline',
    title: 'You withdrew',
    message: 'If your plans change, you can offer again.',
  },
  pending: {
    icon: 'hourglass-outline',
    title: 'Waiting for an answer',
    message: "We'll tell you when they decide.",
  },
  pendingWhileFilled: {
    icon: 'hourglass-outline',
    title: 'This game is full',
    message: "Your offer stands. We'll tell you if a spot opens.",
  },
  filled: {
    variant: 'neutral',
    icon: 'people-outline',
    title: 'This game is full',
    message: 'It reopens if someone drops out.',
  },
  listingFit: {
    variant: 'neutral',
    icon: 'flash',
    title: 'Fits your listing',
    message: 'Position, level, time and distance match.',
  },
} satisfies Record<string, ComponentProps<typeof Banner>>;

interface PlayerBannerProps {
  opening: Opening;
  offer: Offer | undefined;
}

function getStateBannerName(
  { opening, offer }: PlayerBannerProps,
  now: number,
): keyof typeof BANNERS | null {
  const status = getOpeningStatus(opening, now);
  if (status === 'cancelled') return 'cancelled';
  if (offer?.status === 'confirmed') return null;
  if (opening.startsAt <= now) return 'started';
  if (offer?.status === 'declined') return 'declined';
  if (offer?.status === 'pending') return status === 'filled' ? 'pendingWhileFilled' : 'pending';
  if (status === 'filled') return 'filled';
  return offer?.status === 'withdrawn' ? 'withdrawn' : null;
}

/** Tells a player where they stand. The hero does that for a confirmed one. */
export function PlayerBanner(props: PlayerBannerProps): ReactElement | null {
  const bannerName = getStateBannerName(props, useNow());
  const isListingFit = useListingFit();

  if (bannerName) return <Banner {...BANNERS[bannerName]} />;
  return !props.offer && isListingFit(props.opening) ? <Banner {...BANNERS.listingFit} /> : null;
}

import type { Offer } from '@fresh-sheet/domain/openings/offer';
import { getOpeningStatus, isUpcoming, type Opening } from '@fresh-sheet/domain/openings/opening';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/core/useNow';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { OfferCard } from './OfferCard';

interface OfferSectionProps {
  title: string;
  offers: Offer[];
}

function OfferSection({ title, offers }: OfferSectionProps): ReactElement | null {
  if (offers.length === 0) return null;
  return (
    <Section title={joinDetails(title, String(offers.length))}>
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
    </Section>
  );
}

interface OfferSectionsProps {
  opening: Opening;
  offers: Offer[];
}

/** A blocked player who is confirmed stays listed, because they hold a spot until removed. */
export function OfferSections({ opening, offers }: OfferSectionsProps): ReactElement {
  const now = useNow();
  const blockedUserIds = useBlockedUserIds();
  const isOpen = getOpeningStatus(opening, now) === 'open';
  const sortedOffers = [...offers].sort((first, second) => first.createdAt - second.createdAt);
  const confirmedOffers = sortedOffers.filter(({ status }) => status === 'confirmed');
  const pendingOffers = sortedOffers.filter(
    ({ status, playerId }) => status === 'pending' && !blockedUserIds.has(playerId),
  );

  return (
    <>
      {isOpen && <OfferSection title="Can play" offers={pendingOffers} />}
      <OfferSection title="Confirmed" offers={confirmedOffers} />
      {!isOpen && isUpcoming(opening, now) && (
        <OfferSection title="If a spot opens" offers={pendingOffers} />
      )}
    </>
  );
}

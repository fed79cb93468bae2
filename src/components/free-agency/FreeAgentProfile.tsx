import type { Listing } from '@fresh-sheet/domain/free-agency/listing';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { MenuButton } from '@/components/ui/MenuButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { useContentMenuActions } from '@/hooks/moderation/useContentMenuActions';
import { ContactButtons } from './ContactButtons';
import { ListingProfile } from './ListingProfile';
import { MemberSection } from './MemberSection';

interface FreeAgentProfileProps {
  listing: Listing;
  query: UseQueryResult<unknown>;
}

/** Another user's listing. */
export function FreeAgentProfile({ listing, query }: FreeAgentProfileProps): ReactElement {
  const { userId, displayName, contactKinds } = listing;
  const { origin } = useSearchOrigin();
  const isBlocked = useBlockedUserIds().has(userId);
  const menuActions = useContentMenuActions(
    { kind: 'listing', id: userId },
    { userId, authorName: displayName },
  );

  const contactBar = (
    <ActionBar>
      <ContactButtons userId={userId} userName={displayName} kinds={contactKinds} isProminent />
    </ActionBar>
  );

  return (
    <ScrollScreen onRefresh={query.refetch} footer={!isBlocked && contactBar}>
      <ScreenHeader
        title="Free agent"
        action={<MenuButton title={displayName} actions={menuActions} />}
      />
      <OfflineBanner subject="a profile" query={query} />
      {isBlocked && (
        <Banner
          icon="ban-outline"
          title="You blocked this player"
          message="Neither of you can contact the other."
        />
      )}
      <ListingProfile listing={listing} origin={origin} />
      <MemberSection listing={listing} />
    </ScrollScreen>
  );
}

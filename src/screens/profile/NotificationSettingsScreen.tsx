import type { NotificationKind } from '@fresh-sheet/domain/notifications/notification';
import type { ReactElement } from 'react';
import { ActiveUserGate } from '@/components/auth/ActiveUserGate';
import { SignInGate } from '@/components/auth/SignInGate';
import { FavoriteOptionsSection } from '@/components/notifications/FavoriteOptionsSection';
import { KindSwitchSection } from '@/components/notifications/KindSwitchSection';
import { PushPermissionBanner } from '@/components/notifications/PushPermissionBanner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useManagerRoles } from '@/hooks/manager/useManagerRoles';

interface NotificationSettingsProps {
  disabledKinds: NotificationKind[];
}

function NotificationSettings({ disabledKinds }: NotificationSettingsProps): ReactElement {
  const userQuery = useCurrentUser();
  const { data: managerRoles = [] } = useManagerRoles();

  return (
    <ScrollScreen>
      <OfflineBanner subject="settings" query={userQuery} />
      <PushPermissionBanner />
      <KindSwitchSection
        title="Favorite rinks"
        kinds={['ice_report', 'schedule_change', 'event_reminder']}
        disabledKinds={disabledKinds}
      />
      <KindSwitchSection
        title="Free Agency"
        kinds={[
          'opening_match',
          'opening_offer',
          'game_update',
          'direct_message',
          'listing_expiry',
        ]}
        disabledKinds={disabledKinds}
      />
      {managerRoles.length > 0 && (
        <KindSwitchSection
          title="Rinks I manage"
          kinds={['manager_review', 'manager_favorite']}
          disabledKinds={disabledKinds}
        />
      )}
      <KindSwitchSection
        title="Replies and decisions"
        kinds={['review_reply', 'request_decision']}
        disabledKinds={disabledKinds}
      />
      <FavoriteOptionsSection />
    </ScrollScreen>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  return (
    <SignInGate
      title="Choose your updates"
      message="Sign in to get updates from your favorite rinks and your games."
    >
      <ActiveUserGate>
        {(user) => <NotificationSettings disabledKinds={user.disabledNotificationKinds} />}
      </ActiveUserGate>
    </SignInGate>
  );
}

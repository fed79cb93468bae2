import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActiveUserGate } from '@/components/auth/ActiveUserGate';
import { InboxButton } from '@/components/notifications/InboxButton';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { ProfileMenu } from '@/components/profile/ProfileMenu';
import { ProfileSkeleton } from '@/components/profile/ProfileSkeleton';
import { BadgesSection } from '@/components/rewards/BadgesSection';
import { ReferralCard } from '@/components/rewards/ReferralCard';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TabScreen } from '@/components/ui/TabScreen';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';

export function ProfileScreen(): ReactElement {
  const { navigate } = useNavigation();
  const userQuery = useCurrentUser();

  return (
    <TabScreen
      title="Profile"
      actions={
        <>
          {userQuery.data?.status === 'active' && <InboxButton />}
          <IconButton
            icon="settings-outline"
            label="Settings"
            variant="filled"
            onPress={() => navigate('Settings')}
          />
        </>
      }
    >
      <ActiveUserGate skeleton={<ProfileSkeleton />}>
        {(user) => (
          <ScrollScreen onRefresh={userQuery.refetch}>
            <OfflineBanner subject="your profile" query={userQuery} />
            <ProfileCard user={user} />
            <BadgesSection counts={user} />
            <ReferralCard referralCode={user.referralCode} />
            <ProfileMenu user={user} />
          </ScrollScreen>
        )}
      </ActiveUserGate>
    </TabScreen>
  );
}

import { REWARDS } from '@fresh-sheet/domain/rewards/points';
import { type ReactElement, useState } from 'react';
import { SignInSteps } from '@/components/auth/SignInSteps';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useUid } from '@/hooks/auth/useUid';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const uid = useUid();
  const [wasOpenedByGuest] = useState(uid === null);

  if (wasOpenedByGuest) return <SignInSteps referralCode={route.params?.referralCode} />;

  // Only an invitation link brings a signed-in user here.
  return (
    <ScrollScreen>
      <EmptyState
        icon="gift-outline"
        title="You're already a member"
        message={`Invitations are for new skaters. Share your own code to earn ${REWARDS.referral.points} points a friend.`}
        action={{ label: 'Invite a friend', onPress: () => navigation.replace('Referrals') }}
        secondaryAction={{ label: 'Not now', onPress: navigation.goBack }}
      />
    </ScrollScreen>
  );
}

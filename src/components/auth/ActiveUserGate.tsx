import type { User } from '@fresh-sheet/domain/accounts/user';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useOpenWebPage } from '@/hooks/core/useOpenWebPage';
import type { GuestInvitationProps } from './GuestInvitation';
import { SignInGate } from './SignInGate';

const ACCOUNT_INVITATION: GuestInvitationProps = {
  title: 'Get more ice time',
  message: 'Keep your favorite rinks, reports and games in one place.',
  benefits: [
    {
      icon: 'heart-outline',
      label: 'Follow your rinks',
      description: 'Get ice reports and schedule changes.',
    },
    {
      icon: 'snow-outline',
      label: 'Report the ice',
      description: 'Help other skaters and earn badges.',
    },
    {
      icon: 'people-outline',
      label: 'Find a game',
      description: 'List yourself, or fill a spot on your bench.',
    },
  ],
};

function SuspendedState(): ReactElement {
  const openWebPage = useOpenWebPage();

  return (
    <ScrollScreen>
      <EmptyState
        icon="hand-left-outline"
        title="Your account is suspended"
        message="You can still browse rinks, reports and schedules, but you can't post or contact other players."
        action={{ label: 'Contact support', onPress: () => openWebPage('support') }}
        secondaryAction={{ label: 'Read the terms', onPress: () => openWebPage('terms') }}
      />
    </ScrollScreen>
  );
}

interface ActiveUserGateProps {
  invitation?: GuestInvitationProps;
  skeleton?: ReactElement;
  children: (user: User) => ReactElement;
}

/** Renders `children` for an active user, or else the guest, suspended, error or loading state. */
export function ActiveUserGate({
  invitation = ACCOUNT_INVITATION,
  skeleton = <ListSkeleton />,
  children,
}: ActiveUserGateProps): ReactElement {
  const userQuery = useCurrentUser();
  const { data: user } = userQuery;

  function renderContent(): ReactElement {
    if (user?.status === 'active') return children(user);
    if (user?.status === 'suspended') return <SuspendedState />;
    return <QueryFallback query={userQuery} skeleton={skeleton} />;
  }

  return <SignInGate {...invitation}>{renderContent()}</SignInGate>;
}

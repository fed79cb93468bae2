import type { User } from '@fresh-sheet/domain/accounts/user';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useUid } from '@/hooks/auth/useUid';
import { useOpenWebPage } from '@/hooks/core/useOpenWebPage';
import { GuestProfile } from './GuestProfile';
import { ProfileSkeleton } from './ProfileSkeleton';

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

interface ActiveUserBoundaryProps {
  children: (user: User) => ReactElement;
}

/** Renders `children` for an active user, or else the guest, suspended, error or loading state. */
export function ActiveUserBoundary({ children }: ActiveUserBoundaryProps): ReactElement {
  const uid = useUid();
  const { data: user, error, refetch } = useCurrentUser();

  if (!uid) return <GuestProfile />;
  if (user?.status === 'active') return children(user);
  if (user?.status === 'suspended') return <SuspendedState />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return <ProfileSkeleton />;
}

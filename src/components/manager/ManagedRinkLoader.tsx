import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SignInGate } from '@/components/auth/SignInGate';
import { RinkNotListed } from '@/components/rinks/RinkNotListed';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useManagerRoles } from '@/hooks/manager/useManagerRoles';
import { useRink } from '@/hooks/rinks/useRink';

interface ManagedRinkLoaderProps {
  rinkId: string;
  children: (rink: Rink) => ReactElement;
}

function RoleRequiredState({ rinkId }: { rinkId: string }): ReactElement {
  const { navigate } = useNavigation();

  return (
    <ScrollScreen>
      <EmptyState
        icon="lock-closed-outline"
        title="You don't manage this rink"
        message="Your access may have been removed or passed to a new manager."
        action={{ label: 'Go to the rink', onPress: () => navigate('RinkDetail', { rinkId }) }}
        secondaryAction={{ label: 'Claim this rink', onPress: () => navigate('Claim', { rinkId }) }}
      />
    </ScrollScreen>
  );
}

function RoleGate({ rinkId, children }: ManagedRinkLoaderProps): ReactElement {
  const rolesQuery = useManagerRoles();
  const rinkQuery = useRink(rinkId);
  const hasRole = rolesQuery.data?.some((role) => role.rinkId === rinkId);
  // The cached roles of a manager who was just approved do not hold the rink yet.
  const areRolesCurrent = rolesQuery.isFetchedAfterMount && rolesQuery.isSuccess;

  if (rinkQuery.data === null) return <RinkNotListed />;
  if (!hasRole && areRolesCurrent) return <RoleRequiredState rinkId={rinkId} />;
  if (hasRole && rinkQuery.data) return children(rinkQuery.data);

  return (
    <QueryFallback
      query={hasRole ? rinkQuery : rolesQuery}
      skeleton={<ListSkeleton leadingShape="control" />}
    />
  );
}

/** Renders a screen's content for as long as the signed-in user manages the rink. */
export function ManagedRinkLoader(props: ManagedRinkLoaderProps): ReactElement {
  return (
    <SignInGate title="Manage your rink" message="Sign in with the account that claimed it.">
      <RoleGate key={props.rinkId} {...props} />
    </SignInGate>
  );
}

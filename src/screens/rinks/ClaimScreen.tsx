import type { ReactElement } from 'react';
import { SignInGate } from '@/components/auth/SignInGate';
import { ClaimFlow } from '@/components/claims/ClaimFlow';
import { ActiveRinkLoader } from '@/components/rinks/ActiveRinkLoader';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function ClaimScreen({ route }: RootScreenProps<'Claim'>): ReactElement {
  return (
    <SignInGate
      title="Do you run this rink?"
      message="Sign in to claim it, then manage its details, schedule and reviews."
    >
      <ActiveRinkLoader rinkId={route.params.rinkId}>
        {(rink) => (
          <>
            <ScreenHeader title="Claim this rink" subtitle={rink.name} />
            <ClaimFlow rink={rink} />
          </>
        )}
      </ActiveRinkLoader>
    </SignInGate>
  );
}

import type { ReactElement } from 'react';
import { SignInGate } from '@/components/auth/SignInGate';
import { ClaimFlow } from '@/components/claims/ClaimFlow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRinkDetail } from '@/hooks/rinks/useRinkDetail';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function ClaimScreen({ route }: RootScreenProps<'Claim'>): ReactElement {
  const { rinkId } = route.params;
  const rinkQuery = useRinkDetail(rinkId);

  return (
    <>
      <ScreenHeader title="Claim this rink" subtitle={rinkQuery.data?.name} />
      <SignInGate
        title="Run this rink?"
        message="Sign in to claim it, then manage its details, schedule and reviews."
      >
        <ClaimFlow key={rinkId} rinkQuery={rinkQuery} />
      </SignInGate>
    </>
  );
}

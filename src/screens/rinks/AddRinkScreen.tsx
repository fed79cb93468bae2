import type { ReactElement } from 'react';
import { AddRinkFlow } from '@/components/add-rink/AddRinkFlow';
import { SignInGate } from '@/components/auth/SignInGate';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function AddRinkScreen({ route }: RootScreenProps<'AddRink'>): ReactElement {
  return (
    <SignInGate
      title="Know a rink we missed?"
      message="Sign in to put it on the map. We'll tell you when it's approved."
    >
      <AddRinkFlow initialName={route.params?.name ?? ''} />
    </SignInGate>
  );
}

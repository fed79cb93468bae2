import { signOut } from 'firebase/auth';
import type { PropsWithChildren, ReactNode } from 'react';
import { useModeratorRole, useUser } from '../../api/users';
import { useServices } from '../../services';
import { UnloadedState } from '../ui/UnloadedState';
import { AuthPanel } from './AuthPanel';
import { RefusalPanel } from './RefusalPanel';

/** Only chooses what to show. The rules and the callables enforce the role. */
export function ModeratorGate({ uid, children }: PropsWithChildren<{ uid: string }>): ReactNode {
  const { auth } = useServices();
  const role = useModeratorRole(uid);
  const { data: user } = useUser(uid);

  if (role.data === null || user?.status === 'suspended') {
    return <RefusalPanel onChangeEmail={() => signOut(auth)} />;
  }
  if (role.data) return children;

  return (
    <AuthPanel title="Welcome back" message="Checking your access.">
      <UnloadedState hasError={role.hasError} />
    </AuthPanel>
  );
}

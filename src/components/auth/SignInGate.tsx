import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useUid } from '@/hooks/auth/useUid';
import { GuestInvitation, type GuestInvitationProps } from './GuestInvitation';

/** Shows a screen's content to a signed-in user, and an invitation to sign in to a guest. */
export function SignInGate({
  children,
  ...invitationProps
}: PropsWithChildren<GuestInvitationProps>): ReactNode {
  const uid = useUid();

  if (uid) return children;

  return (
    <ScrollScreen>
      <GuestInvitation {...invitationProps} />
    </ScrollScreen>
  );
}

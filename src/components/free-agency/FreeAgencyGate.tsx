import type { User } from '@fresh-sheet/domain/accounts/user';
import type { ReactElement } from 'react';
import { GuestInvitation } from '@/components/auth/GuestInvitation';
import { ActiveUserBoundary } from '@/components/profile/ActiveUserBoundary';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useUid } from '@/hooks/auth/useUid';

const BENEFITS = [
  {
    icon: 'flash-outline',
    label: 'Get called up',
    description: 'Hear about nearby games that fit you.',
  },
  {
    icon: 'people-outline',
    label: 'Fill your bench',
    description: 'The right players hear in seconds.',
  },
  {
    icon: 'lock-closed-outline',
    label: 'Keep your number private',
    description: 'You choose how people reach you.',
  },
] as const;

interface FreeAgencyGateProps {
  children: (user: User) => ReactElement;
}

/** Renders `children` for an active user. A guest sees what Free Agency offers. */
export function FreeAgencyGate({ children }: FreeAgencyGateProps): ReactElement {
  const uid = useUid();

  if (uid) return <ActiveUserBoundary>{children}</ActiveUserBoundary>;
  return (
    <ScrollScreen>
      <GuestInvitation
        title="Find a game, or a goalie"
        message="Teams that are short a player meet players who want more ice time."
        benefits={BENEFITS}
      />
    </ScrollScreen>
  );
}

import type { User } from '@fresh-sheet/domain/accounts/user';
import type { ReactElement } from 'react';
import { ActiveUserGate } from '@/components/auth/ActiveUserGate';
import type { GuestInvitationProps } from '@/components/auth/GuestInvitation';

const INVITATION: GuestInvitationProps = {
  title: 'Find a game, or a goalie',
  message: 'Teams that are short a player meet players who want more ice time.',
  benefits: [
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
  ],
};

interface FreeAgencyGateProps {
  children: (user: User) => ReactElement;
}

/** Renders `children` for an active user. A guest sees what Free Agency offers. */
export function FreeAgencyGate({ children }: FreeAgencyGateProps): ReactElement {
  return <ActiveUserGate invitation={INVITATION}>{children}</ActiveUserGate>;
}

import type { ReactElement } from 'react';
import { GuestInvitation } from '@/components/auth/GuestInvitation';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

const ACCOUNT_BENEFITS = [
  {
    icon: 'heart-outline',
    label: 'Follow your rinks',
    description: 'Hear about new reports and schedule changes.',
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
] as const;

export function GuestProfile(): ReactElement {
  return (
    <ScrollScreen>
      <GuestInvitation
        title="Get more ice time"
        message="Keep your favorite rinks, reports and games in one place."
        benefits={ACCOUNT_BENEFITS}
      />
    </ScrollScreen>
  );
}

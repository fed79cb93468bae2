import type { ReactElement } from 'react';
import { ActiveUserGate } from '@/components/auth/ActiveUserGate';
import { ReferralOverview } from '@/components/rewards/ReferralOverview';

export function ReferralsScreen(): ReactElement {
  return <ActiveUserGate>{(user) => <ReferralOverview user={user} />}</ActiveUserGate>;
}

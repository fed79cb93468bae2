import type { ReactElement } from 'react';
import { ActiveUserBoundary } from '@/components/profile/ActiveUserBoundary';
import { ReferralOverview } from '@/components/rewards/ReferralOverview';

export function ReferralsScreen(): ReactElement {
  return <ActiveUserBoundary>{(user) => <ReferralOverview user={user} />}</ActiveUserBoundary>;
}

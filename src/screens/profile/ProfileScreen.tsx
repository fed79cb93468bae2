import type { ReactElement } from 'react';
import { TabScreen } from '@/components/ui/TabScreen';

export function ProfileScreen(): ReactElement {
  return <TabScreen title="Profile" />;
}

import type { ReactElement } from 'react';
import { TabScreen } from '@/components/ui/TabScreen';

export function EventsScreen(): ReactElement {
  return <TabScreen title="Events" />;
}

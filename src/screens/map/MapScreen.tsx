import type { ReactElement } from 'react';
import { TabScreen } from '@/components/ui/TabScreen';

export function MapScreen(): ReactElement {
  return <TabScreen title="Map" />;
}

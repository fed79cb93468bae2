import type { ReactElement } from 'react';
import { TabScreen } from '@/components/ui/TabScreen';

export function FreeAgencyScreen(): ReactElement {
  return <TabScreen title="Free Agency" />;
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsRinkManager } from '@/hooks/manager/useIsRinkManager';

/** Leads from a rink's screen to its dashboard. Only the rink's manager sees it. */
export function ManageShortcut({ rinkId }: { rinkId: string }): ReactElement | null {
  const { navigate } = useNavigation();
  const isManager = useIsRinkManager(rinkId);
  if (!isManager) return null;

  return (
    <RowGroup>
      <ListRow
        icon="stats-chart-outline"
        label="Manage this rink"
        description="Schedule, reviews, listing and visits"
        onPress={() => navigate('ManagerDashboard', { rinkId }, { pop: true })}
      />
    </RowGroup>
  );
}

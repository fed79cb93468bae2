import type { ReactElement } from 'react';
import { Board } from '@/components/free-agency/Board';
import { BoardActionButton } from '@/components/free-agency/BoardActionButton';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { TabScreen } from '@/components/ui/TabScreen';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';

export function FreeAgencyScreen(): ReactElement {
  const isActiveUser = useCurrentUser().data?.status === 'active';

  return (
    <TabScreen title="Free Agency" actions={isActiveUser && <BoardActionButton />}>
      <FreeAgencyGate>{(user) => <Board uid={user.id} />}</FreeAgencyGate>
    </TabScreen>
  );
}

import type { ReactElement } from 'react';
import { RinkProblemForm } from '@/components/moderation/RinkProblemForm';
import { ActiveRinkLoader } from '@/components/rinks/ActiveRinkLoader';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function ReportProblemScreen({ route }: RootScreenProps<'ReportProblem'>): ReactElement {
  return (
    <ActiveRinkLoader rinkId={route.params.rinkId}>
      {(rink) => <RinkProblemForm rink={rink} />}
    </ActiveRinkLoader>
  );
}

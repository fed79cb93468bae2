import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';
import { ScheduleScreen } from '@/screens/events/ScheduleScreen';

export type ScheduleRouteParams = {
  Schedule: { rinkId: string; date?: LocalDate };
};

export const SCHEDULE_ROUTE_PATHS: PathConfigMap<ScheduleRouteParams> = {
  Schedule: APP_PATHS.schedule,
};

export function renderScheduleRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Schedule" component={ScheduleScreen} />
    </RootStack.Group>
  );
}

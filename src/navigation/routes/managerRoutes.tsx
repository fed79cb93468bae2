import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';

export type ManagerRouteParams = {
  ManagerDashboard: { rinkId?: string } | undefined;
};

export const MANAGER_ROUTE_PATHS: PathConfigMap<ManagerRouteParams> = {
  ManagerDashboard: APP_PATHS.managerDashboard,
};

export function renderManagerRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}

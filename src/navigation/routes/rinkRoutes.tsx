import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';

export type RinkRouteParams = {
  RinkDetail: { rinkId: string };
  AddRink: { name?: string } | undefined;
  Claim: { rinkId: string };
  MyFavorites: undefined;
  MyRinkRequests: undefined;
};

export const RINK_ROUTE_PATHS: PathConfigMap<RinkRouteParams> = {
  RinkDetail: APP_PATHS.rink,
  Claim: APP_PATHS.claim,
};

export function renderRinkRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}

import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';

export type OpeningRouteParams = {
  Opening: { openingId: string };
  OpeningForm: { rinkId?: string } | undefined;
  MyOpenings: undefined;
  MyGames: undefined;
};

export const OPENING_ROUTE_PATHS: PathConfigMap<OpeningRouteParams> = {
  Opening: APP_PATHS.opening,
};

export function renderOpeningRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}

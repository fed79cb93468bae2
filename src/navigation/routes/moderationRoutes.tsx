import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';

export type ModerationRouteParams = {
  ReportProblem: { rinkId: string };
  BlockedUsers: undefined;
};

export const MODERATION_ROUTE_PATHS: PathConfigMap<ModerationRouteParams> = {};

export function renderModerationRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}

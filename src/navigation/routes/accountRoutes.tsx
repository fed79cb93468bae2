import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';

export type AccountRouteParams = {
  SignIn: { referralCode?: string } | undefined;
  Settings: undefined;
};

export const ACCOUNT_ROUTE_PATHS: PathConfigMap<AccountRouteParams> = {
  SignIn: APP_PATHS.invitation,
};

export function renderAccountRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}

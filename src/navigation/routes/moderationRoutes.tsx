import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';
import { FORM_SCREEN_OPTIONS } from '@/navigation/screenOptions';
import { BlockedUsersScreen } from '@/screens/profile/BlockedUsersScreen';
import { ReportProblemScreen } from '@/screens/rinks/ReportProblemScreen';

export type ModerationRouteParams = {
  ReportProblem: { rinkId: string };
  BlockedUsers: undefined;
};

export const MODERATION_ROUTE_PATHS: PathConfigMap<ModerationRouteParams> = {
  BlockedUsers: 'settings/blocked-users',
};

export function renderModerationRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="BlockedUsers"
        component={BlockedUsersScreen}
        options={{ title: 'Blocked users' }}
      />
      <RootStack.Screen
        name="ReportProblem"
        component={ReportProblemScreen}
        options={{ ...FORM_SCREEN_OPTIONS, title: 'Report a problem' }}
      />
    </RootStack.Group>
  );
}

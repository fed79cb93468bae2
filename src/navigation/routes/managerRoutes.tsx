import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RinkEditSection } from '@/components/rink-editor/rinkEditSections';
import type { SessionDraft } from '@/hooks/manager/useSessionForm';
import { RootStack } from '@/navigation/rootStack';
import { FORM_SCREEN_OPTIONS } from '@/navigation/screenOptions';
import { CancelSessionScreen } from '@/screens/manager/CancelSessionScreen';
import { CloseDayScreen } from '@/screens/manager/CloseDayScreen';
import {
  type DashboardTab,
  ManagerDashboardScreen,
} from '@/screens/manager/ManagerDashboardScreen';
import { ReplyFormScreen } from '@/screens/manager/ReplyFormScreen';
import { RescheduleSessionScreen } from '@/screens/manager/RescheduleSessionScreen';
import { RinkEditScreen } from '@/screens/manager/RinkEditScreen';
import { ScheduleImportScreen } from '@/screens/manager/ScheduleImportScreen';
import { SessionFormScreen } from '@/screens/manager/SessionFormScreen';

export type ManagerRouteParams = {
  ManagerDashboard: { rinkId: string; tab?: DashboardTab };
  SessionForm: { rinkId: string } & SessionDraft;
  RescheduleSession: { rinkId: string; session: Session; date: LocalDate };
  CancelSession: { rinkId: string; session: Session; date: LocalDate | null };
  CloseDay: { rinkId: string; date: LocalDate };
  ScheduleImport: { rinkId: string };
  ReplyForm: { review: Review };
  RinkEdit: { rinkId: string; section: RinkEditSection };
};

export const MANAGER_ROUTE_PATHS: PathConfigMap<ManagerRouteParams> = {
  ManagerDashboard: APP_PATHS.managerDashboard,
};

export function renderManagerRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="ManagerDashboard"
        component={ManagerDashboardScreen}
        // A drag across the chart must not start the full-width back gesture of iOS 26.
        options={{ title: 'Manager dashboard', fullScreenGestureEnabled: false }}
      />
      <RootStack.Group screenOptions={FORM_SCREEN_OPTIONS}>
        <RootStack.Screen
          name="SessionForm"
          component={SessionFormScreen}
          options={{ title: 'Session' }}
        />
        <RootStack.Screen
          name="RescheduleSession"
          component={RescheduleSessionScreen}
          options={{ title: 'Change the time' }}
        />
        <RootStack.Screen
          name="CancelSession"
          component={CancelSessionScreen}
          options={{ title: 'Cancel session' }}
        />
        <RootStack.Screen
          name="CloseDay"
          component={CloseDayScreen}
          options={{ title: 'Close a day' }}
        />
        <RootStack.Screen
          name="ScheduleImport"
          component={ScheduleImportScreen}
          options={{ title: 'Import a schedule' }}
        />
        <RootStack.Screen
          name="ReplyForm"
          component={ReplyFormScreen}
          options={{ title: 'Reply' }}
        />
        <RootStack.Screen
          name="RinkEdit"
          component={RinkEditScreen}
          options={{ title: 'Listing' }}
        />
      </RootStack.Group>
    </RootStack.Group>
  );
}

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRouteParams } from './routes/accountRoutes';
import type { FreeAgencyRouteParams } from './routes/freeAgencyRoutes';
import type { ManagerRouteParams } from './routes/managerRoutes';
import type { ModerationRouteParams } from './routes/moderationRoutes';
import type { NotificationRouteParams } from './routes/notificationRoutes';
import type { OpeningRouteParams } from './routes/openingRoutes';
import type { ReportRouteParams } from './routes/reportRoutes';
import type { ReviewRouteParams } from './routes/reviewRoutes';
import type { RinkRouteParams } from './routes/rinkRoutes';
import type { ScheduleRouteParams } from './routes/scheduleRoutes';

export type TabParams = {
  Map: undefined;
  Events: undefined;
  FreeAgency: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountRouteParams &
  RinkRouteParams &
  ReportRouteParams &
  ReviewRouteParams &
  ScheduleRouteParams &
  NotificationRouteParams &
  FreeAgencyRouteParams &
  OpeningRouteParams &
  ManagerRouteParams &
  ModerationRouteParams;

export type RootScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  RouteName
>;

// Types `useNavigation()` in components and hooks, which may not import from navigation.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}

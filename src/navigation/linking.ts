import { APP_SCHEME } from '@fresh-sheet/domain/links/webUrl';
import type { LinkingOptions } from '@react-navigation/native';
import { parseLinkPath } from './parseLinkPath';
import { ACCOUNT_ROUTE_PATHS } from './routes/accountRoutes';
import { FREE_AGENCY_ROUTE_PATHS } from './routes/freeAgencyRoutes';
import { MANAGER_ROUTE_PATHS } from './routes/managerRoutes';
import { MODERATION_ROUTE_PATHS } from './routes/moderationRoutes';
import { NOTIFICATION_ROUTE_PATHS } from './routes/notificationRoutes';
import { OPENING_ROUTE_PATHS } from './routes/openingRoutes';
import { REPORT_ROUTE_PATHS } from './routes/reportRoutes';
import { REVIEW_ROUTE_PATHS } from './routes/reviewRoutes';
import { RINK_ROUTE_PATHS } from './routes/rinkRoutes';
import { SCHEDULE_ROUTE_PATHS } from './routes/scheduleRoutes';
import type { RootStackParams } from './routeTypes';

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: [`${APP_SCHEME}://`],
  getStateFromPath: parseLinkPath,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Map: '', Events: 'events', FreeAgency: 'free-agency', Profile: 'profile' },
      },
      ...ACCOUNT_ROUTE_PATHS,
      ...RINK_ROUTE_PATHS,
      ...REPORT_ROUTE_PATHS,
      ...REVIEW_ROUTE_PATHS,
      ...SCHEDULE_ROUTE_PATHS,
      ...NOTIFICATION_ROUTE_PATHS,
      ...FREE_AGENCY_ROUTE_PATHS,
      ...OPENING_ROUTE_PATHS,
      ...MANAGER_ROUTE_PATHS,
      ...MODERATION_ROUTE_PATHS,
    },
  },
};

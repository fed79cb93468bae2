import type { ReactElement } from 'react';
import { RootStack } from './rootStack';
import { renderAccountRoutes } from './routes/accountRoutes';
import { renderFreeAgencyRoutes } from './routes/freeAgencyRoutes';
import { renderManagerRoutes } from './routes/managerRoutes';
import { renderModerationRoutes } from './routes/moderationRoutes';
import { renderNotificationRoutes } from './routes/notificationRoutes';
import { renderOpeningRoutes } from './routes/openingRoutes';
import { renderReportRoutes } from './routes/reportRoutes';
import { renderReviewRoutes } from './routes/reviewRoutes';
import { renderRinkRoutes } from './routes/rinkRoutes';
import { renderScheduleRoutes } from './routes/scheduleRoutes';
import { DEFAULT_SCREEN_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  return (
    <RootStack.Navigator screenOptions={DEFAULT_SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      {renderAccountRoutes()}
      {renderRinkRoutes()}
      {renderReportRoutes()}
      {renderReviewRoutes()}
      {renderScheduleRoutes()}
      {renderNotificationRoutes()}
      {renderFreeAgencyRoutes()}
      {renderOpeningRoutes()}
      {renderManagerRoutes()}
      {renderModerationRoutes()}
    </RootStack.Navigator>
  );
}

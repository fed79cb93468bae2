import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';

export type NotificationRouteParams = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const NOTIFICATION_ROUTE_PATHS: PathConfigMap<NotificationRouteParams> = {};

export function renderNotificationRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}

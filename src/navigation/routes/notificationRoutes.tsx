import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { RootStack } from '@/navigation/rootStack';
import { InboxScreen } from '@/screens/profile/InboxScreen';
import { NotificationSettingsScreen } from '@/screens/profile/NotificationSettingsScreen';

export type NotificationRouteParams = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const NOTIFICATION_ROUTE_PATHS: PathConfigMap<NotificationRouteParams> = {
  Inbox: 'inbox',
  NotificationSettings: 'settings/notifications',
};

export function renderNotificationRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="Inbox"
        component={InboxScreen}
        options={({ navigation }) => ({
          title: 'Inbox',
          headerRight: () => (
            <IconButton
              icon="options-outline"
              label="Notification settings"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          ),
        })}
      />
      <RootStack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
        options={{ title: 'Notifications' }}
      />
    </RootStack.Group>
  );
}

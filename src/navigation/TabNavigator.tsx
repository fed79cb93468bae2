import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { SIZES, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { FreeAgencyScreen } from '@/screens/free-agency/FreeAgencyScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import type { TabParams } from './routeTypes';

const Tabs = createBottomTabNavigator<TabParams>();

function buildTabOptions(
  title: string,
  icon: 'map' | 'calendar' | 'people' | 'person-circle',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        color={focused ? 'link' : 'foregroundMuted'}
        size="lg"
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.foregroundMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPOGRAPHY.tabLabel,
        tabBarStyle: { height: SIZES.tabBar + insets.bottom, paddingTop: SPACING.xxs },
      }}
    >
      <Tabs.Screen name="Map" component={MapScreen} options={buildTabOptions('Map', 'map')} />
      <Tabs.Screen
        name="Events"
        component={EventsScreen}
        options={buildTabOptions('Events', 'calendar')}
      />
      <Tabs.Screen
        name="FreeAgency"
        component={FreeAgencyScreen}
        options={buildTabOptions('Free Agency', 'people')}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions('Profile', 'person-circle')}
      />
    </Tabs.Navigator>
  );
}

import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';
import { FORM_SCREEN_OPTIONS } from '@/navigation/screenOptions';
import { AddRinkScreen } from '@/screens/rinks/AddRinkScreen';
import { ClaimScreen } from '@/screens/rinks/ClaimScreen';
import { MyFavoritesScreen } from '@/screens/rinks/MyFavoritesScreen';
import { MyRinkRequestsScreen } from '@/screens/rinks/MyRinkRequestsScreen';
import { RinkDetailScreen } from '@/screens/rinks/RinkDetailScreen';

export type RinkRouteParams = {
  RinkDetail: { rinkId: string };
  AddRink: { name?: string } | undefined;
  Claim: { rinkId: string };
  MyFavorites: undefined;
  MyRinkRequests: undefined;
};

export const RINK_ROUTE_PATHS: PathConfigMap<RinkRouteParams> = {
  RinkDetail: APP_PATHS.rink,
  AddRink: 'add-rink',
  Claim: APP_PATHS.claim,
  MyFavorites: APP_PATHS.myFavorites,
  MyRinkRequests: APP_PATHS.myRinkRequests,
};

export function renderRinkRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="RinkDetail"
        component={RinkDetailScreen}
        options={{ headerShown: false, title: 'Rink' }}
      />
      <RootStack.Screen
        name="MyFavorites"
        component={MyFavoritesScreen}
        options={{ title: 'My favorites' }}
      />
      <RootStack.Screen
        name="MyRinkRequests"
        component={MyRinkRequestsScreen}
        options={{ title: 'Claims and added rinks' }}
      />
      <RootStack.Screen
        name="AddRink"
        component={AddRinkScreen}
        options={{ ...FORM_SCREEN_OPTIONS, title: 'Add a rink' }}
      />
      <RootStack.Screen
        name="Claim"
        component={ClaimScreen}
        options={{ ...FORM_SCREEN_OPTIONS, title: 'Claim this rink' }}
      />
    </RootStack.Group>
  );
}

import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';
import { FORM_SCREEN_OPTIONS } from '@/navigation/screenOptions';
import { MyGamesScreen } from '@/screens/free-agency/MyGamesScreen';
import { MyOpeningsScreen } from '@/screens/free-agency/MyOpeningsScreen';
import { OfferFormScreen } from '@/screens/free-agency/OfferFormScreen';
import { OpeningFormScreen } from '@/screens/free-agency/OpeningFormScreen';
import { OpeningScreen } from '@/screens/free-agency/OpeningScreen';
import { PrefilledOpeningFormScreen } from '@/screens/free-agency/PrefilledOpeningFormScreen';

export type OpeningRouteParams = {
  Opening: { openingId: string };
  OpeningForm: { rinkId?: string } | undefined;
  EditOpening: { openingId: string };
  RepostOpening: { openingId: string };
  OfferForm: { openingId: string };
  MyOpenings: undefined;
  MyGames: undefined;
};

export const OPENING_ROUTE_PATHS: PathConfigMap<OpeningRouteParams> = {
  Opening: APP_PATHS.opening,
  MyOpenings: 'my/openings',
  MyGames: 'my/games',
};

export function renderOpeningRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="Opening"
        component={OpeningScreen}
        options={{ title: 'Bench opening' }}
      />
      <RootStack.Screen
        name="MyOpenings"
        component={MyOpeningsScreen}
        options={{ title: 'My openings' }}
      />
      <RootStack.Screen name="MyGames" component={MyGamesScreen} options={{ title: 'My games' }} />
      <RootStack.Group screenOptions={FORM_SCREEN_OPTIONS}>
        <RootStack.Screen
          name="OpeningForm"
          component={OpeningFormScreen}
          options={{ title: 'Post opening' }}
        />
        <RootStack.Screen
          name="EditOpening"
          component={PrefilledOpeningFormScreen}
          options={{ title: 'Edit opening' }}
        />
        <RootStack.Screen
          name="RepostOpening"
          component={PrefilledOpeningFormScreen}
          options={{ title: 'Post again' }}
        />
        <RootStack.Screen
          name="OfferForm"
          component={OfferFormScreen}
          options={{ title: 'I can play' }}
        />
      </RootStack.Group>
    </RootStack.Group>
  );
}

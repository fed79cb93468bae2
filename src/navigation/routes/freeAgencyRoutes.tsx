import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';
import { FORM_SCREEN_OPTIONS } from '@/navigation/screenOptions';
import { ConversationScreen } from '@/screens/free-agency/ConversationScreen';
import { ConversationsScreen } from '@/screens/free-agency/ConversationsScreen';
import { FreeAgentScreen } from '@/screens/free-agency/FreeAgentScreen';
import { ListingFormScreen } from '@/screens/free-agency/ListingFormScreen';
import { MyListingScreen } from '@/screens/free-agency/MyListingScreen';

export type FreeAgencyRouteParams = {
  FreeAgent: { userId: string };
  ListingForm: undefined;
  MyListing: undefined;
  /** `userName` is the title until the first note exists. */
  Conversation: { userId: string; userName?: string };
  Conversations: undefined;
};

export const FREE_AGENCY_ROUTE_PATHS: PathConfigMap<FreeAgencyRouteParams> = {
  FreeAgent: 'players/:userId',
  MyListing: APP_PATHS.myListing,
  Conversation: APP_PATHS.conversation,
  Conversations: 'notes',
};

export function renderFreeAgencyRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="FreeAgent"
        component={FreeAgentScreen}
        options={{ title: 'Free agent' }}
      />
      <RootStack.Screen
        name="ListingForm"
        component={ListingFormScreen}
        options={{ ...FORM_SCREEN_OPTIONS, title: 'List me' }}
      />
      <RootStack.Screen
        name="MyListing"
        component={MyListingScreen}
        options={{ title: 'My listing' }}
      />
      <RootStack.Screen
        name="Conversation"
        component={ConversationScreen}
        // A link to another thread opens a new screen, so a draft never changes its recipient.
        getId={({ params }) => params.userId}
        options={{ title: 'Notes' }}
      />
      <RootStack.Screen
        name="Conversations"
        component={ConversationsScreen}
        options={{ title: 'Notes' }}
      />
    </RootStack.Group>
  );
}

import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';

export type FreeAgencyRouteParams = {
  FreeAgent: { userId: string };
  ListingForm: undefined;
  MyListing: undefined;
  /** `userName` is the title until the first note exists. */
  Conversation: { userId: string; userName?: string };
  Conversations: undefined;
};

export const FREE_AGENCY_ROUTE_PATHS: PathConfigMap<FreeAgencyRouteParams> = {
  MyListing: APP_PATHS.myListing,
  Conversation: APP_PATHS.conversation,
};

export function renderFreeAgencyRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}

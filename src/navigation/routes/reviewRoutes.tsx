import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';

export type ReviewRouteParams = {
  Reviews: { rinkId: string };
  ReviewForm: { rinkId: string };
  MyReviews: undefined;
};

export const REVIEW_ROUTE_PATHS: PathConfigMap<ReviewRouteParams> = { Reviews: APP_PATHS.reviews };

export function renderReviewRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}

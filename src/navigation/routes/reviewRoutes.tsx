import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { ReviewFormValues } from '@fresh-sheet/domain/reviews/reviewContracts';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';
import { FORM_SCREEN_OPTIONS } from '@/navigation/screenOptions';
import { MyReviewsScreen } from '@/screens/profile/MyReviewsScreen';
import { ReviewFormScreen } from '@/screens/rinks/ReviewFormScreen';
import { ReviewsScreen } from '@/screens/rinks/ReviewsScreen';

export type ReviewRouteParams = {
  Reviews: { rinkId: string };
  ReviewForm: { rinkId: string; initialValues?: ReviewFormValues };
  MyReviews: undefined;
};

export const REVIEW_ROUTE_PATHS: PathConfigMap<ReviewRouteParams> = {
  Reviews: APP_PATHS.reviews,
  MyReviews: APP_PATHS.myReviews,
};

export function renderReviewRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Reviews" component={ReviewsScreen} options={{ title: 'Reviews' }} />
      <RootStack.Screen
        name="ReviewForm"
        component={ReviewFormScreen}
        options={{ ...FORM_SCREEN_OPTIONS, title: 'Write a review' }}
      />
      <RootStack.Screen
        name="MyReviews"
        component={MyReviewsScreen}
        options={{ title: 'My reviews' }}
      />
    </RootStack.Group>
  );
}

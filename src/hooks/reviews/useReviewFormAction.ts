import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useNavigation } from '@react-navigation/native';
import type { MenuAction } from '@/components/ui/MenuButton';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useIsRinkManager } from '@/hooks/manager/useIsRinkManager';
import { useOwnReview } from './useOwnReview';

/**
 * Returns the action that opens the review form for `rink`, or null for the rink's manager.
 * A hidden review cannot be edited, so its author is led to the list that explains it.
 */
export function useReviewFormAction(rink: Pick<Rink, 'id' | 'name'>): MenuAction | null {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isManager = useIsRinkManager(rink.id);
  const { review } = useOwnReview(rink.id);

  if (isManager) return null;
  if (review?.status === 'hidden') {
    return {
      label: 'See your hidden review',
      icon: 'eye-off-outline',
      onPress: () => navigation.navigate('MyReviews'),
    };
  }

  return {
    label: review ? 'Edit your review' : 'Write a review',
    icon: 'create-outline',
    onPress: () =>
      requireSignIn({
        description: `open your review of ${rink.name}`,
        run: () => navigation.navigate('ReviewForm', { rinkId: rink.id }),
      }),
  };
}

import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useNavigation } from '@react-navigation/native';
import type { LabelledAction } from '@/components/ui/labelledAction';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useIsRinkManager } from '@/hooks/manager/useIsRinkManager';
import { useOwnReview } from './useOwnReview';

/** Returns the action that opens the review form for `rink`, or null for the rink's manager. */
export function useReviewFormAction(rink: Pick<Rink, 'id' | 'name'>): LabelledAction | null {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isManager = useIsRinkManager(rink.id);
  const { review } = useOwnReview(rink.id);

  if (isManager) return null;

  return {
    label: review ? 'Edit your review' : 'Write a review',
    onPress: () =>
      requireSignIn({
        description: `open your review of ${rink.name}`,
        run: () => navigation.navigate('ReviewForm', { rinkId: rink.id }),
      }),
  };
}

import { deleteReviewContract } from '@fresh-sheet/domain/reviews/reviewContracts';
import { useNavigation } from '@react-navigation/native';
import type { MenuAction } from '@/components/ui/MenuButton';
import { useCachedAccountData } from '@/hooks/auth/useCachedAccountData';
import { useCallable } from '@/hooks/core/useCallable';
import { useContentMenuActions } from '@/hooks/moderation/useContentMenuActions';
import { useFlagMenuAction } from '@/hooks/moderation/useFlagMenuAction';
import { useIsOwnContent } from '@/hooks/submissions/useIsOwnContent';
import { useRemovalActions } from '@/hooks/submissions/useRemovalActions';
import { useSubmissionQueue } from '@/hooks/submissions/useSubmissionQueue';
import { createManagerRolesSource } from '@/lib/api/managers';
import { isUnposted, type ListedReview } from '@/lib/offline/mergeSubmissions';

/** Returns the actions in the menu of a review, which also covers its manager's reply. */
export function useReviewMenuActions(review: ListedReview): MenuAction[] {
  const { rinkId, stars, body, visitedOn } = review;
  const navigation = useNavigation();
  const isOwnReview = useIsOwnContent(review);
  const isOwnReply = useCachedAccountData(createManagerRolesSource, (roles) =>
    roles.some((role) => role.rinkId === rinkId),
  );
  const moderationActions = useContentMenuActions({ kind: 'review', id: review.id }, review);
  const buildFlagAction = useFlagMenuAction();
  const { discard } = useSubmissionQueue();
  const deletion = useCallable(deleteReviewContract);
  const { deleteAction, discardAction } = useRemovalActions('review', {
    deleteFromServer: () => deletion.mutateAsync({ rinkId }),
    discardFromQueue: () => discard((item) => item.kind === 'review' && item.rinkId === rinkId),
  });

  const replyActions =
    review.managerReply && !isOwnReply ? [buildFlagAction({ kind: 'reply', id: review.id })] : [];

  if (!isOwnReview) return [...moderationActions, ...replyActions];

  const removalAction = isUnposted(review) ? discardAction : deleteAction;
  if (review.status === 'hidden') return [removalAction];

  const editAction: MenuAction = {
    label: 'Edit review',
    icon: 'create-outline',
    onPress: () =>
      navigation.navigate('ReviewForm', { rinkId, initialValues: { stars, body, visitedOn } }),
  };
  return [editAction, removalAction, ...replyActions];
}

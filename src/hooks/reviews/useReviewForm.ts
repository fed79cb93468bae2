import {
  type ReviewFormValues,
  reviewFormSchema,
} from '@fresh-sheet/domain/reviews/reviewContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { zodResolver } from '@hookform/resolvers/zod';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { useQueuedForm } from '@/hooks/submissions/useQueuedForm';
import { useSubmissionQueue } from '@/hooks/submissions/useSubmissionQueue';
import { ignoreStorageError } from '@/lib/offline/versionedStorage';
import { useOwnReview } from './useOwnReview';

interface ReviewForm {
  form: UseFormReturn<ReviewFormValues>;
  submitForm(): Promise<void>;
  errorMessage: string | null;
  /** 'unknown' means that the phone is offline and cannot tell whether a review exists. */
  mode: 'create' | 'edit' | 'unknown';
}

/** The form opens at once. An existing review that loads later fills the untouched fields. */
export function useReviewForm(
  rink: Pick<Rink, 'id' | 'name'>,
  initialValues: ReviewFormValues | undefined,
): ReviewForm {
  const { enqueue, discard } = useSubmissionQueue();
  const ownReview = useOwnReview(rink.id);
  const review = initialValues ?? ownReview.review;
  const form = useForm<ReviewFormValues>({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: { stars: undefined, body: '', visitedOn: null },
    values: review && { stars: review.stars, body: review.body, visitedOn: review.visitedOn },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, errors } = form.formState;
  const { saveAndClose, storageErrorMessage } = useQueuedForm(isDirty);

  async function enqueueReview({ stars, body, visitedOn = null }: ReviewFormValues): Promise<void> {
    await enqueue(rink, { kind: 'review', content: { stars, body, visitedOn } });
    // A refused version is kept only until its replacement is stored.
    await discard(({ rinkId, status }) => rinkId === rink.id && status === 'refused').catch(
      ignoreStorageError,
    );
  }

  // The keyboard can push the stars and their error out of view.
  const starsReminder = errors.stars && isDirty ? 'The stars are still missing.' : null;
  const blankFormMode = ownReview.isUnknown ? 'unknown' : 'create';
  return {
    form,
    mode: review ? 'edit' : blankFormMode,
    submitForm: form.handleSubmit((values) => saveAndClose(() => enqueueReview(values))),
    errorMessage: starsReminder ?? storageErrorMessage,
  };
}

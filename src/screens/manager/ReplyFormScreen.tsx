import { replyFormSchema, saveReplyContract } from '@fresh-sheet/domain/managers/managerContracts';
import { REPLY_MAX_LENGTH } from '@fresh-sheet/domain/managers/managerLimits';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ManagedRinkLoader } from '@/components/manager/ManagedRinkLoader';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { useFormCallable } from '@/hooks/core/useFormCallable';
import type { RootScreenProps } from '@/navigation/routeTypes';

function ReplyForm({ review }: { review: Review }): ReactElement {
  const isEditing = review.managerReply !== null;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(replyFormSchema),
    defaultValues: { text: review.managerReply ?? '' },
  });
  const mutation = useFormCallable(saveReplyContract, {
    hasUnsavedChanges: formState.isDirty,
    successMessage: isEditing ? 'Reply updated' : 'Reply posted',
  });
  const submitForm = handleSubmit(({ text }) =>
    mutation.mutate({ rinkId: review.rinkId, reviewId: review.id, text }),
  );

  return (
    <FormScreen
      footer={
        <SubmitBar
          label={isEditing ? 'Save reply' : 'Post reply'}
          mutation={mutation}
          onPress={submitForm}
        />
      }
    >
      <ReviewCard review={{ ...review, managerReply: null }} />
      <FormTextField
        control={control}
        name="text"
        label="Your reply"
        hint="It's public, and signed as the rink."
        multiline
        autoFocus
        characterLimit={REPLY_MAX_LENGTH}
      />
    </FormScreen>
  );
}

export function ReplyFormScreen({ route }: RootScreenProps<'ReplyForm'>): ReactElement {
  const { review } = route.params;

  return (
    <ManagedRinkLoader rinkId={review.rinkId}>
      {() => <ReplyForm review={review} />}
    </ManagedRinkLoader>
  );
}

import {
  REVIEW_BODY_LIMITS,
  type ReviewFormValues,
} from '@fresh-sheet/domain/reviews/reviewContracts';
import { REWARDS } from '@fresh-sheet/domain/rewards/points';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { SURFACE_NOUNS } from '@fresh-sheet/domain/rinks/rinkLabels';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useReviewForm } from '@/hooks/reviews/useReviewForm';
import { StarInput } from './StarInput';
import { VisitDateField } from './VisitDateField';

interface ReviewFormProps {
  rink: Pick<Rink, 'id' | 'name' | 'surface' | 'timeZone'>;
  initialValues: ReviewFormValues | undefined;
}

export function ReviewForm({ rink, initialValues }: ReviewFormProps): ReactElement {
  const { form, submitForm, errorMessage, mode } = useReviewForm(rink, initialValues);
  const isEditing = mode === 'edit';

  return (
    <FormScreen
      footer={
        <ActionBar errorMessage={errorMessage}>
          <Button
            label={isEditing ? 'Save review' : `Post review · +${REWARDS.review.points} points`}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <ScreenHeader title={isEditing ? 'Edit review' : 'Write a review'} subtitle={rink.name} />
      {mode === 'unknown' && (
        <Banner
          icon="cloud-offline-outline"
          title="You're offline"
          message="If you've reviewed this rink before, this will replace that review."
        />
      )}
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarInput
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="body"
        label="Your review"
        placeholder={`The ${SURFACE_NOUNS[rink.surface]}, the crowd, the rentals, the parking…`}
        multiline
        characterLimit={REVIEW_BODY_LIMITS.maxLength}
      />
      <VisitDateField control={form.control} timeZone={rink.timeZone} />
    </FormScreen>
  );
}

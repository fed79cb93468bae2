import {
  FLAG_REASON_LABELS,
  type RinkFlagReason,
  rinkFlagReasonSchema,
} from '@fresh-sheet/domain/moderation/flag';
import {
  FLAG_DETAILS_MAX_LENGTH,
  flagRinkContract,
} from '@fresh-sheet/domain/moderation/flagContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import type { IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { useFormCallable } from '@/hooks/core/useFormCallable';

const REASON_ROWS: Record<RinkFlagReason, { icon: IconName; description: string }> = {
  wrong_details: { icon: 'create-outline', description: 'Name, pin, hours or amenities' },
  closed_permanently: { icon: 'close-circle-outline', description: 'Not just for the season' },
  duplicate: { icon: 'copy-outline', description: 'This rink is listed twice' },
};

const DETAILS_LABELS: Record<RinkFlagReason, string> = {
  wrong_details: 'What should it say?',
  closed_permanently: 'How do you know? (optional)',
  duplicate: 'What is the other listing called? (optional)',
};

export function RinkProblemForm({ rink }: { rink: Pick<Rink, 'id' | 'name'> }): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(flagRinkContract.request),
    defaultValues: { rinkId: rink.id, details: '' },
  });
  const { field: reasonField, fieldState } = useController({ control, name: 'reason' });
  const submission = useFormCallable(flagRinkContract, {
    hasUnsavedChanges: formState.dirtyFields.details === true,
    successMessage: 'Thanks. A moderator will check this listing.',
  });
  const submitForm = handleSubmit((request) => submission.mutate(request));

  return (
    <FormScreen
      footer={<SubmitBar label="Send to moderators" mutation={submission} onPress={submitForm} />}
    >
      <ScreenHeader title="Report a problem" subtitle={rink.name} />
      <AppText color="foregroundMuted">
        Spotted a mistake? A moderator will check it and fix the listing.
      </AppText>
      <Field label="What's wrong?" errorMessage={fieldState.error?.message}>
        <RowGroup>
          {rinkFlagReasonSchema.options.map((reason) => (
            <ChoiceRow
              key={reason}
              role="radio"
              label={FLAG_REASON_LABELS[reason]}
              {...REASON_ROWS[reason]}
              isChecked={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </RowGroup>
      </Field>
      {reasonField.value && (
        <FormTextField
          control={control}
          name="details"
          label={DETAILS_LABELS[reasonField.value]}
          multiline
          characterLimit={FLAG_DETAILS_MAX_LENGTH}
        />
      )}
    </FormScreen>
  );
}

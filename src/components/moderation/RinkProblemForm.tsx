import {
  FLAG_REASON_LABELS,
  type RinkFlagReason,
  rinkFlagReasonSchema,
} from '@fresh-sheet/domain/moderation/flag';
import {
  FLAG_DETAILS_MAX_LENGTH,
  flagRinkContract,
} from '@fresh-sheet/domain/moderation/flagContracts';
import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import type { IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCallable } from '@/hooks/core/useCallable';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { useToast } from '@/hooks/core/useToast';
import { playSuccessHaptic } from '@/lib/device/haptics';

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
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(flagRinkContract.request),
    defaultValues: { rinkId: rink.id, details: '' },
  });
  const { field: reasonField, fieldState } = useController({ control, name: 'reason' });
  const { allowLeaving } = useDiscardGuard(formState.dirtyFields.details === true);
  const submission = useCallable(flagRinkContract);

  function closeForm(): void {
    playSuccessHaptic();
    showToast('Thanks. A moderator will check this listing.');
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      footer={
        <ActionBar errorMessage={submission.error && getErrorMessage(submission.error)}>
          <Button
            label="Send to moderators"
            isLoading={submission.isPending}
            onPress={handleSubmit((request) =>
              submission.mutate(request, { onSuccess: closeForm }),
            )}
          />
        </ActionBar>
      }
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

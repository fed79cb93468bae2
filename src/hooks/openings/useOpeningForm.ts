import {
  type OpeningFormValues,
  openingFormSchema,
  saveOpeningContract,
} from '@fresh-sheet/domain/openings/openingContracts';
import { getStartTimeErrorCode } from '@fresh-sheet/domain/openings/startTime';
import { getRefusalMessage } from '@fresh-sheet/domain/refusals/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, type DefaultValues, useForm } from 'react-hook-form';
import { useCallable } from '@/hooks/core/useCallable';
import { useCloseForm } from '@/hooks/core/useCloseForm';
import { useNow } from '@/hooks/core/useNow';
import { usePushExplanation } from '@/hooks/notifications/usePushExplanation';
import { getFormErrorMessage } from '@/lib/getFormErrorMessage';

export interface OpeningFormOptions {
  defaultValues: DefaultValues<OpeningFormValues>;
  /** Null posts a new opening. */
  editedOpeningId: string | null;
}

interface OpeningFormState {
  control: Control<OpeningFormValues>;
  submitForm(): void;
  submitCount: number;
  isSaving: boolean;
  errorMessage: string | null;
}

export function useOpeningForm({
  defaultValues,
  editedOpeningId,
}: OpeningFormOptions): OpeningFormState {
  const now = useNow();
  const explainPush = usePushExplanation();
  const [openingId] = useState(() => editedOpeningId ?? randomUUID());
  const { control, formState, handleSubmit, setError } = useForm<OpeningFormValues>({
    resolver: zodResolver(openingFormSchema),
    // `FormScreen` scrolls to the first error, which may be above the first invalid text input.
    shouldFocusError: false,
    defaultValues,
  });
  const closeForm = useCloseForm(formState.isDirty);
  const { mutate, error, isPending } = useCallable(saveOpeningContract);

  function showOpening(): void {
    if (editedOpeningId) {
      closeForm('Opening saved');
    } else {
      closeForm('Opening posted', StackActions.replace('Opening', { openingId }));
      explainPush('opening');
    }
  }

  const submitForm = handleSubmit(({ rink, ...details }) => {
    const errorCode = getStartTimeErrorCode(details, rink.timeZone, now);
    if (errorCode) setError('startMinute', { message: getRefusalMessage({ errorCode }) });
    else mutate({ ...details, openingId, rinkId: rink.id }, { onSuccess: showOpening });
  });

  const { errors, submitCount } = formState;
  const errorMessage = getFormErrorMessage(errors, error);
  return { control, submitForm, submitCount, isSaving: isPending, errorMessage };
}

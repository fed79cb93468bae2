import {
  type OpeningFormValues,
  openingFormSchema,
  saveOpeningContract,
} from '@fresh-sheet/domain/openings/openingContracts';
import { getStartTimeErrorCode } from '@fresh-sheet/domain/openings/startTime';
import { getRefusalMessage } from '@fresh-sheet/domain/refusals/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, type DefaultValues, useForm } from 'react-hook-form';
import { useCallable } from '@/hooks/core/useCallable';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { useToast } from '@/hooks/core/useToast';
import { usePushExplanation } from '@/hooks/notifications/usePushExplanation';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { getFormErrorMessage } from '@/lib/getFormErrorMessage';
import { useServices } from '@/lib/providers/ServicesProvider';

export interface OpeningFormOptions {
  defaultValues: DefaultValues<OpeningFormValues>;
  /** Null posts a new opening. */
  editedOpeningId: string | null;
}

interface OpeningFormState {
  control: Control<OpeningFormValues>;
  submitForm(): void;
  isSaving: boolean;
  errorMessage: string | null;
}

export function useOpeningForm({
  defaultValues,
  editedOpeningId,
}: OpeningFormOptions): OpeningFormState {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { showToast } = useToast();
  const explainPush = usePushExplanation();
  const [openingId] = useState(() => editedOpeningId ?? randomUUID());
  const { control, formState, handleSubmit, setError } = useForm<OpeningFormValues>({
    resolver: zodResolver(openingFormSchema),
    defaultValues,
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const { mutate, error, isPending } = useCallable(saveOpeningContract);

  function closeForm(): void {
    playSuccessHaptic();
    allowLeaving();
    if (editedOpeningId) {
      showToast('Opening saved');
      navigation.goBack();
    } else {
      showToast('Opening posted');
      navigation.dispatch(StackActions.replace('Opening', { openingId }));
      explainPush('opening');
    }
  }

  const submitForm = handleSubmit(({ rink, ...details }) => {
    const errorCode = getStartTimeErrorCode(details, rink.timeZone, clock.now());
    if (errorCode) setError('startMinute', { message: getRefusalMessage({ errorCode }) });
    else mutate({ ...details, openingId, rinkId: rink.id }, { onSuccess: closeForm });
  });

  const errorMessage = getFormErrorMessage(formState.errors, error);
  return { control, submitForm, isSaving: isPending, errorMessage };
}

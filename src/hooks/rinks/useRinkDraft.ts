import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import {
  addRinkContract,
  type RinkAddressForm,
  type RinkTypeForm,
  rinkAddressFormSchema,
  rinkTypeFormSchema,
} from '@fresh-sheet/domain/rinks/rinkContracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { useCallable } from '@/hooks/core/useCallable';
import { useCloseForm } from '@/hooks/core/useCloseForm';
import { usePushExplanation } from '@/hooks/notifications/usePushExplanation';

export interface RinkDraft {
  addressForm: UseFormReturn<RinkAddressForm>;
  typeForm: UseFormReturn<RinkTypeForm>;
  isSubmitting: boolean;
  error: Error | null;
  clearError(): void;
  /** Sends the rink for review, then replaces the screen with the pending rink. */
  submitRink(pin: Coordinates): void;
}

/** Holds the forms of Add rink, so that their values outlive each step. */
export function useRinkDraft(initialName: string): RinkDraft {
  const [rinkId] = useState(() => randomUUID());
  const addressForm = useForm({
    resolver: zodResolver(rinkAddressFormSchema),
    defaultValues: { name: initialName, address: '', town: '' },
  });
  const typeForm = useForm<RinkTypeForm>({
    resolver: zodResolver(rinkTypeFormSchema),
    defaultValues: { surface: 'ice', access: 'public' },
  });
  const closeForm = useCloseForm(addressForm.formState.isDirty);
  const explainPush = usePushExplanation();
  const { mutate, isPending, error, reset } = useCallable(addRinkContract);

  function showPendingRink(): void {
    closeForm(null, StackActions.replace('RinkDetail', { rinkId }));
    explainPush('new_rink');
  }

  function submitRink(pin: Coordinates): void {
    const { name, address } = addressForm.getValues();
    const submitForm = typeForm.handleSubmit((rinkType) =>
      mutate({ rinkId, name, address, ...pin, ...rinkType }, { onSuccess: showPendingRink }),
    );
    submitForm();
  }

  return { addressForm, typeForm, isSubmitting: isPending, error, clearError: reset, submitRink };
}

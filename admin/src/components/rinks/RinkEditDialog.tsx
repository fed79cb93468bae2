import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import { correctRinkContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { editableRinkSchema, type RinkEdit } from '@fresh-sheet/domain/rinks/rinkEdit';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useCallFunction } from '../../api/useCallFunction';
import { FormDialog } from '../ui/FormDialog';
import { useShowToast } from '../ui/ToastProvider';
import { RinkEditFields, type RinkFormValues } from './RinkEditFields';

function buildFormValues(rink: Rink): RinkFormValues {
  return {
    name: rink.name,
    address: rink.address ?? '',
    city: rink.city,
    location: { lat: rink.lat, lng: rink.lng },
    timeZone: rink.timeZone,
    surface: rink.surface,
    setting: rink.setting,
    access: rink.access,
    amenities: rink.amenities,
    hours: rink.hours,
    hoursNote: rink.hoursNote ?? '',
    phone: rink.phone ? formatPhoneNumber(rink.phone) : '',
    website: rink.website ?? '',
  };
}

interface RinkEditDialogProps {
  rink: Rink;
  onClose: () => void;
}

export function RinkEditDialog({ rink, onClose }: RinkEditDialogProps): ReactElement {
  const callFunction = useCallFunction();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(editableRinkSchema),
    defaultValues: buildFormValues(rink),
  });
  const { dirtyFields, isDirty } = form.formState;
  const submission = useMutation({
    mutationFn: (edit: RinkEdit) => callFunction(correctRinkContract, { rinkId: rink.id, edit }),
    onSuccess: () => showToast({ message: 'Changes saved.' }),
  });

  /** An untouched field is left out, so that it cannot undo an edit made since the form opened. */
  function saveChangedFields(values: RinkEdit): void {
    const changedEntries = Object.entries(values).filter(([name]) => name in dirtyFields);
    submission.mutate(Object.fromEntries(changedEntries));
  }

  return (
    <FormDialog
      title={`Edit ${rink.name}`}
      submitButton={{ label: 'Save', variant: 'primary' }}
      submission={submission}
      hasUnsavedChanges={isDirty}
      onSubmit={form.handleSubmit(saveChangedFields)}
      onClose={onClose}
    >
      <RinkEditFields form={form} storedTimeZone={rink.timeZone} />
    </FormDialog>
  );
}

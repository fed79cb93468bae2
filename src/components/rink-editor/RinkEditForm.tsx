import { updateRinkContract } from '@fresh-sheet/domain/managers/managerContracts';
import type { RinkEdit } from '@fresh-sheet/domain/rinks/rinkEdit';
import type { PropsWithChildren, ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { FormScreen } from '@/components/ui/FormScreen';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { useFormCallable } from '@/hooks/core/useFormCallable';

interface RinkEditFormProps<Values extends FieldValues, Edit> extends PropsWithChildren {
  rinkId: string;
  form: UseFormReturn<Values, unknown, Edit>;
  /** An error that belongs to no single field. */
  validationMessage?: string;
}

/** The frame of a form whose output is an edit of the rink. */
export function RinkEditForm<Values extends FieldValues, Edit extends RinkEdit>({
  rinkId,
  form,
  validationMessage,
  children,
}: RinkEditFormProps<Values, Edit>): ReactElement {
  const mutation = useFormCallable(updateRinkContract, {
    hasUnsavedChanges: form.formState.isDirty,
    successMessage: 'Listing updated',
  });
  const submitForm = form.handleSubmit((edit) => mutation.mutate({ rinkId, edit }));

  return (
    <FormScreen
      footer={
        <SubmitBar
          label="Save"
          mutation={mutation}
          validationMessage={validationMessage}
          onPress={submitForm}
        />
      }
    >
      {children}
    </FormScreen>
  );
}

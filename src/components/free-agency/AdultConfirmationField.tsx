import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import type { FormFieldProps } from '@/components/ui/formFieldProps';
import { RowGroup } from '@/components/ui/RowGroup';

export function AdultConfirmationField<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output, boolean>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label="Age" errorMessage={fieldState.error?.message}>
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          label="I am 18 or older"
          isChecked={field.value}
          onPress={() => field.onChange(!field.value)}
        />
      </RowGroup>
    </Field>
  );
}

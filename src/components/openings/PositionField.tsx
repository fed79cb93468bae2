import {
  POSITION_LABELS,
  POSITIONS,
  type Position,
} from '@fresh-sheet/domain/free-agency/position';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import type { FormFieldProps } from '@/components/ui/formFieldProps';
import { OptionTiles } from '@/components/ui/OptionTiles';

export function PositionField<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output, Position>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field
      label="Position"
      hint="Skater means forward or defense."
      errorMessage={fieldState.error?.message}
    >
      <OptionTiles
        role="radio"
        options={POSITIONS}
        getLabel={(position) => POSITION_LABELS[position]}
        isSelected={(position) => position === field.value}
        onPress={field.onChange}
      />
    </Field>
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { Field, type FieldProps } from './Field';

export function TextField({
  label,
  error,
  ...inputProps
}: FieldProps & ComponentProps<'input'>): ReactElement {
  return (
    <Field label={label} error={error}>
      {(controlProps) => <input {...controlProps} {...inputProps} />}
    </Field>
  );
}

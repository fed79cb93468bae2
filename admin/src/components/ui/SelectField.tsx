import type { ComponentProps, ReactElement } from 'react';
import { Field, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps, ComponentProps<'select'> {
  labelsByValue: Record<string, string>;
}

export function SelectField({
  label,
  error,
  labelsByValue,
  ...selectProps
}: SelectFieldProps): ReactElement {
  return (
    <Field label={label} error={error}>
      {(controlProps) => (
        <select {...controlProps} {...selectProps}>
          {Object.entries(labelsByValue).map(([value, optionLabel]) => (
            <option key={value} value={value}>
              {optionLabel}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

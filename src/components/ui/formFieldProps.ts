import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a component to a field of a react-hook-form form whose value is a `Value`. */
export interface FormFieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

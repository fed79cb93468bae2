import { type ReactElement, useId } from 'react';
import { FieldError } from './FieldError';

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

export interface FieldProps {
  label: string;
  error?: { message?: string };
}

/** A form control with its label above and its error below. */
export function Field({
  label,
  error,
  children: renderControl,
}: FieldProps & { children: (controlProps: ControlProps) => ReactElement }): ReactElement {
  const id = useId();
  const errorId = error && `${id}-error`;

  return (
    <div className="field">
      <label htmlFor={id} className="label">
        {label}
      </label>
      {renderControl({ id, 'aria-invalid': Boolean(error), 'aria-describedby': errorId })}
      <FieldError id={errorId} message={error?.message} />
    </div>
  );
}

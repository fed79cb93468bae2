import type { ReactElement } from 'react';

interface FieldErrorProps {
  id?: string;
  message: string | null | undefined;
}

export function FieldError({ id, message }: FieldErrorProps): ReactElement | null {
  if (!message) return null;
  return (
    <p id={id} role="alert" className="field-error">
      {message}
    </p>
  );
}

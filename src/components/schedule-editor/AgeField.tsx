import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '@/components/ui/TextField';
import type { SessionForm } from '@/hooks/manager/useSessionForm';

const AGE_MAX_DIGIT_COUNT = 3;

interface AgeFieldProps {
  form: SessionForm;
  name: 'details.minAge' | 'details.maxAge';
  label: string;
}

export function AgeField({ form, name, label }: AgeFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { deps: 'details.maxAge' },
  });

  function changeAge(text: string): void {
    const digits = text.replace(/\D/g, '');
    field.onChange(digits ? Number(digits) : null);
  }

  return (
    <TextField
      ref={field.ref}
      label={label}
      placeholder="Any"
      keyboardType="number-pad"
      maxLength={AGE_MAX_DIGIT_COUNT}
      value={String(field.value ?? '')}
      errorMessage={fieldState.error?.message}
      onChangeText={changeAge}
      onBlur={field.onBlur}
    />
  );
}

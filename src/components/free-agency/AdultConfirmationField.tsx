import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';

interface AdultConfirmationFieldProps {
  value: boolean;
  onChange: (isAdult: boolean) => void;
  errorMessage?: string;
}

export function AdultConfirmationField({
  value,
  onChange,
  errorMessage,
}: AdultConfirmationFieldProps): ReactElement {
  return (
    <Field label="Age" errorMessage={errorMessage}>
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          label="I am 18 or older"
          isChecked={value}
          onPress={() => onChange(!value)}
        />
      </RowGroup>
    </Field>
  );
}

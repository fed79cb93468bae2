import {
  POSITION_LABELS,
  POSITIONS,
  type Position,
} from '@fresh-sheet/domain/free-agency/position';
import type { ReactElement } from 'react';
import { SingleSelectChips } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';

interface PositionFieldProps {
  value: Position | undefined;
  onChange: (position: Position) => void;
  errorMessage?: string;
}

export function PositionField({ errorMessage, ...chipProps }: PositionFieldProps): ReactElement {
  return (
    <Field label="Position" hint="Skater means forward or defense." errorMessage={errorMessage}>
      <SingleSelectChips
        options={POSITIONS}
        getLabel={(position) => POSITION_LABELS[position]}
        {...chipProps}
      />
    </Field>
  );
}

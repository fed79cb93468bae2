import {
  POSITION_LABELS,
  POSITIONS,
  type Position,
} from '@fresh-sheet/domain/free-agency/position';
import type { ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { OptionTiles } from '@/components/ui/OptionTiles';

interface PositionFieldProps {
  value: Position | undefined;
  onChange: (position: Position) => void;
  errorMessage?: string;
}

export function PositionField({ value, onChange, errorMessage }: PositionFieldProps): ReactElement {
  return (
    <Field label="Position" hint="Skater means forward or defense." errorMessage={errorMessage}>
      <OptionTiles
        role="radio"
        options={POSITIONS}
        getLabel={(position) => POSITION_LABELS[position]}
        isSelected={(position) => position === value}
        onPress={onChange}
      />
    </Field>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { ChoiceRow } from './ChoiceRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface ChoiceProps<Value> {
  options: readonly Value[];
  getLabel: (option: Value) => string;
  getDescription?: (option: Value) => string | null;
  value: Value;
  onChange: (value: Value) => void;
}

interface ChoiceSheetProps<Value> extends ChoiceProps<Value>, PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/** A sheet that closes when one of its options is chosen. `children` go below the options. */
export function ChoiceSheet<Value>({
  options,
  getLabel,
  getDescription,
  value,
  onChange,
  children,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  function selectOption(option: Value): void {
    sheetProps.onClose();
    onChange(option);
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map((option) => (
          <ChoiceRow
            key={getLabel(option)}
            role="radio"
            label={getLabel(option)}
            description={getDescription?.(option)}
            isChecked={option === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
      {children}
    </Sheet>
  );
}

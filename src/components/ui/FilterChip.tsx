import { type ReactElement, useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

interface FilterChipProps<Value> {
  name: string;
  sheetTitle?: string;
  /** Null stands for "any", which leaves the chip unselected and labelled with `name`. */
  options: readonly Value[];
  getLabel: (option: Value) => string;
  getDescription?: (option: Value) => string | null;
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that opens a sheet with one choice. */
export function FilterChip<Value extends string | number | null>({
  name,
  sheetTitle = name,
  options,
  getLabel,
  getDescription,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Chip
        role="button"
        aria-label={`${name}: ${getLabel(value)}`}
        label={value === null ? name : getLabel(value)}
        isSelected={value !== null}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={sheetTitle} isOpen={isOpen} onClose={() => setIsOpen(false)}>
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
      </Sheet>
    </>
  );
}

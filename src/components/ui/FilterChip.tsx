import { type ReactElement, useState } from 'react';
import { Chip } from './Chip';
import { ChoiceRow } from './ChoiceRow';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import type { LabelledAction } from './labelledAction';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface FilterChipProps<Value> {
  name: string;
  sheetTitle?: string;
  /** Null stands for "any", which leaves the chip unselected and labelled with `name`. */
  options: readonly Value[];
  getLabel: (option: Value) => string;
  getDescription?: (option: Value) => string | null;
  value: Value;
  onChange: (value: Value) => void;
  /** A row below the options that closes the sheet and opens a related setting. */
  relatedSetting?: LabelledAction & { icon: IconName; value: string };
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
  relatedSetting,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  function openRelatedSetting(): void {
    setIsOpen(false);
    relatedSetting?.onPress();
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
        {relatedSetting && (
          <RowGroup>
            <ListRow {...relatedSetting} onPress={openRelatedSetting} />
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { Chip } from './Chip';
import { type ChoiceProps, ChoiceSheet } from './ChoiceSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import type { LabelledAction } from './labelledAction';
import { RowGroup } from './RowGroup';

interface FilterChipProps<Value> extends ChoiceProps<Value> {
  name: string;
  sheetTitle?: string;
  /** A row below the options that closes the sheet and opens a related setting. */
  relatedSetting?: LabelledAction & { icon: IconName; value: string };
}

/** A chip that opens a sheet with one choice. The option null, for "any", shows as `name`. */
export function FilterChip<Value extends string | number | null>({
  name,
  sheetTitle = name,
  relatedSetting,
  ...choiceProps
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { value, getLabel } = choiceProps;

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
      <ChoiceSheet
        title={sheetTitle}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        {...choiceProps}
      >
        {relatedSetting && (
          <RowGroup>
            <ListRow {...relatedSetting} onPress={openRelatedSetting} />
          </RowGroup>
        )}
      </ChoiceSheet>
    </>
  );
}

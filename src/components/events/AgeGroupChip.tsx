import {
  AGE_GROUP_LABELS,
  AGE_GROUPS,
  type AgeGroup,
} from '@fresh-sheet/domain/schedules/ageRange';
import { type ReactElement, useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

interface AgeGroupChipProps {
  value: AgeGroup | null;
  onChange: (value: AgeGroup | null) => void;
}

export function AgeGroupChip({ value, onChange }: AgeGroupChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueName = value && AGE_GROUP_LABELS[value].name;

  function selectAgeGroup(ageGroup: AgeGroup | null): void {
    setIsOpen(false);
    onChange(ageGroup);
  }

  return (
    <>
      <Chip
        role="button"
        aria-label={`Age: ${valueName ?? 'Anyone'}`}
        label={valueName ?? 'Age'}
        isSelected={value !== null}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Who's skating?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          <ChoiceRow
            role="radio"
            label="Anyone"
            isChecked={value === null}
            onPress={() => selectAgeGroup(null)}
          />
          {AGE_GROUPS.map((ageGroup) => (
            <ChoiceRow
              key={ageGroup}
              role="radio"
              label={AGE_GROUP_LABELS[ageGroup].name}
              description={AGE_GROUP_LABELS[ageGroup].ages}
              isChecked={ageGroup === value}
              onPress={() => selectAgeGroup(ageGroup)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

import {
  AGE_GROUP_LABELS,
  AGE_GROUPS,
  type AgeGroup,
} from '@fresh-sheet/domain/schedules/ageRange';
import type { ReactElement } from 'react';
import { FilterChip } from '@/components/ui/FilterChip';

interface AgeGroupChipProps {
  value: AgeGroup | null;
  onChange: (value: AgeGroup | null) => void;
}

export function AgeGroupChip({ value, onChange }: AgeGroupChipProps): ReactElement {
  return (
    <FilterChip
      name="Age"
      sheetTitle="Who's skating?"
      options={[null, ...AGE_GROUPS]}
      getLabel={(ageGroup) => (ageGroup ? AGE_GROUP_LABELS[ageGroup].name : 'Anyone')}
      getDescription={(ageGroup) => ageGroup && AGE_GROUP_LABELS[ageGroup].ages}
      value={value}
      onChange={onChange}
    />
  );
}

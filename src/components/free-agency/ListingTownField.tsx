import { formatTownName, type Town } from '@fresh-sheet/domain/geo/town';
import { type ReactElement, useState } from 'react';
import { TownPickerModal } from '@/components/search/TownPickerModal';
import { SelectField } from '@/components/ui/SelectField';

interface ListingTownFieldProps {
  value: Town | undefined;
  onChange: (town: Town) => void;
  errorMessage?: string;
}

export function ListingTownField({
  value,
  onChange,
  errorMessage,
}: ListingTownFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label="Town"
        hint="Others see your town and a rough distance, never where you live."
        errorMessage={errorMessage}
        icon="location-outline"
        placeholder="Choose a town"
        valueText={value ? formatTownName(value) : null}
        onPress={() => setIsPickerOpen(true)}
      />
      <TownPickerModal
        isOpen={isPickerOpen}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

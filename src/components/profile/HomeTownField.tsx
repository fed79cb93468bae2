import type { ProfileFields } from '@fresh-sheet/domain/accounts/accountContracts';
import { formatTownName, type Town } from '@fresh-sheet/domain/geo/town';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { TownPickerModal } from '@/components/search/TownPickerModal';
import { LinkButton } from '@/components/ui/LinkButton';
import { SelectField } from '@/components/ui/SelectField';

const NO_HOME = { homeTown: null, homeLat: null, homeLng: null };

export function buildHome({ city, region, lat, lng }: Town): ProfileFields['home'] {
  return { homeTown: { city, region }, homeLat: lat, homeLng: lng };
}

interface HomeTownFieldProps {
  value: ProfileFields['home'];
  onChange: (home: ProfileFields['home']) => void;
}

export function HomeTownField({ value: { homeTown }, onChange }: HomeTownFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View>
      <SelectField
        label="Home town"
        hint="We search near it when your location is off."
        icon="home-outline"
        placeholder="Choose a town"
        valueText={homeTown && formatTownName(homeTown)}
        onPress={() => setIsPickerOpen(true)}
      />
      {homeTown && <LinkButton label="Remove home town" onPress={() => onChange(NO_HOME)} />}
      <TownPickerModal
        title="Home town"
        isOpen={isPickerOpen}
        onSelect={(town) => onChange(buildHome(town))}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

import { EMPTY_RINK_FILTERS } from '@fresh-sheet/domain/directory/rinkFilters';
import {
  accessSchema,
  amenitySchema,
  settingSchema,
  surfaceSchema,
} from '@fresh-sheet/domain/rinks/rink';
import {
  ACCESS_LABELS,
  AMENITY_LABELS,
  SETTING_LABELS,
  SURFACE_LABELS,
} from '@fresh-sheet/domain/rinks/rinkLabels';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { MultiSelectChips } from '@/components/ui/ChipGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/spacing';
import type { MapRinks } from '@/hooks/map/useMapRinks';
import { rinkFiltersAtom } from '@/lib/stores/map';
import { RightNowChips } from './RinkFilterChips';

interface RinkFilterSheetProps {
  mapRinks: MapRinks;
  isOpen: boolean;
  onClose: () => void;
}

function formatResultLabel({ rinks, areaRinks }: MapRinks): string {
  if (areaRinks.length > 0) return `Show ${formatCount(areaRinks.length, 'rink')}`;
  if (rinks.length > 0) return `Show ${formatCount(rinks.length, 'rink')} farther away`;
  return 'No rinks match';
}

export function RinkFilterSheet({ mapRinks, isOpen, onClose }: RinkFilterSheetProps): ReactElement {
  const [filters, setFilters] = useAtom(rinkFiltersAtom);

  return (
    <Sheet
      title="Filters"
      isOpen={isOpen}
      onClose={onClose}
      action={{ label: 'Reset', onPress: () => setFilters(EMPTY_RINK_FILTERS) }}
      footer={
        <ActionBar>
          <Button
            label={formatResultLabel(mapRinks)}
            variant={mapRinks.rinks.length > 0 ? 'primary' : 'secondary'}
            onPress={onClose}
          />
        </ActionBar>
      }
    >
      <Section title="Surface">
        <MultiSelectChips
          options={surfaceSchema.options}
          getLabel={(surface) => SURFACE_LABELS[surface]}
          icons={{ ice: 'snow-outline', roller: 'disc-outline' }}
          values={filters.surfaces}
          onChange={(surfaces) => setFilters({ ...filters, surfaces })}
        />
      </Section>
      <Section title="Setting">
        <MultiSelectChips
          options={settingSchema.options}
          getLabel={(setting) => SETTING_LABELS[setting]}
          icons={{ indoor: 'home-outline', outdoor: 'sunny-outline' }}
          values={filters.settings}
          onChange={(settings) => setFilters({ ...filters, settings })}
        />
      </Section>
      <Section title="Access">
        <MultiSelectChips
          options={accessSchema.options}
          getLabel={(access) => ACCESS_LABELS[access]}
          values={filters.accessTypes}
          onChange={(accessTypes) => setFilters({ ...filters, accessTypes })}
        />
      </Section>
      <Section title="Amenities">
        <MultiSelectChips
          options={amenitySchema.options}
          getLabel={(amenity) => AMENITY_LABELS[amenity]}
          values={filters.amenities}
          onChange={(amenities) => setFilters({ ...filters, amenities })}
        />
      </Section>
      <Section title="Right now">
        <View style={styles.chips}>
          <RightNowChips />
        </View>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

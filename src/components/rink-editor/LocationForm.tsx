import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { updateRinkContract } from '@fresh-sheet/domain/managers/managerContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinPlacementMap } from '@/components/map/PinPlacementMap';
import { AppText } from '@/components/ui/AppText';
import { CompactText } from '@/components/ui/CompactText';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { GUTTER, RADII, SPACING } from '@/constants/spacing';
import { useFormCallable } from '@/hooks/core/useFormCallable';
import { ZOOM_LEVELS } from '@/lib/map/camera';

/** It does not scroll, because the map takes the drag gesture. */
export function LocationForm({ rink }: { rink: Rink }): ReactElement {
  const [location, setLocation] = useState<Coordinates | null>(null);
  const mutation = useFormCallable(updateRinkContract, {
    hasUnsavedChanges: location !== null,
    successMessage: 'Pin moved',
  });

  return (
    <CompactText>
      <View style={styles.content}>
        <AppText color="foregroundMuted">
          Move the map until the pin sits on your rink. Directions lead skaters to it.
        </AppText>
        <View style={styles.map}>
          <PinPlacementMap
            initialCenter={{ lat: rink.lat, lng: rink.lng }}
            initialZoom={ZOOM_LEVELS.street}
            onChange={setLocation}
          />
        </View>
      </View>
      <SubmitBar
        label="Save pin"
        mutation={mutation}
        isDisabled={!location}
        onPress={() => location && mutation.mutate({ rinkId: rink.id, edit: { location } })}
      />
    </CompactText>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  map: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
});

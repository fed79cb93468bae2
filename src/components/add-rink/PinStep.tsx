import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinPlacementMap } from '@/components/map/PinPlacementMap';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CompactText } from '@/components/ui/CompactText';
import { GUTTER, RADII, SPACING } from '@/constants/spacing';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';
import { ZOOM_LEVELS } from '@/lib/map/camera';
import { StepTitle } from './StepTitle';

interface PinStepProps {
  /** Null starts near the user, who must then move the map before confirming. */
  initialPin: Coordinates | null;
  onConfirm: (pin: Coordinates) => void;
  onBack: () => void;
}

/** It does not scroll, because the map takes the drag gesture. */
export function PinStep({ initialPin, onConfirm, onBack }: PinStepProps): ReactElement {
  const { origin } = useSearchOrigin();
  const [pin, setPin] = useState(initialPin);

  return (
    <CompactText>
      <View style={styles.content}>
        <StepTitle
          title={initialPin ? 'Is the pin on the rink?' : 'Where is the rink?'}
          hint="Move the map until the pin sits on it."
        />
        <View style={styles.map}>
          <PinPlacementMap
            initialCenter={initialPin ?? origin}
            initialZoom={initialPin ? ZOOM_LEVELS.street : ZOOM_LEVELS.city}
            onChange={setPin}
          />
        </View>
        {initialPin && (
          <AppText variant="caption" color="foregroundMuted" align="center">
            Address search © OpenStreetMap contributors
          </AppText>
        )}
      </View>
      <ActionBar>
        <Button label="Back" variant="secondary" onPress={onBack} />
        <Button label="Confirm pin" isDisabled={!pin} onPress={() => pin && onConfirm(pin)} />
      </ActionBar>
    </CompactText>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.xs, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  map: { flex: 1, marginVertical: SPACING.sm, borderRadius: RADII.card, overflow: 'hidden' },
});

import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ICON_SIZES, SPACING } from '@/constants/spacing';
import { useRequestPosition } from '@/hooks/location/useRequestPosition';
import { useUserLocation } from '@/hooks/location/useUserLocation';
import { CONTINENT_CAMERA, hasCameraMoved, ZOOM_LEVELS } from '@/lib/map/camera';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useTheme } from '@/lib/providers/ThemeProvider';
import type { MapViewHandle, MapViewport } from '@/lib/services/mapView';

interface PinPlacementMapProps {
  /** Null opens on the continent. */
  initialCenter: Coordinates | null;
  initialZoom?: number;
  /** Called each time the map comes to rest at a new center. */
  onChange: (center: Coordinates) => void;
}

/** A map that the user moves under a fixed pin. It fills its parent. */
export function PinPlacementMap({
  initialCenter,
  initialZoom = ZOOM_LEVELS.street,
  onChange,
}: PinPlacementMapProps): ReactElement {
  const { MapView } = useServices();
  const { colors, colorScheme } = useTheme();
  const { position } = useUserLocation();
  const requestPosition = useRequestPosition();
  const camera = initialCenter ? { center: initialCenter, zoom: initialZoom } : CONTINENT_CAMERA;
  const mapRef = useRef<MapViewHandle>(null);
  const lastCamera = useRef(camera);
  const [isMapAvailable, setIsMapAvailable] = useState(MapView !== null);
  const [isAtUserPosition, setIsAtUserPosition] = useState(false);

  function handleViewportChange(viewport: MapViewport): void {
    if (!hasCameraMoved(lastCamera.current, viewport)) return;
    lastCamera.current = viewport;
    onChange(viewport.center);
  }

  async function moveToUser(): Promise<void> {
    const center = await requestPosition();
    if (!center) return;
    mapRef.current?.moveCamera({ center, zoom: ZOOM_LEVELS.street }, 0);
    setIsAtUserPosition(true);
    onChange(center);
  }

  return (
    <View style={styles.frame}>
      {MapView && (
        <MapView
          ref={mapRef}
          colorScheme={colorScheme}
          initialCamera={camera}
          userPosition={position}
          onViewportChange={handleViewportChange}
          onAvailabilityChange={setIsMapAvailable}
        />
      )}
      {isMapAvailable ? (
        <View style={[StyleSheet.absoluteFill, styles.pin]}>
          <Icon name="location" size="xxl" color="link" />
        </View>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.notice, { backgroundColor: colors.card }]}>
          <Icon name="map-outline" size="xl" color="foregroundMuted" />
          <AppText color="foregroundMuted" align="center">
            {isAtUserPosition
              ? 'The pin is at your location.'
              : "The map didn't load. If you're at the rink, put the pin at your location."}
          </AppText>
        </View>
      )}
      <IconButton
        icon="navigate"
        label="Move the pin to my location"
        variant="floating"
        color="link"
        onPress={moveToUser}
        style={styles.locateButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  notice: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  // The padding puts the tip of the pin, not its middle, on the center of the map.
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: ICON_SIZES.xxl,
    pointerEvents: 'none',
  },
  locateButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});

import { type ComponentType, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBarScrim } from '@/components/ui/StatusBarScrim';
import { useUserLocation } from '@/hooks/location/useUserLocation';
import { useBestIce } from '@/hooks/map/useBestIce';
import { useClusterPress } from '@/hooks/map/useClusterPress';
import type { MapCameraState } from '@/hooks/map/useMapCamera';
import { useMapNotice } from '@/hooks/map/useMapNotice';
import type { MapRinks } from '@/hooks/map/useMapRinks';
import { usePins } from '@/hooks/map/usePins';
import { useOpenRink } from '@/hooks/rinks/useOpenRink';
import { useTheme } from '@/lib/providers/ThemeProvider';
import type { MapViewProps } from '@/lib/services/mapView';
import { BestIceCarousel } from './BestIceCarousel';
import { ClusterSheet } from './ClusterSheet';
import { MapControls } from './MapControls';
import { MapFailure } from './MapFailure';
import { MapNoticeCard } from './MapNoticeCard';

interface RinkMapProps {
  MapView: ComponentType<MapViewProps>;
  mapCamera: MapCameraState;
  mapRinks: MapRinks;
  /** True under the list or the search. The map stays mounted, since each load is billed. */
  isCovered: boolean;
  onShowList: () => void;
}

export function RinkMap({
  MapView,
  mapCamera,
  mapRinks,
  isCovered,
  onShowList,
}: RinkMapProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { position } = useUserLocation();
  const bestIce = useBestIce(mapRinks, mapCamera.bounds);
  const { pins, highlightedPin } = usePins(
    mapRinks,
    mapCamera.camera.zoom,
    bestIce.items[bestIce.activeIndex]?.rink,
  );
  const notice = useMapNotice(mapRinks, mapCamera);
  const { handleClusterPress, sheetProps } = useClusterPress(mapCamera);
  const openRink = useOpenRink();
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    // A collapsable view would reattach the native map whenever `aria-hidden` changes.
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.frame]}
    >
      <MapView
        ref={mapCamera.mapRef}
        colorScheme={colorScheme}
        initialCamera={mapCamera.camera}
        pins={pins}
        highlightedPin={highlightedPin}
        userPosition={position}
        bottomInset={footerHeight}
        onViewportChange={mapCamera.handleViewportChange}
        onPinPress={openRink}
        onClusterPress={handleClusterPress}
        onAvailabilityChange={setIsMapAvailable}
      />
      <StatusBarScrim color={colors.background} opacity={1} />
      {!isMapAvailable && !isCovered && <MapFailure onShowList={onShowList} />}
      {isMapAvailable && (
        <View
          style={styles.footer}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <MapControls
            bestIce={bestIce}
            onShowList={onShowList}
            onCameraChange={mapCamera.moveCamera}
          />
          {bestIce.items.length > 0 && <BestIceCarousel key={bestIce.itemsKey} {...bestIce} />}
          {/* A notice is announced when it mounts, so a covered map has none. */}
          {notice && !isCovered && <MapNoticeCard {...notice} />}
        </View>
      )}
      <ClusterSheet conditions={mapRinks.conditions} {...sheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  footer: { pointerEvents: 'box-none' },
});

import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapSearch } from '@/components/map/MapSearch';
import { OpenNowNotice } from '@/components/map/OpenNowNotice';
import { RinkFilterChips } from '@/components/map/RinkFilterChips';
import { RinkFilterSheet } from '@/components/map/RinkFilterSheet';
import { RinkList } from '@/components/map/RinkList';
import { RinkMap } from '@/components/map/RinkMap';
import { Button } from '@/components/ui/Button';
import { CompactText } from '@/components/ui/CompactText';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { FLOATING_SHADOW } from '@/constants/colors';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useBackButton } from '@/hooks/core/useBackButton';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useInitialCamera } from '@/hooks/map/useInitialCamera';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapRinks } from '@/hooks/map/useMapRinks';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useTheme } from '@/lib/providers/ThemeProvider';

export function MapScreen(): ReactElement {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { error, dataUpdatedAt, refetch } = useDirectory();
  const mapCamera = useMapCamera();
  const mapRinks = useMapRinks(mapCamera.camera);
  const [isListShown, setIsListShown] = useState(MapView === null);
  const [isSearching, setIsSearching] = useState(false);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const isFocused = useIsFocused();
  const isMapCovered = isListShown || isSearching;

  useInitialCamera(mapCamera);
  useBackButton(isFocused && isListShown && MapView !== null, () => setIsListShown(false));
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <View style={styles.screen}>
      <View
        style={[
          styles.overlay,
          { paddingTop: insets.top },
          isMapCovered ? { backgroundColor: colors.background } : styles.transparent,
        ]}
      >
        <MapSearch
          isActive={isSearching}
          isFloating={!isMapCovered}
          onActiveChange={setIsSearching}
          onCameraChange={mapCamera.moveCamera}
        />
        {!isSearching && (
          <CompactText>
            <RinkFilterChips
              isFloating={!isMapCovered}
              onOpenSheet={() => setIsFilterSheetOpen(true)}
            />
            <OpenNowNotice isFloating={!isMapCovered} />
          </CompactText>
        )}
        <OfflineBanner subject="rinks" query={{ error, dataUpdatedAt }} style={styles.banner} />
        {isListShown && !isSearching && (
          <>
            <RinkList mapRinks={mapRinks} />
            {MapView && (
              <CompactText>
                <Button
                  label="Map"
                  aria-label="Show map"
                  icon="map"
                  size="pill"
                  onPress={() => setIsListShown(false)}
                  style={styles.mapButton}
                />
              </CompactText>
            )}
          </>
        )}
      </View>
      {MapView && (
        <CompactText>
          <RinkMap
            MapView={MapView}
            mapCamera={mapCamera}
            mapRinks={mapRinks}
            isCovered={isMapCovered}
            onShowList={() => setIsListShown(true)}
          />
        </CompactText>
      )}
      <RinkFilterSheet
        mapRinks={mapRinks}
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Drawn over the map but placed before it, so that a screen reader starts at the search bar.
  overlay: { flex: 1, zIndex: 1 },
  transparent: { pointerEvents: 'box-none' },
  banner: { marginHorizontal: GUTTER, marginVertical: SPACING.xs },
  mapButton: {
    position: 'absolute',
    right: GUTTER,
    bottom: SPACING.md,
    boxShadow: FLOATING_SHADOW,
  },
});

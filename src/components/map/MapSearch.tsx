import type { DirectoryTown } from '@fresh-sheet/domain/directory/directoryTowns';
import { useSetAtom } from 'jotai';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CompactText } from '@/components/ui/CompactText';
import { LinkButton } from '@/components/ui/LinkButton';
import { SearchField } from '@/components/ui/SearchField';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useBackButton } from '@/hooks/core/useBackButton';
import { useIsScreenVisible } from '@/hooks/core/useIsScreenVisible';
import { useSearchIndex } from '@/hooks/directory/useSearchIndex';
import { getFittingCamera, type MapCamera } from '@/lib/map/camera';
import { searchedTownAtom } from '@/lib/stores/location';
import { MapSearchResults } from './MapSearchResults';

interface MapSearchProps {
  isActive: boolean;
  isFloating: boolean;
  onActiveChange: (isActive: boolean) => void;
  onCameraChange: (camera: MapCamera) => void;
}

/** The search bar and, while active, its results. It owns the text, so typing renders only it. */
export function MapSearch({
  isActive,
  isFloating,
  onActiveChange,
  onCameraChange,
}: MapSearchProps): ReactElement {
  const isScreenVisible = useIsScreenVisible();
  const setSearchedTown = useSetAtom(searchedTownAtom);
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text.trim());

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setText('');
    onActiveChange(false);
  }, [onActiveChange]);

  const showTown = useCallback(
    ({ city, region, lat, lng, rinks }: DirectoryTown) => {
      closeSearch();
      setSearchedTown({ city, region, lat, lng });
      onCameraChange(getFittingCamera(rinks));
    },
    [closeSearch, setSearchedTown, onCameraChange],
  );

  // Starts the build once the map has drawn, so that the first keystroke does not wait for it.
  useSearchIndex();
  useBackButton(isActive && isScreenVisible, closeSearch);

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.field}>
          <SearchField
            label="Search rinks or cities"
            value={text}
            isFloating={isFloating}
            onChangeText={setText}
            onFocus={() => onActiveChange(true)}
          />
        </View>
        <CompactText>{isActive && <LinkButton label="Cancel" onPress={closeSearch} />}</CompactText>
      </View>
      {isActive && <MapSearchResults text={deferredText} onTownSelect={showTown} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  field: { flex: 1 },
});

import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { sortByName } from '@fresh-sheet/domain/directory/sortByName';
import { sortByDistance } from '@fresh-sheet/domain/geo/nearest';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { FlashListRef } from '@shopify/flash-list';
import { useStore } from 'jotai';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectoryFallback } from '@/components/directory/DirectoryFallback';
import { RinkCard } from '@/components/directory/RinkCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SIZES, SPACING } from '@/constants/spacing';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useDistanceText } from '@/hooks/location/useDistanceText';
import { useUserLocation } from '@/hooks/location/useUserLocation';
import type { MapRinks } from '@/hooks/map/useMapRinks';
import { useNoRinksNotice } from '@/hooks/map/useNoRinksNotice';
import { useOpenAddRink } from '@/hooks/rinks/useOpenAddRink';
import { useOpenRink } from '@/hooks/rinks/useOpenRink';
import { rinkFiltersAtom } from '@/lib/stores/map';
import { AddRinkRow } from './AddRinkRow';

interface RinkListProps {
  mapRinks: MapRinks;
}

/** The rinks of the map's area, nearest first, or A to Z when the user's position is unknown. */
export function RinkList({ mapRinks }: RinkListProps): ReactElement {
  const { rinks, areaRinks, conditions } = mapRinks;
  const directoryQuery = useDirectory();
  const { position } = useUserLocation();
  const getDistanceText = useDistanceText();
  const openRink = useOpenRink();
  const noRinksNotice = useNoRinksNotice(mapRinks);
  const openAddRink = useOpenAddRink();
  const store = useStore();
  const listRef = useRef<FlashListRef<DirectoryRink>>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const listedRinks = isExpanded || areaRinks.length === 0 ? rinks : areaRinks;
  const sortedRinks = useMemo(
    () => (position ? sortByDistance(listedRinks, position) : sortByName(listedRinks)),
    [listedRinks, position],
  );

  useEffect(
    () => store.sub(rinkFiltersAtom, () => listRef.current?.scrollToTop({ animated: false })),
    [store],
  );

  if (!directoryQuery.data) return <DirectoryFallback />;
  if (rinks.length === 0) {
    return (
      <ScrollScreen onRefresh={directoryQuery.refetch}>
        <EmptyState
          {...noRinksNotice}
          secondaryAction={{ label: 'Add a rink', onPress: openAddRink }}
        />
      </ScrollScreen>
    );
  }

  return (
    <CardList
      ref={listRef}
      data={sortedRinks}
      keyExtractor={(rink) => rink.id}
      onRefresh={directoryQuery.refetch}
      renderItem={({ item: rink }) => (
        <RinkCard
          rink={rink}
          condition={conditions.getCondition(rink)}
          distanceText={getDistanceText(rink)}
          onPress={openRink}
        />
      )}
      ListHeaderComponent={
        <AppText role="heading" variant="label" color="foregroundMuted" style={styles.header}>
          {joinDetails(
            formatCount(sortedRinks.length, 'rink'),
            position ? 'Nearest first' : 'A to Z',
          )}
        </AppText>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {position && listedRinks.length < rinks.length && (
            <Button
              label="Show rinks farther away"
              variant="secondary"
              onPress={() => setIsExpanded(true)}
            />
          )}
          <AddRinkRow />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  // The bottom padding lets the last row scroll clear of the floating Map button.
  footer: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SIZES.touchTarget },
});

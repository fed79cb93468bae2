import type { ReactElement } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { RinkCard } from '@/components/directory/RinkCard';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useDistanceText } from '@/hooks/location/useDistanceText';
import type { BestIce } from '@/hooks/map/useBestIce';
import { useOpenRink } from '@/hooks/rinks/useOpenRink';

/** Less than the gutter, so that the next card shows at the edge. */
const CARD_GAP = SPACING.sm;
const SCROLL_THROTTLE_MS = 50;

export function BestIceCarousel({ items, activeIndex, setActiveIndex }: BestIce): ReactElement {
  const getDistanceText = useDistanceText();
  const openRink = useOpenRink();
  const cardWidth = useSafeAreaFrame().width - 2 * GUTTER;
  const snapInterval = cardWidth + CARD_GAP;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / snapInterval);
    if (index !== activeIndex && items[index]) setActiveIndex(index);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={snapInterval}
      decelerationRate="fast"
      disableIntervalMomentum
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={handleScroll}
      contentContainerStyle={styles.content}
    >
      {items.map(({ rink, condition }) => (
        <View key={rink.id} style={{ width: cardWidth }}>
          <RinkCard
            rink={rink}
            condition={condition}
            distanceText={getDistanceText(rink)}
            onPress={openRink}
            isFloating
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.md,
  },
});

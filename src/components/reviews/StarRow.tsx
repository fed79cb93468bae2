import { STAR_VALUES } from '@fresh-sheet/domain/reviews/review';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';

function getStarIcon(starValue: number, rating: number): IconName {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (nearestHalf >= starValue) return 'star';
  return nearestHalf > starValue - 1 ? 'star-half' : 'star-outline';
}

/** Five stars, filled up to `rating` in steps of a half. */
export function StarRow({ rating }: { rating: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${rating} of 5 stars`} style={styles.row}>
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, rating)} size="xs" color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1, paddingVertical: 1 },
});

import { STAR_VALUES } from '@fresh-sheet/domain/reviews/review';
import {
  AVERAGE_MIN_REVIEW_COUNT,
  countReviews,
  getAverageRating,
  type StarCounts,
} from '@fresh-sheet/domain/reviews/starCounts';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { StarRow } from './StarRow';

const STARS_DESCENDING = [...STAR_VALUES].reverse();

/** The average and a bar for each number of stars. It renders nothing without a counted review. */
export function StarDistributionCard({
  starCounts,
}: {
  starCounts: StarCounts;
}): ReactElement | null {
  const { colors } = useTheme();
  const reviewCount = countReviews(starCounts);
  const averageRating = getAverageRating(starCounts);

  if (reviewCount === 0) return null;

  return (
    <Card>
      <View style={styles.columns}>
        <View style={styles.average}>
          {averageRating === null ? (
            <Icon name="star-outline" size="xl" color="foregroundMuted" />
          ) : (
            <>
              <AppText variant="title">{averageRating.toFixed(1)}</AppText>
              <StarRow rating={averageRating} />
            </>
          )}
          <AppText variant="secondary" color="foregroundMuted">
            {formatCount(reviewCount, 'review')}
          </AppText>
        </View>
        <View style={styles.bars}>
          {STARS_DESCENDING.map((stars) => (
            <View
              key={stars}
              accessible
              role="img"
              aria-label={`${formatCount(stars, 'star')}: ${formatCount(starCounts[stars], 'review')}`}
              style={styles.barRow}
            >
              <AppText variant="caption" color="foregroundMuted" style={styles.barLabel}>
                {stars}
              </AppText>
              <View style={[styles.barTrack, { backgroundColor: colors.divider }]}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${(100 * starCounts[stars]) / reviewCount}%`,
                      backgroundColor: colors.star,
                    },
                  ]}
                />
              </View>
            </View>
          ))}
        </View>
      </View>
      {averageRating === null && (
        <AppText variant="secondary" color="foregroundMuted">
          The average shows after {AVERAGE_MIN_REVIEW_COUNT} reviews.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  average: { alignItems: 'center', gap: SPACING.xxs, paddingHorizontal: SPACING.sm },
  bars: { flex: 1, gap: SPACING.xxs },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  barLabel: { fontVariant: ['tabular-nums'] },
  barTrack: { flex: 1, borderRadius: RADII.round },
  bar: { height: SPACING.sm, borderRadius: RADII.round },
});

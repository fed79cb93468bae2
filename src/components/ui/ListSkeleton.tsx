import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '@/constants/spacing';
import { Card } from './Card';
import { Skeleton, SkeletonBlock } from './Skeleton';

const CARD_OPACITIES = [1, 0.85, 0.65, 0.45, 0.25];
const LEADING_SHAPE_SIZE = 56;

interface CardSkeletonProps {
  leadingShape?: 'round' | 'control';
}

export function CardSkeleton({ leadingShape = 'round' }: CardSkeletonProps): ReactElement {
  return (
    <Card style={styles.card}>
      <SkeletonBlock width={LEADING_SHAPE_SIZE} height={LEADING_SHAPE_SIZE} radius={leadingShape} />
      <View style={styles.lines}>
        <SkeletonBlock width="55%" height={SPACING.lg} />
        <SkeletonBlock width="85%" />
        <SkeletonBlock width="35%" />
      </View>
    </Card>
  );
}

/** Stands in for a `CardList` while its first data loads. It brings its own gutter. */
export function ListSkeleton(props: CardSkeletonProps): ReactElement {
  return (
    <View style={styles.list}>
      <Skeleton>
        {CARD_OPACITIES.map((opacity) => (
          <View key={opacity} style={{ opacity }}>
            <CardSkeleton {...props} />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: SPACING.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SIZES, SPACING } from '@/constants/spacing';

const AVATAR_DIAMETER = 88;

export function ListingSkeleton(): ReactElement {
  return (
    <ScrollScreen>
      <Skeleton>
        <View style={styles.heading}>
          <SkeletonBlock width={AVATAR_DIAMETER} height={AVATAR_DIAMETER} />
          <SkeletonBlock width="45%" height={SPACING.xl} />
          <SkeletonBlock width="75%" />
        </View>
        <SkeletonBlock height={3 * SIZES.row} radius="card" />
        <SkeletonBlock height={2 * SIZES.row} radius="card" />
      </Skeleton>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.xxxl },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { GUTTER, SPACING } from '@/constants/spacing';
import { TIME_COLUMN_WIDTH } from './SessionRow';

const TITLE_WIDTHS = ['55%', '70%', '45%'] as const;

function RowShapes(): ReactElement {
  return (
    <RowGroup>
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <View style={styles.time}>
            <SkeletonBlock />
            <SkeletonBlock width="70%" />
          </View>
          <View style={styles.text}>
            <SkeletonBlock width={titleWidth} />
            <SkeletonBlock width="85%" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

/** Stands in for one card of `SessionRow`s. */
export function SessionRowsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <RowShapes />
    </Skeleton>
  );
}

/** Stands in for a `SessionList`. It brings its own gutter. */
export function SessionListSkeleton(): ReactElement {
  return (
    <View style={styles.list}>
      <Skeleton>
        <SkeletonBlock width="35%" />
        <RowShapes />
        <SkeletonBlock width="25%" />
        <RowShapes />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.xxl, paddingVertical: SPACING.lg },
  time: { width: TIME_COLUMN_WIDTH, gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.sm },
});

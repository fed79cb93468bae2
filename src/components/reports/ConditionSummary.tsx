import { type Condition, getConditionLabel } from '@fresh-sheet/domain/reports/condition';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostedTime } from '@/components/submissions/PostedTime';
import { AppText } from '@/components/ui/AppText';
import { ConditionMarker } from '@/components/ui/ConditionMarker';
import { SPACING } from '@/constants/spacing';
import type { QueuedSubmission } from '@/lib/offline/queuedSubmission';

interface ConditionSummaryProps extends PropsWithChildren {
  condition: Condition;
  submission?: QueuedSubmission;
}

/** A large marker beside the rating and its age. `children` go below the rating. */
export function ConditionSummary({
  condition,
  submission,
  children,
}: ConditionSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <ConditionMarker condition={condition} size="large" />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="subheading">{getConditionLabel(condition)}</AppText>
          <PostedTime postedAt={condition.observedAt} submission={submission} />
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md + SPACING.xxs },
  details: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

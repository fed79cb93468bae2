import { listBadgeProgress } from '@fresh-sheet/domain/rewards/badgeProgress';
import type { RewardCounts } from '@fresh-sheet/domain/rewards/points';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/spacing';
import { useBadges } from '@/hooks/rewards/useBadges';
import { BadgeTile } from './BadgeTile';
import { PointsSheet } from './PointsSheet';

interface BadgesSectionProps {
  counts: RewardCounts;
}

export function BadgesSection({ counts }: BadgesSectionProps): ReactElement {
  const { data: earnedBadges = [] } = useBadges();
  const [isPointsSheetOpen, setIsPointsSheetOpen] = useState(false);

  return (
    <Section
      title="Badges"
      action={{ label: 'How points work', onPress: () => setIsPointsSheetOpen(true) }}
    >
      <View style={styles.tiles}>
        {listBadgeProgress(counts, earnedBadges).map((progress) => (
          <BadgeTile key={progress.code} progress={progress} />
        ))}
      </View>
      <PointsSheet isOpen={isPointsSheetOpen} onClose={() => setIsPointsSheetOpen(false)} />
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.lg,
    marginHorizontal: -SPACING.xs,
  },
});

import { BADGES } from '@fresh-sheet/domain/rewards/badge';
import type { BadgeProgress } from '@fresh-sheet/domain/rewards/badgeProgress';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';
import { useOpenTab } from '@/hooks/core/useOpenTab';
import { BadgeMedal } from './BadgeMedal';

interface BadgeTileProps {
  progress: BadgeProgress;
}

/** A badge with its progress. A tap opens the sheet that explains it. */
export function BadgeTile({ progress }: BadgeTileProps): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { code, completedCount, requiredCount, isEarned, earnedAt } = progress;
  const { name, rule } = BADGES[code];
  const completedFraction = completedCount / requiredCount;
  const statusText = isEarned ? 'Earned' : `${completedCount} of ${requiredCount}`;

  const nextAction =
    code === 'recruiter'
      ? { label: 'Invite a friend', onPress: () => navigation.navigate('Referrals') }
      : { label: 'Find a rink', onPress: () => openTab('Map') };

  return (
    <>
      <Touchable
        aria-label={`${name} badge, ${statusText}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, { width: isLargeText ? '50%' : '25%' }]}
      >
        <BadgeMedal
          code={code}
          completedFraction={completedFraction}
          size={isNarrow ? 'compact' : 'small'}
        />
        <AppText variant="captionStrong" align="center" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          {statusText}
        </AppText>
      </Touchable>
      <Sheet title={name} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <View style={styles.explanation}>
          <BadgeMedal code={code} completedFraction={completedFraction} size="large" />
          <AppText variant="rowTitle" align="center">
            {rule}
          </AppText>
          <Tag
            label={earnedAt ? `Earned on ${format(earnedAt, 'MMM d, yyyy')}` : statusText}
            icon={isEarned ? 'checkmark-circle' : undefined}
            iconColor="positive"
          />
        </View>
        {!isEarned && <Button {...nextAction} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACING.xxs },
  name: { marginTop: SPACING.xs },
  explanation: { alignItems: 'center', gap: SPACING.lg, paddingBottom: SPACING.sm },
});

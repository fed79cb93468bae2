import { BADGES, type UserBadge } from '@fresh-sheet/domain/rewards/badge';
import { findBadgeToCelebrate } from '@fresh-sheet/domain/rewards/badgeProgress';
import { useAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/spacing';
import { useItemSheet } from '@/hooks/core/useItemSheet';
import { useNow } from '@/hooks/core/useNow';
import { useBadges } from '@/hooks/rewards/useBadges';
import { announceMessage } from '@/lib/device/announceMessage';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { lastCelebratedAtAtom } from '@/lib/stores/rewards';
import { BadgeBurst } from './BadgeBurst';

/** Opens a sheet over any screen, once for each badge that the signed-in user earns. */
export function BadgeCelebration(): ReactElement | null {
  const { data: earnedBadges = [] } = useBadges();
  const now = useNow();
  const [lastCelebratedAt, setLastCelebratedAt] = useAtom(lastCelebratedAtAtom);
  const { item: shownBadge, isOpen, open, close } = useItemSheet<UserBadge>();
  const nextBadge = findBadgeToCelebrate(earnedBadges, lastCelebratedAt, now);

  useEffect(() => {
    if (!nextBadge) return;
    open(nextBadge);
    setLastCelebratedAt(nextBadge.earnedAt);
    playSuccessHaptic();
    announceMessage(`Badge earned: ${BADGES[nextBadge.code].name}`);
  }, [nextBadge, open, setLastCelebratedAt]);

  if (!shownBadge) return null;

  const { name, congratulation } = BADGES[shownBadge.code];
  return (
    <Sheet title="Badge earned" isOpen={isOpen} onClose={close}>
      <View style={styles.content}>
        <BadgeBurst code={shownBadge.code} />
        <AppText variant="title" align="center">
          {name}
        </AppText>
        <AppText color="foregroundMuted" align="center">
          {congratulation}
        </AppText>
      </View>
      <Button label="Keep skating" onPress={close} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
});

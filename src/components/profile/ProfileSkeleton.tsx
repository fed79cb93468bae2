import { BADGE_CODES } from '@fresh-sheet/domain/rewards/badge';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSkeleton } from '@/components/ui/ListSkeleton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/spacing';

const BADGE_SIZE = 64;
const REFERRAL_CARD_HEIGHT = 78;
const MENU_HEIGHT = 158;

export function ProfileSkeleton(): ReactElement {
  return (
    <ScrollScreen>
      <Skeleton>
        <CardSkeleton />
        <View style={styles.badges}>
          {BADGE_CODES.map((code) => (
            <SkeletonBlock key={code} width={BADGE_SIZE} height={BADGE_SIZE} />
          ))}
        </View>
        <SkeletonBlock height={REFERRAL_CARD_HEIGHT} radius="card" />
        <SkeletonBlock height={MENU_HEIGHT} radius="card" />
      </Skeleton>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: SPACING.lg },
});

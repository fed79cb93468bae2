import { REWARDS } from '@fresh-sheet/domain/rewards/points';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { SPACING } from '@/constants/spacing';
import { useShareInvitation } from '@/hooks/rewards/useShareInvitation';
import { ReferralCodeText } from './ReferralCodeText';

const TEXT_MIN_WIDTH = 130;

interface ReferralCardProps {
  referralCode: string;
}

export function ReferralCard({ referralCode }: ReferralCardProps): ReactElement {
  const { shareLink } = useShareInvitation(referralCode);

  return (
    <HighlightCard style={styles.card}>
      <View style={styles.text}>
        <AppText variant="secondary">
          Invite a friend, earn {REWARDS.referral.points} points
        </AppText>
        <ReferralCodeText referralCode={referralCode} />
      </View>
      <Button
        label="Share"
        aria-label="Share your referral code"
        icon="share-outline"
        size="medium"
        onPress={shareLink}
        style={styles.button}
      />
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, flexBasis: TEXT_MIN_WIDTH },
  button: { paddingHorizontal: SPACING.lg },
});

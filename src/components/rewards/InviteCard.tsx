import type { User } from '@fresh-sheet/domain/accounts/user';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { RinkArt } from '@/components/ui/RinkArt';
import { OVERLAY_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { ReferralCodeText } from './ReferralCodeText';

interface InviteCardProps {
  ref: Ref<View>;
  user: Pick<User, 'displayName' | 'referralCode'>;
}

/** The invitation as a friend receives it. Sharing captures this view as an image. */
export function InviteCard({ ref, user }: InviteCardProps): ReactElement {
  return (
    // Android would flatten this wrapper away, leaving no view to capture.
    <View ref={ref} collapsable={false}>
      <HighlightCard style={styles.card}>
        <View style={styles.art}>
          <RinkArt tint="indoor" crop="hero" />
        </View>
        <View style={styles.content}>
          <AppText variant="label" color="link">
            Fresh Sheet
          </AppText>
          <AppText variant="title">Find good ice.</AppText>
          <AppText>
            {user.displayName} invites you to the free app for rinks, ice reports and pickup games.
          </AppText>
          <View style={styles.codeRow}>
            <AppText variant="secondary" color="foregroundMuted">
              Join with code
            </AppText>
            <ReferralCodeText referralCode={user.referralCode} />
          </View>
        </View>
      </HighlightCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  art: { aspectRatio: 2.9 },
  content: { gap: SPACING.xs, padding: SPACING.lg },
  codeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: OVERLAY_COLORS.control,
  },
});

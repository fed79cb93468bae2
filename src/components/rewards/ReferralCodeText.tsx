import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';

interface ReferralCodeTextProps {
  referralCode: string;
}

/** A screen reader spells the code out instead of reading it as a word. */
export function ReferralCodeText({ referralCode }: ReferralCodeTextProps): ReactElement {
  return (
    <AppText
      aria-label={`Referral code ${Array.from(referralCode).join(' ')}`}
      variant="heading"
      selectable
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.code}
    >
      {referralCode}
    </AppText>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: SPACING.xxs },
});

import { formatNumber } from '@fresh-sheet/domain/text/countFormat';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
};

interface StatTileProps {
  label: string;
  count: number;
  caption?: { text: string; spokenText: string; color: ColorToken };
  isSelected: boolean;
  onPress: () => void;
}

/** A figure that selects what the screen shows below it. */
export function StatTile({
  label,
  count,
  caption,
  isSelected,
  onPress,
}: StatTileProps): ReactElement {
  const { colors } = useTheme();
  const countText = formatNumber(count);
  const borderColor = isSelected ? colors.link : colors.card;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[label, countText, caption?.spokenText].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors.card, borderColor }]}
    >
      <AppText variant="caption" color="foregroundMuted" {...LINE_PROPS}>
        {label}
      </AppText>
      <AppText variant="heading" {...LINE_PROPS}>
        {countText}
      </AppText>
      {caption && (
        <AppText variant="captionStrong" color={caption.color} {...LINE_PROPS}>
          {caption.text}
        </AppText>
      )}
    </Touchable>
  );
}

export function StatTileRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View role="radiogroup" style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    gap: SPACING.xxs,
    padding: SPACING.md - SIZES.borderThick,
    borderRadius: RADII.card,
    borderWidth: SIZES.borderThick,
  },
});

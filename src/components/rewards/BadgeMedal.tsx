import type { BadgeCode } from '@fresh-sheet/domain/rewards/badge';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName } from '@/components/ui/Icon';
import { BADGE_COLORS } from '@/constants/colors';
import { useTheme } from '@/lib/providers/ThemeProvider';

const BADGE_ICONS: Record<BadgeCode, IconName> = {
  first_report: 'snow',
  ice_scout: 'telescope',
  reviewer: 'star',
  recruiter: 'people',
};

const MEDAL_SIZES = {
  compact: { diameter: 56, iconSize: 'md' },
  small: { diameter: 64, iconSize: 'lg' },
  large: { diameter: 112, iconSize: 'xxl' },
} as const;

const CENTER = { cx: 50, cy: 50 };
const RING = { ...CENTER, r: 47, strokeWidth: 6, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;
const DISC_RADIUS = 39;

interface BadgeMedalProps {
  code: BadgeCode;
  /** From 0 to 1. At 1 the badge is drawn as earned. */
  completedFraction: number;
  size: keyof typeof MEDAL_SIZES;
}

export function BadgeMedal({ code, completedFraction, size }: BadgeMedalProps): ReactElement {
  const { colors } = useTheme();
  const { diameter, iconSize } = MEDAL_SIZES[size];
  const isEarned = completedFraction >= 1;

  return (
    <View aria-hidden style={[styles.medal, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...CENTER} r={DISC_RADIUS} fill={isEarned ? BADGE_COLORS[code] : colors.card} />
        <Circle {...RING} stroke={colors.control} />
        {completedFraction > 0 && (
          <Circle
            {...RING}
            stroke={BADGE_COLORS[code]}
            strokeDasharray={[completedFraction * RING_LENGTH, RING_LENGTH]}
            strokeLinecap="round"
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Icon
        name={BADGE_ICONS[code]}
        size={iconSize}
        color={isEarned ? 'onAccent' : 'foregroundMuted'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center' },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulses its placeholder shapes and announces them as one "Loading" element. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Animated.View style={[styles.group, !isMotionReduced && PULSE_ANIMATION]}>
        {children}
      </Animated.View>
    </View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof RADII;
}

export function SkeletonBlock({
  width = '100%',
  height = SPACING.md,
  radius = 'round',
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={{ width, height, borderRadius: RADII[radius], backgroundColor: colors.control }} />
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});

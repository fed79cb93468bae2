import type { BadgeCode } from '@fresh-sheet/domain/rewards/badge';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { BADGE_COLORS } from '@/constants/colors';
import { BadgeMedal } from './BadgeMedal';

const BURST_SIZE = 200;
const RAY_COUNT = 24;
const RAY_COLORS = Object.values(BADGE_COLORS);

/** Long and short rays alternate around the medal. */
const RAYS = Array.from({ length: RAY_COUNT }, (_, rayIndex) => ({
  ...(rayIndex % 2 === 0 ? { y1: 72, y2: 92 } : { y1: 76, y2: 78 }),
  stroke: RAY_COLORS[Math.floor(rayIndex / 2) % RAY_COLORS.length],
  transform: `rotate(${(rayIndex * 360) / RAY_COUNT})`,
}));

const POP_ANIMATION = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.3 }, { rotate: '-40deg' }] },
    '65%': { opacity: 1, transform: [{ scale: 1.1 }, { rotate: '6deg' }] },
    to: { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  animationDuration: '800ms',
  animationTimingFunction: 'ease-out',
} as const;

interface BadgeBurstProps {
  code: BadgeCode;
}

/** An earned badge that pops in with confetti rays. */
export function BadgeBurst({ code }: BadgeBurstProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View aria-hidden style={[styles.burst, !isMotionReduced && POP_ANIMATION]}>
      <Svg
        width={BURST_SIZE}
        height={BURST_SIZE}
        viewBox="-100 -100 200 200"
        style={StyleSheet.absoluteFill}
      >
        {RAYS.map((ray) => (
          <Line key={ray.transform} {...ray} strokeWidth={5} strokeLinecap="round" />
        ))}
      </Svg>
      <BadgeMedal code={code} completedFraction={1} size="large" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: { width: BURST_SIZE, height: BURST_SIZE, alignItems: 'center', justifyContent: 'center' },
});

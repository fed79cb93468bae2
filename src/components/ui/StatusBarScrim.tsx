import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const FADE_HEIGHT = 100;

interface StatusBarScrimProps {
  color: string;
  /** At the top edge. It falls to 0 below the status bar. */
  opacity: number;
}

/** Tints the top of a map or a photo, so that the status bar can be read over it. */
export function StatusBarScrim({ color, opacity }: StatusBarScrimProps): ReactElement {
  const insets = useSafeAreaInsets();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.scrim, { height: insets.top + FADE_HEIGHT }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={opacity} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/lib/providers/ThemeProvider';

/** About the height of the search bar and the filter chips. */
const FADE_HEIGHT = 110;

/** Fades the top of the map, so that pins and labels do not compete with the status bar. */
export function StatusBarScrim(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.scrim, { height: insets.top + FADE_HEIGHT }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.25" stopColor={colors.background} stopOpacity={0.8} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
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

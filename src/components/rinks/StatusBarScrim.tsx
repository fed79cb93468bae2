import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { OVERLAY_COLORS } from '@/constants/colors';

/** Darkens the top of a photo, so that the light status bar can be read over ice or sky. */
export function StatusBarScrim(): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={OVERLAY_COLORS.backdrop} stopOpacity={0.55} />
            <Stop offset="1" stopColor={OVERLAY_COLORS.backdrop} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', width: '100%', height: '45%', pointerEvents: 'none' },
});

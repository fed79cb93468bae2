import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { HIGHLIGHT_GRADIENT } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { ColorSchemeProvider } from '@/lib/providers/ThemeProvider';

type HighlightCardProps = PropsWithChildren<Pick<ViewProps, 'style'>>;

/** A card on the brand gradient. Its content uses the dark colors in both themes. */
export function HighlightCard({ style, children }: HighlightCardProps): ReactElement {
  const gradientId = useId();

  return (
    <View style={styles.card}>
      {/* The view box stretches with the card. Android caches the size of a percentage `Rect`. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={HIGHLIGHT_GRADIENT[0]} />
            <Stop offset="1" stopColor={HIGHLIGHT_GRADIENT[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      <ColorSchemeProvider value="dark">
        <View style={[styles.content, style]}>{children}</View>
      </ColorSchemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  content: { gap: SPACING.md, padding: SPACING.lg },
});

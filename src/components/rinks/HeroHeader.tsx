import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SIZES, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/lib/providers/ThemeProvider';

export const HERO_HEADER_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;

const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: '150ms' } as const;

export interface HeroHeaderProps {
  /** False while the header lies over the hero. */
  isSolid: boolean;
  title?: string;
  renderButtons?: (variant: 'filled' | 'overlay') => ReactNode;
}

export function HeroHeader({ isSolid, title, renderButtons }: HeroHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const buttonVariant = isSolid ? 'filled' : 'overlay';

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      {isFocused && !isSolid && <StatusBar style="light" />}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          FADE_TRANSITION,
          { backgroundColor: colors.background, borderBottomColor: colors.divider },
          !isSolid && styles.hidden,
        ]}
      />
      <IconButton
        icon="chevron-back"
        label="Back"
        variant={buttonVariant}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <AppText
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {renderButtons?.(buttonVariant)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  background: { borderBottomWidth: SIZES.border, opacity: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  title: { flex: 1, paddingLeft: SPACING.xs, pointerEvents: 'none' },
});

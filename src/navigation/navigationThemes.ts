import type { Theme } from '@react-navigation/native';
import { type ColorScheme, THEME_COLORS } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const colors = THEME_COLORS[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.divider,
      notification: colors.accent,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  };
}

export const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

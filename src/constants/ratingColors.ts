import type { ConditionLevel } from '@fresh-sheet/domain/reports/condition';
import { CONDITION_COLORS, type ColorScheme, THEME_COLORS } from './colors';

/** The condition hues as text on a card. The pin hues lack the contrast on a light one. */
export const CONDITION_TEXT_COLORS: Record<ColorScheme, Record<ConditionLevel, string>> = {
  dark: CONDITION_COLORS,
  light: { good: THEME_COLORS.light.positive, fair: '#946200', poor: '#C4362A' },
};

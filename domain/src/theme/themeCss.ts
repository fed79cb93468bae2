import { THEME_COLORS, type ThemeColors } from './themeColors';

function formatCustomProperties(colors: ThemeColors): string {
  return Object.entries(colors)
    .map(([token, color]) => `--${token.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${color};`)
    .join(' ');
}

/** Declares each color token as a CSS custom property: `onAccent` is `--on-accent`. */
export const THEME_CSS = `
:root { color-scheme: light dark; ${formatCustomProperties(THEME_COLORS.light)} }
@media (prefers-color-scheme: dark) { :root { ${formatCustomProperties(THEME_COLORS.dark)} } }
`;

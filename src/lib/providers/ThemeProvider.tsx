import { useAtomValue } from 'jotai';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
} from 'react';
import { useColorScheme } from 'react-native';
import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/constants/colors';
import { themePreferenceAtom } from '@/lib/stores/preferences';
import { useServices } from './ServicesProvider';

interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
}

const ColorSchemeContext = createContext<ColorScheme>('dark');

/** Fixes the color scheme of a subtree, for content on a surface that is always dark. */
export const ColorSchemeProvider = ColorSchemeContext.Provider;

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { setNativeTheme } = useServices();
  const preference = useAtomValue(themePreferenceAtom);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    setNativeTheme(preference);
  }, [setNativeTheme, preference]);

  return (
    <ColorSchemeProvider value={preference === 'system' ? systemScheme : preference}>
      {children}
    </ColorSchemeProvider>
  );
}

export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}

import { preventOrphans } from '@fresh-sheet/domain/text/preventOrphans';
import { type ReactElement, type Ref, use } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { HEADING_MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY } from '@/constants/typography';
import { MaxFontScaleContext } from '@/hooks/core/useFontScale';
import { useTheme } from '@/lib/providers/ThemeProvider';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);

  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, HEADING_MAX_FONT_SCALES[variant] ?? Infinity)}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? preventOrphans(children) : children}
    </Text>
  );
}

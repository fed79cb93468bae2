import { preventOrphans } from '@fresh-sheet/domain/text/preventOrphans';
import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/constants/typography';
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

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? preventOrphans(children) : children}
    </Text>
  );
}

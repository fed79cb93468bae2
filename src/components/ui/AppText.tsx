import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { type TextVariant, TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/lib/providers/ThemeProvider';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

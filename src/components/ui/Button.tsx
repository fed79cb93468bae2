import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'control', content: 'foreground' },
  danger: { background: 'dangerBackground', content: 'danger' },
} satisfies Record<string, { background: ColorToken; content: ColorToken }>;

const DISABLED_COLORS = { background: 'control', content: 'foregroundMuted' } as const;

interface ButtonProps extends Pick<TouchableProps, 'aria-label' | 'style'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'medium' | 'pill';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { background, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} size={size === 'large' ? 'md' : 'sm'} color={content} />
      )}
      <AppText
        variant={size === 'large' ? 'rowTitle' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  large: { minHeight: SIZES.button, borderRadius: RADII.control, paddingHorizontal: SPACING.md },
  medium: {
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.control,
    paddingHorizontal: SPACING.md,
  },
  pill: { minHeight: SIZES.touchTarget, borderRadius: RADII.round, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});

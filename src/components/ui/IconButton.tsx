import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorToken, FLOATING_SHADOW, OVERLAY_COLORS } from '@/constants/colors';
import { OPACITY, RADII, SIZES } from '@/constants/spacing';
import { ColorSchemeProvider, useTheme } from '@/lib/providers/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'aria-selected' | 'aria-busy' | 'style'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** 'overlay' lies over a photo and 'floating' over the map. */
  variant?: 'plain' | 'filled' | 'overlay' | 'floating';
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const variantStyles = {
    plain: null,
    filled: { backgroundColor: colors.card },
    overlay: styles.overlay,
    floating: { backgroundColor: colors.floating, boxShadow: FLOATING_SHADOW },
  };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      <ColorSchemeProvider value={variant === 'overlay' ? 'dark' : colorScheme}>
        <Icon name={icon} size={variant === 'plain' ? 'lg' : 'md'} color={color} />
      </ColorSchemeProvider>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The border keeps the button's shape visible over a dark photo.
  overlay: {
    backgroundColor: OVERLAY_COLORS.control,
    borderColor: OVERLAY_COLORS.border,
    borderWidth: SIZES.border,
  },
  disabled: { opacity: OPACITY.disabled },
});

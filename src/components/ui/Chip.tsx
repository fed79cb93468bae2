import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorToken, FLOATING_SHADOW } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'aria-label'> {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** 'button' is for a chip that opens something instead of toggling. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  iconColor?: ColorToken;
  hasChevron?: boolean;
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'checkbox',
  icon,
  iconColor,
  hasChevron = false,
  isFloating = false,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const idleBackground = isFloating ? colors.floating : colors.card;
  const contentColor = isSelected ? 'onAccent' : 'foreground';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.accent : idleBackground },
          hasChevron && styles.menuChip,
          isFloating && styles.floating,
        ]}
      >
        {icon && <Icon name={icon} size="sm" color={iconColor ?? contentColor} />}
        <AppText
          variant="control"
          color={contentColor}
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasChevron && <Icon name="chevron-down" size="sm" color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: (SIZES.touchTarget - SIZES.chip) / 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    minHeight: SIZES.chip,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.round,
  },
  menuChip: { gap: SPACING.xs, paddingRight: SPACING.sm + SPACING.xxs },
  floating: { boxShadow: FLOATING_SHADOW },
  label: { flexShrink: 1 },
});

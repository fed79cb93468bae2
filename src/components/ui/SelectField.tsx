import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SelectFieldProps extends FieldProps {
  /** The chosen value as the user reads it, or null when nothing is chosen. */
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = fieldProps.errorMessage ? colors.danger : colors.card;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        style={[styles.control, { backgroundColor: colors.card, borderColor }]}
      >
        <Icon name={icon} color="link" />
        <AppText
          variant="rowLabel"
          color={valueText ? 'foreground' : 'foregroundMuted'}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </AppText>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
  },
  value: { flex: 1 },
});

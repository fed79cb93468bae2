import { countCharacters } from '@fresh-sheet/domain/fields/text';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';

const MULTILINE_MIN_HEIGHT = 88;

export interface TextFieldProps
  extends FieldProps,
    Omit<TextInputProps, 'onBlur' | 'onFocus' | 'style'> {
  ref?: Ref<TextInput>;
  onBlur?: () => void;
  /** Shows a counter. Longer text is kept and fails validation, so a paste is never cut. */
  characterLimit?: number;
}

export function TextField({
  label,
  hint,
  errorMessage,
  characterLimit,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value ?? '');
  const validBorderColor = isFocused ? colors.link : colors.card;
  const borderColor = errorMessage ? colors.danger : validBorderColor;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <View style={[styles.frame, { backgroundColor: colors.card, borderColor }]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.foregroundMuted}
          cursorColor={colors.link}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.foreground },
          ]}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <AppText
            variant="secondary"
            color={characterCount > characterLimit ? 'danger' : 'foregroundMuted'}
            align="right"
            style={styles.counter}
          >
            {characterCount} / {characterLimit}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.control, borderWidth: SIZES.border },
  input: {
    fontFamily: TYPOGRAPHY.rowLabel.fontFamily,
    fontSize: TYPOGRAPHY.rowLabel.fontSize,
    minHeight: SIZES.button - 2 * SIZES.border,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  multiline: { minHeight: MULTILINE_MIN_HEIGHT, textAlignVertical: 'top' },
  counter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

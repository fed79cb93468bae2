import { EMAIL_CODE_LENGTH, extractEmailCode } from '@fresh-sheet/domain/accounts/emailCode';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/lib/providers/ThemeProvider';

const BOX_HEIGHT = 62;
const DIGIT_INDEXES = Array.from({ length: EMAIL_CODE_LENGTH }, (_, digitIndex) => digitIndex);

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One invisible input lies over the six boxes, so paste, autofill and screen readers all work. */
export function CodeField({ code, onChange, isInvalid }: CodeFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(digitIndex: number): string {
    if (isInvalid) return colors.danger;
    return isFocused && digitIndex === code.length ? colors.link : colors.divider;
  }

  function handleChangeText(text: string): void {
    // Text typed or pasted after a complete code starts a new one.
    const isAppended = code.length === EMAIL_CODE_LENGTH && text.startsWith(code);
    onChange(extractEmailCode(isAppended ? text.slice(EMAIL_CODE_LENGTH) : text));
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {DIGIT_INDEXES.map((digitIndex) => (
          <View
            key={digitIndex}
            style={[
              styles.box,
              { backgroundColor: colors.card, borderColor: getBorderColor(digitIndex) },
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {code[digitIndex]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    height: BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less. The opacity also hides the
  // caret, because `caretHidden` would remove Android's paste menu.
  input: { opacity: 0.02, color: 'transparent' },
});

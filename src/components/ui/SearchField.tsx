import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FLOATING_SHADOW } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps
  extends Pick<TextInputProps, 'autoFocus' | 'onFocus' | 'onSubmitEditing'> {
  ref?: Ref<TextInput>;
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isFloating?: boolean;
}

export function SearchField({
  label,
  isFloating = false,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: isFloating ? colors.floating : colors.card },
        isFloating && styles.floating,
      ]}
    >
      <Icon name="search" color="foregroundMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.foregroundMuted}
        cursorColor={colors.link}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={[styles.input, { color: colors.foreground }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="foregroundMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md + SPACING.xxs,
    borderRadius: RADII.control,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget + SPACING.xs,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    fontFamily: TYPOGRAPHY.rowLabel.fontFamily,
    fontSize: TYPOGRAPHY.rowLabel.fontSize,
  },
});

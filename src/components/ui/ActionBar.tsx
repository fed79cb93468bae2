import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SIZES, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { ButtonRow } from './ButtonRow';
import { CompactText } from './CompactText';
import { FieldError } from './FieldError';

interface ActionBarProps extends PropsWithChildren {
  /** Why the last attempt failed. It stays in view beside the button that retries it. */
  errorMessage?: string | null;
}

/** The fixed bar of main actions at the foot of a screen. */
export function ActionBar({ errorMessage, children }: ActionBarProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom + SPACING.md,
          backgroundColor: colors.background,
          borderTopColor: colors.divider,
        },
      ]}
    >
      <CompactText>
        <FieldError message={errorMessage} />
      </CompactText>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: SIZES.border,
  },
});

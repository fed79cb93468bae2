import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { useAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, THEME_COLORS } from '@/constants/colors';
import { GUTTER, RADII, SPACING } from '@/constants/spacing';
import { announceMessage } from '@/lib/device/announceMessage';
import { ColorSchemeProvider } from '@/lib/providers/ThemeProvider';
import { toastAtom } from '@/lib/stores/toast';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_VARIANTS = {
  success: { icon: 'checkmark-circle', color: 'positive', durationMs: 3 * SECOND_MS },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6 * SECOND_MS },
} as const;

const HEADER_HEIGHT = 56;

/** Shows the current toast below the header, clear of both the Back button and the keyboard. */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_VARIANTS[toast.variant].durationMs);
    return (): void => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) return null;

  const { icon, color } = TOAST_VARIANTS[toast.variant];
  return (
    <ColorSchemeProvider value="dark">
      <Animated.View
        entering={FadeInUp}
        exiting={FadeOut}
        style={[styles.toast, { top: insets.top + HEADER_HEIGHT + SPACING.sm }]}
      >
        <Icon name={icon} color={color} />
        <AppText role="alert" variant="control" style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: THEME_COLORS.dark.divider,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';
import { MAX_EXACT_UNREAD_COUNT } from '@/lib/api/notifications';
import { useTheme } from '@/lib/providers/ThemeProvider';

/** The bell that opens the inbox, with the unread count on its corner. */
export function InboxButton(): ReactElement {
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const unreadCount = useUnreadCount();
  const countText =
    unreadCount > MAX_EXACT_UNREAD_COUNT ? `${MAX_EXACT_UNREAD_COUNT}+` : String(unreadCount);

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Inbox, ${countText} unread` : 'Inbox'}
        variant="filled"
        onPress={() => navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.background }]}
        >
          <AppText
            variant="tabLabel"
            color="onAccent"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {countText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: SPACING.xl + SIZES.borderThick,
    minHeight: SPACING.xl + SIZES.borderThick,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
    borderWidth: SIZES.borderThick,
    pointerEvents: 'none',
  },
});

import type { Note } from '@fresh-sheet/domain/free-agency/note';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { MenuButton } from '@/components/ui/MenuButton';
import { RADII, SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import { useFlagMenuAction } from '@/hooks/moderation/useFlagMenuAction';
import { useTheme } from '@/lib/providers/ThemeProvider';

interface NoteBubbleProps {
  note: Note;
  isOwn: boolean;
}

export const NoteBubble = memo(function NoteBubble({ note, isOwn }: NoteBubbleProps): ReactElement {
  const { colors } = useTheme();
  const buildFlagAction = useFlagMenuAction();
  const now = useNow();

  return (
    <View style={[styles.note, isOwn && styles.ownNote]}>
      <View style={[styles.row, isOwn && styles.ownRow]}>
        <View
          accessible
          aria-label={`${isOwn ? 'Sent' : 'Received'}: ${note.text}`}
          style={[styles.bubble, { backgroundColor: isOwn ? colors.accent : colors.control }]}
        >
          <AppText selectable color={isOwn ? 'onAccent' : 'foreground'}>
            {note.text}
          </AppText>
        </View>
        {!isOwn && (
          <MenuButton
            title="This note"
            actions={[buildFlagAction({ kind: 'note', id: note.id })]}
          />
        )}
      </View>
      <AppText variant="caption" color="foregroundMuted" style={styles.time}>
        {formatRelativeTime(note.createdAt, now)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  note: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  ownNote: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  ownRow: { justifyContent: 'flex-end' },
  bubble: { maxWidth: '82%', padding: SPACING.md, borderRadius: RADII.card },
  time: { paddingHorizontal: SPACING.xs },
});

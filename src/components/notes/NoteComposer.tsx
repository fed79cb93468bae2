import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { useNoteDraft } from '@/hooks/notes/useNoteDraft';
import { useTheme } from '@/lib/providers/ThemeProvider';

const INPUT_MAX_HEIGHT = 120;

interface NoteComposerProps {
  recipientId: string;
}

export function NoteComposer({ recipientId }: NoteComposerProps): ReactElement {
  const { colors } = useTheme();
  const { text, changeText, sendDraft, hasText, isSending, errorMessage } =
    useNoteDraft(recipientId);

  return (
    <ActionBar errorMessage={errorMessage}>
      <View style={styles.row}>
        <TextInput
          aria-label="Your note"
          placeholder="Write a note"
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={changeText}
          placeholderTextColor={colors.foregroundMuted}
          cursorColor={colors.link}
          style={[styles.input, { backgroundColor: colors.card, color: colors.foreground }]}
        />
        <Touchable
          aria-label="Send"
          aria-busy={isSending}
          disabled={!hasText || isSending}
          onPress={() => sendDraft()}
          style={[styles.sendButton, { backgroundColor: hasText ? colors.accent : colors.control }]}
        >
          {isSending ? (
            <ActivityIndicator color={colors.onAccent} aria-hidden />
          ) : (
            <Icon name="arrow-up" size="lg" color={hasText ? 'onAccent' : 'foregroundMuted'} />
          )}
        </Touchable>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: INPUT_MAX_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADII.card,
    fontFamily: TYPOGRAPHY.rowLabel.fontFamily,
    fontSize: TYPOGRAPHY.rowLabel.fontSize,
  },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuButton } from '@/components/ui/MenuButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCachedAccountData } from '@/hooks/auth/useCachedAccountData';
import { useBlockMenuAction } from '@/hooks/moderation/useBlockMenuAction';
import { useMarkNoteEntriesRead } from '@/hooks/notes/useMarkNoteEntriesRead';
import { useNotes } from '@/hooks/notes/useNotes';
import { useOpenedConversation } from '@/hooks/notes/useOpenedConversation';
import { createBlocksSource } from '@/lib/api/blocks';
import { NoteComposer } from './NoteComposer';
import { NoteList } from './NoteList';

interface NoteThreadProps {
  uid: string;
  otherUserId: string;
  /** Absent when a link opened the thread. */
  initialName?: string;
}

export function NoteThread({ uid, otherUserId, initialName }: NoteThreadProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const notes = useNotes(uid, otherUserId);
  const conversation = useOpenedConversation(otherUserId);
  const block = useCachedAccountData(createBlocksSource, (blocks) =>
    blocks.find(({ blockedUserId }) => blockedUserId === otherUserId),
  );
  const otherUserName =
    conversation?.otherUserName ?? initialName ?? block?.blockedUserName ?? null;
  const blockAction = useBlockMenuAction({ userId: otherUserId, authorName: otherUserName });
  const title = otherUserName ?? 'Notes';
  useMarkNoteEntriesRead(otherUserId);

  function renderContent(): ReactElement {
    if (block) {
      return (
        <EmptyState
          icon="ban-outline"
          title="You blocked this person"
          message="Neither of you can write to the other."
          secondaryAction={
            blockAction ? { label: 'Unblock', onPress: blockAction.onPress } : undefined
          }
        />
      );
    }
    if (!otherUserName && notes.query.data?.length === 0) {
      return (
        <EmptyState
          icon="paper-plane-outline"
          title="These notes are gone"
          message="The other person may have left Fresh Sheet."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    return (
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        // The keyboard covers the home bar, for which the composer already leaves room.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.thread}
      >
        <NoteList uid={uid} {...notes} />
        <NoteComposer recipientId={otherUserId} />
      </KeyboardAvoidingView>
    );
  }

  return (
    <>
      <ScreenHeader
        title={title}
        action={
          otherUserName && blockAction && <MenuButton title={title} actions={[blockAction]} />
        }
      />
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
});

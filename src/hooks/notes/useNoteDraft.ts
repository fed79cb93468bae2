import { sendNoteContract } from '@fresh-sheet/domain/free-agency/freeAgencyContracts';
import { noteTextSchema } from '@fresh-sheet/domain/free-agency/note';
import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useCallable } from '@/hooks/core/useCallable';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { playTapHaptic } from '@/lib/device/haptics';

interface NoteDraft {
  text: string;
  changeText(text: string): void;
  sendDraft(): void;
  hasText: boolean;
  isSending: boolean;
  errorMessage: string | undefined;
}

/** Keeps the typed text until the server has stored it. */
export function useNoteDraft(recipientId: string): NoteDraft {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  const mutation = useCallable(sendNoteContract, {
    onSuccess: (_response, { text: sentText }) => {
      playTapHaptic();
      // Anything typed while the note was being sent starts the next one.
      setText((currentText) => currentText.replace(sentText, '').trimStart());
    },
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function sendDraft(): void {
    const [issue] = noteTextSchema.safeParse(text).error?.issues ?? [];
    setErrorMessage(issue?.message);
    if (issue) return;
    // A failed call may have committed, so a retry repeats its id and the server ignores it.
    const isRetry = mutation.isError && mutation.variables.text === text;
    const noteId = isRetry ? mutation.variables.noteId : randomUUID();
    mutation.mutate({ noteId, recipientId, text });
  }

  return { text, changeText, sendDraft, hasText, isSending: mutation.isPending, errorMessage };
}

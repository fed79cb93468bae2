import { useRef, useState } from 'react';
import { useCloseForm } from '@/hooks/core/useCloseForm';
import { useIsOffline } from '@/hooks/core/useIsOffline';

const STORAGE_ERROR_MESSAGE =
  "This couldn't be saved on your phone. Free up some space and try again.";

interface QueuedForm {
  /** Closes the form once `enqueue` resolves. If it rejects, the form keeps its values. */
  saveAndClose(enqueue: () => Promise<void>): Promise<void>;
  storageErrorMessage: string | null;
}

/** The submit and leave behavior of a form whose result goes into the submission queue. */
export function useQueuedForm(hasUnsavedChanges: boolean): QueuedForm {
  const isOffline = useIsOffline();
  const closeForm = useCloseForm(hasUnsavedChanges);
  const [storageErrorMessage, setStorageErrorMessage] = useState<string | null>(null);
  // A second tap while the form slides away must not queue a second submission.
  const hasSubmitted = useRef(false);

  async function saveAndClose(enqueue: () => Promise<void>): Promise<void> {
    if (hasSubmitted.current) return;
    hasSubmitted.current = true;
    try {
      await enqueue();
    } catch {
      hasSubmitted.current = false;
      setStorageErrorMessage(STORAGE_ERROR_MESSAGE);
      return;
    }
    closeForm(isOffline ? "Saved. It posts once you're online." : null);
  }

  return { saveAndClose, storageErrorMessage };
}

import { atom, useAtom } from 'jotai';
import type { ReactElement } from 'react';
import type { ConfirmOptions, DialogService } from '@/lib/services/deviceServices';
import { previewStore } from './previewSettings';

interface DialogRequest extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

const dialogQueueAtom = atom<DialogRequest[]>([]);

function showDialog(options: ConfirmOptions): Promise<boolean> {
  return new Promise((onAnswer) => {
    previewStore.set(dialogQueueAtom, (queue) => [...queue, { ...options, onAnswer }]);
  });
}

export const dialogs: DialogService = {
  confirm: (options) => showDialog({ ...options, cancelLabel: options.cancelLabel ?? 'Cancel' }),
  showAlert: (title, message) => showDialog({ title, message, confirmLabel: 'OK' }),
};

/** Stands in for the system alert. */
export function SystemDialog(): ReactElement | null {
  const [[request, ...laterRequests], setQueue] = useAtom(dialogQueueAtom);
  if (!request) return null;

  function closeDialog(isConfirmed: boolean): void {
    setQueue(laterRequests);
    request?.onAnswer(isConfirmed);
  }

  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="system-dialog"
      aria-label={request.title}
      onCancel={() => closeDialog(false)}
    >
      <h2 tabIndex={-1}>{request.title}</h2>
      <p>{request.message}</p>
      <footer>
        {request.cancelLabel && (
          <button type="button" onClick={() => closeDialog(false)}>
            {request.cancelLabel}
          </button>
        )}
        <button
          type="button"
          className={request.isDestructive ? 'destructive' : 'preferred'}
          onClick={() => closeDialog(true)}
        >
          {request.confirmLabel}
        </button>
      </footer>
    </dialog>
  );
}

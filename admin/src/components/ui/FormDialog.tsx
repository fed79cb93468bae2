import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import {
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useId,
  useRef,
} from 'react';
import { Button, type ButtonAppearance } from './Button';
import { FieldError } from './FieldError';

interface FormDialogProps extends PropsWithChildren {
  title: string;
  submitButton: ButtonAppearance;
  submission: { isPending: boolean; isSuccess: boolean; error: Error | null };
  hasUnsavedChanges?: boolean;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  onClose: () => void;
}

/** A modal form that opens when it mounts and closes once `submission` has succeeded. */
export function FormDialog({
  title,
  submitButton,
  submission,
  hasUnsavedChanges = false,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  // Closing the element, rather than unmounting it, returns the focus to the button that opened it.
  useEffect(() => {
    if (submission.isSuccess) dialogRef.current?.close();
    else dialogRef.current?.showModal();
  }, [submission.isSuccess]);

  function confirmDiscard(): boolean {
    return !hasUnsavedChanges || window.confirm('Discard your changes?');
  }

  function cancelForm(): void {
    if (confirmDiscard()) dialogRef.current?.close();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={(event) => {
        if (!confirmDiscard()) event.preventDefault();
      }}
      onClose={onClose}
    >
      <form noValidate onSubmit={onSubmit}>
        <div className="dialog-body">
          <h2 id={titleId}>{title}</h2>
          {children}
        </div>
        <div className="dialog-footer">
          <FieldError message={submission.error && getErrorMessage(submission.error)} />
          <div className="actions">
            <Button label="Cancel" onClick={cancelForm} />
            <Button {...submitButton} type="submit" isLoading={submission.isPending} />
          </div>
        </div>
      </form>
    </dialog>
  );
}

import { reasonFormSchema } from '@fresh-sheet/domain/moderation/moderatorContracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ButtonAppearance } from './Button';
import { DialogButton } from './DialogButton';
import { Field } from './Field';
import { FormDialog } from './FormDialog';
import { useShowToast } from './ToastProvider';

interface ReasonButtonProps extends Omit<ButtonAppearance, 'variant'> {
  title: string;
  /** What the action does, and who reads the reason. */
  message: string;
  successMessage: string;
  onRun: (reason: string) => Promise<unknown>;
}

function ReasonDialog({
  label,
  title,
  message,
  successMessage,
  onRun,
  onClose,
}: ReasonButtonProps & { onClose: () => void }): ReactElement {
  const showToast = useShowToast();
  const { register, formState, handleSubmit } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: '' },
  });
  const submission = useMutation({
    mutationFn: onRun,
    onSuccess: () => showToast({ message: successMessage }),
  });

  return (
    <FormDialog
      title={title}
      submitButton={{ label, variant: 'danger' }}
      submission={submission}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={handleSubmit(({ reason }) => submission.mutate(reason))}
      onClose={onClose}
    >
      <p className="muted">{message}</p>
      <Field label="Reason" error={formState.errors.reason}>
        {(controlProps) => <textarea rows={3} {...controlProps} {...register('reason')} />}
      </Field>
    </FormDialog>
  );
}

/** A destructive action, which the moderator confirms by giving a reason. */
export function ReasonButton(props: ReasonButtonProps): ReactElement {
  return (
    <DialogButton
      label={props.label}
      icon={props.icon}
      variant="danger"
      renderDialog={(onClose) => <ReasonDialog {...props} onClose={onClose} />}
    />
  );
}

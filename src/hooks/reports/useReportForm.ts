import {
  type ReportFormValues,
  reportFormSchema,
} from '@fresh-sheet/domain/reports/reportContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { zodResolver } from '@hookform/resolvers/zod';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { useQueuedForm } from '@/hooks/submissions/useQueuedForm';
import { useSubmissionQueue } from '@/hooks/submissions/useSubmissionQueue';
import type { ReportDraftValues } from '@/lib/stores/reportDraft';
import { useCooldownMessage } from './useReportCooldown';

interface ReportForm {
  form: UseFormReturn<ReportFormValues>;
  submitForm(): Promise<void>;
  /** Set while the user's previous report for this rink is under 30 minutes old. */
  cooldownMessage: string | null;
  errorMessage: string | null;
}

export function useReportForm(
  rink: Pick<Rink, 'id' | 'name'>,
  recoveredValues?: ReportDraftValues,
): ReportForm {
  const { enqueue } = useSubmissionQueue();
  const form = useForm<ReportFormValues>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: {
      rating: undefined,
      subStatus: [],
      note: '',
      photoBase64: null,
      ...recoveredValues,
    },
  });
  const { isDirty, errors } = form.formState;
  const { saveAndClose, storageErrorMessage } = useQueuedForm(isDirty || Boolean(recoveredValues));

  const cooldownMessage = useCooldownMessage(rink.id);

  const submitForm = form.handleSubmit(async ({ rating, subStatus, note, photoBase64 }) => {
    if (cooldownMessage) {
      form.setError('root', { message: cooldownMessage });
      return;
    }
    const content = { rating, subStatus, note: note || null };
    await saveAndClose(() => enqueue(rink, { kind: 'report', content }, photoBase64));
  });

  // Whoever has filled in other fields may have scrolled the rating and its error out of view.
  const ratingReminder = errors.rating && isDirty ? 'A rating is still missing.' : null;

  return {
    form,
    submitForm,
    cooldownMessage,
    errorMessage: errors.root?.message ?? ratingReminder ?? storageErrorMessage,
  };
}

import { getRefusalMessage } from '@fresh-sheet/domain/refusals/refusal';
import {
  type ReportFormValues,
  reportFormSchema,
} from '@fresh-sheet/domain/reports/reportContracts';
import { getCooldownRefusal } from '@fresh-sheet/domain/reports/reportCooldown';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { useNow } from '@/hooks/core/useNow';
import { useQueuedForm } from '@/hooks/submissions/useQueuedForm';
import { useQueuedSubmissions } from '@/hooks/submissions/useQueuedSubmissions';
import { useSubmissionQueue } from '@/hooks/submissions/useSubmissionQueue';
import type { QueuedSubmission } from '@/lib/offline/queuedSubmission';
import type { ReportDraftValues } from '@/lib/stores/reportDraft';

interface ReportForm {
  form: UseFormReturn<ReportFormValues>;
  submitForm(): Promise<void>;
  /** Set while the user's previous report for this rink is under 30 minutes old. */
  cooldownMessage: string | null;
  errorMessage: string | null;
}

/** Knows the reports filed since launch. The server enforces the cooldown for all of them. */
function getCooldownMessage(submissions: QueuedSubmission[], now: number): string | null {
  const reportTimes = submissions
    .filter(({ kind, status }) => kind === 'report' && status !== 'refused')
    .map(({ filedAt }) => filedAt);
  // `now` may be the last minute tick, which can be earlier than the report just filed.
  const currentTime = Math.max(now, ...reportTimes);
  const refusal = getCooldownRefusal(now, reportTimes, currentTime);
  return refusal && getRefusalMessage(refusal);
}

export function useReportForm(
  rink: Pick<Rink, 'id' | 'name'>,
  recoveredValues?: ReportDraftValues,
): ReportForm {
  const now = useNow();
  const { enqueue } = useSubmissionQueue();
  // Fixed at mount, so that this form's own report raises no warning while the form closes.
  const [earlierSubmissions] = useState(useQueuedSubmissions(rink.id));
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

  const cooldownMessage = getCooldownMessage(earlierSubmissions, now);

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

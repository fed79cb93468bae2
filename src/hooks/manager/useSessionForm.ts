import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { OverlapWarning } from '@fresh-sheet/domain/schedules/overlapWarning';
import { saveSessionContract } from '@fresh-sheet/domain/schedules/scheduleContracts';
import type { SessionDetails } from '@fresh-sheet/domain/schedules/session';
import {
  buildDefaultDetails,
  listSheetNames,
  type SessionFormInput,
  type SessionFormOutput,
  sessionFormSchema,
} from '@fresh-sheet/domain/schedules/sessionForms';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import type { CallableMutation } from '@/hooks/core/useCallable';
import { useFormCallable } from '@/hooks/core/useFormCallable';
import { useToday } from '@/hooks/core/useToday';
import { useSchedule } from '@/hooks/schedules/useSchedule';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useOverlapWarning } from './useOverlapWarning';

export type SessionForm = UseFormReturn<SessionFormInput, unknown, SessionFormOutput>;

export interface SessionDraft {
  /** The session to edit. Without it the form adds a new one. */
  sessionId?: string;
  initialDetails?: Partial<SessionDetails>;
}

interface SessionFormState {
  form: SessionForm;
  sheetNames: string[];
  overlapWarning: OverlapWarning | null;
  mutation: CallableMutation<typeof saveSessionContract>;
  submitForm(): Promise<void>;
}

export function useSessionForm(rink: Rink, draft: SessionDraft): SessionFormState {
  const { dialogs } = useServices();
  const today = useToday(rink.timeZone);
  const sessions = useSchedule(rink.id).data?.sessions;
  const [sessionId] = useState(() => draft.sessionId ?? randomUUID());
  const form: SessionForm = useForm({
    resolver: zodResolver(sessionFormSchema),
    // `FormScreen` scrolls to the first error, which may be above the first invalid text input.
    shouldFocusError: false,
    defaultValues: {
      details: { ...buildDefaultDetails(today), ...draft.initialDetails },
      reason: '',
    },
  });
  const overlapWarning = useOverlapWarning(form.control, sessionId, sessions, rink.timeZone);
  const mutation = useFormCallable(saveSessionContract, {
    hasUnsavedChanges: form.formState.isDirty,
    successMessage: draft.sessionId ? 'Session updated' : 'Session published',
  });

  async function saveSession(values: SessionFormOutput): Promise<void> {
    const isConfirmed =
      !overlapWarning ||
      (await dialogs.confirm({
        ...overlapWarning,
        confirmLabel: 'Publish anyway',
        cancelLabel: 'Keep editing',
      }));
    if (isConfirmed) mutation.mutate({ rinkId: rink.id, sessionId, ...values });
  }

  return {
    form,
    sheetNames: listSheetNames(sessions ?? []),
    overlapWarning,
    mutation,
    submitForm: form.handleSubmit(saveSession),
  };
}

import type { z } from 'zod';
import { MINUTES_PER_HOUR } from '../time/durations';
import type { LocalDate } from '../time/localDate';
import {
  cancelSessionContract,
  closeDayContract,
  rescheduleOccurrenceContract,
  saveSessionContract,
} from './scheduleContracts';
import type { Session, SessionDetails } from './session';
import { SESSION_TYPE_LABELS } from './sessionType';

export const sessionFormSchema = saveSessionContract.request.pick({ details: true, reason: true });
export type SessionFormInput = z.input<typeof sessionFormSchema>;
export type SessionFormOutput = z.output<typeof sessionFormSchema>;

export const rescheduleFormSchema = rescheduleOccurrenceContract.request.pick({
  time: true,
  reason: true,
});
export const cancellationFormSchema = cancelSessionContract.request.pick({ reason: true });
export const closeDayFormSchema = closeDayContract.request.pick({ date: true, reason: true });

export function buildDefaultDetails(date: LocalDate): SessionDetails {
  return {
    type: 'open_skate',
    title: SESSION_TYPE_LABELS.open_skate,
    sheetName: null,
    minAge: null,
    maxAge: null,
    priceNote: null,
    date,
    startMinute: 19 * MINUTES_PER_HOUR,
    durationMinutes: MINUTES_PER_HOUR,
    repeatWeekly: false,
    weekdays: [],
    endDate: null,
  };
}

export function listSheetNames(sessions: readonly Session[]): string[] {
  return [...new Set(sessions.flatMap((session) => session.sheetName ?? []))].sort();
}

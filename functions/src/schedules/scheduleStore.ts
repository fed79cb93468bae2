import { isDeepStrictEqual } from 'node:util';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ScheduleDocument } from '@fresh-sheet/domain/schedules/schedule';
import { type Schedule, scheduleSchema } from '@fresh-sheet/domain/schedules/schedule';
import type { ScheduleChange } from '@fresh-sheet/domain/schedules/scheduleChange';
import { type Session, sessionSchema } from '@fresh-sheet/domain/schedules/session';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { requireActiveRink, requireActiveUser } from '../core/authorization';
import { readRink } from '../core/documentReaders';
import { readDocument, readDocuments } from '../core/documents';
import { requestRescan } from '../notifications/reminderRescans';
import { pruneSessions } from './pruneSessions';
import type { EditResult, ScheduleState } from './scheduleEdit';
import { checkScheduleLimits } from './scheduleLimits';

/** Covers the period in which the trigger that notifies followers may be retried. */
const CHANGE_RETENTION_MS = 7 * DAY_MS;

export interface EditTarget {
  rinkId: string;
  /** The manager's uid, or null for an operator. */
  actorId: string | null;
  now: number;
}

interface ScheduleWrite {
  rink: Rink;
  storedSessions: Session[];
  sessions: Session[];
  updatedAt: number;
}

function getScheduleReference(db: Firestore, rinkId: string): DocumentReference {
  return db.collection(COLLECTIONS.schedules).doc(rinkId);
}

export function readSchedule(db: Firestore, rinkId: string): Promise<Schedule | null> {
  return readDocument(getScheduleReference(db, rinkId), scheduleSchema);
}

export function readSessions(
  db: Firestore,
  rinkId: string,
  transaction?: Transaction,
): Promise<Session[]> {
  const query = db.collection(COLLECTIONS.sessions).where('rinkId', '==', rinkId);
  return readDocuments(query, sessionSchema, transaction);
}

/**
 * Returns the same sessions as `readSessions` in one read, because the read model is committed
 * with them. It reads the session documents only when the read model is missing or malformed.
 */
export async function readCurrentSessions(
  db: Firestore,
  rinkId: string,
  transaction?: Transaction,
): Promise<Session[]> {
  const reference = getScheduleReference(db, rinkId);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  const { data: schedule } = scheduleSchema.safeParse(snapshot.data());
  return schedule?.sessions ?? readSessions(db, rinkId, transaction);
}

/** Returns the `sessions` that `baseline` lacks or holds with other values. */
function listDifferentSessions(sessions: Session[], baseline: Session[]): Session[] {
  const baselineById = new Map(baseline.map((session) => [session.id, session]));
  return sessions.filter((session) => !isDeepStrictEqual(session, baselineById.get(session.id)));
}

/** Writes the session documents that changed, the read model and the rink's `hasSchedule`. */
function writeSchedule(db: Firestore, transaction: Transaction, write: ScheduleWrite): void {
  const { rink, storedSessions, sessions, updatedAt } = write;
  const rinkId = rink.id;

  function getSessionReference(sessionId: string): DocumentReference {
    return db.collection(COLLECTIONS.sessions).doc(`${rinkId}_${sessionId}`);
  }

  const sessionIds = new Set(sessions.map((session) => session.id));
  for (const { id } of storedSessions) {
    if (!sessionIds.has(id)) transaction.delete(getSessionReference(id));
  }
  for (const session of listDifferentSessions(sessions, storedSessions)) {
    transaction.set(getSessionReference(session.id), { ...session, rinkId });
  }

  const hasSchedule = sessions.length > 0;
  const scheduleReference = getScheduleReference(db, rinkId);
  const schedule: ScheduleDocument = { rinkId, sessionsJson: JSON.stringify(sessions), updatedAt };
  if (hasSchedule) transaction.set(scheduleReference, schedule);
  else transaction.delete(scheduleReference);

  if (hasSchedule !== rink.hasSchedule) {
    transaction.update(db.collection(COLLECTIONS.rinks).doc(rinkId), { hasSchedule });
  }
}

/**
 * Applies `edit` to an active rink's schedule and queues its announcement, in one transaction.
 * An edit that changes nothing writes nothing, which makes a retried request harmless.
 */
export function editSchedule<Result extends EditResult>(
  db: Firestore,
  { rinkId, actorId, now }: EditTarget,
  edit: (state: ScheduleState) => Result,
): Promise<Result> {
  return db.runTransaction(async (transaction) => {
    // Read again, so that a concurrent account deletion leaves no `actorId` behind.
    if (actorId) await requireActiveUser(db, actorId, transaction);
    const rink = await requireActiveRink(db, rinkId, transaction);
    const storedSessions = rink.hasSchedule
      ? await readCurrentSessions(db, rinkId, transaction)
      : [];
    const currentSessions = pruneSessions(storedSessions, rink.timeZone, now);

    const result = edit({ rink, sessions: currentSessions, now });
    const { sessions, announcement } = result;
    const affectedSessions = [
      ...listDifferentSessions(sessions, currentSessions),
      ...listDifferentSessions(currentSessions, sessions),
    ];
    if (affectedSessions.length === 0) return result;

    checkScheduleLimits(rinkId, sessions);
    writeSchedule(db, transaction, { rink, storedSessions, sessions, updatedAt: now });
    requestRescan(db, transaction, rinkId);
    if (!announcement) return result;

    const changeReference = db.collection(COLLECTIONS.scheduleChanges).doc();
    const change: ScheduleChange = {
      id: changeReference.id,
      rinkId,
      rinkName: rink.name,
      actorId,
      ...announcement,
      sessionTypes: [...new Set(affectedSessions.map((session) => session.type))],
      createdAt: now,
    };
    const deleteAt = new Date(now + CHANGE_RETENTION_MS);
    transaction.create(changeReference, { ...change, deleteAt });
    return result;
  });
}

/**
 * Deletes a rink's ended sessions and derives its read model again from what `readStoredSessions`
 * returns. Followers hear nothing.
 */
export function refreshSchedule(
  db: Firestore,
  rinkId: string,
  now: number,
  readStoredSessions: typeof readSessions,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const rink = await readRink(db, rinkId, transaction);
    if (!rink) return;

    const storedSessions = await readStoredSessions(db, rinkId, transaction);
    const schedule = await transaction.get(getScheduleReference(db, rinkId));
    writeSchedule(db, transaction, {
      rink,
      storedSessions,
      sessions: pruneSessions(storedSessions, rink.timeZone, now),
      updatedAt: schedule.get('updatedAt') ?? now,
    });
  });
}

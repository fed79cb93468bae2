import { setTimeout as resolveAfter } from 'node:timers/promises';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../core/serverContext';
import type { PushResult, PushSender } from '../push/pushSender';
import { type DeviceToken, readDeviceTokens } from './deviceTokens';
import type { StoredEntry } from './inboxEntries';

/** Keeps a title and a body of 4-byte characters within the 4,096 bytes that a push may have. */
const MAX_TEXT_CHARACTER_COUNT = 240;

interface PushAttempt {
  deviceId: string;
  result: PushResult | 'failed';
}

interface EntryOutcome {
  entry: StoredEntry;
  attempts: PushAttempt[];
}

function truncateText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_TEXT_CHARACTER_COUNT) return text;
  return `${characters.slice(0, MAX_TEXT_CHARACTER_COUNT - 1).join('')}…`;
}

function buildPushMessage(entry: StoredEntry): PushMessage {
  return {
    title: truncateText(entry.title),
    body: truncateText(entry.body),
    collapseKey: entry.collapseKey,
    expiresAt: entry.pushExpiresAt,
    data: { notificationId: entry.id, kind: entry.kind, path: entry.path },
  };
}

async function rejectAfter(timeoutMs: number): Promise<never> {
  await resolveAfter(timeoutMs, null, { ref: false });
  throw new Error(`timed out after ${timeoutMs} ms`);
}

async function attemptPush(
  pushSender: PushSender,
  { id: deviceId, platform, token, isSandbox }: DeviceToken,
  message: PushMessage,
  timeoutMs: number,
): Promise<PushAttempt> {
  try {
    const response = pushSender.send({ platform, token, isSandbox }, message);
    return { deviceId, result: await Promise.race([response, rejectAfter(timeoutMs)]) };
  } catch (error) {
    logger.warn(`push to deviceId "${deviceId}" failed and will be retried: ${error}`);
    return { deviceId, result: 'failed' };
  }
}

function ignoreMissingDocument(error: { code?: unknown }): void {
  if (error.code !== GrpcStatus.NOT_FOUND) throw error;
}

/** Each write succeeds on its own, so an entry that was deleted meanwhile fails no other. */
async function recordOutcomes(db: Firestore, outcomes: EntryOutcome[], now: number): Promise<void> {
  const writer = db.bulkWriter({ throttling: false });
  const writes = outcomes.flatMap(({ entry, attempts }) => {
    const settledIds = attempts
      .filter(({ result }) => result !== 'failed')
      .map(({ deviceId }) => deviceId);
    const deadTokenDeletions = attempts
      .filter(({ result }) => result === 'unregistered')
      .map(({ deviceId }) => writer.delete(db.collection(COLLECTIONS.deviceTokens).doc(deviceId)));
    const entryUpdate = writer.update(db.collection(COLLECTIONS.notifications).doc(entry.id), {
      pushedAt: settledIds.length === attempts.length ? now : null,
      settledDeviceIds: [...entry.settledDeviceIds, ...settledIds],
    });
    return [entryUpdate.catch(ignoreMissingDocument), ...deadTokenDeletions];
  });
  await Promise.all([...writes, writer.close()]);
}

/**
 * Pushes each entry to the devices of its user that do not have it yet, and deletes dead tokens.
 * An entry whose push fails or exceeds `timeoutMs` keeps a null `pushedAt`.
 */
export async function pushEntries(
  { db, pushSender, clock }: ServerContext,
  entries: StoredEntry[],
  timeoutMs: number,
): Promise<void> {
  if (entries.length === 0) return;

  const userIds = entries.map(({ userId }) => userId);
  const devices = await readDeviceTokens(db, userIds);

  async function pushEntry(entry: StoredEntry): Promise<EntryOutcome> {
    const message = buildPushMessage(entry);
    const attempts = await Promise.all(
      devices
        .filter(({ id, userId }) => userId === entry.userId && !entry.settledDeviceIds.includes(id))
        .map((device) => attemptPush(pushSender, device, message, timeoutMs)),
    );
    return { entry, attempts };
  }

  await recordOutcomes(db, await Promise.all(entries.map(pushEntry)), clock.now());
}

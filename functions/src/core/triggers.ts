import type { CloudFunction } from 'firebase-functions/core';
import {
  type Change,
  type DocumentOptions,
  type DocumentSnapshot,
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { ZodError } from 'zod';

// A trigger is retried until its handler resolves, and events arrive in any order. So a handler
// must be idempotent and derive its writes from current state.

/** The maximum for a trigger. The default of 60 is too short for a rink with many followers. */
const TIMEOUT_SECONDS = 540;

type Trigger = CloudFunction<never>;

export type DocumentChange = Change<DocumentSnapshot>;

function buildOptions(collectionId: string): DocumentOptions {
  return { document: `${collectionId}/{id}`, retry: true, timeoutSeconds: TIMEOUT_SECONDS };
}

/** Rethrows `error`, which causes a retry, unless a malformed document would fail every attempt. */
function skipMalformedDocument(error: unknown): void {
  if (!(error instanceof ZodError)) throw error;
  logger.error('a trigger read a malformed document and will not be retried', error);
}

export function createCreationTrigger(
  collectionId: string,
  handler: (snapshot: DocumentSnapshot) => Promise<void>,
): Trigger {
  return onDocumentCreated(
    buildOptions(collectionId),
    ({ data }) => data && handler(data).catch(skipMalformedDocument),
  );
}

export function createUpdateTrigger(
  collectionId: string,
  handler: (change: DocumentChange) => Promise<void>,
): Trigger {
  return onDocumentUpdated(
    buildOptions(collectionId),
    ({ data }) => data && handler(data).catch(skipMalformedDocument),
  );
}

/** Fires on a creation, an update and a deletion. `eventId` is the same in every retry. */
export function createWriteTrigger(
  collectionId: string,
  handler: (change: DocumentChange, eventId: string) => Promise<void>,
): Trigger {
  return onDocumentWritten(
    buildOptions(collectionId),
    ({ data, id }) => data && handler(data, id).catch(skipMalformedDocument),
  );
}

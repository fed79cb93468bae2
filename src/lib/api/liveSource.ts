import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';
import {
  type DocumentReference,
  type DocumentSnapshot,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { ListedCopy } from '@/lib/offline/listedCopy';
import { subscribeWithRetry } from './subscribeWithRetry';

export interface LiveObserver<Data> {
  /** Receives only data that the server has confirmed. */
  onData(data: Data): void;
  /** The listener lost the server, was refused, or received a malformed document. */
  onInterruption(): void;
}

/** Firestore data that can be fetched once or followed. `useLiveQuery` consumes it. */
export interface LiveSource<Data> {
  queryKey: QueryKey;
  fetch(): Promise<Data>;
  subscribe(observer: LiveObserver<Data>): Unsubscribe;
  /** Supplies the data from a cached list, for as long as this query has none of its own. */
  findListedCopy?(queryClient: QueryClient): ListedCopy<Data> | undefined;
}

// Without this option, regaining the server emits nothing when the data is unchanged.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function forwardSnapshot<Snapshot extends { metadata: SnapshotMetadata }, Data>(
  observer: LiveObserver<Data>,
  snapshot: Snapshot,
  parseSnapshot: (snapshot: Snapshot) => Data,
): void {
  if (snapshot.metadata.hasPendingWrites) return;
  if (snapshot.metadata.fromCache) {
    observer.onInterruption();
    return;
  }
  try {
    observer.onData(parseSnapshot(snapshot));
  } catch {
    observer.onInterruption();
  }
}

/** The data is null when the document is missing or when the rules hide it. */
export function createDocumentSource<Data>(
  queryKey: QueryKey,
  reference: DocumentReference,
  schema: z.ZodType<Data>,
): LiveSource<Data | null> {
  function parseSnapshot(snapshot: DocumentSnapshot): Data | null {
    return snapshot.exists() ? schema.parse(snapshot.data()) : null;
  }

  return {
    queryKey,
    async fetch(): Promise<Data | null> {
      try {
        return parseSnapshot(await getDocFromServer(reference));
      } catch (error) {
        if (error instanceof FirebaseError && error.code === 'permission-denied') return null;
        throw error;
      }
    },
    subscribe(observer): Unsubscribe {
      return subscribeWithRetry(
        (onError) =>
          onSnapshot(reference, LISTEN_OPTIONS, {
            next: (snapshot) => forwardSnapshot(observer, snapshot, parseSnapshot),
            error: onError,
          }),
        observer.onInterruption,
      );
    },
  };
}

/** A malformed document is left out, so that it cannot take the rest of its list with it. */
export function createListSource<Item>(
  queryKey: QueryKey,
  query: Query,
  schema: z.ZodType<Item>,
): LiveSource<Item[]> {
  function parseSnapshot(snapshot: QuerySnapshot): Item[] {
    return snapshot.docs.flatMap((document) => {
      const result = schema.safeParse(document.data());
      return result.success ? [result.data] : [];
    });
  }

  return {
    queryKey,
    async fetch(): Promise<Item[]> {
      return parseSnapshot(await getDocsFromServer(query));
    },
    subscribe(observer): Unsubscribe {
      return subscribeWithRetry(
        (onError) =>
          onSnapshot(query, LISTEN_OPTIONS, {
            next: (snapshot) => forwardSnapshot(observer, snapshot, parseSnapshot),
            error: onError,
          }),
        observer.onInterruption,
      );
    },
  };
}

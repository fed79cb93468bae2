import {
  collection,
  getDocsFromServer,
  onSnapshot,
  type QueryConstraint,
  query,
  queryEqual,
} from 'firebase/firestore';
import { useCallback, useMemo, useState } from 'react';
import type { z } from 'zod';
import { useServices } from '../services';
import { LISTEN_OPTIONS, type LiveData, type Subscribe, useSubscription } from './useSubscription';

interface DocumentList<Item> extends LiveData<Item[]> {
  /** Includes the malformed documents. */
  documentCount: number;
}

/** Follows a query, and leaves out malformed documents. `schema` must keep its identity. */
export function useDocuments<Item>(
  collectionId: string,
  schema: z.ZodType<Item>,
  constraints: QueryConstraint[],
): DocumentList<Item> {
  const { firestore } = useServices();
  const requestedQuery = query(collection(firestore, collectionId), ...constraints);
  const [stableQuery, setStableQuery] = useState(requestedQuery);
  if (!queryEqual(stableQuery, requestedQuery)) setStableQuery(requestedQuery);

  const subscribe = useCallback<Subscribe<unknown[]>>(
    (onData, onError) =>
      onSnapshot(stableQuery, LISTEN_OPTIONS, {
        next: ({ docs, metadata }) => {
          // A cached snapshot may be partial.
          if (!metadata.fromCache) {
            onData(docs.map((document) => document.data()));
          } else if (docs.length === 0) {
            // Either the SDK is offline, or it remembers an empty result. A request tells which.
            getDocsFromServer(stableQuery).catch(onError);
          }
        },
        error: onError,
      }),
    [stableQuery],
  );
  const { data: documents, hasError } = useSubscription(subscribe);
  const data = useMemo(
    () => documents?.flatMap((document) => schema.safeParse(document).data ?? []),
    [documents, schema],
  );
  return { data, hasError, documentCount: documents?.length ?? 0 };
}

import { doc, getDocFromServer, onSnapshot } from 'firebase/firestore';
import { useCallback } from 'react';
import type { z } from 'zod';
import { useServices } from '../services';
import { LISTEN_OPTIONS, type LiveData, type Subscribe, useSubscription } from './useSubscription';

/** Follows one document. The data is null when it is missing or when the rules hide it. */
export function useDocument<Data>(
  collectionId: string,
  id: string,
  schema: z.ZodType<Data>,
): LiveData<Data | null> {
  const { firestore } = useServices();
  // An id from the address bar may hold a slash, which would name another path.
  const path = `${collectionId}/${encodeURIComponent(id)}`;

  const subscribe = useCallback<Subscribe<Data | null>>(
    (onData, onError) =>
      onSnapshot(doc(firestore, path), LISTEN_OPTIONS, {
        next: (snapshot) => {
          if (snapshot.metadata.fromCache && !snapshot.exists()) {
            // Either the SDK is offline, or it remembers a missing document. A request tells which.
            getDocFromServer(snapshot.ref).catch(onError);
            return;
          }
          const result = schema.nullable().safeParse(snapshot.data() ?? null);
          if (result.success) onData(result.data);
          else onError();
        },
        error: ({ code }) => (code === 'permission-denied' ? onData(null) : onError()),
      }),
    [firestore, path, schema],
  );
  return useSubscription(subscribe);
}

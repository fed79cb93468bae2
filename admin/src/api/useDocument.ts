import { doc, onSnapshot } from 'firebase/firestore';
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
          const result = schema.nullable().safeParse(snapshot.data() ?? null);
          const isUnreachable = snapshot.metadata.fromCache && !snapshot.exists();
          if (result.success && !isUnreachable) onData(result.data);
          else onError();
        },
        error: ({ code }) => (code === 'permission-denied' ? onData(null) : onError()),
      }),
    [firestore, path, schema],
  );
  return useSubscription(subscribe);
}

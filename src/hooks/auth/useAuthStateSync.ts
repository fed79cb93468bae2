import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useEffect } from 'react';
import { subscribeToUid } from '@/lib/api/authState';
import { clearSessionState } from '@/lib/offline/clearSessionState';
import { isOtherAccountKey } from '@/lib/offline/queryKeys';
import { useServices } from '@/lib/providers/ServicesProvider';
import { uidAtom } from '@/lib/stores/auth';
import { useUid } from './useUid';

/** Keeps `uidAtom` equal to Firebase's sign-in state and clears other accounts' private data. */
export function useAuthStateSync(): void {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const store = useStore();
  const uid = useUid();

  useEffect(
    () =>
      subscribeToUid(firebase, (nextUid) => {
        const previousUid = store.get(uidAtom);
        if (previousUid && previousUid !== nextUid) clearSessionState(store, queryClient);
        store.set(uidAtom, nextUid);
      }),
    [firebase, store],
  );

  // Runs after the render that detached the previous account's listeners, so none writes again.
  useEffect(() => {
    queryClient.removeQueries({ predicate: ({ queryKey }) => isOtherAccountKey(queryKey, uid) });
  }, [queryClient, uid]);

  // A request that was in flight at sign-out can still cache its result.
  useEffect(() => {
    const cache = queryClient.getQueryCache();
    return cache.subscribe(({ type, query }) => {
      if (type === 'updated' && isOtherAccountKey(query.queryKey, store.get(uidAtom))) {
        cache.remove(query);
      }
    });
  }, [queryClient, store]);
}

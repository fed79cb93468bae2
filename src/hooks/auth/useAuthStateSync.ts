import { useQueryClient } from '@tanstack/react-query';
import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { subscribeToUid } from '@/lib/api/authState';
import { isOtherAccountKey } from '@/lib/offline/queryKeys';
import { useServices } from '@/lib/providers/ServicesProvider';
import { uidAtom } from '@/lib/stores/auth';

/** Keeps `uidAtom` equal to Firebase's sign-in state and clears other accounts' private data. */
export function useAuthStateSync(): void {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const [uid, setUid] = useAtom(uidAtom);

  useEffect(() => subscribeToUid(firebase, setUid), [firebase, setUid]);

  // Runs after the render that detached the previous account's listeners, so none writes again.
  useEffect(() => {
    queryClient.removeQueries({ predicate: ({ queryKey }) => isOtherAccountKey(queryKey, uid) });
  }, [queryClient, uid]);
}

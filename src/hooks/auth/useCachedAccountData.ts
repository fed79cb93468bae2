import { skipToken, useQuery } from '@tanstack/react-query';
import type { FirebaseClient } from '@/lib/api/firebaseClient';
import type { LiveSource } from '@/lib/api/liveSource';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useUid } from './useUid';

const GUEST_QUERY_KEY = ['guest'];

/**
 * Selects from the cache that `useAccountQuery(createSource)` fills. It starts no listener, so each
 * row of a list can use it. Returns undefined for a guest, and until that cache is filled.
 */
export function useCachedAccountData<Data, Selection>(
  createSource: (firebase: FirebaseClient, uid: string) => LiveSource<Data>,
  select: (data: Data) => Selection,
): Selection | undefined {
  const { firebase } = useServices();
  const uid = useUid();
  const source = uid ? createSource(firebase, uid) : null;
  return useQuery({
    queryKey: source?.queryKey ?? GUEST_QUERY_KEY,
    queryFn: source?.fetch ?? skipToken,
    enabled: false,
    select,
  }).data;
}

import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRequireConnection } from '@/hooks/core/useRequireConnection';
import type { FirebaseClient } from '@/lib/api/firebaseClient';
import { createListingSource, createOwnContactMethodsSource } from '@/lib/api/listings';
import type { LiveSource } from '@/lib/api/liveSource';
import { useServices } from '@/lib/providers/ServicesProvider';

export type ListingWrite = (firebase: FirebaseClient) => Promise<void>;

/** Returns a mutation that runs a write to the listing of `uid` and then refreshes its cache. */
export function useListingMutation(uid: string): UseMutationResult<void, Error, ListingWrite> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();

  function refreshSource({ queryKey, fetch }: LiveSource<unknown>): Promise<void> {
    return queryClient.prefetchQuery({ queryKey, queryFn: fetch, staleTime: 0 });
  }

  async function writeListing(write: ListingWrite): Promise<void> {
    requireConnection();
    await write(firebase);
    // The form takes its initial values from the cache, and may close before its listeners fire.
    await Promise.all([
      refreshSource(createListingSource(firebase, uid)),
      refreshSource(createOwnContactMethodsSource(firebase, uid)),
    ]);
  }

  return useMutation({ mutationFn: writeListing });
}

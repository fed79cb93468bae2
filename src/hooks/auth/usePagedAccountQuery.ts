import { useCallback } from 'react';
import { type PagedQuery, usePagedLiveQuery } from '@/hooks/core/usePagedLiveQuery';
import type { FirebaseClient } from '@/lib/api/firebaseClient';
import type { LiveSource } from '@/lib/api/liveSource';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useUid } from './useUid';

/** The paged `useAccountQuery`. `createSource` must keep its identity between renders. */
export function usePagedAccountQuery<Item>(
  createSource: (firebase: FirebaseClient, uid: string, maxCount: number) => LiveSource<Item[]>,
): PagedQuery<Item> {
  const { firebase } = useServices();
  const uid = useUid();
  return usePagedLiveQuery(
    useCallback(
      (maxCount) => (uid ? createSource(firebase, uid, maxCount) : null),
      [createSource, firebase, uid],
    ),
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import type { FirebaseClient } from '@/lib/api/firebaseClient';
import type { LiveSource } from '@/lib/api/liveSource';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useUid } from './useUid';

/**
 * Follows data of the signed-in user, and is disabled for a guest. `createSource` must keep its
 * identity between renders.
 */
export function useAccountQuery<Data>(
  createSource: (firebase: FirebaseClient, uid: string) => LiveSource<Data>,
): UseQueryResult<Data> {
  const { firebase } = useServices();
  const uid = useUid();
  const source = useMemo(
    () => (uid ? createSource(firebase, uid) : null),
    [createSource, firebase, uid],
  );
  return useLiveQuery(source);
}

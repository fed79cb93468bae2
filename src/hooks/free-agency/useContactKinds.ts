import type { ContactKind } from '@fresh-sheet/domain/free-agency/contactMethods';
import {
  type ContactTarget,
  getContactMethodsContract,
} from '@fresh-sheet/domain/free-agency/freeAgencyContracts';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useUid } from '@/hooks/auth/useUid';
import { callFunction } from '@/lib/api/callFunction';
import { buildTransientKey } from '@/lib/offline/queryKeys';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Asks the server which methods `target` enabled, for a person with no public document. */
export function useContactKinds(target: ContactTarget): UseQueryResult<ContactKind[]> {
  const { firebase } = useServices();
  const uid = useUid();
  return useQuery({
    queryKey: buildTransientKey(uid ?? '', 'contactKinds', target),
    queryFn: async () => (await callFunction(firebase, getContactMethodsContract, target)).kinds,
    enabled: uid !== null,
  });
}

import type { ContactMethods } from '@fresh-sheet/domain/free-agency/contactMethods';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { createOpeningContactSource } from '@/lib/api/openings';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Fetches the poster's own contact methods. Not cached, so that a form never saves stale ones. */
export function usePosterContactMethods({
  id,
  userId,
}: Opening): UseQueryResult<ContactMethods | null> {
  const { firebase } = useServices();
  const { queryKey, fetch } = createOpeningContactSource(firebase, userId, id);
  return useQuery({ queryKey, queryFn: fetch, gcTime: 0 });
}

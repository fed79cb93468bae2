import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useUid } from '@/hooks/auth/useUid';
import { createBlocksSource } from '@/lib/api/blocks';
import { useServices } from '@/lib/providers/ServicesProvider';

const GUEST_QUERY_KEY = ['guestBlocks'];

/** Returns the uids that the user has blocked, from the cache that `useBlocks` fills. */
export function useBlockedUserIds(): ReadonlySet<string> {
  const { firebase } = useServices();
  const uid = useUid();
  const source = uid ? createBlocksSource(firebase, uid) : null;
  const { data: blocks } = useQuery({
    queryKey: source?.queryKey ?? GUEST_QUERY_KEY,
    queryFn: source?.fetch ?? skipToken,
    enabled: false,
  });
  return useMemo(() => new Set(blocks?.map((block) => block.blockedUserId)), [blocks]);
}

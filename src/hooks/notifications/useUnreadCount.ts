import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createUnreadEntriesSource } from '@/lib/api/notifications';
import { useUnblockedEntries } from './useUnblockedEntries';

/** Counts unread inbox entries up to one more than `MAX_EXACT_UNREAD_COUNT`. */
export function useUnreadCount(): number {
  const { data: entries } = useAccountQuery(createUnreadEntriesSource);
  return useUnblockedEntries(entries)?.length ?? 0;
}

import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createUnreadNoteEntriesSource, markEntriesRead } from '@/lib/api/notifications';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Keeps the inbox entries for the notes of `senderId` marked read while their thread is on screen. */
export function useMarkNoteEntriesRead(senderId: string): void {
  const { firebase } = useServices();
  const { data: unreadEntries, isError } = useAccountQuery<InboxEntry[]>(
    useCallback((client, uid) => createUnreadNoteEntriesSource(client, uid, senderId), [senderId]),
  );
  // A failure only leaves the entries unread, so it is not shown.
  const { mutate: markRead } = useMutation({
    mutationFn: (entries: InboxEntry[]) => markEntriesRead(firebase, entries),
  });

  // `isError` repeats a failed write once the listener has reconnected.
  useEffect(() => {
    if (unreadEntries?.length && !isError) markRead(unreadEntries);
  }, [unreadEntries, isError, markRead]);
}

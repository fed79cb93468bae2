import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';
import { useLinkTo } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useToast } from '@/hooks/core/useToast';
import { markEntryRead } from '@/lib/api/notifications';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Returns the function that opens the screen of a notification and marks its entry read. */
export function useOpenNotification(): (entry: Pick<InboxEntry, 'id' | 'path'>) => void {
  const { firebase } = useServices();
  const linkTo = useLinkTo();
  const { showToast } = useToast();
  // A failure needs no message: the entry stays unread.
  const { mutate: markRead } = useMutation({
    mutationFn: (entryId: string) => markEntryRead(firebase, entryId),
  });

  return useCallback(
    ({ id, path }) => {
      markRead(id);
      try {
        linkTo(`/${path}`);
      } catch {
        // `linkTo` throws for a path that only a later version of the app has a screen for.
        showToast('Update Fresh Sheet to open this notification.', 'error');
      }
    },
    [linkTo, markRead, showToast],
  );
}

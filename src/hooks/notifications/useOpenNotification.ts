import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';
import { NavigationContainerRefContext, useLinkBuilder } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useContext } from 'react';
import { useToast } from '@/hooks/core/useToast';
import { markEntriesRead } from '@/lib/api/notifications';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Returns the function that opens the screen of a notification and marks its entry read. */
export function useOpenNotification(): (entry: Pick<InboxEntry, 'id' | 'path'>) => void {
  const { firebase } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const { buildAction, buildHref } = useLinkBuilder();
  const { showToast } = useToast();
  // A failure needs no message: the entry stays unread.
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => markEntriesRead(firebase, [{ id }]),
  });

  function openScreen(href: string): void {
    const currentRoute = navigation?.getCurrentRoute();
    if (currentRoute && buildHref(currentRoute.name, currentRoute.params) === href) return;
    // The default NAVIGATE action would reuse another rink's open screen, with its local state.
    navigation?.dispatch({ ...buildAction(href), type: 'PUSH' });
  }

  return ({ id, path }) => {
    markRead(id);
    try {
      openScreen(`/${path}`);
    } catch {
      // `buildAction` throws for a path that only a later version of the app has a screen for.
      showToast('Update Fresh Sheet to open this notification.', 'error');
    }
  };
}

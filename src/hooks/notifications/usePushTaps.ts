import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/lib/providers/ServicesProvider';
import type { PushEvent } from '@/lib/services/pushGateway';
import { useOpenNotification } from './useOpenNotification';

/** Opens the screen of a tapped push. Mount it after the navigator, for the tap that launches. */
export function usePushTaps(): void {
  const { push } = useServices();
  const openNotification = useOpenNotification();
  const handlePush = useEffectEvent(({ type, data }: PushEvent) => {
    if (type === 'opened') openNotification({ id: data.notificationId, path: data.path });
  });

  useEffect(() => push.onReceive((event) => handlePush(event)), [push]);
}

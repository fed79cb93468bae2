import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { AppState } from 'react-native';
import type { Clock, Unsubscribe } from '@/lib/services/deviceServices';

export const systemClock: Clock = {
  now: () => Date.now(),

  subscribe(onTick): Unsubscribe {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
      timer = setTimeout(() => {
        onTick();
        scheduleTick();
      }, delayMs);
    }

    scheduleTick();
    const subscription = AppState.addEventListener('change', onTick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};

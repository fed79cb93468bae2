import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { hashKey } from '@tanstack/react-query';
import type { Unsubscribe } from '@/lib/services/deviceServices';
import type { LiveObserver, LiveSource } from './liveSource';

const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
/** Firestore recommends at most 100 listeners per client. */
const MAX_IDLE_LISTENER_COUNT = 50;

/**
 * Keeps a listener attached for a while after its subscriber has left. Firestore bills a new
 * listener for all its documents again, but an attached one only for changes, and the SDK shares it
 * with the next subscriber to the same query.
 */
export class ListenerPool {
  /** The function that detaches each idle listener, by query key, oldest first. */
  private readonly idleListeners = new Map<string, Unsubscribe>();
  private isEnabled = false;

  subscribe<Data>(source: LiveSource<Data>, observer: LiveObserver<Data>): Unsubscribe {
    const unsubscribe = source.subscribe(observer);
    return () => {
      if (this.isEnabled) this.addIdleListener(source);
      unsubscribe();
    };
  }

  enable(): void {
    this.isEnabled = true;
  }

  /** Detaches every idle listener, and keeps no new one until `enable` is called. */
  disable(): void {
    this.isEnabled = false;
    for (const detach of this.idleListeners.values()) detach();
  }

  private addIdleListener(source: LiveSource<unknown>): void {
    const key = hashKey(source.queryKey);
    const detach = (): void => {
      this.idleListeners.delete(key);
      clearTimeout(timer);
      unsubscribe();
    };
    const timer = setTimeout(detach, IDLE_TIMEOUT_MS);
    // A reconnection is billed in full, so an interrupted listener saves nothing.
    const unsubscribe = source.subscribe({ onData: () => {}, onInterruption: detach });

    this.idleListeners.get(key)?.();
    this.idleListeners.set(key, detach);
    if (this.idleListeners.size > MAX_IDLE_LISTENER_COUNT) {
      const [detachOldest] = this.idleListeners.values();
      detachOldest?.();
    }
  }
}

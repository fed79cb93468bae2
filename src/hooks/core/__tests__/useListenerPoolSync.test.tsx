import { act, renderHook } from '@testing-library/react-native';
import { createStore, Provider, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { uidAtom } from '@/lib/stores/auth';
import { isForegroundAtom } from '@/lib/stores/device';
import { listenerPoolAtom } from '@/lib/stores/listenerPool';
import { useListenerPoolSync } from '../useListenerPoolSync';

const OBSERVER = { onData: jest.fn(), onInterruption: jest.fn() };

/** Signs in and attaches one idle listener, and one that lasts for as long as the sign-in. */
function renderSignedInApp() {
  const store = createStore();
  store.set(uidAtom, 'user-1');
  const pool = store.get(listenerPoolAtom);
  const listeners = new Set();

  function attachListener(id: string) {
    const source = {
      queryKey: [id],
      fetch: async () => null,
      subscribe() {
        const listener = { id };
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
    return pool.subscribe(source, OBSERVER);
  }

  renderHook(
    () => {
      useListenerPoolSync();
      const uid = useAtomValue(uidAtom);
      useEffect(() => (uid ? attachListener('active') : undefined), [uid]);
    },
    { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> },
  );
  attachListener('idle')();
  return { store, listeners };
}

it("detaches all of an account's listeners at sign-out", () => {
  const { store, listeners } = renderSignedInApp();

  act(() => store.set(uidAtom, null));

  expect([...listeners]).toEqual([]);
});

it('detaches idle listeners in the background', () => {
  const { store, listeners } = renderSignedInApp();

  act(() => store.set(isForegroundAtom, false));

  expect([...listeners]).toEqual([{ id: 'active' }]);
});

import type { Unsubscribe } from 'firebase/firestore';
import { useEffect, useState } from 'react';

// Without this option, regaining the server emits nothing when the data is unchanged.
export const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface LiveData<Data> {
  /** Undefined until the server has answered. */
  data: Data | undefined;
  hasError: boolean;
}

export type Subscribe<Data> = (onData: (data: Data) => void, onError: () => void) => Unsubscribe;

/** Follows a memoized `subscribe`. Data is kept after an error and until new data replaces it. */
export function useSubscription<Data>(subscribe: Subscribe<Data>): LiveData<Data> {
  const [state, setState] = useState<LiveData<Data>>({ data: undefined, hasError: false });

  useEffect(
    () =>
      subscribe(
        (data) => setState({ data, hasError: false }),
        () => setState(({ data }) => ({ data, hasError: true })),
      ),
    [subscribe],
  );

  return state;
}

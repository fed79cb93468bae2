import {
  buildDirectoryRink,
  type DirectoryRink,
} from '@fresh-sheet/domain/directory/directoryRink';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useMemo } from 'react';
import { useNewRinkQueue } from '../api/queues';
import { useDirectoryRinks, useHiddenRinks } from '../api/rinks';
import type { LiveData } from '../api/useSubscription';

export type RinkOverview = DirectoryRink & Pick<Rink, 'status'>;

/** Follows the active, pending and hidden rinks, keyed by id. */
export function useAllRinks(): LiveData<Map<string, RinkOverview>> {
  const directory = useDirectoryRinks();
  const pending = useNewRinkQueue();
  const hidden = useHiddenRinks();

  const data = useMemo(() => {
    if (!directory.data || !pending.data || !hidden.data) return undefined;
    const rinksById = new Map<string, RinkOverview>();
    for (const rink of directory.data) rinksById.set(rink.id, { ...rink, status: 'active' });
    for (const rink of [...pending.data, ...hidden.data]) {
      rinksById.set(rink.id, { ...buildDirectoryRink(rink), status: rink.status });
    }
    return rinksById;
  }, [directory.data, pending.data, hidden.data]);

  return { data, hasError: directory.hasError || pending.hasError || hidden.hasError };
}

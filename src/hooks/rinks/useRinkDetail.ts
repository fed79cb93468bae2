import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useUid } from '@/hooks/auth/useUid';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useRink } from './useRink';

type ListedField = (keyof DirectoryRink & keyof Rink) | 'photoUrls' | 'status';

/** A rink whose fields outside the directory are undefined until its document has loaded. */
export type RinkDetail = Pick<Rink, ListedField> & Partial<Rink>;

export interface RinkDetailQuery {
  /** Null when the rink is not listed for this user, undefined while nothing is known of it. */
  data: RinkDetail | null | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** The rules are not enough: moderators can read hidden rinks, and the cache outlives a sign-out. */
function isRinkVisible({ status, createdBy }: Rink, uid: string | null): boolean {
  return status === 'active' || (status === 'pending' && createdBy === uid);
}

function convertDirectoryRink(rink: DirectoryRink): RinkDetail {
  return { ...rink, photoUrls: rink.photoUrl ? [rink.photoUrl] : [], status: 'active' };
}

/** Follows a rink, answering from its directory row until its own document is available. */
export function useRinkDetail(rinkId: string): RinkDetailQuery {
  const uid = useUid();
  const directoryQuery = useDirectory();
  const { data: rink, dataUpdatedAt, error, refetch } = useRink(rinkId);

  if (rink !== undefined) {
    return { data: rink && isRinkVisible(rink, uid) ? rink : null, dataUpdatedAt, error, refetch };
  }

  const directoryRink = directoryQuery.data?.rinksById.get(rinkId);
  return {
    data: directoryRink && convertDirectoryRink(directoryRink),
    dataUpdatedAt: directoryQuery.dataUpdatedAt,
    error,
    refetch,
  };
}

import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { useDirectory } from './useDirectory';

/** Returns null while the directory loads, and for a rink that is not active. It costs no read. */
export function useDirectoryRink(rinkId: string): DirectoryRink | null {
  return useDirectory().data?.rinksById.get(rinkId) ?? null;
}

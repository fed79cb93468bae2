import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildDirectory, decodeShard } from '@fresh-sheet/domain/directory/directory';
import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { directoryShardSchema } from '@fresh-sheet/domain/directory/directoryShard';
import { type RinkManager, rinkManagerSchema } from '@fresh-sheet/domain/managers/rinkManager';
import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { type RinkSummary, rinkSummarySchema } from '@fresh-sheet/domain/summaries/rinkSummary';
import { limit, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { useDocument } from './useDocument';
import { useDocuments } from './useDocuments';
import type { LiveData } from './useSubscription';

const MAX_HIDDEN_RINK_COUNT = 1000;

export function useRink(rinkId: string): LiveData<Rink | null> {
  return useDocument(COLLECTIONS.rinks, rinkId, rinkSchema);
}

export function useRinkManager(rinkId: string): LiveData<RinkManager | null> {
  return useDocument(COLLECTIONS.managers, rinkId, rinkManagerSchema);
}

export function useRinkSummary(rinkId: string): LiveData<RinkSummary | null> {
  return useDocument(COLLECTIONS.rinkSummaries, rinkId, rinkSummarySchema);
}

/** Follows every active rink, from the same shards as the app. */
export function useDirectoryRinks(): LiveData<DirectoryRink[]> {
  const { data: shards, hasError } = useDocuments(
    COLLECTIONS.directoryShards,
    directoryShardSchema,
    [],
  );
  const data = useMemo(() => shards && buildDirectory(shards.map(decodeShard)).rinks, [shards]);
  return { data, hasError };
}

export function useHiddenRinks(): LiveData<Rink[]> {
  const constraints = [where('status', '==', 'hidden'), limit(MAX_HIDDEN_RINK_COUNT)];
  return useDocuments(COLLECTIONS.rinks, rinkSchema, constraints);
}

import type { Directory } from '@fresh-sheet/domain/directory/directory';
import { buildSearchIndexInSteps, type SearchIndex } from '@fresh-sheet/domain/search/searchIndex';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDirectory } from './useDirectory';

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function buildIndexBetweenFrames(directory: Directory): Promise<SearchIndex> {
  const steps = buildSearchIndexInSteps(directory.rinks);
  while (true) {
    await yieldToEventLoop();
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Builds the index of the directory without blocking the interface. Null until it is ready. */
export function useSearchIndex(): SearchIndex | null {
  const directory = useDirectory().data;
  const { data: index } = useQuery({
    queryKey: ['searchIndex', directory?.shards.map(({ hash }) => hash)],
    queryFn: directory ? () => buildIndexBetweenFrames(directory) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Number.POSITIVE_INFINITY,
    // The index of a replaced directory holds megabytes.
    gcTime: 0,
    structuralSharing: false,
  });
  return index ?? null;
}

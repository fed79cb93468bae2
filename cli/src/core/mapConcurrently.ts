import { splitIntoChunks } from '@fresh-sheet/domain/lists/splitIntoChunks';

/** Runs `action` on `concurrency` items at a time. Returns the results in the order of `items`. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  concurrency: number,
  action: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(items, concurrency)) {
    results.push(...(await Promise.all(chunk.map(action))));
  }
  return results;
}

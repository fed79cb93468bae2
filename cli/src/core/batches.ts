export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

/** Runs `action` on `concurrency` items at a time. Returns the results in the order of `items`. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  concurrency: number,
  action: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, concurrency)) {
    results.push(...(await Promise.all(batch.map(action))));
  }
  return results;
}

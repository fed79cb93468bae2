import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** A query's data as another cached query holds it, and when that query was read. */
export interface ListedCopy<Data> {
  data: Data;
  updatedAt: number;
}

/** Returns what `findItem` finds in the most recently read of the lists under `keyPrefixes`. */
export function findListedCopy<List, Item>(
  queryClient: QueryClient,
  keyPrefixes: QueryKey[],
  findItem: (list: List) => Item | undefined,
): ListedCopy<Item> | undefined {
  const copies = keyPrefixes
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .flatMap(({ state }) => {
      const item = state.data ? findItem(state.data as List) : undefined;
      return item ? [{ data: item, updatedAt: state.dataUpdatedAt }] : [];
    });
  return copies.sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

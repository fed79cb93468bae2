import { limit, type QueryConstraint } from 'firebase/firestore';
import { useState } from 'react';
import type { z } from 'zod';
import { useDocuments } from './useDocuments';
import type { LiveData } from './useSubscription';

const PAGE_SIZE = 20;

export interface PagedData<Item> extends LiveData<Item[]> {
  /** Absent when the list has no further page. */
  loadMore?: () => void;
}

export function usePagedDocuments<Item>(
  collectionId: string,
  schema: z.ZodType<Item>,
  constraints: QueryConstraint[],
): PagedData<Item> {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const list = useDocuments(collectionId, schema, [...constraints, limit(maxCount)]);

  if (list.documentCount < maxCount) return list;
  return { ...list, loadMore: () => setMaxCount(maxCount + PAGE_SIZE) };
}

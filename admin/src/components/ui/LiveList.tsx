import type { ReactElement } from 'react';
import type { PagedData } from '../../api/usePagedDocuments';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { UnloadedState } from './UnloadedState';

interface LiveListProps<Item> {
  list: PagedData<Item>;
  emptyState: EmptyStateProps;
  /** 'stack' spaces separate cards apart. 'rows' divides the rows of one card. */
  layout?: 'stack' | 'rows';
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A list in each of its states: loading, failed, empty, and with items. */
export function LiveList<Item>({
  list,
  emptyState,
  layout = 'stack',
  getKey,
  renderItem,
}: LiveListProps<Item>): ReactElement {
  // A failed listener gets no more changes, so its last items would pass for the current ones.
  if (!list.data || list.hasError) return <UnloadedState hasError={list.hasError} />;
  if (list.data.length === 0) return <EmptyState {...emptyState} />;

  return (
    <>
      <ul className={layout}>
        {list.data.map((item) => (
          <li key={getKey(item)}>{renderItem(item)}</li>
        ))}
      </ul>
      {list.loadMore && <Button label="Show more" onClick={list.loadMore} />}
    </>
  );
}

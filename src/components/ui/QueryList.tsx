import type { FlashListProps } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/spacing';
import { CardList } from './CardList';
import { OfflineBanner } from './OfflineBanner';
import { QueryFallback } from './QueryFallback';
import { ScrollScreen } from './ScrollScreen';

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** A plural noun for the offline label. */
  subject: string;
  query: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'error'> & { refetch(): Promise<unknown> };
  /** What is listed of the query's data. Queued items show even before that has loaded. */
  data: Item[];
  header?: ReactNode;
  emptyState: ReactElement;
  skeleton?: ReactElement;
}

/** A `CardList` with the loading, error, offline and empty states of its query. */
export function QueryList<Item>({
  subject,
  query,
  header,
  emptyState,
  skeleton,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const isEmpty = listProps.data.length === 0;

  if (isEmpty && !query.data) return <QueryFallback query={query} skeleton={skeleton} />;
  if (isEmpty) {
    return (
      <ScrollScreen onRefresh={query.refetch}>
        <OfflineBanner subject={subject} query={query} />
        {emptyState}
      </ScrollScreen>
    );
  }

  return (
    <CardList
      onRefresh={query.refetch}
      ListHeaderComponent={
        <>
          <OfflineBanner subject={subject} query={query} style={styles.header} />
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
});

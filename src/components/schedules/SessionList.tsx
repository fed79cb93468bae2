import type { EventSection, RinkEvent } from '@fresh-sheet/domain/schedules/events';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { Divider } from '@/components/ui/Divider';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';

type ListItem =
  | { kind: 'heading' | 'empty'; key: string; text?: string }
  | { kind: 'row'; key: string; event: RinkEvent; isFirst: boolean; isLast: boolean };

/** A section can hold hundreds of rows, so each row is a list item that draws its part of a card. */
function flattenSection({ title, events, emptyText }: EventSection): ListItem[] {
  const heading: ListItem = { kind: 'heading', key: title, text: title };
  if (events.length === 0)
    return [heading, { kind: 'empty', key: `${title}_empty`, text: emptyText }];

  const rows = events.map<ListItem>((event, index) => ({
    kind: 'row',
    key: `${event.rink.id}_${event.occurrence.key}`,
    event,
    isFirst: index === 0,
    isLast: index === events.length - 1,
  }));
  return [heading, ...rows];
}

interface SessionListProps {
  /** The list returns to its top when this changes, and keeps its recycled rows. */
  scrollKey: string;
  sections: EventSection[];
  renderRow: (event: RinkEvent) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onRefresh: () => Promise<unknown>;
}

/** A virtualized list with one heading and one card of rows for each section. */
export function SessionList({
  scrollKey,
  sections,
  renderRow,
  header,
  footer,
  onRefresh,
}: SessionListProps): ReactElement {
  const { colors } = useTheme();
  const items = useMemo(() => sections.flatMap(flattenSection), [sections]);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const shownScrollKey = useRef(scrollKey);

  useEffect(() => {
    if (shownScrollKey.current === scrollKey) return;
    shownScrollKey.current = scrollKey;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === 'row') {
      const edgeStyles = [item.isFirst && styles.firstRow, item.isLast && styles.lastRow];
      return (
        <View style={[styles.row, { backgroundColor: colors.card }, edgeStyles]}>
          {!item.isFirst && <Divider />}
          {renderRow(item.event)}
        </View>
      );
    }
    if (item.kind === 'empty') {
      return (
        <Card style={styles.lastRow}>
          <AppText color="foregroundMuted">{item.text}</AppText>
        </Card>
      );
    }
    return (
      <AppText role="heading" variant="label" color="foregroundMuted" style={styles.heading}>
        {item.text}
      </AppText>
    );
  }

  return (
    <CardList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.lg },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    marginBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});

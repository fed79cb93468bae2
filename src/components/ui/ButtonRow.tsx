import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';

/** Gives its buttons equal widths, and stacks them when the user has large text. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();

  if (fontScale > COMPACT_MAX_FONT_SCALE) return <View style={styles.column}>{children}</View>;

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});

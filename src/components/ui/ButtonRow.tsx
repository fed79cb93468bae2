import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';

/** Gives its buttons equal widths, and stacks them when the user has large text. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const isLargeText = useIsLargeText();

  if (isLargeText) return <View style={styles.column}>{children}</View>;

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

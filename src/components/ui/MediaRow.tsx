import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';

interface MediaRowProps extends PropsWithChildren {
  media: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tile beside lines of text, or above them when the user has large text. */
export function MediaRow({ media, style, children }: MediaRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, style, isLargeText && styles.column]}>
      {media}
      <View style={[styles.text, isLargeText ? styles.columnText : styles.rowText]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { flexDirection: 'column', alignItems: 'flex-start' },
  text: { gap: SPACING.xxs },
  rowText: { flex: 1 },
  columnText: { alignSelf: 'stretch' },
});

import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface RowContentProps {
  label: string;
  description?: string | null;
  icon?: IconName;
  /** Shown in place of `icon`, such as an avatar. */
  leading?: ReactNode;
  /** A tag or a link. It ends the row, or goes below large text. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** The layout that all rows share. `children` is the accessory at the end of the row. */
export function RowContent({
  label,
  description,
  icon,
  leading,
  trailing,
  isDestructive = false,
  children,
}: PropsWithChildren<RowContentProps>): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {!isLargeText && leading}
      {!isLargeText && icon && <Icon name={icon} color={isDestructive ? 'danger' : 'link'} />}
      <View style={styles.text}>
        <AppText variant="rowLabel" color={isDestructive ? 'danger' : 'foreground'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="secondary" color="foregroundMuted">
            {description}
          </AppText>
        ) : null}
        {isLargeText && trailing && <View style={styles.stacked}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.xs },
  stacked: { alignItems: 'flex-start', marginTop: SPACING.xs },
});

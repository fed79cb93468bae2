import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '@/constants/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface RowContentProps {
  label: string;
  description?: string | null;
  icon?: IconName;
  /** Shown in place of `icon`, such as an avatar. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

/** The layout that all rows share. `children` is the accessory at the end of the row. */
export function RowContent({
  label,
  description,
  icon,
  leading,
  isDestructive = false,
  children,
}: PropsWithChildren<RowContentProps>): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'link'} />}
      <View style={styles.text}>
        <AppText variant="rowLabel" color={isDestructive ? 'danger' : 'foreground'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="secondary" color="foregroundMuted">
            {description}
          </AppText>
        ) : null}
      </View>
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
});

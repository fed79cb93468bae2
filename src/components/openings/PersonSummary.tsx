import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/spacing';

interface PersonSummaryProps {
  name: string;
  details: string;
  onPress?: () => void;
  /** A control at the end of the row. A pressable row shows a chevron instead. */
  accessory?: ReactNode;
}

export function PersonSummary({
  name,
  details,
  onPress,
  accessory,
}: PersonSummaryProps): ReactElement {
  const content = (
    <>
      <Avatar name={name} size="small" />
      <View style={styles.text}>
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="secondary" color="foregroundMuted">
          {details}
        </AppText>
      </View>
    </>
  );

  if (!onPress)
    return (
      <View style={styles.row}>
        {content}
        {accessory}
      </View>
    );
  return (
    <Touchable aria-label={`${name}, ${details}`} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size="sm" color="foregroundMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  text: { flex: 1, gap: SPACING.xxs },
});

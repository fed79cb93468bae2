import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/spacing';

interface RinkLinkProps {
  rinkId: string;
  rinkName: string;
}

/** The first row of a card in a list that spans several rinks. */
export function RinkLink({ rinkId, rinkName }: RinkLinkProps): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.container}>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('RinkDetail', { rinkId })}
        style={styles.row}
      >
        <Icon name="location-outline" size="sm" color="link" />
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {rinkName}
        </AppText>
        <Icon name="chevron-forward" size="sm" color="foregroundMuted" />
      </Touchable>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
});

import type { User } from '@fresh-sheet/domain/accounts/user';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { formatNumber } from '@fresh-sheet/domain/text/countFormat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';

interface StatisticProps {
  singularLabel: string;
  value: number;
}

function Statistic({ singularLabel, value }: StatisticProps): ReactElement {
  const label = value === 1 ? singularLabel : `${singularLabel}s`;

  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
      <AppText variant="heading">{formatNumber(value)}</AppText>
      <AppText variant="secondary" color="foregroundMuted">
        {label}
      </AppText>
    </View>
  );
}

interface ProfileCardProps {
  user: User;
}

export function ProfileCard({ user }: ProfileCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Card>
      <Touchable
        aria-label={`${user.displayName}, edit profile`}
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.identity}
      >
        <Avatar name={user.displayName} />
        <View style={styles.names}>
          <AppText variant="subheading" numberOfLines={2}>
            {user.displayName}
          </AppText>
          <AppText variant="secondary" color={user.homeTown ? 'foregroundMuted' : 'link'}>
            {user.homeTown ? formatTownName(user.homeTown) : 'Add your home town'}
          </AppText>
        </View>
        <Icon name="chevron-forward" size="sm" color="foregroundMuted" />
      </Touchable>
      <Divider />
      <View style={styles.statistics}>
        <Statistic singularLabel="Point" value={user.points} />
        <Statistic singularLabel="Report" value={user.reportCount} />
        <Statistic singularLabel="Review" value={user.reviewCount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1, gap: SPACING.xxs },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  statistic: { flexGrow: 1, minWidth: '25%', alignItems: 'center' },
});

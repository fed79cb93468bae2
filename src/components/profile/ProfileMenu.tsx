import type { User } from '@fresh-sheet/domain/accounts/user';
import { formatNumber } from '@fresh-sheet/domain/text/countFormat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FreeAgencyMenu } from '@/components/free-agency/FreeAgencyMenu';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFavorites } from '@/hooks/favorites/useFavorites';
import { useManagerRoles } from '@/hooks/manager/useManagerRoles';

interface ProfileMenuProps {
  user: User;
}

function formatRowCount(count: number | undefined): string | undefined {
  return count ? formatNumber(count) : undefined;
}

export function ProfileMenu({ user }: ProfileMenuProps): ReactElement {
  const { navigate } = useNavigation();
  const { data: favorites } = useFavorites();
  const managerRole = useManagerRoles().data?.[0];

  return (
    <>
      <RowGroup>
        {managerRole && (
          <ListRow
            icon="stats-chart-outline"
            label="Manager dashboard"
            onPress={() => navigate('ManagerDashboard', { rinkId: managerRole.rinkId })}
          />
        )}
        <ListRow
          icon="heart-outline"
          label="My favorites"
          value={formatRowCount(favorites?.length)}
          onPress={() => navigate('MyFavorites')}
        />
        <ListRow
          icon="snow-outline"
          label="My reports"
          value={formatRowCount(user.reportCount)}
          onPress={() => navigate('MyReports')}
        />
        <ListRow
          icon="star-outline"
          label="My reviews"
          value={formatRowCount(user.reviewCount)}
          onPress={() => navigate('MyReviews')}
        />
        <ListRow icon="gift-outline" label="Invite friends" onPress={() => navigate('Referrals')} />
      </RowGroup>
      <FreeAgencyMenu />
      <Section title="Rink directory">
        <RowGroup>
          <ListRow
            icon="add-circle-outline"
            label="Add a rink"
            onPress={() => navigate('AddRink')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            label="My claims and added rinks"
            onPress={() => navigate('MyRinkRequests')}
          />
        </RowGroup>
      </Section>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { HomeTownRow } from './HomeTownRow';

/** Renders nothing unless the account is active. */
export function AccountSection(): ReactElement | null {
  const { navigate } = useNavigation();
  const { data: user } = useCurrentUser();

  if (user?.status !== 'active') return null;

  return (
    <Section title="Account">
      <RowGroup>
        <ListRow
          icon="person-outline"
          label="Name"
          value={user.displayName}
          onPress={() => navigate('EditProfile')}
        />
        <HomeTownRow user={user} />
        <ListRow
          icon="notifications-outline"
          label="Notifications"
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow
          icon="ban-outline"
          label="Blocked users"
          onPress={() => navigate('BlockedUsers')}
        />
      </RowGroup>
    </Section>
  );
}

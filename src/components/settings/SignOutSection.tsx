import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { getSignedInEmail } from '@/lib/api/authState';
import { useServices } from '@/lib/providers/ServicesProvider';

export function SignOutSection(): ReactElement {
  const { navigate } = useNavigation();
  const { dialogs, firebase } = useServices();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Sign out?',
      message: 'Anything still waiting to send stays on this phone until you sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut();
  }

  return (
    <RowGroup>
      <ListRow
        icon="log-out-outline"
        label="Sign out"
        description={getSignedInEmail(firebase)}
        trailingIcon={null}
        onPress={confirmSignOut}
      />
      <ListRow
        icon="trash-outline"
        label="Delete account"
        isDestructive
        onPress={() => navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}

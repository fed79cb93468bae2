import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ResultIcon } from '@/components/search/SearchResultRows';
import { ListRow } from '@/components/ui/ListRow';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';

interface AddRinkRowProps {
  /** Fills in the form's name field. */
  name?: string;
}

export function AddRinkRow({ name }: AddRinkRowProps): ReactElement {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  function openForm(): void {
    Keyboard.dismiss();
    requireSignIn({
      description: 'help you add the rink',
      run: () => navigation.navigate('AddRink', { name }),
    });
  }

  return (
    <ListRow
      leading={<ResultIcon name="add" />}
      label="Add a rink"
      description="Know one we missed?"
      onPress={openForm}
    />
  );
}

import type { ReactElement } from 'react';

import { ResultIcon } from '@/components/search/SearchResultRows';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenAddRink } from '@/hooks/rinks/useOpenAddRink';

interface AddRinkRowProps {
  /** Fills in the form's name field. */
  name?: string;
}

export function AddRinkRow({ name }: AddRinkRowProps): ReactElement {
  const openAddRink = useOpenAddRink(name);

  return (
    <ListRow
      leading={<ResultIcon name="add" />}
      label="Add a rink"
      description="Know one we missed?"
      onPress={openAddRink}
    />
  );
}

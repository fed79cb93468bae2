import type { User } from '@fresh-sheet/domain/accounts/user';
import { formatTownName, type Town } from '@fresh-sheet/domain/geo/town';
import { type ReactElement, useState } from 'react';
import { buildHome } from '@/components/profile/HomeTownField';
import { TownPickerModal } from '@/components/search/TownPickerModal';
import { ListRow } from '@/components/ui/ListRow';
import { useSaveProfile } from '@/hooks/auth/useSaveProfile';
import { useToast } from '@/hooks/core/useToast';

/** Opens the town picker and saves the choice at once. */
export function HomeTownRow({ user }: { user: User }): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mutate: saveProfile } = useSaveProfile(user);
  const { showToast, showRequestError } = useToast();

  function saveTown(town: Town): void {
    saveProfile(
      { displayName: user.displayName, home: buildHome(town) },
      { onSuccess: () => showToast('Home town saved'), onError: showRequestError },
    );
  }

  return (
    <>
      <ListRow
        icon="home-outline"
        label="Home town"
        value={user.homeTown ? formatTownName(user.homeTown) : 'Not set'}
        onPress={() => setIsPickerOpen(true)}
      />
      <TownPickerModal
        title="Home town"
        isOpen={isPickerOpen}
        onSelect={saveTown}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

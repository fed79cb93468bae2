import { formatTownName } from '@fresh-sheet/domain/geo/town';
import type { RinkManager } from '@fresh-sheet/domain/managers/rinkManager';
import { type ReactElement, useState } from 'react';
import { RinkThumbnail } from '@/components/directory/RinkThumbnail';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SIZES } from '@/constants/spacing';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useManagerRoles } from '@/hooks/manager/useManagerRoles';
import { useRink } from '@/hooks/rinks/useRink';

interface RinkChooserProps {
  rinkId: string;
  onSelect: (rinkId: string) => void;
}

/** The dashboard's header. It opens a list when the user manages a rink other than `rinkId`. */
export function RinkChooser({ rinkId, onSelect }: RinkChooserProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { data: roles = [] } = useManagerRoles();
  const { data: currentRink } = useRink(rinkId);
  const { data: directory } = useDirectory();
  const hasOtherRinks = roles.some((role) => role.rinkId !== rinkId);

  function selectRink(selectedRinkId: string): void {
    setIsOpen(false);
    onSelect(selectedRinkId);
  }

  function renderChoice(role: RinkManager): ReactElement {
    const rink = directory?.rinksById.get(role.rinkId);

    return (
      <ChoiceRow
        key={role.rinkId}
        role="radio"
        leading={
          rink && <RinkThumbnail rink={rink} photoUrl={rink.photoUrl} size={SIZES.touchTarget} />
        }
        label={rink?.name ?? 'Unlisted rink'}
        description={rink && formatTownName(rink)}
        isChecked={role.rinkId === rinkId}
        onPress={() => selectRink(role.rinkId)}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title="Manager dashboard"
        subtitle={currentRink === null ? 'Unlisted rink' : currentRink?.name}
        onPress={hasOtherRinks && directory ? (): void => setIsOpen(true) : undefined}
      />
      <Sheet title="Your rinks" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>{roles.map(renderChoice)}</RowGroup>
      </Sheet>
    </>
  );
}

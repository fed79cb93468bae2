import { NOTE_ONLY_CONTACT_METHODS } from '@fresh-sheet/domain/free-agency/contactMethods';
import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { OpeningForm } from '@/components/openings/OpeningForm';
import { useToday } from '@/hooks/core/useToday';
import { useDirectoryRink } from '@/hooks/directory/useDirectoryRink';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function OpeningFormScreen({ route }: RootScreenProps<'OpeningForm'>): ReactElement {
  const rink = useDirectoryRink(route.params?.rinkId ?? '');
  const today = useToday(rink?.timeZone);
  const defaultValues = {
    rink: rink ? { id: rink.id, name: rink.name, timeZone: rink.timeZone } : undefined,
    date: today,
    startMinute: undefined,
    teamName: '',
    position: undefined,
    spots: 1,
    skill: undefined,
    cost: '',
    note: '',
    contactMethods: NOTE_ONLY_CONTACT_METHODS,
    isAdult: false,
  };

  return (
    <FreeAgencyGate>
      {() => <OpeningForm defaultValues={defaultValues} editedOpeningId={null} />}
    </FreeAgencyGate>
  );
}

import { NOTE_ONLY_CONTACT_METHODS } from '@fresh-sheet/domain/free-agency/contactMethods';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { OpeningForm } from '@/components/openings/OpeningForm';
import { useNow } from '@/hooks/core/useNow';
import { useDirectoryRink } from '@/hooks/directory/useDirectoryRink';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function OpeningFormScreen({ route }: RootScreenProps<'OpeningForm'>): ReactElement {
  const now = useNow();
  const rink = useDirectoryRink(route.params?.rinkId ?? '');
  const defaultValues = {
    rink: rink ? { id: rink.id, name: rink.name, timeZone: rink.timeZone } : undefined,
    date: format(now, 'yyyy-MM-dd'),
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

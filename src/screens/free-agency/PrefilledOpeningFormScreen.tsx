import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import {
  type ContactMethods,
  NOTE_ONLY_CONTACT_METHODS,
} from '@fresh-sheet/domain/free-agency/contactMethods';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import type { OpeningFormValues } from '@fresh-sheet/domain/openings/openingContracts';
import { getNextWeeklyDate } from '@fresh-sheet/domain/openings/startTime';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { OpeningFallback } from '@/components/openings/OpeningFallback';
import { OpeningForm } from '@/components/openings/OpeningForm';
import { OpeningLoader } from '@/components/openings/OpeningLoader';
import { useNow } from '@/hooks/core/useNow';
import { usePosterContactMethods } from '@/hooks/openings/usePosterContactMethods';
import type { RootScreenProps } from '@/navigation/routeTypes';

function buildFormValues(
  opening: Opening,
  { kinds, phone, email }: ContactMethods,
): OpeningFormValues {
  const { teamName, position, spots, skill, timeZone } = opening;
  const { date, minuteOfDay } = getZonedTime(opening.startsAt, timeZone);
  return {
    rink: { id: opening.rinkId, name: opening.rinkName, timeZone },
    date,
    startMinute: minuteOfDay,
    teamName,
    position,
    spots,
    skill,
    cost: opening.cost ?? '',
    note: opening.note ?? '',
    contactMethods: { kinds, phone: phone && formatPhoneNumber(phone), email },
    isAdult: true,
  };
}

interface PrefilledFormProps {
  opening: Opening;
  isEditing: boolean;
}

function PrefilledForm({ opening, isEditing }: PrefilledFormProps): ReactElement {
  const now = useNow();
  const contactQuery = usePosterContactMethods(opening);

  if (contactQuery.data === undefined) return <OpeningFallback query={contactQuery} />;
  const values = buildFormValues(opening, contactQuery.data ?? NOTE_ONLY_CONTACT_METHODS);
  if (isEditing) return <OpeningForm defaultValues={values} editedOpeningId={opening.id} />;

  const date = getNextWeeklyDate(opening, now);
  return <OpeningForm defaultValues={{ ...values, date }} editedOpeningId={null} />;
}

/** Edits an opening, or posts its details again for the same time in a later week. */
export function PrefilledOpeningFormScreen({
  route,
}: RootScreenProps<'EditOpening' | 'RepostOpening'>): ReactElement {
  return (
    <OpeningLoader openingId={route.params.openingId}>
      {(opening) => <PrefilledForm opening={opening} isEditing={route.name === 'EditOpening'} />}
    </OpeningLoader>
  );
}

import { isDeepStrictEqual } from 'node:util';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { RinkEdit } from '@fresh-sheet/domain/rinks/rinkEdit';
import { requirePlace, resolvePlace } from '../places/resolvePlace';

/** Fields that must agree with each other, so editing one shields the others from imports too. */
const DEPENDENT_FIELDS: Record<string, (keyof Rink)[]> = {
  lat: ['lng', 'city', 'region', 'country', 'timeZone'],
  hours: ['hoursNote'],
  hoursNote: ['hours'],
};

function omitUnchangedFields(fields: Partial<Rink>, previous: Partial<Rink>): Partial<Rink> {
  const previousValues = new Map(Object.entries(previous));
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => !isDeepStrictEqual(value, previousValues.get(name)),
    ),
  );
}

/** Takes only what differs between the two places, so a short move keeps a corrected city or zone. */
async function resolveMovedFields(rink: Rink, location?: Coordinates): Promise<Partial<Rink>> {
  if (!location || (location.lat === rink.lat && location.lng === rink.lng)) return {};

  const place = await requirePlace(location);
  return { ...location, ...omitUnchangedFields(place, (await resolvePlace(rink)) ?? {}) };
}

/**
 * Returns the fields to write to apply `edit` to `rink`. Those that change are added to
 * `editedFields`, which an import never overwrites. It reads nothing from Firestore.
 */
export async function buildRinkUpdate(
  rink: Rink,
  { location, ...fields }: RinkEdit,
  now: number,
): Promise<Partial<Rink>> {
  const changes = {
    ...(await resolveMovedFields(rink, location)),
    ...omitUnchangedFields(fields, rink),
  };
  const fieldNames = Object.keys(changes).flatMap((name) => [
    name,
    ...(DEPENDENT_FIELDS[name] ?? []),
  ]);
  const editedFields = [...new Set([...rink.editedFields, ...fieldNames])];
  return { ...changes, editedFields, updatedAt: now };
}

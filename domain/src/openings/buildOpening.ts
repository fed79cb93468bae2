import type { User } from '../accounts/user';
import type { Rink } from '../rinks/rink';
import { getInstant } from '../time/zonedTime';
import type { Opening } from './opening';
import { getOpeningCellId } from './openingCells';
import type { OpeningDetails } from './openingContracts';

type RinkFields = Pick<
  Opening,
  'rinkId' | 'rinkName' | 'address' | 'city' | 'region' | 'lat' | 'lng' | 'cellId' | 'timeZone'
>;

export function copyRinkFields(rink: Rink): RinkFields {
  return {
    rinkId: rink.id,
    rinkName: rink.name,
    address: rink.address,
    city: rink.city,
    region: rink.region,
    lat: rink.lat,
    lng: rink.lng,
    cellId: getOpeningCellId(rink),
    timeZone: rink.timeZone,
  };
}

/** Builds the public document of an opening that nobody has answered yet. */
export function buildOpening(
  poster: Pick<User, 'id' | 'displayName'>,
  rink: Rink,
  details: Omit<OpeningDetails, 'isAdult'> & { openingId: string },
  now: number,
): Opening {
  return {
    id: details.openingId,
    userId: poster.id,
    posterName: poster.displayName,
    ...copyRinkFields(rink),
    teamName: details.teamName,
    position: details.position,
    skill: details.skill,
    startsAt: getInstant(details.date, details.startMinute, rink.timeZone),
    cost: details.cost || null,
    note: details.note || null,
    contactKinds: details.contactMethods.kinds,
    spots: details.spots,
    filledCount: 0,
    status: 'open',
    notifiedCount: null,
    isHidden: false,
    createdAt: now,
  };
}

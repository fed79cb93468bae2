import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { buildOpening } from '@fresh-sheet/domain/openings/buildOpening';
import { getParticipantId, type Offer } from '@fresh-sheet/domain/openings/offer';
import { gameSchema, type Opening } from '@fresh-sheet/domain/openings/opening';
import { getOpeningCellId } from '@fresh-sheet/domain/openings/openingCells';
import type { saveOpeningContract } from '@fresh-sheet/domain/openings/openingContracts';
import { addLocalDays, getUtcDate } from '@fresh-sheet/domain/time/localDate';
import { buildRink, buildUser, createUniqueId } from './builders';

export type OpeningRequest = CallableRequest<typeof saveOpeningContract>;

/** One spot for an intermediate goalie, at 9:15 PM in two days. */
export function buildOpeningRequest(overrides: Partial<OpeningRequest> = {}): OpeningRequest {
  return {
    openingId: createUniqueId('opening'),
    rinkId: createUniqueId('rink'),
    teamName: 'Harbour Owls',
    position: 'goalie',
    skill: 'intermediate',
    date: addLocalDays(getUtcDate(Date.now()), 2),
    startMinute: 21 * 60 + 15,
    spots: 1,
    cost: '',
    note: '',
    contactMethods: { kinds: ['text'], phone: '+14165550142', email: null },
    isAdult: true,
    ...overrides,
  };
}

/** `notifiedCount` is set, so storing the opening starts no matching. */
export function buildTestOpening(overrides: Partial<Opening> = {}): Opening {
  const poster = buildUser({ displayName: 'Luc Bergeron' });
  const draft = buildOpening(poster, buildRink(), buildOpeningRequest(), Date.now());
  const opening = { ...draft, notifiedCount: 0, ...overrides };
  return { ...opening, cellId: getOpeningCellId(opening) };
}

export function buildTestOffer(opening: Opening, overrides: Partial<Offer> = {}): Offer {
  const playerId = overrides.playerId ?? createUniqueId('user');
  return {
    id: getParticipantId(opening.id, playerId),
    openingId: opening.id,
    posterId: opening.userId,
    playerId,
    playerName: 'Jordan Okafor',
    position: 'goalie',
    skill: 'intermediate',
    hasListing: false,
    status: 'pending',
    game: gameSchema.parse(opening),
    createdAt: opening.createdAt,
    ...overrides,
  };
}

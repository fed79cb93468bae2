import { buildTestOffer, buildTestOpening } from '../../../../tests/support/openingBuilders';
import type { Offer } from '../offer';
import {
  applyConfirmation,
  applyOffer,
  applyOfferEnd,
  type OfferingPlayer,
} from '../offerTransitions';
import type { Opening } from '../opening';
import type { OpeningState } from '../openingState';
import { applyEdit, applyStatus } from '../openingTransitions';

const NOW = Date.parse('2027-01-08T18:00-05:00');
const STARTS_AT = Date.parse('2027-01-08T21:15-05:00');
const FILLED = { status: 'filled', filledCount: 1 } as const;
const PLAYER: OfferingPlayer = {
  playerId: 'player',
  playerName: 'Jordan Okafor',
  position: 'goalie',
  skill: 'advanced',
  hasListing: false,
};

function buildState(
  overrides: Partial<Opening> = {},
  offerStatuses: Record<string, Offer['status']> = {},
): OpeningState {
  const opening = buildTestOpening({ userId: 'poster', startsAt: STARTS_AT, ...overrides });
  const offers = Object.entries(offerStatuses).map(([playerId, status]) =>
    buildTestOffer(opening, { playerId, status }),
  );
  return { opening, offers };
}

describe('applyOffer', () => {
  it('adds a pending offer that takes no spot', () => {
    expect(applyOffer(buildState(), PLAYER, NOW)).toMatchObject({
      opening: { status: 'open', filledCount: 0 },
      offers: [{ playerId: 'player', posterId: 'poster', status: 'pending' }],
    });
  });

  it.each<[string, Partial<Opening>, string]>([
    ['at its start time', { startsAt: NOW }, 'opening_expired'],
    ['expired', { status: 'expired' }, 'opening_expired'],
    ['filled', FILLED, 'opening_filled'],
    ['cancelled', { status: 'cancelled' }, 'opening_cancelled'],
    ['hidden', { isHidden: true }, 'opening_unavailable'],
    ["the player's own", { userId: 'player' }, 'own_opening'],
  ])('refuses an opening that is %s', (_description, overrides, errorCode) => {
    expect(applyOffer(buildState(overrides), PLAYER, NOW)).toEqual({ errorCode });
  });

  it('keeps a confirmed offer when the request is sent again', () => {
    const state = buildState(FILLED, { player: 'confirmed' });

    expect(applyOffer(state, PLAYER, NOW)).toBe(state);
  });

  it('accepts a new offer after a withdrawal', () => {
    const result = applyOffer(buildState({}, { player: 'withdrawn' }), PLAYER, NOW);

    expect(result).toMatchObject({ offers: [{ status: 'pending' }] });
  });

  it('refuses a player who was declined', () => {
    const result = applyOffer(buildState({}, { player: 'declined' }), PLAYER, NOW);

    expect(result).toEqual({ errorCode: 'offer_declined' });
  });
});

describe('applyConfirmation', () => {
  it('keeps the opening open while spots remain', () => {
    const result = applyConfirmation(
      buildState({ spots: 2 }, { player: 'pending' }),
      'player',
      NOW,
    );

    expect(result).toMatchObject({ opening: { status: 'open', filledCount: 1 } });
  });

  it('fills the opening with the last spot and keeps the other offers pending', () => {
    const state = buildState({}, { player: 'pending', otherPlayer: 'pending' });

    expect(applyConfirmation(state, 'player', NOW)).toMatchObject({
      opening: { status: 'filled' },
      offers: [{ status: 'confirmed' }, { status: 'pending', game: { status: 'filled' } }],
    });
  });

  it('takes no second spot when repeated', () => {
    const state = buildState({ spots: 2, filledCount: 1 }, { player: 'confirmed' });

    expect(applyConfirmation(state, 'player', NOW)).toBe(state);
  });

  it('refuses a withdrawn offer', () => {
    const result = applyConfirmation(buildState({}, { player: 'withdrawn' }), 'player', NOW);

    expect(result).toEqual({ errorCode: 'offer_unavailable' });
  });
});

describe('applyOfferEnd', () => {
  it('reopens only the spot of the confirmed player in an opening marked filled', () => {
    const state = buildState(
      { status: 'filled', spots: 3, filledCount: 3 },
      { player: 'confirmed' },
    );

    expect(applyOfferEnd(state, 'player', 'withdrawn', NOW)).toMatchObject({
      opening: { status: 'open', filledCount: 2 },
    });
  });

  it('frees no spot for a pending offer', () => {
    const result = applyOfferEnd(
      buildState(FILLED, { player: 'pending' }),
      'player',
      'withdrawn',
      NOW,
    );

    expect(result).toMatchObject({ opening: FILLED, offers: [{ status: 'withdrawn' }] });
  });

  it('does not turn a declined offer into a withdrawn one', () => {
    const state = buildState({}, { player: 'declined' });

    expect(applyOfferEnd(state, 'player', 'withdrawn', NOW)).toBe(state);
  });

  it('does not reopen a cancelled opening', () => {
    const state = buildState({ status: 'cancelled', filledCount: 1 }, { player: 'confirmed' });

    expect(applyOfferEnd(state, 'player', 'withdrawn', NOW)).toEqual({
      errorCode: 'opening_cancelled',
    });
  });
});

describe('applyStatus', () => {
  it('takes every spot when the opening is marked filled', () => {
    expect(applyStatus(buildState({ spots: 3 }), 'filled', NOW)).toMatchObject({
      opening: { status: 'filled', filledCount: 3 },
    });
  });

  it('keeps the spots of confirmed players on reopening', () => {
    const state = buildState(
      { status: 'filled', spots: 3, filledCount: 3 },
      { player: 'confirmed' },
    );

    expect(applyStatus(state, 'open', NOW)).toMatchObject({
      opening: { status: 'open', filledCount: 1 },
    });
  });

  it('accepts a repeated cancellation', () => {
    const state = buildState({ status: 'cancelled' });

    expect(applyStatus(state, 'cancelled', NOW)).toBe(state);
  });

  it('refuses to reopen a game that has started', () => {
    expect(applyStatus(buildState(FILLED), 'open', STARTS_AT)).toEqual({
      errorCode: 'opening_expired',
    });
  });
});

describe('applyEdit', () => {
  it('reopens a filled opening that gains a spot', () => {
    const state = buildState(FILLED, { player: 'confirmed' });

    expect(applyEdit(state, { ...state.opening, spots: 2 }, NOW)).toMatchObject({
      opening: { status: 'open', filledCount: 1 },
    });
  });

  it('refuses fewer spots than confirmed players', () => {
    const state = buildState(
      { spots: 3, filledCount: 2 },
      { player: 'confirmed', otherPlayer: 'confirmed' },
    );

    expect(applyEdit(state, { ...state.opening, spots: 1 }, NOW)).toEqual({
      errorCode: 'spots_below_confirmed',
    });
  });

  it('refuses a hidden opening', () => {
    const result = applyEdit(buildState({ isHidden: true }), buildTestOpening(), NOW);

    expect(result).toEqual({ errorCode: 'opening_unavailable' });
  });

  it.each<[Partial<Opening>, number | null]>([
    [{ position: 'defense' }, null],
    [{ note: 'Room 3' }, 12],
  ])('after the change %j sets notifiedCount to %p', (change, notifiedCount) => {
    const state = buildState({ notifiedCount: 12 });

    expect(applyEdit(state, { ...state.opening, ...change }, NOW)).toMatchObject({
      opening: { notifiedCount },
    });
  });
});

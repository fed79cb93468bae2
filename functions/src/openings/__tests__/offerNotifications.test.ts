import type { Offer } from '@fresh-sheet/domain/openings/offer';
import type { Game } from '@fresh-sheet/domain/openings/opening';
import { buildTestOffer, buildTestOpening } from '../../../../tests/support/openingBuilders';
import { buildOfferNotification } from '../offerNotifications';

type OfferStatus = Offer['status'];

const OPENING = buildTestOpening({
  userId: 'poster',
  startsAt: Date.parse('2027-01-08T21:15-05:00'),
});

function buildOffer(status: OfferStatus, gameOverrides: Partial<Game> = {}): Offer {
  return buildTestOffer({ ...OPENING, ...gameOverrides }, { playerId: 'player', status });
}

function buildNotification(before: Offer | null, after: Offer) {
  return buildOfferNotification(before, after, false);
}

describe('buildOfferNotification', () => {
  it('tells the poster who can play', () => {
    expect(buildNotification(null, buildOffer('pending'))).toMatchObject({
      userId: 'poster',
      kind: 'opening_offer',
      title: 'Jordan Okafor can play',
      body: 'Goalie · Intermediate · Fri, Jan 8, 9:15 PM',
    });
  });

  it.each<[OfferStatus, OfferStatus, string, string]>([
    ['pending', 'confirmed', 'player', "You're confirmed"],
    ['pending', 'declined', 'player', 'The team went another way'],
    ['confirmed', 'declined', 'player', "You're no longer in this game"],
    ['confirmed', 'withdrawn', 'poster', 'Jordan Okafor can no longer play'],
  ])('from %s to %s tells the %s "%s"', (beforeStatus, afterStatus, userId, title) => {
    const notification = buildNotification(buildOffer(beforeStatus), buildOffer(afterStatus));

    expect(notification).toMatchObject({ userId, title });
  });

  it.each<[OfferStatus, Partial<Game>, string]>([
    ['pending', { status: 'filled' }, 'This game is full'],
    ['pending', { status: 'cancelled' }, 'Game cancelled'],
    ['confirmed', { status: 'cancelled' }, 'Game cancelled'],
    ['confirmed', { startsAt: 0, rinkId: 'other' }, 'Game updated: new time, rink'],
  ])('tells a %s player about %j', (status, gameChange, title) => {
    const notification = buildNotification(buildOffer(status), buildOffer(status, gameChange));

    expect(notification).toMatchObject({ userId: 'player', kind: 'game_update', title });
  });

  it('tells a pending player that a spot reopened', () => {
    const notification = buildNotification(
      buildOffer('pending', { status: 'filled' }),
      buildOffer('pending'),
    );

    expect(notification?.title).toBe('A spot opened up');
  });

  it('leaves the team name out of the notice of a hidden opening', () => {
    const notification = buildNotification(
      buildOffer('confirmed'),
      buildOffer('confirmed', { isHidden: true }),
    );

    expect(notification?.body).toBe('Fri, Jan 8, 9:15 PM · Cedar Park Rink');
  });

  it('leaves out the team name that a blocked poster typed', () => {
    const movedOffer = buildOffer('confirmed', { rinkId: 'other', teamName: 'Call me back' });

    const notification = buildOfferNotification(buildOffer('confirmed'), movedOffer, true);

    expect(notification?.body).toBe('Fri, Jan 8, 9:15 PM · Cedar Park Rink');
  });

  it.each<[OfferStatus, Partial<Game>]>([
    ['confirmed', { status: 'filled' }],
    ['pending', { status: 'expired' }],
    ['withdrawn', { status: 'cancelled' }],
  ])('tells a %s player nothing about %j', (status, gameChange) => {
    expect(buildNotification(buildOffer(status), buildOffer(status, gameChange))).toBeNull();
  });
});

import { POSITION_LABELS } from '@fresh-sheet/domain/free-agency/position';
import { SKILL_LABELS } from '@fresh-sheet/domain/free-agency/skill';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import type { Offer } from '@fresh-sheet/domain/openings/offer';
import {
  getOfferEvent,
  isAttendanceChange,
  listGameChanges,
  type OfferEvent,
} from '@fresh-sheet/domain/openings/offerEvents';
import { formatGameStart, formatGameSummary } from '@fresh-sheet/domain/openings/openingFormat';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { AddressedNotification } from '../notifications/notificationRequest';

export const GAME_CANCELLED_TITLE = 'Game cancelled';
export const UNNAMED_WITHDRAWAL_TITLE = 'A player can no longer play';

function getTitle(event: OfferEvent, before: Offer | null, { playerName, game }: Offer): string {
  const changes = before ? listGameChanges(before.game, game) : [];
  const titles: Record<OfferEvent, string> = {
    offered: `${playerName} can play`,
    withdrawn: `${playerName} can no longer play`,
    confirmed: "You're confirmed",
    declined: 'The team went another way',
    removed: "You're no longer in this game",
    game_filled: 'This game is full',
    game_reopened: 'A spot opened up',
    game_changed: `Game updated: new ${changes.join(', ')}`,
    game_cancelled: GAME_CANCELLED_TITLE,
    game_hidden: 'A moderator removed this game',
  };
  return titles[event];
}

function getBody(event: OfferEvent, { position, skill, game }: Offer, isBlocked: boolean): string {
  if (event === 'offered') {
    return joinDetails(POSITION_LABELS[position], SKILL_LABELS[skill], formatGameStart(game));
  }
  // The poster types the team name, so it may be the reason for the hiding or the block.
  return game.isHidden || isBlocked
    ? joinDetails(formatGameStart(game), game.rinkName)
    : formatGameSummary(game);
}

/**
 * Returns what to tell the other party about a write to an offer, or null if nothing. A change of
 * attendance must arrive despite a block, which stops only notifications that have an actor.
 */
export function buildOfferNotification(
  before: Offer | null,
  after: Offer,
  isBlocked: boolean,
): Omit<AddressedNotification, 'key'> | null {
  const event = getOfferEvent(before, after);
  if (!event) return null;

  const { openingId, posterId, playerId, game } = after;
  const content = {
    title: getTitle(event, before, after),
    body: getBody(event, after, isBlocked),
    path: buildAppPath('opening', openingId),
    // Hiding deletes the entries that name this source, and the notice of it must remain.
    source: game.isHidden ? undefined : ({ kind: 'opening', id: openingId } as const),
    collapseKey: after.id,
    pushExpiresAt: game.startsAt,
  };
  const isEssential = isAttendanceChange(before, after);
  if (event !== 'offered' && event !== 'withdrawn') {
    return {
      ...content,
      kind: 'game_update',
      userId: playerId,
      actorId: isEssential ? null : posterId,
    };
  }
  const notification = { ...content, kind: 'opening_offer', userId: posterId } as const;
  return isEssential && isBlocked
    ? { ...notification, title: UNNAMED_WITHDRAWAL_TITLE, actorId: null }
    : { ...notification, actorId: playerId };
}

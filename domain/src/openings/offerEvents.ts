import { isActiveOffer, type Offer } from './offer';
import type { Game } from './opening';

export type OfferEvent =
  | 'offered'
  | 'withdrawn'
  | 'confirmed'
  | 'declined'
  | 'removed'
  | 'game_filled'
  | 'game_reopened'
  | 'game_changed'
  | 'game_cancelled'
  | 'game_hidden';

const ANNOUNCED_FIELDS: { field: keyof Game; label: string }[] = [
  { field: 'startsAt', label: 'time' },
  { field: 'rinkId', label: 'rink' },
  { field: 'teamName', label: 'team' },
  { field: 'position', label: 'position' },
  { field: 'skill', label: 'skill level' },
  { field: 'cost', label: 'cost' },
  { field: 'note', label: 'note' },
];

/** Names what differs between two versions of a game, in the user's words. */
export function listGameChanges(before: Game, after: Game): string[] {
  const changedFields = ANNOUNCED_FIELDS.filter(({ field }) => before[field] !== after[field]);
  return changedFields.map(({ label }) => label);
}

function getStatusEvent(before: Offer | null, after: Offer): OfferEvent {
  if (after.status === 'pending') return 'offered';
  if (after.status === 'declined' && before?.status === 'confirmed') return 'removed';
  return after.status;
}

/** Returns what one write to an offer means to its parties. `before` is null for a new offer. */
export function getOfferEvent(before: Offer | null, after: Offer): OfferEvent | null {
  if (before?.status !== after.status) return getStatusEvent(before, after);
  if (!isActiveOffer(after) || before.game.status === 'cancelled') return null;
  if (after.game.isHidden) return before.game.isHidden ? null : 'game_hidden';

  const newGameStatus = before.game.status === after.game.status ? null : after.game.status;
  if (newGameStatus === 'cancelled') return 'game_cancelled';
  if (after.status === 'pending' && newGameStatus === 'filled') return 'game_filled';
  if (after.status === 'pending' && newGameStatus === 'open') return 'game_reopened';
  return listGameChanges(before.game, after.game).length > 0 ? 'game_changed' : null;
}

/** Returns true when a write changes whether, when or where a confirmed player is to play. */
export function isAttendanceChange(before: Offer | null, { status, game }: Offer): boolean {
  if (before?.status !== 'confirmed') return false;
  const isOff = status !== 'confirmed' || game.status === 'cancelled' || game.isHidden;
  return isOff || game.startsAt !== before.game.startsAt || game.rinkId !== before.game.rinkId;
}

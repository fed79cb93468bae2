import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { positionSchema } from '../free-agency/position';
import { skillSchema } from '../free-agency/skill';
import { DAY_MS } from '../time/durations';
import { gameSchema } from './opening';

/** `openingOffers/{openingId}_{playerId}`, readable by the player and the poster. */
export const offerSchema = z.object({
  id: documentIdSchema,
  openingId: documentIdSchema,
  posterId: documentIdSchema,
  playerId: documentIdSchema,
  playerName: z.string(),
  position: positionSchema,
  skill: skillSchema,
  hasListing: z.boolean(),
  /** An offer stays pending when the opening fills, in case a spot reopens. */
  status: z.enum(['pending', 'confirmed', 'declined', 'withdrawn']),
  game: gameSchema,
  createdAt: epochMsSchema,
});
export type Offer = z.infer<typeof offerSchema>;

/** Returns the id of a user's documents in `openingOffers` and `openingContacts`. */
export function getParticipantId(openingId: string, userId: string): string {
  return `${openingId}_${userId}`;
}

export function isActiveOffer({ status }: Offer): boolean {
  return status === 'pending' || status === 'confirmed';
}

/** Its game stays on screen despite a block, for the player to withdraw or see it cancelled. */
export function isOfferAwaitingStart(offer: Offer, now: number): boolean {
  return isActiveOffer(offer) && now < offer.game.startsAt;
}

/** The two parties can reach each other from the confirmation until a day after the start. */
export function canExchangeContacts({ status, game }: Offer, now: number): boolean {
  if (game.isHidden || game.status === 'cancelled') return false;
  return status === 'confirmed' && now < game.startsAt + DAY_MS;
}

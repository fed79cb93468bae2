import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { contactKindsSchema } from '../free-agency/contactMethods';
import { positionSchema } from '../free-agency/position';
import { skillSchema } from '../free-agency/skill';
import { coordinatesSchema } from '../geo/coordinates';
import { townNameSchema } from '../geo/town';
import { MINUTE_MS } from '../time/durations';
import { timeZoneSchema } from '../time/zonedTime';

/** An opening has no end time, so calendars and lists assume this length. */
export const GAME_DURATION_MS = 90 * MINUTE_MS;

const openingStatusSchema = z.enum(['open', 'filled', 'expired', 'cancelled']);
export type OpeningStatus = z.infer<typeof openingStatusSchema>;

/** The part of an opening that each of its offers copies. */
export const gameSchema = z.object({
  rinkId: documentIdSchema,
  rinkName: z.string(),
  timeZone: timeZoneSchema,
  teamName: z.string(),
  position: positionSchema,
  skill: skillSchema,
  startsAt: epochMsSchema,
  cost: z.string().nullable(),
  note: z.string().nullable(),
  status: openingStatusSchema,
  isHidden: z.boolean(),
});
export type Game = z.infer<typeof gameSchema>;

/** `benchOpenings/{id}`. The address and the coordinates are the rink's. */
export const openingSchema = gameSchema.extend({
  id: documentIdSchema,
  userId: documentIdSchema,
  posterName: z.string(),
  address: z.string().nullable(),
  ...townNameSchema.shape,
  ...coordinatesSchema.shape,
  cellId: z.string(),
  contactKinds: contactKindsSchema,
  spots: z.number().int(),
  /** Confirmed players, plus the spots that the poster filled outside the app. */
  filledCount: z.number().int(),
  /** Null until matching has run for the current rink, time, position and skill. */
  notifiedCount: z.number().int().nullable(),
  createdAt: epochMsSchema,
});
export type Opening = z.infer<typeof openingSchema>;

/** Decides by the clock, so that an opening expires on time even when the expiry job runs late. */
export function getOpeningStatus({ status, startsAt }: Game, now: number): OpeningStatus {
  return status === 'open' && startsAt <= now ? 'expired' : status;
}

export function isOnBoard(game: Game, now: number): boolean {
  return !game.isHidden && getOpeningStatus(game, now) === 'open';
}

/** Returns true until the game starts or is cancelled. After that, nothing about it can change. */
export function isUpcoming({ status, startsAt }: Game, now: number): boolean {
  return (status === 'open' || status === 'filled') && startsAt > now;
}

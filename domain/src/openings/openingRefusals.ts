import { formatRetryDelay, type RefusalMessages } from '../refusals/refusalParams';
import { MAX_LEAD_DAYS } from './startTime';

export const OPENING_REFUSALS = {
  // Also given for a block, so that the blocked user cannot detect it.
  opening_unavailable: 'This opening is no longer available.',
  opening_expired: 'This game has already started.',
  opening_filled: 'Every spot in this game is filled.',
  opening_cancelled: 'This game was cancelled.',
  opening_limit_reached: (params): string =>
    `That's all the openings you can post in a day. Try again in ${formatRetryDelay(params)}.`,
  start_time_passed: 'That time has already passed at the rink.',
  start_time_too_distant: `Choose a game in the next ${MAX_LEAD_DAYS} days.`,
  spots_below_confirmed: "You've confirmed more players than that. Remove one first.",
  poster_required: 'Only the person who posted this opening can do that.',
  own_opening: "You can't offer to play in your own opening.",
  offer_declined: 'The team has already answered your offer.',
  offer_unavailable: 'This player is no longer available.',
  offer_contact_required: 'Choose at least one way to reach you.',
} satisfies RefusalMessages;

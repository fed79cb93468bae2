import type { Rink } from '../rinks/rink';
import { getInstant, getZonedTime } from '../time/zonedTime';
import { copyRinkFields } from './buildOpening';
import type { Opening, OpeningStatus } from './opening';
import {
  buildOpeningState,
  countConfirmedOffers,
  getClosedRefusal,
  type OpeningState,
  setFilledCount,
  type TransitionResult,
} from './openingState';

const MATCHING_FIELDS = ['rinkId', 'startsAt', 'position', 'skill'] as const;

/** Returns true when the same listings fit both openings. */
export function hasSameRequirements(first: Opening, second: Opening): boolean {
  return MATCHING_FIELDS.every((field) => first[field] === second[field]);
}

/** Takes the details of `draft` and keeps the opening's history. */
export function applyEdit(
  { opening, offers }: OpeningState,
  draft: Opening,
  now: number,
): TransitionResult {
  const refusal = getClosedRefusal(opening, now);
  if (refusal) return refusal;
  if (opening.isHidden) return { errorCode: 'opening_unavailable' };
  if (draft.spots < countConfirmedOffers(offers)) return { errorCode: 'spots_below_confirmed' };

  const editedOpening = {
    ...draft,
    createdAt: opening.createdAt,
    notifiedCount: hasSameRequirements(opening, draft) ? opening.notifiedCount : null,
  };
  const filledCount = Math.min(opening.filledCount, draft.spots);
  return buildOpeningState(setFilledCount(editedOpening, filledCount), offers);
}

/** 'open' undoes 'filled': it frees every spot that no confirmed player holds. */
export function applyStatus(
  state: OpeningState,
  status: Exclude<OpeningStatus, 'expired'>,
  now: number,
): TransitionResult {
  const { opening, offers } = state;
  if (opening.status === status) return state;
  const refusal = getClosedRefusal(opening, now);
  if (refusal) return refusal;

  if (status === 'cancelled') return buildOpeningState({ ...opening, status }, offers);
  const filledCount = status === 'filled' ? opening.spots : countConfirmedOffers(offers);
  return buildOpeningState(setFilledCount(opening, filledCount), offers);
}

/** Copies an edited `rink`. The poster gave the start in rink time, so a new zone keeps that time. */
export function applyRinkEdit({ opening, offers }: OpeningState, rink: Rink): OpeningState {
  const { date, minuteOfDay } = getZonedTime(opening.startsAt, opening.timeZone);
  const startsAt =
    rink.timeZone === opening.timeZone
      ? opening.startsAt
      : getInstant(date, minuteOfDay, rink.timeZone);
  return buildOpeningState({ ...opening, ...copyRinkFields(rink), startsAt }, offers);
}

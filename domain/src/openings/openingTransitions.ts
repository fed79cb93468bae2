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

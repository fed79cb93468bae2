import { DAY_MS } from '../time/durations';
import type { Listing } from './listing';

export const LISTING_LIFETIME_DAYS = 60;
export const LISTING_LIFETIME_MS = LISTING_LIFETIME_DAYS * DAY_MS;
export const LISTING_REMINDER_AGE_MS = 53 * DAY_MS;

type ListingState = 'active' | 'expiring' | 'paused' | 'expired' | 'hidden';

export const LISTING_STATE_LABELS: Record<ListingState, string> = {
  active: 'Active',
  expiring: 'Expires soon',
  paused: 'Paused',
  expired: 'Expired',
  hidden: 'Hidden',
};

/** Decides by age, so that a listing expires on time even when the expiry job runs late. */
export function getListingState(listing: Listing, now: number): ListingState {
  const ageMs = now - listing.updatedAt;
  if (listing.status === 'hidden') return 'hidden';
  if (ageMs >= LISTING_LIFETIME_MS) return 'expired';
  if (!listing.active) return 'paused';
  return ageMs >= LISTING_REMINDER_AGE_MS ? 'expiring' : 'active';
}

/** Returns true when other users can find `listing`. */
export function isListed(listing: Listing, now: number): boolean {
  const state = getListingState(listing, now);
  return state === 'active' || state === 'expiring';
}

/** Counts a partial day as a whole one. */
export function countDaysUntilExpiry({ updatedAt }: Listing, now: number): number {
  const ageDays = Math.floor(Math.max(0, now - updatedAt) / DAY_MS);
  return LISTING_LIFETIME_DAYS - ageDays;
}

/**
 * Deep-link path patterns. The navigator matches them, notifications store them, and the public
 * site serves a landing page for the ones that people share.
 */
export const APP_PATHS = {
  rink: 'rinks/:rinkId',
  reports: 'rinks/:rinkId/reports',
  reviews: 'rinks/:rinkId/reviews',
  schedule: 'rinks/:rinkId/schedule',
  claim: 'rinks/:rinkId/claim',
  managerDashboard: 'manage/:rinkId',
  opening: 'openings/:openingId',
  conversation: 'notes/:userId',
  invitation: 'invite/:referralCode',
  myFavorites: 'my/favorites',
  myRinkRequests: 'my/rinks',
  myReviews: 'my/reviews',
  myListing: 'my/listing',
} as const;

/** Returns the path `pathName` with `value` in place of its parameter. */
export function buildAppPath(pathName: keyof typeof APP_PATHS, value: string): string {
  return APP_PATHS[pathName].replace(/:\w+/, encodeURIComponent(value));
}

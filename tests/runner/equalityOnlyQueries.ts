/**
 * Queries that only compare fields for equality. Firestore serves them from its single-field
 * indexes, but the emulator reports them exactly as it reports a range or a sort on the last field.
 */
export const EQUALITY_ONLY_QUERIES = [
  'benchOpenings: rinkId, status',
  'benchOpenings: status, userId',
  'claims: rinkId, status',
  'contentFlags: content.authorId, content.kind',
  'conversations: otherUserId, updatedAt, userId',
  'conversations: otherUserId, userId',
  'directMessages: senderId, threadId',
  'favorites: notify, rinkId',
  'hiddenContent: content.authorId, content.kind',
  'hiddenContent: content.authorId, isFromSuspension',
  'notifications: actorId, isRead, kind, userId',
  'openingOffers: game.status, posterId, status',
  'openingOffers: openingId, playerId',
  'openingOffers: openingId, posterId',
  'openingOffers: playerId, posterId, status',
  'referrals: referrerId, status',
  'reviews: isByManager, rinkId',
  'reviews: isByManager, rinkId, stars, status',
  'reviews: rinkId, userId',
  'rinks: createdBy, status',
];

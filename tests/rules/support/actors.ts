/** Everyone who can send a request. The name of a signed-in actor is also their uid. */
export const ACTORS = [
  'guest',
  'owner',
  'other',
  'manager',
  'moderator',
  'suspended',
  // Has no user document, but still holds a valid ID token.
  'deleted',
] as const;
export type Actor = (typeof ACTORS)[number];

export const ACTIVE_USERS: Actor[] = ['owner', 'other', 'manager', 'moderator'];

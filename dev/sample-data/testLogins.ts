/** These accounts sign in like any other: with a code that arrives in the local mail inbox. */
export const TEST_LOGINS = {
  skater: { uid: 'sample-skater', email: 'skater@example.com', displayName: 'Maya Chen' },
  goalie: { uid: 'sample-goalie', email: 'goalie@example.com', displayName: 'Jordan Okafor' },
  captain: { uid: 'sample-captain', email: 'captain@example.com', displayName: 'Luc Bergeron' },
  manager: { uid: 'sample-manager', email: 'manager@example.com', displayName: 'Dana Whitfield' },
  moderator: { uid: 'sample-moderator', email: 'moderator@example.com', displayName: 'Priya Nair' },
};

export type TestLoginName = keyof typeof TEST_LOGINS;

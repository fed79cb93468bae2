import { randomBytes } from 'node:crypto';
import { buildNewUser, type User } from '@fresh-sheet/domain/accounts/user';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Report } from '@fresh-sheet/domain/reports/report';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';

export const TORONTO: Coordinates = { lat: 43.6532, lng: -79.3832 };

const RINK_NAME = 'Cedar Park Rink';
const USER_NAME = 'Sam Tremblay';

export function createUniqueId(prefix: string): string {
  return `${prefix}-${randomBytes(6).toString('hex')}`;
}

export function buildRink(overrides: Partial<Rink> = {}): Rink {
  const now = Date.now();
  return {
    id: createUniqueId('rink'),
    name: RINK_NAME,
    alternateNames: [],
    address: '12 Cedar Street',
    city: 'Toronto',
    region: 'ON',
    country: 'CA',
    ...TORONTO,
    timeZone: 'America/Toronto',
    surface: 'ice',
    setting: 'indoor',
    access: 'public',
    amenities: [],
    hours: null,
    hoursNote: null,
    phone: null,
    website: null,
    photoUrls: [],
    status: 'active',
    hasManager: false,
    hasSchedule: false,
    source: null,
    editedFields: [],
    createdBy: null,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  const fields = {
    id: overrides.id ?? createUniqueId('user'),
    displayName: USER_NAME,
    referralCode: randomBytes(3).toString('hex').toUpperCase(),
    referredBy: null,
  };
  return { ...buildNewUser(fields, Date.now()), ...overrides };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  const now = Date.now();
  return {
    id: createUniqueId('report'),
    rinkId: createUniqueId('rink'),
    rinkName: RINK_NAME,
    userId: createUniqueId('user'),
    authorName: USER_NAME,
    rating: 4,
    subStatus: [],
    note: null,
    photoUrl: null,
    isOfficial: false,
    status: 'visible',
    observedAt: now,
    createdAt: now,
    ...overrides,
  };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  const now = Date.now();
  return {
    id: createUniqueId('review'),
    rinkId: createUniqueId('rink'),
    rinkName: RINK_NAME,
    userId: createUniqueId('user'),
    authorName: USER_NAME,
    stars: 4,
    body: 'Hard, fast ice and friendly staff.',
    visitedOn: null,
    managerReply: null,
    replyAt: null,
    isByManager: false,
    status: 'visible',
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}

import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  type Availability,
  DAY_PARTS,
  type DayPart,
  NO_AVAILABILITY,
} from '@fresh-sheet/domain/free-agency/availability';
import {
  type ContactKind,
  omitDisabledValues,
} from '@fresh-sheet/domain/free-agency/contactMethods';
import { buildListing, type ListingFormValues } from '@fresh-sheet/domain/free-agency/listing';
import type { Position } from '@fresh-sheet/domain/free-agency/position';
import type { Skill } from '@fresh-sheet/domain/free-agency/skill';
import type { Town } from '@fresh-sheet/domain/geo/town';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { getCyclicItem, type Sample } from './sample';

const EVENING: DayPart[] = ['evening'];
const MORNING: DayPart[] = ['morning'];
const ALL_DAY: DayPart[] = [...DAY_PARTS];

const WEEKENDS: Availability = { ...NO_AVAILABILITY, sat: ALL_DAY, sun: ALL_DAY };
const WEEKNIGHTS = { mon: EVENING, tue: EVENING, wed: EVENING, thu: EVENING, fri: EVENING };

// The lists differ in length, so that cycling through them gives varied combinations.
const AVAILABILITIES: Availability[] = [
  { ...NO_AVAILABILITY, tue: EVENING, thu: EVENING },
  { ...NO_AVAILABILITY, ...WEEKNIGHTS },
  { ...NO_AVAILABILITY, mon: MORNING, wed: MORNING, fri: MORNING },
  WEEKENDS,
  { ...WEEKENDS, ...WEEKNIGHTS },
  { ...NO_AVAILABILITY, fri: EVENING, sat: ALL_DAY, sun: MORNING },
];
const POSITION_LISTS: Position[][] = [
  ['forward'],
  ['goalie'],
  ['defense'],
  ['skater'],
  ['forward', 'defense'],
  ['goalie', 'defense'],
  ['forward'],
];
const SKILLS: Skill[] = ['intermediate', 'advanced', 'beginner', 'intermediate', 'elite'];
const CONTACT_KIND_LISTS: ContactKind[][] = [
  ['text', 'note'],
  ['email'],
  ['note'],
  ['call', 'text', 'email', 'note'],
];
const RADII_KM = [25, 50, 25, 10, 100];

function buildFormValues(owner: User, town: Town, index: number): ListingFormValues {
  return {
    positions: getCyclicItem(POSITION_LISTS, index),
    skill: getCyclicItem(SKILLS, index),
    availability: getCyclicItem(AVAILABILITIES, index),
    town,
    radiusKm: getCyclicItem(RADII_KM, index),
    contactMethods: omitDisabledValues({
      kinds: getCyclicItem(CONTACT_KIND_LISTS, index),
      // 555-0100 to 555-0199 are reserved for fiction.
      phone: `+1${town.region === 'ON' ? 416 : 612}5550${100 + index}`,
      email: `${foldText(owner.displayName).replaceAll(' ', '.')}@example.com`,
    }),
    isAdult: true,
  };
}

export async function seedListings(
  { db }: ServerContext,
  sample: Sample,
  now: number,
): Promise<void> {
  const writer = db.bulkWriter();

  function writeListing(owner: User, values: ListingFormValues, ageDays: number): void {
    const listing = { ...buildListing(owner, values), updatedAt: new Date(now - ageDays * DAY_MS) };
    writer.set(db.collection(COLLECTIONS.freeAgents).doc(owner.id), listing);
    writer.set(db.collection(COLLECTIONS.freeAgentContacts).doc(owner.id), values.contactMethods);
  }

  for (const city of ['toronto', 'minneapolis'] as const) {
    for (const [index, member] of sample.members[city].entries()) {
      const homeRink = getCyclicItem(sample.cityRinks[city], index + 6);
      writeListing(member, buildFormValues(member, homeRink, index), 1 + 2 * index);
    }
  }

  const { goalie, skater } = sample.users;
  const goalieValues = buildFormValues(goalie, sample.rinks.unclaimed, 0);
  const availability = { ...WEEKENDS, ...WEEKNIGHTS };
  writeListing(goalie, { ...goalieValues, positions: ['goalie'], availability, radiusKm: 50 }, 3);
  // Old enough to show the renewal reminder.
  const skaterValues = buildFormValues(skater, sample.rinks.outdoor, 3);
  writeListing(skater, { ...skaterValues, positions: ['forward', 'defense'], availability }, 55);

  await writer.close();
}

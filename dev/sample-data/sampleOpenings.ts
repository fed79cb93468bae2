import type { User } from '@fresh-sheet/domain/accounts/user';
import { POSITIONS } from '@fresh-sheet/domain/free-agency/position';
import type { Skill } from '@fresh-sheet/domain/free-agency/skill';
import type { Offer } from '@fresh-sheet/domain/openings/offer';
import type { OpeningDetails } from '@fresh-sheet/domain/openings/openingContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { getCyclicItem, type Sample, type SampleCity } from './sample';

/** The openings that each show one step of the loop. */
export const SAMPLE_OPENING_IDS = {
  /** The captain's next game. It fits the goalie's listing, and two members have offered. */
  goalieNeeded: 'sample-opening-goalie-needed',
  /** The captain's. The skater is confirmed, and the manager, who has no listing, is waiting. */
  partlyFilled: 'sample-opening-partly-filled',
  /** The captain's. The goalie is confirmed and a member is waiting. */
  filled: 'sample-opening-filled',
  /** The captain's. The skater was confirmed. */
  cancelled: 'sample-opening-cancelled',
  /** A member's, with long names. The skater is waiting. */
  longNames: 'sample-opening-long-names',
};

export interface SampleOpening
  extends Pick<OpeningDetails, 'teamName' | 'position' | 'skill' | 'spots' | 'cost' | 'note'> {
  openingId: string;
  poster: User;
  rink: Rink;
  /** Days after the next time that the rink's clock shows `startHour`. */
  dayOffset: number;
  startHour: number;
  offers: { player: User; status: Offer['status'] }[];
  isCancelled?: boolean;
}

const TEAM_NAMES = [
  'Night Shift',
  'Rusty Blades',
  'Pond Crew',
  'Blue Line Bandits',
  'Zamboni Drivers',
  'Grey Wolves',
  'Top Shelf',
  'Slow Motion',
  'Tape to Tape',
];
const SKILL_CYCLE: Skill[] = ['intermediate', 'advanced', 'beginner', 'intermediate', 'elite'];
const COSTS = ['$20', '', 'Free', '$15 at the door', ''];
const NOTES = ['Bring a dark and a light jersey.', '', 'Friendly co-ed game, no contact.'];
const START_HOURS = [20.5, 22, 19, 21.75, 7, 18.25];

function listMemberOpenings({ members, cityRinks }: Sample, city: SampleCity): SampleOpening[] {
  return TEAM_NAMES.map((teamName, index) => ({
    openingId: `sample-opening-${city}-${index}`,
    poster: getCyclicItem(members[city], index + 10),
    rink: getCyclicItem(cityRinks[city], index * 2),
    teamName,
    position: getCyclicItem(POSITIONS, index),
    skill: getCyclicItem(SKILL_CYCLE, index),
    spots: getCyclicItem([2, 1, 1, 3], index),
    cost: getCyclicItem(COSTS, index),
    note: getCyclicItem(NOTES, index),
    dayOffset: index + 1,
    startHour: getCyclicItem(START_HOURS, index),
    offers: [],
  }));
}

function listLoginOpenings({ users, members, rinks }: Sample): SampleOpening[] {
  function buildMemberOffer(
    index: number,
    status: Offer['status'],
  ): SampleOpening['offers'][number] {
    return { player: getCyclicItem(members.toronto, index), status };
  }

  const captainGame = {
    poster: users.captain,
    rink: rinks.managed,
    teamName: 'Harbour Owls',
    position: 'goalie',
    skill: 'intermediate',
    spots: 1,
    cost: 'Free for goalies',
    note: 'Our goalie is out sick. We wear navy. Room 3, be dressed by 9.',
    startHour: 21.25,
  } as const;
  const skaterGame = {
    ...captainGame,
    position: 'skater',
    cost: '$20',
    note: 'We wear navy.',
  } as const;

  return [
    {
      ...captainGame,
      openingId: SAMPLE_OPENING_IDS.goalieNeeded,
      dayOffset: 0,
      offers: [buildMemberOffer(1, 'pending'), buildMemberOffer(8, 'pending')],
    },
    {
      ...skaterGame,
      openingId: SAMPLE_OPENING_IDS.partlyFilled,
      spots: 3,
      dayOffset: 2,
      offers: [
        { player: users.skater, status: 'confirmed' },
        { player: users.manager, status: 'pending' },
      ],
    },
    {
      ...captainGame,
      openingId: SAMPLE_OPENING_IDS.filled,
      rink: rinks.unclaimed,
      dayOffset: 5,
      offers: [{ player: users.goalie, status: 'confirmed' }, buildMemberOffer(5, 'pending')],
    },
    {
      ...skaterGame,
      openingId: SAMPLE_OPENING_IDS.cancelled,
      dayOffset: 9,
      offers: [{ player: users.skater, status: 'confirmed' }],
      isCancelled: true,
    },
    {
      ...captainGame,
      openingId: 'sample-opening-played',
      dayOffset: -7,
      offers: [{ player: users.goalie, status: 'confirmed' }],
    },
    {
      ...skaterGame,
      openingId: 'sample-opening-expired',
      spots: 2,
      dayOffset: -12,
      offers: [{ player: users.skater, status: 'confirmed' }],
    },
    {
      ...skaterGame,
      openingId: SAMPLE_OPENING_IDS.longNames,
      poster: getCyclicItem(members.toronto, 4),
      rink: rinks.longName,
      teamName: 'East End Early Risers Recreational Hockey and Breakfast Club',
      position: 'defense',
      dayOffset: 4,
      startHour: 6.5,
      offers: [{ player: users.skater, status: 'pending' }],
    },
  ];
}

export function listSampleOpenings(sample: Sample): SampleOpening[] {
  return [
    ...listLoginOpenings(sample),
    ...listMemberOpenings(sample, 'toronto'),
    ...listMemberOpenings(sample, 'minneapolis'),
  ];
}

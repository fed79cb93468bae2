import type { User } from '@fresh-sheet/domain/accounts/user';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { TestLoginName } from './testLogins';

/** The rinks that each show one case. All but the last two are in Toronto. */
export const SAMPLE_RINK_IDS = {
  /** Indoor, with every detail and several photos. The manager test login runs it. */
  managed: 'sample-harbourview-arena',
  /** Unclaimed, with photos, and nearest to the preview's Toronto location. */
  outdoor: 'sample-cedar-park-rink',
  roller: 'sample-dockside-roller-court',
  /** Indoor and unclaimed, with a phone number and a website. */
  unclaimed: 'sample-maplegate-arena',
  longName: 'sample-marguerite-beauchamp-lindqvist-memorial-community-ice-centre',
  /** Has only a name and a location, and gets no sample content. */
  sparse: 'sample-birch-lane-rink',
  /** These two share one coordinate. */
  stackedIndoor: 'sample-twin-pines-arena',
  stackedOutdoor: 'sample-twin-pines-skating-trail',
  minneapolisIndoor: 'sample-north-star-ice-center',
  minneapolisOutdoor: 'sample-mill-city-commons-rink',
};

/** The second has no schedule, photos or visits, so it shows the dashboard of a new manager. */
export const MANAGED_RINK_IDS = [SAMPLE_RINK_IDS.managed, SAMPLE_RINK_IDS.stackedOutdoor];

export type SampleCity = 'toronto' | 'minneapolis';

/** The rinks and accounts to which each area attaches its own sample documents. */
export interface Sample {
  users: Record<TestLoginName, User>;
  /** 24 accounts per city, without the test logins. */
  members: Record<SampleCity, User[]>;
  rinks: Record<keyof typeof SAMPLE_RINK_IDS, Rink>;
  /** About 30 rinks per city, nearest to its center first: those of `rinks` too, but `sparse`. */
  cityRinks: Record<SampleCity, Rink[]>;
  /** About 1,500 plain rinks in other towns, largest town first. */
  townRinks: Rink[];
}

/** Returns `items[index]`, starting again from the first item when `index` is past the end. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

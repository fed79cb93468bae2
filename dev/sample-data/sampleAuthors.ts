import type { User } from '@fresh-sheet/domain/accounts/user';
import { getCyclicItem, type Sample, type SampleCity } from './sample';

/** Leaves out the last member, whose sample referral is pending because they have not posted. */
export function getSampleAuthor(sample: Sample, city: SampleCity, index: number): User {
  return getCyclicItem(sample.members[city].slice(0, -1), index);
}

import { buildReview } from '../../../../tests/support/builders';
import { buildReviewSnapshot } from '../buildSnapshots';
import type { Flag } from '../flag';
import { groupFlags } from '../flagGroups';

function buildFlag(targetKey: string, index: number): Flag {
  return {
    id: `flag-${index}`,
    targetKey,
    content: buildReviewSnapshot(buildReview()),
    reporterId: null,
    reason: 'spam',
    details: null,
    createdAt: index,
  };
}

it('lists each target once: the most flagged first, then in the given order', () => {
  const groups = groupFlags(['a', 'b', 'c', 'c'].map(buildFlag));

  expect(groups.map(({ targetKey }) => targetKey)).toEqual(['c', 'a', 'b']);
});

import { DAY_MS } from '../../time/durations';
import { listQualifyingBadgeCodes, type UserBadge } from '../badge';
import { findBadgeToCelebrate, listBadgeProgress } from '../badgeProgress';
import { parseReferralCode } from '../referral';

const NO_COUNTS = { reportCount: 0, reviewCount: 0, rewardedReferralCount: 0 };
const EARNED_AT = Date.parse('2027-01-08T12:00:00Z');
const FIRST_REPORT: UserBadge = {
  id: 'u1_first_report',
  userId: 'u1',
  code: 'first_report',
  earnedAt: EARNED_AT,
};

describe('listQualifyingBadgeCodes', () => {
  it.each([
    [{ reportCount: 1 }, ['first_report']],
    [{ reportCount: 9 }, ['first_report']],
    [{ reportCount: 10 }, ['first_report', 'ice_scout']],
    [{ reviewCount: 4 }, []],
    [{ reviewCount: 5 }, ['reviewer']],
    [{ rewardedReferralCount: 2 }, []],
    [{ rewardedReferralCount: 3 }, ['recruiter']],
  ])('maps %j to %j', (counts, expectedCodes) => {
    expect(listQualifyingBadgeCodes({ ...NO_COUNTS, ...counts })).toEqual(expectedCodes);
  });
});

describe('listBadgeProgress', () => {
  it('reports the count toward an unearned badge', () => {
    expect(listBadgeProgress({ ...NO_COUNTS, reviewCount: 2 }, [])).toContainEqual({
      code: 'reviewer',
      completedCount: 2,
      requiredCount: 5,
      isEarned: false,
      earnedAt: null,
    });
  });

  it('keeps a badge complete after its count falls', () => {
    const [progress] = listBadgeProgress(NO_COUNTS, [FIRST_REPORT]);

    expect(progress).toMatchObject({ code: 'first_report', completedCount: 1, isEarned: true });
  });
});

describe('findBadgeToCelebrate', () => {
  it('returns a badge earned while the app was closed', () => {
    expect(findBadgeToCelebrate([FIRST_REPORT], 0, EARNED_AT + 2 * DAY_MS)).toBe(FIRST_REPORT);
  });

  it('skips a badge that was already celebrated', () => {
    expect(findBadgeToCelebrate([FIRST_REPORT], EARNED_AT, EARNED_AT)).toBeNull();
  });

  it('skips a badge earned more than a week ago', () => {
    expect(findBadgeToCelebrate([FIRST_REPORT], 0, EARNED_AT + 8 * DAY_MS)).toBeNull();
  });
});

describe('parseReferralCode', () => {
  it.each([
    [' k7m4qx ', 'K7M4QX'],
    ['K7M4', null],
    ['', null],
    [undefined, null],
  ])('parses %j as %j', (text, expectedCode) => {
    expect(parseReferralCode(text)).toBe(expectedCode);
  });
});

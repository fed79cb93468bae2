import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import { getConditionLevel } from '../condition';
import { getRatingHistory } from '../dailyRatings';
import { getReportFreshness } from '../freshness';
import { reportFormSchema } from '../reportContracts';
import { getCooldownRefusal } from '../reportCooldown';

const NOW = Date.parse('2027-01-09T03:00:00Z');

describe('getReportFreshness', () => {
  it.each([
    [6 * HOUR_MS - 1, 'fresh'],
    [6 * HOUR_MS, 'aging'],
    [24 * HOUR_MS - 1, 'aging'],
    [24 * HOUR_MS, 'stale'],
  ])('classifies an age of %d ms as %s', (ageMs, expected) => {
    expect(getReportFreshness(NOW - ageMs, NOW)).toBe(expected);
  });
});

describe('getConditionLevel', () => {
  it('is poor for a closed rink whatever its rating', () => {
    expect(getConditionLevel({ rating: 5, isClosed: true })).toBe('poor');
  });
});

describe('getCooldownRefusal', () => {
  it('gives the time left after an earlier report', () => {
    expect(getCooldownRefusal(NOW, [NOW - 10 * MINUTE_MS], NOW)).toEqual({
      errorCode: 'report_cooldown',
      retryAfterSeconds: 1200,
    });
  });

  it('allows a report exactly 30 minutes after another', () => {
    expect(getCooldownRefusal(NOW, [NOW - 30 * MINUTE_MS], NOW)).toBeNull();
  });

  it('gives no wait for a conflict whose cooldown has already ended', () => {
    expect(getCooldownRefusal(NOW, [NOW + 10 * MINUTE_MS], NOW + HOUR_MS)).toEqual({
      errorCode: 'report_cooldown_elapsed',
    });
  });
});

describe('getRatingHistory', () => {
  it("aligns stored days with the seven that end on the rink's current date", () => {
    const storedRatings = [
      { date: '2027-01-01', reportCount: 9, averageRating: 1 },
      { date: '2027-01-07', reportCount: 2, averageRating: 4.5 },
    ];

    const history = getRatingHistory(storedRatings, NOW, 'America/Toronto');

    expect(history.map((day) => day.reportCount)).toEqual([0, 0, 0, 0, 0, 2, 0]);
  });
});

describe('reportFormSchema', () => {
  it.each([
    ['🏒', 280, true],
    ['🏒', 281, false],
    ['e\u0301', 280, true],
    ['e\u0301', 281, false],
  ])('judges a note of "%s" repeated %d times valid: %s', (character, count, expected) => {
    const values = { rating: 3, subStatus: [], note: character.repeat(count) };

    expect(reportFormSchema.safeParse(values).success).toBe(expected);
  });

  it('rejects a photo over 5 MB', () => {
    const photoBase64 = Buffer.alloc(5 * 1024 * 1024 + 3).toString('base64');

    const result = reportFormSchema.safeParse({ rating: 3, subStatus: [], photoBase64 });

    expect(result.error?.issues).toMatchObject([{ message: 'Choose a photo under 5 MB.' }]);
  });
});

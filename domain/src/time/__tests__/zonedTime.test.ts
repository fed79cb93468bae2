import { getInstant, getZonedTime, timeZoneSchema } from '../zonedTime';

describe('getInstant', () => {
  it.each([
    ['America/Vancouver', '2027-01-16T20:00:00Z'],
    ['America/Edmonton', '2027-01-16T19:00:00Z'],
    ['America/Inuvik', '2027-01-16T19:00:00Z'],
    ['America/Winnipeg', '2027-01-16T18:00:00Z'],
    ['America/St_Johns', '2027-01-16T16:30:00Z'],
  ])('resolves 13:00 in %s with the bundled rules', (timeZone, expected) => {
    expect(getInstant('2027-01-16', 13 * 60, timeZone)).toBe(Date.parse(expected));
  });

  it('moves a time that the spring clock change skips forward', () => {
    expect(getInstant('2027-03-14', 150, 'America/Toronto')).toBe(Date.parse('2027-03-14T07:30Z'));
  });

  it('resolves a time that the fall clock change repeats to its first occurrence', () => {
    expect(getInstant('2027-11-07', 90, 'America/Toronto')).toBe(Date.parse('2027-11-07T05:30Z'));
  });

  it('names an unknown zone in its error', () => {
    expect(() => getInstant('2027-01-16', 0, 'America/Nowhere')).toThrow('"America/Nowhere"');
  });
});

describe('getZonedTime', () => {
  it('returns the local date when it differs from the UTC date', () => {
    expect(getZonedTime(Date.parse('2027-01-12T07:00Z'), 'America/Los_Angeles')).toEqual({
      date: '2027-01-11',
      weekday: 'mon',
      minuteOfDay: 1380,
    });
  });
});

describe('timeZoneSchema', () => {
  it('accepts an IANA zone', () => {
    expect(timeZoneSchema.safeParse('America/Indiana/Indianapolis').success).toBe(true);
  });

  it.each(['America/Nowhere', 'Constructor', '__proto__', ''])('rejects "%s"', (timeZone) => {
    expect(timeZoneSchema.safeParse(timeZone).success).toBe(false);
  });
});

import { buildWeeklyHours } from '../../../../tests/support/directoryBuilders';
import { weeklyHoursSchema } from '../hours';
import { formatDayHours } from '../hoursFormat';

describe('weeklyHoursSchema', () => {
  it.each([
    ['closes after midnight', { openMinute: 1080, closeMinute: 1500 }],
    ['lasts exactly 24 hours', { openMinute: 0, closeMinute: 1440 }],
  ])('accepts an interval that %s', (_description, interval) => {
    expect(weeklyHoursSchema.safeParse(buildWeeklyHours({ fri: [interval] })).success).toBe(true);
  });

  it.each([
    ['is empty', { openMinute: 540, closeMinute: 540 }],
    ['closes before it opens', { openMinute: 1080, closeMinute: 60 }],
    ['lasts over 24 hours', { openMinute: 0, closeMinute: 1441 }],
    ['opens on the next day', { openMinute: 1440, closeMinute: 1500 }],
  ])('rejects an interval that %s', (_description, interval) => {
    expect(weeklyHoursSchema.safeParse(buildWeeklyHours({ fri: [interval] })).success).toBe(false);
  });

  it('rejects a week with a missing day', () => {
    expect(weeklyHoursSchema.safeParse({ mon: [] }).success).toBe(false);
  });
});

describe('formatDayHours', () => {
  it('lists intervals earliest first', () => {
    const lines = formatDayHours([
      { openMinute: 1020, closeMinute: 1290 },
      { openMinute: 540, closeMinute: 720 },
    ]);

    expect(lines).toEqual(['9:00 AM – 12:00 PM', '5:00 PM – 9:30 PM']);
  });

  it('wraps a closing time after midnight', () => {
    expect(formatDayHours([{ openMinute: 1080, closeMinute: 1500 }])).toEqual([
      '6:00 PM – 1:00 AM',
    ]);
  });

  it('formats a whole day as "Open 24 hours"', () => {
    expect(formatDayHours([{ openMinute: 0, closeMinute: 1440 }])).toEqual(['Open 24 hours']);
  });

  it('formats a day with no intervals as "Closed"', () => {
    expect(formatDayHours([])).toEqual(['Closed']);
  });
});

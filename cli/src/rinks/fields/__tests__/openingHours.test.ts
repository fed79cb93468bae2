import { parseOpeningHours } from '../openingHours';

it('reads several intervals in a day', () => {
  expect(parseOpeningHours('Mo 10:00-12:00,14:00-16:30').hours?.mon).toEqual([
    { openMinute: 600, closeMinute: 720 },
    { openMinute: 840, closeMinute: 990 },
  ]);
});

it('keeps an interval that runs past midnight on its opening day', () => {
  expect(parseOpeningHours('Su 19:00-01:00').hours).toMatchObject({
    sun: [{ openMinute: 1140, closeMinute: 1500 }],
    mon: [],
  });
});

it('reads "24/7" as whole days', () => {
  expect(parseOpeningHours('24/7').hours?.wed).toEqual([{ openMinute: 0, closeMinute: 1440 }]);
});

it.each(['Mon-Fri 9am-5pm', 'Mo-Fr 09:00-17:00; PH off'])('reads "%s"', (text) => {
  expect(parseOpeningHours(text).hours?.fri).toEqual([{ openMinute: 540, closeMinute: 1020 }]);
});

it('adds no note to hours that repeat every week', () => {
  expect(parseOpeningHours('Mo-Fr 09:00-17:00').hoursNote).toBeNull();
});

it.each(['Mon-Fri 9-5', 'Sat 1-3pm', 'Call us after 5pm'])('keeps "%s" only as a note', (text) => {
  expect(parseOpeningHours(text)).toEqual({ hours: null, hoursNote: text });
});

it.each([
  ['Nov-Mar Mo-Fr 08:00-22:00; Su off', 'Nov-Mar Mon-Fri 8:00 AM–10:00 PM; Sun closed'],
  ['sunrise-22:00', 'sunrise–10:00 PM'],
  ['We open when the lake freezes', 'We open when the lake freezes'],
])('words "%s" as the note "%s"', (text, hoursNote) => {
  expect(parseOpeningHours(text)).toEqual({ hours: null, hoursNote });
});

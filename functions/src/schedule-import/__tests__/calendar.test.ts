import { expandSessions } from '@fresh-sheet/domain/schedules/expandSessions';
import fc from 'fast-check';
import { buildSession } from '../../../../tests/support/sessionBuilders';
import { InputFileError } from '../../tables/inputFileError';
import type { ScheduleFile } from '../fileSession';
import { readTestFile } from './readTestFile';

const TUESDAY = [
  'UID:series',
  'SUMMARY:Stick Time',
  'DTSTART;TZID=America/Toronto:20270309T190000',
  'DURATION:PT1H',
];

function readEvents(events: string[][], timeZone = 'America/Toronto'): Promise<ScheduleFile> {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  const text = ['BEGIN:VCALENDAR', ...eventLines, 'END:VCALENDAR'].join('\r\n');
  return readTestFile(text, { fileName: 'rink.ics', getTimeZone: () => timeZone });
}

/** Returns the UTC starts, as "MM-DDTHH:mm", of the occurrences that are not cancelled. */
async function listStarts(events: string[][], timeZone = 'America/Toronto'): Promise<string[]> {
  const file = await readEvents(events, timeZone);
  const sessions = file.sessions.map(({ details, exceptions }) =>
    buildSession({ ...details, exceptions }),
  );
  return expandSessions(sessions, timeZone, { fromDate: '2027-01-08', toDate: '2027-03-31' })
    .filter(({ isCancelled }) => !isCancelled)
    .map(({ startsAt }) => new Date(startsAt).toISOString().slice(5, 16));
}

it.each([
  'DTSTART;TZID=America/Vancouver:20270116T130000',
  'DTSTART:20270116T130000',
  'DTSTART:20270116T200000Z',
  'DTSTART;TZID="Eastern Standard Time":20270116T150000',
  'DTSTART;TZID=Customized Time Zone:20270116T130000',
])('reads %s as 20:00Z for a Vancouver rink', async (start) => {
  expect(
    await listStarts([['SUMMARY:Public Skate', start, 'DURATION:PT1H']], 'America/Vancouver'),
  ).toEqual(['01-16T20:00']);
});

it.each([
  ['FREQ=WEEKLY;COUNT=2', ['03-10T00:00', '03-16T23:00']],
  ['FREQ=WEEKLY;BYDAY=MO,TU;COUNT=3', ['03-10T00:00', '03-15T23:00', '03-16T23:00']],
  ['FREQ=WEEKLY;UNTIL=20270316T230000Z', ['03-10T00:00', '03-16T23:00']],
  ['FREQ=WEEKLY;UNTIL=20270316T225959Z', ['03-10T00:00']],
  ['FREQ=WEEKLY;UNTIL=20270316', ['03-10T00:00', '03-16T23:00']],
  ['FREQ=WEEKLY;INTERVAL=2', ['03-10T00:00', '03-23T23:00']],
  ['FREQ=DAILY;COUNT=2', ['03-10T00:00', '03-11T00:00']],
  ['FREQ=MONTHLY;BYDAY=2TU,-1TU', ['03-10T00:00', '03-30T23:00']],
])('expands %s', async (rule, expectedStarts) => {
  expect(await listStarts([[...TUESDAY, `RRULE:${rule}`]])).toEqual(expectedStarts);
});

it('keeps an endless weekly rule as one session', async () => {
  const { sessions } = await readEvents([[...TUESDAY, 'RRULE:FREQ=WEEKLY']]);

  expect(sessions).toMatchObject([
    { details: { repeatWeekly: true, weekdays: ['tue'], endDate: null } },
  ]);
});

it('keeps a rule in UTC at its UTC time across a clock change', async () => {
  const event = [
    'SUMMARY:Shinny',
    'DTSTART:20270310T000000Z',
    'DURATION:PT1H',
    'RRULE:FREQ=WEEKLY;BYDAY=WE;COUNT=2',
  ];

  expect(await listStarts([event])).toEqual(['03-10T00:00', '03-17T00:00']);
});

describe('one date of a series', () => {
  const series = [...TUESDAY, 'RRULE:FREQ=WEEKLY;COUNT=2'];
  const override = [
    'UID:series',
    'SUMMARY:Stick Time',
    'RECURRENCE-ID:20270310T000000Z',
    'DTSTART:20270311T150000Z',
    'DURATION:PT1H',
  ];

  it.each([
    'EXDATE;TZID=America/Toronto:20270309T190000',
    'EXDATE:20270310T000000Z',
    'EXDATE:20270309T190000',
    'EXDATE;VALUE=DATE:20270309',
  ])('is left out by %s', async (exdate) => {
    expect(await listStarts([[...series, exdate]])).toEqual(['03-16T23:00']);
  });

  it('is moved by a RECURRENCE-ID that precedes the series', async () => {
    expect(await listStarts([override, series])).toEqual(['03-11T15:00', '03-16T23:00']);
  });

  it('is left out by a cancelled RECURRENCE-ID', async () => {
    expect(await listStarts([series, [...override, 'STATUS:CANCELLED']])).toEqual(['03-16T23:00']);
  });
});

it('leaves out an event whose title says that it is cancelled', async () => {
  const event = ['SUMMARY:CANCELLED: Shinny', 'DTSTART:20270116T200000Z', 'DURATION:PT1H'];

  expect(await listStarts([event])).toEqual([]);
});

it.each([
  [['DTSTART;VALUE=DATE:20270116'], 'It is an all-day event, with no start time.'],
  [['DTSTART;TZID=Mars/Olympus:20270116T130000'], 'Its time zone "Mars/Olympus" is not known.'],
  [['DTSTART:20270116T130000Z'], 'A session lasts at least 5 minutes.'],
  [
    ['DTSTART:20270116T130000Z', 'DURATION:PT1H', 'RRULE:FREQ=SECONDLY'],
    'Its repeat rule is not valid, or repeats more than once a day.',
  ],
])('skips an event with %j and reports its line', async (lines, reason) => {
  const { skippedRows } = await readEvents([TUESDAY, ['SUMMARY:Other', ...lines]]);

  expect(skippedRows).toEqual([{ rowNumber: 8, reason }]);
});

it('reports the title of an unreadable event', async () => {
  const { unreadableRows } = await readEvents([TUESDAY, ['SUMMARY:Gala', 'RDATE:20270116']]);

  expect(unreadableRows).toEqual([{ title: 'Gala', rinkName: null }]);
});

it('refuses a truncated file, whose missing events would be removed', async () => {
  const text = ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...TUESDAY, 'END:VEVENT'].join('\n');

  await expect(readTestFile(text, { fileName: 'rink.ics' })).rejects.toThrow(
    'This calendar file is incomplete.',
  );
});

it('rejects a corrupted event only with an InputFileError', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const text = [
    'SUMMARY:Shinny',
    'DTSTART;TZID=America/Toronto:20270309T190000',
    'DTEND:20270310T010000Z',
    'RRULE:FREQ=WEEKLY;INTERVAL=1;COUNT=9;BYDAY=TU',
  ].join('\n');

  const property = fc.asyncProperty(
    fc.nat(text.length),
    fc.nat(12),
    fc.stringMatching(/^[\dA-Z;:=,\n-]{0,3}$/),
    async (index, deletedCount, insertion) => {
      const corruptedText = text.slice(0, index) + insertion + text.slice(index + deletedCount);
      await readEvents([[corruptedText]]).catch((error) =>
        expect(error).toBeInstanceOf(InputFileError),
      );
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 300 });
});

import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import { buildRink } from '../../../../tests/support/builders';
import { buildSession } from '../../../../tests/support/sessionBuilders';
import { buildCalendarFeed } from '../buildCalendarFeed';

const NOW = Date.parse('2027-01-08T12:00Z');

function listFeedLines(session: Partial<Session>, rinkOverrides: Partial<Rink> = {}): string[] {
  const rink = buildRink({ id: 'rink-1', ...rinkOverrides });
  const schedule = { rinkId: rink.id, sessions: [buildSession(session)], updatedAt: NOW };
  return buildCalendarFeed({ rink, schedule, sessionTypes: [], now: NOW }).split('\r\n');
}

it('writes times in UTC by the bundled zone rules', () => {
  expect(listFeedLines({}, { timeZone: 'America/Vancouver' })).toContain(
    'DTSTART:20270116T200000Z',
  );
});

it('identifies an event by session and date, so that a new time updates it', () => {
  expect(listFeedLines({ id: 'skate' })).toContain('UID:rink-1_skate_2027-01-16@freshsheet');
});

it('marks a cancelled session in its status and its title', () => {
  expect(listFeedLines({ cancelled: true })).toEqual(
    expect.arrayContaining(['STATUS:CANCELLED', 'SUMMARY:Cancelled: Open skate']),
  );
});

it('keeps line breaks in names from adding properties', () => {
  const text = 'Skate\r\nURL:https://example.com';

  expect(listFeedLines({ title: text }, { name: text })).not.toContainEqual(
    expect.stringMatching(/^URL:/),
  );
});

it('keeps markup in notes from being rendered', () => {
  expect(listFeedLines({ priceNote: '<b>Free</b>' })).toContain('DESCRIPTION:‹b›Free‹/b›');
});

import type { Session } from '@fresh-sheet/domain/schedules/session';
import { buildCancellation, buildSession } from '../../../../tests/support/sessionBuilders';
import { type ImportOptions, planImport } from '../planImport';
import { readTestFile } from './readTestFile';

const HEADER = 'Title,Day,Start,End,Status';
const SHINNY = 'Shinny,Tue,19:00,20:00';
const SKATE = 'Open skate,2027-01-16,13:00,14:00';
const STATE = {
  rink: { id: 'rink-1', timeZone: 'America/Toronto' },
  now: Date.parse('2027-01-08T12:00-05:00'),
};

async function importRows(sessions: Session[], rows: string[], options?: ImportOptions) {
  return planImport(
    { ...STATE, sessions },
    await readTestFile([HEADER, ...rows].join('\n')),
    options,
  );
}

it('changes nothing when the same file is read on a later day', async () => {
  const { sessions } = await importRows([], [SHINNY, SKATE]);
  const range = { fromDate: '2027-01-10', toDate: '2027-04-02' };
  const laterFile = await readTestFile([HEADER, SHINNY, SKATE].join('\n'), { range });

  expect(planImport({ ...STATE, sessions }, laterFile).sessions).toEqual(sessions);
});

it('reports what was added, changed, removed and already over', async () => {
  const { sessions } = await importRows([], [SHINNY, SKATE]);

  const { report } = await importRows(sessions, [
    'Shinny,Tue,19:30,20:30',
    'Stick Time,Wed,07:00,08:00',
    'Gala,2027-01-01,19:00,21:00',
  ]);

  expect(report).toMatchObject({
    added: [{ title: 'Stick Time' }],
    changed: [{ before: { startMinute: 1140 }, after: { startMinute: 1170 } }],
    removed: [{ title: 'Open skate' }],
    endedCount: 1,
  });
});

it('lists removed sessions in order of their start', async () => {
  const { sessions } = await importRows([], ['Gala,2027-01-20,19:00,21:00', SKATE]);

  const { report } = await importRows(sessions, [SHINNY]);

  expect(report.removed).toMatchObject([{ title: 'Open skate' }, { title: 'Gala' }]);
});

it('never removes a session that the manager added', async () => {
  const { report } = await importRows([buildSession()], [SHINNY]);

  expect(report.removed).toEqual([]);
});

it('does not duplicate a session that the manager added', async () => {
  const { sessions } = await importRows([buildSession({ id: 'manual' })], [SKATE]);

  expect(sessions).toMatchObject([{ id: 'manual' }]);
});

it.each<[string, string, ImportOptions]>([
  ['shouldKeepAbsent is set', SKATE, { shouldKeepAbsent: true }],
  ['the file is wholly in the past', 'Gala,2027-01-01,19:00,21:00', {}],
])('keeps absent sessions when %s', async (_, row, options) => {
  const { sessions } = await importRows([], [SHINNY]);

  expect((await importRows(sessions, [row], options)).report.removed).toEqual([]);
});

it('keeps the session of a row that became unreadable', async () => {
  const { sessions } = await importRows([], [SHINNY, SKATE]);

  const { report } = await importRows(sessions, ['Shinny,Tue,19:0O,20:00', SKATE]);

  expect(report).toMatchObject({ removed: [], skippedRows: [{ rowNumber: 2 }] });
});

it('removes an absent session although a row with another title is unreadable', async () => {
  const { sessions } = await importRows([], [SHINNY, SKATE]);

  const { report } = await importRows(sessions, ['Gala,Fri,19:0O,20:00', SKATE]);

  expect(report.removed).toMatchObject([{ title: 'Shinny' }]);
});

it('removes a series that the file cancels', async () => {
  const { sessions } = await importRows([], [SHINNY, SKATE]);

  const { report } = await importRows(sessions, [`${SHINNY},Cancelled`, SKATE]);

  expect(report.removed).toMatchObject([{ title: 'Shinny' }]);
});

it("keeps the manager's cancellation when the file moves the series", async () => {
  const exceptions = { '2027-01-19': buildCancellation('Tournament') };
  const imported = await importRows([], [SHINNY]);
  const editedSessions = imported.sessions.map((session) => ({ ...session, exceptions }));

  const { sessions } = await importRows(editedSessions, ['Shinny,Tue,19:30,20:30']);

  expect(sessions).toMatchObject([{ startMinute: 1170, exceptions }]);
});

it('announces a date that the file cancels', async () => {
  const { sessions } = await importRows([], [SKATE]);

  expect((await importRows(sessions, [`${SKATE},Cancelled`])).announcement).toEqual({
    summary: 'The schedule was updated: 1 session cancelled.',
    isCancellation: true,
    date: null,
  });
});

it('restores a date that the file no longer cancels', async () => {
  const { sessions } = await importRows([], [`${SKATE},Cancelled`]);

  expect((await importRows(sessions, [SKATE])).sessions[0]?.exceptions).toEqual({});
});

it('remembers a corrected type in later imports', async () => {
  const typeCorrections = [{ title: 'Edge Work', type: 'lessons' as const }];
  const first = await importRows([], ['Edge Work,Mon,07:00,08:00'], { typeCorrections });

  const { sessions } = await importRows(first.sessions, [
    'Edge Work,Mon,07:00,08:00',
    'Edge Work,Fri,07:00,08:00',
  ]);

  expect(sessions).toMatchObject([{ type: 'lessons' }, { type: 'lessons' }]);
});

describe('the session limit', () => {
  function buildRows(rowCount: number): string[] {
    return Array.from(
      { length: rowCount },
      (_, index) => `Leisure Skate: Child with Caregiver (Unsupervised) ${index},Tue,19:00,20:00`,
    );
  }

  it('admits 1,000 current sessions', async () => {
    expect((await importRows([], buildRows(1000))).sessions).toHaveLength(1000);
  });

  it('refuses 1,001', async () => {
    await expect(importRows([], buildRows(1001))).rejects.toMatchObject({
      details: { errorCode: 'too_many_sessions' },
    });
  });
});

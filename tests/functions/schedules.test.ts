import { buildCalendarFeedUrls } from '@fresh-sheet/domain/schedules/calendarFeedUrls';
import {
  cancelSessionContract,
  deleteSessionContract,
  saveSessionContract,
} from '@fresh-sheet/domain/schedules/scheduleContracts';
import {
  commitScheduleImportContract,
  previewScheduleImportContract,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { deleteScheduleData } from '@fresh-sheet/functions/schedules/deleteScheduleData';
import type { DocumentData } from 'firebase-admin/firestore';
import { findData, readData } from '../support/adminClient';
import { FUNCTIONS_BASE_URL } from '../support/emulatorAddresses';
import { createTestContext } from '../support/serverContext';
import { buildSession, buildSessionDetails } from '../support/sessionBuilders';
import { createSignedInClient } from '../support/testClients';
import { createTestRink } from '../support/testRinks';
import { createTestSchedule, readSchedule } from '../support/testSchedules';
import { createTestManager } from '../support/testUsers';

const DETAILS = buildSessionDetails({
  type: 'stick_and_puck',
  title: 'Stick & puck',
  startMinute: 19 * 60,
  repeatWeekly: true,
  weekdays: ['tue'],
});

async function createManagedRink() {
  const { id: rinkId } = await createTestRink();
  const client = await createSignedInClient(await createTestManager(rinkId));
  const target = { rinkId, sessionId: 'tuesdays' };
  return {
    rinkId,
    client,
    target,
    saveSession: () => client.call(saveSessionContract, { ...target, details: DETAILS }),
  };
}

function readChanges(rinkId: string): Promise<DocumentData[]> {
  return findData('scheduleChanges', 'rinkId', rinkId);
}

function buildUpload(rinkId: string, rows: string[]) {
  const text = ['Title,Day,Start,End', ...rows].join('\n');
  return { rinkId, fileName: 'season.csv', fileBase64: Buffer.from(text).toString('base64') };
}

function buildRows(rowCount: number): string[] {
  return Array.from({ length: rowCount }, (_, index) => `Shinny group ${index},Tue,19:00,20:00`);
}

describe('a session that is saved twice', () => {
  let managedRink: Awaited<ReturnType<typeof createManagedRink>>;

  beforeAll(async () => {
    managedRink = await createManagedRink();
    await managedRink.saveSession();
    await managedRink.saveSession();
  });

  it('is in the schedule once', async () => {
    expect(await readSchedule(managedRink.rinkId)).toMatchObject({ sessions: [DETAILS] });
  });

  it('sets hasSchedule', async () => {
    expect(await readData('rinks', managedRink.rinkId)).toMatchObject({ hasSchedule: true });
  });

  it('is announced once', async () => {
    expect(await readChanges(managedRink.rinkId)).toMatchObject([
      {
        rinkName: 'Cedar Park Rink',
        actorId: managedRink.client.user.id,
        summary: 'Stick & puck (Tuesdays, 7:00 – 8:00 PM) was added.',
        sessionTypes: ['stick_and_puck'],
        isCancellation: false,
      },
    ]);
  });

  it("is untouched by another rink's session with the same id", async () => {
    const otherRink = await createManagedRink();

    await otherRink.saveSession();
    await otherRink.client.call(deleteSessionContract, otherRink.target);

    expect(await readData('sessions', `${managedRink.rinkId}_tuesdays`)).toMatchObject(DETAILS);
  });
});

it('cancels a series with its reason', async () => {
  const { rinkId, client, target, saveSession } = await createManagedRink();
  await saveSession();

  await client.call(cancelSessionContract, { ...target, reason: 'Roof repair' });

  expect(await readSchedule(rinkId)).toMatchObject({
    sessions: [{ cancelled: true, cancellationReason: 'Roof repair' }],
  });
});

it('clears hasSchedule when the last session is deleted', async () => {
  const { rinkId, client, target, saveSession } = await createManagedRink();
  await saveSession();

  await client.call(deleteSessionContract, target);

  expect(await readData('rinks', rinkId)).toMatchObject({ hasSchedule: false });
});

it("removes a deleted manager's uid from the outbox", async () => {
  const { rinkId, client, saveSession } = await createManagedRink();
  await saveSession();

  await deleteScheduleData(createTestContext(), client.user.id);

  expect(await readChanges(rinkId)).toMatchObject([{ actorId: null }]);
});

describe('import', () => {
  it('previews without writing', async () => {
    const { rinkId, client } = await createManagedRink();

    const report = await client.call(
      previewScheduleImportContract,
      buildUpload(rinkId, buildRows(2)),
    );

    expect(report.added).toHaveLength(2);
    expect(await readSchedule(rinkId)).toBeNull();
  });

  it('announces 60 sessions once, even when they are imported twice', async () => {
    const { rinkId, client } = await createManagedRink();

    await client.call(commitScheduleImportContract, buildUpload(rinkId, buildRows(60)));
    await client.call(commitScheduleImportContract, buildUpload(rinkId, buildRows(60)));

    expect(await readChanges(rinkId)).toMatchObject([
      { summary: 'The schedule was updated: 60 sessions added.' },
    ]);
  });

  it.each([
    ['too_many_sessions', buildRows(1001)],
    ['import_date_order_required', ['Shinny,03/04/2090,19:00,20:00']],
    ['import_file_unreadable', ['Shinny,someday,19:00,20:00']],
  ])('refuses with %s and writes nothing', async (errorCode, rows) => {
    const { rinkId, client } = await createManagedRink();

    const commit = client.call(commitScheduleImportContract, buildUpload(rinkId, rows));

    await expect(commit).rejects.toMatchObject({ details: { errorCode } });
    expect(await readSchedule(rinkId)).toBeNull();
  });
});

describe('calendar feed', () => {
  it('serves only the requested types', async () => {
    const rink = await createTestRink();
    await createTestSchedule(rink.id, [
      buildSession(DETAILS),
      buildSession({ repeatWeekly: true, weekdays: ['sat'] }),
    ]);

    const response = await fetch(
      buildCalendarFeedUrls(FUNCTIONS_BASE_URL, rink.id, ['open_skate']).feed,
    );

    expect(new Set((await response.text()).match(/^SUMMARY:.*/gm))).toEqual(
      new Set(['SUMMARY:Open skate']),
    );
  });

  it('answers 404 for a hidden rink', async () => {
    const rink = await createTestRink({ status: 'hidden' });

    expect((await fetch(`${FUNCTIONS_BASE_URL}/calendar/${rink.id}.ics`)).status).toBe(404);
  });

  it('answers 400 for an unknown type', async () => {
    expect((await fetch(`${FUNCTIONS_BASE_URL}/calendar/rink-1.ics?types=curling`)).status).toBe(
      400,
    );
  });
});

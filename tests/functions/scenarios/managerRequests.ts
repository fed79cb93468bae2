import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildImportTemplate } from '@fresh-sheet/domain/schedules/importTemplate';
import { buildReview, createUniqueId } from '../../support/builders';
import { buildSessionDetails } from '../../support/sessionBuilders';
import { TEST_JPEG_BASE64 } from '../../support/testFiles';
import type { CallableScenario, RequestFactories } from './callableScenario';
import { CALLER_LOCATION } from './callableScenario';

/** A Tuesday. */
const SESSION_DATE = '2090-01-03';
const REASON = 'Compressor repair';
const OPEN_DAY = [{ openMinute: 540, closeMinute: 1260 }];

export const RINK_EDIT = {
  name: 'Renamed Arena',
  address: '14 Cedar Street',
  city: 'Toronto',
  location: CALLER_LOCATION,
  timeZone: 'America/Toronto',
  amenities: ['lights'],
  hours: { mon: OPEN_DAY, tue: [], wed: [], thu: [], fri: [], sat: [], sun: [] },
  hoursNote: 'Winter only',
  phone: '416 555 0123',
  website: 'arena.example.com',
};

function buildSessionRequest({ caller }: CallableScenario): object {
  const details = buildSessionDetails({
    date: SESSION_DATE,
    repeatWeekly: true,
    weekdays: ['tue'],
  });
  return { rinkId: caller.rink.id, sessionId: 'tuesdays', details, reason: REASON };
}

/** Returns the fields that identify one date of a stored weekly session. */
async function storeOccurrence(scenario: CallableScenario): Promise<object> {
  const { server, caller } = scenario;
  await server.call(caller, 'saveSession', buildSessionRequest(scenario));
  return { rinkId: caller.rink.id, sessionId: 'tuesdays', date: SESSION_DATE };
}

async function storeRinkPhoto({ server, caller }: CallableScenario): Promise<object> {
  const photoUrl = `photo/${createUniqueId('photo')}`;
  const rinks = server.context.db.collection(COLLECTIONS.rinks);
  await rinks.doc(caller.rink.id).update({ photoUrls: [photoUrl] });
  return { rinkId: caller.rink.id, photoUrl };
}

/** Stores the peer's review of the caller's rink. */
async function storePeerReview({
  server,
  caller,
  peer,
}: CallableScenario): Promise<{ rinkId: string; reviewId: string }> {
  const { id: userId, displayName: authorName } = peer.user;
  const review = buildReview({ rinkId: caller.rink.id, userId, authorName });
  await server.storeDocument(COLLECTIONS.reviews, review);
  return { rinkId: review.rinkId, reviewId: review.id };
}

function buildImportRequest({ caller }: CallableScenario): object {
  return {
    rinkId: caller.rink.id,
    fileName: 'season.csv',
    fileBase64: Buffer.from(buildImportTemplate(SESSION_DATE)).toString('base64'),
    dateOrder: null,
    typeCorrections: [{ title: 'Family Skate', type: 'other' }],
    shouldKeepAbsent: false,
  };
}

export const MANAGER_REQUESTS: RequestFactories = {
  updateRink: ({ caller }) => ({ rinkId: caller.rink.id, edit: RINK_EDIT }),
  addRinkPhoto: ({ caller }) => ({ rinkId: caller.rink.id, photoBase64: TEST_JPEG_BASE64 }),
  moveRinkPhoto: async (scenario) => ({ ...(await storeRinkPhoto(scenario)), toIndex: 0 }),
  removeRinkPhoto: storeRinkPhoto,
  saveReply: async (scenario) => ({ ...(await storePeerReview(scenario)), text: 'Thank you.' }),
  removeReply: storePeerReview,
  saveSession: buildSessionRequest,
  deleteSession: storeOccurrence,
  rescheduleOccurrence: async (scenario) => ({
    ...(await storeOccurrence(scenario)),
    time: { startMinute: 600, durationMinutes: 60 },
    reason: REASON,
  }),
  cancelSession: async (scenario) => ({ ...(await storeOccurrence(scenario)), reason: REASON }),
  restoreSession: storeOccurrence,
  closeDay: async (scenario) => ({ ...(await storeOccurrence(scenario)), reason: REASON }),
  reopenDay: storeOccurrence,
  previewScheduleImport: buildImportRequest,
  commitScheduleImport: buildImportRequest,
};

import { getRefusal } from '@fresh-sheet/domain/refusals/refusal';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { createSession, type Session } from '@fresh-sheet/domain/schedules/session';
import { sessionDetailsSchema } from '@fresh-sheet/domain/schedules/sessionFields';
import { listNextOccurrences } from '@fresh-sheet/domain/schedules/upcomingOccurrences';
import { MINUTE_MS, MINUTES_PER_HOUR } from '@fresh-sheet/domain/time/durations';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { editSchedule } from '@fresh-sheet/functions/schedules/scheduleStore';
import { setException } from '@fresh-sheet/functions/schedules/sessionUpdates';
import type { Firestore } from 'firebase-admin/firestore';
import { getCyclicItem, SAMPLE_RINK_IDS, type Sample } from './sample';
import {
  ARENA_SESSIONS,
  PARK_SESSIONS,
  ROLLER_SESSIONS,
  type SessionTemplate,
} from './sampleSessions';

const SESSION_ID_PREFIX = 'sample-';
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
/** Keeps neighboring rinks from starting everything at the same minute. */
const START_SHIFTS_MINUTES = [0, 30, -45, 15, 60, -15, -30];
/** Every sixth rink publishes no schedule. */
const UNSCHEDULED_RINK_INTERVAL = 6;

const ARENA_IDS = [SAMPLE_RINK_IDS.managed, SAMPLE_RINK_IDS.minneapolisIndoor];
const PARK_IDS = [SAMPLE_RINK_IDS.outdoor, SAMPLE_RINK_IDS.minneapolisOutdoor];
const SCHEDULED_RINK_IDS = [...ARENA_IDS, ...PARK_IDS, SAMPLE_RINK_IDS.longName];
const UNSCHEDULED_RINK_IDS = [SAMPLE_RINK_IDS.unclaimed, SAMPLE_RINK_IDS.stackedOutdoor];

function hasSampleSchedule(rink: Rink, rinkIndex: number): boolean {
  if (SCHEDULED_RINK_IDS.includes(rink.id)) return true;
  if (UNSCHEDULED_RINK_IDS.includes(rink.id) || rink.access === 'private') return false;
  return (rinkIndex + 1) % UNSCHEDULED_RINK_INTERVAL !== 0;
}

function getTemplates({ surface, setting }: Rink): SessionTemplate[] {
  if (surface === 'roller') return ROLLER_SESSIONS;
  return setting === 'outdoor' ? PARK_SESSIONS : ARENA_SESSIONS;
}

function buildWeeklySessions(rink: Rink, rinkIndex: number, now: number): Session[] {
  const hasEveryTemplate = SCHEDULED_RINK_IDS.includes(rink.id);
  const shiftMinutes = ARENA_IDS.includes(rink.id)
    ? 0
    : getCyclicItem(START_SHIFTS_MINUTES, rinkIndex);

  return getTemplates(rink)
    .filter((_, index) => hasEveryTemplate || (index + rinkIndex) % 2 === 0)
    .map((template, index) => {
      const details = sessionDetailsSchema.parse({
        ...template,
        date: getZonedTime(now, rink.timeZone).date,
        startMinute: template.startHour * MINUTES_PER_HOUR + shiftMinutes,
        repeatWeekly: true,
      });
      return createSession(`${SESSION_ID_PREFIX}${index}`, details);
    });
}

/** Returns an open skate that starts `quarterHourCount` quarter hours after the last one began. */
function buildSkateNearNow(
  rink: Rink,
  title: string,
  quarterHourCount: number,
  now: number,
): Session {
  const startsAt = (Math.floor(now / QUARTER_HOUR_MS) + quarterHourCount) * QUARTER_HOUR_MS;
  const { date, minuteOfDay: startMinute } = getZonedTime(startsAt, rink.timeZone);
  const details = sessionDetailsSchema.parse({
    type: 'open_skate',
    title,
    minAge: 0,
    priceNote: rink.setting === 'outdoor' ? 'Free' : '$4',
    date,
    startMinute,
    durationMinutes: 110,
    repeatWeekly: false,
    weekdays: [],
  });
  return createSession(`${SESSION_ID_PREFIX}near-now`, details);
}

function cancelNextDate(session: Session, timeZone: string, now: number): Session {
  const [occurrence] = listNextOccurrences([session], timeZone, now, 1);
  if (!occurrence) return session;
  return setException(session, occurrence.date, {
    status: 'cancelled',
    time: null,
    reason: 'Compressor repair',
  });
}

function buildSampleSessions(rink: Rink, rinkIndex: number, now: number): Session[] {
  const sessions = buildWeeklySessions(rink, rinkIndex, now);
  if (PARK_IDS.includes(rink.id))
    return [...sessions, buildSkateNearNow(rink, 'Neighborhood skate', -1, now)];
  if (!ARENA_IDS.includes(rink.id)) return sessions;

  return [
    ...sessions.map((session) =>
      session.type === 'league' ? cancelNextDate(session, rink.timeZone, now) : session,
    ),
    buildSkateNearNow(rink, 'Community skate', 2, now),
  ];
}

async function replaceSampleSessions(
  db: Firestore,
  rinkId: string,
  sampleSessions: Session[],
  now: number,
): Promise<void> {
  try {
    await editSchedule(db, { rinkId, actorId: null, now }, ({ sessions }) => ({
      sessions: [
        ...sessions.filter(({ id }) => !id.startsWith(SESSION_ID_PREFIX)),
        ...sampleSessions,
      ],
      announcement: null,
    }));
  } catch (error) {
    // The developer may have hidden a sample rink in the admin view.
    if (getRefusal(error)?.errorCode !== 'rink_not_found') throw error;
  }
}

export async function seedSchedules(
  { db }: ServerContext,
  sample: Sample,
  now: number,
): Promise<void> {
  for (const cityRinks of Object.values(sample.cityRinks)) {
    for (const [rinkIndex, rink] of cityRinks.filter(hasSampleSchedule).entries()) {
      await replaceSampleSessions(db, rink.id, buildSampleSessions(rink, rinkIndex, now), now);
    }
  }
}

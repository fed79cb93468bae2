import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rating, Report } from '@fresh-sheet/domain/reports/report';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { encodePhoto } from '@fresh-sheet/functions/photos/encodePhoto';
import { setPhotoHidden, storePhoto } from '@fresh-sheet/functions/photos/photoStore';
import type { Firestore } from 'firebase-admin/firestore';
import { drawRinkPhoto, getPhotoScene } from './photos/drawRinkPhoto';
import { getCyclicItem, SAMPLE_RINK_IDS, type Sample, type SampleCity } from './sample';
import { getSampleAuthor } from './sampleAuthors';
import { CLOSED_REPORT_TEXT, REPORT_TEXTS } from './sampleReportTexts';
import type { TestLoginName } from './testLogins';

interface ReportRow {
  ageHours: number;
  rating: Rating;
  /** The author. Without it, a member of the rink's city is. */
  login?: TestLoginName;
  hasPhoto?: boolean;
  isClosed?: boolean;
}

/** A thaw and a refreeze, so that the history chart shows every color and an empty day. */
const PAST_WEEK_ROWS: ReportRow[] = [
  { ageHours: 21, rating: 3 },
  { ageHours: 27, rating: 3 },
  { ageHours: 72, rating: 2 },
  { ageHours: 74, rating: 2 },
  { ageHours: 96, rating: 1 },
  { ageHours: 120, rating: 3 },
  { ageHours: 143, rating: 4 },
  { ageHours: 144, rating: 5 },
];

const ROWS_BY_RINK_ID: Record<string, ReportRow[]> = {
  [SAMPLE_RINK_IDS.outdoor]: [
    { ageHours: 0.42, rating: 5 },
    { ageHours: 2, rating: 5, login: 'skater', hasPhoto: true },
    { ageHours: 7, rating: 4, login: 'captain' },
    ...PAST_WEEK_ROWS,
    ...PAST_WEEK_ROWS.map((row): ReportRow => ({ ...row, ageHours: 170 + 3 * row.ageHours })),
    { ageHours: 650, rating: 4, login: 'skater' },
    { ageHours: 900, rating: 3, login: 'skater' },
  ],
  [SAMPLE_RINK_IDS.managed]: [
    { ageHours: 0.67, rating: 5, login: 'manager', hasPhoto: true },
    { ageHours: 3, rating: 4, login: 'goalie' },
    { ageHours: 25, rating: 4, login: 'skater' },
    { ageHours: 49, rating: 3 },
    { ageHours: 73, rating: 4 },
    { ageHours: 119, rating: 5, login: 'skater' },
    { ageHours: 143, rating: 4 },
  ],
  [SAMPLE_RINK_IDS.roller]: [
    { ageHours: 4, rating: 4, hasPhoto: true },
    { ageHours: 50, rating: 2, login: 'skater' },
    { ageHours: 98, rating: 3 },
  ],
  [SAMPLE_RINK_IDS.unclaimed]: [{ ageHours: 76, rating: 4, login: 'skater' }],
  [SAMPLE_RINK_IDS.longName]: [{ ageHours: 1.5, rating: 1, isClosed: true }],
  [SAMPLE_RINK_IDS.minneapolisOutdoor]: [
    { ageHours: 1, rating: 5, hasPhoto: true },
    ...PAST_WEEK_ROWS,
  ],
};

/** Repeats over the other city rinks: solid pins, rings, a stale report and none at all. */
const OTHER_RINK_ROWS: ReportRow[][] = [
  [{ ageHours: 1.2, rating: 4 }],
  [{ ageHours: 9, rating: 3 }],
  [],
  [{ ageHours: 3, rating: 2 }],
  [{ ageHours: 14, rating: 4 }],
  [{ ageHours: 55, rating: 3 }],
  [{ ageHours: 2.4, rating: 5 }],
  [],
  [{ ageHours: 4.5, rating: 3 }],
  [{ ageHours: 18, rating: 2 }],
  [],
];

function buildReport(rink: Rink, author: User, row: ReportRow, index: number, now: number): Report {
  const observedAt = Math.round(now - row.ageHours * HOUR_MS);
  const texts = REPORT_TEXTS[getPhotoScene(rink)][row.rating];
  return {
    id: `${rink.id}-report-${index}`,
    rinkId: rink.id,
    rinkName: rink.name,
    userId: author.id,
    authorName: author.displayName,
    rating: row.rating,
    ...(row.isClosed ? CLOSED_REPORT_TEXT : getCyclicItem(texts, index)),
    photoUrl: null,
    isOfficial: row.login === 'manager',
    status: 'visible',
    observedAt,
    createdAt: observedAt,
  };
}

/** Returns the URL of the photo that an earlier start drew for `reportId`, or of a new one. */
async function ensurePhoto(
  db: Firestore,
  reportId: string,
  drawPhoto: () => Promise<Buffer>,
): Promise<string> {
  const storedReport = await db.collection(COLLECTIONS.reports).doc(reportId).get();
  const photoUrl: string | undefined = storedReport.get('photoUrl');
  if (photoUrl) {
    await db.runTransaction(async (transaction) =>
      setPhotoHidden(db, transaction, photoUrl, false),
    );
    return photoUrl;
  }
  const photo = await encodePhoto((await drawPhoto()).toString('base64'));
  return db.runTransaction(async (transaction) => storePhoto(db, transaction, photo));
}

async function seedCityReports(
  db: Firestore,
  sample: Sample,
  city: SampleCity,
  now: number,
): Promise<void> {
  const batch = db.batch();
  for (const [rinkIndex, rink] of sample.cityRinks[city].entries()) {
    const rows = ROWS_BY_RINK_ID[rink.id] ?? getCyclicItem(OTHER_RINK_ROWS, rinkIndex);
    for (const [rowIndex, row] of rows.entries()) {
      const index = rinkIndex + rowIndex;
      const author = row.login ? sample.users[row.login] : getSampleAuthor(sample, city, index);
      const report = buildReport(rink, author, row, index, now);
      if (row.hasPhoto) {
        report.photoUrl = await ensurePhoto(db, report.id, () =>
          drawRinkPhoto(getPhotoScene(rink), index),
        );
      }
      batch.set(db.collection(COLLECTIONS.reports).doc(report.id), report);
    }
  }
  await batch.commit();
}

export async function seedReports(
  { db }: ServerContext,
  sample: Sample,
  now: number,
): Promise<void> {
  await seedCityReports(db, sample, 'toronto', now);
  await seedCityReports(db, sample, 'minneapolis', now);
}

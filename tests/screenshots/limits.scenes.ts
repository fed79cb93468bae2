import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { REPLY_MAX_LENGTH } from '@fresh-sheet/domain/managers/managerLimits';
import { REPORT_NOTE_MAX_LENGTH } from '@fresh-sheet/domain/reports/reportContracts';
import { REVIEW_BODY_LIMITS } from '@fresh-sheet/domain/reviews/reviewContracts';
import { WEEKDAYS } from '@fresh-sheet/domain/time/localDate';
import { writeData } from '../support/adminClient';
import { buildReport, buildReview } from '../support/builders';
import { buildSession } from '../support/sessionBuilders';
import { createTestRink } from '../support/testRinks';
import { createTestSchedule } from '../support/testSchedules';
import { buildLongText, LONG_NAME } from './longTexts';
import { test } from './sceneTest';

/** Far from the sample cities, so that no other scene shows these rinks. */
const REMOTE_TOWN = {
  city: 'Sainte-Marguerite-du-Lac-Masson',
  region: 'QC',
  lat: 46.03,
  lng: -74.05,
};

async function createRinkWithLongTexts() {
  const rink = await createTestRink({
    name: 'Aréna commémoratif Marie-Philip-Beauchamp-de-Sainte-Apolline',
    ...REMOTE_TOWN,
  });
  const contribution = { rinkId: rink.id, rinkName: rink.name, authorName: LONG_NAME };
  const report = buildReport({
    ...contribution,
    subStatus: ['fresh', 'choppy', 'slushy', 'soft', 'puddles', 'snow_covered', 'closed'],
    note: buildLongText(REPORT_NOTE_MAX_LENGTH),
  });
  const review = buildReview({
    ...contribution,
    body: buildLongText(REVIEW_BODY_LIMITS.maxLength),
    managerReply: buildLongText(REPLY_MAX_LENGTH),
    replyAt: Date.now(),
  });
  const session = buildSession({
    title: 'Parent and tot learn-to-skate with adapted equipment and coaching',
    sheetName: 'Olympic pad, north building',
    priceNote: '$12.50 for residents, $18.75 for visitors',
    date: '2026-01-05',
    repeatWeekly: true,
    weekdays: [...WEEKDAYS],
  });
  await writeData(COLLECTIONS.reports, report.id, report);
  await writeData(COLLECTIONS.reviews, review.id, review);
  await createTestSchedule(rink.id, [session]);
  return rink;
}

test('long texts', async ({ app, page, capture }) => {
  const rink = await createRinkWithLongTexts();
  await app.open(`rinks/${rink.id}`);
  await page.getByText('Snow covered').waitFor();
  await capture('rink detail');

  await app.openLink(`rinks/${rink.id}/reports`);
  await page.getByText('Last 7 days').waitFor();
  await capture('reports');

  await app.openLink(`rinks/${rink.id}/reviews`);
  await page.getByRole('button', { name: 'Read more' }).first().waitFor();
  await capture('reviews');

  await app.openLink(`rinks/${rink.id}/schedule`);
  await page.getByRole('button', { name: 'Next week' }).waitFor();
  await capture('schedule');

  await page
    .getByRole('button', { name: /^Parent and tot/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Add to calendar' }).waitFor();
  await capture('session');
});

// The app treats a document that fails its schema as a fault of the server.
test('server fault', async ({ app, page, capture }) => {
  const rink = await createTestRink({ ...REMOTE_TOWN, name: 'Aréna du Lac', hasSchedule: true });
  await writeData(COLLECTIONS.rinkSummaries, rink.id, { starCounts: 'malformed' });
  await writeData(COLLECTIONS.schedules, rink.id, { sessions: 'malformed' });

  await app.open(`rinks/${rink.id}`);
  await page.getByText("We couldn't load sessions").waitFor();
  await capture('sections');

  await app.openLink(`rinks/${rink.id}/schedule`);
  await page.getByText("That didn't load").waitFor();
  await capture('screen');
});

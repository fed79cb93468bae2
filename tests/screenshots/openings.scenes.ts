import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import { getParticipantId } from '@fresh-sheet/domain/openings/offer';
import { OPENING_NOTE_MAX_LENGTH } from '@fresh-sheet/domain/openings/openingContracts';
import { HOUR_MS } from '@fresh-sheet/domain/time/durations';
import {
  getOfferReference,
  getOpeningReference,
} from '@fresh-sheet/functions/openings/openingStore';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { SAMPLE_OPENING_IDS } from '../../dev/sample-data/sampleOpenings';
import { TEST_LOGINS } from '../../dev/sample-data/testLogins';
import { db } from '../support/adminClient';
import { FUNCTIONS_BASE_URL } from '../support/emulatorAddresses';
import { createTestOpening } from '../support/testOpenings';
import { buildLongText, LONG_NAME } from './longTexts';
import { test } from './sceneTest';

function buildOpeningPath(openingName: keyof typeof SAMPLE_OPENING_IDS): string {
  return buildAppPath('opening', SAMPLE_OPENING_IDS[openingName]);
}

test('board', async ({ app, page, capture }) => {
  await app.open('free-agency', { login: 'goalie' });
  await page.getByText('km away').first().waitFor();
  await app.setNetwork('stalled');
  await page.getByText('Bench openings').click();
  await capture('loading');

  await app.setNetwork('offline');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');

  await app.setNetwork('online');
  await page.getByText('Fits your listing').first().waitFor();
  await capture('content');

  await app.setNetwork('offline');
  await capture('offline');

  await app.setNetwork('online');
  await page.getByRole('button', { name: /^Position/ }).click();
  await page.getByRole('radio', { name: 'Goalie' }).click();
  await page.getByRole('button', { name: /^Skill/ }).click();
  await page.getByRole('radio', { name: /^Elite/ }).click();
  await page.getByText('No openings match').waitFor();
  await capture('empty');
});

test('player', async ({ app, page, capture }) => {
  await app.open(buildOpeningPath('goalieNeeded'), { login: 'goalie' });
  await page.getByText('Fits your listing').waitFor();
  await capture('open');

  await capture('team contact', page.getByRole('button', { name: 'Note to Luc Bergeron' }));

  await page.getByRole('button', { name: /^More options/ }).click();
  await capture('menu');

  await app.open(buildOpeningPath('filled'), { login: 'goalie' });
  await page.getByRole('button', { name: 'Call Luc Bergeron' }).waitFor();
  await capture('confirmed');

  await app.openLink(buildAppPath('opening', 'unknown'));
  await page.getByText('This opening is gone').waitFor();
  await capture('deleted');

  await app.openLink(buildAppPath('rink', SAMPLE_RINK_IDS.managed));
  await capture('rink section', page.getByText('Fits your listing').first());
});

test('seen only as a card', async ({ app, page, capture }) => {
  await app.open('free-agency', { login: 'goalie' });
  await page.getByText('Bench openings').click();
  const card = page.getByText('Fits your listing').first();
  await card.waitFor();
  await app.setNetwork('offline');

  await card.click();
  await page.getByText("We couldn't load offers to play").waitFor();
  await capture('offline');
});

test('my games', async ({ app, page, capture }) => {
  await app.open('my/games', { login: 'skater', pushPermission: 'undetermined' });
  await page.getByText('Upcoming').waitFor();
  await capture('content');

  await app.openLink(buildOpeningPath('longNames'));
  await page.getByText("Know when you're in").waitFor();
  await capture('push explanation');

  await page.getByRole('button', { name: 'Not now' }).click();
  await capture('waiting');

  const offerId = getParticipantId(SAMPLE_OPENING_IDS.longNames, TEST_LOGINS.skater.uid);
  await getOfferReference(db, offerId).update({ status: 'declined' });
  await page.getByText('Thanks for offering').waitFor();
  await capture('declined');
  await getOfferReference(db, offerId).update({ status: 'pending' });

  await app.openLink(buildOpeningPath('cancelled'));
  await page.getByText('This game was cancelled').waitFor();
  await capture('cancelled');
});

test('poster', async ({ app, page, capture }) => {
  await app.open('my/openings', { login: 'captain' });
  await page.getByText('2 offers to answer').waitFor();
  await capture('my openings');

  await page.getByText('2 offers to answer').click();
  await page.getByText(/players? notified/).waitFor();
  await capture('offers');

  await capture('manage', page.getByRole('button', { name: 'Cancel opening' }));

  await app.openLink(buildOpeningPath('partlyFilled'));
  await page.getByRole('button', { name: 'Call Maya Chen' }).waitFor();
  await capture('partly filled');

  const opening = getOpeningReference(db, SAMPLE_OPENING_IDS.partlyFilled);
  await opening.update({ isHidden: true });
  await page.getByText('Hidden by a moderator').waitFor();
  await capture('hidden');
  await opening.update({ isHidden: false });

  await app.openLink(buildOpeningPath('filled'));
  await page.getByRole('button', { name: 'Text Jordan Okafor' }).waitFor();
  await capture('filled');

  await page.getByRole('button', { name: 'Edit opening' }).click();
  await page.getByLabel('Team name').waitFor();
  await capture('edit');
});

test('new user', async ({ app, page, capture }) => {
  await app.open(buildOpeningPath('goalieNeeded'), { login: 'moderator' });
  await page.getByRole('button', { name: 'I can play' }).click();
  await capture('offer form');

  await page.getByRole('button', { name: 'Send offer' }).click();
  await page.getByText('Choose a skill level').waitFor();
  await capture('offer form errors');

  await app.openLink(buildOpeningPath('filled'));
  await page.getByText('This game is full').waitFor();
  await capture('full');

  await app.openLink(buildAppPath('rink', SAMPLE_RINK_IDS.sparse));
  await capture('empty rink section', page.getByText('No openings right now'));

  await app.openLink('my/openings');
  await page.getByRole('button', { name: 'Post opening' }).click();
  await capture('form');

  await page.getByRole('button', { name: 'Post and notify players' }).click();
  await capture('form errors');

  await capture('form end', page.getByRole('checkbox', { name: /18 or older/ }));

  await page.getByRole('button', { name: /^Start time:/ }).click();
  await capture('time picker');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Rink:/ }).click();
  await page.getByRole('heading', { name: 'Nearby' }).waitFor();
  await capture('rink picker');
});

test('shared link', async ({ app, page, capture }) => {
  await app.open(buildOpeningPath('goalieNeeded'));
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await capture('guest');

  await page.goto(buildWebUrl(FUNCTIONS_BASE_URL, buildOpeningPath('goalieNeeded')));
  await capture('page');

  await page.goto(buildWebUrl(FUNCTIONS_BASE_URL, buildOpeningPath('filled')));
  await capture('filled page');
});

test('post again', async ({ app, page, capture }) => {
  await app.open(buildOpeningPath('cancelled'), {
    login: 'captain',
    pushPermission: 'undetermined',
  });
  await page.getByRole('button', { name: 'Post again' }).click();
  await page.getByLabel('Team name').waitFor();
  await capture('form');

  await page.getByRole('button', { name: 'Post and notify players' }).click();
  await page.getByText('Fill your bench fast').waitFor();
  await capture('push explanation');
});

test('long texts', async ({ app, page, capture }) => {
  const details = {
    teamName: buildLongText(60),
    posterName: LONG_NAME,
    cost: buildLongText(40),
    note: buildLongText(OPENING_NOTE_MAX_LENGTH),
    // Far from the sample cities, so that it is on no other scene's board.
    lat: 46.03,
    lng: -74.05,
  };
  const ownOpening = await createTestOpening({ ...details, userId: TEST_LOGINS.manager.uid }, [
    { playerName: LONG_NAME },
  ]);
  await app.open(buildAppPath('opening', ownOpening.id), { login: 'manager' });
  await capture('no players fit', page.getByText('No listed players fit'));

  const startedOpening = await createTestOpening({ ...details, startsAt: Date.now() - HOUR_MS });
  await app.openLink(buildAppPath('opening', startedOpening.id));
  await page.getByText('This opening has closed').waitFor();
  await capture('closed');
  await capture('team contact', page.getByRole('heading', { name: 'Team contact' }));
});

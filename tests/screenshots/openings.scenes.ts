import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { SAMPLE_OPENING_IDS } from '../../dev/sample-data/sampleOpenings';
import { FUNCTIONS_BASE_URL } from '../support/emulatorAddresses';
import { test } from './sceneTest';

function buildOpeningPath(openingName: keyof typeof SAMPLE_OPENING_IDS): string {
  return buildAppPath('opening', SAMPLE_OPENING_IDS[openingName]);
}

test('board', async ({ app, page, capture }) => {
  await app.open('free-agency', { login: 'goalie' });
  await page.getByText('Bench openings').click();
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

  await page.getByRole('button', { name: 'Note to Luc Bergeron' }).scrollIntoViewIfNeeded();
  await capture('team contact');

  await page.getByRole('button', { name: /^More options/ }).click();
  await capture('menu');

  await app.open(buildOpeningPath('filled'), { login: 'goalie' });
  await page.getByRole('button', { name: 'Call Luc Bergeron' }).waitFor();
  await capture('confirmed');

  await app.openLink(buildAppPath('opening', 'unknown'));
  await page.getByText('This opening is gone').waitFor();
  await capture('deleted');

  await app.openLink(buildAppPath('rink', SAMPLE_RINK_IDS.managed));
  await page.getByText('Fits your listing').first().scrollIntoViewIfNeeded();
  await capture('rink section');
});

test('my games', async ({ app, page, capture }) => {
  await app.open('my/games', { login: 'skater', pushPermission: 'granted' });
  await page.getByText('Upcoming').waitFor();
  await capture('content');

  await app.openLink(buildOpeningPath('longNames'));
  await page.getByRole('button', { name: 'Withdraw offer' }).waitFor();
  await capture('waiting');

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

  await page.getByRole('button', { name: 'Cancel opening' }).scrollIntoViewIfNeeded();
  await capture('manage');

  await app.openLink(buildOpeningPath('partlyFilled'));
  await page.getByRole('button', { name: 'Call Maya Chen' }).waitFor();
  await capture('partly filled');

  await app.openLink(buildOpeningPath('filled'));
  await page.getByRole('button', { name: 'Text Jordan Okafor' }).waitFor();
  await capture('filled');

  await page.getByRole('button', { name: 'Edit opening' }).click();
  await page.getByLabel('Team name').waitFor();
  await capture('edit');
});

test('new user', async ({ app, page, capture }) => {
  await app.open('my/games', { login: 'moderator' });
  await page.getByText('No games yet').waitFor();
  await capture('no games');

  await app.openLink(buildOpeningPath('goalieNeeded'));
  await page.getByRole('button', { name: 'I can play' }).click();
  await capture('offer form');

  await app.openLink(buildAppPath('rink', SAMPLE_RINK_IDS.sparse));
  await page.getByText('No openings right now').scrollIntoViewIfNeeded();
  await capture('empty rink section');

  await app.openLink('my/openings');
  await page.getByText('No openings yet').waitFor();
  await capture('no openings');

  await page.getByRole('button', { name: 'Post opening' }).click();
  await capture('form');

  await page.getByRole('button', { name: 'Post and notify players' }).click();
  await capture('form errors');

  await page.getByRole('checkbox', { name: /18 or older/ }).scrollIntoViewIfNeeded();
  await capture('form end');
});

test('unloaded opening', async ({ app, page, capture }) => {
  await app.open('my/games', { login: 'goalie' });
  await page.getByText('Upcoming').waitFor();
  await app.setNetwork('stalled');
  await app.openLink(buildOpeningPath('goalieNeeded'));
  await capture('loading');

  await app.setNetwork('offline');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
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

import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { SAMPLE_OPENING_IDS } from '../../dev/sample-data/sampleOpenings';
import { TEST_LOGINS } from '../../dev/sample-data/testLogins';
import { test } from './sceneTest';

/** The screens whose query starts when they open. */
const ON_DEMAND_PATHS = {
  reports: `rinks/${SAMPLE_RINK_IDS.outdoor}/reports`,
  reviews: `rinks/${SAMPLE_RINK_IDS.minneapolisIndoor}/reviews`,
  schedule: `rinks/${SAMPLE_RINK_IDS.minneapolisOutdoor}/schedule`,
  opening: `openings/${SAMPLE_OPENING_IDS.goalieNeeded}`,
  'free agent': `players/${TEST_LOGINS.goalie.uid}`,
  thread: `notes/${TEST_LOGINS.captain.uid}`,
  notes: 'notes',
  inbox: 'inbox',
  'my reports': 'my/reports',
  'my reviews': 'my/reviews',
  'my requests': 'my/rinks',
  'my games': 'my/games',
  'my openings': 'my/openings',
};

/** The screens whose query the app or another screen has usually started before. */
const PRELOADED_PATHS = {
  profile: 'profile',
  'my favorites': 'my/favorites',
  'my listing': 'my/listing',
  'blocked users': 'settings/blocked-users',
  'notification settings': 'settings/notifications',
  claim: `rinks/${SAMPLE_RINK_IDS.minneapolisOutdoor}/claim`,
};

const EMPTY_SCREENS = [
  { name: 'my favorites', path: 'my/favorites', title: 'No favorites yet' },
  { name: 'my reports', path: 'my/reports', title: 'No reports yet' },
  { name: 'my reviews', path: 'my/reviews', title: 'No reviews yet' },
  { name: 'my requests', path: 'my/rinks', title: 'No claims or added rinks' },
  { name: 'my games', path: 'my/games', title: 'No games yet' },
  { name: 'my openings', path: 'my/openings', title: 'No openings yet' },
  { name: 'notes', path: 'notes', title: 'No notes yet' },
  { name: 'inbox', path: 'inbox', title: 'No updates yet' },
  { name: 'blocked users', path: 'settings/blocked-users', title: "You haven't blocked anyone" },
];

const SIGN_IN_PATHS = {
  'my favorites': 'my/favorites',
  'my reports': 'my/reports',
  'my reviews': 'my/reviews',
  'my requests': 'my/rinks',
  'my games': 'my/games',
  notes: 'notes',
  inbox: 'inbox',
  'notification settings': 'settings/notifications',
  'blocked users': 'settings/blocked-users',
  'add rink': 'add-rink',
  claim: `rinks/${SAMPLE_RINK_IDS.unclaimed}/claim`,
  dashboard: `manage/${SAMPLE_RINK_IDS.managed}`,
};

test('guest', async ({ app, page, capture }) => {
  await app.open('profile');
  await page.getByText('Get more ice time').waitFor();
  for (const [name, path] of Object.entries(SIGN_IN_PATHS)) {
    await app.openLink(path);
    await page.getByRole('button', { name: 'Sign in' }).waitFor();
    await capture(name);
  }
});

test('empty', async ({ app, page, capture }) => {
  await app.open('profile', { login: 'moderator' });
  await page.getByRole('heading', { name: 'Badges' }).waitFor();
  for (const { name, path, title } of EMPTY_SCREENS) {
    await app.openLink(path);
    await page.getByText(title).waitFor();
    await capture(name);
  }
});

test('connection', async ({ app, page, capture }) => {
  const retryButton = page.getByRole('button', { name: 'Retry' });
  const skeleton = page.getByRole('progressbar');
  await app.open('settings/blocked-users', { login: 'skater' });
  await page.getByText('Rick Dalton').waitFor();

  for (const [name, path] of Object.entries(ON_DEMAND_PATHS)) {
    await app.setNetwork('stalled');
    await app.openLink(path);
    await capture(`${name} loading`);

    await app.setNetwork('offline');
    await retryButton.waitFor();
    await capture(`${name} error`);

    await app.setNetwork('online');
    await retryButton.or(skeleton).first().waitFor({ state: 'hidden' });
  }
});

test('offline', async ({ app, page, capture }) => {
  const paths = Object.entries({ ...ON_DEMAND_PATHS, ...PRELOADED_PATHS });
  await app.open('profile', { login: 'skater' });
  await page.getByText('MAYA42').waitFor();

  for (const [name, path] of paths) {
    await app.openLink(path);
    await page
      .getByRole('progressbar')
      .or(page.getByRole('button', { name: 'Retry' }))
      .first()
      .waitFor({ state: 'hidden' });
    await app.setNetwork('offline');
    await capture(name);
    await app.setNetwork('online');
  }
});

test('first launch', async ({ app, page, capture }) => {
  await page.route(/google\.firestore/, () => {});
  for (const [name, path] of Object.entries(PRELOADED_PATHS)) {
    await app.open(path, { login: 'skater', network: 'online' });
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await capture(`${name} loading`);

    await app.setNetwork('offline');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture(`${name} error`);
  }
});

test('error boundary', async ({ app, page, capture }) => {
  await app.open('my/favorites', { login: 'skater' });
  await page.getByRole('button', { name: /2 session types/ }).waitFor();
  await app.setNetwork('offline');
  // A cached query whose data has the wrong type throws during the next launch's render.
  await page.evaluate(() => {
    for (const [key, text] of Object.entries(localStorage)) {
      if (key.includes('query:'))
        localStorage.setItem(key, text.replace('"data":[', '"data":1,"rows":['));
    }
  });
  await page.reload();
  await page.getByText('We caught an edge').waitFor();
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  await capture('content');
});

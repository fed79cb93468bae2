import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { OFFENDER_IDS } from '../../dev/sample-data/sampleAbuse';
import { TEST_LOGINS } from '../../dev/sample-data/testLogins';
import { db } from '../support/adminClient';
import { createTestListing } from '../support/testListings';
import { createTestUser } from '../support/testUsers';
import { buildLongText, LONG_NAME } from './longTexts';
import { test } from './sceneTest';

test('players', async ({ app, page, capture }) => {
  await app.open('free-agency', { login: 'captain' });
  await page.getByText('km away').first().waitFor();
  await capture('content');

  await page.getByRole('button', { name: 'Skill: Any level' }).click();
  await capture('skill sheet');

  await page.getByRole('radio', { name: /Elite/ }).click();
  await page.getByRole('button', { name: 'Position: Any position' }).click();
  await page.getByRole('radio', { name: 'Goalie' }).click();
  await page.getByRole('button', { name: 'Distance: 25 km' }).click();
  await capture('distance sheet');

  await page.getByRole('radio', { name: '10 km' }).click();
  await page.getByText('No players match').waitFor();
  await capture('no match');

  await app.setNetwork('stalled');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await capture('loading');
});

test('players near a town', async ({ app, page, capture }) => {
  await app.open('free-agency', { login: 'captain' });
  await page.getByRole('button', { name: 'Distance: 25 km' }).click();
  await page.getByRole('button', { name: /Search near/ }).click();
  await page.getByLabel('Search towns').fill('Minneapolis');
  await page
    .getByRole('button', { name: /^Minneapolis/ })
    .first()
    .click();
  await page
    .getByText(/Minneapolis · about/)
    .first()
    .waitFor();
  await capture('content');

  await page.getByRole('button', { name: /^Search near/ }).click();
  await page.getByLabel('Search towns').fill('Yellowknife');
  await page
    .getByRole('button', { name: /^Yellowknife/ })
    .first()
    .click();
  await page.getByText('No players within').waitFor();
  await capture('empty');

  await page.getByText('Bench openings').click();
  await page.getByText('No openings within').waitFor();
  await capture('no openings');
});

test('players offline', async ({ app, page, capture }) => {
  await app.open('free-agency', { login: 'skater' });
  await page.getByText('km away').first().waitFor();
  await app.setNetwork('offline');
  await capture('saved');

  await page.getByRole('button', { name: 'Day: Any day' }).click();
  await page.getByRole('radio', { name: 'Monday' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
});

test('board without access', async ({ app, page, capture }) => {
  await app.open('free-agency');
  await page.getByText('Find a game, or a goalie').waitFor();
  await capture('guest');

  const user = await db.collection(COLLECTIONS.users).doc(TEST_LOGINS.moderator.uid).get();
  await user.ref.update({ homeTown: null });
  await app.open('free-agency', { login: 'moderator', location: 'denied' });
  await page.getByText('Where do you play?').waitFor();
  await capture('location denied');
  await user.ref.update({ homeTown: user.get('homeTown') });
});

test('free agent', async ({ app, page, capture }) => {
  await app.open(`players/${TEST_LOGINS.goalie.uid}`, { login: 'captain' });
  await page.getByText(/Listing updated/).waitFor();
  await capture('content');

  await page.getByRole('button', { name: /Note to/ }).click();
  await page.getByText('Break the ice').waitFor();
  await capture('first note');

  await app.openLink(`players/${TEST_LOGINS.skater.uid}`);
  await page.getByRole('button', { name: 'Call Maya Chen' }).waitFor();
  await capture('every method');

  await app.openLink(`players/${TEST_LOGINS.moderator.uid}`);
  await page.getByText('Not on the board').waitFor();
  await capture('unlisted');
});

test('list me', async ({ app, page, capture }) => {
  await app.open('my/listing', { login: 'moderator' });
  await page.getByText('Want more ice time?').waitFor();
  await capture('no listing');

  await page.getByRole('button', { name: 'List me' }).click();
  await page.getByRole('checkbox', { name: 'Goalie' }).click();
  await page.getByRole('radio', { name: /Intermediate/ }).click();
  await capture('top');

  await page.getByRole('checkbox', { name: 'Weeknights' }).click();
  await page.getByRole('checkbox', { name: 'Sunday morning' }).click();
  await capture('availability', page.getByText('Tue', { exact: true }));

  await page.getByRole('checkbox', { name: 'Text' }).click();
  await page.getByRole('button', { name: 'Publish listing' }).click();
  await page.getByText('ages 18 and over').waitFor();
  await capture('invalid');

  await page.getByLabel('Phone number').fill('416 555 0142');
  await page.getByRole('checkbox', { name: /18 or older/ }).click();
  await app.setNetwork('offline');
  await page.getByRole('button', { name: 'Publish listing' }).click();
  await page
    .getByText(/connection|offline/)
    .first()
    .waitFor();
  await capture('offline');
});

test('my listing', async ({ app, page, capture }) => {
  const listing = db.collection(COLLECTIONS.freeAgents).doc(TEST_LOGINS.skater.uid);
  await app.open('my/listing', { login: 'skater' });
  await page.getByText(/Expires in/).waitFor();
  await capture('expiring');

  await listing.update({ active: false });
  await page.getByText('Your listing is paused').waitFor();
  await capture('paused');

  await listing.update({ status: 'hidden' });
  await page.getByText('Hidden by a moderator').waitFor();
  await capture('hidden');

  const updatedAt = (await listing.get()).get('updatedAt');
  await listing.update({ status: 'visible', updatedAt: new Date(0) });
  await page.getByText('Your listing has expired').waitFor();
  await capture('expired');

  await page.getByRole('button', { name: 'Renew' }).click();
  await page.getByText('Teams can find you').waitFor();
  await capture('renewed');

  await listing.update({ updatedAt });
  await capture('actions', page.getByText('Remove listing'));
});

test('notes', async ({ app, page, capture }) => {
  await app.open(`notes/${OFFENDER_IDS.abusive}`, { login: 'skater' });
  await page.getByText('You blocked this person').waitFor();
  await capture('blocked');

  await app.openLink('notes/deleted-user');
  await page.getByText('These notes are gone').waitFor();
  await capture('deleted');

  await app.openLink('notes');
  await page.getByText('Luc Bergeron').waitFor();
  await capture('list');

  await page.getByText('Luc Bergeron').click();
  await page.getByText('Light or dark jersey?').waitFor();
  await capture('thread');

  await app.setNetwork('offline');
  await page.getByLabel('Your note').fill('Perfect, see you Thursday.');
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByText('Check your connection').waitFor();
  await capture('offline');
});

test('edit listing', async ({ app, page, capture }) => {
  await app.open('my/listing', { login: 'goalie', pushPermission: 'undetermined' });
  await page.getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('button', { name: /^Save/ }).waitFor();
  await capture('form');

  await page.getByRole('button', { name: /^Save/ }).click();
  await page.getByText("Don't miss a game").waitFor();
  await capture('push explanation');
});

test('long name', async ({ app, page, capture }) => {
  const player = await createTestUser({ displayName: LONG_NAME });
  await createTestListing(player, {
    positions: ['forward', 'defense', 'goalie', 'skater'],
    town: {
      city: 'Sainte-Marguerite-du-Lac-Masson',
      region: 'QC',
      country: 'CA',
      lat: 46.03,
      lng: -74.05,
    },
    contactMethods: { kinds: ['note'], phone: null, email: null },
  });
  await app.open(`players/${player.id}`, { login: 'manager', pushPermission: 'granted' });
  await page.getByText(/Listing updated/).waitFor();
  await capture('profile');

  await page.getByRole('button', { name: /^Note to/ }).click();
  await page.getByLabel('Your note').fill(buildLongText(500));
  await capture('draft');

  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByLabel(/^Sent: /).waitFor();
  await capture('thread');

  await app.open(`players/${player.id}`, { login: 'manager' });
  await page.getByRole('button', { name: /^More options/ }).click();
  await capture('menu');

  await page.getByRole('button', { name: /^Block/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByText('You blocked this player').waitFor();
  await capture('blocked');
});

import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { refuseCallable } from './refuseCallable';
import { test } from './sceneTest';

test('review list', async ({ app, page, capture }) => {
  await app.open(`rinks/${SAMPLE_RINK_IDS.managed}`);
  await page.getByText('Hard, fast ice').scrollIntoViewIfNeeded();
  await capture('rink detail section');

  await page.getByRole('button', { name: 'All reviews' }).click();
  await page.getByText('Goalies skate free').waitFor();
  await capture('content');

  await app.openLink(`rinks/${SAMPLE_RINK_IDS.roller}/reviews`);
  await page.getByText('The average shows').waitFor();
  await capture('sparse');

  await app.openLink(`rinks/${SAMPLE_RINK_IDS.sparse}/reviews`);
  await page.getByText('No reviews yet').waitFor();
  await capture('empty');
});

test('review form', async ({ app, page, capture }) => {
  const postButton = page.getByRole('button', { name: 'Post review' });
  await app.open(`rinks/${SAMPLE_RINK_IDS.outdoor}/reviews`, { login: 'skater' });
  await page.getByText('4 reviews').waitFor();
  await page.getByRole('button', { name: 'Write a review' }).click();
  await postButton.click();
  await capture('invalid');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review').fill('Lovely at dusk. Bring your own hot chocolate.');
  await page.getByRole('button', { name: 'I went today' }).click();
  await capture('filled');

  await app.setNetwork('offline');
  await postButton.click();
  await page.getByText('Pending').waitFor();
  await capture('pending');

  await refuseCallable(page, 'submitReview', { errorCode: 'visit_date_in_future' });
  await app.setNetwork('online');
  await page.getByText("wasn't posted").waitFor();
  await capture('refused');

  await page.getByRole('button', { name: 'OK' }).click();
  await capture('not posted');

  await page.getByRole('button', { name: 'Edit your review' }).click();
  await page.getByRole('button', { name: 'Save review' }).waitFor();
  await capture('edit');
});

test('my reviews', async ({ app, page, capture }) => {
  await app.open('my/reviews', { login: 'skater' });
  await page.getByText('An old barn').waitFor();
  await capture('content');
});

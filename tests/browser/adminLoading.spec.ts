import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { expect } from '@playwright/test';
import { writeData } from '../support/adminClient';
import { buildReview } from '../support/builders';
import { createTestRink } from '../support/testRinks';
import { test } from './adminTest';

test('shows no error while a page with empty lists loads again', async ({ admin, page }) => {
  const rink = await createTestRink();
  const history = page.getByRole('region', { name: 'Moderation history' });

  async function waitUntilLoaded(): Promise<void> {
    await history.waitFor();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  }

  await admin.openAsModerator(`rinks/${rink.id}`);
  await waitUntilLoaded();
  await page.getByRole('link', { name: 'Users', exact: true }).click();
  await expect(history).toBeHidden();
  // An error that lasts only until the server answers is too brief for a locator.
  const renderedTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    const observer = new MutationObserver(() => texts.push(document.body.textContent ?? ''));
    observer.observe(document.body, { childList: true, subtree: true });
    return texts;
  });

  await page.goBack();

  await waitUntilLoaded();
  expect((await renderedTexts.jsonValue()).join()).not.toContain("That didn't load");
});

test('offers the next page when the first one has a malformed document', async ({
  admin,
  page,
}) => {
  const rink = await createTestRink();
  const reviews = [
    buildReview({ rinkId: rink.id, createdAt: 1, body: 'The oldest review of this rink.' }),
    ...Array.from({ length: 19 }, () => buildReview({ rinkId: rink.id })),
    { ...buildReview({ rinkId: rink.id }), stars: 'five' },
  ];
  await Promise.all(reviews.map((review) => writeData(COLLECTIONS.reviews, review.id, review)));
  await admin.openAsModerator(`rinks/${rink.id}?feed=reviews`);

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(admin.getCard('The oldest review of this rink.')).toBeVisible();
});

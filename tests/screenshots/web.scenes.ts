import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { createUniqueEmail } from '../support/emailCodes';
import { FUNCTIONS_BASE_URL } from '../support/emulatorAddresses';
import { waitForMail } from '../support/inbox';
import { test } from './sceneTest';

const PAGE_PATHS = {
  home: '',
  'long name': buildAppPath('rink', SAMPLE_RINK_IDS.longName),
  'sparse rink': buildAppPath('rink', SAMPLE_RINK_IDS.sparse),
  invitation: buildAppPath('invitation', 'MAYA42'),
  'not found': buildAppPath('rink', 'unknown'),
  terms: 'terms',
  privacy: 'privacy',
  support: 'support',
};

test('page', async ({ page, capture }) => {
  for (const [stateName, path] of Object.entries(PAGE_PATHS)) {
    await page.goto(buildWebUrl(FUNCTIONS_BASE_URL, path));
    await capture(stateName);
  }
});

test('rink', async ({ page, capture }) => {
  await page.goto(buildWebUrl(FUNCTIONS_BASE_URL, buildAppPath('rink', SAMPLE_RINK_IDS.managed)));
  await capture('content');

  await capture('details', page.getByRole('contentinfo'));
});

test('account deletion', async ({ page, capture }) => {
  const email = createUniqueEmail();
  await page.goto(buildWebUrl(FUNCTIONS_BASE_URL, 'delete-account'));
  await page.getByLabel('E-mail').fill(email);
  await capture('address');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('1');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('alert').waitFor();
  await capture('wrong code');

  await page.goto('about:blank');
  await page.setContent((await waitForMail(email)).html);
  await capture('message');
});

import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import { expect, test } from '@playwright/test';
import { SAMPLE_RINK_IDS } from '../../dev/sample-data/sample';
import { SAMPLE_OPENING_IDS } from '../../dev/sample-data/sampleOpenings';
import { FUNCTIONS_BASE_URL } from '../support/emulatorAddresses';
import { listViolations } from './axeViolations';

const PAGE_PATHS = [
  '',
  'terms',
  'privacy',
  'support',
  'delete-account',
  buildAppPath('rink', SAMPLE_RINK_IDS.managed),
  buildAppPath('opening', SAMPLE_OPENING_IDS.filled),
  buildAppPath('invitation', 'MAYA42'),
];

test('every public page passes axe in both themes', async ({ page }) => {
  for (const path of PAGE_PATHS) {
    const response = await page.goto(buildWebUrl(FUNCTIONS_BASE_URL, path));
    expect(response?.status(), path).toBe(200);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect.soft(await listViolations(page), `${path} ${colorScheme}`).toEqual([]);
    }
  }
});

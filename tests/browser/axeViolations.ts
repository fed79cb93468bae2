import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function listViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page for each analysis, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

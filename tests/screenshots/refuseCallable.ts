import type { Refusal } from '@fresh-sheet/domain/refusals/refusal';
import type { Page } from '@playwright/test';

/** Answers each call of `functionName` with `refusal`, which leaves the sample data unchanged. */
export async function refuseCallable(page: Page, functionName: string, refusal: Refusal) {
  const error = { status: 'FAILED_PRECONDITION', message: refusal.errorCode, details: refusal };
  await page.route(`**/${functionName}`, (route) =>
    route.fulfill({ status: 400, json: { error } }),
  );
}

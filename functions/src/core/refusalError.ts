import type { RefusalCode } from '@fresh-sheet/domain/refusals/refusal';
import type { RefusalParams } from '@fresh-sheet/domain/refusals/refusalParams';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

const STATUS_BY_REFUSAL_CODE: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  invalid_request: 'invalid-argument',
  sign_in_required: 'unauthenticated',
  account_deleted: 'permission-denied',
  account_suspended: 'permission-denied',
  manager_required: 'permission-denied',
  moderator_required: 'permission-denied',
  rink_not_found: 'not-found',
  content_not_found: 'not-found',
  rate_limited: 'resource-exhausted',
};

/** A deliberate rejection. `message` is for developers; the app words it from `errorCode`. */
export class RefusalError extends HttpsError {
  constructor(errorCode: RefusalCode, message: string, params: RefusalParams = {}) {
    super(STATUS_BY_REFUSAL_CODE[errorCode] ?? 'failed-precondition', message, {
      errorCode,
      ...params,
    });
  }
}

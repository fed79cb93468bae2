import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import type { FieldErrors } from 'react-hook-form';

/** Returns the action bar's message for a long form, in which an invalid field may be out of view. */
export function getFormErrorMessage(
  fieldErrors: FieldErrors,
  requestError: Error | null,
): string | null {
  if (Object.keys(fieldErrors).length > 0) return 'Check the marked fields above.';
  return requestError && getErrorMessage(requestError);
}

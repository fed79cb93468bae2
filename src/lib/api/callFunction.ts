import type {
  CallableContract,
  CallableInput,
  CallableResponse,
} from '@fresh-sheet/domain/callableContract';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { httpsCallable } from 'firebase/functions';
import type { FirebaseClient } from './firebaseClient';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

/** A timeout does not abort the request, so a call that timed out may still have committed. */
export async function callFunction<Contract extends CallableContract>(
  firebase: FirebaseClient,
  contract: Contract,
  request: CallableInput<Contract>,
): Promise<CallableResponse<Contract>> {
  const callable = httpsCallable<CallableInput<Contract>, CallableResponse<Contract>>(
    firebase.functions,
    contract.name,
    { timeout: contract.timeoutMs ?? DEFAULT_TIMEOUT_MS },
  );
  const { data } = await callable(request);
  return data;
}

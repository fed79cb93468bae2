import type {
  CallableContract,
  CallableInput,
  CallableResponse,
} from '@fresh-sheet/domain/callableContract';
import { httpsCallable } from 'firebase/functions';
import { useServices } from '../services';

type CallFunction = <Contract extends CallableContract>(
  contract: Contract,
  request: CallableInput<Contract>,
) => Promise<CallableResponse<Contract>>;

export function useCallFunction(): CallFunction {
  const { functions } = useServices();

  return async (contract, request) => {
    const callable = httpsCallable<unknown, CallableResponse<typeof contract>>(
      functions,
      contract.name,
    );
    return (await callable(request)).data;
  };
}

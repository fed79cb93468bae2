import type {
  CallableContract,
  CallableInput,
  CallableResponse,
} from '@fresh-sheet/domain/callableContract';
import {
  type UseMutationOptions,
  type UseMutationResult,
  useMutation,
} from '@tanstack/react-query';
import { callFunction } from '@/lib/api/callFunction';
import { useServices } from '@/lib/providers/ServicesProvider';

export type CallableMutation<Contract extends CallableContract> = UseMutationResult<
  CallableResponse<Contract>,
  Error,
  CallableInput<Contract>
>;

/** Returns a mutation that calls the Cloud Function described by `contract`. */
export function useCallable<Contract extends CallableContract>(
  contract: Contract,
  options?: UseMutationOptions<CallableResponse<Contract>, Error, CallableInput<Contract>>,
): CallableMutation<Contract> {
  const { firebase } = useServices();

  return useMutation({
    ...options,
    mutationFn: (request) => callFunction(firebase, contract, request),
  });
}

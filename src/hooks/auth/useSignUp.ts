import { signUpContract } from '@fresh-sheet/domain/accounts/accountContracts';
import type { CallableInput } from '@fresh-sheet/domain/callableContract';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useToast } from '@/hooks/core/useToast';
import { signInWithToken } from '@/lib/api/authState';
import { callFunction } from '@/lib/api/callFunction';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Returns a mutation that creates the account and signs in to it. */
export function useSignUp(): UseMutationResult<void, Error, CallableInput<typeof signUpContract>> {
  const { firebase } = useServices();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: async (request) => {
      const { customToken } = await callFunction(firebase, signUpContract, request);
      await signInWithToken(firebase, customToken);
    },
    onSuccess: () => showToast('Welcome to Fresh Sheet. Your account is ready.'),
  });
}

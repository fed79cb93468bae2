import { requestSignInCodeContract } from '@fresh-sheet/domain/accounts/accountContracts';
import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useCallFunction } from '../../api/useCallFunction';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { AuthPanel } from './AuthPanel';

export function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const callFunction = useCallFunction();
  const { register, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(requestSignInCodeContract.request),
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => callFunction(requestSignInCodeContract, { email }),
    onSuccess: (_response, email) => onCodeSent(email),
    onError: (error) => setError('email', { message: getErrorMessage(error) }),
  });

  return (
    <AuthPanel title="Sign in" message="Use the same e-mail as in the app. We'll send you a code.">
      <form
        noValidate
        className="stack"
        onSubmit={handleSubmit(({ email }) => codeRequest.mutate(email))}
      >
        <TextField
          label="E-mail"
          type="email"
          autoComplete="email"
          autoFocus
          error={formState.errors.email}
          {...register('email')}
        />
        <Button
          label="Send code"
          type="submit"
          variant="primary"
          isLoading={codeRequest.isPending}
        />
      </form>
    </AuthPanel>
  );
}

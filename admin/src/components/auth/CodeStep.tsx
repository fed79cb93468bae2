import {
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@fresh-sheet/domain/accounts/accountContracts';
import { extractEmailCode } from '@fresh-sheet/domain/accounts/emailCode';
import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useCallFunction } from '../../api/useCallFunction';
import { useServices } from '../../services';
import { ActionButton } from '../ui/ActionButton';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { AuthPanel } from './AuthPanel';
import { RefusalPanel } from './RefusalPanel';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { auth } = useServices();
  const callFunction = useCallFunction();
  const [clientNonce] = useState(() => crypto.randomUUID());
  const { register, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(verifySignInCodeContract.request.pick({ code: true })),
  });
  const verification = useMutation({
    mutationFn: async (code: string) => {
      const result = await callFunction(verifySignInCodeContract, { email, code, clientNonce });
      if (result.status === 'signed_in') await signInWithCustomToken(auth, result.customToken);
      return result.status;
    },
    onError: (error) => setError('code', { message: getErrorMessage(error) }),
  });

  if (verification.data === 'sign_up_required')
    return <RefusalPanel onChangeEmail={onChangeEmail} />;

  return (
    <AuthPanel title="Check your e-mail" message={`We sent a code to ${email}.`}>
      <form
        noValidate
        className="stack"
        onSubmit={handleSubmit(({ code }) => verification.mutate(code))}
      >
        <TextField
          label="6-digit code"
          className="code-input"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          error={formState.errors.code}
          {...register('code', { setValueAs: extractEmailCode })}
        />
        <Button
          label="Sign in"
          type="submit"
          variant="primary"
          isLoading={verification.isPending}
        />
        <div className="actions">
          <ActionButton
            label="Send a new code"
            variant="link"
            successMessage="A new code is on its way."
            onRun={() => callFunction(requestSignInCodeContract, { email })}
          />
          <Button label="Use another e-mail" variant="link" onClick={onChangeEmail} />
        </div>
      </form>
    </AuthPanel>
  );
}

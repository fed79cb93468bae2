import {
  requestSignInCodeContract,
  type SignUpTicket,
  verifySignInCodeContract,
} from '@fresh-sheet/domain/accounts/accountContracts';
import { useRef, useState } from 'react';
import { signInWithToken } from '@/lib/api/authState';
import { callFunction } from '@/lib/api/callFunction';
import { useServices } from '@/lib/providers/ServicesProvider';

type SignInStep =
  { name: 'email' } | { name: 'code' } | { name: 'signUp'; signUpTicket: SignUpTicket };

interface SignInFlow {
  step: SignInStep;
  /** The address that the last code went to. Empty before the first one. */
  email: string;
  sendCode(email: string): Promise<void>;
  verifyCode(code: string): Promise<void>;
  returnToEmailStep(): void;
}

export function useSignInFlow(): SignInFlow {
  const { firebase } = useServices();
  const [step, setStep] = useState<SignInStep>({ name: 'email' });
  const [email, setEmail] = useState('');
  // A code works once, so a retry after Auth was unreachable reuses the token that it earned.
  const customTokenRef = useRef<string | null>(null);

  async function sendCode(recipientEmail: string): Promise<void> {
    await callFunction(firebase, requestSignInCodeContract, { email: recipientEmail });
    customTokenRef.current = null;
    setEmail(recipientEmail);
    setStep({ name: 'code' });
  }

  async function verifyCode(code: string): Promise<void> {
    if (!customTokenRef.current) {
      const response = await callFunction(firebase, verifySignInCodeContract, { email, code });
      if (response.status === 'sign_up_required') {
        setStep({ name: 'signUp', signUpTicket: response.signUpTicket });
        return;
      }
      customTokenRef.current = response.customToken;
    }
    await signInWithToken(firebase, customTokenRef.current);
  }

  return { step, email, sendCode, verifyCode, returnToEmailStep: () => setStep({ name: 'email' }) };
}

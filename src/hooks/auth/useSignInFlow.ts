import {
  requestSignInCodeContract,
  type SignUpTicket,
  verifySignInCodeContract,
} from '@fresh-sheet/domain/accounts/accountContracts';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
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
  // It lets this flow alone present a used code again, after a lost reply or a failure of Auth.
  const [clientNonce] = useState(() => randomUUID());

  async function sendCode(recipientEmail: string): Promise<void> {
    await callFunction(firebase, requestSignInCodeContract, { email: recipientEmail });
    setEmail(recipientEmail);
    setStep({ name: 'code' });
  }

  async function verifyCode(code: string): Promise<void> {
    const request = { email, code, clientNonce };
    const response = await callFunction(firebase, verifySignInCodeContract, request);
    if (response.status === 'signed_in') await signInWithToken(firebase, response.customToken);
    else setStep({ name: 'signUp', signUpTicket: response.signUpTicket });
  }

  return { step, email, sendCode, verifyCode, returnToEmailStep: () => setStep({ name: 'email' }) };
}

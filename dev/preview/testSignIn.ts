import {
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@fresh-sheet/domain/accounts/accountContracts';
import { signInWithCustomToken } from 'firebase/auth';
import { callFunction } from '@/lib/api/callFunction';
import type { FirebaseClient } from '@/lib/api/firebaseClient';
import { readInboxMessages } from '../stack/mailInbox';
import { initialUidAtom, previewStore, stackAddress } from './previewSettings';

interface MailedCode {
  email: string;
  code: string;
}

/** Returns the codes in the local mail inbox, newest first. */
export async function readMailedCodes(): Promise<MailedCode[]> {
  const messages = await readInboxMessages(stackAddress);
  return messages.reverse().flatMap(({ to, subject }) => {
    const code = subject.match(/\b\d{6}\b/)?.[0];
    return code ? to.map(({ address }) => ({ email: address, code })) : [];
  });
}

/** Makes the calls that the sign-in screens make, and takes the code from the local mail inbox. */
export async function signInWithMailedCode(firebase: FirebaseClient, email: string): Promise<void> {
  await callFunction(firebase, requestSignInCodeContract, { email });
  const mailedCode = (await readMailedCodes()).find((candidate) => candidate.email === email);
  if (!mailedCode) throw new Error(`The mail inbox has no code for ${email}`);

  const result = await callFunction(firebase, verifySignInCodeContract, mailedCode);
  if (result.status !== 'signed_in') throw new Error(`The account ${email} has been deleted`);
  await signInWithCustomToken(firebase.auth, result.customToken);
}

/** Lets browser tests start signed in: they would exceed the send limits of e-mailed codes. */
export async function signInInitialUser({ auth }: FirebaseClient): Promise<void> {
  const uid = previewStore.get(initialUidAtom);
  // The Auth emulator accepts unsigned JSON as a custom token.
  if (uid !== null) await signInWithCustomToken(auth, JSON.stringify({ uid }));
}

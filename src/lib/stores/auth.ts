import { atom } from 'jotai';
import { z } from 'zod';
import { createStoredAtom } from './storedAtom';

/**
 * The signed-in user's uid, or null for a guest. It is stored because Firebase can take a minute
 * to restore a sign-in on a dead connection, and cached screens and the queue must work meanwhile.
 */
export const uidAtom = createStoredAtom('uid', z.string().nullable(), null);

/** An action that needs an account. */
export interface GatedAction {
  /** Completes "Enter the code and we'll …", as in "add Cedar Park Rink to your favorites". */
  description: string;
  run(uid: string): void;
}

/** Hands an action to the sign-in flow, which takes it on opening and runs it on success. */
export const pendingActionAtom = atom<GatedAction | null>(null);

/** The referral code of the last invitation that a guest opened, kept until they sign in. */
export const invitationCodeAtom = createStoredAtom('invitationCode', z.string().nullable(), null);

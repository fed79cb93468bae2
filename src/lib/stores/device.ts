import { atom } from 'jotai';

/** The time at the clock's last tick. */
export const nowAtom = atom(0);

export const isConnectedAtom = atom(true);

export const isForegroundAtom = atom(true);

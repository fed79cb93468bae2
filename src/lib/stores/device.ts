import { atom } from 'jotai';
import { z } from 'zod';
import { createStoredAtom } from './storedAtom';

/** The time on the phone's clock at its last tick. */
export const deviceTimeAtom = atom(0);

/** The server's time minus the phone's. It is stored for the next offline start. */
export const clockOffsetMsAtom = createStoredAtom('clockOffsetMs', z.number(), 0);

export const nowAtom = atom((get) => get(deviceTimeAtom) + get(clockOffsetMsAtom));

export const isConnectedAtom = atom(true);

export const isForegroundAtom = atom(true);

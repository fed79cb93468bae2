import { atom } from 'jotai';
import { ListenerPool } from '@/lib/api/listenerPool';

export const listenerPoolAtom = atom(() => new ListenerPool());

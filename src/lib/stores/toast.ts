import { atom } from 'jotai';

export interface Toast {
  message: string;
  variant: 'success' | 'error';
}

export const toastAtom = atom<Toast | null>(null);

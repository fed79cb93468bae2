import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { useServices } from '../services';

/** Returns null when signed out, and undefined while the stored session is being restored. */
export function useUid(): string | null | undefined {
  const { auth } = useServices();
  const [uid, setUid] = useState<string | null>();

  useEffect(() => onAuthStateChanged(auth, (user) => setUid(user?.uid ?? null)), [auth]);

  return uid;
}

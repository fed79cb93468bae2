import type { Author } from '@fresh-sheet/domain/accounts/author';
import { useUid } from '@/hooks/auth/useUid';

/** A guest's uid and a former member's `userId` are both null, which is no match. */
export function useIsOwnContent({ userId }: Author): boolean {
  const uid = useUid();
  return uid !== null && uid === userId;
}

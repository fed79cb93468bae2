import type { UserBlock } from '@fresh-sheet/domain/moderation/userBlock';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createBlocksSource } from '@/lib/api/blocks';

/** Follows the signed-in user's blocks, newest first. `data` is undefined for a guest. */
export function useBlocks(): UseQueryResult<UserBlock[]> {
  return useAccountQuery(createBlocksSource);
}

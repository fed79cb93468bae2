import { type User, userSchema } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { findUsersContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import { useQuery } from '@tanstack/react-query';
import { where } from 'firebase/firestore';
import { z } from 'zod';
import { useCallFunction } from './useCallFunction';
import { useDocument } from './useDocument';
import { type PagedData, usePagedDocuments } from './usePagedDocuments';
import type { LiveData } from './useSubscription';

const roleSchema = z.object({});
const userIdSchema = userSchema.transform((user) => user.id);

export function useUser(userId: string): LiveData<User | null> {
  return useDocument(COLLECTIONS.users, userId, userSchema);
}

export function useModeratorRole(uid: string): LiveData<object | null> {
  return useDocument(COLLECTIONS.moderators, uid, roleSchema);
}

export function useSuspendedUserIds(): PagedData<string> {
  return usePagedDocuments(COLLECTIONS.users, userIdSchema, [where('status', '==', 'suspended')]);
}

export function useMatchingUserIds(text: string): LiveData<string[]> {
  const callFunction = useCallFunction();
  const { data, isError } = useQuery({
    queryKey: [findUsersContract.name, text],
    queryFn: () => callFunction(findUsersContract, { text }),
  });
  return { data: data?.userIds, hasError: isError };
}

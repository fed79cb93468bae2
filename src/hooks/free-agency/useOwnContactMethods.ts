import type { ContactMethods } from '@fresh-sheet/domain/free-agency/contactMethods';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createOwnContactMethodsSource } from '@/lib/api/listings';

/** Follows the contact methods of the signed-in user's listing. `data` is null without one. */
export function useOwnContactMethods(): UseQueryResult<ContactMethods | null> {
  return useAccountQuery(createOwnContactMethodsSource);
}

import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { QueryClient, useQuery } from '@tanstack/react-query';
import type { StackAddress } from '../stack/stackAddress';
import { readFakePushes } from './fakePushChannel';

/** Polls the stack for the dev tools, apart from the app's own cache. */
export const pollingClient = new QueryClient({
  defaultOptions: { queries: { refetchInterval: SECOND_MS, networkMode: 'always', retry: false } },
});

/** Returns the messages sent to `token`, oldest first, or undefined until the first poll ends. */
export function useFakePushes(address: StackAddress, token: string): PushMessage[] | undefined {
  const queryFn = (): Promise<PushMessage[]> => readFakePushes(address, token);
  return useQuery({ queryKey: ['pushes', token], queryFn }, pollingClient).data;
}

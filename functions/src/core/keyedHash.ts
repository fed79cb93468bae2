import { createHmac } from 'node:crypto';
import type { ServerContext } from './serverContext';

/** Returns the hexadecimal HMAC of `parts`. Without `hashSecret` it cannot be reversed by search. */
export function createKeyedHash(
  context: Pick<ServerContext, 'getConfig'>,
  ...parts: string[]
): string {
  return createHmac('sha256', context.getConfig().hashSecret)
    .update(JSON.stringify(parts))
    .digest('hex');
}

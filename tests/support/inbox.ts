import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { z } from 'zod';
import { readFakePushes } from '../../dev/push/fakePushChannel';
import { TEST_STACK_ADDRESS } from './emulatorAddresses';
import { waitUntil } from './waitUntil';

const receivedMailSchema = z.object({
  to: z.array(z.object({ address: z.string() })),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
  time: z.string(),
});
type ReceivedMail = z.infer<typeof receivedMailSchema>;

/** Returns the mail that the emulated functions sent to `address` over SMTP, oldest first. */
export async function readMail(address: string): Promise<ReceivedMail[]> {
  const response = await fetch(`${TEST_STACK_ADDRESS.mailInboxUrl}/api/email`);
  return z
    .array(receivedMailSchema)
    .parse(await response.json())
    .filter(({ to }) => to.some((recipient) => recipient.address === address))
    .sort((first, second) => first.time.localeCompare(second.time));
}

/** Waits until `address` has `minCount` messages and returns the newest. */
export function waitForMail(address: string, minCount = 1): Promise<ReceivedMail> {
  return waitUntil(async () => {
    const messages = await readMail(address);
    const newestMessage = messages.at(-1);
    if (newestMessage && messages.length >= minCount) return newestMessage;
    throw new Error(`address "${address}" has ${messages.length} messages, expected ${minCount}`);
  });
}

/** Returns the pushes that the emulated functions sent to the device with `token`. */
export function readPushes(token: string): Promise<PushMessage[]> {
  return readFakePushes(TEST_STACK_ADDRESS, token);
}

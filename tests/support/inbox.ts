import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { readFakePushes } from '../../dev/push/fakePushChannel';
import { type InboxMessage, readInboxMessages } from '../../dev/stack/mailInbox';
import { TEST_STACK_ADDRESS } from './emulatorAddresses';
import { waitUntil } from './waitUntil';

/** Returns the mail that the emulated functions sent to `address` over SMTP, oldest first. */
export async function readMail(address: string): Promise<InboxMessage[]> {
  const messages = await readInboxMessages(TEST_STACK_ADDRESS);
  return messages.filter(({ to }) => to.some((recipient) => recipient.address === address));
}

/** Waits until `address` has `minCount` messages and returns the newest. */
export function waitForMail(address: string, minCount = 1): Promise<InboxMessage> {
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

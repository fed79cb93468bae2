import { extractEmailCode } from '@fresh-sheet/domain/accounts/emailCode';
import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { readFakePushes } from '../../dev/push/fakePushChannel';
import { type InboxMessage, readInboxMessages } from '../../dev/stack/mailInbox';
import { TEST_STACK_ADDRESS } from './emulatorAddresses';
import { waitUntil } from './waitUntil';

/** Waits until the emulated functions have sent mail to `address`, and returns the newest. */
export function waitForMail(address: string): Promise<InboxMessage> {
  return waitUntil(async () => {
    const messages = await readInboxMessages(TEST_STACK_ADDRESS);
    const newestMessage = messages
      .filter(({ to }) => to.some((recipient) => recipient.address === address))
      .at(-1);
    if (!newestMessage) throw new Error(`address "${address}" has no messages`);
    return newestMessage;
  });
}

export async function waitForEmailCode(address: string): Promise<string> {
  return extractEmailCode((await waitForMail(address)).subject);
}

/** Returns the pushes that the emulated functions sent to the device with `token`. */
export function readPushes(token: string): Promise<PushMessage[]> {
  return readFakePushes(TEST_STACK_ADDRESS, token);
}

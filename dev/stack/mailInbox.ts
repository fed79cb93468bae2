import type { StackAddress } from './stackAddress';

export interface InboxMessage {
  to: { address: string }[];
  subject: string;
  text: string;
  html: string;
}

/** Returns every message in the local mail inbox, oldest first. */
export async function readInboxMessages({ mailInboxUrl }: StackAddress): Promise<InboxMessage[]> {
  const response = await fetch(`${mailInboxUrl}/api/email`);
  return (await response.json()) as InboxMessage[];
}

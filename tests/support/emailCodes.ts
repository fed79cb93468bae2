import { extractEmailCode } from '@fresh-sheet/domain/accounts/emailCode';
import { createUniqueId } from './builders';
import type { TestServerContext } from './serverContext';

export function createUniqueEmail(): string {
  return `${createUniqueId('skater')}@example.com`;
}

/** Returns the code in the last message that an in-process handler sent. */
export function getLastSentCode({ mailer }: TestServerContext): string {
  return extractEmailCode(mailer.messages.at(-1)?.subject ?? '');
}

export function createWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

import type { PushMessage, PushRegistration } from '@fresh-sheet/domain/notifications/push';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import type { Mailer, MailMessage } from '@fresh-sheet/functions/mail/mailer';
import type { PushResult, PushSender } from '@fresh-sheet/functions/push/pushSender';
import { buildDevConfig } from '../../dev/functions/devConfig';
import { auth, db } from './adminClient';
import { TEST_STACK_ADDRESS } from './emulatorAddresses';

/** Holds its creation time until a test moves it. */
class ManualClock {
  private epochMs = Date.now();

  now(): number {
    return this.epochMs;
  }

  set(epochMs: number): void {
    this.epochMs = epochMs;
  }

  advance(durationMs: number): void {
    this.epochMs += durationMs;
  }
}

class RecordingMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  async send(message: MailMessage): Promise<void> {
    this.messages.push(message);
  }
}

class RecordingPushSender implements PushSender {
  readonly pushes: { registration: PushRegistration; message: PushMessage }[] = [];

  async send(registration: PushRegistration, message: PushMessage): Promise<PushResult> {
    this.pushes.push({ registration, message });
    return 'sent';
  }
}

export interface TestServerContext extends ServerContext {
  clock: ManualClock;
  mailer: RecordingMailer;
  pushSender: RecordingPushSender;
}

/**
 * Creates the context for calling a handler or job in the test's own process. The Functions
 * emulator runs one call at a time on the system clock, so it cannot test concurrency or time.
 */
export function createTestContext(
  overrides: Partial<Omit<ServerContext, 'clock' | 'mailer' | 'pushSender'>> = {},
): TestServerContext {
  return {
    db,
    auth,
    clock: new ManualClock(),
    mailer: new RecordingMailer(),
    pushSender: new RecordingPushSender(),
    geocoder: { geocode: async () => null },
    getConfig: () => buildDevConfig(TEST_STACK_ADDRESS),
    ...overrides,
  };
}

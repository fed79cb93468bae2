import type { PushMessage, PushRegistration } from '@fresh-sheet/domain/notifications/push';
import type { PermissionState, Unsubscribe } from '@/lib/services/deviceServices';
import type { PushEvent, PushGateway } from '@/lib/services/pushGateway';

/** Records registrations, and replays messages to the app on request. */
export class FakePushGateway implements PushGateway {
  permission: PermissionState = 'undetermined';
  /** Answers the system prompt that `register` shows while `permission` is 'undetermined'. */
  answerPrompt: () => Promise<PermissionState> = async () => 'granted';
  readonly registrations: PushRegistration[] = [];
  readonly token: string;
  private readonly handlers = new Set<(event: PushEvent) => void>();

  constructor(token: string) {
    this.token = token;
  }

  async register(): Promise<PushRegistration | null> {
    if (this.permission === 'undetermined') this.permission = await this.answerPrompt();
    if (this.permission !== 'granted') return null;
    const registration: PushRegistration = { platform: 'ios', token: this.token, isSandbox: true };
    this.registrations.push(registration);
    return registration;
  }

  async unregister(): Promise<void> {
    this.registrations.length = 0;
  }

  onReceive(handler: (event: PushEvent) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async permissionState(): Promise<PermissionState> {
    return this.permission;
  }

  replay(type: PushEvent['type'], { data }: Pick<PushMessage, 'data'>): void {
    for (const handler of this.handlers) handler({ type, data });
  }
}

import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import type { Mailer } from './mailer';

// nodemailer's default timeouts are longer than a function's lifetime.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;
const IMPLICIT_TLS_PORT = 465;

interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  /** When set, the connection must use TLS before they are sent. */
  credentials?: { user: string; pass: string };
}

/** `getSettings` runs on each send, because secrets are unreadable while functions are deployed. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async send(message): Promise<void> {
      const { host, port, from, credentials } = getSettings();
      const { default: nodemailer } = await import('nodemailer');
      const transport = nodemailer.createTransport({
        host,
        port,
        auth: credentials,
        secure: port === IMPLICIT_TLS_PORT,
        requireTLS: credentials !== undefined,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from, ...message });
    },
  };
}

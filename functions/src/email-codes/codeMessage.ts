import { EMAIL_CODE_LIFETIME_MINUTES } from '@fresh-sheet/domain/accounts/emailCode';
import { html } from 'hono/html';
import type { MailMessage } from '../mail/mailer';
import type { EmailCodeTarget } from './storedEmailCode';

const EXPIRY_NOTE = `It works once and expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`;
const SAFETY_NOTE =
  "Didn't ask for this? You can ignore this e-mail. Never share the code: we won't ask you for it.";

interface Wording {
  heading: string;
  instruction: string;
}

function getWording(purpose: EmailCodeTarget['purpose'], rinkName: string): Wording {
  switch (purpose) {
    case 'sign_in':
      return {
        heading: 'Your sign-in code',
        instruction: 'Enter this code in Fresh Sheet to sign in.',
      };
    case 'claim':
      return {
        heading: 'Confirm your rink claim',
        instruction: `Enter this code in Fresh Sheet to confirm your claim to ${rinkName}.`,
      };
    case 'account_deletion':
      return {
        heading: 'Confirm account deletion',
        instruction:
          'Enter this code on the deletion page to delete your Fresh Sheet account for good.',
      };
  }
}

// Mail clients drop style sheets, SVG and flex layout, so this uses tables and inline styles.
function renderHtmlBody({ heading, instruction }: Wording, code: string): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body style="margin: 0; padding: 24px 12px; background: #F1F5F8">
        <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
          style="max-width: 480px; color: #0E1A24; font: 16px/24px Inter, Helvetica, Arial, sans-serif">
          <tr>
            <td style="padding: 24px; border-radius: 16px 16px 0 0; background: #0B1117">
              <div style="color: #F3F8FB; font-size: 20px; font-weight: 700">Fresh Sheet</div>
              <div style="color: #5FE3FF; font-size: 14px">Find good ice.</div>
            </td>
          </tr>
          <tr>
            <td style="padding: 28px 24px; border-radius: 0 0 16px 16px; background: #FFFFFF">
              <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px">${heading}</h1>
              <p style="margin: 0; color: #526575">${instruction}</p>
              <p style="margin: 20px 0; padding: 22px 0; border-radius: 12px; background: #F1F5F8;
                font-size: 36px; font-weight: 700; letter-spacing: 8px; text-align: center">${code}</p>
              <p style="margin: 0; color: #526575; font-size: 14px">${EXPIRY_NOTE}</p>
            </td>
          </tr>
          <tr>
            <td style="padding: 20px 24px; color: #526575; font-size: 13px; line-height: 19px">
              ${SAFETY_NOTE}
            </td>
          </tr>
        </table>
      </body>
    </html>`.toString();
}

export function buildCodeMessage(
  { purpose, email }: EmailCodeTarget,
  code: string,
  rinkName = 'your rink',
): MailMessage {
  const wording = getWording(purpose, rinkName);
  return {
    to: email,
    // The code comes first so that a lock-screen preview shows it.
    subject: `${code} is your Fresh Sheet code`,
    text: [wording.heading, wording.instruction, code, EXPIRY_NOTE, SAFETY_NOTE].join('\n\n'),
    html: renderHtmlBody(wording, code),
  };
}

import { EMAIL_CODE_LIFETIME_MINUTES } from '@fresh-sheet/domain/accounts/emailCode';
import { html } from 'hono/html';
import type { ServerConfig } from '../../core/serverContext';
import { type Page, renderSupportLink } from '../layout';

const QUESTIONS = [
  {
    question: "My code didn't arrive",
    answer: `Check the address and your spam folder, then send a new code. Only the newest one works, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
  },
  {
    question: 'A rink is missing or wrong',
    answer:
      'Choose “Add a rink” in Profile, or “Report a problem” at the foot of the rink’s page. A moderator checks each one.',
  },
  {
    question: 'I run a rink',
    answer:
      'Open your rink and choose “Claim this rink”. Once approved, you can edit its details, publish schedules and reply to reviews.',
  },
  {
    question: 'My report is still pending',
    answer:
      'It is saved on your phone, and sends by itself the next time the app is open with a connection and you are signed in.',
  },
  {
    question: 'Someone is being abusive',
    answer:
      'Use the menu on their post or note to flag it or block them. If anyone is in danger, call 911.',
  },
  {
    question: 'My account is suspended',
    answer:
      'Write to us from the address you sign in with, and a moderator will take another look.',
  },
];

export function buildSupportPage(config: ServerConfig): Page {
  const answers = QUESTIONS.map(
    ({ question, answer }) =>
      html`<hgroup><h2>${question}</h2><p class="muted">${answer}</p></hgroup>`,
  );
  const content = html`
    <hgroup>
      <h1>Help and support</h1>
      <p class="muted">Can't find your answer below? Write to ${renderSupportLink(config)}.</p>
    </hgroup>
    <div class="card rows">${answers}</div>
    <a class="button primary" href="mailto:${config.supportEmail}">E-mail support</a>`;
  return { title: 'Help and support', description: 'Answers, and how to reach us.', content };
}

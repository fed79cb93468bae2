import { html } from 'hono/html';
import type { ServerConfig } from '../../core/serverContext';
import { RINK_ART } from '../artwork';
import { type Page, renderOpenAppButton, renderStoreLinks } from '../layout';

const MESSAGES = {
  home: {
    title: 'Know before you lace up',
    description: 'Rinks, ice reports, schedules and free agents across the US and Canada.',
  },
  notFound: {
    title: 'Nothing on this sheet',
    description: 'This link is mistyped, or what it led to is no longer on Fresh Sheet.',
  },
  error: {
    title: "That didn't work",
    description: 'Something went wrong on our side. Try again in a moment.',
  },
};

export function buildMessagePage(config: ServerConfig, messageName: keyof typeof MESSAGES): Page {
  const { title, description } = MESSAGES[messageName];
  const content = html`
    ${RINK_ART}
    <hgroup>
      <h1>${title}</h1>
      <p class="muted">${description}</p>
    </hgroup>
    <section>${renderOpenAppButton('')}</section>
    ${renderStoreLinks(config)}`;
  return { title, description, content };
}

import { html } from 'hono/html';
import { RINK_ART } from '../artwork';
import { INSTALL_HINT, type Page, renderOpenAppButton } from '../layout';

function buildMessagePage(title: string, description: string): Page {
  const content = html`
    ${RINK_ART}
    <hgroup>
      <h1>${title}</h1>
      <p class="muted">${description}</p>
    </hgroup>
    <section>${renderOpenAppButton('')} ${INSTALL_HINT}</section>`;
  return { title, description, content };
}

export const HOME_PAGE = buildMessagePage(
  'Know before you lace up',
  'Rinks, ice reports, schedules and free agents across the US and Canada.',
);

export const NOT_FOUND_PAGE = buildMessagePage(
  'Nothing on this sheet',
  'This link is mistyped, or what it led to is no longer on Fresh Sheet.',
);

export const ERROR_PAGE = buildMessagePage(
  "That didn't work",
  'Something went wrong on our side. Try again in a moment.',
);

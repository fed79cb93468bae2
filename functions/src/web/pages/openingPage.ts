import { documentIdSchema } from '@fresh-sheet/domain/fields/documentId';
import { SKILL_DESCRIPTIONS, SKILL_LABELS } from '@fresh-sheet/domain/free-agency/skill';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildGoogleDirectionsUrl } from '@fresh-sheet/domain/links/googleDirectionsUrl';
import {
  getOpeningStatus,
  type Opening,
  openingSchema,
} from '@fresh-sheet/domain/openings/opening';
import {
  formatGameStart,
  formatOpeningTitle,
  formatOpenSpots,
  formatSpotTitle,
  OPENING_STATUS_LABELS,
} from '@fresh-sheet/domain/openings/openingFormat';
import { getRefusalMessage } from '@fresh-sheet/domain/refusals/refusal';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { html } from 'hono/html';
import { readDocument } from '../../core/documents';
import type { ServerContext } from '../../core/serverContext';
import { getOpeningReference } from '../../openings/openingStore';
import { RINK_ART } from '../artwork';
import {
  type Markup,
  type Page,
  renderOpenAppButton,
  renderPageLink,
  renderStoreLinks,
} from '../layout';

function renderDetail(title: Markup | string, description: string): Markup {
  return html`<div><b>${title}</b><p class="secondary">${description}</p></div>`;
}

/** Leaves out everything that the poster typed, which can hold a name or a phone number. */
function buildOpeningPage({ clock, getConfig }: ServerContext, opening: Opening): Page {
  const status = getOpeningStatus(opening, clock.now());
  const isOpen = status === 'open';
  const title = isOpen ? formatOpeningTitle(opening) : formatSpotTitle(opening);
  const availability = isOpen ? formatOpenSpots(opening) : OPENING_STATUS_LABELS[status];
  const rinkPath = buildAppPath('rink', opening.rinkId);
  const rinkLink = renderPageLink(getConfig(), rinkPath, opening.rinkName);

  const content = html`
    ${RINK_ART}
    <hgroup>
      <h1>${title}</h1>
      <p class="muted">${joinDetails(availability, formatTownName(opening))}</p>
    </hgroup>
    ${!isOpen && html`<p class="notice">${getRefusalMessage({ errorCode: `opening_${status}` })}</p>`}
    <div class="card rows">
      ${renderDetail(formatGameStart(opening), 'Local time at the rink')}
      ${renderDetail(rinkLink, opening.address ?? formatTownName(opening))}
      ${renderDetail(SKILL_LABELS[opening.skill], SKILL_DESCRIPTIONS[opening.skill])}
    </div>
    <section>
      ${isOpen && html`<p class="centered">Can you make it? Open the app and tap <b>I can play</b>.</p>`}
      <div class="buttons">
        ${renderOpenAppButton(buildAppPath('opening', opening.id))}
        <a class="button" href="${buildGoogleDirectionsUrl(opening)}">Directions</a>
      </div>
    </section>
    ${renderStoreLinks(getConfig())}`;
  const description = joinDetails(formatGameStart(opening), opening.rinkName, availability);
  return { title, description, content };
}

/** Returns null unless `openingId`, which comes from the URL, names an opening that is not hidden. */
export async function loadOpeningPage(
  context: ServerContext,
  openingId: string,
): Promise<Page | null> {
  if (!documentIdSchema.safeParse(openingId).success) return null;
  const opening = await readDocument(getOpeningReference(context.db, openingId), openingSchema);
  return opening && !opening.isHidden ? buildOpeningPage(context, opening) : null;
}

import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { documentIdSchema } from '@fresh-sheet/domain/fields/documentId';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildGoogleDirectionsUrl } from '@fresh-sheet/domain/links/googleDirectionsUrl';
import { resolvePhotoUrl } from '@fresh-sheet/domain/photos/photoUrl';
import { getAverageRating } from '@fresh-sheet/domain/reviews/starCounts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { formatRinkType, SURFACE_NOUNS } from '@fresh-sheet/domain/rinks/rinkLabels';
import type { Schedule } from '@fresh-sheet/domain/schedules/schedule';
import { listNextOccurrences } from '@fresh-sheet/domain/schedules/upcomingOccurrences';
import { type RinkSummary, rinkSummarySchema } from '@fresh-sheet/domain/summaries/rinkSummary';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { html } from 'hono/html';
import { readDocument } from '../../core/documents';
import type { ServerContext } from '../../core/serverContext';
import { readActiveRink } from '../../rinks/activeRinks';
import { readSchedule } from '../../schedules/scheduleStore';
import { RINK_ART } from '../artwork';
import { type Page, renderOpenAppButton, renderStoreLinks } from '../layout';
import {
  renderContactDetails,
  renderDataCredits,
  renderLatestReport,
  renderOccurrences,
  renderOpenStatus,
} from './rinkSections';

const OCCURRENCE_COUNT = 5;

function buildRinkPage(
  { clock, getConfig }: ServerContext,
  rink: Rink,
  summary: RinkSummary | null,
  schedule: Schedule | null,
): Page {
  const now = clock.now();
  const rinkTime = getZonedTime(now, rink.timeZone);
  const sessions = schedule?.sessions ?? [];
  const occurrences = listNextOccurrences(sessions, rink.timeZone, now, OCCURRENCE_COUNT);
  const averageRating = summary && getAverageRating(summary.starCounts);
  const description = joinDetails(
    formatRinkType(rink),
    formatTownName(rink),
    averageRating !== null && `★ ${averageRating.toFixed(1)}`,
  );
  const [photoUrl] = rink.photoUrls;
  const imageUrl = photoUrl && resolvePhotoUrl(getConfig().functionsBaseUrl, photoUrl, 'full');

  const content = html`
    ${imageUrl ? html`<img class="hero" src="${imageUrl}" alt="" />` : RINK_ART}
    <hgroup>
      <h1>${rink.name}</h1>
      <p class="muted">${description}</p>
      ${renderOpenStatus(rink, rinkTime)}
    </hgroup>
    <div class="buttons">
      ${renderOpenAppButton(buildAppPath('rink', rink.id))}
      <a class="button" href="${buildGoogleDirectionsUrl(rink)}">Directions</a>
    </div>
    <section>
      <h2 class="label">${SURFACE_NOUNS[rink.surface]} right now</h2>
      ${renderLatestReport(summary?.latestReport ?? null, now)}
    </section>
    <section>
      <h2 class="label">Next sessions</h2>
      ${renderOccurrences(occurrences, rinkTime.date)}
    </section>
    <section>
      <h2 class="label">Getting there</h2>
      ${renderContactDetails(rink)} ${renderDataCredits(rink)}
    </section>
    ${renderStoreLinks(getConfig())}`;
  return { title: rink.name, description, imageUrl, content };
}

/** Returns null unless `rinkId`, which comes from the URL, names an active rink. */
export async function loadRinkPage(context: ServerContext, rinkId: string): Promise<Page | null> {
  if (!documentIdSchema.safeParse(rinkId).success) return null;

  const { db } = context;
  const [rink, summary, schedule] = await Promise.all([
    readActiveRink(db, rinkId),
    readDocument(db.collection(COLLECTIONS.rinkSummaries).doc(rinkId), rinkSummarySchema),
    readSchedule(db, rinkId),
  ]);
  return rink && buildRinkPage(context, rink, summary, schedule);
}

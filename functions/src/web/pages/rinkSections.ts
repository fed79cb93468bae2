import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import {
  getConditionLabel,
  getConditionLevel,
  getReportCondition,
} from '@fresh-sheet/domain/reports/condition';
import { getReportFreshness } from '@fresh-sheet/domain/reports/freshness';
import type { Report } from '@fresh-sheet/domain/reports/report';
import { SUB_STATUS_LABELS } from '@fresh-sheet/domain/reports/reportLabels';
import { getOpenStatus } from '@fresh-sheet/domain/rinks/openStatus';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { getWebsiteHost } from '@fresh-sheet/domain/rinks/website';
import { formatAgeRange } from '@fresh-sheet/domain/schedules/ageRange';
import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { formatShortDay } from '@fresh-sheet/domain/schedules/sessionFormat';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import {
  formatClockTime,
  formatDuration,
  formatRelativeTime,
} from '@fresh-sheet/domain/time/timeFormat';
import type { ZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { html } from 'hono/html';
import type { Markup } from '../layout';

export function renderOpenStatus({ hours }: Rink, rinkTime: ZonedTime): Markup | null {
  if (!hours) return null;
  const { isOpen, detail } = getOpenStatus(hours, rinkTime);
  const status = isOpen ? html`<b class="positive">Open</b>` : html`<b class="negative">Closed</b>`;
  return html`<p class="muted">${status} ${detail}</p>`;
}

/** Leaves out the author, so that search engines never learn where a person skates. */
export function renderLatestReport(report: Report | null, now: number): Markup {
  if (!report || getReportFreshness(report.observedAt, now) === 'stale') {
    return html`<p class="card muted">No report in the last 24 hours. File one in the app.</p>`;
  }

  const condition = getReportCondition(report);
  const tags = report.subStatus.map((subStatus) => html`<b>${SUB_STATUS_LABELS[subStatus]}</b>`);
  return html`
    <div class="card">
      <div class="row">
        <b class="marker ${getConditionLevel(condition)}">${condition.isClosed ? '×' : report.rating}</b>
        <div>
          <b>${getConditionLabel(condition)}</b>
          <p class="secondary">Reported ${formatRelativeTime(report.observedAt, now)}</p>
        </div>
      </div>
      ${tags.length > 0 && html`<div class="tags">${tags}</div>`}
      ${report.note && html`<p>${report.note}</p>`}
    </div>`;
}

function renderOccurrence(occurrence: Occurrence, today: LocalDate): Markup {
  const { session, date, startMinute, durationMinutes, isCancelled } = occurrence;
  const details = joinDetails(
    formatDuration(durationMinutes),
    formatAgeRange(session),
    session.priceNote,
  );
  const description = isCancelled
    ? html`<s>${session.title}</s><p class="secondary negative">Cancelled</p>`
    : html`<b>${session.title}</b><p class="secondary">${details}</p>`;
  return html`
    <li class="row">
      <div class="row-start">
        <b>${formatClockTime(startMinute)}</b>
        <p class="secondary">${formatShortDay(date, today)}</p>
      </div>
      <div>${description}</div>
    </li>`;
}

export function renderOccurrences(occurrences: Occurrence[], today: LocalDate): Markup {
  if (occurrences.length === 0) {
    return html`<p class="card muted">No upcoming sessions are published. Check with the rink.</p>`;
  }
  return html`
    <ul class="card rows">${occurrences.map((occurrence) => renderOccurrence(occurrence, today))}</ul>
    <p class="secondary">Times are local to the rink.</p>`;
}

function renderDetailRow(label: string, value: Markup | string): Markup {
  return html`<div class="row"><dt class="row-start muted">${label}</dt><dd>${value}</dd></div>`;
}

export function renderContactDetails(rink: Rink): Markup {
  const { address, phone, website } = rink;
  const phoneLink = phone && html`<a href="tel:${phone}">${formatPhoneNumber(phone)}</a>`;
  const websiteLink =
    website && html`<a href="${website}" rel="ugc">${getWebsiteHost(website)}</a>`;
  return html`
    <dl class="card rows">
      ${renderDetailRow('Address', [address, formatTownName(rink)].filter(Boolean).join(', '))}
      ${phoneLink && renderDetailRow('Phone', phoneLink)}
      ${websiteLink && renderDetailRow('Website', websiteLink)}
    </dl>`;
}

export function renderDataCredits({ source }: Rink): Markup[] {
  return (source?.credits ?? []).map(({ text, url }) => {
    const credit = url ? html`<a href="${url}">${text}</a>` : text;
    return html`<p class="secondary">Rink data: ${credit}</p>`;
  });
}

import type { Listing } from '../free-agency/listing';
import type { Note } from '../free-agency/note';
import { POSITION_LABELS } from '../free-agency/position';
import { SKILL_LABELS } from '../free-agency/skill';
import { formatTownName } from '../geo/town';
import type { Opening } from '../openings/opening';
import { getPhotoId } from '../photos/photoUrl';
import type { Report } from '../reports/report';
import { RATING_LABELS, SUB_STATUS_LABELS } from '../reports/reportLabels';
import type { Review } from '../reviews/review';
import type { Rink } from '../rinks/rink';
import { formatRinkType } from '../rinks/rinkLabels';
import { formatCount } from '../text/countFormat';
import { joinDetails } from '../text/joinDetails';
import type { ContentSnapshot, TargetSnapshot } from './contentSnapshot';

const ABSENT_FIELDS = {
  authorId: null,
  rink: null,
  title: null,
  text: null,
  photoUrl: null,
  postedAt: null,
};

export function buildReportSnapshot(report: Report): ContentSnapshot {
  const subStatusLabels = report.subStatus.map((subStatus) => SUB_STATUS_LABELS[subStatus]);
  return {
    kind: 'report',
    id: report.id,
    authorId: report.userId,
    rink: { id: report.rinkId, name: report.rinkName },
    title: joinDetails(`${RATING_LABELS[report.rating]} (${report.rating}/5)`, ...subStatusLabels),
    text: report.note,
    photoUrl: report.photoUrl,
    postedAt: report.observedAt,
  };
}

export function buildReviewSnapshot(review: Review): ContentSnapshot {
  return {
    ...ABSENT_FIELDS,
    kind: 'review',
    id: review.id,
    authorId: review.userId,
    rink: { id: review.rinkId, name: review.rinkName },
    title: formatCount(review.stars, 'star'),
    text: review.body,
    postedAt: review.createdAt,
  };
}

export function buildReplySnapshot(review: Review): ContentSnapshot | null {
  if (review.managerReply === null) return null;
  return {
    ...ABSENT_FIELDS,
    kind: 'reply',
    id: review.id,
    rink: { id: review.rinkId, name: review.rinkName },
    text: review.managerReply,
    postedAt: review.replyAt,
  };
}

export function buildPhotoSnapshot({ id, name }: Rink, photoUrl: string): ContentSnapshot {
  return {
    ...ABSENT_FIELDS,
    kind: 'photo',
    id: getPhotoId(photoUrl),
    rink: { id, name },
    photoUrl,
  };
}

export function buildListingSnapshot(listing: Listing): ContentSnapshot {
  const positionText = listing.positions.map((position) => POSITION_LABELS[position]).join(', ');
  return {
    ...ABSENT_FIELDS,
    kind: 'listing',
    id: listing.id,
    authorId: listing.userId,
    title: listing.displayName,
    text: joinDetails(positionText, SKILL_LABELS[listing.skill], formatTownName(listing.town)),
    postedAt: listing.updatedAt,
  };
}

export function buildOpeningSnapshot(opening: Opening): ContentSnapshot {
  const positionText = `${POSITION_LABELS[opening.position]} needed`;
  return {
    ...ABSENT_FIELDS,
    kind: 'opening',
    id: opening.id,
    authorId: opening.userId,
    rink: { id: opening.rinkId, name: opening.rinkName },
    title: joinDetails(opening.teamName, positionText, opening.cost),
    text: opening.note,
    postedAt: opening.createdAt,
  };
}

export function buildNoteSnapshot({ id, senderId, text, createdAt }: Note): ContentSnapshot {
  return { ...ABSENT_FIELDS, kind: 'note', id, authorId: senderId, text, postedAt: createdAt };
}

export function buildRinkSnapshot(rink: Rink): TargetSnapshot {
  return {
    ...ABSENT_FIELDS,
    kind: 'rink',
    id: rink.id,
    rink: { id: rink.id, name: rink.name },
    text: joinDetails(formatRinkType(rink), rink.address, formatTownName(rink)),
  };
}

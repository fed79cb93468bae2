import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { listingSchema } from '@fresh-sheet/domain/free-agency/listing';
import {
  buildListingSnapshot,
  buildOpeningSnapshot,
  buildReplySnapshot,
  buildReportSnapshot,
  buildReviewSnapshot,
} from '@fresh-sheet/domain/moderation/buildSnapshots';
import type { ContentSnapshot } from '@fresh-sheet/domain/moderation/contentSnapshot';
import { hiddenContentSchema } from '@fresh-sheet/domain/moderation/hiddenContent';
import { openingSchema } from '@fresh-sheet/domain/openings/opening';
import { reportSchema } from '@fresh-sheet/domain/reports/report';
import { reviewSchema } from '@fresh-sheet/domain/reviews/review';
import { orderBy } from 'firebase/firestore';
import type { z } from 'zod';
import { buildScopeConstraints, type Scope } from './scope';
import { type PagedData, usePagedDocuments } from './usePagedDocuments';

export type FeedName = 'reports' | 'reviews' | 'listings' | 'openings' | 'hidden';

export interface FeedItem {
  content: ContentSnapshot;
  isHidden: boolean;
  reply?: ContentSnapshot | null;
}

interface Feed {
  collectionId: string;
  timeField: string;
  scopeFields: Record<Scope['kind'], string>;
  itemSchema: z.ZodType<FeedItem>;
}

const CONTENT_SCOPE_FIELDS = { user: 'userId', rink: 'rinkId' };

const FEEDS: Record<FeedName, Feed> = {
  reports: {
    collectionId: COLLECTIONS.reports,
    timeField: 'observedAt',
    scopeFields: CONTENT_SCOPE_FIELDS,
    itemSchema: reportSchema.transform((report) => ({
      content: buildReportSnapshot(report),
      isHidden: report.status === 'hidden',
    })),
  },
  reviews: {
    collectionId: COLLECTIONS.reviews,
    timeField: 'createdAt',
    scopeFields: CONTENT_SCOPE_FIELDS,
    itemSchema: reviewSchema.transform((review) => ({
      content: buildReviewSnapshot(review),
      isHidden: review.status === 'hidden',
      reply: buildReplySnapshot(review),
    })),
  },
  listings: {
    collectionId: COLLECTIONS.freeAgents,
    timeField: 'updatedAt',
    scopeFields: CONTENT_SCOPE_FIELDS,
    itemSchema: listingSchema.transform((listing) => ({
      content: buildListingSnapshot(listing),
      isHidden: listing.status === 'hidden',
    })),
  },
  openings: {
    collectionId: COLLECTIONS.benchOpenings,
    timeField: 'createdAt',
    scopeFields: CONTENT_SCOPE_FIELDS,
    itemSchema: openingSchema.transform((opening) => ({
      content: buildOpeningSnapshot(opening),
      isHidden: opening.isHidden,
    })),
  },
  hidden: {
    collectionId: COLLECTIONS.hiddenContent,
    timeField: 'hiddenAt',
    scopeFields: { user: 'content.authorId', rink: 'content.rink.id' },
    itemSchema: hiddenContentSchema.transform(({ content }) => ({ content, isHidden: true })),
  },
};

/** Follows one kind of content, newest first, whether it is visible or hidden. */
export function useContentFeed(feedName: FeedName, scope?: Scope): PagedData<FeedItem> {
  const { collectionId, timeField, scopeFields, itemSchema } = FEEDS[feedName];
  return usePagedDocuments(collectionId, itemSchema, [
    ...buildScopeConstraints(scope, scopeFields),
    orderBy(timeField, 'desc'),
  ]);
}

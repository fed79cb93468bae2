import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { listingSchema } from '@fresh-sheet/domain/free-agency/listing';
import {
  buildListingSnapshot,
  buildOpeningSnapshot,
  buildReportSnapshot,
  buildReviewSnapshot,
} from '@fresh-sheet/domain/moderation/buildSnapshots';
import type { ContentSnapshot } from '@fresh-sheet/domain/moderation/contentSnapshot';
import { openingSchema } from '@fresh-sheet/domain/openings/opening';
import { reportSchema } from '@fresh-sheet/domain/reports/report';
import { reviewSchema } from '@fresh-sheet/domain/reviews/review';
import type { z } from 'zod';
import type { ContentStore } from './contentStore';

interface VisibilityField {
  name: string;
  visibleValue: string | boolean;
  hiddenValue: string | boolean;
}

const STATUS_FIELD = { name: 'status', visibleValue: 'visible', hiddenValue: 'hidden' };
const IS_HIDDEN_FIELD = { name: 'isHidden', visibleValue: false, hiddenValue: true };

/** Creates the store for content that is a whole document, which the rules hide by `field`. */
function createDocumentStore(
  collectionId: string,
  snapshotSchema: z.ZodType<ContentSnapshot>,
  field: VisibilityField = STATUS_FIELD,
): ContentStore {
  return {
    readVisible: async (db, transaction, id) => {
      const document = await transaction.get(db.collection(collectionId).doc(id));
      if (document.get(field.name) !== field.visibleValue) return null;
      return {
        snapshot: snapshotSchema.parse(document.data()),
        hide: () => transaction.update(document.ref, field.name, field.hiddenValue),
      };
    },
    prepareRestore: async (db, transaction, { id }) => {
      const document = await transaction.get(db.collection(collectionId).doc(id));
      if (!document.exists) return null;
      return () => transaction.update(document.ref, field.name, field.visibleValue);
    },
  };
}

export const reportStore = createDocumentStore(
  COLLECTIONS.reports,
  reportSchema.transform(buildReportSnapshot),
);

export const reviewStore = createDocumentStore(
  COLLECTIONS.reviews,
  reviewSchema.transform(buildReviewSnapshot),
);

export const listingStore = createDocumentStore(
  COLLECTIONS.freeAgents,
  listingSchema.transform(buildListingSnapshot),
);

export const openingStore = createDocumentStore(
  COLLECTIONS.benchOpenings,
  openingSchema.transform(buildOpeningSnapshot),
  IS_HIDDEN_FIELD,
);

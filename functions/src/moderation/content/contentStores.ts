import type { ContentKind } from '@fresh-sheet/domain/moderation/contentTarget';
import type { ContentStore } from './contentStore';
import { listingStore, openingStore, reportStore, reviewStore } from './documentStores';
import { noteStore } from './noteStore';
import { replyStore } from './replyStore';
import { rinkPhotoStore } from './rinkPhotoStore';

export const CONTENT_STORES: Record<ContentKind, ContentStore> = {
  report: reportStore,
  review: reviewStore,
  reply: replyStore,
  photo: rinkPhotoStore,
  listing: listingStore,
  opening: openingStore,
  note: noteStore,
};

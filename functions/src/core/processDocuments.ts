import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { iteratePages } from './documents';

const CONCURRENT_DOCUMENT_COUNT = 20;

/**
 * Runs a job's `processDocument` on every match of `query`. A failure is logged and does not hold
 * up the other documents; the job's next run tries that document again.
 */
export async function processDocuments(
  query: Query,
  processDocument: (document: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  for await (const page of iteratePages(query, CONCURRENT_DOCUMENT_COUNT)) {
    await Promise.all(
      page.map((document) =>
        processDocument(document).catch((error) =>
          logger.error(`processing "${document.ref.path}" failed`, error),
        ),
      ),
    );
  }
}

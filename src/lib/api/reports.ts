import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Report, reportSchema } from '@fresh-sheet/domain/reports/report';
import { limit, orderBy, query } from 'firebase/firestore';
import { buildPrivateKey, buildPublicKey } from '@/lib/offline/queryKeys';
import { queryRinkContributions, queryUserContributions } from './contributionQueries';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';

const NEWEST_FIRST = orderBy('observedAt', 'desc');

export function createRinkReportsSource(
  firebase: FirebaseClient,
  rinkId: string,
  maxCount: number,
): LiveSource<Report[]> {
  const reports = queryRinkContributions(firebase, COLLECTIONS.reports, rinkId);
  const page = query(reports, NEWEST_FIRST, limit(maxCount));
  return createListSource(buildPublicKey('reports', rinkId), page, reportSchema);
}

export function createUserReportsSource(
  firebase: FirebaseClient,
  uid: string,
  maxCount: number,
): LiveSource<Report[]> {
  const reports = queryUserContributions(firebase, COLLECTIONS.reports, uid);
  const page = query(reports, NEWEST_FIRST, limit(maxCount));
  return createListSource(buildPrivateKey(uid, 'reports'), page, reportSchema);
}

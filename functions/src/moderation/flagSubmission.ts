import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildRinkSnapshot } from '@fresh-sheet/domain/moderation/buildSnapshots';
import { type ContentTarget, getTargetKey } from '@fresh-sheet/domain/moderation/contentTarget';
import type { Flag } from '@fresh-sheet/domain/moderation/flag';
import type {
  flagContentContract,
  flagRinkContract,
} from '@fresh-sheet/domain/moderation/flagContracts';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { requireActiveRink } from '../core/authorization';
import { createKeyedHash } from '../core/keyedHash';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { runUserTransaction } from '../core/userTransaction';
import { CONTENT_STORES } from './content/contentStores';
import { readNote } from './content/noteStore';

const FLAG_RATE_LIMIT: RateLimit = { name: 'flags', maxCount: 30, windowMs: DAY_MS };

/** An identical flag by the same user is ignored, so a resend after a lost reply is harmless. */
async function storeFlag(
  context: ServerContext,
  transaction: Transaction,
  reporterId: string,
  fields: Pick<Flag, 'content' | 'reason' | 'details'>,
): Promise<null> {
  const { content, reason, details } = fields;
  const targetKey = getTargetKey(content);
  const id = createKeyedHash(context, 'flag', targetKey, reporterId, reason, details ?? '');
  const reference = context.db.collection(COLLECTIONS.contentFlags).doc(id);
  if ((await transaction.get(reference)).exists) return null;

  const recordUse = await checkRateLimit(context, transaction, FLAG_RATE_LIMIT, reporterId);
  const flag: Flag = { id, targetKey, reporterId, ...fields, createdAt: context.clock.now() };
  transaction.create(reference, flag);
  recordUse();
  return null;
}

/** A flag discloses a note to moderators, so only its two parties may flag it. */
async function canFlag(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  target: ContentTarget,
): Promise<boolean> {
  if (target.kind !== 'note') return true;
  const note = await readNote(db, transaction, target.id);
  return note?.participantIds.includes(uid) ?? false;
}

export function flagContent(
  context: ServerContext,
  user: User,
  { target, reason }: CallableRequest<typeof flagContentContract>,
): Promise<null> {
  const { db } = context;
  return runUserTransaction(db, user.id, async (transaction) => {
    const content = await CONTENT_STORES[target.kind].readVisible(db, transaction, target.id);
    if (!content || !(await canFlag(db, transaction, user.id, target))) {
      const message = `${target.kind} "${target.id}" is not visible to uid "${user.id}"`;
      throw new RefusalError('content_not_found', message);
    }
    const fields = { content: content.snapshot, reason, details: null };
    return storeFlag(context, transaction, user.id, fields);
  });
}

export function flagRink(
  context: ServerContext,
  user: User,
  { rinkId, reason, details }: CallableRequest<typeof flagRinkContract>,
): Promise<null> {
  return runUserTransaction(context.db, user.id, async (transaction) => {
    const content = buildRinkSnapshot(await requireActiveRink(context.db, rinkId, transaction));
    return storeFlag(context, transaction, user.id, { content, reason, details: details || null });
  });
}

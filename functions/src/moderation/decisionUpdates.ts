import type { RinkRequest } from '@fresh-sheet/domain/rinks/rinkRequest';

/** The fields that a decision sets, on a claim or on a rink request. */
type DecisionUpdate = Pick<RinkRequest, 'decidedAt' | 'rejectionReason'> & {
  status: 'approved' | 'rejected';
};

export function buildApproval(now: number): DecisionUpdate {
  return { status: 'approved', decidedAt: now, rejectionReason: null };
}

export function buildRejection(rejectionReason: string, now: number): DecisionUpdate {
  return { status: 'rejected', decidedAt: now, rejectionReason };
}

import type { Claim } from '@fresh-sheet/domain/claims/claim';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import {
  approveClaim,
  rejectClaim,
  removeManager,
} from '@fresh-sheet/functions/moderation/claimDecisions';
import {
  applyAuditEntries,
  context,
  findStored,
  moderator,
  readStored,
  storeRink,
  storeUser,
} from '../support/moderationScenario';
import { createVerifiedClaim } from '../support/testModeration';
import { readInbox } from '../support/testNotifications';

let rink: Rink;
let claim: Claim;
let otherClaim: Claim;

function sendApproval({ rinkId, userId }: Claim, expectedManagerId: string | null = null) {
  return approveClaim(context, moderator, { rinkId, userId, expectedManagerId });
}

async function readNotifications({ userId }: Claim) {
  await applyAuditEntries(userId);
  return readInbox(userId, context.db);
}

beforeEach(async () => {
  rink = await storeRink({ name: 'Kettle Lake Arena' });
  claim = await createVerifiedClaim(rink, await storeUser(), context.db);
  otherClaim = await createVerifiedClaim(rink, await storeUser(), context.db);
});

describe('approveClaim', () => {
  it('makes the claimant the manager', async () => {
    await sendApproval(claim);

    expect(await readStored(COLLECTIONS.managers, rink.id)).toMatchObject({ userId: claim.userId });
    expect(await readStored(COLLECTIONS.rinks, rink.id)).toMatchObject({ hasManager: true });
    expect(await readStored(COLLECTIONS.claims, claim.id)).toMatchObject({ status: 'approved' });
  });

  it('records who approved it in the audit log', async () => {
    await sendApproval(claim);

    expect(await findStored(COLLECTIONS.auditLog, 'rink.id', rink.id)).toEqual([
      {
        id: expect.any(String),
        action: 'claim_approved',
        moderatorId: moderator.id,
        userId: claim.userId,
        rink: { id: rink.id, name: 'Kettle Lake Arena' },
        target: null,
        reason: null,
        fieldNames: [],
        createdAt: context.clock.now(),
      },
    ]);
  });

  it('notifies the claimant once, even when the trigger runs twice', async () => {
    await sendApproval(claim);
    await applyAuditEntries(claim.userId);

    expect(await readNotifications(claim)).toMatchObject([
      { title: 'You now manage Kettle Lake Arena' },
    ]);
  });

  it('marks the other claims on the rink as contested', async () => {
    await sendApproval(claim);

    expect(await readStored(COLLECTIONS.claims, otherClaim.id)).toMatchObject({
      status: 'verified',
      isContested: true,
    });
  });

  it('leaves one manager after two approvals at once', async () => {
    await Promise.allSettled([sendApproval(claim), sendApproval(otherClaim)]);

    const manager = await readStored(COLLECTIONS.managers, rink.id);
    const claims = await findStored(COLLECTIONS.claims, 'rinkId', rink.id);
    const decidedClaims = claims.filter(({ status }) => status !== 'verified');
    expect(decidedClaims).toMatchObject([{ status: 'approved', userId: manager?.userId }]);
  });

  it('refuses a transfer that the moderator did not know of', async () => {
    await sendApproval(claim);

    await expect(sendApproval(otherClaim)).rejects.toMatchObject({
      details: { errorCode: 'manager_changed' },
    });
  });

  it('refuses a claim that was already rejected', async () => {
    await rejectClaim(context, moderator, { ...claim, reason: 'Not staff.' });

    await expect(sendApproval(claim)).rejects.toMatchObject({
      details: { errorCode: 'already_handled' },
    });
  });

  it('refuses a suspended claimant', async () => {
    const claimant = await storeUser({ status: 'suspended' });
    const suspendedClaim = await createVerifiedClaim(rink, claimant, context.db);

    await expect(sendApproval(suspendedClaim)).rejects.toMatchObject({
      details: { errorCode: 'claimant_not_active' },
    });
  });
});

describe('approving a contested claim', () => {
  beforeEach(async () => {
    await sendApproval(claim);
    await sendApproval(otherClaim, claim.userId);
  });

  it('transfers the rink', async () => {
    expect(await readStored(COLLECTIONS.managers, rink.id)).toMatchObject({
      userId: otherClaim.userId,
    });
  });

  it("ends the former manager's claim", async () => {
    expect(await readStored(COLLECTIONS.claims, claim.id)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'A moderator transferred this rink to a new manager.',
    });
  });

  it('notifies the former manager', async () => {
    expect(await readNotifications(claim)).toContainEqual(
      expect.objectContaining({ title: 'You no longer manage Kettle Lake Arena' }),
    );
  });
});

describe('rejectClaim', () => {
  beforeEach(() => rejectClaim(context, moderator, { ...claim, reason: 'Not staff.' }));

  it('stores the reason on the claim', async () => {
    expect(await readStored(COLLECTIONS.claims, claim.id)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'Not staff.',
    });
  });

  it('notifies the claimant of the reason', async () => {
    expect(await readNotifications(claim)).toMatchObject([
      { body: 'Not staff.', path: `rinks/${rink.id}/claim` },
    ]);
  });
});

describe('removeManager', () => {
  beforeEach(() => sendApproval(claim));

  it('leaves the rink unclaimed', async () => {
    await removeManager(context, moderator, { ...claim, reason: 'Left the job.' });

    expect(await readStored(COLLECTIONS.managers, rink.id)).toBeUndefined();
    expect(await readStored(COLLECTIONS.rinks, rink.id)).toMatchObject({ hasManager: false });
  });

  it('marks the other claims on the rink as uncontested', async () => {
    await removeManager(context, moderator, { ...claim, reason: 'Left the job.' });

    expect(await readStored(COLLECTIONS.claims, otherClaim.id)).toMatchObject({
      isContested: false,
    });
  });

  it('refuses when someone else manages the rink by now', async () => {
    await sendApproval(otherClaim, claim.userId);

    const removal = removeManager(context, moderator, { ...claim, reason: 'Left the job.' });

    await expect(removal).rejects.toMatchObject({ details: { errorCode: 'manager_changed' } });
  });
});

import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { restoreContent } from '@fresh-sheet/functions/moderation/contentVisibility';
import { correctRink } from '@fresh-sheet/functions/moderation/correctRink';
import { flagRink } from '@fresh-sheet/functions/moderation/flagSubmission';
import { approveRink, rejectRink } from '@fresh-sheet/functions/moderation/rinkDecisions';
import { hideRink, restoreRink } from '@fresh-sheet/functions/moderation/rinkVisibility';
import { readVisiblePhoto } from '@fresh-sheet/functions/photos/photoStore';
import {
  applyAuditEntries,
  context,
  findStored,
  moderator,
  readStored,
  storeRink,
  storeTestPhoto,
  storeUser,
} from '../support/moderationScenario';
import { createPendingRink } from '../support/testModeration';
import { readInbox } from '../support/testNotifications';
import { createTestOpening } from '../support/testOpenings';

const { db } = context;

describe('a pending rink', () => {
  let creator: User;
  let rinkId: string;

  beforeEach(async () => {
    creator = await storeUser();
    rinkId = (await createPendingRink(creator, { name: 'heron pond' }, db)).id;
  });

  it('becomes active when it is approved', async () => {
    await approveRink(context, moderator, { rinkId });

    expect(await readStored(COLLECTIONS.rinks, rinkId)).toMatchObject({ status: 'active' });
  });

  it('stops naming its creator when it is approved', async () => {
    await approveRink(context, moderator, { rinkId });

    expect(await readStored(COLLECTIONS.rinks, rinkId)).toMatchObject({ createdBy: null });
  });

  it('has its approval recorded on its request', async () => {
    await approveRink(context, moderator, { rinkId });

    expect(await readStored(COLLECTIONS.rinkRequests, rinkId)).toMatchObject({
      status: 'approved',
    });
  });

  it('is announced to its creator under its corrected name', async () => {
    await correctRink(context, moderator, { rinkId, edit: { name: 'Heron Pond Rink' } });
    await approveRink(context, moderator, { rinkId });

    await applyAuditEntries(creator.id);

    expect(await readInbox(creator.id, db)).toMatchObject([
      { title: 'Heron Pond Rink is on the map', path: `rinks/${rinkId}` },
    ]);
  });

  it('is deleted when it is rejected', async () => {
    await rejectRink(context, moderator, { rinkId, reason: 'It is a private yard.' });

    expect(await readStored(COLLECTIONS.rinks, rinkId)).toBeUndefined();
  });

  it('has the reason for its rejection sent to its creator', async () => {
    await rejectRink(context, moderator, { rinkId, reason: 'It is a private yard.' });

    await applyAuditEntries(creator.id);

    expect(await readInbox(creator.id, db)).toMatchObject([{ body: 'It is a private yard.' }]);
  });

  it('cannot be rejected after another moderator has approved it', async () => {
    await approveRink(context, moderator, { rinkId });

    const rejection = rejectRink(context, moderator, { rinkId, reason: 'Duplicate.' });

    await expect(rejection).rejects.toMatchObject({ details: { errorCode: 'already_handled' } });
  });

  it('cannot skip its approval by being restored', async () => {
    await expect(restoreRink(context, moderator, { rinkId })).rejects.toMatchObject({
      details: { errorCode: 'already_handled' },
    });
  });
});

describe('correctRink', () => {
  it('records only the fields that changed', async () => {
    const { id: rinkId, name } = await storeRink();

    await correctRink(context, moderator, { rinkId, edit: { name, surface: 'roller' } });

    expect(await findStored(COLLECTIONS.auditLog, 'rink.id', rinkId)).toMatchObject([
      { action: 'rink_edited', fieldNames: ['surface'] },
    ]);
  });

  it('protects the change from later imports', async () => {
    const { id: rinkId } = await storeRink();

    await correctRink(context, moderator, { rinkId, edit: { surface: 'roller' } });

    expect(await readStored(COLLECTIONS.rinks, rinkId)).toMatchObject({
      surface: 'roller',
      editedFields: ['surface'],
    });
  });
});

describe('hideRink', () => {
  let rinkId: string;
  let photoUrl: string;
  let openingId: string;

  beforeEach(async () => {
    photoUrl = await storeTestPhoto();
    rinkId = (await storeRink({ photoUrls: [photoUrl] })).id;
    openingId = (await createTestOpening({ rinkId }, [], db)).id;
    await flagRink(context, await storeUser(), { rinkId, reason: 'duplicate', details: '' });
    await hideRink(context, moderator, { rinkId, reason: 'Listed twice.' });
  });

  it('hides the rink', async () => {
    expect(await readStored(COLLECTIONS.rinks, rinkId)).toMatchObject({ status: 'hidden' });
  });

  it('stops serving its photos', async () => {
    expect(await readVisiblePhoto(db, photoUrl, 'full')).toBeNull();
  });

  it('takes the openings at the rink off the board', async () => {
    expect(await readStored(COLLECTIONS.benchOpenings, openingId)).toMatchObject({
      isHidden: true,
    });
  });

  it('prevents those openings from being restored', async () => {
    const restoration = restoreContent(context, moderator, { kind: 'opening', id: openingId });

    await expect(restoration).rejects.toMatchObject({ details: { errorCode: 'rink_not_found' } });
  });

  it('closes the flags on the rink', async () => {
    expect(await findStored(COLLECTIONS.contentFlags, 'content.id', rinkId)).toEqual([]);
  });

  it('is undone by restoreRink', async () => {
    await restoreRink(context, moderator, { rinkId });

    expect(await readStored(COLLECTIONS.rinks, rinkId)).toMatchObject({ status: 'active' });
    expect(await readVisiblePhoto(db, photoUrl, 'full')).toEqual(Buffer.from('full'));
  });
});

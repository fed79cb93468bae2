import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { ACCESS_TABLE, buildDefaultDocument } from './support/accessTable';
import type { Actor } from './support/actors';
import { listReaders, listWriters } from './support/allowedActors';
import { INITIAL_DOCUMENTS, type Writes } from './support/documents';
import type { Filter } from './support/rulesClient';
import { seedDocuments } from './support/rulesProject';

/** These actors request their own document. All others request that of `owner`. */
const DOCUMENT_OWNERS: Actor[] = ['owner', 'suspended', 'deleted'];

function getOwnerUid(actor: Actor): string {
  return DOCUMENT_OWNERS.includes(actor) ? actor : 'owner';
}

function buildDeletes(writes: Writes): Writes {
  return Object.fromEntries(Object.keys(writes).map((path) => [path, null]));
}

it('has a row in ACCESS_TABLE for every collection', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(Object.values(COLLECTIONS).sort());
});

describe.each(Object.entries(ACCESS_TABLE))('%s', (collectionId, row) => {
  function buildWrites(actor: Actor): Writes {
    const uid = getOwnerUid(actor);
    return row.buildWrites?.(uid) ?? { [`${collectionId}/${uid}`]: buildDefaultDocument(uid) };
  }

  function buildFilters(actor: Actor): Filter[] {
    const uid = getOwnerUid(actor);
    return row.buildFilters?.(uid) ?? [['userId', '==', uid]];
  }

  function getPath(actor: Actor): string {
    const paths = Object.keys(buildWrites(actor));
    return String(paths.find((path) => path.startsWith(`${collectionId}/`)));
  }

  const ownedDocuments: Writes = Object.assign({}, ...DOCUMENT_OWNERS.map(buildWrites));
  // The initial documents come last, so that the row of `users` reactivates no account.
  const storedDocuments = { ...ownedDocuments, ...INITIAL_DOCUMENTS };

  it(`allows get to ${row.get ?? 'nobody'}`, async () => {
    await seedDocuments(storedDocuments);

    const readers = await listReaders((client, actor) => client.get(getPath(actor)));

    expect(readers).toEqual(row.get ?? []);
  });

  // The rules decide on a query by its filters alone, whatever documents match it.
  it(`allows a filtered list to ${row.listFiltered ?? 'nobody'}`, async () => {
    const readers = await listReaders((client, actor) =>
      client.list(collectionId, ...buildFilters(actor)),
    );

    expect(readers).toEqual(row.listFiltered ?? []);
  });

  it(`allows an unfiltered list to ${row.listAll ?? 'nobody'}`, async () => {
    const readers = await listReaders((client) => client.list(collectionId));

    expect(readers).toEqual(row.listAll ?? []);
  });

  it(`allows create to ${row.create ?? 'nobody'}`, async () => {
    const writers = await listWriters(buildDeletes(ownedDocuments), (client, actor) =>
      client.commit(buildWrites(actor)),
    );

    expect(writers).toEqual(row.create ?? []);
  });

  it(`allows update to ${row.update ?? 'nobody'}`, async () => {
    const writers = await listWriters(storedDocuments, (client, actor) =>
      client.commit(buildWrites(actor)),
    );

    expect(writers).toEqual(row.update ?? []);
  });

  it(`allows delete to ${row.delete ?? 'nobody'}`, async () => {
    const writers = await listWriters(storedDocuments, (client, actor) =>
      client.commit(buildDeletes(buildWrites(actor))),
    );

    expect(writers).toEqual(row.delete ?? []);
  });
});

import { decodeShardPayload } from '@fresh-sheet/domain/directory/shardPayload';
import { buildListedRink, buildListedRinks } from '../../../../tests/support/directoryBuilders';
import { buildShards } from '../buildShards';

describe('buildShards', () => {
  const rinks = buildListedRinks(4000);
  const shards = buildShards(rinks);

  it('keeps every shard under 256 KB', () => {
    const sizesBytes = shards.map(({ payload }) => Buffer.byteLength(payload));

    expect(Math.max(...sizesBytes)).toBeLessThan(256_000);
  });

  it('puts every rink in exactly one shard', () => {
    const rinkIds = shards
      .flatMap(({ payload }) => decodeShardPayload(payload))
      .map(({ id }) => id);

    expect(rinkIds).toHaveLength(4000);
    expect(new Set(rinkIds).size).toBe(4000);
  });

  it('changes one shard when one rink is added', () => {
    const hashes = shards.map(({ hash }) => hash);

    const newShards = buildShards([...rinks, buildListedRink()]);

    expect(newShards.filter(({ hash }) => !hashes.includes(hash))).toHaveLength(1);
  });
});

import { buildDirectory, decodeShard } from '@fresh-sheet/domain/directory/directory';
import { buildShards } from '@fresh-sheet/functions/directory/buildShards';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildListedRinks } from '../../../../tests/support/directoryBuilders';
import { readStoredDirectory, storeDirectory } from '../directoryStorage';
import { writeStoredValue } from '../versionedStorage';

function storeRinks(rinkCount: number): Promise<void> {
  const shards = buildShards(buildListedRinks(rinkCount));
  return storeDirectory(
    { directory: buildDirectory(shards.map(decodeShard)), syncedAt: 42 },
    shards,
  );
}

async function readStoredSizesBytes(): Promise<number[]> {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([, text]) => Buffer.byteLength(text ?? ''));
}

async function readStoredShardIds(): Promise<string[] | undefined> {
  return (await readStoredDirectory())?.directory.shards.map(({ id }) => id);
}

describe('directory storage', () => {
  it('holds all of 10,000 rinks, in values that Android can read back', async () => {
    await storeRinks(10_000);

    expect((await readStoredDirectory())?.directory.rinks).toHaveLength(10_000);
    expect(Math.max(...(await readStoredSizesBytes()))).toBeLessThan(1_000_000);
  });

  it('stays within 3.2 MB when the directory is larger', async () => {
    await storeRinks(17_000);

    const sizesBytes = await readStoredSizesBytes();
    expect(sizesBytes.reduce((sum, sizeBytes) => sum + sizeBytes)).toBeLessThan(3_200_000);
  });

  it('removes a shard that has split', async () => {
    await storeRinks(10);

    await storeRinks(2000);

    expect(await readStoredShardIds()).toEqual(['s0', 's1']);
  });

  it('keeps the other shards when one is corrupt', async () => {
    await storeRinks(2000);

    await writeStoredValue('directory:shard:s0', {
      id: 's0',
      formatVersion: 1,
      hash: 'h',
      payload: '{"da',
    });

    expect(await readStoredShardIds()).toEqual(['s1']);
  });

  it('ignores a shard of another format version', async () => {
    const [shard] = buildShards(buildListedRinks(1));

    await writeStoredValue('directory:shard:s', { ...shard, formatVersion: 2 });

    expect(await readStoredDirectory()).toBeNull();
  });
});

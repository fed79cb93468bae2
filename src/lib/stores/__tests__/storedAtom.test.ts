import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'jotai';
import { z } from 'zod';
import { type AtomStore, createStoredAtom, restoreStoredAtoms } from '../storedAtom';

const unitAtom = createStoredAtom('unit', z.enum(['km', 'mi']), 'km');
const searchesAtom = createStoredAtom('searches', z.array(z.string()), []);

async function launchStore(): Promise<AtomStore> {
  const store = createStore();
  await restoreStoredAtoms(store);
  return store;
}

describe('createStoredAtom', () => {
  it('reads as its default before any write', async () => {
    expect((await launchStore()).get(unitAtom)).toBe('km');
  });

  it('keeps its value across a restart', async () => {
    (await launchStore()).set(unitAtom, 'mi');

    expect((await launchStore()).get(unitAtom)).toBe('mi');
  });

  it.each([
    ['is corrupt', '{"formatVersion":1,'],
    ['fails the schema', '{"formatVersion":1,"value":"yd"}'],
    ['has another format version', '{"formatVersion":0,"value":"mi"}'],
  ])('reads as its default when the stored value %s', async (_description, storedText) => {
    await AsyncStorage.setItem('atom:unit', storedText);

    expect((await launchStore()).get(unitAtom)).toBe('km');
  });

  it('keeps its value in memory when the storage is full', async () => {
    const store = await launchStore();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    store.set(unitAtom, 'mi');

    expect(store.get(unitAtom)).toBe('mi');
  });

  it('does not notify the subscribers of another stored atom', async () => {
    const store = await launchStore();
    store.set(searchesAtom, ['duluth']);
    const onSearchesChange = jest.fn();
    store.sub(searchesAtom, onSearchesChange);

    store.set(unitAtom, 'mi');

    expect(onSearchesChange).not.toHaveBeenCalled();
  });
});

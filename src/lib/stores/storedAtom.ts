import { atom, type createStore, type WritableAtom } from 'jotai';
import type { z } from 'zod';
import {
  ignoreStorageError,
  readStoredEntries,
  writeStoredValue,
} from '@/lib/offline/versionedStorage';

const KEY_PREFIX = 'atom:';

export type AtomStore = ReturnType<typeof createStore>;

const storedValuesAtom = atom<Record<string, unknown>>({});

/** Loads every stored atom before the first render, so that reading one never suspends. */
export async function restoreStoredAtoms(store: AtomStore): Promise<void> {
  const entries = await readStoredEntries(KEY_PREFIX);
  store.set(storedValuesAtom, Object.fromEntries(entries.map(({ key, value }) => [key, value])));
}

/** Creates an atom that survives a restart. A value that fails `schema` reads as `defaultValue`. */
export function createStoredAtom<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): WritableAtom<Value, [Value], void> {
  const key = KEY_PREFIX + name;
  const rawValueAtom = atom((get) => get(storedValuesAtom)[key]);

  return atom(
    (get) => {
      const result = schema.safeParse(get(rawValueAtom));
      return result.success ? result.data : defaultValue;
    },
    (get, set, value) => {
      set(storedValuesAtom, { ...get(storedValuesAtom), [key]: value });
      writeStoredValue(key, value).catch(ignoreStorageError);
    },
  );
}

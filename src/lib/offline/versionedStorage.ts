import AsyncStorage from '@react-native-async-storage/async-storage';

/** A release that changes the shape of a stored value raises this and migrates older values. */
const STORAGE_FORMAT_VERSION = 1;

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
}

/** Returns undefined when `text` is corrupt or has another format version. */
function parseStoredValue(text: string): unknown {
  try {
    const { formatVersion, value } = JSON.parse(text);
    return formatVersion === STORAGE_FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}

export interface StoredEntry {
  key: string;
  /** Undefined when the entry is unreadable. Validate it before use. */
  value: unknown;
  text: string;
}

export async function listStoredKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export async function readStoredEntries(keyPrefix: string): Promise<StoredEntry[]> {
  const pairs = await AsyncStorage.multiGet(await listStoredKeys(keyPrefix));
  return pairs.flatMap(([key, text]) =>
    text ? [{ key, text, value: parseStoredValue(text) }] : [],
  );
}

/** Rejects when the device's storage is full. */
export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, serializeStoredValue(value));
}

export async function removeStoredValues(keys: string[]): Promise<void> {
  // multiRemove rejects an empty list on Android.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** For a cache or a preference, whose value stays in memory when the device's storage fails. */
export function ignoreStorageError(): void {}

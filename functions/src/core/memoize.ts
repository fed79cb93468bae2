/** Returns `compute` with a cache that lives as long as the returned function. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const entries = new Map<Key, { value: Value }>();
  return (key) => {
    const cachedEntry = entries.get(key);
    if (cachedEntry) return cachedEntry.value;
    const value = compute(key);
    entries.set(key, { value });
    return value;
  };
}

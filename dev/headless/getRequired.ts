export function getRequired<Key, Value>(valuesByKey: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = valuesByKey.get(key);
  if (value === undefined) throw new Error(`Map has no entry: key=${String(key)}`);
  return value;
}

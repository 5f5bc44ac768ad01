export function getRequired<Key, Value>(
  valuesByKey: Pick<ReadonlyMap<Key, Value>, 'get'>,
  key: Key,
): Value {
  const value = valuesByKey.get(key);
  if (value === undefined) throw new Error(`Map has no entry: key=${String(key)}`);
  return value;
}

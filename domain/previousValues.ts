import { DAY_MS } from './dates';
import type { EpochMs, PreviousValue } from './types';

/** How long the server still accepts a replaced price, discount, tax rate or POS class. */
const GRACE_PERIOD_MS = 30 * DAY_MS;

/** Returns `previousValues` after a field changes from `oldValue` to `newValue` at `now`. */
export function recordValueChange<Value>(
  previousValues: PreviousValue<Value>[],
  { oldValue, newValue }: { oldValue: Value; newValue: Value },
  now: EpochMs,
): PreviousValue<Value>[] {
  if (oldValue === newValue) return previousValues;
  const retainedValues = previousValues.filter(
    (entry) => entry.value !== oldValue && isInGracePeriod(entry, now),
  );
  return [...retainedValues, { value: oldValue, replacedAt: now }];
}

export function wasRecentValue<Value>(
  previousValues: PreviousValue<Value>[],
  value: Value,
  now: EpochMs,
): boolean {
  return previousValues.some((entry) => entry.value === value && isInGracePeriod(entry, now));
}

function isInGracePeriod(entry: PreviousValue<unknown>, now: EpochMs): boolean {
  return now - entry.replacedAt <= GRACE_PERIOD_MS;
}

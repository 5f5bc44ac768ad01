import { DAY_MS } from './dates';
import { recordValueChange, wasRecentValue } from './previousValues';

const PREVIOUS_VALUES = recordValueChange([], { oldValue: 2500, newValue: 3000 }, 0);

it('accepts a replaced value for 30 days', () => {
  expect(wasRecentValue(PREVIOUS_VALUES, 2500, 30 * DAY_MS)).toBe(true);
});

it('refuses a replaced value after 30 days', () => {
  expect(wasRecentValue(PREVIOUS_VALUES, 2500, 30 * DAY_MS + 1)).toBe(false);
});

it('drops expired values at the next change', () => {
  const now = 31 * DAY_MS;

  expect(recordValueChange(PREVIOUS_VALUES, { oldValue: 3000, newValue: 3100 }, now)).toEqual([
    { value: 3000, replacedAt: now },
  ]);
});

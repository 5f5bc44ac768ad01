import { formatCompactAmount, formatShare } from './reportText';

describe('formatCompactAmount', () => {
  it.each([
    [0, '0'],
    [10_350, '104'],
    [99_990, '1k'],
    [524_000, '5.2k'],
    [99_999_900, '1M'],
    [1_234_567_890, '12M'],
  ])('formats %i minor units as %s', (amount, expectedText) => {
    expect(formatCompactAmount(amount)).toBe(expectedText);
  });
});

describe('formatShare', () => {
  it('does not show a positive share as 0%', () => {
    expect(formatShare(1, 1_000)).toBe('<1%');
  });
});

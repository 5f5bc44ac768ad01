import { formatAmount, formatNumber } from './format';

it.each([
  [0, '0.00'],
  [-0, '0.00'],
  [5, '0.05'],
  [-100000, '−1,000.00'],
  [1_234_567_890, '12,345,678.90'],
])('formats the amount %d as %s', (amount, expectedText) => {
  expect(formatAmount(amount)).toBe(expectedText);
});

it('groups only the integer part of a quantity', () => {
  expect(formatNumber(1234.567)).toBe('1,234.567');
});

import { parseAmount, parseQuantity } from './numberInput';

describe('parseQuantity', () => {
  it.each([
    ['4', 4],
    ['1,5', 1.5],
    ['١٢٫٥', 12.5],
    ['۱۲.۵', 12.5],
    ['.5', 0.5],
    [' 2. ', 2],
    ['999999.999', 999999.999],
  ])('parses "%s"', (text, expectedQty) => {
    expect(parseQuantity(text)).toBe(expectedQty);
  });

  it.each(['', '0', '-1', '1.2345', '1,000.5', '1e3', '0x10', 'abc', '1000000'])(
    'refuses "%s"',
    (text) => {
      expect(parseQuantity(text)).toBeNull();
    },
  );
});

describe('parseAmount', () => {
  it.each([
    ['103.50', 10350],
    ['19,99', 1999],
    ['١٠٣٫٥', 10350],
    ['999999999.99', 99_999_999_999],
  ])('parses "%s" to minor units', (text, expectedAmount) => {
    expect(parseAmount(text)).toBe(expectedAmount);
  });

  it.each(['1,000', '1.000', '1,000.00', '1 000'])(
    'refuses "%s" instead of misreading a group separator',
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );
});

import { getNextDocumentNumber } from './documentNumbers';

const INSTALLATION = { deviceLabel: 'VAN01', index: 0 };
const DATE = '2027-01-09';

it('starts each date at 0001', () => {
  const counters = { invoice: { '2027-01-08': 7 } };

  expect(getNextDocumentNumber(INSTALLATION, counters, 'invoice', DATE)).toBe(
    'VAN01-20270109-0001',
  );
});

it('numbers receipts in their own series', () => {
  const counters = { invoice: { [DATE]: 7 } };

  expect(getNextDocumentNumber(INSTALLATION, counters, 'receipt', DATE)).toBe(
    'VAN01-20270109-R0001',
  );
});

it('adds 10000 for each earlier installation', () => {
  expect(getNextDocumentNumber({ ...INSTALLATION, index: 2 }, {}, 'invoice', DATE)).toBe(
    'VAN01-20270109-20001',
  );
});

it('uses the last number of the range', () => {
  expect(getNextDocumentNumber(INSTALLATION, { invoice: { [DATE]: 9_998 } }, 'invoice', DATE)).toBe(
    'VAN01-20270109-9999',
  );
});

it('refuses a number in the range of the next installation', () => {
  expect(() =>
    getNextDocumentNumber(INSTALLATION, { invoice: { [DATE]: 9_999 } }, 'invoice', DATE),
  ).toThrow('Number range exhausted');
});

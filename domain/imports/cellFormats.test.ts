import { isAmbiguous, listReadings } from './cellFormats';

function listValues(type: 'amount' | 'date', text: string) {
  return [...new Set(listReadings(type, text, 'SAR').map(({ value }) => value))];
}

describe('amount readings', () => {
  it.each([
    ['1234.5', '1234.5'],
    ['1,234.50', '1234.5'],
    ['1.234,50', '1234.5'],
    ['1\u00A0234,50', '1234.5'],
    ["1'234.50", '1234.5'],
    ['1,23,456.00', '123456'],
    ['1.234.567', '1234567'],
    ['١٬٢٣٤٫٥٠', '1234.5'],
    ['$1,234.50', '1234.5'],
    ['1.234,50 €', '1234.5'],
    ['sar 100', '100'],
    ['Rs. 100', '100'],
    ['\u200F١٢٫٥٠ ر.س.\u200F', '12.5'],
    ['18.0000', '18'],
    ['0.125', '0.125'],
    ['.5', '0.5'],
    ['7.25E+02', '725'],
    ['-$40.00', '-40'],
    ['−40', '-40'],
    ['40.00-', '-40'],
    ['($40.00)', '-40'],
    ["'-40", '-40'],
    ['-0.00', '0'],
  ])('reads %j as %s', (text, expectedValue) => {
    expect(listValues('amount', text)).toEqual([expectedValue]);
  });

  it.each(['free', '12k', '10%', '100 CR', 'USD 12', '1,2,3', '12 34', '--5', '$'])(
    'has no reading for %j',
    (text) => {
      expect(listValues('amount', text)).toEqual([]);
    },
  );

  it.each(['1,250', '1.250', '12.500'])('reports %j as ambiguous', (text) => {
    expect(isAmbiguous(listReadings('amount', text, 'SAR'))).toBe(true);
  });
});

describe('date readings', () => {
  it.each([
    '2026-12-31',
    '2026/12/31',
    '20261231',
    '2026-12-31T23:30:00Z',
    '31/12/2026',
    '31.12.2026 00:00',
    '12/31/26',
    '31-Dec-26',
    '31st December 2026',
    'Dec 31, 2026',
    '٣١/١٢/٢٠٢٦',
  ])('reads %j', (text) => {
    expect(listValues('date', text)).toEqual(['2026-12-31']);
  });

  it.each(['31/02/2026', '46085', 'Dec 2026', 'soon'])('has no reading for %j', (text) => {
    expect(listValues('date', text)).toEqual([]);
  });

  it('has two readings when the day could be a month', () => {
    expect(listValues('date', '03/04/2026')).toEqual(['2026-04-03', '2026-03-04']);
  });
});

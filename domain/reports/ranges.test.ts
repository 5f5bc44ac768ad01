import { isRangeTooLong, listSummarySources, resolveRange } from './ranges';

describe('resolveRange', () => {
  it.each([
    ['last7Days', '2024-02-24', '2024-03-01'],
    ['last90Days', '2023-12-03', '2024-03-01'],
    ['today', '2024-03-01', '2024-03-01'],
    ['yesterday', '2024-02-29', '2024-02-29'],
    ['thisMonth', '2024-03-01', '2024-03-01'],
    ['lastMonth', '2024-02-01', '2024-02-29'],
    ['thisYear', '2024-01-01', '2024-03-01'],
    ['last12Months', '2023-04-01', '2024-03-01'],
  ] as const)('resolves %s to %s – %s', (preset, startDate, endDate) => {
    expect(resolveRange(preset, '2024-03-01')).toEqual({ startDate, endDate });
  });
});

describe('isRangeTooLong', () => {
  it('accepts 366 days', () => {
    expect(isRangeTooLong({ startDate: '2024-01-01', endDate: '2024-12-31' })).toBe(false);
  });

  it('refuses 367 days', () => {
    expect(isRangeTooLong({ startDate: '2024-01-01', endDate: '2025-01-01' })).toBe(true);
  });
});

describe('listSummarySources', () => {
  it('uses a monthly summary for a whole month and daily summaries for the rest', () => {
    expect(listSummarySources({ startDate: '2027-01-30', endDate: '2027-03-01' })).toEqual([
      { collectionName: 'dailySummaries', periods: ['2027-01-30', '2027-01-31'] },
      { collectionName: 'monthlySummaries', periods: ['2027-02'] },
      { collectionName: 'dailySummaries', periods: ['2027-03-01'] },
    ]);
  });

  it('uses daily summaries for 28 days of February in a leap year', () => {
    const sources = listSummarySources({ startDate: '2024-02-01', endDate: '2024-02-28' });

    expect(sources).toMatchObject([{ collectionName: 'dailySummaries' }]);
  });
});

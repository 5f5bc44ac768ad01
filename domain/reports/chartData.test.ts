import { getAxisMaximum, getBarInterval, groupSalesBars, limitSlices } from './chartData';
import { listRangeDates } from './ranges';

function buildDaySales(startDate: string, endDate: string) {
  return listRangeDates({ startDate, endDate }).map((date) => ({ date, sales: 100 }));
}

describe('getBarInterval', () => {
  it.each([
    [1, 'day'],
    [31, 'day'],
    [32, 'week'],
    [182, 'week'],
    [183, 'month'],
    [366, 'month'],
  ])('groups %i days by %s', (dayCount, expectedInterval) => {
    expect(getBarInterval(dayCount)).toBe(expectedInterval);
  });
});

describe('groupSalesBars', () => {
  it('starts each week on Monday, also across a year boundary', () => {
    expect(groupSalesBars(buildDaySales('2026-12-30', '2027-01-05'), 'week')).toEqual([
      { startDate: '2026-12-30', endDate: '2027-01-03', sales: 500 },
      { startDate: '2027-01-04', endDate: '2027-01-05', sales: 200 },
    ]);
  });

  it('separates the same month of two years', () => {
    expect(groupSalesBars(buildDaySales('2026-01-09', '2027-01-09'), 'month')).toHaveLength(13);
  });
});

describe('getAxisMaximum', () => {
  it.each([
    [1, 1_000],
    [10_000, 10_000],
    [10_350, 12_000],
    [840_000, 1_000_000],
  ])('rounds %i up to %i', (maxSales, expectedMaximum) => {
    expect(getAxisMaximum(maxSales)).toBe(expectedMaximum);
  });
});

describe('limitSlices', () => {
  const posClasses = [30, 20, 5].map((sales) => ({ id: `class-${sales}`, name: 'Class', sales }));

  it('keeps every class when the count equals the limit', () => {
    expect(limitSlices(posClasses, 3, 'Other')).toEqual(posClasses);
  });

  it('merges the smallest classes when the count exceeds the limit', () => {
    expect(limitSlices(posClasses, 2, 'Other')).toMatchObject([
      { sales: 30 },
      { name: 'Other', sales: 25 },
    ]);
  });
});

import { buildProduct } from '@/dev/seed/factories';

import { completeCount, countUncountedProducts, listStockCounts } from './goodsCount';

describe('completeCount', () => {
  it('keeps the entered counts', () => {
    expect(completeCount({ juice: 0 }, { juice: 4, rice: 2 })).toEqual({ juice: 0, rice: 2 });
  });

  it('counts a negative stock as 0', () => {
    expect(completeCount({}, { juice: -3 })).toEqual({ juice: 0 });
  });
});

describe('countUncountedProducts', () => {
  it('treats a count of 0 as counted', () => {
    expect(countUncountedProducts({ juice: 0 }, { juice: 4, rice: 2 })).toBe(1);
  });
});

describe('listStockCounts', () => {
  it('expects 0 of a counted product that has no recorded stock', () => {
    const products = ['juice', 'rice'].map((id) => buildProduct({ id, companyId: 'company' }));

    expect(listStockCounts(products, { rice: 2 }, { juice: 4 })).toMatchObject([
      { productId: 'rice', expectedQty: 0, countedQty: 2 },
    ]);
  });
});

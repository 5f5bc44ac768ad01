import { buildProduct } from '@/dev/seed/factories';

import { calculateStockValue, exceedsStock, listStockItems } from './stockItems';

describe('exceedsStock', () => {
  it.each([
    [10, 10, false],
    [10.001, 10, true],
    [1, -2, true],
    [0, -2, false],
  ])('qty=%d, stockQty=%d returns %s', (qty, stockQty, expectedResult) => {
    expect(exceedsStock(qty, stockQty)).toBe(expectedResult);
  });
});

describe('calculateStockValue', () => {
  it('ignores a negative quantity', () => {
    const products = ['juice', 'rice'].map((id) =>
      buildProduct({ id, companyId: 'company', unitPrice: 2500 }),
    );

    expect(calculateStockValue(listStockItems(products, { juice: 1.5, rice: -4 }))).toBe(3750);
  });
});

import { buildProduct } from '@/dev/seed/factories';

import { listTransferLines, repeatLoadLines, setTransferQty } from './stockTransfers';

const JUICE_LINE = { productId: 'juice', qty: 4 };

describe('setTransferQty', () => {
  it('removes the line at a quantity of 0', () => {
    expect(setTransferQty([JUICE_LINE], 'juice', 0)).toEqual([]);
  });
});

describe('listTransferLines', () => {
  it('omits a negative stock', () => {
    expect(listTransferLines({ juice: 4, rice: -1 })).toEqual([JUICE_LINE]);
  });
});

describe('repeatLoadLines', () => {
  it('omits an inactive product', () => {
    const product = buildProduct({ id: 'juice', companyId: 'company', active: false });

    expect(repeatLoadLines([JUICE_LINE], new Map([[product.id, product]]))).toEqual([]);
  });
});

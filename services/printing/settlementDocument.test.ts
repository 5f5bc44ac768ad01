import { buildCompany } from '@/dev/seed/factories';
import type { Settlement } from '@/domain/types';

import { createSettlementDocument } from './settlementDocument';

const SETTLEMENT = {
  number: 'VAN01-20270109-S0001',
  businessDate: '2027-01-09',
  submittedAt: 0,
  expectedAmounts: { cash: 5000, cheque: 0, transfer: 0 },
  countedCash: 4300,
  countedCheques: 0,
  expenses: [{ description: 'Parking', amount: 500 }],
  stockCounts: [
    {
      productId: 'juice',
      productName: 'Orange juice',
      unit: 'carton',
      expectedQty: 7,
      countedQty: 6,
    },
    { productId: 'rice', productName: 'Rice', unit: 'bag', expectedQty: 2, countedQty: 2 },
  ],
  resolution: null,
  note: null,
} as Settlement;

describe('createSettlementDocument', () => {
  const { figures } = createSettlementDocument(SETTLEMENT, buildCompany(), 'Delegate 1');

  it('subtracts the expenses from the expected cash', () => {
    expect(figures).toContainEqual({ label: 'Expected cash', value: '45.00' });
  });

  it('lists only the products whose count differs', () => {
    expect(figures.slice(-2)).toEqual([
      { label: 'Stock differences', value: '1' },
      { label: 'Orange juice (6 of 7)', value: '−1 carton' },
    ]);
  });
});

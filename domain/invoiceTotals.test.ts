import fc from 'fast-check';

import { calculateInvoiceTotals } from './invoiceTotals';
import { calculateLineTotal } from './money';

it('applies the discount before the tax', () => {
  const totals = calculateInvoiceTotals({
    lines: [{ qty: 4, unitPrice: 2500 }],
    discountPct: 10,
    taxRate: 15,
  });

  expect(totals).toEqual({ subtotal: 10000, discount: 1000, tax: 1350, total: 10350 });
});

it('case 8: rounds a tax of exactly half a cent up', () => {
  const totals = calculateInvoiceTotals({
    lines: [{ qty: 1, unitPrice: 14000 }],
    discountPct: 0,
    taxRate: 9.975,
  });

  expect(totals).toMatchObject({ tax: 1397, total: 15397 });
});

it('case 9: sums the rounded lines', () => {
  const lines = Array(3).fill({ qty: 0.333, unitPrice: 2500 });

  const totals = calculateInvoiceTotals({ lines, discountPct: 0, taxRate: 15 });

  expect(totals).toEqual({ subtotal: 2499, discount: 0, tax: 375, total: 2874 });
});

it('calculates every line as integer arithmetic does', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      fc.nat(99_999_999),
      (qtyThousandths, unitPrice) => {
        const expectedTotal = Number((BigInt(qtyThousandths) * BigInt(unitPrice) + 500n) / 1000n);

        expect(calculateLineTotal({ qty: qtyThousandths / 1000, unitPrice })).toBe(expectedTotal);
      },
    ),
    { seed: 1, numRuns: 2_000 },
  );
});

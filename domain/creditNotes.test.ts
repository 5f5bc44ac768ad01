import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { addCreditNote, calculateCredit } from './creditNotes';
import { calculateInvoiceTotals } from './invoiceTotals';

function buildInvoice(lines, discountPct = 10, taxRate = 15) {
  const content = { lines, discountPct, taxRate };
  return {
    ...content,
    ...calculateInvoiceTotals(content),
    returnedQuantities: {},
    creditNoteIds: [],
    creditedAmount: 0,
  };
}

/** Returns each of `parts` on a credit note of its own, and lists those credit notes. */
function returnInParts(issuedInvoice, parts) {
  let invoice = issuedInvoice;
  return parts.map((part, index) => {
    const creditNote = {
      ...calculateCredit(invoice, [{ condition: 'sellable', ...part }]),
      id: `note-${index}`,
    };
    invoice = addCreditNote(invoice, creditNote);
    return creditNote;
  });
}

const STANDARD_INVOICE = buildInvoice([{ qty: 4, unitPrice: 2500 }]);

it('credits 25.88 for one of four cartons, and 77.62 for the other three', () => {
  const creditNotes = returnInParts(STANDARD_INVOICE, [
    { lineIndex: 0, qty: 1 },
    { lineIndex: 0, qty: 3 },
  ]);

  expect(creditNotes.map(({ total }) => total)).toEqual([2588, 7762]);
});

it('refuses sellable and damaged quantities that together exceed the line', () => {
  const items = [
    { lineIndex: 0, qty: 3, condition: 'sellable' },
    { lineIndex: 0, qty: 1.001, condition: 'damaged' },
  ];

  expect(calculateCredit(STANDARD_INVOICE, items)).toBeNull();
});

it('refuses a line that the invoice does not have', () => {
  expect(
    calculateCredit(STANDARD_INVOICE, [{ lineIndex: 1, qty: 1, condition: 'sellable' }]),
  ).toBeNull();
});

it('credits exactly the total of an invoice that is returned in any parts', () => {
  const lineArbitrary = fc.record({
    unitPrice: fc.nat(100_000),
    partThousandths: fc.array(fc.integer({ min: 1, max: 9_999 }), { minLength: 1 }),
  });
  const percentArbitrary = fc.nat(100_000).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(
      fc.array(lineArbitrary, { minLength: 1 }),
      percentArbitrary,
      percentArbitrary,
      (samples, discountPct, taxRate) => {
        const lines = samples.map(({ unitPrice, partThousandths }) => ({
          unitPrice,
          qty: sumBy(partThousandths, Number) / 1000,
        }));
        const invoice = buildInvoice(lines, discountPct, taxRate);
        const parts = samples.flatMap(({ partThousandths }, lineIndex) =>
          partThousandths.map((thousandths) => ({ lineIndex, qty: thousandths / 1000 })),
        );

        expect(sumBy(returnInParts(invoice, parts), ({ total }) => Math.abs(total))).toBe(
          invoice.total,
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

import {
  getMaxReturnQty,
  listReturnableLines,
  listReturnedItems,
  selectAllLines,
} from './returnSelection';
import type { InvoiceLine } from './types';

const lines = listReturnableLines({
  lines: [{ qty: 2 }, { qty: 4 }] as InvoiceLine[],
  returnedQuantities: { 0: 2, 1: 1 },
});

it('lists only the lines with a quantity left to return', () => {
  expect(lines).toEqual([{ qty: 4, lineIndex: 1, returnableQty: 3 }]);
});

it('keeps the damaged quantity when everything is selected', () => {
  expect(selectAllLines(lines, { 1: { sellable: 0, damaged: 1 } })).toEqual({
    1: { sellable: 2, damaged: 1 },
  });
});

it('limits one condition to what the other leaves', () => {
  expect(getMaxReturnQty(0.3, { sellable: 0.1, damaged: 0 }, 'damaged')).toBe(0.2);
});

it('creates one item per condition that has a quantity', () => {
  const items = listReturnedItems({
    3: { sellable: 0, damaged: 1 },
    0: { sellable: 2, damaged: 0.5 },
  });

  expect(items).toEqual([
    { lineIndex: 0, qty: 2, condition: 'sellable' },
    { lineIndex: 0, qty: 0.5, condition: 'damaged' },
    { lineIndex: 3, qty: 1, condition: 'damaged' },
  ]);
});

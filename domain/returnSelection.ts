import { getReturnableQty } from './creditNotes';
import { addQuantities } from './money';
import {
  RETURN_CONDITIONS,
  type Invoice,
  type InvoiceLine,
  type ReturnCondition,
  type ReturnedItem,
} from './types';

/** How much of one invoice line comes back in each condition. */
export type LineReturn = Record<ReturnCondition, number>;

/** The quantities that a delegate has picked, by line index. */
export type ReturnSelection = Record<number, LineReturn>;

export interface ReturnableLine extends InvoiceLine {
  lineIndex: number;
  returnableQty: number;
}

export const EMPTY_LINE_RETURN: LineReturn = { sellable: 0, damaged: 0 };

/** Omits the lines that have been returned in full. */
export function listReturnableLines(
  invoice: Pick<Invoice, 'lines' | 'returnedQuantities'>,
): ReturnableLine[] {
  return invoice.lines
    .map((line, lineIndex) => ({
      ...line,
      lineIndex,
      returnableQty: getReturnableQty(invoice, lineIndex),
    }))
    .filter((line) => line.returnableQty > 0);
}

/** Returns the part of `returnableQty` that the other condition leaves for `condition`. */
export function getMaxReturnQty(
  returnableQty: number,
  { sellable, damaged }: LineReturn,
  condition: ReturnCondition,
): number {
  return addQuantities(returnableQty, -(condition === 'sellable' ? damaged : sellable));
}

/** Keeps the damaged quantities of `selection`, and selects everything else as sellable. */
export function selectAllLines(
  lines: readonly ReturnableLine[],
  selection: ReturnSelection,
): ReturnSelection {
  const entries = lines.map(({ lineIndex, returnableQty }): [number, LineReturn] => {
    const { damaged } = selection[lineIndex] ?? EMPTY_LINE_RETURN;
    return [lineIndex, { sellable: addQuantities(returnableQty, -damaged), damaged }];
  });
  return Object.fromEntries(entries);
}

/** Returns one item per line and condition that has a quantity, in the invoice's order. */
export function listReturnedItems(selection: ReturnSelection): ReturnedItem[] {
  return Object.entries(selection)
    .flatMap(([lineIndex, lineReturn]) =>
      RETURN_CONDITIONS.map((condition) => ({
        lineIndex: Number(lineIndex),
        qty: lineReturn[condition],
        condition,
      })),
    )
    .filter((item) => item.qty > 0);
}

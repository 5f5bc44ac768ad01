/**
 * What the delegates were told was saved, kept without any of the product's calculations.
 *
 * Each amount of one customer is about seven times the previous one. A balance can therefore be
 * decoded into how many times it contains each amount, which exposes an amount counted twice.
 */
const AMOUNT_GROWTH = 7;
const MAX_RECORDS_PER_CUSTOMER = 11;

export function createModel() {
  return {
    invoices: new Map(),
    payments: new Map(),
    creditNotes: new Map(),
    settlements: new Map(),
    transfers: [],
    reversedAfterSettlementIds: new Set(),
    tourStates: new Map(),
    skippedVisitIds: new Set(),
    operationCount: 0,
  };
}

export function listCustomerRecords(model, customerId) {
  return [...model.invoices.values(), ...model.payments.values()].filter(
    (record) => record.customerId === customerId,
  );
}

/** Returns the scale of the customer's next amount, or `null` when it would exceed the limit. */
export function getNextScale(model, customerId) {
  const recordCount = listCustomerRecords(model, customerId).length;
  return recordCount < MAX_RECORDS_PER_CUSTOMER ? AMOUNT_GROWTH ** recordCount : null;
}

export function calculateTotal({ qtyThousandths, unitPrice, discountPct, taxRate }) {
  const divideRounded = (dividend, divisor) => (dividend + divisor / 2n) / divisor;
  const subtotal = divideRounded(BigInt(qtyThousandths) * BigInt(unitPrice), 1000n);
  const net = subtotal - divideRounded(subtotal * BigInt(discountPct), 100n);
  return Number(net + divideRounded(net * BigInt(taxRate), 100n));
}

/** Returns how many times `balance` contains each record's amount, and what is left over. */
export function decodeBalance(records, balance) {
  let remainder = balance;
  const terms = [...records]
    .sort((first, second) => second.amount - first.amount)
    .map((record) => {
      const multiple = Math.round(remainder / record.amount);
      remainder -= multiple * record.amount;
      return { record, multiple };
    });
  return { terms, remainder };
}

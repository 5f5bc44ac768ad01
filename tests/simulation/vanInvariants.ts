import { sumBy } from 'es-toolkit';
import assert from 'node:assert/strict';

function sumThousandths(lines, productId) {
  return sumBy(
    lines.filter((line) => line.productId === productId),
    ({ qty }) => Math.round(qty * 1000),
  );
}

/** The stock equals the sum of its movements, and what the model says entered and left the van. */
export function assertStockExact(
  { model, products },
  { vans, stockMovements, invoices, settlements, creditNotes },
) {
  for (const { delegateId, stock } of vans) {
    const isOwn = (record) => record.delegateId === delegateId;
    const expectedLines = [
      ...model.transfers.filter(isOwn),
      ...invoices
        .filter(({ voidOperationId }) => voidOperationId === null)
        .map(({ id }) => model.invoices.get(id))
        .filter(isOwn)
        .map(({ productId, qty }) => ({ productId, qty: -qty })),
      ...creditNotes
        .map(({ id }) => model.creditNotes.get(id))
        .filter((note) => isOwn(note) && note.condition === 'sellable'),
      ...settlements
        .filter((settlement) => isOwn(settlement) && settlement.status === 'approved')
        .flatMap(({ stockCounts }) =>
          stockCounts.map(({ productId, countedQty, expectedQty }) => ({
            productId,
            qty: countedQty - expectedQty,
          })),
        ),
    ];
    const movedLines = stockMovements.filter(isOwn).flatMap(({ lines }) => lines);
    for (const { id } of products) {
      const stockThousandths = Math.round((stock[id] ?? 0) * 1000);
      assert.equal(
        stockThousandths,
        sumThousandths(movedLines, id),
        'Stock differs from its movements',
      );
      assert.equal(
        stockThousandths,
        sumThousandths(expectedLines, id),
        'Stock differs from the model',
      );
    }
  }
}

/** Every settlement is posted, and each payment is in exactly one, or in the unsettled amount. */
export function assertCashSettledOnce({ model }, { vans, settlements, payments }) {
  assert.deepEqual(
    new Set(settlements.map(({ id }) => id)),
    new Set(model.settlements.keys()),
    'Server settlements differ from the confirmed ones',
  );
  const periods = [
    ...settlements.map(({ delegateId, index, expectedAmounts }) => ({
      delegateId,
      index,
      cash: expectedAmounts.cash,
    })),
    ...vans.map(({ delegateId, settlementCount, unsettledAmounts }) => ({
      delegateId,
      index: settlementCount,
      cash: unsettledAmounts.cash,
    })),
  ];
  const isInPeriod = (payment, period) =>
    payment.delegateId === period.delegateId && payment.settlementIndex === period.index;
  for (const payment of payments)
    assert.equal(periods.filter((period) => isInPeriod(payment, period)).length, 1);

  const handledPayments = payments.filter(
    ({ reversesPaymentId }) => !model.reversedAfterSettlementIds.has(reversesPaymentId),
  );
  for (const period of periods) {
    assert.equal(
      period.cash,
      sumBy(
        handledPayments.filter((payment) => isInPeriod(payment, period)),
        ({ amount }) => amount,
      ),
      'Wrong expected cash',
    );
  }
}

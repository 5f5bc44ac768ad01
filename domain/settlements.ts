import { sumBy } from 'es-toolkit';

import { addQuantities } from './money';
import type { RecordOrigin } from './records';
import { addStockLines } from './stock';
import type {
  MinorUnits,
  OperationOf,
  Settlement,
  SettlementContent,
  StockCount,
  StockLevels,
  StockLine,
  Van,
} from './types';
import { ZERO_AMOUNTS } from './vans';

type MoneyCount = Pick<
  SettlementContent,
  'expectedAmounts' | 'countedCash' | 'countedCheques' | 'expenses'
>;

export function createSettlement(
  { payload, createdAt }: OperationOf<'submitSettlement'>,
  origin: RecordOrigin,
  van: Van,
): Settlement {
  return {
    ...payload.settlement,
    ...origin,
    index: van.settlementCount,
    submittedAt: createdAt,
    status: 'submitted',
    resolution: null,
  };
}

/** Returns `van` after `settlement` is submitted: later payments belong to the next one. */
export function closeSettlementPeriod(van: Van, settlement: Settlement): Van {
  return {
    ...van,
    unsettledAmounts: ZERO_AMOUNTS,
    settlementCount: van.settlementCount + 1,
    lastSettledAt: settlement.submittedAt,
    pendingAdjustments: addStockLines(van.pendingAdjustments, listStockDifferences(settlement)),
  };
}

/** Includes the differences that await approval, so that one shortage is not reported twice. */
export function getExpectedStock({ stock, pendingAdjustments }: Van): StockLevels {
  return addStockLines(
    stock,
    Object.entries(pendingAdjustments).map(([productId, qty]) => ({ productId, qty })),
  );
}

/** The cash collected, less the expenses that were paid from it. */
export function calculateExpectedCash({
  expectedAmounts,
  expenses,
}: Pick<MoneyCount, 'expectedAmounts' | 'expenses'>): MinorUnits {
  return expectedAmounts.cash - sumBy(expenses, (expense) => expense.amount);
}

/** Counted minus expected: negative when money is missing. */
export function calculateMoneyDifferences(count: MoneyCount): {
  cash: MinorUnits;
  cheque: MinorUnits;
} {
  return {
    cash: count.countedCash - calculateExpectedCash(count),
    cheque: count.countedCheques - count.expectedAmounts.cheque,
  };
}

export function calculateCountDifference({
  countedQty,
  expectedQty,
}: Pick<StockCount, 'countedQty' | 'expectedQty'>): number {
  return addQuantities(countedQty, -expectedQty);
}

/** The lines of the movement that approving the settlement posts. */
export function listStockDifferences({
  stockCounts,
}: Pick<SettlementContent, 'stockCounts'>): StockLine[] {
  return stockCounts
    .map((count) => ({ productId: count.productId, qty: calculateCountDifference(count) }))
    .filter(({ qty }) => qty !== 0);
}

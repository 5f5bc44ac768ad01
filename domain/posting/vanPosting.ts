import { getRecordOrigin } from '../records';
import {
  closeSettlementPeriod,
  createSettlement,
  getExpectedStock,
  listStockDifferences,
} from '../settlements';
import { addStockLines, toStockLines } from '../stock';
import type { OperationOf, Resolution, Settlement, StockMovement } from '../types';
import { findOwnDocument, type Ledger } from './ledger';
import { EMPTY_SUBJECT, rejectOperation } from './reviewItems';

type MovementDetails = Pick<StockMovement, 'kind' | 'lines' | 'at'> &
  Partial<Pick<StockMovement, 'documentNumber' | 'userName'>>;

export function getMovementId(kind: StockMovement['kind'], sourceId: string): string {
  return `${kind}-${sourceId}`;
}

/** Records a movement that a delegate's document causes, if the company tracks van stock. */
export function moveTrackedStock(ledger: Ledger, sourceId: string, details: MovementDetails): void {
  if (ledger.company.tracksVanStock) moveStock(ledger, sourceId, details);
}

/** The only change to `van.stock`, which therefore equals the sum of the movements. */
export function moveStock(ledger: Ledger, sourceId: string, details: MovementDetails): void {
  if (details.lines.length === 0) return;
  const { companyId, delegateId, stock } = ledger.van;
  ledger.stockMovements.set({
    id: getMovementId(details.kind, sourceId),
    companyId,
    delegateId,
    documentNumber: null,
    userName: null,
    ...details,
  });
  ledger.van = { ...ledger.van, stock: addStockLines(stock, details.lines) };
}

export function postSettlement(ledger: Ledger, operation: OperationOf<'submitSettlement'>): void {
  const submission = createSettlement(
    operation,
    getRecordOrigin(ledger.author, operation, 'synced'),
    ledger.van,
  );
  if (findOwnDocument(ledger, ledger.settlements, submission.id)) return;
  if (
    ledger.settlements.get(submission.id) ||
    submission.stockCounts.some(({ productId }) => !ledger.products.has(productId))
  ) {
    rejectOperation(ledger, operation, {
      kind: 'settlement',
      code: 'unknownRecord',
      subject: { ...EMPTY_SUBJECT, documentNumber: submission.number },
    });
    return;
  }

  // A settlement that was submitted offline can arrive after the next morning's load.
  const laterLines = ledger.recentTransfers
    .filter(({ at }) => at > submission.countedAt)
    .flatMap(({ lines }) => lines);
  const expectedStock = addStockLines(getExpectedStock(ledger.van), toStockLines(laterLines, -1));
  const settlement: Settlement = {
    ...submission,
    expectedAmounts: ledger.van.unsettledAmounts,
    stockCounts: submission.stockCounts.map((count) => ({
      ...count,
      expectedQty: expectedStock[count.productId] ?? 0,
    })),
  };
  ledger.settlements.set(settlement);
  ledger.van = closeSettlementPeriod(ledger.van, settlement);
}

export function markSettlementApproved(
  ledger: Ledger,
  settlement: Settlement,
  resolution: Resolution<'approved'>,
): void {
  const lines = listStockDifferences(settlement);
  ledger.settlements.set({ ...settlement, status: 'approved', resolution });
  ledger.van = {
    ...ledger.van,
    pendingAdjustments: addStockLines(ledger.van.pendingAdjustments, toStockLines(lines, -1)),
  };
  moveStock(ledger, settlement.id, {
    kind: 'adjustment',
    lines,
    at: resolution.at,
    documentNumber: settlement.number,
    userName: resolution.userName,
  });
}

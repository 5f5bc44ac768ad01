import { getExpectedStock } from '@/domain/settlements';
import type { SettlementContent, StockCount } from '@/domain/types';

import type { DelegateWorkspace } from '../workspace';
import { recordOperation } from './recordOperation';

export interface SettlementRequest extends Pick<
  SettlementContent,
  'countedCash' | 'countedCheques' | 'expenses' | 'note'
> {
  /** Generated when the form opens, so that submitting twice records one settlement. */
  settlementId: string;
  /** A product that is not counted keeps its recorded stock. */
  stockCounts: Omit<StockCount, 'expectedQty'>[];
}

export function submitSettlement(
  workspace: DelegateWorkspace,
  request: SettlementRequest,
): Promise<void> {
  const { settlementId, countedCash, countedCheques, expenses, note } = request;
  return recordOperation(workspace, ({ getNextNumber }) => {
    const { settlements, van } = workspace.delegate.projection.getState();
    if (settlements.has(settlementId)) return null;

    const expectedStock = getExpectedStock(van);
    const settlement: SettlementContent = {
      id: settlementId,
      number: getNextNumber('settlement'),
      // The count cannot precede the last pull, even when the device clock is behind.
      countedAt: Math.max(
        workspace.dependencies.getTime(),
        workspace.replica.store.getState().position?.cursor ?? 0,
      ),
      expectedAmounts: van.unsettledAmounts,
      countedCash,
      countedCheques,
      expenses,
      stockCounts: request.stockCounts.map((count) => ({
        ...count,
        expectedQty: expectedStock[count.productId] ?? 0,
      })),
      note,
    };
    return { type: 'submitSettlement', payload: { settlement } };
  });
}

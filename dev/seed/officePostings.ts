/** Office postings with a past time. They use the callables' ledger code, which takes any time. */

import { DAY_MS, MINUTE_MS, toBusinessDate } from '@/domain/dates';
import { postOfficeReversal } from '@/domain/posting/paymentPosting';
import { getMovementId, markSettlementApproved, moveStock } from '@/domain/posting/vanPosting';
import type { EpochMs, Payment, Product, Settlement, User } from '@/domain/types';
import { firestore } from '@/functions/src/common/admin';
import { postOfficeChange } from '@/functions/src/posting/postOfficeChange';
import { createResolution } from '@/functions/src/review/createResolution';

import { DEMO_SUPERVISOR } from './demoCompany';

const FULL_LOAD_QTY = 20;
const APPROVAL_DELAY_MS = 45 * MINUTE_MS;
export const CHEQUE_CLEARING_MS = 3 * DAY_MS;

/** Refills each of `products` to `FULL_LOAD_QTY`. A second call for the same date posts nothing. */
export function refillVan(delegate: User, products: Product[], at: EpochMs): Promise<void> {
  const owner = { companyId: delegate.companyId, delegateId: delegate.id };
  const loadId = `${delegate.id}-${toBusinessDate(at)}`;
  const movementId = getMovementId('load', loadId);
  return firestore.runTransaction((transaction) =>
    postOfficeChange(transaction, owner, { stockMovements: [movementId] }, (ledger) => {
      if (!ledger.company.tracksVanStock || ledger.stockMovements.get(movementId)) return;
      const lines = products
        .map(({ id }) => ({
          productId: id,
          qty: Math.floor(FULL_LOAD_QTY - (ledger.van.stock[id] ?? 0)),
        }))
        .filter(({ qty }) => qty > 0);
      moveStock(ledger, loadId, { kind: 'load', lines, at, userName: DEMO_SUPERVISOR.name });
    }),
  );
}

/** Approves the posted settlements of one delegate in one transaction. */
export function approveSettlements(delegate: User, settlements: Settlement[]): Promise<void> {
  const owner = { companyId: delegate.companyId, delegateId: delegate.id };
  return firestore.runTransaction((transaction) =>
    postOfficeChange(transaction, owner, {}, (ledger) => {
      for (const settlement of settlements) {
        markSettlementApproved(ledger, settlement, {
          ...createResolution(DEMO_SUPERVISOR, 'approved', null),
          at: settlement.submittedAt + APPROVAL_DELAY_MS,
        });
      }
    }),
  );
}

export function reverseCheque(payment: Payment): Promise<void> {
  const at = payment.at + CHEQUE_CLEARING_MS;
  const resolution = { ...createResolution(DEMO_SUPERVISOR, 'reversed', 'Cheque bounced'), at };
  const references = { payments: [payment.id], customers: [payment.customerId] };
  return firestore.runTransaction((transaction) =>
    postOfficeChange(transaction, payment, references, (ledger) =>
      postOfficeReversal(ledger, payment, toBusinessDate(at), resolution),
    ),
  );
}

import { getRecordOrigin } from '../records';
import { closeSettlementPeriod } from '../settlements';
import { addStockLines } from '../stock';
import type { Customer, InstallationIdentity, MinorUnits, QueuedOperation, Van } from '../types';
import { addUnsettledPayment } from '../vans';
import { projectRecords } from './records';
import type { MutableProjection, OperationEffect, Projection } from './types';

export type { MutableProjection, Projection, RecordView } from './types';

export interface ProjectionContext {
  installation: InstallationIdentity;
  customers: ReadonlyMap<string, Customer>;
  tracksVanStock: boolean;
}

export function getProjectedBalance(projection: Projection, customer: Customer): MinorUnits {
  return customer.balance + (projection.balanceChanges.get(customer.id) ?? 0);
}

/**
 * Applies a queued operation to `projection` in place. An operation stays queued for a while after
 * it is posted, so its amounts are added only to pulled totals that do not include it yet.
 */
export function projectOperation(
  projection: MutableProjection,
  { sequence, operation }: QueuedOperation,
  { installation, customers, tracksVanStock }: ProjectionContext,
): void {
  function isIncludedIn(document: Customer | Van | undefined): boolean {
    return sequence <= (document?.postedSequences[installation.id] ?? 0);
  }

  const effect = projectRecords(
    projection,
    operation,
    getRecordOrigin(installation, operation, 'pending'),
  );
  if (effect.customerId && !isIncludedIn(customers.get(effect.customerId))) {
    addBalanceChange(projection, effect.customerId, effect);
  }
  if (!isIncludedIn(projection.van)) {
    projection.van = applyToVan(projection.van, effect, tracksVanStock);
  }
}

function addBalanceChange(
  { balanceChanges }: MutableProjection,
  customerId: string,
  { chargedAmount = 0, payments = [] }: OperationEffect,
): void {
  const balanceChange = payments.reduce(
    (change, payment) => change - payment.amount,
    chargedAmount,
  );
  balanceChanges.set(customerId, (balanceChanges.get(customerId) ?? 0) + balanceChange);
}

function applyToVan(
  van: Van,
  { payments = [], stockLines, settlement }: OperationEffect,
  tracksVanStock: boolean,
): Van {
  if (settlement) return closeSettlementPeriod(van, settlement);
  const stock = tracksVanStock && stockLines ? addStockLines(van.stock, stockLines) : van.stock;
  return payments.reduce(addUnsettledPayment, { ...van, stock });
}

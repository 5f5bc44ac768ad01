import { AppError } from '@/domain/errors';
import { getProjectedBalance } from '@/domain/projection';
import type { Customer, CustomerDocumentContent, MinorUnits, VisitReference } from '@/domain/types';

import type { DelegateWorkspace } from '../workspace';

/** The customer that a delegate is serving, and the stop if it is on a tour. */
export interface SaleTarget extends VisitReference {
  customerId: string;
}

export function getCustomer({ replica }: DelegateWorkspace, customerId: string): Customer {
  const customer = replica.store.getState().customers.get(customerId);
  if (!customer)
    throw new AppError(
      'customerUnavailable',
      `Customer is not in the replica: customerId=${customerId}`,
    );
  return customer;
}

export function getCustomerBalance(workspace: DelegateWorkspace, customerId: string): MinorUnits {
  return getProjectedBalance(
    workspace.delegate.projection.getState(),
    getCustomer(workspace, customerId),
  );
}

/** Returns the customer's details for a new document that changes the balance by `balanceChange`. */
export function copyCustomerDetails(
  workspace: DelegateWorkspace,
  target: SaleTarget,
  balanceChange: MinorUnits,
): Omit<CustomerDocumentContent, 'id' | 'number'> {
  const customer = getCustomer(workspace, target.customerId);
  // A draft can outlive its tour; it is then issued as a sale outside the tour.
  const tour =
    target.tourId === null
      ? undefined
      : workspace.delegate.projection.getState().tours.get(target.tourId);
  const isOnTour = tour?.state === 'in_progress';
  return {
    customerId: customer.id,
    customerName: customer.name,
    customerAddress: customer.address,
    customerTaxNumber: customer.taxNumber,
    balanceAfter: getCustomerBalance(workspace, customer.id) + balanceChange,
    tourId: isOnTour ? target.tourId : null,
    visitId: isOnTour ? target.visitId : null,
  };
}

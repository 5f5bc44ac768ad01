import type { AmountsByMethod, Payment, Van } from './types';

export const ZERO_AMOUNTS: AmountsByMethod = { cash: 0, cheque: 0, transfer: 0 };

/** The van of a delegate for whom nothing has been posted. */
export function createVan({ companyId, delegateId }: Pick<Van, 'companyId' | 'delegateId'>): Van {
  return {
    id: delegateId,
    companyId,
    delegateId,
    stock: {},
    pendingAdjustments: {},
    unsettledAmounts: ZERO_AMOUNTS,
    settlementCount: 0,
    lastSettledAt: null,
    postedSequences: {},
  };
}

export function addUnsettledPayment(
  van: Van,
  { method, amount }: Pick<Payment, 'method' | 'amount'>,
): Van {
  return {
    ...van,
    unsettledAmounts: { ...van.unsettledAmounts, [method]: van.unsettledAmounts[method] + amount },
  };
}

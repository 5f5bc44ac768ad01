import type { CreditPolicy, MinorUnits } from './types';

export interface CreditSale {
  balance: MinorUnits;
  total: MinorUnits;
  creditLimit: MinorUnits | null;
  creditPolicy: CreditPolicy;
}

export interface CreditCheck {
  result: 'allow' | CreditPolicy;
  /** The amount by which the sale exceeds the credit limit; 0 when it is allowed. */
  excess: MinorUnits;
}

/** Checks a sale on credit. A sale paid in full at issue adds no debt and needs no check. */
export function checkCredit({
  balance,
  total,
  creditLimit,
  creditPolicy,
}: CreditSale): CreditCheck {
  const excess = creditLimit === null ? 0 : Math.max(0, balance + total - creditLimit);
  return { result: excess > 0 ? creditPolicy : 'allow', excess };
}

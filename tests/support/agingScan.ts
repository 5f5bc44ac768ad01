/** Ages a customer's debt from all of its records. It shares no code with `recentCharges`. */
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { sortBy } from 'es-toolkit';

import type { CreditNote, Invoice, OpeningBalance, Payment } from '@/domain/types';

interface CustomerRecords {
  openingBalance: OpeningBalance;
  invoices: Invoice[];
  payments: Payment[];
  creditNotes: CreditNote[];
}

/** Each credit settles the invoice that it names; what is left of it settles the oldest charges. */
export function allocateOldestFirst({
  openingBalance,
  invoices,
  payments,
  creditNotes,
}: CustomerRecords) {
  const charges = invoices
    .filter(({ status, postedAt }) => status === 'issued' && postedAt !== null)
    .map(({ id, businessDate, total }) => ({ id, businessDate, amount: total }));
  const credits = [
    ...payments.filter(({ amount, isReversed }) => amount > 0 && !isReversed),
    ...creditNotes
      .filter(({ invoiceId }) => charges.some(({ id }) => id === invoiceId))
      .map(({ invoiceId, total }) => ({ invoiceId, amount: total })),
  ];
  if (openingBalance.amount > 0) charges.push({ ...openingBalance });
  let unallocatedAmount = Math.max(0, -openingBalance.amount);

  for (const { invoiceId, amount } of credits) {
    const charge = charges.find(({ id }) => id === invoiceId);
    const allocatedAmount = Math.min(amount, charge?.amount ?? 0);
    if (charge) charge.amount -= allocatedAmount;
    unallocatedAmount += amount - allocatedAmount;
  }

  const aging = { upTo30Days: 0, upTo60Days: 0, upTo90Days: 0, over90Days: 0 };
  for (const { businessDate, amount } of sortBy(charges, ['businessDate'])) {
    const allocatedAmount = Math.min(amount, unallocatedAmount);
    unallocatedAmount -= allocatedAmount;
    aging[getBucket(businessDate)] += amount - allocatedAmount;
  }
  return aging;
}

function getBucket(businessDate: string) {
  const ageDays = differenceInCalendarDays(Date.now(), parseISO(businessDate));
  if (ageDays <= 30) return 'upTo30Days';
  if (ageDays <= 60) return 'upTo60Days';
  return ageDays <= 90 ? 'upTo90Days' : 'over90Days';
}

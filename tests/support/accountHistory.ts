/** Generates customers' account histories, and posts them through the real queue and functions. */
import fc from 'fast-check';

import { canReturnGoods, getReturnableQty } from '@/domain/creditNotes';

import { getPastDate, postOpeningBalance, reversePayment, setPastDate } from './accounts';
import { createHandheldFixture, signInClient } from './company';
import { recordSale, saleArbitrary, type GeneratedSale, type SaleContext } from './reportHistory';

/** Both sides of each aging boundary, and an age that `recentCharges` no longer holds. */
export const HISTORY_AGES = [120, 91, 90, 61, 60, 31, 30, 0];

/** A sale, followed by other events. `invoiceIndex` selects any invoice so far, modulo their count. */
interface GeneratedVisit {
  sale: GeneratedSale;
  payment: { invoiceIndex: number; amount: number; isNamed: boolean; isReversed: boolean } | null;
  goodsReturn: { invoiceIndex: number; percent: number } | null;
}

interface AccountHistory {
  /** One per customer. */
  openingBalances: { amount: number; ageDays: number }[];
  /** The visits on each of `HISTORY_AGES`. */
  days: GeneratedVisit[][];
}

const openingBalanceArbitrary = fc.record({
  amount: fc.integer({ min: -20_000, max: 200_000 }),
  ageDays: fc.constantFrom(...HISTORY_AGES),
});

const visitArbitrary: fc.Arbitrary<GeneratedVisit> = fc.record({
  // With the sale's own payment as well, most customers would be in credit and have no debt to age.
  sale: saleArbitrary.map((sale) => ({ ...sale, paymentAmount: null })),
  payment: fc.option(
    fc.record({
      invoiceIndex: fc.nat(),
      amount: fc.integer({ min: 1, max: 20_000 }),
      isNamed: fc.boolean(),
      isReversed: fc.constantFrom(false, false, true),
    }),
    { freq: 2 },
  ),
  goodsReturn: fc.option(
    fc.record({ invoiceIndex: fc.nat(), percent: fc.integer({ min: 1, max: 100 }) }),
    { freq: 2 },
  ),
});

export const accountHistoryArbitrary: fc.Arbitrary<AccountHistory> = fc.record({
  openingBalances: fc.tuple(openingBalanceArbitrary, openingBalanceArbitrary),
  days: fc.tuple(
    ...HISTORY_AGES.map(() => fc.array(visitArbitrary, { minLength: 1, maxLength: 3 })),
  ),
});

/** Creates a company, and posts `history` for two of its customers. */
export async function postAccountHistory({ openingBalances, days }: AccountHistory) {
  const fixture = await createHandheldFixture();
  const { handheld, companyId, customers } = fixture;
  const context: SaleContext = {
    office: await signInClient(fixture.supervisor),
    handheld,
    customerIds: [customers[0].id, customers[1].id],
    sharedProductId: fixture.product.id,
    ownProductId: fixture.otherProduct.id,
  };
  for (const [index, { amount, ageDays }] of openingBalances.entries())
    await postOpeningBalance(customers[index], amount, getPastDate(ageDays));

  const invoiceIds: string[] = [];
  for (const [dayIndex, visits] of days.entries()) {
    setPastDate(handheld, HISTORY_AGES[dayIndex]);
    for (const visit of visits) {
      invoiceIds.push(await recordSale(visit.sale, context));
      await recordGeneratedPayment(visit, invoiceIds, context);
      await recordGeneratedReturn(visit, invoiceIds, context);
    }
  }
  await handheld.runSync();
  return { ...context, companyId };
}

async function recordGeneratedPayment(
  { payment }: GeneratedVisit,
  invoiceIds: string[],
  { handheld, office }: SaleContext,
) {
  if (!payment) return;
  const invoice = handheld.getInvoice(invoiceIds[payment.invoiceIndex % invoiceIds.length]);
  const { id } = await handheld.recordPayment({
    customerId: invoice.customerId,
    invoiceId: payment.isNamed ? invoice.id : null,
    amount: payment.amount,
  });
  if (!payment.isReversed) return;
  await handheld.runSync();
  await reversePayment(office, id);
}

async function recordGeneratedReturn(
  { goodsReturn }: GeneratedVisit,
  invoiceIds: string[],
  { handheld }: SaleContext,
) {
  if (!goodsReturn) return;
  const invoice = handheld.getInvoice(invoiceIds[goodsReturn.invoiceIndex % invoiceIds.length]);
  const qty = Math.floor(getReturnableQty(invoice, 0) * goodsReturn.percent * 10) / 1_000;
  if (canReturnGoods(invoice) && qty > 0)
    await handheld.returnGoods(invoice.id, [{ lineIndex: 0, qty, condition: 'sellable' }]);
}

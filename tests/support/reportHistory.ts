/** Generates sales histories, and posts them through the real queue, sync and functions. */
import fc from 'fast-check';

import type { HeadlessClient } from '@/dev/headless/headlessClient';
import { buildCustomer, buildPosClass, buildProduct } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { parseBusinessDate } from '@/domain/dates';
import { getInvoiceRejectionId } from '@/domain/posting/reviewItems';
import { voidInvoice } from '@/services/sales/invoiceCorrections';

import { addDelegate, createCompanyFixture, signInClient } from './company';
import { updateServerDocument } from './server';

/** They cross a year boundary, two more month boundaries and a leap day. */
export const HISTORY_DATES = [
  '2023-12-31',
  '2024-01-01',
  '2024-01-31',
  '2024-02-01',
  '2024-02-29',
  '2024-03-01',
];

export interface GeneratedSale {
  customerIndex: number;
  qty: number;
  terms: 'cash' | 'credit';
  paymentAmount: number | null;
  voiding: { isMoneyReturned: boolean; isAfterSync: boolean } | null;
  /** Set for a sale that the server rejects: the supervisor's decision, or `open` for none. */
  review: 'accepted' | 'dismissed' | 'open' | null;
}

/** The sales of one delegate on each of `HISTORY_DATES`. */
type DelegateHistory = GeneratedSale[][];

export const saleArbitrary: fc.Arbitrary<GeneratedSale> = fc.record({
  customerIndex: fc.nat(1),
  qty: fc.integer({ min: 1, max: 20_000 }).map((thousandths) => thousandths / 1_000),
  terms: fc.constantFrom('cash', 'credit'),
  paymentAmount: fc.option(fc.integer({ min: 1, max: 50_000 }), { freq: 2 }),
  voiding: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    {
      weight: 1,
      arbitrary: fc.record({ isMoneyReturned: fc.boolean(), isAfterSync: fc.boolean() }),
    },
  ),
  review: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom('accepted', 'dismissed', 'open') },
  ),
});

export const delegateHistoryArbitrary: fc.Arbitrary<DelegateHistory> = fc.tuple(
  ...HISTORY_DATES.map(() => fc.array(saleArbitrary, { maxLength: 3 })),
);

/** Creates a company with one delegate per history, and posts the histories concurrently. */
export async function postHistories(histories: DelegateHistory[]) {
  const fixture = await createCompanyFixture();
  const { companyId } = fixture;
  const kioskClass = buildPosClass({ companyId, name: 'Kiosk', discountPct: 2.5 });
  const kiosk = buildCustomer({ companyId, posClassId: kioskClass.id });
  await insertDocuments({ posClasses: [kioskClass], customers: [kiosk] });
  const office = await signInClient(fixture.supervisor);

  const delegateIds = await Promise.all(
    histories.map(async (history, index) => {
      const { delegate, device } = await addDelegate(fixture, index + 2);
      const ownProduct = buildProduct({ companyId, unitPrice: 1_999 });
      await insertDocuments({ products: [ownProduct] });
      await postHistory(history, {
        office,
        handheld: await signInClient(delegate, device.deviceId),
        customerIds: [fixture.customer.id, kiosk.id],
        sharedProductId: fixture.product.id,
        ownProductId: ownProduct.id,
      });
      return delegate.id;
    }),
  );
  return { companyId, office, delegateIds };
}

export interface SaleContext {
  office: HeadlessClient;
  handheld: HeadlessClient;
  customerIds: string[];
  sharedProductId: string;
  /** Only this delegate sells it, so deactivating it rejects no other delegate's invoice. */
  ownProductId: string;
}

/** A sale stays queued until a later sale needs a sync, which is often on a later date. */
async function postHistory(history: DelegateHistory, context: SaleContext) {
  for (const [dateIndex, sales] of history.entries()) {
    context.handheld.fixedTime = parseBusinessDate(HISTORY_DATES[dateIndex]).getTime();
    for (const sale of sales) await recordSale(sale, context);
  }
  await context.handheld.runSync();
}

/** Returns the invoice's id. */
export async function recordSale(sale: GeneratedSale, context: SaleContext) {
  const { qty, terms, paymentAmount, voiding, review } = sale;
  const { office, handheld, sharedProductId, ownProductId } = context;
  const customerId = context.customerIds[sale.customerIndex];
  const productIds = review ? [sharedProductId, ownProductId] : [sharedProductId];
  const lines = productIds.map((productId) => ({ productId, qty }));

  const { id: invoiceId } = await handheld.issueInvoice({ customerId, lines, terms });
  if (paymentAmount) await handheld.recordPayment({ customerId, invoiceId, amount: paymentAmount });
  if (review) await syncWithInactiveProduct(handheld, ownProductId);
  if (review === 'accepted' || review === 'dismissed') {
    const rejectionId = getInvoiceRejectionId(invoiceId);
    await office.callFunction('resolveRejection', {
      rejectionId,
      decision: review,
      note: 'Checked',
    });
  }
  if (voiding?.isAfterSync) await handheld.runSync();
  if (voiding) {
    const { isMoneyReturned } = voiding;
    await voidInvoice(handheld.delegateWorkspace, {
      invoiceId,
      reason: 'Wrong quantity',
      isMoneyReturned,
    });
  }
  return invoiceId;
}

async function syncWithInactiveProduct(handheld: HeadlessClient, productId: string) {
  await updateServerDocument('products', productId, { active: false });
  await handheld.runSync();
  await updateServerDocument('products', productId, { active: true });
  await handheld.runSync();
}

import { DAY_MS } from '@/domain/dates';
import { getCustomerBalance } from '@/services/sales/customerDocuments';
import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { recordOperation } from '@/services/sales/recordOperation';
import { createHandheldFixture, signInClient, STANDARD_TOTAL } from '@/tests/support/company';
import { postModifiedOperation } from '@/tests/support/scenarios';
import {
  getServerBalance,
  listServerDocuments,
  updateServerDocument,
} from '@/tests/support/server';

const ONE_CARTON = [{ lineIndex: 0, qty: 1, condition: 'sellable' }];
const BALANCE_AFTER_RETURN = STANDARD_TOTAL - 2588;

async function createQueuedReturn() {
  const fixture = await createHandheldFixture();
  const invoice = await fixture.handheld.issueInvoice(fixture.standardSale);
  const creditNote = await fixture.handheld.returnGoods(invoice.id, ONE_CARTON);
  return { ...fixture, invoice, creditNote };
}

async function resolveOnlyRejection({ companyId, supervisor }, decision) {
  const [rejection] = await listServerDocuments('rejections', companyId);
  return (await signInClient(supervisor)).callFunction('resolveRejection', {
    rejectionId: rejection.id,
    decision,
    note: 'Checked',
  });
}

it('lowers the balance on the handheld and on the server', async () => {
  const { handheld, customer } = await createQueuedReturn();
  const offlineBalance = getCustomerBalance(handheld.delegateWorkspace, customer.id);

  await handheld.runSync();

  expect([offlineBalance, await getServerBalance(customer.id)]).toEqual([
    BALANCE_AFTER_RETURN,
    BALANCE_AFTER_RETURN,
  ]);
});

it('numbers credit notes in their own series', async () => {
  expect((await createQueuedReturn()).creditNote.number).toMatch(/^VAN01-\d{8}-C0001$/);
});

it('refuses a return above what is left after a queued one', async () => {
  const { handheld, invoice } = await createQueuedReturn();

  await expect(
    handheld.returnGoods(invoice.id, [{ ...ONE_CARTON[0], qty: 3.001 }]),
  ).rejects.toMatchObject({ code: 'returnExceedsSale' });
});

describe('an invoice with a credit note', () => {
  it('cannot be voided on the handheld', async () => {
    const { handheld, invoice } = await createQueuedReturn();

    const request = voidInvoice(handheld.delegateWorkspace, {
      invoiceId: invoice.id,
      reason: 'Mistake',
      isMoneyReturned: false,
    });

    await expect(request).rejects.toMatchObject({ code: 'invoiceNotVoidable' });
  });

  it('cannot be voided by a modified client', async () => {
    const { handheld, invoice, customer } = await createQueuedReturn();
    await recordOperation(handheld.delegateWorkspace, () => ({
      type: 'voidInvoice',
      payload: { invoiceId: invoice.id, reason: 'Mistake', refundedPaymentIds: [] },
    }));

    await handheld.runSync();

    expect(await getServerBalance(customer.id)).toBe(BALANCE_AFTER_RETURN);
  });

  it('cannot be voided by accepting an earlier void request', async () => {
    const fixture = await createHandheldFixture();
    const { handheld, standardSale } = fixture;
    const invoice = await handheld.issueInvoice(standardSale);
    handheld.fixedTime = Date.now() + DAY_MS;
    await recordOperation(handheld.delegateWorkspace, () => ({
      type: 'voidInvoice',
      payload: { invoiceId: invoice.id, reason: 'Late', refundedPaymentIds: [] },
    }));
    await handheld.runSync();
    await handheld.returnGoods(invoice.id, ONE_CARTON);
    await handheld.runSync();

    await expect(resolveOnlyRejection(fixture, 'accepted')).rejects.toMatchObject({
      code: 'invoiceHasReturns',
    });
  });
});

describe('a return against an invoice that is then rejected', () => {
  async function syncRejectedInvoice() {
    const fixture = await createQueuedReturn();
    await updateServerDocument('products', fixture.product.id, { active: false });
    await fixture.handheld.runSync();
    return fixture;
  }

  it('is not credited while the invoice is rejected', async () => {
    expect(await getServerBalance((await syncRejectedInvoice()).customer.id)).toBe(0);
  });

  it.each([
    ['accepted', BALANCE_AFTER_RETURN],
    ['dismissed', 0],
  ])('follows the invoice when that is %s', async (decision, expectedBalance) => {
    const fixture = await syncRejectedInvoice();

    await resolveOnlyRejection(fixture, decision);

    expect(await getServerBalance(fixture.customer.id)).toBe(expectedBalance);
  });
});

it.each([
  ['an altered total', 'miscalculated', (creditNote) => (creditNote.total = STANDARD_TOTAL)],
  [
    'another customer',
    'miscalculated',
    (creditNote, { customers }) => (creditNote.customerId = customers[1].id),
  ],
  ['more than was sold', 'returnExceedsSale', (creditNote) => (creditNote.lines[0].qty = 5)],
  ['an unknown invoice', 'unknownRecord', (creditNote) => (creditNote.invoiceId = 'unknown')],
])('rejects a credit note with %s', async (_change, code, modifyCreditNote) => {
  const fixture = await createHandheldFixture();
  const { handheld, standardSale, companyId } = fixture;
  const invoice = await handheld.issueInvoice(standardSale);
  await handheld.runSync();
  await handheld.returnGoods(invoice.id, ONE_CARTON);

  await postModifiedOperation(handheld, ({ payload }) =>
    modifyCreditNote(payload.creditNote, fixture),
  );

  expect(await listServerDocuments('creditNotes', companyId)).toEqual([]);
  expect(await listServerDocuments('rejections', companyId)).toMatchObject([{ reason: { code } }]);
});

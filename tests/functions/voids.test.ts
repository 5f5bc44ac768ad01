import { DAY_MS } from '@/domain/dates';
import { getCustomerBalance } from '@/services/sales/customerDocuments';
import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { createHandheldFixture, signInClient, STANDARD_TOTAL } from '@/tests/support/company';
import { createRejectedInvoice } from '@/tests/support/scenarios';
import { getServerBalance, listServerDocuments } from '@/tests/support/server';

function requestVoid(handheld, invoice, isMoneyReturned = false) {
  return voidInvoice(handheld.delegateWorkspace, {
    invoiceId: invoice.id,
    reason: 'Wrong customer',
    isMoneyReturned,
  });
}

it.each([
  ['a sale on credit', 'credit', false, 0],
  ['a cash sale whose money was returned', 'cash', true, 0],
  ['a cash sale whose money was kept', 'cash', false, -STANDARD_TOTAL],
])(
  'gives the same balance on the handheld and the server after voiding %s',
  async (_sale, terms, isMoneyReturned, expectedBalance) => {
    const { handheld, standardSale, customer } = await createHandheldFixture();
    const invoice = await handheld.issueInvoice({ ...standardSale, terms });
    await handheld.runSync();

    await requestVoid(handheld, invoice, isMoneyReturned);
    const offlineBalance = getCustomerBalance(handheld.delegateWorkspace, customer.id);
    await handheld.runSync();

    expect([offlineBalance, await getServerBalance(customer.id)]).toEqual([
      expectedBalance,
      expectedBalance,
    ]);
  },
);

it('flags a void for the supervisor', async () => {
  const { handheld, standardSale, companyId } = await createHandheldFixture();
  const invoice = await handheld.issueInvoice(standardSale);

  await requestVoid(handheld, invoice);
  await handheld.runSync();

  expect(await listServerDocuments('reviewFlags', companyId)).toMatchObject([
    { kind: 'invoiceVoided', invoiceId: invoice.id },
  ]);
});

it('does not change the balance when a rejected invoice is voided', async () => {
  const fixture = await createHandheldFixture();
  const { invoice } = await createRejectedInvoice(fixture);

  await requestVoid(fixture.handheld, invoice);
  await fixture.handheld.runSync();

  expect(await getServerBalance(fixture.customer.id)).toBe(0);
});

it('refuses a void on the day after the invoice', async () => {
  const { handheld, standardSale } = await createHandheldFixture();
  const invoice = await handheld.issueInvoice(standardSale);

  handheld.fixedTime = Date.now() + DAY_MS;

  await expect(requestVoid(handheld, invoice)).rejects.toMatchObject({
    code: 'invoiceNotVoidable',
  });
});

it('accepts a void after the clock had jumped to an implausible date', async () => {
  const { handheld, standardSale } = await createHandheldFixture();
  handheld.fixedTime = Date.now() + 400 * DAY_MS;
  await handheld.issueInvoice(standardSale);
  handheld.fixedTime = Date.now();
  const invoice = await handheld.issueInvoice(standardSale);

  await requestVoid(handheld, invoice);
  await handheld.runSync();

  expect(handheld.getInvoice(invoice.id).status).toBe('void');
});

describe('a void made with the clock set back', () => {
  async function postBackdatedVoid() {
    const fixture = await createHandheldFixture();
    const { handheld, standardSale } = fixture;
    handheld.fixedTime = Date.now() - DAY_MS;
    const invoice = await handheld.issueInvoice(standardSale);
    handheld.fixedTime += DAY_MS;
    await handheld.issueInvoice(standardSale);
    handheld.fixedTime -= DAY_MS;
    await requestVoid(handheld, invoice);
    await handheld.runSync();
    const [rejection] = await listServerDocuments('rejections', fixture.companyId);
    return { ...fixture, rejection };
  }

  it('is rejected', async () => {
    const { rejection } = await postBackdatedVoid();

    expect(rejection).toMatchObject({ kind: 'void', reason: { code: 'voidNotSameDay' } });
  });

  it.each([
    ['accepted', STANDARD_TOTAL],
    ['dismissed', 2 * STANDARD_TOTAL],
  ])('leaves the expected balance when it is %s', async (decision, expectedBalance) => {
    const { rejection, supervisor, customer } = await postBackdatedVoid();
    const supervisorClient = await signInClient(supervisor);

    await supervisorClient.callFunction('resolveRejection', {
      rejectionId: rejection.id,
      decision,
      note: 'Checked',
    });

    expect(await getServerBalance(customer.id)).toBe(expectedBalance);
  });
});

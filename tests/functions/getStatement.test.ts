import type { HeadlessClient } from '@/dev/headless/headlessClient';
import { loadStatement } from '@/services/reports/loadStatement';
import { voidInvoice } from '@/services/sales/invoiceCorrections';
import {
  getPastDate,
  ONE_CARTON,
  postOpeningBalance,
  reversePayment,
  setPastDate,
} from '@/tests/support/accounts';
import {
  addDelegate,
  createCompanyFixture,
  createHandheldFixture,
  signInClient,
  STANDARD_TOTAL,
} from '@/tests/support/company';
import { createRejectedInvoice } from '@/tests/support/scenarios';

const LAST_30_DAYS = { startDate: getPastDate(29), endDate: getPastDate(0) };

function getStatement(client: HeadlessClient, customerId: string, dateRange = LAST_30_DAYS) {
  return loadStatement(client.workspace, { customerId, ...dateRange });
}

function requestVoid({ delegateWorkspace }: HeadlessClient, invoiceId: string) {
  return voidInvoice(delegateWorkspace, { invoiceId, reason: 'Mistake', isMoneyReturned: true });
}

it('lists each record with the balance after it', async () => {
  const { handheld, standardSale, customer, supervisor } = await createHandheldFixture();
  const office = await signInClient(supervisor);
  const invoice = await handheld.issueInvoice(standardSale);
  const payment = await handheld.recordPayment({ customerId: customer.id, amount: 5_000 });
  await handheld.returnGoods(invoice.id, ONE_CARTON);
  await handheld.runSync();
  await reversePayment(office, payment.id);

  const { entries } = await getStatement(office, customer.id);

  expect(entries).toMatchObject([
    { kind: 'invoice', amount: 10_350, balance: 10_350, number: invoice.number },
    { kind: 'payment', amount: -5_000, balance: 5_350, method: 'cash' },
    { kind: 'creditNote', amount: -2_588, balance: 2_762, reference: invoice.number },
    { kind: 'reversal', amount: 5_000, balance: 7_762 },
  ]);
});

it('opens with the sum of the records before the range', async () => {
  const { handheld, standardSale, customer } = await createHandheldFixture();
  await postOpeningBalance(customer, 1_000, getPastDate(200));
  setPastDate(handheld, 30);
  await handheld.issueInvoice(standardSale);

  expect(await getStatement(handheld, customer.id)).toMatchObject({
    openingBalance: STANDARD_TOTAL + 1_000,
    entries: [],
  });
});

it('lists a refunded cash sale as an invoice, a payment, a void and a reversal', async () => {
  const { handheld, standardSale, customer } = await createHandheldFixture();
  const invoice = await handheld.issueInvoice({ ...standardSale, terms: 'cash' });
  await requestVoid(handheld, invoice.id);

  const { entries } = await getStatement(handheld, customer.id);

  expect(entries.map(({ kind }) => kind)).toEqual(['invoice', 'payment', 'void', 'reversal']);
});

it('omits a voided invoice that never posted', async () => {
  const fixture = await createHandheldFixture();
  const { invoice } = await createRejectedInvoice(fixture);
  await requestVoid(fixture.handheld, invoice.id);

  expect((await getStatement(fixture.handheld, fixture.customer.id)).entries).toEqual([]);
});

it('omits a rejected invoice and its credit note', async () => {
  const fixture = await createHandheldFixture();
  const { invoice } = await createRejectedInvoice(fixture);
  await fixture.handheld.returnGoods(invoice.id, ONE_CARTON);

  expect((await getStatement(fixture.handheld, fixture.customer.id)).entries).toEqual([]);
});

it("omits another customer's records", async () => {
  const { handheld, standardSale, customers } = await createHandheldFixture();
  await handheld.issueInvoice(standardSale);

  expect((await getStatement(handheld, customers[1].id)).entries).toEqual([]);
});

it("includes another delegate's records for a delegate", async () => {
  const fixture = await createHandheldFixture();
  await fixture.handheld.issueInvoice(fixture.standardSale);
  await fixture.handheld.runSync();
  const { delegate, device } = await addDelegate(fixture);
  const otherHandheld = await signInClient(delegate, device.deviceId);

  expect((await getStatement(otherHandheld, fixture.customer.id)).entries).toHaveLength(1);
});

it("refuses another company's customer", async () => {
  const { handheld } = await createHandheldFixture();
  const { customer } = await createCompanyFixture();

  await expect(getStatement(handheld, customer.id)).rejects.toMatchObject({ code: 'notFound' });
});

it.each([
  ['2024-02-01', '2024-01-31', 'invalidInput'],
  ['2024-02-01', '2024-02-30', 'invalidInput'],
  ['2024-01-01', '2025-01-01', 'reportRangeTooLong'],
])('refuses the range %s to %s with %s', async (startDate, endDate, code) => {
  const { handheld, customer } = await createHandheldFixture();

  await expect(getStatement(handheld, customer.id, { startDate, endDate })).rejects.toMatchObject({
    code,
  });
});

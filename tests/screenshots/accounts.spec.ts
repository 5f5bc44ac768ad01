import { range } from 'es-toolkit';

import { buildCustomer, buildProduct } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { openCustomer, openDelegatePhone } from '@/tests/e2e/support/delegateSteps';
import type { Phone } from '@/tests/e2e/support/phone';
import { openReportsPhone } from '@/tests/e2e/support/reportSteps';
import { returnGoods } from '@/tests/e2e/support/returnSteps';
import { expect } from '@/tests/e2e/support/test';
import { getPastDate, ONE_CARTON, postOpeningBalance, setPastDate } from '@/tests/support/accounts';
import { createCompanyFixture, createHandheldFixture } from '@/tests/support/company';
import { createRejectedInvoice } from '@/tests/support/scenarios';

import { ARABIC_NAME, captureScreen, LONG_NAME, test } from './capture';

const INVOICE_NUMBER = /^VAN01-\d{8}-0001/;

async function captureWithText(phone: Phone, text: string | RegExp, name: string) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, name);
}

async function captureFromText(phone: Phone, text: string | RegExp, name: string) {
  await phone
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, name);
}

/** Posts an opening balance, two sales, a cheque, a return and a void over the last six weeks. */
async function createAccountFixture() {
  const fixture = await createHandheldFixture();
  const { handheld, customer, standardSale } = fixture;
  await postOpeningBalance(customer, 64_000, getPastDate(40));
  await handheld.runSync();
  setPastDate(handheld, 6);
  const invoice = await handheld.issueInvoice(standardSale);
  setPastDate(handheld, 4);
  const { id: invoiceId } = await handheld.issueInvoice(standardSale);
  await voidInvoice(handheld.delegateWorkspace, {
    invoiceId,
    reason: 'Entered twice',
    isMoneyReturned: false,
  });
  setPastDate(handheld, 2);
  await handheld.recordPayment({
    customerId: customer.id,
    amount: 20_000,
    method: 'cheque',
    reference: '004512',
  });
  await handheld.returnGoods(invoice.id, ONE_CARTON);
  await handheld.runSync();
  return fixture;
}

test('a return', async ({ openPhone }) => {
  const fixture = await createHandheldFixture();
  const { handheld, customer, product, otherProduct } = fixture;
  const lines = [product, otherProduct].map(({ id }) => ({ productId: id, qty: 4 }));
  await handheld.issueInvoice({ customerId: customer.id, lines });
  await handheld.runSync();
  const phone = await openDelegatePhone(openPhone, fixture);
  await openCustomer(phone, 'Palm Grocery');
  await phone.tapButton(INVOICE_NUMBER);
  await captureScreen(phone, 'returns-invoice');
  await returnGoods(phone, 'Orange juice', 1);
  await captureScreen(phone, 'returns-credit-note');
  await phone.tapButton(/^Open invoice/);
  await captureScreen(phone, 'returns-invoice-credited');
  await captureFromText(phone, 'Credit notes', 'returns-invoice-credit-notes');

  await phone.tapButton('Return goods');
  await captureScreen(phone, 'returns-form-empty');
  await phone.tapButton('Add damaged Orange juice');
  await phone.tapButton('Return all');
  await captureScreen(phone, 'returns-form');
  await phone.tapButton(/^Orange juice/);
  await phone.fillField('Sellable', '3');
  await phone.tapButton('Set quantities');
  await captureWithText(phone, /^At most 3/, 'returns-quantity-sheet');
  await phone.tapButton('Close');
  await phone.tapButton('Continue');
  await phone.chooseOption('Not sold');
  await captureScreen(phone, 'returns-reason-sheet');
});

test('a return of a large rejected invoice', async ({ openPhone }) => {
  const fixture = await createHandheldFixture({
    product: { name: LONG_NAME, unitPrice: 123_456 },
    customer: { name: ARABIC_NAME },
  });
  const { companyId, handheld, product } = fixture;
  const products = range(5).map((index) =>
    buildProduct({ companyId, name: `حليب طويل الأجل ${index + 1}`, unit: 'كرتون' }),
  );
  await insertDocuments({ products });
  await handheld.runSync();
  const lines = [product, ...products].map(({ id }) => ({ productId: id, qty: 10_000.125 }));
  await createRejectedInvoice(fixture, { lines });
  const phone = await openDelegatePhone(openPhone, fixture);
  await openCustomer(phone, ARABIC_NAME);
  await phone.tapButton(INVOICE_NUMBER);
  await phone.tapButton('Return goods');
  await phone.tapButton('Return all');
  await captureScreen(phone, 'returns-form-large');
  await phone.searchFor('حليب');
  await captureScreen(phone, 'returns-form-search');
  await phone.searchFor('xyz');
  await captureWithText(phone, 'No matches', 'returns-form-no-match');
  await phone.tapButton('Continue');
  await phone.fillField('Reason', 'منتهي الصلاحية');
  await phone.tapButton('Issue credit note');
  await captureWithText(phone, 'Its invoice is rejected', 'returns-credit-note-uncounted');
});

test("a delegate's statement", async ({ openPhone }) => {
  const phone = await openDelegatePhone(openPhone, await createAccountFixture());
  await openCustomer(phone, 'Palm Grocery');
  await captureScreen(phone, 'statement-visit');
  await phone.tapButton('Statement');
  await captureWithText(phone, 'Debits', 'statement');
  await captureFromText(phone, 'Invoice voided', 'statement-entries');
  await phone.setAirplaneMode(true);
  await phone.tapButton('This month');
  await captureWithText(phone, 'Cannot connect', 'statement-offline');
  await phone.setAirplaneMode(false);
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.tapButton(/Corner Kiosk/);
  await phone.tapButton('Statement');
  await captureWithText(phone, /^No activity/, 'statement-empty');
  await phone.page.route('**/getStatement', () => {});
  await phone.tapButton('This month');
  await captureScreen(phone, 'statement-loading');
});

test("the office's records and a payment reversal", async ({ openPhone }) => {
  const phone = await openReportsPhone(openPhone, (await createAccountFixture()).supervisor);
  await captureScreen(phone, 'office-report-returns');
  await phone.tapButton(/^Credit notes/);
  await captureWithText(phone, 'Palm Grocery', 'office-credit-notes');
  await phone.tapButton(/Palm Grocery/);
  await captureWithText(phone, 'Reason for return', 'office-credit-note');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await openCustomer(phone, 'Palm Grocery');
  await expect(phone.getText('Cheque payment')).toBeVisible();
  await captureFromText(phone, 'History', 'office-customer-history');
  await phone.tapButton(/^Cheque payment/);
  await captureWithText(phone, 'Reverse payment', 'office-payment');
  await phone.tapButton('Reverse payment');
  await phone.chooseOption('Bounced cheque');
  await captureScreen(phone, 'office-reversal-sheet');
  await phone.tapButton('Reverse payment');
  await captureWithText(phone, /^Reversed by/, 'office-payment-reversed');
});

test('receivables', async ({ openPhone }) => {
  const { supervisor, companyId, posClass, customers } = await createCompanyFixture();
  const phone = await openReportsPhone(openPhone, supervisor);
  await phone.chooseOption('Receivables');
  await captureWithText(phone, 'No customer owes anything', 'receivables-empty');

  const largeCustomers = [LONG_NAME, ARABIC_NAME].map((name) =>
    buildCustomer({ companyId, posClassId: posClass.id, name }),
  );
  await insertDocuments({ customers: largeCustomers });
  for (const [index, customer] of [...largeCustomers, ...customers].entries())
    await postOpeningBalance(
      customer,
      Math.round(1_234_567_890 / 3 ** index),
      getPastDate(10 + 30 * index),
    );
  await phone.chooseOption('Period');
  await phone.tapButton(/^Total customer debt/);
  await captureWithText(phone, 'Owed by 5 customers', 'receivables');
  await captureFromText(phone, 'Customers by debt', 'receivables-customers');
  await phone.tapButton('0–30');
  await captureScreen(phone, 'receivables-filtered');
  await phone.tapButton(/Al-Waha/);
  await phone.tapButton('Statement');
  await captureWithText(phone, 'Debits', 'statement-large');
  await phone.tapButton('Back');
  await phone.setAirplaneMode(true);
  await phone.tapButton('Back');
  await captureFromText(phone, /^Could not refresh/, 'receivables-offline');
});

import { buildCustomer, buildProduct } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import {
  issueStandardInvoice,
  openDelegatePhone,
  syncNow,
  typeQuantity,
} from '@/tests/e2e/support/delegateSteps';
import { expect } from '@/tests/e2e/support/test';
import { addTour, createCompanyFixture } from '@/tests/support/company';
import { updateServerDocument } from '@/tests/support/server';

import { ARABIC_NAME, captureScreen, LONG_NAME, test } from './capture';

async function createTourFixture() {
  const fixture = await createCompanyFixture({
    company: {
      address: '7 Depot Road, Jeddah',
      taxNumber: '300000000000003',
      invoiceFooter: 'Thank you for your business.',
    },
    customer: { phone: '+966 12 555 0101', creditLimit: 200_000, balance: 64_000 },
  });
  const { companyId } = fixture;
  const customerFields = { companyId, posClassId: fixture.posClass.id };
  const customers = [
    buildCustomer({
      ...customerFields,
      name: LONG_NAME,
      phone: '555',
      balance: 1_234_567_890,
      creditLimit: 1_000_000_000,
    }),
    buildCustomer({
      ...customerFields,
      name: ARABIC_NAME,
      address: 'شارع الميناء 12',
      balance: -4_000,
    }),
  ];
  const products = [
    buildProduct({ companyId, name: 'Basmati rice 5 kg', unit: 'bag', unitPrice: 4250 }),
    buildProduct({ companyId, name: 'Dates, loose', unit: 'kg', unitPrice: 1875 }),
    buildProduct({
      companyId,
      name: 'Premium saffron threads in a presentation tin, 24 × 100 grams',
      unitPrice: 123_450,
    }),
    buildProduct({ companyId, name: 'حليب طويل الأجل', unit: 'كرتون', unitPrice: 5400 }),
  ];
  await insertDocuments({ customers, products });
  await addTour({ ...fixture, customers: [...fixture.customers, ...customers] });
  return fixture;
}

test('sign-in and account', async ({ openPhone }) => {
  const fixture = await createCompanyFixture();
  const refusedPhone = await openPhone('9774d56d682e549c');
  await captureScreen(refusedPhone, 'auth-sign-in');
  await refusedPhone.tapButton('Sign in');
  await captureScreen(refusedPhone, 'auth-field-errors');
  await refusedPhone.submitSignIn(fixture.delegate.email);
  await expect(refusedPhone.getText(/not registered/)).toBeVisible();
  await captureScreen(refusedPhone, 'auth-device-refused');
  await refusedPhone.tapButton('Forgot password?');
  await captureScreen(refusedPhone, 'auth-password-reset');

  const phone = await openPhone(fixture.device.deviceId);
  await phone.page.route('**/postOperations', () => {});
  await phone.submitSignIn(fixture.delegate.email);
  await expect(phone.getLabelled('Loading')).toBeVisible();
  await captureScreen(phone, 'delegate-today-loading');
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await expect(phone.getText('Could not load')).toBeVisible();
  await captureScreen(phone, 'delegate-today-error');
  await phone.page.unrouteAll();
  await phone.setAirplaneMode(false);
  await expect(phone.getText('No tour assigned for today')).toBeVisible();
  await captureScreen(phone, 'delegate-today-empty');
  await phone.openTab('Invoices');
  await captureScreen(phone, 'delegate-invoices-empty');
  await phone.tapButton('Account');
  await captureScreen(phone, 'account');
  await phone.tapButton('Sign out');
  await captureScreen(phone, 'account-sign-out');
  await phone.tapButton('Cancel');
  await phone.tapButton('Change password');
  await phone.fillField('New password', 'short');
  await phone.tapButton('Save');
  await captureScreen(phone, 'account-password');
  await phone.tapButton('Back');
  await captureScreen(phone, 'account-password-discard');
});

test('a tour', async ({ openPhone }) => {
  const fixture = await createTourFixture();
  const phone = await openDelegatePhone(openPhone, fixture);
  await captureScreen(phone, 'delegate-today-planned');
  await phone.setAirplaneMode(true);
  await phone.tapButton('Start tour');
  await phone.tapButton('Open visit');
  await captureScreen(phone, 'delegate-visit-first');
  await phone.tapButton('New invoice');
  await phone.tapButton('Add Mango nectar');
  await typeQuantity(phone, 'Dates', '2,5');
  await captureScreen(phone, 'delegate-editor');
  await phone.tapButton(/^Dates/);
  await captureScreen(phone, 'delegate-editor-quantity');
  await phone.tapButton('Close');
  await phone.searchFor('zzz');
  await captureScreen(phone, 'delegate-editor-no-match');
  await phone.tapButton('Issue');
  await captureScreen(phone, 'delegate-editor-issue');
  await phone.tapButton('On credit');
  await captureScreen(phone, 'delegate-invoice');
  await phone.tapButton('Record payment');
  await captureScreen(phone, 'delegate-payment');
  await phone.fillField('Amount', '900');
  await phone.tapButton('Save payment');
  await captureScreen(phone, 'delegate-payment-overpayment');
  await phone.tapButton('Cancel');
  await phone.fillField('Amount', '50');
  await phone.tapButton('Save payment');
  await captureScreen(phone, 'delegate-receipt');
  await phone.tapButton('Next stop');
  await phone.tapButton('Open visit');
  await phone.tapButton('Skip');
  await phone.chooseOption('Closed');
  await captureScreen(phone, 'delegate-visit-skip');
  await phone.tapButton('Skip stop');
  await captureScreen(phone, 'delegate-today');
  await phone.tapButton(/^Palm Grocery/);
  await captureScreen(phone, 'delegate-visit');
  await issueStandardInvoice(phone, 'Paid in cash now');
  await phone.tapButton('Void invoice');
  await captureScreen(phone, 'delegate-invoice-void-sheet');
  await phone.fillField('Reason', 'Wrong customer');
  await phone.chooseOption(/^Yes/);
  await phone.tapButton('Void invoice');
  await captureScreen(phone, 'delegate-invoice-void');
  await phone.tapButton('Next stop');
  await phone.openTab('Sync');
  await captureScreen(phone, 'delegate-sync-offline');

  await updateServerDocument('products', fixture.otherProduct.id, { active: false });
  await phone.setAirplaneMode(false);
  await syncNow(phone);
  await captureScreen(phone, 'delegate-sync-rejection');
  await phone.tapButton('View');
  await captureScreen(phone, 'delegate-invoice-rejected');
  await phone.tapButton('Back');
  await phone.openTab('Invoices');
  await captureScreen(phone, 'delegate-invoices');
  await phone.tapButton('7 days');
  await captureScreen(phone, 'delegate-invoices-period');
  await phone.chooseOption('Pick dates');
  await captureScreen(phone, 'delegate-invoices-calendar');
  await phone.tapButton('Apply');
  await phone.openTab('Today');
  await phone.tapButton('End tour');
  await captureScreen(phone, 'delegate-today-end');
  await phone.tapButton('End tour');
  await captureScreen(phone, 'delegate-today-completed');
});

test('long names, Arabic names and large amounts', async ({ openPhone, page }) => {
  const phone = await openDelegatePhone(openPhone, await createTourFixture());
  await phone.openTab('Customers');
  await captureScreen(phone, 'delegate-customers');
  await phone.tapButton(/Al-Waha/);
  await captureScreen(phone, 'delegate-large-visit');
  await phone.tapButton('New invoice');
  await typeQuantity(phone, 'Premium saffron', '10000.5');
  await typeQuantity(phone, 'حليب', '120');
  await phone.tapButton(/^On invoice/);
  await captureScreen(phone, 'delegate-large-editor');
  await phone.tapButton('Issue');
  await captureScreen(phone, 'delegate-large-issue');
  await phone.tapButton('Paid in cash now');
  await captureScreen(phone, 'delegate-large-invoice');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton('Share'),
  ]);
  const htmlPath = test.info().outputPath('invoice.html');
  await download.saveAs(htmlPath);
  await page.goto(`file://${htmlPath}`);
  await page.pdf({ path: 'screenshots/invoice.pdf', preferCSSPageSize: true });

  await phone.tapButton('Done');
  await phone.openTab('Today');
  await captureScreen(phone, 'delegate-large-today');
});

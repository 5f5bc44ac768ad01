import { buildCustomer, buildPosClass, buildProduct } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { expect } from '@/tests/e2e/support/test';
import {
  addEstimatedRoute,
  createEmptyCompanyAdmin,
  queueStandardSale,
} from '@/tests/support/catalogue';
import { createCompanyFixture } from '@/tests/support/company';
import { updateServerDocument } from '@/tests/support/server';

import { ARABIC_NAME, captureScreen, LONG_NAME, test } from './capture';

async function createFilledFixture() {
  const fixture = await createCompanyFixture({
    product: { barcode: '6281000000014' },
    customer: {
      phone: '+966 12 555 0101',
      creditLimit: 200_000,
      code: 'C-001',
      taxNumber: '300000000000003',
    },
  });
  const { companyId } = fixture;
  const wholesaleClass = buildPosClass({
    companyId,
    name: 'Wholesale and cash-and-carry warehouses',
    discountPct: 12.5,
  });
  const deletedClass = buildPosClass({ companyId, name: 'Bakery', deleted: true });
  const customerFields = { companyId, posClassId: fixture.posClass.id };
  await insertDocuments({
    posClasses: [
      wholesaleClass,
      deletedClass,
      buildPosClass({ companyId, name: 'Kiosk', discountPct: 0 }),
    ],
    products: [
      buildProduct({
        companyId,
        sku: 'DRY-001',
        name: 'Basmati rice 5 kg',
        unit: 'bag',
        unitPrice: 4250,
      }),
      buildProduct({ companyId, sku: 'DRY-002', name: 'Dates, loose', unit: 'kg', active: false }),
      buildProduct({
        companyId,
        sku: 'SPC-001',
        name: 'Castilian saffron threads in a presentation tin, 24 × 100 grams',
        unitPrice: 1_234_567_890,
      }),
      buildProduct({ companyId, sku: 'DAI-001', name: 'حليب طويل الأجل', unit: 'كرتون' }),
    ],
    customers: [
      buildCustomer({
        companyId,
        posClassId: wholesaleClass.id,
        name: LONG_NAME,
        balance: 1_234_567_890,
        creditLimit: 1_000_000_000,
      }),
      buildCustomer({
        ...customerFields,
        name: ARABIC_NAME,
        address: 'شارع الميناء 12',
        balance: -4_000,
      }),
      buildCustomer({
        companyId,
        posClassId: deletedClass.id,
        name: 'Old Town Bakery',
        archived: true,
        balance: 10_350,
      }),
    ],
  });
  await addEstimatedRoute(fixture);
  await addEstimatedRoute({ companyId, customers: [fixture.customer] }, 'Airport Road');
  return fixture;
}

test('catalogue and customers before there is data', async ({ openPhone }) => {
  const admin = await createEmptyCompanyAdmin();
  const phone = await openPhone();
  await phone.page.route(/:runQuery/, () => {});
  await phone.submitSignIn(admin.email);
  await phone.openTab('Catalogue');
  await captureScreen(phone, 'catalogue-loading');
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.openTab('Customers');
  await expect(phone.getText('Could not load')).toBeVisible();
  await captureScreen(phone, 'customers-error');

  await phone.page.unrouteAll();
  await phone.setAirplaneMode(false);
  await expect(phone.getText('Add your first customer')).toBeVisible();
  await captureScreen(phone, 'customers-empty');
  await phone.openTab('Catalogue');
  await captureScreen(phone, 'catalogue-products-empty');
  await phone.chooseOption('POS classes');
  await captureScreen(phone, 'catalogue-classes-empty');
  await phone.openTab('Customers');
  await phone.tapButton('Add customer');
  await captureScreen(phone, 'customers-form-no-classes');
  await phone.tapButton('POS class');
  await captureScreen(phone, 'customers-class-sheet-empty');
});

test('products and POS classes', async ({ openPhone }) => {
  const { admin } = await createFilledFixture();
  const phone = await openPhone();
  await phone.signIn(admin.email);
  await phone.openTab('Catalogue');
  await captureScreen(phone, 'catalogue-products');
  await phone.searchFor('tea');
  await captureScreen(phone, 'catalogue-no-match');

  await phone.chooseOption('POS classes');
  await captureScreen(phone, 'catalogue-classes');
  await phone.tapButton(/Grocery/);
  await captureScreen(phone, 'catalogue-class-in-use');
  await phone.tapButton('Close');
  await phone.tapButton(/Kiosk/);
  await captureScreen(phone, 'catalogue-class-unused');
  await phone.tapButton('Delete POS class');
  await captureScreen(phone, 'catalogue-class-delete');
  await phone.tapButton('Cancel');
  await phone.tapButton('Close');

  await phone.chooseOption('Products');
  await phone.tapButton('Add product');
  await phone.tapButton('Save');
  await captureScreen(phone, 'catalogue-product-errors');
  await phone.tapButton('Back');
  await phone.tapButton(/Orange juice/);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Save');
  await expect(phone.getText(/needs a connection/)).toBeVisible();
  await captureScreen(phone, 'catalogue-product-offline');
  await phone.restartApp();
  await phone.openTab('Catalogue');
  await captureScreen(phone, 'catalogue-offline');
});

test('customer list and form', async ({ openPhone }) => {
  const { supervisor } = await createFilledFixture();
  const phone = await openPhone();
  await phone.signIn(supervisor.email);
  await phone.openTab('Customers');
  await captureScreen(phone, 'customers-list');
  await phone.tapButton('Route');
  await captureScreen(phone, 'customers-route-filter');
  await phone.chooseOption('North Market');
  await phone.tapButton('Archived');
  await captureScreen(phone, 'customers-no-match');

  await phone.tapButton('Add customer');
  await phone.fillField('Latitude', '95');
  await phone.tapButton('Save');
  await captureScreen(phone, 'customers-form-errors');
  await phone.tapButton('POS class');
  await captureScreen(phone, 'customers-class-sheet');
  await phone.chooseOption(/Grocery/);
  await phone.fillField('Name', 'Green Basket');
  await phone.fillField('Address', '41 Garden Lane');
  await phone.fillField('Latitude', '-33.868819, -151.209295');
  await phone.tapButton('Use my location');
  await expect(phone.getText('Location access is off')).toBeVisible();
  await phone.getText(/Leave empty for no limit/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'customers-location-denied');
});

test('customer detail', async ({ openPhone }) => {
  const fixture = await createFilledFixture();
  const { handheld } = await queueStandardSale(fixture);
  await handheld.issueInvoice({ ...fixture.standardSale, terms: 'cash' });
  await handheld.runSync();
  const phone = await openPhone();
  await phone.signIn(fixture.admin.email);
  await phone.openTab('Customers');
  await phone.tapButton(/Palm Grocery/);
  await expect(phone.getText('Cash payment')).toBeVisible();
  await captureScreen(phone, 'customers-detail');
  await phone.tapButton('Delete customer');
  await captureScreen(phone, 'customers-delete-refused');
  await phone.tapButton('Cancel');
  await phone.tapButton('Back');

  await phone.tapButton(/Corner Kiosk/);
  await phone.tapButton('Delete customer');
  await captureScreen(phone, 'customers-delete');
  await phone.tapButton('Cancel');
  await phone.tapButton('Back');
  await phone.tapButton(new RegExp(ARABIC_NAME));
  await phone.tapButton('Archive');
  await captureScreen(phone, 'customers-archive');
  await phone.tapButton('Cancel');
  await phone.tapButton('Back');

  await updateServerDocument('customers', fixture.customers[2].id, { deleted: true });
  await phone.tapButton(/Station Café/);
  await expect(phone.getText('This customer has been deleted')).toBeVisible();
  await captureScreen(phone, 'customers-detail-deleted');
  await phone.tapButton('Back');
  await phone.tapButton('Archived');
  await phone.tapButton(/Old Town Bakery/);
  await captureScreen(phone, 'customers-detail-archived');
  await phone.tapButton('Back');
  await phone.tapButton('Archived');
  await phone.setAirplaneMode(true);
  await phone.tapButton(/Al-Waha/);
  await captureScreen(phone, 'customers-detail-offline');
});

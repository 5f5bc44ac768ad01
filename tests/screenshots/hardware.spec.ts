import { buildProduct } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import {
  issueStandardInvoice,
  openCustomer,
  openDelegatePhone,
  typeQuantity,
} from '@/tests/e2e/support/delegateSteps';
import { choosePrinter, printDocument, setHardwareState } from '@/tests/e2e/support/hardwareSteps';
import type { Phone } from '@/tests/e2e/support/phone';
import { expect } from '@/tests/e2e/support/test';
import { createCompanyFixture } from '@/tests/support/company';

import { ARABIC_NAME, captureScreen, LONG_NAME, test } from './capture';

const LONG_PRODUCT_NAME = 'Premium saffron threads in a presentation tin, 24 × 100 grams';
const ARABIC_PRODUCT_NAME = 'حليب طويل الأجل كامل الدسم من مزارع الواحة، 12 عبوة سعة 1 لتر';

/** Saves the paper at one pixel per dot, and tears it off. */
async function capturePaper(phone: Phone, name: string) {
  await phone.page.setViewportSize({ width: 700, height: 1600 });
  await phone.getLabelled('Printed paper').screenshot({ path: `screenshots/paper/${name}.png` });
  await phone.tapButton('Tear off');
}

test('printer settings', async ({ openPhone }) => {
  const phone = await openDelegatePhone(openPhone, await createCompanyFixture());
  await phone.tapButton('Account');
  await captureScreen(phone, 'printer-account');
  for (const printer of [
    'permissionUnrequested',
    'permissionDenied',
    'permissionBlocked',
    'bluetoothOff',
    'bluetoothUnsupported',
    'notPaired',
    'ready',
  ] as const) {
    await setHardwareState(phone, { printer });
    await phone.tapButton('Printer');
    if (printer === 'permissionDenied' || printer === 'permissionBlocked')
      await phone.tapButton('Allow Bluetooth');
    await captureScreen(phone, `printer-${printer}`);
    await phone.tapButton('Back');
  }
  await phone.tapButton('Printer');
  await phone.chooseOption(/Belt printer/);
  await captureScreen(phone, 'printer-chosen');
  await phone.tapButton('Print a test page');
  await expect(phone.getText('Sent to Belt printer')).toBeVisible();
  await captureScreen(phone, 'printer-paper');
  await capturePaper(phone, 'test-page');
});

test('printing failures', async ({ openPhone }) => {
  const phone = await openDelegatePhone(openPhone, await createCompanyFixture());
  await choosePrinter(phone);
  await openCustomer(phone, 'Palm Grocery');
  await issueStandardInvoice(phone);
  await setHardwareState(phone, { printer: 'connectionDrops' });
  await printDocument(phone);
  await phone.tapButton('Tear off');
  await captureScreen(phone, 'printer-failure-interrupted');
  await setHardwareState(phone, { printer: 'printerOff' });
  await phone.tapButton('Retry');
  await captureScreen(phone, 'printer-failure-unreachable');
});

for (const paperWidth of ['58 mm', '80 mm'] as const) {
  test(`receipts on ${paperWidth} paper`, async ({ openPhone }) => {
    const fixture = await createCompanyFixture({
      company: {
        name: LONG_NAME,
        address: '7 Depot Road, Jeddah',
        taxNumber: '300000000000003',
        invoiceFooter: 'Thank you for your business.\nشكراً لتعاملكم معنا.',
      },
      customer: { name: ARABIC_NAME, address: 'شارع الميناء 12', taxNumber: '311111111111113' },
      product: { name: LONG_PRODUCT_NAME, unitPrice: 123_450 },
    });
    const { companyId } = fixture;
    const milk = buildProduct({ companyId, name: ARABIC_PRODUCT_NAME, unit: 'كرتون' });
    await insertDocuments({ products: [milk] });
    const phone = await openDelegatePhone(openPhone, fixture);
    await choosePrinter(phone, paperWidth);
    await openCustomer(phone, ARABIC_NAME);
    await phone.tapButton('New invoice');
    await typeQuantity(phone, 'Premium saffron', '120');
    await typeQuantity(phone, 'حليب', '3');
    await phone.tapButton('Issue');
    await phone.tapButton('Paid in cash now');
    for (const name of ['invoice', 'reprint']) {
      await printDocument(phone);
      await capturePaper(phone, `${parseInt(paperWidth)}-${name}`);
    }
  });
}

test('scanning products', async ({ openPhone }) => {
  const fixture = await createCompanyFixture({ product: { name: LONG_PRODUCT_NAME } });
  const { companyId } = fixture;
  const milk = buildProduct({ companyId, name: ARABIC_PRODUCT_NAME, sku: 'OLD-1', active: false });
  await insertDocuments({ products: [milk] });
  const phone = await openDelegatePhone(openPhone, fixture);
  await openCustomer(phone, 'Palm Grocery');
  await phone.tapButton('New invoice');
  for (const camera of ['permissionDenied', 'permissionBlocked', 'startFails', 'ready'] as const) {
    await setHardwareState(phone, { camera });
    await phone.tapButton('Scan products');
    await captureScreen(phone, `scanner-${camera}`);
    await phone.tapButton('Done');
  }
  await phone.tapButton('Scan products');
  await phone.tapButton('Turn the torch on');
  const codesByResult = { added: 'BEV-001', unknown: '96385074', inactive: 'OLD-1' };
  for (const [result, visibleCode] of Object.entries(codesByResult)) {
    await setHardwareState(phone, { visibleCode });
    await captureScreen(phone, `scanner-${result}`);
  }
  await phone.tapButton('Done');
  await captureScreen(phone, 'scanner-editor');
});

test('scanning into the product form', async ({ openPhone }) => {
  const { admin } = await createCompanyFixture();
  const phone = await openPhone();
  await phone.signIn(admin.email);
  await phone.openTab('Catalogue');
  await phone.tapButton(/Orange juice/);
  await captureScreen(phone, 'scanner-product-form');
  await phone.tapButton('Scan barcode');
  await captureScreen(phone, 'scanner-product-sheet');
});

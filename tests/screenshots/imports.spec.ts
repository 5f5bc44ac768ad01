import { chooseImportFile } from '@/tests/e2e/support/importSteps';
import { expect } from '@/tests/e2e/support/test';
import { createEmptyCompanyAdmin } from '@/tests/support/catalogue';
import { createCompanyFixture } from '@/tests/support/company';
import { createProductCsv, writeWorkbook } from '@/tests/support/importFiles';

import { ARABIC_NAME, captureScreen, LONG_NAME, test } from './capture';

const CUSTOMER_SHEETS = {
  Customers: [
    ['Customer list'],
    ['Account no', 'Customer', 'Street', 'City', 'Mobile', 'Balance'],
    ['C-001', 'Palm Grocery', '18 Harbour Road', null, '+966 12 555 0101', 640],
    ['C-002', LONG_NAME, '7 Airport Road', 'Jeddah', '0501234567', 12_345_678.9],
    ['C-003', ARABIC_NAME, 'شارع الميناء 12', 'جدة', null, -40],
    ['C-004', 'Green Basket', '41 Garden Lane', 'Jeddah', null, '1,250'],
    ['C-005', 'Old Town Bakery', null, null, null, null],
    ['C-006', 'Harbour Café', '3 Quay Street', 'Jeddah', null, 12.345],
  ],
  Notes: [['Read me'], ['Balances are as of December']],
};

test('importing customers', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn((await createCompanyFixture()).admin.email);
  await phone.openTab('Customers');
  await captureScreen(phone, 'import-entry');
  await phone.tapButton('Import or export');
  await captureScreen(phone, 'import-file');
  await chooseImportFile(phone, 'Customers 2027.xlsx', await writeWorkbook(CUSTOMER_SHEETS));
  await phone.tapButton('Notes');
  await captureScreen(phone, 'import-columns-unrecognized');
  await phone.tapButton('Customers');
  await captureScreen(phone, 'import-columns');
  await phone.tapButton(/^Address/);
  await captureScreen(phone, 'import-source-sheet');
  await phone.tapButton('Done');
  await phone.tapButton(/^POS class/);
  await phone.chooseOption(/Use a fixed value/);
  await phone.tapButton('Grocery');
  await captureScreen(phone, 'import-fixed-value');
  await phone.fillField('Value', 'Mini market');
  await phone.tapButton('Done');

  await phone.setAirplaneMode(true);
  await phone.tapButton('Preview');
  await expect(phone.getText(/The preview needs a connection/)).toBeVisible();
  await captureScreen(phone, 'import-columns-offline');
  await phone.setAirplaneMode(false);
  await phone.tapButton('Preview');
  await expect(phone.getLabelled('Invalid: 3')).toBeAttached();
  await captureScreen(phone, 'import-preview-question');
  await phone.chooseOption(/A point is the decimal mark/);
  await phone.chooseOption('New: 3');
  await phone.page.mouse.wheel(0, 2_000);
  await captureScreen(phone, 'import-preview-new');
  await phone.tapButton('Import 4 rows');
  await expect(phone.getText('Import complete')).toBeVisible();
  await captureScreen(phone, 'import-result');
  await phone.page.mouse.move(160, 400);
  await phone.page.mouse.wheel(0, 2_000);
  await captureScreen(phone, 'import-result-invalid');
  await phone.chooseOption('Changed: 1');
  await captureScreen(phone, 'import-result-changed');

  await phone.tapButton('Done');
  await phone.tapButton('Add customer');
  await phone.fillField('Opening balance (optional)', '-40');
  await phone.getButton(/^Opening balance date/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'import-opening-balance-form');
});

test('importing products into an empty company', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn((await createEmptyCompanyAdmin()).email);
  await phone.openTab('Catalogue');
  await captureScreen(phone, 'import-entry-empty');
  await phone.tapButton('Import a file');
  await chooseImportFile(phone, 'prices.csv', Buffer.from('SKU,Name\nA,Café\n', 'latin1'));
  await captureScreen(phone, 'import-file-refused');
  await chooseImportFile(phone, 'prices.csv', createProductCsv(500));
  await phone.tapButton('Preview');
  await expect(phone.getLabelled('New: 500')).toBeVisible();
  await captureScreen(phone, 'import-preview');

  const secondBatch = new Promise<{ abort(): Promise<void> }>((resolve) => {
    void phone.page.route(/importProducts/, (route) =>
      route.request().postData()?.includes('"P200"') ? resolve(route) : route.continue(),
    );
  });
  await phone.tapButton('Import 500 rows');
  await expect(phone.getText('40%')).toBeVisible();
  await captureScreen(phone, 'import-progress');
  await (await secondBatch).abort();
  await expect(phone.getText('Import stopped')).toBeVisible();
  await captureScreen(phone, 'import-stopped');
});

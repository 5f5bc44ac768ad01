import { STRIP_COUNT_BEFORE_DROP } from '@/dev/hardware/simulatedPrinter';
import { buildProduct } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { createCompanyFixture } from '@/tests/support/company';

import { openCustomer, openDelegatePhone } from './support/delegateSteps';
import { choosePrinter, printDocument, setHardwareState } from './support/hardwareSteps';
import { expect, test } from './support/test';

test('a delegate scans three products and prints the invoice offline', async ({ openPhone }) => {
  const fixture = await createCompanyFixture({ product: { barcode: '0036000291452' } });
  const rice = buildProduct({ companyId: fixture.companyId, name: 'Rice', barcode: '96385074' });
  await insertDocuments({ products: [rice] });
  const phone = await openDelegatePhone(openPhone, fixture);
  await choosePrinter(phone);
  await phone.setAirplaneMode(true);
  await openCustomer(phone, 'Palm Grocery');
  await phone.tapButton('New invoice');

  await phone.tapButton('Scan products');
  for (const [index, visibleCode] of ['036000291452', 'BEV-002', '96385074'].entries()) {
    await setHardwareState(phone, { visibleCode });
    await expect(phone.getText(new RegExp(`^${index + 1} items? added`))).toBeVisible();
  }
  await phone.tapButton('Done');
  await phone.tapButton('Issue');
  await phone.tapButton('On credit');
  const paper = await printDocument(phone);

  await expect(phone.getText('Sent to Belt printer')).toBeVisible();
  await expect(phone.getLabelled('Total: 77.63 SAR')).toBeVisible();
  expect(await paper.locator('path[d^="M"]').count()).toBeGreaterThan(STRIP_COUNT_BEFORE_DROP);
});

test('a keyboard-wedge scanner adds consecutive codes without a tap', async ({ openPhone }) => {
  const phone = await openDelegatePhone(openPhone, await createCompanyFixture());
  await openCustomer(phone, 'Palm Grocery');
  await phone.tapButton('New invoice');
  const searchField = phone.page.getByRole('searchbox');
  await searchField.click();

  await phone.page.keyboard.type('BEV-001\nBEV-001\n\nBEV-002\n');

  await expect(phone.getLabelled('Subtotal: 75.00')).toBeVisible();
  await expect(searchField).toBeFocused();
});

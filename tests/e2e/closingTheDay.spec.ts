import { createCompanyFixture } from '@/tests/support/company';
import { getServerBalance } from '@/tests/support/server';

import {
  issueStandardInvoice,
  openCustomer,
  openDelegatePhone,
  syncNow,
} from './support/delegateSteps';
import { openSupervisorPhone } from './support/planningSteps';
import { returnGoods } from './support/returnSteps';
import { expect, test } from './support/test';
import {
  countGoods,
  loadVan,
  openSettlementForm,
  openSubmittedSettlement,
  openVan,
  submitSettlement,
} from './support/vanSteps';

test('a day of selling, collecting, returning and counting offline adds up after the sync', async ({
  openPhone,
}) => {
  const fixture = await createCompanyFixture({ company: { tracksVanStock: true } });
  const office = await openSupervisorPhone(openPhone, fixture);
  await openVan(office);
  await loadVan(office, { 'Orange juice': '10' });
  const handheld = await openDelegatePhone(openPhone, fixture);

  await handheld.setAirplaneMode(true);
  await openCustomer(handheld, 'Palm Grocery');
  await issueStandardInvoice(handheld);
  await handheld.tapButton('Record payment');
  await handheld.fillField('Amount', '50');
  await handheld.tapButton('Save payment');
  await expect(handheld.getText('Receipt')).toBeVisible();
  await handheld.tapButton('Back');
  await returnGoods(handheld, 'Orange juice', 1);
  await expect(handheld.getLabelled('Credit: 25.88 SAR')).toBeVisible();
  await handheld.tapButton('Done');
  await handheld.openTab('Today');
  await openSettlementForm(handheld);
  await countGoods(handheld, { 'Orange juice': '7' });
  await submitSettlement(handheld, '48');
  await handheld.tapButton('Done');
  await handheld.setAirplaneMode(false);
  await syncNow(handheld);

  expect(await getServerBalance(fixture.customer.id)).toBe(2762);
  await openSubmittedSettlement(office);
  await expect(office.getLabelled('Cash difference: −2.00')).toBeVisible();
  await expect(office.getLabelled('Stock differences: 0')).toBeVisible();

  await handheld.openTab('Invoices');
  await handheld.tapButton(/Palm Grocery/);
  await returnGoods(handheld, 'Orange juice', 3);
  await expect(handheld.getLabelled('Credit: 77.62 SAR')).toBeVisible();
});

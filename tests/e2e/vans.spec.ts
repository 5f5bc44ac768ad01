import { createCompanyFixture } from '@/tests/support/company';
import { createLoadedVanFixture } from '@/tests/support/vanFixtures';

import {
  issueStandardInvoice,
  openCustomer,
  openDelegatePhone,
  syncNow,
} from './support/delegateSteps';
import { openSupervisorPhone } from './support/planningSteps';
import { expect, test } from './support/test';
import {
  approveSettlement,
  countGoods,
  loadVan,
  openSettlementForm,
  openSubmittedSettlement,
  openVan,
  submitSettlement,
} from './support/vanSteps';

test('a day that is settled offline reaches the supervisor with its differences', async ({
  openPhone,
}) => {
  const fixture = await createCompanyFixture({ company: { tracksVanStock: true } });
  const office = await openSupervisorPhone(openPhone, fixture);
  await openVan(office);
  await loadVan(office, { 'Orange juice': '10' });

  const handheld = await openDelegatePhone(openPhone, fixture);
  await handheld.setAirplaneMode(true);
  await openCustomer(handheld, 'Palm Grocery');
  await issueStandardInvoice(handheld, 'Paid in cash now');
  await handheld.restartApp();
  await openSettlementForm(handheld);
  await countGoods(handheld, { 'Orange juice': '5' });
  await submitSettlement(handheld, '101.50');
  await expect(handheld.getText('Waiting to sync')).toBeVisible();
  await handheld.tapButton('Done');
  await handheld.setAirplaneMode(false);
  await syncNow(handheld);

  await openSubmittedSettlement(office);
  await expect(office.getLabelled('Cash difference: −2.00')).toBeVisible();
  await expect(office.getText('Expected 6 · counted 5')).toBeVisible();
  await approveSettlement(office, 'Recounted together');
  await office.tapButton('Back');
  await office.chooseOption('Movements');
  await office.tapButton(/^Count difference/);
  await expect(office.getText('−1 carton')).toBeVisible();
});

test('a goods count is resumed after the app is killed', async ({ openPhone }) => {
  const handheld = await openDelegatePhone(openPhone, await createLoadedVanFixture());
  await openSettlementForm(handheld);
  await countGoods(handheld, { 'Orange juice': '9', 'Mango nectar': '6' });

  await handheld.restartApp();
  await openSettlementForm(handheld);

  await expect(handheld.getText('Expected 10 · counted 9')).toBeVisible();
});

import { randomUUID } from 'node:crypto';

import { buildProduct } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { createVan } from '@/domain/vans';
import { openDelegatePhone, typeQuantity } from '@/tests/e2e/support/delegateSteps';
import { openSupervisorPhone } from '@/tests/e2e/support/planningSteps';
import { openSubmittedSettlement, openVan, typeCount } from '@/tests/e2e/support/vanSteps';
import { addDelegate, addTour, createCompanyFixture } from '@/tests/support/company';
import { updateServerDocument } from '@/tests/support/server';
import {
  buildStockCount,
  createLoadedVanFixture,
  postShortSettlement,
} from '@/tests/support/vanFixtures';

import { captureAfterText, captureScreen, LONG_NAME, test } from './capture';

const PRODUCT_NAMES = [
  'Extra virgin olive oil, first cold pressing, 12 × 750 ml glass',
  'حليب طويل الأجل',
  'Basmati rice 5 kg',
];

/** A van with an approved settlement, a submitted one, and later payments. */
async function createVanHistoryFixture() {
  const fixture = await createLoadedVanFixture();
  const { companyId, handheld, office, customer } = fixture;
  const products = PRODUCT_NAMES.map((name, index) =>
    buildProduct({ companyId, name, sku: `GRO-00${index + 1}` }),
  );
  await insertDocuments({ products });
  const { id } = await postShortSettlement(fixture);
  await office.callFunction('approveSettlement', { id, note: 'Recounted together' });
  await office.callFunction('transferStock', {
    id: randomUUID(),
    delegateId: fixture.delegate.id,
    kind: 'load',
    lines: products.map((product, index) => ({
      productId: product.id,
      qty: [1250.5, 24, 8][index],
    })),
  });
  await handheld.runSync();
  const customerId = customer.id;
  await handheld.recordPayment({ customerId, amount: 184_000 });
  await handheld.recordPayment({
    customerId,
    amount: 65_000,
    method: 'cheque',
    reference: '204518',
  });
  await handheld.recordPayment({ customerId, amount: 30_000, method: 'transfer' });
  await handheld.submitSettlement({
    countedCash: 174_250,
    countedCheques: 65_000,
    expenses: [{ description: 'Fuel', amount: 8_500 }],
    stockCounts: [buildStockCount(products[1], 23), buildStockCount(products[2], 8)],
    note: 'One carton burst in the van.',
  });
  await handheld.recordPayment({ customerId, amount: 42_000 });
  await handheld.runSync();
  return fixture;
}

test('the delegate’s van', async ({ openPhone }) => {
  const fixture = await createVanHistoryFixture();
  await addTour(fixture);
  const phone = await openDelegatePhone(openPhone, fixture);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Start tour');
  await captureAfterText(phone, 'NEXT STOP', 'van-today');
  await phone.tapButton('Open visit');
  await phone.tapButton('New invoice');
  await typeQuantity(phone, 'Basmati', '9');
  await captureAfterText(phone, 'Only 8 on the van', 'van-editor');
  await phone.tapButton('Issue');
  await captureScreen(phone, 'van-issue-warning');
  await phone.tapButton('Paid in cash now');
  await phone.tapButton('Next stop');
  await phone.tapButton(/^Van stock/);
  await captureAfterText(phone, 'Mango nectar', 'van-stock');
  await phone.searchFor('tea');
  await captureAfterText(phone, 'No matches', 'van-stock-no-match');
  await phone.tapButton('Back');
  await phone.tapButton('End tour');
  await phone.overlay.getByRole('button', { name: 'End tour' }).click();
  await captureAfterText(phone, 'Settle the day', 'van-today-completed');
});

test('the delegate’s settlement', async ({ openPhone }) => {
  const phone = await openDelegatePhone(openPhone, await createVanHistoryFixture());
  await phone.setAirplaneMode(true);
  await phone.tapButton(/^Unsettled cash/);
  await captureAfterText(phone, 'Earlier settlements', 'settlement-list');
  await phone.tapButton('Settle the day');
  await phone.tapButton('Submit settlement');
  await captureAfterText(phone, 'Required', 'settlement-form-error');
  await phone.fillField('Counted cash', '400');
  await phone.tapButton('Count goods');
  await phone.tapButton(/^As expected: Basmati/);
  await typeCount(phone, 'Mango', '5');
  await captureAfterText(phone, 'Difference −1', 'settlement-goods');
  await phone.tapButton(/^Count of Mango/);
  await captureScreen(phone, 'settlement-goods-entry');
  await phone.tapButton('Set count');
  await phone.tapButton('All the rest as expected');
  await phone.tapButton('Done');
  await phone.tapButton('Add expense');
  await phone.fillField('What was it for?', 'Parking');
  await phone.fillField('Amount', '15');
  await captureScreen(phone, 'settlement-expense');
  await phone.tapButton('Save');
  await captureScreen(phone, 'settlement-form-money');
  await phone.fillField('Note (optional)', 'Gave too much change once.');
  await captureScreen(phone, 'settlement-form');
  await phone.tapButton('Submit settlement');
  await captureAfterText(phone, 'Submit this settlement?', 'settlement-confirm');
  await phone.tapButton('Submit');
  await captureAfterText(phone, 'Print', 'settlement-new');
});

test('the supervisor’s vans', async ({ openPhone }) => {
  const fixture = await createVanHistoryFixture();
  const { delegate } = await addDelegate(fixture);
  await addDelegate(fixture, 3);
  await updateServerDocument('users', delegate.id, { name: LONG_NAME });
  const van = createVan({ companyId: fixture.companyId, delegateId: delegate.id });
  await insertDocuments({
    vans: [{ ...van, unsettledAmounts: { cash: 1_234_567_890, cheque: 90_000, transfer: 0 } }],
  });
  const phone = await openSupervisorPhone(openPhone, fixture);
  await phone.openTab('Tours');
  await captureAfterText(phone, 'No tours on this date', 'vans-entry');
  await phone.tapButton(/^Vans/);
  await captureAfterText(phone, '1 to approve', 'vans-list');
  await phone.chooseOption(/^To approve/);
  await captureAfterText(phone, 'Awaiting approval', 'vans-to-approve');
  await phone.chooseOption('All vans');
  await phone.tapButton(/Delegate 1/);
  await captureAfterText(phone, 'Stock value', 'vans-stock');
  await phone.chooseOption('Movements');
  await captureAfterText(phone, 'Loaded', 'vans-movements');
  await phone.tapButton(/^Loaded.*3 products/);
  await captureScreen(phone, 'vans-movement');
  await phone.tapButton('Close');
  await phone.chooseOption('Settlements');
  await captureAfterText(phone, 'Awaiting approval', 'vans-settlements');
});

test('settlement review and transfers', async ({ openPhone }) => {
  const phone = await openSupervisorPhone(openPhone, await createVanHistoryFixture());
  await openVan(phone);
  await openSubmittedSettlement(phone);
  await captureAfterText(phone, 'Print', 'vans-review');
  await phone.getButton(/Bank transfer/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'vans-review-payments');
  await phone.tapButton('Approve');
  await captureScreen(phone, 'vans-review-approval');
  await phone.tapButton('Approve settlement');
  await phone.getText('Approved').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'vans-review-approved');
  await phone.tapButton('Back');
  await phone.tapButton('Load');
  await captureAfterText(phone, 'Repeat previous load', 'vans-load');
  await phone.tapButton('Back');
  await phone.tapButton('Unload');
  await phone.tapButton('Everything on the van');
  await phone.tapButton(/^Add Basmati/);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Save unload');
  await captureAfterText(phone, /^Saving needs a connection/, 'vans-unload-offline');
});

test('vans without data', async ({ openPhone }) => {
  const fixture = await createCompanyFixture({ company: { tracksVanStock: true } });
  const phone = await openSupervisorPhone(openPhone, fixture);
  await openVan(phone);
  await captureAfterText(phone, 'Nothing on the van', 'vans-empty');
  await phone.setAirplaneMode(true);
  await phone.chooseOption('Movements');
  await captureAfterText(phone, 'Could not load', 'vans-error');
  await phone.page.route('**/*:runQuery*', () => undefined);
  await phone.setAirplaneMode(false);
  await phone.chooseOption('Settlements');
  await captureScreen(phone, 'vans-loading');

  const handheld = await openDelegatePhone(openPhone, fixture);
  await handheld.tapButton(/^Unsettled cash/);
  await captureAfterText(handheld, 'No settlements yet', 'settlement-list-empty');
});

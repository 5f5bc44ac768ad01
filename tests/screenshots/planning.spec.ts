import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { skipVisit, startTour } from '@/services/sales/tours';
import { openSupervisorPhone, pickDate, selectCheckboxes } from '@/tests/e2e/support/planningSteps';
import { addDelegate, addTour, createCompanyFixture, signInClient } from '@/tests/support/company';
import { addCustomers, addRoute, getDateFromToday } from '@/tests/support/planning';
import { createRejectedInvoice } from '@/tests/support/scenarios';

import { ARABIC_NAME, captureAfterText, captureScreen, LONG_NAME, test } from './capture';

async function createRoutesFixture() {
  const fixture = await createCompanyFixture();
  const addedCustomers = await addCustomers(fixture, [
    { name: LONG_NAME },
    { name: ARABIC_NAME, address: 'شارع الميناء 12', lat: 21.601, lng: 39.152 },
  ]);
  const routeFixture = { ...fixture, customers: [...fixture.customers, ...addedCustomers] };
  await addRoute(routeFixture);
  await addRoute(fixture, { name: LONG_NAME, distanceM: 128_400, durationS: 15_408 });
  await addRoute(fixture, { name: 'طريق المطار', distanceM: 4_555, durationS: 547 });
  return routeFixture;
}

/** Tours in every state. The running one has a cash sale, a void, a skip and a rejected invoice. */
async function createToursFixture() {
  const fixture = await createRoutesFixture();
  const { id: tourId, visits } = await addTour(fixture);
  const { delegate } = await addDelegate(fixture);
  await addTour(
    { ...fixture, delegate },
    { routeName: LONG_NAME, state: 'completed', salesTotal: 1_234_567_890 },
  );
  await addTour(fixture, { routeName: 'Old Town' });
  await addTour(fixture, { routeName: 'طريق المطار', state: 'cancelled' });

  const handheld = await signInClient(fixture.delegate, fixture.device.deviceId);
  const workspace = handheld.delegateWorkspace;
  const sale = { ...fixture.standardSale, tourId, visitId: visits[0].id };
  await startTour(workspace, tourId);
  await handheld.issueInvoice({ ...sale, terms: 'cash' });
  const { id: invoiceId } = await handheld.issueInvoice(sale);
  await voidInvoice(workspace, { invoiceId, reason: 'Issued twice', isMoneyReturned: false });
  await skipVisit(workspace, {
    tourId,
    visitId: visits[1].id,
    reason: 'closed',
    note: 'Opens again at 16:00',
  });
  await handheld.runSync();
  await createRejectedInvoice(
    { ...fixture, handheld },
    {
      tourId,
      visitId: visits[3].id,
      customerId: visits[3].customerId,
      lines: [{ productId: fixture.product.id, qty: 477_127 }],
    },
  );
  return fixture;
}

test('planning without data', async ({ openPhone }) => {
  const phone = await openSupervisorPhone(openPhone, await createCompanyFixture());
  await captureAfterText(phone, 'Add your first route', 'routes-empty');
  await phone.openTab('Tours');
  await captureAfterText(phone, 'No tours on this date', 'tours-empty');
  await phone.tapButton('Review');
  await captureAfterText(phone, 'Nothing to review', 'review-empty');
  await phone.setAirplaneMode(true);
  await phone.tapButton('Decided');
  await captureAfterText(phone, 'Could not load', 'review-error');
  await phone.tapButton('Back');
  await captureAfterText(phone, /^Could not refresh/, 'tours-offline');
  await phone.page.route('**/*:runQuery*', () => undefined);
  await phone.setAirplaneMode(false);
  await phone.page.getByRole('radio').first().click();
  await captureScreen(phone, 'tours-loading');
});

test('routes', async ({ openPhone }) => {
  const phone = await openSupervisorPhone(openPhone, await createRoutesFixture());
  await captureAfterText(phone, 'North Market', 'routes-list');
  await phone.tapButton(/North Market/);
  await phone.tapButton('Estimate');
  await captureAfterText(phone, /was skipped$/, 'routes-editor');
  await phone.tapButton('Shortest order');
  await captureAfterText(phone, 'Undo', 'routes-shortest-order');
  await phone.tapButton('Undo');
  await phone.tapButton(/^Stop 2/);
  await captureScreen(phone, 'routes-stop-sheet');
  await phone.tapButton('Done');
  await phone.tapButton('Delete route');
  await captureScreen(phone, 'routes-delete');
  await phone.tapButton('Cancel');
  await phone.setAirplaneMode(true);
  await phone.tapButton('Estimate');
  await phone.tapButton('Save');
  await captureAfterText(phone, 'Estimate unavailable', 'routes-editor-offline');
  await phone.setAirplaneMode(false);
  await phone.tapButton('Back');
  await phone.searchFor('harbour');
  await captureAfterText(phone, 'No matches', 'routes-no-match');
  await phone.tapButton('Add route');
  await phone.tapButton('Save');
  await captureAfterText(phone, 'Required', 'routes-new-errors');
  await phone.tapButton('Add customers');
  await selectCheckboxes(phone, ['Corner Kiosk', 'Station Café']);
  await captureScreen(phone, 'routes-customer-picker');
});

test('tours', async ({ openPhone }) => {
  const phone = await openSupervisorPhone(openPhone, await createToursFixture());
  await phone.openTab('Tours');
  await captureAfterText(phone, /synced/, 'tours-list');
  await phone.tapButton(/North Market.*In progress/);
  await captureAfterText(phone, 'Cash payment', 'tours-detail');
  await phone.getText(ARABIC_NAME).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'tours-detail-stops');
  await phone.tapButton('Back');
  await phone.tapButton(/Old Town/);
  await captureAfterText(phone, 'Stops', 'tours-detail-planned');
  await phone.tapButton('Cancel tour');
  await captureScreen(phone, 'tours-cancel');
  await phone.tapButton('Keep tour');
  await phone.tapButton('Back');

  await phone.tapButton('Assign tour');
  await captureAfterText(phone, 'Repeat weekly', 'tours-assign');
  await phone.tapButton('Route');
  await captureScreen(phone, 'tours-assign-routes');
  await phone.chooseOption(/^North Market/);
  await phone.tapButton('Delegate');
  await phone.chooseOption('Delegate 1');
  await captureAfterText(phone, 'Assign anyway', 'tours-assign-conflict');
  await phone.page.getByRole('switch').click();
  await selectCheckboxes(phone, ['Monday', 'Thursday']);
  await phone.tapButton(/^Until/);
  await pickDate(phone, getDateFromToday(13));
  await captureAfterText(phone, '4 tours', 'tours-assign-repeat');
});

test('review', async ({ openPhone }) => {
  const phone = await openSupervisorPhone(openPhone, await createToursFixture());
  await phone.openTab('Tours');
  await phone.tapButton('Review, 2 open items');
  await captureAfterText(phone, 'Invoice rejected', 'review-rejected');
  await phone.tapButton('Accept');
  await phone.fillField('Reason', 'Sold from the last stock in the van');
  await captureScreen(phone, 'review-decision');
  await phone.tapButton('Accept');
  await phone.chooseOption(/^Flagged/);
  await captureAfterText(phone, 'Invoice voided', 'review-flagged');
  await phone.chooseOption('Rejected');
  await phone.tapButton('Decided');
  await captureAfterText(phone, 'Accepted by Supervisor 1', 'review-decided');
});

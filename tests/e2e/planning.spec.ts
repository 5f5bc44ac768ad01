import { range } from 'es-toolkit';

import { addTour, createCompanyFixture } from '@/tests/support/company';
import {
  addCustomers,
  addRoute,
  getDateFromToday,
  getServerStopIds,
} from '@/tests/support/planning';
import { listServerDocuments, updateServerDocument } from '@/tests/support/server';

import { openDelegatePhone } from './support/delegateSteps';
import type { Phone } from './support/phone';
import {
  draftRoute,
  openSupervisorPhone,
  pickDate,
  selectCheckboxes,
} from './support/planningSteps';
import { expect, test } from './support/test';

const STOP_NAMES = ['Station Café', 'Palm Grocery', 'Corner Kiosk'];
const DRAG_ACTIVATION_TIMEOUT_MS = 2_000;

/** Presses the handle of a stop and moves it down by `distance`, without releasing it. */
async function startDraggingStop({ page }: Phone, order: number, distance: number) {
  const handle = page.getByTestId(`drag-handle-${order}`);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  // The list ignores presses until it has measured its rows. A dragged row is scaled up.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect
      .poll(async () => (await handle.boundingBox()).width, { timeout: DRAG_ACTIVATION_TIMEOUT_MS })
      .toBeGreaterThan(width);
  }).toPass();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 30 });
}

test('check 5: an assigned route with 3 customers is a planned tour with 3 stops in order', async ({
  openPhone,
}) => {
  const fixture = await createCompanyFixture();
  const supervisorPhone = await openSupervisorPhone(openPhone, fixture);
  await draftRoute(supervisorPhone, 'North Market', STOP_NAMES);

  await supervisorPhone.tapButton('Assign tour');
  await supervisorPhone.tapButton('Delegate');
  await supervisorPhone.chooseOption('Delegate 1');
  await supervisorPhone.tapButton('Assign tour');
  await expect(supervisorPhone.getText('Tour assigned')).toBeVisible();

  const delegatePhone = await openDelegatePhone(openPhone, fixture);
  await expect(delegatePhone.getButton(new RegExp(STOP_NAMES.join('|')))).toContainText(STOP_NAMES);
  await expect(delegatePhone.getText('Planned')).toBeVisible();
});

test('check 11: the route saves after "Estimate unavailable"', async ({ openPhone }) => {
  const fixture = await createCompanyFixture();
  const phone = await openSupervisorPhone(openPhone, fixture);
  await draftRoute(phone, 'North Market', STOP_NAMES);
  await phone.page.route('**/estimateRoute', (request) => request.abort());

  await phone.tapButton('Estimate');
  await expect(phone.getText('Estimate unavailable')).toBeVisible();
  await phone.tapButton('Save');

  await expect(phone.getButton(/North Market.*3 stops/)).toBeVisible();
  expect(await listServerDocuments('routes', fixture.companyId)).toMatchObject([
    { name: 'North Market' },
  ]);
});

test('dragging a stop changes the saved order', async ({ openPhone }) => {
  const fixture = await createCompanyFixture();
  const [grocery, kiosk, cafe] = fixture.customers;
  const route = await addRoute(fixture);
  const phone = await openSupervisorPhone(openPhone, fixture);
  await phone.tapButton(/North Market/);

  await startDraggingStop(phone, 1, 170);
  await phone.page.mouse.up();
  await expect(phone.getButton(/^Stop 3: Palm Grocery/)).toBeVisible();
  await phone.tapButton('Save');

  await expect(phone.getText('Route saved')).toBeVisible();
  expect(await getServerStopIds(route.id)).toEqual([kiosk.id, cafe.id, grocery.id]);
});

test('dragging a stop to the bottom edge scrolls the editor', async ({ openPhone }) => {
  const fixture = await createCompanyFixture();
  const customers = await addCustomers(
    fixture,
    range(1, 21).map((number) => ({ name: `Shop ${number}` })),
  );
  await addRoute({ ...fixture, customers });
  const phone = await openSupervisorPhone(openPhone, fixture);
  await phone.tapButton(/North Market/);

  await startDraggingStop(phone, 1, 340);

  await expect(phone.getText('Shop 20')).toBeInViewport();
});

test('a weekly repeat creates a tour on each chosen weekday', async ({ openPhone }) => {
  const fixture = await createCompanyFixture();
  await addRoute(fixture);
  const phone = await openSupervisorPhone(openPhone, fixture);
  await phone.tapButton(/North Market/);
  await phone.tapButton('Assign tour');
  await phone.tapButton('Delegate');
  await phone.chooseOption('Delegate 1');

  await phone.page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await selectCheckboxes(phone, ['Monday', 'Thursday']);
  await phone.tapButton(/^Until/);
  await pickDate(phone, getDateFromToday(13));
  await phone.tapButton('Assign 4 tours');

  await expect(phone.getText('4 tours assigned')).toBeVisible();
  const tours = await listServerDocuments('tours', fixture.companyId);
  expect(tours.map(({ date }) => new Date(date).getUTCDay()).sort()).toEqual([1, 1, 4, 4]);
});

test.describe('polling', () => {
  async function openToursWithFakeClock(openPhone: () => Promise<Phone>) {
    const fixture = await createCompanyFixture();
    const tour = await addTour(fixture);
    const phone = await openSupervisorPhone(openPhone, fixture);
    await phone.page.clock.install();
    await phone.openTab('Tours');
    await expect(phone.getText('Delegate 1 · never synced')).toBeVisible();
    return { phone, tour };
  }

  test('Tours refreshes while it is focused', async ({ openPhone }) => {
    const { phone, tour } = await openToursWithFakeClock(openPhone);
    await updateServerDocument('tours', tour.id, { state: 'in_progress' });

    await phone.page.clock.fastForward('00:20');

    await expect(phone.getText('In progress')).toBeVisible();
  });

  test('Tours sends no request while another tab is focused', async ({ openPhone }) => {
    const { phone } = await openToursWithFakeClock(openPhone);
    await phone.openTab('Routes');
    const requests: string[] = [];
    phone.page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));

    await phone.page.clock.runFor('00:45');

    expect(requests.filter((request) => /"tours"|listDeviceSyncTimes/.test(request))).toEqual([]);
  });
});

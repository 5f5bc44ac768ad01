import { screen, waitFor } from '@testing-library/react-native';

import { formatFullDate } from '@/app/office/tours/tourText';
import { skipVisit, startTour } from '@/services/sales/tours';
import {
  addDelegate,
  addTour,
  createCompanyFixture,
  signInClient,
  type CompanyFixture,
} from '@/tests/support/company';
import { addRoute, getDateFromToday } from '@/tests/support/planning';
import { pressButton, pressControl, renderApp } from '@/tests/support/renderApp';
import {
  getServerDocument,
  listServerDocuments,
  updateServerDocument,
} from '@/tests/support/server';

async function openTours({ supervisor }: CompanyFixture) {
  const client = await signInClient(supervisor);
  await renderApp(client);
  await pressControl('tab', 'Tours');
  return client;
}

async function openAssignment(fixture: CompanyFixture) {
  await addRoute(fixture, { name: 'Old Town' });
  const client = await openTours(fixture);
  await pressButton('Assign tour');
  await screen.findByText('Repeat weekly');
  return client;
}

async function selectRouteAndDelegate() {
  await pressButton('Route');
  await pressControl('radio', /Old Town/);
  await pressButton('Delegate');
  await pressControl('radio', 'Delegate 1');
}

async function fillAssignment(fixture: CompanyFixture) {
  await openAssignment(fixture);
  await selectRouteAndDelegate();
}

/** The delegate has made a cash sale at stop 1, skipped stop 2 as closed, and synced. */
async function createRunningTourFixture() {
  const fixture = await createCompanyFixture();
  const { id: tourId, visits } = await addTour(fixture);
  const handheld = await signInClient(fixture.delegate, fixture.device.deviceId);
  await startTour(handheld.delegateWorkspace, tourId);
  await handheld.issueInvoice({
    ...fixture.standardSale,
    terms: 'cash',
    tourId,
    visitId: visits[0].id,
  });
  await skipVisit(handheld.delegateWorkspace, {
    tourId,
    visitId: visits[1].id,
    reason: 'closed',
    note: null,
  });
  await handheld.runSync();
  return fixture;
}

describe('tour assignment', () => {
  it('lists the new tour on Tours', async () => {
    await fillAssignment(await createCompanyFixture());

    await pressButton('Assign tour');

    expect(await screen.findByText('0/3 visits')).toBeOnTheScreen();
  });

  it('assigns a second tour on one date after a warning', async () => {
    const fixture = await createCompanyFixture();
    await addTour(fixture);
    await fillAssignment(fixture);
    await screen.findByText(/^This delegate already has a tour on/);

    await pressButton('Assign anyway');

    await screen.findByText('Tour assigned');
    expect(await listServerDocuments('tours', fixture.companyId)).toHaveLength(2);
  });

  it('does not assign before the warning has been shown', async () => {
    const fixture = await createCompanyFixture();
    await addTour(fixture);
    const client = await openAssignment(fixture);
    client.isOffline = true;
    await selectRouteAndDelegate();
    client.isOffline = false;

    await pressButton('Assign tour');

    await screen.findByText(/^This delegate already has a tour on/);
    expect(await listServerDocuments('tours', fixture.companyId)).toHaveLength(1);
  });

  it('does not warn about a cancelled tour', async () => {
    const fixture = await createCompanyFixture();
    await addTour(fixture, { state: 'cancelled' });
    await fillAssignment(fixture);

    await pressButton('Assign tour');

    expect(await screen.findByText('Tour assigned')).toBeOnTheScreen();
  });

  it('requires an end date for a repeat', async () => {
    await fillAssignment(await createCompanyFixture());
    await pressControl('switch', 'Repeat weekly');
    await pressControl('checkbox', 'Monday');

    await pressButton('Assign tours');

    expect(await screen.findByText(/^Choose an end date within 13 weeks/)).toBeOnTheScreen();
  });

  it('clears the errors of a repeat when it is switched off', async () => {
    await fillAssignment(await createCompanyFixture());
    await pressControl('switch', 'Repeat weekly');
    await pressButton('Assign tours');
    await screen.findByText(/^Check the fields/);

    await pressControl('switch', 'Repeat weekly');

    await waitFor(() => expect(screen.queryAllByText(/^Check the fields/)).toHaveLength(0));
  });
});

describe('Tours', () => {
  it('shows the state, progress, sales and last sync of a tour', async () => {
    await openTours(await createRunningTourFixture());

    expect(await screen.findByText(/^Delegate 1 · synced \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect(screen.getByText('2/3 visits')).toBeOnTheScreen();
    expect(screen.getByText('103.50 SAR')).toBeOnTheScreen();
  });

  it('filters by date', async () => {
    const fixture = await createCompanyFixture();
    const { date } = await addTour(fixture, { date: getDateFromToday(1) });
    await openTours(fixture);
    await screen.findByText('No tours on this date');

    await pressControl('radio', formatFullDate(date));

    expect(await screen.findByText('North Market')).toBeOnTheScreen();
  });

  it('filters by delegate', async () => {
    const fixture = await createCompanyFixture();
    await Promise.all([addTour(fixture), addDelegate(fixture)]);
    await openTours(fixture);

    await pressButton('Delegate 2');

    expect(await screen.findByText('Delegate 2 has no tour on this date.')).toBeOnTheScreen();
  });

  it('refetches when the tab regains focus', async () => {
    const fixture = await createCompanyFixture();
    const tour = await addTour(fixture);
    await openTours(fixture);
    await screen.findByText('Planned');
    await pressControl('tab', 'Routes');
    await updateServerDocument('tours', tour.id, { state: 'in_progress' });

    await pressControl('tab', 'Tours');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });
});

describe('tour detail', () => {
  it('shows the outcome and the records of each stop', async () => {
    await openTours(await createRunningTourFixture());

    await pressButton(/North Market/);

    expect(await screen.findByText(/^Visited \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('Cash payment')).toBeOnTheScreen();
    expect(screen.getByText('Closed')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('opens an invoice', async () => {
    await openTours(await createRunningTourFixture());
    await pressButton(/North Market/);

    await pressButton(/^VAN01-\d{8}-0001/);

    expect(await screen.findByText('Orange juice')).toBeOnTheScreen();
  });

  it('cancels a planned tour after confirmation', async () => {
    const fixture = await createCompanyFixture();
    const tour = await addTour(fixture);
    await openTours(fixture);
    await pressButton(/North Market/);
    await pressButton('Cancel tour');
    await screen.findByText('Cancel this tour?');

    await pressButton('Cancel tour');

    await screen.findByText('Tour cancelled');
    expect((await getServerDocument('tours', tour.id)).state).toBe('cancelled');
  });

  it('does not offer to cancel a started tour', async () => {
    await openTours(await createRunningTourFixture());

    await pressButton(/North Market/);

    await screen.findByText('Stops');
    expect(screen.queryByText('Cancel tour')).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { createCompanyFixture, signInClient } from '@/tests/support/company';
import { addRoute, getServerStopIds } from '@/tests/support/planning';
import { fillField, pressButton, pressControl, renderApp } from '@/tests/support/renderApp';

// Reanimated warns about the scroll view's ref, because views have no native tag under Jest.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Opens a route whose order is not the shortest: Palm Grocery, Station Café, Corner Kiosk. */
async function openRouteEditor(options = {}) {
  const { companyId, supervisor, customers } = await createCompanyFixture(options);
  const [grocery, kiosk, cafe] = customers;
  const route = await addRoute({ companyId, customers: [grocery, cafe, kiosk] });
  const client = await signInClient(supervisor);
  await renderApp(client);
  await pressButton(/North Market/);
  return { client, route, grocery, kiosk, cafe };
}

async function openNewRoute(options = {}) {
  const { supervisor } = await createCompanyFixture(options);
  await renderApp(await signInClient(supervisor));
  await pressButton('Add route');
}

async function saveRoute() {
  await pressButton('Save');
  await screen.findByText('Route saved');
}

describe('a new route', () => {
  it('requires a stop', async () => {
    await openNewRoute();
    await fillField('Route name', 'Old Town');

    await pressButton('Save');

    expect(await screen.findByText('Add at least one customer')).toBeOnTheScreen();
  });

  it('adds several customers in the order of selection', async () => {
    await openNewRoute();
    await pressButton('Add customers');

    await pressControl('checkbox', /Station Café/);
    await pressControl('checkbox', /Corner Kiosk/);
    await pressButton('Add 2 customers');

    expect(await screen.findByLabelText(/^Stop 1: Station Café/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Stop 2: Corner Kiosk/)).toBeOnTheScreen();
  });

  it('does not offer an archived customer', async () => {
    await openNewRoute({ customer: { archived: true } });

    await pressButton('Add customers');

    await screen.findByText('Corner Kiosk');
    expect(screen.queryByText('Palm Grocery')).toBeNull();
  });
});

describe('the route editor', () => {
  it('saves the order after a stop is moved up', async () => {
    const { route, grocery, kiosk, cafe } = await openRouteEditor();
    await pressButton(/^Stop 3: Corner Kiosk/);

    await pressButton('Move up');
    await pressButton('Done');
    await saveRoute();

    expect(await getServerStopIds(route.id)).toEqual([grocery.id, kiosk.id, cafe.id]);
  });

  it('saves the route without a removed stop', async () => {
    const { route, grocery, kiosk } = await openRouteEditor();
    await pressButton(/^Stop 2: Station Café/);

    await pressButton('Remove from route');
    await saveRoute();

    expect(await getServerStopIds(route.id)).toEqual([grocery.id, kiosk.id]);
  });

  it('shows how many stops the estimate skipped', async () => {
    await openRouteEditor({ customer: { lat: null, lng: null } });

    await pressButton('Estimate');

    expect(await screen.findByText('1 stop without coordinates was skipped')).toBeOnTheScreen();
  });

  it('clears the estimate when the stops change', async () => {
    await openRouteEditor();
    await pressButton('Estimate');
    await screen.findByText('6.5 km · 13 min');

    await pressButton(/^Stop 1/);
    await pressButton('Remove from route');

    expect(await screen.findByText('Distance and time')).toBeOnTheScreen();
  });

  it('shows the distance that the shortest order saves', async () => {
    await openRouteEditor();

    await pressButton('Shortest order');

    expect(await screen.findByText('2 km shorter')).toBeOnTheScreen();
  });

  it('restores the previous order on Undo', async () => {
    await openRouteEditor();
    await pressButton('Shortest order');
    await screen.findByLabelText(/^Stop 2: Corner Kiosk/);

    await pressButton('Undo');

    expect(await screen.findByLabelText(/^Stop 2: Station Café/)).toBeOnTheScreen();
  });

  it('keeps the input when saving fails offline', async () => {
    const { client } = await openRouteEditor();
    await fillField('Route name', 'Old Town');
    client.isOffline = true;

    await pressButton('Save');

    expect(await screen.findByText(/Saving needs a connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Old Town')).toBeOnTheScreen();
  });

  it('asks before discarding a changed order', async () => {
    await openRouteEditor();
    await pressButton('Shortest order');
    await screen.findByText('Undo');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('returns to the list after deleting a route with unsaved input', async () => {
    await openRouteEditor();
    await fillField('Route name', 'Old Town');

    await pressButton('Delete route');
    await pressButton('Delete');

    expect(await screen.findByText('Add your first route')).toBeOnTheScreen();
  });
});

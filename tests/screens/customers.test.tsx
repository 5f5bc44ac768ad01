import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCustomer, buildPosClass } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { addEstimatedRoute, addToReplica, postStandardSale } from '@/tests/support/catalogue';
import { createCompanyFixture, signInClient, type CompanyFixture } from '@/tests/support/company';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitForIdleSync,
} from '@/tests/support/renderApp';
import { getServerDocument } from '@/tests/support/server';

async function openCustomers({ supervisor }: CompanyFixture) {
  const client = await signInClient(supervisor);
  const { platform } = await renderApp(client);
  await pressControl('tab', 'Customers');
  return { client, platform };
}

async function openDetail(fixture: CompanyFixture) {
  const { client } = await openCustomers(fixture);
  await pressButton(/Palm Grocery/);
  await waitForIdleSync(client);
}

async function fillNewCustomer() {
  const app = await openCustomers(await createCompanyFixture());
  await pressButton('Add customer');
  await fillField('Name', 'Green Basket');
  await pressButton('POS class');
  await pressControl('radio', /Grocery/);
  await fillField('Address', '41 Garden Lane');
  return app;
}

describe('the customer list', () => {
  it('lists an archived customer only on request', async () => {
    await openCustomers(await createCompanyFixture({ customer: { archived: true } }));
    expect(screen.queryByText('Palm Grocery')).not.toBeOnTheScreen();

    await pressButton('Archived');

    expect(await screen.findByText('Palm Grocery')).toBeOnTheScreen();
  });

  it('case 18: finds a name without its accent', async () => {
    await openCustomers(await createCompanyFixture());

    await fillField('Search name, address or phone', 'cafe');

    expect(await screen.findByText('1 customer')).toBeOnTheScreen();
    expect(screen.getByText('Station Café')).toBeOnTheScreen();
  });

  it('filters by POS class', async () => {
    const fixture = await createCompanyFixture();
    const { companyId } = fixture;
    const posClass = buildPosClass({ companyId, name: 'Bakery' });
    const customer = buildCustomer({ companyId, posClassId: posClass.id, name: 'Old Town Oven' });
    await insertDocuments({ posClasses: [posClass], customers: [customer] });
    await openCustomers(fixture);

    await pressButton('POS class');
    await pressControl('radio', 'Bakery');

    expect(await screen.findByText('1 customer')).toBeOnTheScreen();
    expect(screen.getByText('Old Town Oven')).toBeOnTheScreen();
  });

  it.each([
    ['North Market', '1 customer'],
    ['Not on a route', '2 customers'],
  ])('filters by the route option "%s"', async (optionLabel, expectedCountText) => {
    const fixture = await createCompanyFixture();
    await addEstimatedRoute({ ...fixture, customers: [fixture.customer] });
    await openCustomers(fixture);

    await pressButton('Route');
    await pressControl('radio', optionLabel);

    expect(await screen.findByText(expectedCountText)).toBeOnTheScreen();
  });

  it('renders only the rows near the viewport of 20,000 customers', async () => {
    const { supervisor, companyId, posClass, customers } = await createCompanyFixture();
    const client = await signInClient(supervisor);
    const addedCustomers = Array.from({ length: 20_000 - customers.length }, (_value, index) =>
      buildCustomer({ companyId, posClassId: posClass.id, name: `Shop ${index}` }),
    );
    await addToReplica(client, 'customers', addedCustomers);
    await renderApp(client);

    await pressControl('tab', 'Customers');

    expect(await screen.findByText('20,000 customers')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Shop \d+$/).length).toBeLessThan(50);
  });

  it('shows cached customers offline', async () => {
    const client = await signInClient((await createCompanyFixture()).supervisor);
    client.isOffline = true;
    await renderApp(client);

    await pressControl('tab', 'Customers');

    expect(await screen.findByText(/Could not refresh/)).toBeOnTheScreen();
    expect(screen.getByText('Palm Grocery')).toBeOnTheScreen();
  });
});

describe('the customer form', () => {
  it("fills the coordinates from the device's location", async () => {
    const { platform } = await fillNewCustomer();
    const coordinates = { lat: -33.86881976, lng: 151.2092955123 };
    platform.getCurrentLocation.mockResolvedValue({ status: 'found', coordinates });

    await pressButton('Use my location');

    expect(await screen.findByDisplayValue('-33.86882')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('151.209296');
  });

  it.each([
    ['denied', 'Location access is off'],
    ['unavailable', 'Could not find your location'],
  ])('saves without coordinates when the location is %s', async (status, expectedNotice) => {
    const { platform } = await fillNewCustomer();
    platform.getCurrentLocation.mockResolvedValue({ status });
    await pressButton('Use my location');
    await screen.findByText(expectedNotice);

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Green Basket/ })).toBeOnTheScreen();
  });

  it('fills both coordinates from a pair pasted into Latitude', async () => {
    await fillNewCustomer();

    await fillField('Latitude', '21.54, 39.17');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('21.54');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('39.17');
  });

  it('does not split a pair while it is being typed', async () => {
    await fillNewCustomer();

    await userEvent.type(screen.getByLabelText('Latitude'), '21.5, 39.8{Backspace}1');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('21.5, 39.1');
  });

  it('clears the error of a missing longitude when the latitude is removed', async () => {
    await fillNewCustomer();
    await fillField('Latitude', '21.54');
    await pressButton('Save');
    await screen.findByText('Enter both, or leave both empty');

    await fillField('Latitude', '');

    await waitFor(() => expect(screen.queryByText(/^Enter both/)).not.toBeOnTheScreen());
  });

  it('points to a missing POS class beside the Save button', async () => {
    await openCustomers(await createCompanyFixture());
    await pressButton('Add customer');

    await pressButton('Save');

    expect(await screen.findByText('Check the fields marked above.')).toBeOnTheScreen();
  });

  it('keeps the input of an offline save', async () => {
    const { client } = await fillNewCustomer();
    client.isOffline = true;

    await pressButton('Save');

    expect(await screen.findByText(/Saving needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Green Basket');
  });

  it('asks before it discards input', async () => {
    await fillNewCustomer();

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the customer detail', () => {
  it('opens an invoice from the history', async () => {
    const fixture = await createCompanyFixture();
    const { invoice } = await postStandardSale(fixture);
    await openDetail(fixture);

    await pressButton(new RegExp(invoice.number));

    expect(await screen.findByText('Orange juice')).toBeOnTheScreen();
  });

  it('opens a payment from the history', async () => {
    const fixture = await createCompanyFixture();
    const { handheld } = await postStandardSale(fixture);
    await handheld.recordPayment({ customerId: fixture.customer.id, amount: 5000 });
    await handheld.runSync();
    await openDetail(fixture);

    await pressButton(/Cash payment/);

    expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
  });

  it.each(['Delete customer', 'Archive'])(
    '"%s" names the routes that lose the stop',
    async (label) => {
      const fixture = await createCompanyFixture();
      await addEstimatedRoute(fixture, 'North Market');
      await addEstimatedRoute(fixture, 'Airport Road');
      await addEstimatedRoute({ ...fixture, customers: fixture.customers.slice(1) }, 'Old Town');
      await openDetail(fixture);

      await pressButton(label);

      expect(await screen.findByText('Airport Road, North Market')).toBeOnTheScreen();
    },
  );

  it('returns to the list after a deletion', async () => {
    await openDetail(await createCompanyFixture());

    await pressButton('Delete customer');
    await pressButton('Delete');

    expect(await screen.findByText('2 customers')).toBeOnTheScreen();
  });

  it('offers Archive when an invoice posts while the delete dialog is open', async () => {
    const fixture = await createCompanyFixture();
    await openDetail(fixture);
    await pressButton('Delete customer');
    await postStandardSale(fixture);

    await pressButton('Delete');

    expect(await screen.findByText('This customer cannot be deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Archive' })).toBeOnTheScreen();
  });

  it('restores a customer whose POS class was deleted, after another is chosen', async () => {
    const fixture = await createCompanyFixture({
      posClass: { deleted: true },
      customer: { archived: true },
    });
    const posClass = buildPosClass({ companyId: fixture.companyId, name: 'Bakery' });
    await insertDocuments({ posClasses: [posClass] });
    await openCustomers(fixture);
    await pressButton('Archived');
    await pressButton(/Palm Grocery/);

    await pressButton('Edit');
    await pressButton('POS class');
    await pressControl('radio', /Bakery/);
    await pressButton('Save');
    await pressButton('Restore');

    await screen.findByRole('button', { name: 'Archive' });
    expect(await getServerDocument('customers', fixture.customer.id)).toMatchObject({
      archived: false,
      posClassId: posClass.id,
    });
  });
});

describe('the opening balance on the customer form', () => {
  it('becomes the balance of a new customer', async () => {
    const { client } = await fillNewCustomer();
    await fillField('Opening balance (optional)', '-40,5');

    await pressButton('Save');

    await screen.findByText('4 customers');
    expect([...client.workspace.replica.store.getState().customers.values()]).toContainEqual(
      expect.objectContaining({ name: 'Green Basket', balance: -4050 }),
    );
  });
});

import { randomUUID } from 'node:crypto';

import { addTour, createCompanyFixture, signInClient } from '@/tests/support/company';
import { addCustomers, addRoute } from '@/tests/support/planning';
import {
  getServerDocument,
  listServerDocuments,
  updateServerDocument,
} from '@/tests/support/server';

/** The length of the route through the fixture's three customers. */
const FIXTURE_ESTIMATE = { distanceM: 4_555, durationS: 547 };

async function createRouteFixture() {
  const fixture = await createCompanyFixture();
  const customerIds = fixture.customers.map((customer) => customer.id);
  const input = { id: randomUUID(), name: 'North Market', customerIds };
  return { ...fixture, customerIds, input, client: await signInClient(fixture.supervisor) };
}

describe('saveRoute', () => {
  it('numbers the stops from 1', async () => {
    const { client, input, customerIds } = await createRouteFixture();

    await client.callFunction('saveRoute', input);

    expect((await getServerDocument('routes', input.id)).stops).toEqual([
      { customerId: customerIds[0], order: 1 },
      { customerId: customerIds[1], order: 2 },
      { customerId: customerIds[2], order: 3 },
    ]);
  });

  it('stores the estimate of the stops', async () => {
    const { client, input } = await createRouteFixture();

    await client.callFunction('saveRoute', input);

    expect(await getServerDocument('routes', input.id)).toMatchObject(FIXTURE_ESTIMATE);
  });

  it('clears the estimate when one stop remains', async () => {
    const { client, input, customer } = await createRouteFixture();
    await client.callFunction('saveRoute', input);

    await client.callFunction('saveRoute', { ...input, customerIds: [customer.id] });

    expect(await getServerDocument('routes', input.id)).toMatchObject({
      distanceM: null,
      durationS: null,
    });
  });

  it('does not change an existing tour', async () => {
    const fixture = await createRouteFixture();
    const { client, input, customer } = fixture;
    await client.callFunction('saveRoute', input);
    const tour = await addTour(fixture, { routeId: input.id });

    await client.callFunction('saveRoute', {
      ...input,
      name: 'Old Town',
      customerIds: [customer.id],
    });

    expect(await getServerDocument('tours', tour.id)).toMatchObject(tour);
  });

  it('refuses a customer of another company', async () => {
    const { client, input } = await createRouteFixture();
    const { customer } = await createCompanyFixture();

    const request = client.callFunction('saveRoute', { ...input, customerIds: [customer.id] });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });

  it('refuses the route id of another company', async () => {
    const { client, input } = await createRouteFixture();
    const { id } = await addRoute(await createCompanyFixture());

    const request = client.callFunction('saveRoute', { ...input, id });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('deleteRoute', () => {
  it('succeeds when it is repeated', async () => {
    const { client, companyId, customers } = await createRouteFixture();
    const { id } = await addRoute({ companyId, customers });

    await client.callFunction('deleteRoute', { id });
    await client.callFunction('deleteRoute', { id });

    expect(await listServerDocuments('routes', companyId)).toEqual([]);
  });

  it('refuses a route of another company', async () => {
    const { client } = await createRouteFixture();
    const { id } = await addRoute(await createCompanyFixture());

    const request = client.callFunction('deleteRoute', { id });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('estimateRoute', () => {
  it('counts a stop without coordinates as skipped', async () => {
    const fixture = await createRouteFixture();
    const [unlocatedCustomer] = await addCustomers(fixture, [{ lat: null, lng: null }]);
    const customerIds = [unlocatedCustomer.id, ...fixture.customerIds];

    const estimate = await fixture.client.callFunction('estimateRoute', { customerIds });

    expect(estimate).toEqual({ ...FIXTURE_ESTIMATE, skippedCount: 1 });
  });

  it('counts a deleted customer as skipped', async () => {
    const { client, customer, customerIds } = await createRouteFixture();
    await updateServerDocument('customers', customer.id, { archived: true, deleted: true });

    const estimate = await client.callFunction('estimateRoute', { customerIds });

    expect(estimate.skippedCount).toBe(1);
  });

  it('refuses a customer of another company', async () => {
    const { client } = await createRouteFixture();
    const { customer } = await createCompanyFixture();

    const request = client.callFunction('estimateRoute', { customerIds: [customer.id] });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });
});

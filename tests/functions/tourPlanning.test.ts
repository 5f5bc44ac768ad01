import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { buildDevice } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import type { TourAssignment } from '@/domain/api/planning';
import { LIMITS } from '@/domain/limits';
import { addTour, createCompanyFixture, signInClient } from '@/tests/support/company';
import { addRoute, getDateFromToday } from '@/tests/support/planning';
import {
  getServerDocument,
  listServerDocuments,
  updateServerDocument,
} from '@/tests/support/server';

async function createAssignmentFixture() {
  const fixture = await createCompanyFixture();
  const [route, client] = await Promise.all([addRoute(fixture), signInClient(fixture.supervisor)]);
  const assignment: TourAssignment = {
    id: randomUUID(),
    routeId: route.id,
    delegateId: fixture.delegate.id,
    date: getDateFromToday(0),
    isRepeated: false,
    weekdays: [],
    endDate: null,
  };
  return {
    ...fixture,
    client,
    assignTours: (fields: Partial<TourAssignment> = {}) =>
      client.callFunction('assignTours', { ...assignment, ...fields }),
    listTours: () => listServerDocuments('tours', fixture.companyId),
  };
}

describe('assignTours', () => {
  it('creates a planned tour with a copy of the stops', async () => {
    const { assignTours, listTours, delegate } = await createAssignmentFixture();

    await assignTours();

    expect(await listTours()).toMatchObject([
      {
        routeName: 'North Market',
        delegateId: delegate.id,
        date: getDateFromToday(0),
        state: 'planned',
        visits: [
          { order: 1, customerName: 'Palm Grocery', outcome: 'pending' },
          { order: 2, customerName: 'Corner Kiosk', outcome: 'pending' },
          { order: 3, customerName: 'Station Café', outcome: 'pending' },
        ],
      },
    ]);
  });

  it('omits archived and deleted customers', async () => {
    const { assignTours, listTours, customers } = await createAssignmentFixture();
    await updateServerDocument('customers', customers[0].id, { archived: true });
    await updateServerDocument('customers', customers[1].id, { archived: true, deleted: true });

    await assignTours();

    expect(await listTours()).toMatchObject([
      { visits: [{ order: 1, customerName: 'Station Café' }] },
    ]);
  });

  it('creates 91 tours for every weekday of 13 weeks', async () => {
    const { assignTours, listTours } = await createAssignmentFixture();

    await assignTours({ isRepeated: true, weekdays: range(7), endDate: getDateFromToday(90) });

    const dates = (await listTours()).map((tour) => tour.date);
    expect(dates.sort()).toEqual(range(91).map(getDateFromToday));
  });

  it('keeps a started tour when the request is retried', async () => {
    const { assignTours, listTours } = await createAssignmentFixture();
    const { tourIds } = await assignTours();
    await updateServerDocument('tours', tourIds[0], { state: 'in_progress' });

    await assignTours();

    expect(await listTours()).toMatchObject([{ id: tourIds[0], state: 'in_progress' }]);
  });

  it('creates a tour when a retried request names another route', async () => {
    const fixture = await createAssignmentFixture();
    const otherRoute = await addRoute(fixture, { name: 'Old Town' });
    await fixture.assignTours();

    const { tourIds } = await fixture.assignTours({ routeId: otherRoute.id });

    expect((await getServerDocument('tours', tourIds[0])).routeName).toBe('Old Town');
  });

  it('creates a second tour on the same date for a new assignment id', async () => {
    const { assignTours, listTours } = await createAssignmentFixture();
    await assignTours();

    await assignTours({ id: randomUUID() });

    expect(await listTours()).toHaveLength(2);
  });

  it.each([-1, LIMITS.tourLeadDays + 1])(
    'accepts the date of a caller in another time zone: dayOffset=%i',
    async (dayOffset) => {
      const { assignTours, listTours } = await createAssignmentFixture();
      const date = getDateFromToday(dayOffset);

      await assignTours({ date });

      expect(await listTours()).toMatchObject([{ date }]);
    },
  );

  it.each([
    [-2, 'tourDateInPast'],
    [LIMITS.tourLeadDays + 2, 'tourDateTooLate'],
  ])('refuses dayOffset=%i with %s', async (dayOffset, code) => {
    const { assignTours } = await createAssignmentFixture();

    const request = assignTours({ date: getDateFromToday(dayOffset) });

    await expect(request).rejects.toMatchObject({ code, field: 'date' });
  });

  it('refuses a repeat that ends after the lead limit', async () => {
    const { assignTours } = await createAssignmentFixture();

    const request = assignTours({
      date: getDateFromToday(LIMITS.tourLeadDays),
      isRepeated: true,
      weekdays: range(7),
      endDate: getDateFromToday(LIMITS.tourLeadDays + 2),
    });

    await expect(request).rejects.toMatchObject({ code: 'tourDateTooLate', field: 'endDate' });
  });

  it('refuses a deactivated delegate', async () => {
    const { assignTours, delegate } = await createAssignmentFixture();
    await updateServerDocument('users', delegate.id, { active: false });

    await expect(assignTours()).rejects.toMatchObject({ code: 'tourDelegateUnavailable' });
  });

  it('refuses a user who is not a delegate', async () => {
    const { assignTours, supervisor } = await createAssignmentFixture();

    const request = assignTours({ delegateId: supervisor.id });

    await expect(request).rejects.toMatchObject({ code: 'tourDelegateUnavailable' });
  });

  it('refuses a route whose customers are all archived', async () => {
    const { assignTours, customers } = await createAssignmentFixture();
    for (const { id } of customers) await updateServerDocument('customers', id, { archived: true });

    await expect(assignTours()).rejects.toMatchObject({ code: 'routeHasNoCustomers' });
  });

  it('refuses a delegate of another company', async () => {
    const { assignTours } = await createAssignmentFixture();
    const { delegate } = await createCompanyFixture();

    await expect(assignTours({ delegateId: delegate.id })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('refuses a route of another company', async () => {
    const { assignTours } = await createAssignmentFixture();
    const route = await addRoute(await createCompanyFixture());

    await expect(assignTours({ routeId: route.id })).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('cancelTour', () => {
  it.each(['planned', 'cancelled'] as const)('leaves a %s tour cancelled', async (state) => {
    const fixture = await createAssignmentFixture();
    const { id } = await addTour(fixture, { state });

    await fixture.client.callFunction('cancelTour', { id });

    expect((await getServerDocument('tours', id)).state).toBe('cancelled');
  });

  it.each(['in_progress', 'completed'] as const)('refuses a tour with state=%s', async (state) => {
    const fixture = await createAssignmentFixture();
    const { id } = await addTour(fixture, { state });

    const request = fixture.client.callFunction('cancelTour', { id });

    await expect(request).rejects.toMatchObject({ code: 'invalidTourState' });
  });

  it('refuses a tour of another company', async () => {
    const { client } = await createAssignmentFixture();
    const { id } = await addTour(await createCompanyFixture());

    const request = client.callFunction('cancelTour', { id });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('listDeviceSyncTimes', () => {
  it('returns only the label and time of the device that a delegate synced last', async () => {
    const { client, companyId, delegate } = await createAssignmentFixture();
    const expectedSyncTime = { delegateId: delegate.id, label: 'VAN02', lastSyncAt: 1_000 };
    const unassignedDevice = buildDevice({ companyId, delegateId: null, label: 'VAN03' });
    await insertDocuments({
      devices: [buildDevice({ companyId, ...expectedSyncTime }), unassignedDevice],
    });

    const syncTimes = await client.callFunction('listDeviceSyncTimes', {});

    expect(syncTimes).toEqual([expectedSyncTime]);
  });
});

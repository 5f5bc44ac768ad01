import { chunk } from 'es-toolkit';
import { createHash, randomUUID } from 'node:crypto';

import type { TourAssignment } from '@/domain/api/planning';
import { addDaysToDate, toBusinessDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { listRouteCustomerIds, listVisitableCustomers } from '@/domain/routes/stops';
import { tourAssignmentSchema } from '@/domain/schemas/planning';
import { createPlannedTour, getAssignableRange, listTourDates } from '@/domain/tourAssignment';
import {
  OFFICE_ROLES,
  type BusinessDate,
  type Customer,
  type Route,
  type Tour,
  type User,
} from '@/domain/types';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { findDocuments, loadCompanyDocument, saveDocument } from '../common/documents';

/** The caller's date can be one day behind or ahead of the server's. */
const TIME_ZONE_TOLERANCE_DAYS = 1;
/** Keeps tours with the most stops and the longest names below Firestore's 10 MiB per commit. */
const TOURS_PER_TRANSACTION = 20;
const TOUR_ID_LENGTH = 32;

export const assignTours = defineCallable<'assignTours'>({
  roles: OFFICE_ROLES,
  schema: tourAssignmentSchema,
  async handleRequest(assignment, { companyId }) {
    const { routeId, delegateId } = assignment;
    assertAssignableDates(assignment);
    const [route, delegate] = await Promise.all([
      loadCompanyDocument(firestore, 'routes', routeId, companyId),
      loadCompanyDocument(firestore, 'users', delegateId, companyId),
    ]);
    assertActiveDelegate(delegate);
    const customers = await loadVisitableCustomers(route);

    const sharedFields = { companyId, routeId, routeName: route.name, delegateId };
    const tours = listTourDates(assignment).map((date) =>
      createPlannedTour(
        { ...sharedFields, id: getTourId(assignment, date), date },
        customers,
        randomUUID,
      ),
    );
    await Promise.all(chunk(tours, TOURS_PER_TRANSACTION).map(saveMissingTours));
    return { tourIds: tours.map((tour) => tour.id) };
  },
});

function assertAssignableDates({ date, isRepeated, endDate }: TourAssignment): void {
  const serverRange = getAssignableRange(toBusinessDate(Date.now()));
  const minDate = addDaysToDate(serverRange.startDate, -TIME_ZONE_TOLERANCE_DAYS);
  const maxDate = addDaysToDate(serverRange.endDate, TIME_ZONE_TOLERANCE_DAYS);
  if (date < minDate) {
    throw new AppError('tourDateInPast', `Date is too early: date=${date}, minDate=${minDate}`, {
      field: 'date',
    });
  }
  const lastDate = isRepeated && endDate !== null ? endDate : date;
  if (lastDate > maxDate) {
    throw new AppError(
      'tourDateTooLate',
      `Date is too late: date=${lastDate}, maxDate=${maxDate}`,
      {
        field: date > maxDate ? 'date' : 'endDate',
      },
    );
  }
}

function assertActiveDelegate({ id, role, active }: User): void {
  if (role === 'delegate' && active) return;
  throw new AppError(
    'tourDelegateUnavailable',
    `User is not an active delegate: userId=${id}, role=${role}, active=${active}`,
    { field: 'delegateId' },
  );
}

async function loadVisitableCustomers(route: Route): Promise<Customer[]> {
  const customersById = await findDocuments(firestore, 'customers', listRouteCustomerIds(route));
  const customers = listVisitableCustomers(route, customersById);
  if (customers.length === 0) {
    throw new AppError('routeHasNoCustomers', `Route has no active customer: routeId=${route.id}`, {
      field: 'routeId',
    });
  }
  return customers;
}

/** Includes the route and the delegate, because the user can change them after a lost response. */
function getTourId({ id, routeId, delegateId }: TourAssignment, date: BusinessDate): string {
  const hash = createHash('sha256').update([id, routeId, delegateId, date].join('/'));
  return hash.digest('hex').slice(0, TOUR_ID_LENGTH);
}

/** Skips the tours of an earlier attempt, which the delegate may already have started. */
function saveMissingTours(tours: Tour[]): Promise<void> {
  const tourIds = tours.map((tour) => tour.id);
  return firestore.runTransaction(async (transaction) => {
    const existingTours = await findDocuments(transaction, 'tours', tourIds);
    for (const tour of tours) {
      if (!existingTours.has(tour.id)) saveDocument(transaction, 'tours', tour);
    }
  });
}

import { range } from 'es-toolkit';

import { addDaysToDate, MINUTE_MS, parseBusinessDate, toBusinessDate } from '@/domain/dates';
import { SKIP_REASONS, type Device, type Tour, type User, type Visit } from '@/domain/types';
import { getCustomerBalance } from '@/services/sales/customerDocuments';
import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { endTour, skipVisit, startTour } from '@/services/sales/tours';

import type { DemoCompany } from './demoCompany';
import { buildTour } from './factories';
import { insertDocuments } from './insertDocuments';
import { SeededRandom } from './random';
import { getRequired } from '../headless/getRequired';
import { HeadlessClient } from '../headless/headlessClient';

const HISTORY_DAY_COUNT = 30;
const FRIDAY = 5;
const TOUR_START_MINUTE = 8 * 60;

/** Drives each delegate's past tours through the real queue, sync and posting. */
export async function postDemoHistory(demo: DemoCompany): Promise<void> {
  const usersById = new Map(demo.users.map((user) => [user.id, user]));
  await Promise.all(
    demo.devices.map((device, index) =>
      postDelegateHistory(demo, device, getRequired(usersById, device.delegateId ?? ''), index),
    ),
  );
}

async function postDelegateHistory(
  demo: DemoCompany,
  device: Device,
  delegate: User,
  delegateIndex: number,
): Promise<void> {
  const random = new SeededRandom(delegateIndex + 1);
  const tours = planPastTours(demo, delegate, delegateIndex);
  await insertDocuments({ tours });

  const client = new HeadlessClient(device.deviceId);
  await client.signIn(delegate.email);
  await client.runSync();
  for (const tour of tours) {
    client.fixedTime = parseBusinessDate(tour.date).getTime() + TOUR_START_MINUTE * MINUTE_MS;
    await startTour(client.delegateWorkspace, tour.id);
    const servedVisits = random.hasChance(15) ? tour.visits.slice(0, -1) : tour.visits;
    for (const visit of servedVisits) {
      client.fixedTime += random.getInteger(25, 60) * MINUTE_MS;
      await serveStop(client, random, tour, visit);
    }
    await endTour(client.delegateWorkspace, tour.id);
  }
  await client.runSync();
}

/** Each delegate alternates between two routes, and nobody works on Fridays. */
function planPastTours(
  { routes, customers, devices }: DemoCompany,
  delegate: User,
  delegateIndex: number,
): Tour[] {
  const today = toBusinessDate(Date.now());
  const ownRoutes = routes.filter((_route, index) => index % devices.length === delegateIndex);
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  return range(HISTORY_DAY_COUNT).flatMap((dayIndex) => {
    const date = addDaysToDate(today, dayIndex - HISTORY_DAY_COUNT);
    const route = ownRoutes[dayIndex % ownRoutes.length];
    if (!route || parseBusinessDate(date).getDay() === FRIDAY) return [];
    const fields = {
      companyId: delegate.companyId,
      delegateId: delegate.id,
      routeId: route.id,
      routeName: route.name,
      date,
    };
    return [
      buildTour(
        fields,
        route.stops.map((stop) => getRequired(customersById, stop.customerId)),
      ),
    ];
  });
}

async function serveStop(
  client: HeadlessClient,
  random: SeededRandom,
  tour: Tour,
  visit: Visit,
): Promise<void> {
  const workspace = client.delegateWorkspace;
  const stop = { tourId: tour.id, visitId: visit.id };
  const { customerId } = visit;
  if (random.hasChance(8)) {
    await skipVisit(workspace, { ...stop, reason: random.pickItem(SKIP_REASONS), note: null });
    return;
  }

  const balance = getCustomerBalance(workspace, customerId);
  if (balance > 50_000 && random.hasChance(65)) {
    const method = random.pickItem(['cash', 'cash', 'cheque', 'transfer'] as const);
    const amount = Math.floor((balance * random.getInteger(60, 100)) / 100 / 5_000) * 5_000;
    const reference = method === 'cash' ? null : String(random.getInteger(100_000, 999_999));
    await client.recordPayment({ ...stop, customerId, amount, method, reference });
  }

  const products = [...workspace.replica.store.getState().products.values()].sort((first, second) =>
    first.sku.localeCompare(second.sku),
  );
  const lines = random.pickDistinctItems(products, random.getInteger(2, 6)).map(({ id, unit }) => ({
    productId: id,
    qty: unit === 'kg' ? random.getInteger(2, 12) / 2 : random.getInteger(1, 5),
  }));
  const invoice = await client.issueInvoice({
    ...stop,
    customerId,
    lines,
    terms: random.hasChance(45) ? 'cash' : 'credit',
  });
  if (random.hasChance(1)) {
    await voidInvoice(workspace, {
      invoiceId: invoice.id,
      reason: 'Wrong quantities',
      isMoneyReturned: true,
    });
  }
}

import { maxBy, range } from 'es-toolkit';

import {
  addDaysToDate,
  DAY_MS,
  MINUTE_MS,
  parseBusinessDate,
  toBusinessDate,
} from '@/domain/dates';
import { listStockDifferences } from '@/domain/settlements';
import type { Device, Product, Tour, User } from '@/domain/types';
import { firestore } from '@/functions/src/common/admin';
import { createCompanyQuery, runQuery, updateDocument } from '@/functions/src/common/documents';

import { getTourStartTime, runTour, settleDay } from './delegateDay';
import { DEMO_COMPANY_ID, isStandardVanProduct, type DemoCompany } from './demoCompany';
import { buildTour } from './factories';
import { insertDocuments } from './insertDocuments';
import { approveSettlements, CHEQUE_CLEARING_MS, refillVan, reverseCheque } from './officePostings';
import { SeededRandom } from './random';
import { getRequired } from '../headless/getRequired';
import { HeadlessClient } from '../headless/headlessClient';

const HISTORY_DAY_COUNT = 30;
const FRIDAY = 5;
/** A load needs a sync before and after it, and syncs take most of the seed's time. */
const TOURS_PER_LOAD = 7;
const LOAD_LEAD_MS = 40 * MINUTE_MS;
const DISCONTINUED_SKU = 'HOM-006';
/** This delegate's last day has a rejected invoice and no settlement. */
const UNSETTLED_DELEGATE_INDEX = 1;
/** This delegate's last settlement has a shortage and awaits approval. */
const SHORTAGE_DELEGATE_INDEX = 2;

/** Drives each delegate's past days through the real queue, sync and posting. */
export async function postDemoHistory(demo: DemoCompany): Promise<void> {
  const usersById = new Map(demo.users.map((user) => [user.id, user]));
  await Promise.all(
    demo.devices.map((device, index) =>
      postDelegateHistory(demo, device, getRequired(usersById, device.delegateId ?? ''), index),
    ),
  );
  await reverseRecentCheque();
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
  const productsBySku = new Map(demo.products.map((product) => [product.sku, product]));
  const discontinuedProduct = getRequired(productsBySku, DISCONTINUED_SKU);
  const vanProducts = demo.products.filter(isStandardVanProduct);
  if (delegateIndex === UNSETTLED_DELEGATE_INDEX) vanProducts.push(discontinuedProduct);

  const client = new HeadlessClient(device.deviceId);
  await client.signIn(delegate.email);
  for (const [tourIndex, tour] of tours.entries()) {
    if (tourIndex % TOURS_PER_LOAD === 0) {
      // The queued counts must post first, or the server would expect this load in them.
      if (client.pendingCount > 0) await client.runSync();
      await refillVan(delegate, vanProducts, getTourStartTime(tour) - LOAD_LEAD_MS);
      await client.runSync();
    }
    await runTour(client, random, tour);

    const isLastTour = tourIndex === tours.length - 1;
    if (isLastTour && delegateIndex === UNSETTLED_DELEGATE_INDEX) {
      await sellDiscontinuedProduct(client, tour, discontinuedProduct);
    } else {
      const hasShortage = isLastTour && delegateIndex === SHORTAGE_DELEGATE_INDEX;
      await settleDay(client, random, { hasShortage });
    }
  }
  await client.runSync();
  await approveMatchingSettlements(delegate);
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

/** Queues a sale and deactivates its product, so that the next sync rejects the invoice. */
async function sellDiscontinuedProduct(
  client: HeadlessClient,
  tour: Tour,
  product: Product,
): Promise<void> {
  const customerId = tour.visits[0]?.customerId ?? '';
  await client.issueInvoice({ customerId, lines: [{ productId: product.id, qty: 3 }] });
  const batch = firestore.batch();
  updateDocument(batch, 'products', product.id, { active: false });
  await batch.commit();
}

/** A settlement with a stock difference stays open for the supervisor. */
async function approveMatchingSettlements(delegate: User): Promise<void> {
  const settlements = await runQuery(
    createCompanyQuery('settlements', DEMO_COMPANY_ID).where('delegateId', '==', delegate.id),
  );
  await approveSettlements(
    delegate,
    settlements.filter((settlement) => listStockDifferences(settlement).length === 0),
  );
}

async function reverseRecentCheque(): Promise<void> {
  const cheques = await runQuery(
    createCompanyQuery('payments', DEMO_COMPANY_ID).where('method', '==', 'cheque'),
  );
  const cheque = maxBy(
    cheques.filter(({ at }) => at + CHEQUE_CLEARING_MS < Date.now() - DAY_MS),
    ({ at }) => at,
  );
  if (cheque) await reverseCheque(cheque);
}

import { sortBy } from 'es-toolkit';

import { MINUTE_MS, parseBusinessDate } from '@/domain/dates';
import { addQuantities } from '@/domain/money';
import { calculateExpectedCash, getExpectedStock } from '@/domain/settlements';
import { createStockCount, listStockItems, type StockItem } from '@/domain/stockItems';
import { SKIP_REASONS, type EpochMs, type Invoice, type Tour, type Visit } from '@/domain/types';
import { getCustomerBalance } from '@/services/sales/customerDocuments';
import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { endTour, skipVisit, startTour } from '@/services/sales/tours';

import { isStandardVanProduct } from './demoCompany';
import { hasOpeningBalance } from './openingBalances';
import type { SeededRandom } from './random';
import type { HeadlessClient } from '../headless/headlessClient';

const TOUR_START_MINUTE = 8 * 60;
const MAX_LINE_QTY = 5;
const CASH_SHORTAGE = 1_250;
const FUEL_EXPENSE = { description: 'Fuel', amount: 8_500 };

export function getTourStartTime({ date }: Tour): EpochMs {
  return parseBusinessDate(date).getTime() + TOUR_START_MINUTE * MINUTE_MS;
}

/** Queues the operations of `tour`, and leaves the client's clock at its end. */
export async function runTour(
  client: HeadlessClient,
  random: SeededRandom,
  tour: Tour,
): Promise<void> {
  client.fixedTime = getTourStartTime(tour);
  await startTour(client.delegateWorkspace, tour.id);
  const servedVisits = random.hasChance(15) ? tour.visits.slice(0, -1) : tour.visits;
  for (const visit of servedVisits) {
    client.fixedTime += random.getInteger(25, 60) * MINUTE_MS;
    await serveStop(client, random, tour, visit);
  }
  client.fixedTime += random.getInteger(25, 60) * MINUTE_MS;
  await endTour(client.delegateWorkspace, tour.id);
}

/** With `hasShortage`, the count lacks `CASH_SHORTAGE` and one unit of the first product. */
export async function settleDay(
  client: HeadlessClient,
  random: SeededRandom,
  { hasShortage }: { hasShortage: boolean },
): Promise<void> {
  const expectedAmounts =
    client.delegateWorkspace.delegate.projection.getState().van.unsettledAmounts;
  const hasExpense = expectedAmounts.cash > 2 * FUEL_EXPENSE.amount && random.hasChance(40);
  const expenses = hasExpense ? [FUEL_EXPENSE] : [];
  const expectedCash = calculateExpectedCash({ expectedAmounts, expenses });
  await client.submitSettlement({
    countedCash: Math.max(0, expectedCash - (hasShortage ? CASH_SHORTAGE : 0)),
    countedCheques: expectedAmounts.cheque,
    expenses,
    stockCounts: listVanItems(client).map((item, index) =>
      createStockCount(item, addQuantities(item.qty, hasShortage && index === 0 ? -1 : 0)),
    ),
    note: hasShortage ? 'One carton burst in the van, and I gave too much change once.' : null,
  });
}

function listVanItems({ delegateWorkspace: { replica, delegate } }: HeadlessClient): StockItem[] {
  return listStockItems(
    sortBy([...replica.store.getState().products.values()], ['sku']),
    getExpectedStock(delegate.projection.getState().van),
  );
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

  // A payment on account would settle the opening balance, which is the oldest charge.
  const isCashOnly = hasOpeningBalance(visit.customerName);
  const balance = getCustomerBalance(workspace, customerId);
  if (!isCashOnly && balance > 50_000 && random.hasChance(65)) {
    const method = random.pickItem(['cash', 'cash', 'cheque', 'transfer'] as const);
    const amount = Math.floor((balance * random.getInteger(60, 100)) / 100 / 5_000) * 5_000;
    const reference = method === 'cash' ? null : String(random.getInteger(100_000, 999_999));
    await client.recordPayment({ ...stop, customerId, amount, method, reference });
  }

  const availableItems = listVanItems(client).filter(
    ({ product, qty }) => isStandardVanProduct(product) && qty > MAX_LINE_QTY,
  );
  const lines = random
    .pickDistinctItems(availableItems, random.getInteger(2, 6))
    .map(({ product: { id, unit } }) => ({
      productId: id,
      qty:
        unit === 'kg'
          ? random.getInteger(2, 2 * MAX_LINE_QTY) / 2
          : random.getInteger(1, MAX_LINE_QTY),
    }));
  const terms = isCashOnly || random.hasChance(40) ? 'cash' : 'credit';
  const invoice = await client.issueInvoice({ ...stop, customerId, lines, terms });
  await addRandomCorrection(client, random, invoice);
}

async function addRandomCorrection(
  client: HeadlessClient,
  random: SeededRandom,
  { id: invoiceId }: Invoice,
): Promise<void> {
  if (random.hasChance(1)) {
    await voidInvoice(client.delegateWorkspace, {
      invoiceId,
      reason: 'Wrong quantities',
      isMoneyReturned: true,
    });
  } else if (random.hasChance(7)) {
    const condition = random.hasChance(70) ? 'sellable' : 'damaged';
    await client.returnGoods(invoiceId, [{ lineIndex: 0, qty: 1, condition }]);
  }
}

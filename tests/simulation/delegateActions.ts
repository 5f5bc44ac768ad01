import { DAY_MS, toBusinessDate } from '@/domain/dates';
import { retryInvoice, voidInvoice } from '@/services/sales/invoiceCorrections';
import { endTour, skipVisit, startTour } from '@/services/sales/tours';

import { calculateTotal, getNextScale } from './model';

export const CLOCK_OFFSET_DAYS = [0, 0, 0, -1, 1, -45, 200];

function getReplica({ handheld }) {
  return handheld.workspace.replica.store.getState();
}

function getProjection({ handheld }) {
  return handheld.delegateWorkspace.delegate.projection.getState();
}

/** Follows the order of `records`, which is the same in every run of a seed; the ids are not. */
function listShownRecords(records, shownRecordsById) {
  return [...records].flatMap(({ id }) => shownRecordsById.get(id) ?? []);
}

function findTour({ world, van }, state) {
  return listShownRecords(world.tours, getProjection(van).tours).find(
    (tour) => tour.state === state,
  );
}

function pickInvoice({ world, van, random }, isCandidate) {
  const invoices = listShownRecords(
    world.model.invoices.values(),
    getProjection(van).invoices,
  ).filter(isCandidate);
  return invoices.length > 0 ? random.pickItem(invoices) : undefined;
}

function pickSaleTarget(context) {
  const { world, van, random } = context;
  const customer = getReplica(van).customers.get(random.pickItem(world.customers).id);
  const scale = customer && getNextScale(world.model, customer.id);
  if (!scale) return undefined;
  const tour = findTour(context, 'in_progress');
  const visit = tour?.visits.find(({ customerId }) => customerId === customer.id);
  return {
    customer,
    scale,
    target: { customerId: customer.id, tourId: visit ? tour.id : null, visitId: visit?.id ?? null },
  };
}

function describeRecord({ handheld, delegate }, { id, number, customerId }) {
  return {
    id,
    number,
    customerId,
    delegateId: delegate.id,
    businessDate: toBusinessDate(handheld.dependencies.getTime()),
  };
}

export async function issueSale(context) {
  const { world, van, random } = context;
  const sale = pickSaleTarget(context);
  const product = getReplica(van).products.get(random.pickItem(world.products).id);
  if (!sale || !product?.active) return;

  const { discountPct } = getReplica(van).posClasses.get(sale.customer.posClassId);
  const amount = calculateTotal({
    qtyThousandths: sale.scale,
    unitPrice: product.unitPrice,
    discountPct,
    taxRate: world.company.taxRate,
  });
  const terms = random.pickItem(['cash', 'credit']);
  const invoice = await van.handheld.issueInvoice({
    ...sale.target,
    terms,
    lines: [{ productId: product.id, qty: sale.scale / 1000 }],
  });
  world.model.invoices.set(invoice.id, {
    ...describeRecord(van, invoice),
    amount,
    terms,
    productId: product.id,
    qty: sale.scale / 1000,
    voidRequests: [],
  });
}

export async function collectPayment(context) {
  const sale = pickSaleTarget(context);
  if (!sale) return;
  const amount = sale.scale * 100;
  const payment = await context.van.handheld.recordPayment({ ...sale.target, amount });
  context.world.model.payments.set(payment.id, { ...describeRecord(context.van, payment), amount });
}

export async function voidSale(context) {
  const { world, van, random } = context;
  const prefersRejected = random.hasChance(30);
  const invoice = pickInvoice(
    context,
    ({ status, syncState }) => status === 'issued' && (!prefersRejected || syncState === 'error'),
  );
  if (!invoice) return;
  const isMoneyReturned = random.hasChance(50);
  await voidInvoice(van.handheld.delegateWorkspace, {
    invoiceId: invoice.id,
    reason: 'Mistake',
    isMoneyReturned,
  });
  world.model.invoices.get(invoice.id).voidRequests.push({ isMoneyReturned });
}

/** Returns a whole invoice, so that the credit equals an amount that a balance can be decoded into. */
export async function returnSale(context) {
  const { world, van, random } = context;
  const invoice = pickInvoice(
    context,
    ({ status, creditNoteIds }) => status === 'issued' && creditNoteIds.length === 0,
  );
  if (!invoice) return;
  const { amount, productId, qty } = world.model.invoices.get(invoice.id);
  const condition = random.pickItem(['sellable', 'damaged']);
  const creditNote = await van.handheld.returnGoods(invoice.id, [{ lineIndex: 0, qty, condition }]);
  world.model.creditNotes.set(creditNote.id, {
    ...describeRecord(van, creditNote),
    invoiceId: invoice.id,
    amount,
    productId,
    qty,
    condition,
  });
}

export async function settleDay({ world, van, random }) {
  const { id, name, unit } = random.pickItem(world.products);
  const settlement = await van.handheld.submitSettlement({
    stockCounts: [{ productId: id, productName: name, unit, countedQty: random.getInteger(0, 50) }],
  });
  world.model.settlements.set(settlement.id, describeRecord(van, settlement));
}

export async function retrySale(context) {
  const invoice = pickInvoice(context, ({ syncState }) => syncState === 'error');
  if (invoice) await retryInvoice(context.van.handheld.delegateWorkspace, invoice.id);
}

export async function advanceTour(context) {
  const { world, van, random } = context;
  const workspace = van.handheld.delegateWorkspace;
  const tour = findTour(context, 'in_progress') ?? findTour(context, 'planned');
  if (!tour) return;

  const visit = tour.visits.find(({ outcome }) => outcome === 'pending');
  if (tour.state === 'planned') {
    await startTour(workspace, tour.id);
    world.model.tourStates.set(tour.id, 'in_progress');
  } else if (visit && random.hasChance(60)) {
    await skipVisit(workspace, {
      tourId: tour.id,
      visitId: visit.id,
      reason: 'closed',
      note: null,
    });
    world.model.skippedVisitIds.add(visit.id);
  } else {
    await endTour(workspace, tour.id);
    world.model.tourStates.set(tour.id, 'completed');
  }
}

export async function runSync({ van }) {
  await van.handheld.runSync();
}

export async function changeClock({ van, random }) {
  van.handheld.fixedTime = Date.now() + random.pickItem(CLOCK_OFFSET_DAYS) * DAY_MS;
}

export async function forceSignOut({ van }) {
  await van.handheld.session.signOut('sessionExpired');
}

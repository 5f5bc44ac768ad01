import { pick, sumBy } from 'es-toolkit';
import assert from 'node:assert/strict';

import { addDaysToDate, toBusinessDate } from '@/domain/dates';
import { getCustomerBalance } from '@/services/sales/customerDocuments';
import { listServerDocuments } from '@/tests/support/server';

import { CLOCK_OFFSET_DAYS } from './delegateActions';
import { decodeBalance, listCustomerRecords } from './model';
import { assertCashSettledOnce, assertStockExact } from './vanInvariants';
import { isSignedIn } from './world';

/** Holds after every step: no balance on a handheld contains an amount twice, or with a wrong sign. */
export function assertNothingCountedTwice({ model, vans }) {
  for (const { handheld, delegate } of vans.filter(isSignedIn)) {
    for (const customerId of handheld.workspace.replica.store.getState().customers.keys()) {
      const { terms, remainder } = decodeBalance(
        listCustomerRecords(model, customerId),
        getCustomerBalance(handheld.delegateWorkspace, customerId),
      );
      assert(
        remainder === 0,
        `Balance has an unknown amount: delegate=${delegate.name}, remainder=${remainder}`,
      );
      for (const { record, multiple } of terms) {
        const permittedMultiples = listPermittedMultiples(record);
        assert(
          permittedMultiples.includes(multiple),
          `Amount miscounted: delegate=${delegate.name}, number=${record.number}, multiple=${multiple}`,
        );
      }
    }
  }
}

/** An unpaid invoice adds its amount once. A payment without a counted invoice subtracts it once. */
function listPermittedMultiples({ terms, isReversed }) {
  if (terms === 'credit') return [0, 1];
  return terms === 'cash' && isReversed ? [-1, 0, 1] : [-1, 0];
}

/** Holds once the faults have stopped and every handheld has synced. Returns the server's records. */
export async function assertFinalState(world) {
  const server = {};
  for (const name of [
    'invoices',
    'payments',
    'customers',
    'rejections',
    'tours',
    'creditNotes',
    'settlements',
    'vans',
    'stockMovements',
  ]) {
    server[name] = await listServerDocuments(name, world.companyId);
  }
  assertInvoicesAccountedFor(world.model, server);
  assertPaymentsPostedOnce(world.model, server);
  assertReturnsAccountedFor(world.model, server);
  assertStockExact(world, server);
  assertCashSettledOnce(world, server);
  assertToursRecorded(world.model, server);
  assertNumbersUnique(world.model);

  const entries = listExpectedEntries(world.model, server);
  assertBalancesExact(entries, server);
  await assertReportsExact(world, entries);
  assertHandheldsAgree(world, server);
  return server;
}

function assertInvoicesAccountedFor(model, { invoices, rejections }) {
  assert.deepEqual(
    new Set(invoices.map(({ id }) => id)),
    new Set(model.invoices.keys()),
    'Server invoices differ from the confirmed ones',
  );
  for (const { reason } of rejections)
    assert(
      ['productInactive', 'voidNotSameDay', 'invoiceVoid'].includes(reason.code),
      `Unexpected rejection: code=${reason.code}`,
    );

  for (const invoice of invoices) {
    const { amount, number, voidRequests } = model.invoices.get(invoice.id);
    const findRejection = (kind) =>
      rejections.find((rejection) => rejection.invoiceId === invoice.id && rejection.kind === kind);
    assert.deepEqual([invoice.number, invoice.total], [number, amount]);
    assert.equal(
      invoice.syncState === 'error',
      findRejection('invoice')?.status === 'open',
      `Rejection is not visible: number=${number}`,
    );
    if (invoice.status === 'void') {
      assert(
        voidRequests.length > 0 || invoice.resolution?.decision === 'dismissed',
        `Nobody voided the invoice: number=${number}`,
      );
    } else {
      assert(voidRequests.length === 0 || findRejection('void'), `Void was lost: number=${number}`);
    }
  }
}

function assertPaymentsPostedOnce(model, { invoices, payments, rejections }) {
  const expectedRecords = [
    ...model.payments.values(),
    ...[...model.invoices.values()].filter(({ terms }) => terms === 'cash'),
  ];
  const describePayments = (records) =>
    records.map(({ number, amount }) => `${number} ${amount}`).sort();
  assert.deepEqual(
    describePayments(payments.filter(({ amount }) => amount > 0)),
    describePayments(expectedRecords),
  );

  for (const invoice of invoices.filter(({ paidAtIssue }) => paidAtIssue > 0)) {
    const refundCount = payments.filter(
      ({ invoiceId, amount }) => invoiceId === invoice.id && amount < 0,
    ).length;
    const { isReversed, voidRequests } = model.invoices.get(invoice.id);
    const isRefundRequested =
      isReversed || voidRequests.some(({ isMoneyReturned }) => isMoneyReturned);
    const isVoidRejected = rejections.some(
      ({ invoiceId, kind }) => invoiceId === invoice.id && kind === 'void',
    );
    assert(
      refundCount === Number(isRefundRequested) || (refundCount === 0 && isVoidRejected),
      `Wrong refund: number=${invoice.number}, refundCount=${refundCount}`,
    );
  }
}

function assertReturnsAccountedFor(model, { creditNotes, rejections }) {
  const rejectedNumbers = rejections
    .filter(({ kind }) => kind === 'creditNote')
    .map(({ documentNumber }) => documentNumber);
  const listNumbers = (records) => records.map(({ number }) => number);
  assert.deepEqual(
    [...listNumbers(creditNotes), ...new Set(rejectedNumbers)].sort(),
    listNumbers([...model.creditNotes.values()]).sort(),
  );
}

function assertToursRecorded(model, { tours }) {
  for (const tour of tours.filter(({ id }) => model.tourStates.has(id))) {
    assert.equal(tour.state, model.tourStates.get(tour.id));
    for (const visit of tour.visits.filter(({ id }) => model.skippedVisitIds.has(id))) {
      assert(
        ['skipped', 'visited'].includes(visit.outcome),
        `Skip was lost: outcome=${visit.outcome}`,
      );
    }
  }
}

function assertNumbersUnique(model) {
  const numbers = [model.invoices, model.payments, model.creditNotes, model.settlements]
    .flatMap((records) => [...records.values()])
    .map(({ number }) => number);
  assert.equal(new Set(numbers).size, numbers.length, 'A document number was used twice');
}

/** Amounts come from the model; the server supplies only the outcomes, which are checked above. */
function listExpectedEntries(model, { invoices, payments, creditNotes }) {
  const invoiceEntries = invoices.map(({ id, status, syncState }) => {
    const record = model.invoices.get(id);
    const sales = status === 'issued' && syncState === 'synced' ? record.amount : 0;
    const isReturned = creditNotes.some(({ invoiceId }) => invoiceId === id);
    const isRefunded = payments.some(({ invoiceId, amount }) => invoiceId === id && amount < 0);
    return {
      ...record,
      sales,
      returns: isReturned ? sales : 0,
      collected: record.terms === 'cash' && !isRefunded ? record.amount : 0,
    };
  });
  const paymentEntries = [...model.payments.values()].map((record) => ({
    ...record,
    sales: 0,
    returns: 0,
    collected: record.isReversed ? 0 : record.amount,
  }));
  return [...invoiceEntries, ...paymentEntries];
}

function assertBalancesExact(entries, { customers }) {
  for (const { id, balance } of customers) {
    assert.equal(
      balance,
      sumBy(
        entries.filter(({ customerId }) => customerId === id),
        ({ sales, returns, collected }) => sales - returns - collected,
      ),
      'Wrong server balance',
    );
  }
}

async function assertReportsExact({ vans, supervisorClient }, entries) {
  const today = toBusinessDate(Date.now());
  const range = {
    startDate: addDaysToDate(today, Math.min(...CLOCK_OFFSET_DAYS) - 1),
    endDate: addDaysToDate(today, Math.max(...CLOCK_OFFSET_DAYS) + 1),
  };
  for (const { delegate } of vans) {
    const { totals } = await supervisorClient.callFunction('getReport', {
      ...range,
      delegateId: delegate.id,
    });
    const ownEntries = entries.filter(({ delegateId }) => delegateId === delegate.id);
    for (const name of ['sales', 'returns', 'collected'])
      assert.equal(
        totals[name],
        sumBy(ownEntries, (entry) => entry[name]),
        `Wrong report total: name=${name}`,
      );
  }
}

function assertHandheldsAgree({ vans }, { customers, invoices, vans: serverVans }) {
  for (const { handheld, delegate } of vans) {
    assert.equal(handheld.pendingCount, 0, `Queue is not empty: delegate=${delegate.name}`);
    const describeVan = (van) => pick(van, ['stock', 'unsettledAmounts']);
    assert.deepEqual(
      describeVan(handheld.delegateWorkspace.delegate.projection.getState().van),
      describeVan(serverVans.find(({ id }) => id === delegate.id)),
    );
    for (const { id, balance } of customers.filter(({ deleted }) => !deleted)) {
      assert.equal(
        getCustomerBalance(handheld.delegateWorkspace, id),
        balance,
        'Handheld balance differs from the server',
      );
    }
    for (const { id, status, syncState } of invoices.filter(
      ({ delegateId }) => delegateId === delegate.id,
    )) {
      const shownInvoice = handheld.getInvoice(id);
      assert.deepEqual([shownInvoice.status, shownInvoice.syncState], [status, syncState]);
    }
  }
}

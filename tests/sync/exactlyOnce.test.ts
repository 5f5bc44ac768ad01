import { randomUUID } from 'node:crypto';

import { REQUEST_TIMEOUT_MS } from '@/lib/backend/createBackend';
import { getCustomerBalance } from '@/services/sales/customerDocuments';
import { setDraftQuantity } from '@/services/sales/drafts';
import { issueInvoice } from '@/services/sales/issueInvoice';
import {
  addDelegate,
  createHandheldFixture,
  signInClient,
  STANDARD_TOTAL,
} from '@/tests/support/company';
import { dropNextResponse } from '@/tests/support/scenarios';
import { getServerBalance, listServerDocuments } from '@/tests/support/server';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('case 1: posts once when "Sync now" overlaps the automatic sync', async () => {
  const { handheld, standardSale, customer, companyId } = await createHandheldFixture();
  await handheld.issueInvoice(standardSale);
  let manualSync;
  handheld.interceptRequest = (request) => {
    manualSync ??= handheld.runSync();
    return request.send();
  };

  await handheld.runSync();
  await manualSync;

  expect(await listServerDocuments('invoices', companyId)).toHaveLength(1);
  expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
  expect(handheld.pendingCount).toBe(0);
});

it('case 2: uses one number when a draft is issued twice', async () => {
  const { handheld, standardSale, customer, product } = await createHandheldFixture();
  const workspace = handheld.delegateWorkspace;
  const draftId = randomUUID();
  await setDraftQuantity(
    workspace,
    { draftId, customerId: customer.id, tourId: null, visitId: null },
    product,
    4,
  );

  await Promise.all([
    issueInvoice(workspace, draftId, 'credit'),
    issueInvoice(workspace, draftId, 'credit'),
  ]);

  expect((await handheld.issueInvoice(standardSale)).number).toMatch(/-0002$/);
});

it('records one payment when its form is submitted twice', async () => {
  const { handheld, customer } = await createHandheldFixture();
  const request = { paymentId: randomUUID(), customerId: customer.id, amount: 5000 };

  await Promise.all([handheld.recordPayment(request), handheld.recordPayment(request)]);

  expect(handheld.pendingCount).toBe(1);
});

it('case 4: shows a settled balance before and after the sync', async () => {
  const { handheld, standardSale, customer } = await createHandheldFixture();
  await handheld.issueInvoice(standardSale);
  await handheld.recordPayment({ customerId: customer.id, amount: STANDARD_TOTAL });
  const balanceBeforeSync = getCustomerBalance(handheld.delegateWorkspace, customer.id);

  await handheld.runSync();

  expect([
    balanceBeforeSync,
    getCustomerBalance(handheld.delegateWorkspace, customer.id),
    await getServerBalance(customer.id),
  ]).toEqual([0, 0, 0]);
});

it.each(['uploadOperations', 'callFunction'])(
  'posts once when the response of %s is lost',
  async (methodName) => {
    const { handheld, standardSale, customer } = await createHandheldFixture();
    await handheld.issueInvoice(standardSale);
    dropNextResponse(handheld, methodName);
    await expect(handheld.runSync()).rejects.toMatchObject({ code: 'unreachable' });

    await handheld.restartApp();
    await handheld.runSync();

    expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
  },
);

it('posts once when every request arrives twice at the same time', async () => {
  const { handheld, standardSale, customer } = await createHandheldFixture();
  await handheld.issueInvoice(standardSale);
  handheld.interceptRequest = async (request) =>
    (await Promise.all([request.send(), request.send()]))[0];

  await handheld.runSync();

  expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
});

it('counts a sale once while it is both pulled and still queued', async () => {
  const { handheld, standardSale, customer } = await createHandheldFixture();
  await handheld.issueInvoice(standardSale);
  jest.spyOn(handheld.delegateWorkspace.delegate.queue, 'removePostedEntries').mockResolvedValue();
  await handheld.runSync();

  await handheld.restartApp();

  expect(handheld.pendingCount).toBe(1);
  expect(getCustomerBalance(handheld.delegateWorkspace, customer.id)).toBe(STANDARD_TOTAL);
});

it('keeps a sale pending that is issued during a sync', async () => {
  const { handheld, standardSale } = await createHandheldFixture();
  handheld.interceptRequest = async (request) => {
    if (request.methodName === 'callFunction') await handheld.issueInvoice(standardSale);
    return request.send();
  };

  await handheld.runSync();

  expect(handheld.pendingCount).toBe(1);
});

it('adds the sales of two handhelds to one customer', async () => {
  const fixture = await createHandheldFixture();
  const { delegate, device } = await addDelegate(fixture);
  const handhelds = [fixture.handheld, await signInClient(delegate, device.deviceId)];
  await Promise.all(handhelds.map((handheld) => handheld.issueInvoice(fixture.standardSale)));

  await Promise.all(handhelds.map((handheld) => handheld.runSync()));

  expect(await getServerBalance(fixture.customer.id)).toBe(2 * STANDARD_TOTAL);
});

it('keeps a sale pending when its upload times out', async () => {
  const { handheld, standardSale } = await createHandheldFixture();
  await handheld.issueInvoice(standardSale);
  jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();

  const syncResult = handheld.workspace.sync.runSync();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await syncResult).toBe('unreachable');
  expect(handheld.pendingCount).toBe(1);
});

import { DAY_MS, toBusinessDate } from '@/domain/dates';
import { calculateMoneyDifferences } from '@/domain/settlements';
import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { createCompanyFixture, signInClient, STANDARD_TOTAL } from '@/tests/support/company';
import { postModifiedOperation } from '@/tests/support/scenarios';
import { getServerBalance, getServerDocument, listServerDocuments } from '@/tests/support/server';
import { buildStockCount, createLoadedVanFixture } from '@/tests/support/vanFixtures';

function countCartons({ handheld, product }, countedQty) {
  return handheld.submitSettlement({
    stockCounts: [buildStockCount(product, countedQty)],
  });
}

async function syncSettlement({ handheld }, { id }) {
  await handheld.runSync();
  return getServerDocument('settlements', id);
}

function approveSettlement({ office }, { id }) {
  return office.callFunction('approveSettlement', { id, note: 'Counted together' });
}

async function createPaymentFixture() {
  const fixture = await createLoadedVanFixture();
  const payment = await fixture.handheld.recordPayment({
    customerId: fixture.customer.id,
    amount: 5000,
  });
  await fixture.handheld.runSync();
  const reversalRequest = {
    paymentId: payment.id,
    reason: 'Typing error',
    businessDate: toBusinessDate(Date.now()),
  };
  const reversePayment = (fields = {}) =>
    fixture.office.callFunction('reversePayment', { ...reversalRequest, ...fields });
  return { ...fixture, payment, reversalRequest, reversePayment };
}

describe('money', () => {
  it('subtracts expenses from the expected cash', async () => {
    const fixture = await createPaymentFixture();

    const settlement = await fixture.handheld.submitSettlement({
      countedCash: 3800,
      expenses: [{ description: 'Fuel', amount: 1000 }],
    });

    expect(calculateMoneyDifferences(await syncSettlement(fixture, settlement)).cash).toBe(-200);
  });

  it('puts a later payment into the next settlement', async () => {
    const fixture = await createPaymentFixture();
    await fixture.handheld.submitSettlement();
    await fixture.handheld.recordPayment({
      customerId: fixture.customer.id,
      amount: 700,
      method: 'cheque',
    });

    const nextSettlement = await fixture.handheld.submitSettlement();

    expect((await syncSettlement(fixture, nextSettlement)).expectedAmounts).toEqual({
      cash: 0,
      cheque: 700,
      transfer: 0,
    });
  });

  it('puts a refund after a settlement into the next one', async () => {
    const { handheld, standardSale, getServerVan } = await createLoadedVanFixture();
    const invoice = await handheld.issueInvoice({ ...standardSale, terms: 'cash' });
    await handheld.submitSettlement();

    await voidInvoice(handheld.delegateWorkspace, {
      invoiceId: invoice.id,
      reason: 'Mistake',
      isMoneyReturned: true,
    });
    await handheld.runSync();

    expect((await getServerVan()).unsettledAmounts.cash).toBe(-STANDARD_TOTAL);
  });

  it('ignores the expected cash that a modified client reports', async () => {
    const { handheld } = await createPaymentFixture();
    const { id } = await handheld.submitSettlement();

    await postModifiedOperation(
      handheld,
      ({ payload }) => (payload.settlement.expectedAmounts.cash = 0),
    );

    expect((await getServerDocument('settlements', id)).expectedAmounts.cash).toBe(5000);
  });
});

describe('goods', () => {
  it('keeps a later sale when a shortage is approved', async () => {
    const fixture = await createLoadedVanFixture();
    const settlement = await countCartons(fixture, 9);
    await fixture.handheld.issueInvoice(fixture.standardSale);
    await fixture.handheld.runSync();

    await approveSettlement(fixture, settlement);

    expect(await fixture.getServerQty()).toBe(5);
  });

  it('expects a load that the handheld had not pulled before the count', async () => {
    const fixture = await createLoadedVanFixture();
    await fixture.transferStock(5);

    const settlement = await countCartons(fixture, 15);

    expect((await syncSettlement(fixture, settlement)).stockCounts).toMatchObject([
      { expectedQty: 15 },
    ]);
  });

  it('does not expect a load that was made between the count and its sync', async () => {
    const fixture = await createLoadedVanFixture();
    const settlement = await countCartons(fixture, 10);

    await fixture.transferStock(5);

    expect((await syncSettlement(fixture, settlement)).stockCounts).toMatchObject([
      { expectedQty: 10 },
    ]);
  });

  it('expects a pulled load when the device clock is behind', async () => {
    const fixture = await createLoadedVanFixture();
    fixture.handheld.fixedTime = Date.now() - DAY_MS;

    const settlement = await countCartons(fixture, 10);

    expect((await syncSettlement(fixture, settlement)).stockCounts).toMatchObject([
      { expectedQty: 10 },
    ]);
  });

  it('adjusts once for a shortage that two unapproved settlements both count', async () => {
    const fixture = await createLoadedVanFixture();
    const settlements = [await countCartons(fixture, 9), await countCartons(fixture, 9)];
    await fixture.handheld.runSync();

    for (const settlement of settlements) await approveSettlement(fixture, settlement);

    expect(await fixture.getServerQty()).toBe(9);
  });

  it('adjusts once when the approval is repeated', async () => {
    const fixture = await createLoadedVanFixture();
    const settlement = await syncSettlement(fixture, await countCartons(fixture, 9));

    await approveSettlement(fixture, settlement);
    await approveSettlement(fixture, settlement);

    expect(await fixture.getServerQty()).toBe(9);
  });
});

it("refuses an approval by another company's supervisor", async () => {
  const fixture = await createLoadedVanFixture();
  const settlement = await syncSettlement(fixture, await countCartons(fixture, 9));
  const office = await signInClient((await createCompanyFixture()).supervisor);

  await expect(approveSettlement({ office }, settlement)).rejects.toMatchObject({
    code: 'notFound',
  });
});

describe('reversePayment', () => {
  it('restores the balance once when it is repeated', async () => {
    const { reversePayment, customer } = await createPaymentFixture();

    await reversePayment();
    await reversePayment();

    expect(await getServerBalance(customer.id)).toBe(0);
  });

  it('keeps the original, and adds a record with who and why', async () => {
    const { reversePayment, companyId, supervisor } = await createPaymentFixture();

    await reversePayment();

    expect(await listServerDocuments('payments', companyId)).toMatchObject([
      { amount: 5000, isReversed: true },
      { amount: -5000, resolution: { userId: supervisor.id, note: 'Typing error' } },
    ]);
  });

  it('lowers the expected cash before the payment is settled', async () => {
    const { reversePayment, getServerVan } = await createPaymentFixture();

    await reversePayment();

    expect((await getServerVan()).unsettledAmounts.cash).toBe(0);
  });

  it('does not affect the next settlement after the payment is settled', async () => {
    const fixture = await createPaymentFixture();
    await syncSettlement(fixture, await fixture.handheld.submitSettlement());

    await fixture.reversePayment();

    expect((await fixture.getServerVan()).unsettledAmounts.cash).toBe(0);
  });

  it('requires a reason', async () => {
    const { reversePayment } = await createPaymentFixture();

    await expect(reversePayment({ reason: ' ' })).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it("is refused for another company's supervisor", async () => {
    const { reversalRequest } = await createPaymentFixture();
    const otherClient = await signInClient((await createCompanyFixture()).supervisor);

    await expect(otherClient.callFunction('reversePayment', reversalRequest)).rejects.toMatchObject(
      { code: 'notFound' },
    );
  });
});

import { randomUUID } from 'node:crypto';

import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { createCompanyFixture, createHandheldFixture } from '@/tests/support/company';
import { createRejectedInvoice } from '@/tests/support/scenarios';
import { listServerDocuments, updateServerDocument } from '@/tests/support/server';
import { createLoadedVanFixture } from '@/tests/support/vanFixtures';

it.each([
  ['a sale', 6, async () => {}],
  [
    'a void',
    10,
    (handheld, invoiceId) =>
      voidInvoice(handheld.delegateWorkspace, {
        invoiceId,
        reason: 'Mistake',
        isMoneyReturned: false,
      }),
  ],
  [
    'a sellable return',
    7,
    (handheld, invoiceId) =>
      handheld.returnGoods(invoiceId, [{ lineIndex: 0, qty: 1, condition: 'sellable' }]),
  ],
  [
    'a damaged return',
    6,
    (handheld, invoiceId) =>
      handheld.returnGoods(invoiceId, [{ lineIndex: 0, qty: 1, condition: 'damaged' }]),
  ],
])(
  'shows the same stock offline and on the server after %s',
  async (_event, expectedQty, changeInvoice) => {
    const { handheld, standardSale, product, getHandheldVan, getServerQty } =
      await createLoadedVanFixture();
    await changeInvoice(handheld, (await handheld.issueInvoice(standardSale)).id);
    const offlineQty = getHandheldVan().stock[product.id];

    await handheld.runSync();

    expect([offlineQty, await getServerQty()]).toEqual([expectedQty, expectedQty]);
  },
);

it('subtracts a sale once while it is both pulled and still queued', async () => {
  const { handheld, standardSale, product, getHandheldVan } = await createLoadedVanFixture();
  await handheld.issueInvoice(standardSale);
  jest.spyOn(handheld.delegateWorkspace.delegate.queue, 'removePostedEntries').mockResolvedValue();

  await handheld.runSync();

  expect(getHandheldVan().stock[product.id]).toBe(6);
});

it('posts a sale above the recorded stock', async () => {
  const { handheld, customer, product, getServerQty } = await createLoadedVanFixture();
  await handheld.issueInvoice({
    customerId: customer.id,
    lines: [{ productId: product.id, qty: 12.5 }],
  });

  await handheld.runSync();

  expect(await getServerQty()).toBe(-2.5);
});

it.each(['accepted', 'dismissed'])(
  'moves the stock of a rejected invoice once when it is %s',
  async (decision) => {
    const fixture = await createLoadedVanFixture();
    const { rejectionId } = await createRejectedInvoice(fixture);

    await fixture.office.callFunction('resolveRejection', {
      rejectionId,
      decision,
      note: 'Checked',
    });

    expect(await fixture.getServerQty()).toBe(6);
  },
);

it('records no movement while the setting is off', async () => {
  const { handheld, standardSale, companyId } = await createHandheldFixture();
  await handheld.issueInvoice(standardSale);

  await handheld.runSync();

  expect(await listServerDocuments('stockMovements', companyId)).toEqual([]);
});

describe('transferStock', () => {
  it('subtracts an unload', async () => {
    const { transferStock, getServerQty } = await createLoadedVanFixture();

    await transferStock(0.3, { kind: 'unload' });

    expect(await getServerQty()).toBe(9.7);
  });

  it('applies a repeated request once', async () => {
    const { transferStock, getServerQty } = await createLoadedVanFixture();
    const id = randomUUID();

    await transferStock(5, { id });
    await transferStock(5, { id });

    expect(await getServerQty()).toBe(15);
  });

  it('refuses a repeated request whose lines have changed', async () => {
    const { transferStock } = await createLoadedVanFixture();
    const id = randomUUID();
    await transferStock(5, { id });

    await expect(transferStock(6, { id })).rejects.toMatchObject({ code: 'transferAlreadySaved' });
  });

  it('refuses a negative quantity', async () => {
    const { transferStock } = await createLoadedVanFixture();

    await expect(transferStock(-1)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('is refused while the setting is off', async () => {
    const { transferStock, companyId } = await createLoadedVanFixture();
    await updateServerDocument('companies', companyId, { tracksVanStock: false });

    await expect(transferStock(1)).rejects.toMatchObject({ code: 'vanStockDisabled' });
  });

  it.each([
    ['delegate', ({ delegate }) => ({ delegateId: delegate.id })],
    ['product', ({ product }) => ({ lines: [{ productId: product.id, qty: 1 }] })],
  ])("refuses another company's %s", async (_name, getFields) => {
    const { transferStock } = await createLoadedVanFixture();

    await expect(transferStock(1, getFields(await createCompanyFixture()))).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

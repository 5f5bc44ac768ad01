import { range } from 'es-toolkit';

import { buildProduct } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { getCustomerBalance } from '@/services/sales/customerDocuments';
import { createHandheldFixture, signInClient, STANDARD_TOTAL } from '@/tests/support/company';
import { dropNextResponse } from '@/tests/support/scenarios';
import { getServerBalance, listServerDocuments } from '@/tests/support/server';

function corruptValue({ storage }, keyPart) {
  const key = [...storage.values.keys()].find((storedKey) => storedKey.includes(keyPart));
  storage.values.set(key, storage.values.get(key).slice(0, 40));
}

function failWrites({ storage }, keyPart) {
  const setItem = storage.setItem.bind(storage);
  return jest
    .spyOn(storage, 'setItem')
    .mockImplementation((key, value) =>
      key.includes(keyPart) ? Promise.reject(new Error('SQLITE_FULL')) : setItem(key, value),
    );
}

describe('a restart', () => {
  it('case 6: keeps a pending invoice, which then syncs once with the same number', async () => {
    const { handheld, standardSale, companyId } = await createHandheldFixture();
    const { number } = await handheld.issueInvoice(standardSale);

    await handheld.restartApp();
    await handheld.runSync();

    expect(await listServerDocuments('invoices', companyId)).toMatchObject([{ number }]);
  });

  it('continues the numbers when the checkpoint was not saved', async () => {
    const { handheld, standardSale } = await createHandheldFixture();
    const writeSpy = failWrites(handheld, 'checkpoint');
    await handheld.issueInvoice(standardSale);
    writeSpy.mockRestore();

    await handheld.restartApp();

    expect((await handheld.issueInvoice(standardSale)).number).toMatch(/-0002$/);
  });

  it('does not restore the draft of an issued invoice', async () => {
    const { handheld, standardSale } = await createHandheldFixture();
    jest.spyOn(handheld.storage, 'multiRemove').mockRejectedValueOnce(new Error('Killed'));
    await handheld.issueInvoice(standardSale);

    await handheld.restartApp();

    expect(handheld.delegateWorkspace.delegate.drafts.store.getState().draftsById).toEqual({});
  });

  it('loads the previous replica when a save was interrupted', async () => {
    const { handheld, standardSale, customer } = await createHandheldFixture();
    const invoice = await handheld.issueInvoice(standardSale);
    failWrites(handheld, 'manifest');
    await expect(handheld.runSync()).rejects.toMatchObject({ code: 'storageFailed' });

    await handheld.restartApp();

    expect(handheld.getInvoice(invoice.id).syncState).toBe('pending');
    expect(getCustomerBalance(handheld.delegateWorkspace, customer.id)).toBe(STANDARD_TOTAL);
  });

  it('case 17: opens with 1,000 ten-line invoices and syncs the 2 pending ones', async () => {
    const { handheld, customer, companyId } = await createHandheldFixture();
    const products = range(10).map(() => buildProduct({ companyId }));
    await insertDocuments({ products });
    await handheld.runSync();
    const sale = {
      customerId: customer.id,
      lines: products.map(({ id }) => ({ productId: id, qty: 4 })),
    };
    for (const index of range(1_000)) {
      if (index === 998) await handheld.runSync();
      await handheld.issueInvoice(sale);
    }

    await handheld.restartApp();
    const loadedInvoiceCount =
      handheld.delegateWorkspace.delegate.projection.getState().invoices.size;
    await handheld.runSync();

    expect(loadedInvoiceCount).toBe(1_000);
    expect(await getServerBalance(customer.id)).toBe(10_000 * STANDARD_TOTAL);
  }, 300_000);
});

describe('a reinstall', () => {
  it('case 7: does not repeat a number', async () => {
    const { handheld, standardSale, delegate, device } = await createHandheldFixture();
    const invoices = [
      await handheld.issueInvoice(standardSale),
      await handheld.issueInvoice(standardSale),
    ];
    await handheld.runSync();

    const reinstalledHandheld = await signInClient(delegate, device.deviceId);
    invoices.push(await reinstalledHandheld.issueInvoice(standardSale));

    expect(invoices.map(({ number }) => number.split('-')[2])).toEqual(['0001', '0002', '10001']);
  });

  it('posts what the previous installation had uploaded', async () => {
    const { handheld, standardSale, delegate, device, customer } = await createHandheldFixture();
    await handheld.issueInvoice(standardSale);
    dropNextResponse(handheld, 'uploadOperations');
    await handheld.workspace.sync.runSync();

    await signInClient(delegate, device.deviceId);

    expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
  });

  it('posts each sale once when storage is restored to an earlier state', async () => {
    const { handheld, standardSale, delegate, customer } = await createHandheldFixture();
    await handheld.issueInvoice(standardSale);
    const backup = new Map(handheld.storage.values);
    await handheld.issueInvoice(standardSale);
    await handheld.issueInvoice(standardSale);
    await handheld.runSync();
    handheld.storage.values.clear();
    backup.forEach((value, key) => handheld.storage.values.set(key, value));
    await handheld.restartApp();
    await handheld.issueInvoice(standardSale);

    await expect(handheld.runSync()).rejects.toMatchObject({ code: 'sessionExpired' });
    await handheld.signIn(delegate.email);
    await handheld.runSync();

    expect(await getServerBalance(customer.id)).toBe(4 * STANDARD_TOTAL);
  });
});

describe('a full disk', () => {
  it('refuses the sale and keeps its draft', async () => {
    const { handheld, standardSale } = await createHandheldFixture();
    failWrites(handheld, 'queue/');

    await expect(handheld.issueInvoice(standardSale)).rejects.toMatchObject({
      code: 'storageFailed',
    });

    expect(handheld.pendingCount).toBe(0);
    expect(
      Object.values(handheld.delegateWorkspace.delegate.drafts.store.getState().draftsById),
    ).toHaveLength(1);
  });

  it('does not use up an invoice number', async () => {
    const { handheld, standardSale } = await createHandheldFixture();
    const writeSpy = failWrites(handheld, 'queue/');
    await handheld.issueInvoice(standardSale).catch(() => {});
    writeSpy.mockRestore();

    expect((await handheld.issueInvoice(standardSale)).number).toMatch(/-0001$/);
  });
});

describe('unreadable data', () => {
  it.each(['shards/customers', 'manifest'])(
    'pulls the replica again when %s is corrupt',
    async (keyPart) => {
      const { handheld } = await createHandheldFixture();
      corruptValue(handheld, keyPart);

      await handheld.restartApp();
      await handheld.runSync();

      expect(handheld.workspace.replica.store.getState().customers.size).toBe(3);
    },
  );

  async function syncCorruptQueue() {
    const fixture = await createHandheldFixture();
    await fixture.handheld.issueInvoice(fixture.standardSale);
    await fixture.handheld.issueInvoice(fixture.standardSale);
    corruptValue(fixture.handheld, 'queue/');
    await fixture.handheld.restartApp();
    await fixture.handheld.runSync();
    return fixture;
  }

  it('posts the operations after a corrupt queue entry', async () => {
    const { customer } = await syncCorruptQueue();

    expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
  });

  it('reports a corrupt queue entry as a rejection', async () => {
    const { handheld } = await syncCorruptQueue();

    expect([...handheld.workspace.replica.store.getState().rejections.values()]).toMatchObject([
      { kind: 'unreadable', status: 'open' },
    ]);
  });

  it('keeps the text of a corrupt queue entry on the server', async () => {
    const { companyId } = await syncCorruptQueue();

    const operations = await listServerDocuments('operations', companyId);

    expect(operations.find(({ sequence }) => sequence === 1).content).toHaveLength(40);
  });

  it('posts the uploaded copy of an entry that was corrupted later', async () => {
    const { handheld, standardSale, customer } = await createHandheldFixture();
    await handheld.issueInvoice(standardSale);
    dropNextResponse(handheld, 'uploadOperations');
    await handheld.workspace.sync.runSync();
    corruptValue(handheld, 'queue/');

    await handheld.restartApp();
    await handheld.runSync();

    expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
  });

  it('posts the queue after a new sign-in when the checkpoint is corrupt', async () => {
    const { handheld, standardSale, customer, delegate } = await createHandheldFixture();
    await handheld.issueInvoice(standardSale);
    corruptValue(handheld, 'checkpoint');

    await handheld.restartApp();
    await handheld.signIn(delegate.email);
    await handheld.runSync();

    expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
  });
});

import { range } from 'es-toolkit';

import { buildProduct } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { LIMITS } from '@/domain/limits';
import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { createCompanyFixture, createHandheldFixture, signInClient } from '@/tests/support/company';
import { getServerBalance, getServerDocument } from '@/tests/support/server';

/** Takes three bytes in UTF-8, the most that one UTF-16 code unit can. */
const WIDE_CHARACTER = '語';
const UNTAXED = { company: { taxRate: 0 }, posClass: { discountPct: 0 } };

async function createWideSale(lineCount) {
  const fixture = await createHandheldFixture();
  const fields = {
    companyId: fixture.companyId,
    name: WIDE_CHARACTER.repeat(LIMITS.nameLength),
    unit: WIDE_CHARACTER.repeat(LIMITS.unitLength),
  };
  const products = range(lineCount).map(() => buildProduct(fields));
  await insertDocuments({ products, uniqueKeys: [] });
  await fixture.handheld.runSync();
  return {
    ...fixture,
    sale: {
      customerId: fixture.customer.id,
      lines: products.map(({ id }) => ({ productId: id, qty: 123.456 })),
    },
  };
}

function sellProduct({ handheld, customer, product }, qty) {
  return handheld.issueInvoice({
    customerId: customer.id,
    lines: [{ productId: product.id, qty }],
  });
}

describe('lines per invoice', () => {
  it('posts the most lines, with the longest names', async () => {
    const { handheld, sale } = await createWideSale(LIMITS.invoiceLineCount);
    const invoice = await handheld.issueInvoice(sale);

    await handheld.runSync();

    expect(handheld.getInvoice(invoice.id).syncState).toBe('synced');
  });

  it('refuses one more', async () => {
    const { handheld, sale } = await createWideSale(LIMITS.invoiceLineCount + 1);

    await expect(handheld.issueInvoice(sale)).rejects.toMatchObject({
      code: 'tooManyInvoiceLines',
    });
  });
});

describe('quantity', () => {
  it('posts the largest', async () => {
    const fixture = await createHandheldFixture({ ...UNTAXED, product: { unitPrice: 1000 } });
    await sellProduct(fixture, LIMITS.quantity);

    await fixture.handheld.runSync();

    expect(await getServerBalance(fixture.customer.id)).toBe(999_999_999);
  });

  it('refuses the next one', async () => {
    await expect(sellProduct(await createHandheldFixture(), 1_000_000)).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});

describe('document total', () => {
  it('posts the largest', async () => {
    const fixture = await createHandheldFixture({
      ...UNTAXED,
      product: { unitPrice: LIMITS.amount },
    });
    await sellProduct(fixture, 1);

    await fixture.handheld.runSync();

    expect(await getServerBalance(fixture.customer.id)).toBe(LIMITS.amount);
  });

  it('refuses one cent more', async () => {
    const fixture = await createHandheldFixture({
      ...UNTAXED,
      product: { unitPrice: (LIMITS.amount + 1) / 2 },
    });

    await expect(sellProduct(fixture, 2)).rejects.toMatchObject({ code: 'amountTooLarge' });
  });
});

describe('reason', () => {
  async function voidWithReason(length) {
    const { handheld, standardSale } = await createHandheldFixture();
    const { id } = await handheld.issueInvoice(standardSale);
    await voidInvoice(handheld.delegateWorkspace, {
      invoiceId: id,
      reason: 'x'.repeat(length),
      isMoneyReturned: false,
    });
    await handheld.runSync();
    return getServerDocument('invoices', id);
  }

  it('posts the longest', async () => {
    expect((await voidWithReason(LIMITS.textLength)).status).toBe('void');
  });

  it('refuses one character more', async () => {
    await expect(voidWithReason(LIMITS.textLength + 1)).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});

describe.each([
  ['name', 'x'.repeat(LIMITS.nameLength), 'x'.repeat(LIMITS.nameLength + 1)],
  ['address', 'x'.repeat(LIMITS.textLength), 'x'.repeat(LIMITS.textLength + 1)],
  ['creditLimit', LIMITS.amount, LIMITS.amount + 1],
])("a customer's %s", (field, largestValue, excessiveValue) => {
  async function saveValue(value) {
    const { admin, customer } = await createCompanyFixture();
    await (await signInClient(admin)).callFunction('saveCustomer', { ...customer, [field]: value });
    return getServerDocument('customers', customer.id);
  }

  it('is saved at the limit', async () => {
    expect(await saveValue(largestValue)).toMatchObject({ [field]: largestValue });
  });

  it('is refused past the limit', async () => {
    await expect(saveValue(excessiveValue)).rejects.toMatchObject({ code: 'invalidInput', field });
  });
});

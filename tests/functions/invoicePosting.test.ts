import { DAY_MS } from '@/domain/dates';
import {
  createCompanyFixture,
  createHandheldFixture,
  STANDARD_TOTAL,
} from '@/tests/support/company';
import { createRejectedInvoice, postModifiedSale } from '@/tests/support/scenarios';
import {
  getServerBalance,
  getServerDocument,
  listServerDocuments,
  updateServerDocument,
} from '@/tests/support/server';

function buildPreviousValues(value, ageDays) {
  return [{ value, replacedAt: Date.now() - ageDays * DAY_MS }];
}

it('posts a cash sale with its payment', async () => {
  const { handheld, standardSale, customer, companyId } = await createHandheldFixture();
  const invoice = await handheld.issueInvoice({ ...standardSale, terms: 'cash' });

  await handheld.runSync();

  expect(await listServerDocuments('payments', companyId)).toMatchObject([
    { invoiceId: invoice.id, amount: STANDARD_TOTAL },
  ]);
  expect(await getServerBalance(customer.id)).toBe(0);
});

it('case 8: posts a tax of 13.97 on 140.00 at 9.975 %', async () => {
  const { handheld, customer, product } = await createHandheldFixture({
    company: { taxRate: 9.975 },
    product: { unitPrice: 14000 },
    posClass: { discountPct: 0 },
  });
  const invoice = await handheld.issueInvoice({
    customerId: customer.id,
    lines: [{ productId: product.id, qty: 1 }],
  });

  await handheld.runSync();

  expect(await getServerDocument('invoices', invoice.id)).toMatchObject({
    tax: 1397,
    total: 15397,
    syncState: 'synced',
  });
});

it('restores a deleted customer as archived', async () => {
  const { handheld, standardSale, customer } = await createHandheldFixture();
  await handheld.issueInvoice(standardSale);
  await updateServerDocument('customers', customer.id, { deleted: true, archived: true });

  await handheld.runSync();

  expect(await getServerDocument('customers', customer.id)).toMatchObject({
    deleted: false,
    archived: true,
    balance: STANDARD_TOTAL,
  });
});

describe('a credit policy that blocks', () => {
  const options = { company: { creditPolicy: 'block' }, customer: { creditLimit: 0 } } as const;

  it('refuses a sale on credit', async () => {
    const { handheld, standardSale } = await createHandheldFixture(options);

    await expect(handheld.issueInvoice(standardSale)).rejects.toMatchObject({
      code: 'creditBlocked',
    });
  });

  it('allows a cash sale', async () => {
    const { handheld, standardSale } = await createHandheldFixture(options);

    expect(await handheld.issueInvoice({ ...standardSale, terms: 'cash' })).toMatchObject({
      status: 'issued',
    });
  });
});

describe.each([
  [
    'price (case 3)',
    'priceMismatch',
    ({ product }, ageDays) =>
      updateServerDocument('products', product.id, {
        unitPrice: 3000,
        previousValues: buildPreviousValues(2500, ageDays),
      }),
  ],
  [
    'discount',
    'discountMismatch',
    ({ posClass }, ageDays) =>
      updateServerDocument('posClasses', posClass.id, {
        discountPct: 5,
        previousValues: buildPreviousValues(10, ageDays),
      }),
  ],
  [
    'tax rate',
    'taxRateMismatch',
    ({ companyId }, ageDays) =>
      updateServerDocument('companies', companyId, {
        taxRate: 20,
        previousValues: buildPreviousValues(15, ageDays),
      }),
  ],
  [
    'POS class',
    'posClassMismatch',
    ({ customer }, ageDays) =>
      updateServerDocument('customers', customer.id, {
        posClassId: 'other',
        previousValues: buildPreviousValues(customer.posClassId, ageDays),
      }),
  ],
])('a %s that changed while the handheld was offline', (_name, rejectionCode, changeValue) => {
  async function syncAfterChange(ageDays) {
    const fixture = await createHandheldFixture();
    const invoice = await fixture.handheld.issueInvoice(fixture.standardSale);
    await changeValue(fixture, ageDays);
    await fixture.handheld.runSync();
    return fixture.handheld.getInvoice(invoice.id);
  }

  it('posts at the copied value within 30 days', async () => {
    expect(await syncAfterChange(0)).toMatchObject({
      syncState: 'synced',
      total: STANDARD_TOTAL,
      lines: [{ unitPrice: 2500 }],
    });
  });

  it('is rejected after 30 days', async () => {
    expect(await syncAfterChange(31)).toMatchObject({
      syncState: 'error',
      rejectionReason: { code: rejectionCode },
    });
  });
});

describe('an inactive product', () => {
  it('case 5: rejects only the invoice that uses it', async () => {
    const { handheld, standardSale, otherProduct, customer } = await createHandheldFixture();
    const invoices = [
      await handheld.issueInvoice(standardSale),
      await handheld.issueInvoice({
        ...standardSale,
        lines: [{ productId: otherProduct.id, qty: 4 }],
      }),
      await handheld.issueInvoice(standardSale),
    ];
    await updateServerDocument('products', otherProduct.id, { active: false });

    await handheld.runSync();

    expect(invoices.map(({ id }) => handheld.getInvoice(id))).toMatchObject([
      { syncState: 'synced' },
      {
        syncState: 'error',
        rejectionReason: { code: 'productInactive', productName: 'Mango nectar' },
      },
      { syncState: 'synced' },
    ]);
    expect(await getServerBalance(customer.id)).toBe(20700);
  });

  it('does not prevent the payment of a rejected cash sale', async () => {
    const fixture = await createHandheldFixture();

    await createRejectedInvoice(fixture, { terms: 'cash' });

    expect(await getServerBalance(fixture.customer.id)).toBe(-STANDARD_TOTAL);
  });
});

describe('the business date', () => {
  afterEach(() => globalThis.setTimeZone('UTC'));

  it("case 11: is the handheld's local date of issue", async () => {
    globalThis.setTimeZone('Asia/Riyadh');
    const { handheld, standardSale, companyId } = await createHandheldFixture();
    handheld.fixedTime = Date.parse('2027-02-01T01:30:00+03:00');
    const invoice = await handheld.issueInvoice(standardSale);

    handheld.fixedTime += DAY_MS;
    await handheld.runSync();

    expect(invoice.number).toBe('VAN01-20270201-0001');
    expect(await listServerDocuments('dailySummaries', companyId)).toMatchObject([
      { period: '2027-02-01' },
    ]);
  });

  it('posts with a review flag when it is implausible', async () => {
    const { handheld, standardSale, companyId, customer } = await createHandheldFixture();
    handheld.fixedTime = Date.now() + 400 * DAY_MS;
    await handheld.issueInvoice(standardSale);

    await handheld.runSync();

    expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
    expect(await listServerDocuments('reviewFlags', companyId)).toMatchObject([
      { kind: 'implausibleDate' },
    ]);
  });
});

describe('a modified client', () => {
  function lowerPrice(invoice) {
    Object.assign(invoice.lines[0], { unitPrice: 250, lineTotal: 1000 });
    Object.assign(invoice, { subtotal: 1000, discount: 100, tax: 135, total: 1035 });
  }

  it.each([
    ['an altered total', 'miscalculated', (invoice) => (invoice.total = 1)],
    ['an altered line total', 'miscalculated', (invoice) => (invoice.lines[0].lineTotal = 1)],
    ['an altered price', 'priceMismatch', lowerPrice],
    ['a negative quantity', 'malformed', (invoice) => (invoice.lines[0].qty = -4)],
    ['a quantity with four decimals', 'malformed', (invoice) => (invoice.lines[0].qty = 4.0001)],
    ['a total as text', 'malformed', (invoice) => (invoice.total = '10350')],
    ['no lines', 'malformed', (invoice) => (invoice.lines = [])],
    ['an owner field', 'malformed', (invoice) => (invoice.delegateId = 'other')],
    ['a missing field', 'malformed', (invoice) => delete invoice.tourId],
    ['a path as an id', 'malformed', (invoice) => (invoice.customerId = 'a/b')],
    ['an unknown product', 'unknownRecord', (invoice) => (invoice.lines[0].productId = 'unknown')],
    ['an unknown tour', 'unknownRecord', (invoice) => (invoice.tourId = 'unknown')],
  ])('cannot post an invoice with %s', async (_change, code, modifyInvoice) => {
    const fixture = await createHandheldFixture();

    await postModifiedSale(fixture, ({ payload }) => modifyInvoice(payload.invoice));

    expect(await getServerBalance(fixture.customer.id)).toBe(0);
    expect(await listServerDocuments('rejections', fixture.companyId)).toMatchObject([
      { reason: { code } },
    ]);
  });

  it("cannot charge another company's customer", async () => {
    const { customer } = await createCompanyFixture();

    await postModifiedSale(
      await createHandheldFixture(),
      ({ payload }) => (payload.invoice.customerId = customer.id),
    );

    expect(await getServerDocument('customers', customer.id)).toMatchObject({
      balance: 0,
      hasFinancialRecords: false,
    });
  });

  it("cannot overwrite another company's invoice", async () => {
    const { handheld, standardSale, companyId } = await createHandheldFixture();
    const invoice = await handheld.issueInvoice(standardSale);
    await handheld.runSync();

    await postModifiedSale(
      await createHandheldFixture(),
      ({ payload }) => (payload.invoice.id = invoice.id),
    );

    expect(await getServerDocument('invoices', invoice.id)).toMatchObject({ companyId });
  });

  it('cannot post after a gap in the sequence', async () => {
    const fixture = await createHandheldFixture();

    await postModifiedSale(fixture, () => {}, 2);

    expect(await getServerBalance(fixture.customer.id)).toBe(0);
  });

  it('cannot post under a sequence that is already posted', async () => {
    const fixture = await createHandheldFixture();
    await fixture.handheld.issueInvoice(fixture.standardSale);
    await fixture.handheld.runSync();

    await postModifiedSale(fixture, () => {}, 1);

    expect(await getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL);
  });
});

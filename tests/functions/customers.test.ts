import { randomUUID } from 'node:crypto';

import { buildCustomer, buildPosClass } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import {
  addEstimatedRoute,
  createOfficeFixture,
  postStandardSale,
  queueStandardSale,
} from '@/tests/support/catalogue';
import { createCompanyFixture, signInClient, STANDARD_TOTAL } from '@/tests/support/company';
import { getServerBalance, getServerDocument, listServerDocuments } from '@/tests/support/server';

describe('saveCustomer', () => {
  it('creates a customer with a balance of 0, whatever the request contains', async () => {
    const { office, customer } = await createOfficeFixture();
    const input = { ...customer, id: randomUUID(), name: 'Green Basket', balance: 500 };

    await office.callFunction('saveCustomer', input);

    expect(await getServerDocument('customers', input.id)).toMatchObject({ ...input, balance: 0 });
  });

  it('leaves one customer when a save is retried', async () => {
    const { office, companyId, customer, customers } = await createOfficeFixture();
    const input = { ...customer, id: randomUUID(), code: 'C-9' };
    await office.callFunction('saveCustomer', input);

    await office.callFunction('saveCustomer', input);

    expect(await listServerDocuments('customers', companyId)).toHaveLength(customers.length + 1);
  });

  it('posts an opening balance once when the save is retried', async () => {
    const { office, customer } = await createOfficeFixture();
    const input = { ...customer, id: randomUUID(), openingBalance: 64_000 };
    await office.callFunction('saveCustomer', input);

    await office.callFunction('saveCustomer', input);

    expect(await getServerBalance(input.id)).toBe(64_000);
  });

  it('refuses a second, different opening balance', async () => {
    const { office, customer } = await createOfficeFixture();
    await office.callFunction('saveCustomer', { ...customer, openingBalance: 64_000 });

    const request = office.callFunction('saveCustomer', { ...customer, openingBalance: 100 });

    await expect(request).rejects.toMatchObject({ code: 'openingBalancePosted' });
  });

  it('keeps the posting fields when a stale copy is saved', async () => {
    const fixture = await createOfficeFixture();
    const { office, customer } = fixture;
    const { handheld } = await postStandardSale(fixture);
    const { installation } = handheld.delegateWorkspace.delegate.queue;

    await office.callFunction('saveCustomer', { ...customer, name: 'Palm Market' });

    expect(await getServerDocument('customers', customer.id)).toMatchObject({
      name: 'Palm Market',
      balance: STANDARD_TOTAL,
      postedSequences: { [installation.id]: 1 },
      hasFinancialRecords: true,
    });
  });

  it('lets an offline invoice post with the POS class that it replaced', async () => {
    const fixture = await createOfficeFixture();
    const { office, companyId, customer } = fixture;
    const { handheld } = await queueStandardSale(fixture);
    const newClass = buildPosClass({ companyId, name: 'Kiosk' });
    await insertDocuments({ posClasses: [newClass] });

    await office.callFunction('saveCustomer', { ...customer, posClassId: newClass.id });
    await handheld.runSync();

    expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
  });

  it("refuses another customer's code", async () => {
    const { office, customers } = await createOfficeFixture({ customer: { code: 'C-1' } });

    const request = office.callFunction('saveCustomer', { ...customers[1], code: 'c-1' });

    await expect(request).rejects.toMatchObject({ code: 'customerCodeTaken', field: 'code' });
  });

  it("refuses another company's POS class", async () => {
    const { office, customer } = await createOfficeFixture();
    const { posClass } = await createCompanyFixture();

    const request = office.callFunction('saveCustomer', { ...customer, posClassId: posClass.id });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });

  it('refuses a deleted POS class', async () => {
    const { office, customer } = await createOfficeFixture({ posClass: { deleted: true } });

    const request = office.callFunction('saveCustomer', customer);

    await expect(request).rejects.toMatchObject({ code: 'posClassDeleted', field: 'posClassId' });
  });

  it.each([
    ['name', ''],
    ['lat', 91],
    ['lng', null],
    ['creditLimit', -1],
    ['creditLimit', undefined],
  ])('refuses %s=%p', async (field, value) => {
    const { office, customer } = await createOfficeFixture();
    // Serializing omits an undefined field, which the client SDK would send as null.
    const input = JSON.parse(JSON.stringify({ ...customer, [field]: value }));

    const request = office.callFunction('saveCustomer', input);

    await expect(request).rejects.toMatchObject({ code: 'invalidInput', field });
  });
});

describe('deleteCustomer', () => {
  it('removes a customer without records from replicas', async () => {
    const { office, customer } = await createOfficeFixture();

    await office.callFunction('deleteCustomer', { id: customer.id });
    await office.runSync();

    expect(office.workspace.replica.store.getState().customers.has(customer.id)).toBe(false);
  });

  it('succeeds when it is retried', async () => {
    const { office, customer } = await createOfficeFixture();
    await office.callFunction('deleteCustomer', { id: customer.id });

    await expect(office.callFunction('deleteCustomer', { id: customer.id })).resolves.toBeNull();
  });

  it('refuses a customer whose invoice is paid in full', async () => {
    const { office, customer, delegate, device, standardSale } = await createOfficeFixture();
    const handheld = await signInClient(delegate, device.deviceId);
    await handheld.issueInvoice({ ...standardSale, terms: 'cash' });
    await handheld.runSync();

    const request = office.callFunction('deleteCustomer', { id: customer.id });

    await expect(request).rejects.toMatchObject({ code: 'customerHasRecords' });
  });

  it.each(['saveCustomer', 'setCustomerArchived'] as const)('is not undone by %s', async (name) => {
    const { office, customer } = await createOfficeFixture();
    await office.callFunction('deleteCustomer', { id: customer.id });

    await expect(office.callFunction(name, customer)).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe.each(['deleteCustomer', 'setCustomerArchived'] as const)('routes after %s', (name) => {
  it('lose the stop and the estimate, and are renumbered', async () => {
    const fixture = await createOfficeFixture();
    const [firstCustomer, secondCustomer, thirdCustomer] = fixture.customers;
    const route = await addEstimatedRoute(fixture);

    await fixture.office.callFunction(name, { id: secondCustomer.id, archived: true });

    expect(await getServerDocument('routes', route.id)).toMatchObject({
      stops: [
        { customerId: firstCustomer.id, order: 1 },
        { customerId: thirdCustomer.id, order: 2 },
      ],
      distanceM: null,
      durationS: null,
    });
  });

  it('are unchanged when they have no stop at the customer', async () => {
    const { office, companyId, customer, customers } = await createOfficeFixture();
    const route = await addEstimatedRoute({ companyId, customers: customers.slice(1) });

    await office.callFunction(name, { id: customer.id, archived: true });

    expect(await getServerDocument('routes', route.id)).toMatchObject(route);
  });
});

describe('a late invoice for a deleted customer', () => {
  /** Before the invoice posts, the customer and its class are deleted and its code is reused. */
  async function postLateInvoice() {
    const fixture = await createOfficeFixture();
    const { office, companyId } = fixture;
    const deletedClass = buildPosClass({ companyId, name: 'Bakery' });
    const lateCustomer = buildCustomer({ companyId, posClassId: deletedClass.id, code: 'C-1' });
    await insertDocuments({ posClasses: [deletedClass], customers: [lateCustomer] });
    const standardSale = { ...fixture.standardSale, customerId: lateCustomer.id };
    const { handheld } = await queueStandardSale({ ...fixture, standardSale });

    await office.callFunction('deleteCustomer', { id: lateCustomer.id });
    await office.callFunction('deletePosClass', { id: deletedClass.id });
    await office.callFunction('saveCustomer', { ...fixture.customer, code: 'C-1' });
    await handheld.runSync();
    return { ...fixture, handheld, lateCustomer };
  }

  it('posts, and returns the customer as archived and without a code', async () => {
    const { lateCustomer } = await postLateInvoice();

    expect(await getServerDocument('customers', lateCustomer.id)).toMatchObject({
      deleted: false,
      archived: true,
      code: null,
      balance: STANDARD_TOTAL,
    });
  });

  it('can be collected although the POS class is deleted', async () => {
    const { handheld, lateCustomer } = await postLateInvoice();

    await handheld.recordPayment({ customerId: lateCustomer.id, amount: STANDARD_TOTAL });
    await handheld.runSync();

    expect(await getServerBalance(lateCustomer.id)).toBe(0);
  });

  it('does not allow a restore into the deleted POS class', async () => {
    const { office, lateCustomer } = await postLateInvoice();

    const request = office.callFunction('setCustomerArchived', {
      id: lateCustomer.id,
      archived: false,
    });

    await expect(request).rejects.toMatchObject({ code: 'posClassDeleted' });
  });

  it('allows a restore after another POS class is chosen', async () => {
    const { office, posClass, lateCustomer } = await postLateInvoice();
    await office.callFunction('saveCustomer', {
      ...lateCustomer,
      code: null,
      posClassId: posClass.id,
    });

    await office.callFunction('setCustomerArchived', { id: lateCustomer.id, archived: false });

    expect((await getServerDocument('customers', lateCustomer.id)).archived).toBe(false);
  });
});

const CUSTOMER_CALLABLES = ['saveCustomer', 'deleteCustomer', 'setCustomerArchived'] as const;

describe.each(CUSTOMER_CALLABLES)('the id of %s', (name) => {
  it('cannot belong to another company', async () => {
    const { office, posClass } = await createOfficeFixture();
    const { customer } = await createCompanyFixture();

    const request = office.callFunction(name, { ...customer, posClassId: posClass.id });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });

  it('cannot be empty', async () => {
    const { office, customer } = await createOfficeFixture();

    const request = office.callFunction(name, { ...customer, id: '' });

    await expect(request).rejects.toMatchObject({ code: 'invalidInput', field: 'id' });
  });
});

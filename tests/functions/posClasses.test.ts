import { randomUUID } from 'node:crypto';

import { createOfficeFixture, queueStandardSale } from '@/tests/support/catalogue';
import { createCompanyFixture, STANDARD_TOTAL } from '@/tests/support/company';
import { getServerBalance, updateServerDocument } from '@/tests/support/server';

async function createUnusedClassFixture() {
  const fixture = await createOfficeFixture();
  const unusedClass = { id: randomUUID(), name: 'Kiosk', discountPct: 0 };
  await fixture.office.callFunction('savePosClass', unusedClass);
  return { ...fixture, unusedClass };
}

describe('savePosClass', () => {
  it('refuses a name that differs from another only in letter case', async () => {
    const { office } = await createUnusedClassFixture();

    const request = office.callFunction('savePosClass', {
      id: randomUUID(),
      name: 'KIOSK',
      discountPct: 0,
    });

    await expect(request).rejects.toMatchObject({ code: 'posClassNameTaken', field: 'name' });
  });

  it('lets an offline invoice post with the discount that it replaced', async () => {
    const fixture = await createOfficeFixture();
    const { handheld } = await queueStandardSale(fixture);

    await fixture.office.callFunction('savePosClass', { ...fixture.posClass, discountPct: 5 });
    await handheld.runSync();

    expect(await getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL);
  });

  it('refuses a discount above 100', async () => {
    const { office, posClass } = await createOfficeFixture();

    const request = office.callFunction('savePosClass', { ...posClass, discountPct: 101 });

    await expect(request).rejects.toMatchObject({ code: 'invalidInput', field: 'discountPct' });
  });

  it('refuses to edit a deleted class', async () => {
    const { office, unusedClass } = await createUnusedClassFixture();
    await office.callFunction('deletePosClass', { id: unusedClass.id });

    const request = office.callFunction('savePosClass', unusedClass);

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('deletePosClass', () => {
  it('removes an unused class from replicas', async () => {
    const { office, posClass, unusedClass } = await createUnusedClassFixture();
    await office.runSync();

    await office.callFunction('deletePosClass', { id: unusedClass.id });
    await office.runSync();

    expect([...office.workspace.replica.store.getState().posClasses.keys()]).toEqual([posClass.id]);
  });

  it('refuses a class whose only customer is archived', async () => {
    const { office, customer, unusedClass } = await createUnusedClassFixture();
    await updateServerDocument('customers', customer.id, {
      posClassId: unusedClass.id,
      archived: true,
    });

    const request = office.callFunction('deletePosClass', { id: unusedClass.id });

    await expect(request).rejects.toMatchObject({ code: 'posClassInUse' });
  });

  it('does not release a reused name when it is retried', async () => {
    const { office, unusedClass } = await createUnusedClassFixture();
    await office.callFunction('deletePosClass', { id: unusedClass.id });
    await office.callFunction('savePosClass', { ...unusedClass, id: randomUUID() });

    await office.callFunction('deletePosClass', { id: unusedClass.id });
    const request = office.callFunction('savePosClass', { ...unusedClass, id: randomUUID() });

    await expect(request).rejects.toMatchObject({ code: 'posClassNameTaken' });
  });
});

describe.each(['savePosClass', 'deletePosClass'] as const)('the id of %s', (name) => {
  it('cannot belong to another company', async () => {
    const { office } = await createOfficeFixture();
    const { posClass } = await createCompanyFixture();

    await expect(office.callFunction(name, posClass)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('cannot be empty', async () => {
    const { office, posClass } = await createOfficeFixture();

    const request = office.callFunction(name, { ...posClass, id: '' });

    await expect(request).rejects.toMatchObject({ code: 'invalidInput', field: 'id' });
  });
});

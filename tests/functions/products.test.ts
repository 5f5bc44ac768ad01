import { randomUUID } from 'node:crypto';

import type { ProductInput } from '@/domain/api/catalogue';
import { createOfficeFixture, queueStandardSale } from '@/tests/support/catalogue';
import { createCompanyFixture, STANDARD_TOTAL } from '@/tests/support/company';
import { dropNextResponse } from '@/tests/support/scenarios';
import { getServerBalance, getServerDocument, listServerDocuments } from '@/tests/support/server';

function buildInput(fields: Partial<ProductInput> = {}): ProductInput {
  return {
    id: randomUUID(),
    sku: 'DRY-001',
    name: 'Basmati rice',
    unit: 'bag',
    unitPrice: 4250,
    barcode: null,
    active: true,
    ...fields,
  };
}

async function listSkus(companyId: string) {
  return (await listServerDocuments('products', companyId)).map(({ sku }) => sku).sort();
}

describe('saveProduct', () => {
  it("creates a product in the caller's company", async () => {
    const { office, companyId } = await createOfficeFixture();
    const input = buildInput();

    await office.callFunction('saveProduct', input);

    expect(await getServerDocument('products', input.id)).toMatchObject({ ...input, companyId });
  });

  it('refuses a SKU that differs from another only in letter case', async () => {
    const { office } = await createOfficeFixture();

    const request = office.callFunction('saveProduct', buildInput({ sku: 'bev-001' }));

    await expect(request).rejects.toMatchObject({ code: 'skuTaken', field: 'sku' });
  });

  it('leaves one product after two concurrent saves of one SKU', async () => {
    const { office, companyId } = await createOfficeFixture();

    const results = await Promise.allSettled([
      office.callFunction('saveProduct', buildInput()),
      office.callFunction('saveProduct', buildInput()),
    ]);

    expect(await listSkus(companyId)).toEqual(['BEV-001', 'BEV-002', 'DRY-001']);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'skuTaken' } },
    ]);
  });

  it('leaves one product when a save is retried after its response was lost', async () => {
    const { office, companyId } = await createOfficeFixture();
    const input = buildInput({ barcode: '96385074' });
    dropNextResponse(office, 'callFunction');
    await expect(office.callFunction('saveProduct', input)).rejects.toThrow('Response dropped');

    await office.callFunction('saveProduct', input);

    expect(await listSkus(companyId)).toEqual(['BEV-001', 'BEV-002', 'DRY-001']);
  });

  it('releases a replaced SKU', async () => {
    const { office, companyId, product } = await createOfficeFixture();
    await office.callFunction('saveProduct', { ...product, sku: 'BEV-100' });

    await office.callFunction('saveProduct', buildInput({ sku: 'BEV-001' }));

    expect(await listSkus(companyId)).toEqual(['BEV-001', 'BEV-002', 'BEV-100']);
  });

  it('keeps a SKU reserved when only its letter case changes', async () => {
    const { office, product } = await createOfficeFixture();
    await office.callFunction('saveProduct', { ...product, sku: 'bev-001' });

    const request = office.callFunction('saveProduct', buildInput({ sku: 'BEV-001' }));

    await expect(request).rejects.toMatchObject({ code: 'skuTaken' });
  });

  it('accepts a SKU that another company has', async () => {
    const { office, companyId } = await createOfficeFixture();
    await createCompanyFixture({ product: { sku: 'DRY-001' } });

    await office.callFunction('saveProduct', buildInput({ sku: 'DRY-001' }));

    expect(await listSkus(companyId)).toContain('DRY-001');
  });

  it('treats a UPC-A code and its EAN-13 form as one barcode', async () => {
    const { office, product } = await createOfficeFixture();
    await office.callFunction('saveProduct', { ...product, barcode: '036000291452' });

    const request = office.callFunction('saveProduct', buildInput({ barcode: '0036000291452' }));

    await expect(request).rejects.toMatchObject({ code: 'barcodeTaken', field: 'barcode' });
  });

  it('case 3: lets an offline invoice post at the price that it replaced', async () => {
    const fixture = await createOfficeFixture();
    const { handheld } = await queueStandardSale(fixture);

    await fixture.office.callFunction('saveProduct', { ...fixture.product, unitPrice: 3000 });
    await handheld.runSync();

    expect(await getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL);
  });

  it("refuses the id of another company's product", async () => {
    const { office } = await createOfficeFixture();
    const { product } = await createCompanyFixture();

    const request = office.callFunction('saveProduct', buildInput({ id: product.id }));

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });

  it.each([
    ['id', 'a/b'],
    ['sku', ' '],
    ['unitPrice', -1],
    ['unitPrice', 10.5],
  ])('refuses %s=%p', async (field, value) => {
    const { office } = await createOfficeFixture();

    const request = office.callFunction('saveProduct', buildInput({ [field]: value }));

    await expect(request).rejects.toMatchObject({ code: 'invalidInput', field });
  });
});

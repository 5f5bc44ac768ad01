import { randomUUID } from 'node:crypto';

import { IMPORT_BATCH_SIZE } from '@/domain/api/imports';
import { AppError } from '@/domain/errors';
import { createInvalidRowsFile, createListFile } from '@/services/import/exportFiles';
import { listPendingRows } from '@/services/import/importRows';
import { runImport } from '@/services/import/runImport';
import { createOfficeFixture } from '@/tests/support/catalogue';
import { createCompanyFixture } from '@/tests/support/company';
import { createProductCsv, SILENT_TASK } from '@/tests/support/importFiles';
import {
  completeImport,
  importCsv,
  listProblems,
  listStatuses,
  previewCsv,
} from '@/tests/support/imports';
import { getServerDocument, listServerDocuments } from '@/tests/support/server';

const HEADER = 'SKU;Name;Unit;Price\n';
const FIXTURE_PRODUCT_COUNT = 2;
const TEA = { sku: 'TEA', name: 'Tea', unit: 'box', unitPrice: 500 };

describe('the product preview', () => {
  // A preview changes nothing, so these tests share one company.
  let office;
  beforeAll(async () => ({ office } = await createOfficeFixture()));

  function previewRows(lines: string[], mappingChanges = {}) {
    return previewCsv(office, 'products', HEADER + lines.join('\n'), mappingChanges);
  }

  it('tells new, changed, unchanged and invalid rows apart', async () => {
    const job = await previewRows([
      'TEA;Tea;box;5',
      'BEV-001;Orange juice;carton;26',
      'BEV-002;Mango nectar;carton;25',
      'RICE;;bag;9',
    ]);

    expect(listStatuses(job)).toEqual(['new', 'changed', 'unchanged', 'invalid']);
  });

  it.each([
    ['1.250', '1.234,50'],
    ['1,250', '1,234.50'],
  ])('reads %j by the format of %j in the same column', async (ambiguousPrice, otherPrice) => {
    const job = await previewRows([`A;Tea;box;${ambiguousPrice}`, `B;Rice;bag;${otherPrice}`]);

    expect(job.rows.map((row) => row.values.unitPrice)).toEqual([125_000, 123_450]);
  });

  it.each([
    ['no cell shows the decimal mark', ['B;Rice;bag;9']],
    ['cells show both decimal marks', ['B;Rice;bag;9.50', 'C;Salt;bag;2,50']],
  ])('rejects an ambiguous price when %s', async (_description, otherLines) => {
    const job = await previewRows(['A;Tea;box;1,250', ...otherLines]);

    expect(listProblems(job)).toEqual([
      '2: Unit price “1,250”: Choose the decimal mark, as this can be read two ways',
    ]);
  });

  it('uses the decimal mark that the user chose', async () => {
    const unitPrice = { type: 'columns', columnIndexes: [3], format: 'decimalComma' };

    const job = await previewRows(['A;Tea;box;1,250'], { unitPrice });

    expect(job.rows[0].values.unitPrice).toBe(125);
  });

  it.each([
    ['A;Tea;box;1.255', '3: Unit price “1.255”: Use at most 2 decimals'],
    ['A;Tea;box;-5', '3: Unit price “-5”: The amount cannot be negative'],
    [';Tea;box;5', '3: SKU: Required'],
    ['A;Tea; green;box;5', expect.stringMatching(/^3: More cells than column names/)],
  ])('names the row and the cause for %j', async (line, expectedProblem) => {
    expect(listProblems(await previewRows(['B;Rice;bag;9.50', line]))).toEqual([expectedProblem]);
  });

  it('rejects both rows of a SKU that is repeated with other values', async () => {
    expect(listProblems(await previewRows(['A;Tea;box;5', 'A;Tea;box;6']))).toEqual([
      '2: Row 3 has the same SKU with other values',
      '3: Row 2 has the same SKU with other values',
    ]);
  });

  it('counts an exact repeat as unchanged', async () => {
    const job = await previewRows(['A;Tea;box;5', 'A;Tea;box;5.00']);

    expect(listStatuses(job)).toEqual(['new', 'unchanged']);
  });

  it('accepts the file of invalid rows once it is corrected', async () => {
    const { content } = createInvalidRowsFile(
      await previewRows(['B;Rice;bag;9', 'TEA;Tea;box;free']),
    );

    const job = await previewCsv(office, 'products', content.replace('"free"', '5'));

    expect(listPendingRows(job).map((row) => row.values)).toEqual([TEA]);
  });
});

describe('a product import', () => {
  it('changes only the mapped fields', async () => {
    const product = { barcode: '6281000000014', active: false };
    const fixture = await createOfficeFixture({ product });

    await importCsv(fixture.office, 'products', 'SKU,Price\nBEV-001,30');

    expect(await getServerDocument('products', fixture.product.id)).toMatchObject({
      ...product,
      name: 'Orange juice',
      unitPrice: 3000,
    });
  });

  it('records the replaced price', async () => {
    const { office, product } = await createOfficeFixture();

    await importCsv(office, 'products', 'SKU,Price\nbev-001,30');

    const { previousValues } = await getServerDocument('products', product.id);
    expect(previousValues).toMatchObject([{ value: 2500 }]);
  });

  it('reserves the SKU against the form', async () => {
    const { office, product } = await createOfficeFixture();
    await importCsv(office, 'products', `${HEADER}TEA;Tea;box;5`);

    const request = office.callFunction('saveProduct', {
      ...product,
      id: randomUUID(),
      sku: 'tea',
    });

    await expect(request).rejects.toMatchObject({ code: 'skuTaken' });
  });

  it('reports a barcode that was taken after the preview', async () => {
    const { office, product } = await createOfficeFixture();
    const preview = await previewCsv(office, 'products', 'SKU,Barcode\nBEV-002,036000291452');
    await office.callFunction('saveProduct', { ...product, barcode: '0036000291452' });

    const job = await completeImport(office, preview);

    expect(listProblems(job)).toEqual([
      '2: Barcode “036000291452”: Another product has this barcode',
    ]);
  });

  it('moves a barcode that an earlier row releases', async () => {
    const { office, product } = await createOfficeFixture({ product: { barcode: '12345670' } });
    await importCsv(office, 'products', 'SKU,Barcode\nBEV-001,\nBEV-002,12345670');

    const request = office.callFunction('saveProduct', product);

    await expect(request).rejects.toMatchObject({ code: 'barcodeTaken' });
  });

  it('creates no duplicate when it continues after a lost response', async () => {
    const { office, companyId } = await createOfficeFixture();
    const rowCount = IMPORT_BATCH_SIZE + 10;
    const preview = await previewCsv(office, 'products', createProductCsv(rowCount));
    office.interceptRequest = async ({ send }) => {
      await send();
      throw new AppError('unreachable', 'Response was lost');
    };
    const { job } = await runImport(office.dependencies, preview, SILENT_TASK);
    office.interceptRequest = ({ send }) => send();

    await completeImport(office, job);

    const products = await listServerDocuments('products', companyId);
    expect(products).toHaveLength(FIXTURE_PRODUCT_COUNT + rowCount);
  });

  it('sends no further batch after an abort', async () => {
    const { office } = await createOfficeFixture();
    const preview = await previewCsv(office, 'products', createProductCsv(IMPORT_BATCH_SIZE + 10));
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: () => controller.abort() };

    const { job } = await runImport(office.dependencies, preview, task);

    expect(listPendingRows(job)).toHaveLength(10);
  });

  it('finds an export unchanged', async () => {
    const product = { sku: '00123', name: '=1+1', barcode: '0036000291452', active: false };
    const { office } = await createOfficeFixture({ product });
    const { content } = await createListFile(office.workspace, 'products', SILENT_TASK);

    const job = await previewCsv(office, 'products', content);

    expect(Object.keys(job.mapping)).toHaveLength(job.table.headers.length);
    expect(listStatuses(job)).toEqual(['unchanged', 'unchanged']);
  });
});

describe('importProducts', () => {
  it('rejects an invalid row without failing the others', async () => {
    const { office } = await createOfficeFixture();
    const rows = [{ ...TEA, sku: 'HALF', unitPrice: 0.5 }, TEA];

    const { outcomes } = await office.callFunction('importProducts', { rows, defaults: {} });

    expect(outcomes).toMatchObject([{ problem: { field: 'unitPrice' } }, { status: 'new' }]);
  });

  it('cannot reach the product of another company', async () => {
    const { office } = await createOfficeFixture();
    const { product } = await createCompanyFixture();
    const rows = [{ ...product, unitPrice: 1 }];

    await office.callFunction('importProducts', { rows, defaults: {} });

    expect(await getServerDocument('products', product.id)).toMatchObject(product);
  });

  it('refuses a batch above the size limit', async () => {
    const { office } = await createOfficeFixture();
    const rows = Array(IMPORT_BATCH_SIZE + 1).fill(TEA);

    const request = office.callFunction('importProducts', { rows, defaults: {} });

    await expect(request).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

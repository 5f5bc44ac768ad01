import { randomUUID } from 'node:crypto';

import { toBusinessDate } from '@/domain/dates';
import { createListFile, createTemplateFile } from '@/services/import/exportFiles';
import { rejectMissingPosClasses } from '@/services/import/importRows';
import { createOfficeFixture, postStandardSale } from '@/tests/support/catalogue';
import { STANDARD_TOTAL } from '@/tests/support/company';
import { SILENT_TASK } from '@/tests/support/importFiles';
import {
  completeImport,
  importCsv,
  listProblems,
  listStatuses,
  previewCsv,
} from '@/tests/support/imports';
import { getServerBalance, getServerDocument, listServerDocuments } from '@/tests/support/server';

const NEW_CUSTOMER_CSV = 'Name,Address,POS class\nGreen Basket,41 Garden Lane,grocery';
/** The name and address of the fixture's first customer. */
const PALM_GROCERY = 'Palm Grocery,18 Harbour Road';

describe('matching customers', () => {
  it('renames the customer with the same code', async () => {
    const { office, customer } = await createOfficeFixture({ customer: { code: 'C-1' } });

    await importCsv(office, 'customers', 'Code,Name\nC-1,Palm Market');

    expect(await getServerDocument('customers', customer.id)).toMatchObject({
      ...customer,
      name: 'Palm Market',
    });
  });

  it('gives a new code to the customer with the same name and address', async () => {
    const { office, customer } = await createOfficeFixture();

    await importCsv(office, 'customers', 'Code,Name,Address\nC-7,PALM  GROCERY,18 harbour road');

    expect(await getServerDocument('customers', customer.id)).toMatchObject({ code: 'C-7' });
  });

  it('adds a customer whose name and address belong to another code', async () => {
    const { office } = await createOfficeFixture({ customer: { code: 'C-1' } });
    const csv = `Code,Name,Address,POS class\nC-2,${PALM_GROCERY},Grocery`;

    expect(listStatuses(await importCsv(office, 'customers', csv))).toEqual(['new']);
  });

  it('creates no duplicate when two imports without codes run at once', async () => {
    const { office, companyId, customers } = await createOfficeFixture();
    const preview = await previewCsv(office, 'customers', NEW_CUSTOMER_CSV);

    await Promise.all([completeImport(office, preview), completeImport(office, preview)]);

    expect(await listServerDocuments('customers', companyId)).toHaveLength(customers.length + 1);
  });

  it('matches a customer that the form added after the preview', async () => {
    const { office, customer } = await createOfficeFixture();
    const preview = await previewCsv(office, 'customers', NEW_CUSTOMER_CSV);
    const fields = { id: randomUUID(), name: 'Green Basket', address: '41 Garden Lane' };
    await office.callFunction('saveCustomer', { ...customer, ...fields });

    expect(listStatuses(await completeImport(office, preview))).toEqual(['unchanged']);
  });

  it.each([
    ['deleteCustomer', {}],
    ['saveCustomer', { name: 'Palm Market' }],
  ])('does not match a former name and address after %s', async (callableName, changes) => {
    const { office, customer } = await createOfficeFixture();
    await office.callFunction(callableName, { ...customer, ...changes });

    const job = await importCsv(office, 'customers', `Name,Address,Class\n${PALM_GROCERY},Grocery`);

    expect(listStatuses(job)).toEqual(['new']);
  });

  it('rejects a change that matches several customers', async () => {
    const { office, customer } = await createOfficeFixture();
    await office.callFunction('saveCustomer', { ...customer, id: randomUUID() });
    const rows = [{ name: customer.name, address: customer.address, phone: '0501' }];

    const { outcomes } = await office.callFunction('importCustomers', { rows, defaults: {} });

    expect(outcomes).toEqual([{ status: 'invalid', problem: { code: 'ambiguousCustomer' } }]);
  });
});

describe('POS classes in an import', () => {
  const KIOSK_CSV = 'Name,Address,POS class\nNorth,1 Road,Kiosk\nSouth,2 Road,KIOSK';

  it('creates a missing class once', async () => {
    const { office, companyId } = await createOfficeFixture();

    await importCsv(office, 'customers', KIOSK_CSV);

    const posClasses = await listServerDocuments('posClasses', companyId);
    expect(posClasses.map(({ name }) => name).sort()).toEqual(['Grocery', 'Kiosk']);
  });

  it('creates no class when the user declines', async () => {
    const { office, companyId } = await createOfficeFixture();
    const preview = await previewCsv(office, 'customers', KIOSK_CSV);

    await completeImport(office, rejectMissingPosClasses(preview));

    expect(await listServerDocuments('posClasses', companyId)).toHaveLength(1);
  });

  it('records the replaced class', async () => {
    const { office, customer, posClass } = await createOfficeFixture();

    await importCsv(office, 'customers', `Name,Address,POS class\n${PALM_GROCERY},Kiosk`);

    const { previousValues } = await getServerDocument('customers', customer.id);
    expect(previousValues).toMatchObject([{ value: posClass.id }]);
  });

  it.each([
    [false, ['unchanged', 'new']],
    [true, ['changed', 'new']],
  ])('applies a fixed class with replacesStoredValue=%s', async (replacesStoredValue, statuses) => {
    const { office } = await createOfficeFixture();
    const csv = `Name,Address\n${PALM_GROCERY}\nNorth,1 Road`;
    const posClassName = { type: 'fixed', value: 'Kiosk', replacesStoredValue } as const;

    const job = await importCsv(office, 'customers', csv, { posClassName });

    expect(listStatuses(job)).toEqual(statuses);
  });
});

describe('an imported opening balance', () => {
  function createBalanceCsv(amount: string, date = '') {
    return `Name,Address,Opening balance,Balance date\n${PALM_GROCERY},${amount},${date}`;
  }

  it('posts for a new customer, dated today', async () => {
    const { office, companyId } = await createOfficeFixture();

    await importCsv(
      office,
      'customers',
      'Name,Address,Class,Balance\nNorth,1 Road,Grocery,(40.00)',
    );

    const [entry] = await listServerDocuments('openingBalances', companyId);
    expect(entry).toMatchObject({ amount: -4000, businessDate: toBusinessDate(Date.now()) });
    expect(await getServerBalance(entry.id)).toBe(-4000);
  });

  it('adds to a sale that posted after the preview', async () => {
    const fixture = await createOfficeFixture();
    const preview = await previewCsv(fixture.office, 'customers', createBalanceCsv('100'));
    await postStandardSale(fixture);

    await completeImport(fixture.office, preview);

    expect(await getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL + 10_000);
  });

  it('is rejected in both rows when a file gives a customer two amounts', async () => {
    const { office } = await createOfficeFixture();
    const csv = `${createBalanceCsv('100')}\n${PALM_GROCERY},250,`;

    expect(listProblems(await previewCsv(office, 'customers', csv))).toEqual([
      '2: Row 3 is the same customer with other values',
      '3: Row 2 is the same customer with other values',
    ]);
  });

  it('counts in no sales summary', async () => {
    const { office, companyId } = await createOfficeFixture();

    const job = await importCsv(office, 'customers', createBalanceCsv('100'));

    expect(listStatuses(job)).toEqual(['changed']);
    expect(await listServerDocuments('dailySummaries', companyId)).toEqual([]);
  });

  it('posts once when the request is repeated', async () => {
    const { office, customer } = await createOfficeFixture();
    const preview = await previewCsv(office, 'customers', createBalanceCsv('100', '31/12/2025'));
    await completeImport(office, preview);

    await completeImport(office, preview);

    expect(await getServerBalance(customer.id)).toBe(10_000);
  });

  it('is reported, not applied, when it differs from the posted one', async () => {
    const { office, customer } = await createOfficeFixture();
    const stalePreview = await previewCsv(office, 'customers', createBalanceCsv('250'));
    await importCsv(office, 'customers', createBalanceCsv('100', '31/12/2025'));

    const job = await completeImport(office, stalePreview);

    expect(listProblems(job)).toEqual([
      '2: An opening balance of 100.00 on 31 Dec 2025 is already recorded, and cannot be changed',
    ]);
    expect(await getServerBalance(customer.id)).toBe(10_000);
  });

  it.each([
    ['2999-01-01', 'The date cannot be in the future'],
    ['03/04/2025', 'Choose whether the day or the month comes first'],
  ])('is rejected with the date %s', async (date, cause) => {
    const { office } = await createOfficeFixture();

    const job = await previewCsv(office, 'customers', createBalanceCsv('100', date));

    expect(listProblems(job)).toEqual([`2: Opening balance date “${date}”: ${cause}`]);
  });
});

describe('a customer export', () => {
  it('imports back unchanged', async () => {
    const { office, customer } = await createOfficeFixture({
      posClass: { name: '-Misc' },
      customer: { name: '@Home, "Ltd"', phone: '+966 12 555', lat: -21.6, creditLimit: 0 },
    });
    const namesake = { id: randomUUID(), phone: '0501', openingBalance: -4000 };
    await office.callFunction('saveCustomer', { ...customer, ...namesake });
    const { content } = await createListFile(office.workspace, 'customers', SILENT_TASK);

    const job = await previewCsv(office, 'customers', content);

    expect(Object.keys(job.mapping)).toHaveLength(job.table.headers.length);
    expect(listStatuses(job)).toEqual(Array(4).fill('unchanged'));
  });

  it('has the columns of the template', async () => {
    const { office } = await createOfficeFixture();

    const { content } = await createListFile(office.workspace, 'customers', SILENT_TASK);

    expect(content.split('\r\n')[0]).toBe(createTemplateFile('customers').content);
  });
});

import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';

import type { HeadlessClient } from '@/dev/headless/headlessClient';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { toBusinessDate } from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import { exportReport, type ExportRequest } from '@/services/export/exportReport';
import { EXPORT_PAGE_SIZE } from '@/services/export/pagedDownload';
import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { startTour } from '@/services/sales/tours';
import { ONE_CARTON } from '@/tests/support/accounts';
import { addDelegate, addTour, createHandheldFixture, signInClient } from '@/tests/support/company';
import { createRejectedInvoice } from '@/tests/support/scenarios';
import { getServerDocument } from '@/tests/support/server';

const TODAY = toBusinessDate(Date.now());
const SCOPE = { startDate: TODAY, endDate: TODAY, delegateId: null };

/** Posts the standard sale on credit, and a cash sale that is voided and refunded. */
async function createExportFixture() {
  const fixture = await createHandheldFixture();
  const { handheld, standardSale, supervisor } = fixture;
  const { id } = await handheld.issueInvoice(standardSale);
  const cashInvoice = await handheld.issueInvoice({ ...standardSale, terms: 'cash' });
  await voidInvoice(handheld.delegateWorkspace, {
    invoiceId: cashInvoice.id,
    reason: 'Wrong customer',
    isMoneyReturned: true,
  });
  await handheld.runSync();
  return {
    ...fixture,
    invoice: await getServerDocument('invoices', id),
    office: await signInClient(supervisor),
  };
}

async function runExport(office: HeadlessClient, request: Partial<ExportRequest>) {
  const scope = request.scope ?? SCOPE;
  const report = request.report ?? (await office.callFunction('getReport', scope));
  const { signal } = new AbortController();
  return exportReport(office.workspace, {
    kind: 'invoices',
    scope,
    report,
    signal,
    onProgress: jest.fn(),
    ...request,
  });
}

async function exportContent(office: HeadlessClient, request: Partial<ExportRequest>) {
  const result = await runExport(office, request);
  if (result.status !== 'complete') throw new Error(`Export failed: status=${result.status}`);
  return result.file.content;
}

async function exportRecords(office: HeadlessClient, request: Partial<ExportRequest>) {
  return Papa.parse<Record<string, string>>(await exportContent(office, request), { header: true })
    .data;
}

describe('exporting a report', () => {
  it('writes the totals and each list of a period report', async () => {
    const { office } = await createExportFixture();

    const content = await exportContent(office, { kind: 'report' });

    expect(content.split('\r\n')).toEqual(
      expect.arrayContaining([
        '"Sales",103.50',
        '"Voided invoices",1',
        expect.stringMatching(/^"Delegate 1",.*,100\.00,10\.00,13\.50,103\.50,/),
        '"Grocery",103.50',
        '"Orange juice","BEV-001","carton",4,100.00',
        `"${TODAY}",103.50`,
      ]),
    );
  });

  it("lists the started tours in a delegate's report", async () => {
    const fixture = await createExportFixture();
    const { handheld, office, delegate } = fixture;
    const tour = await addTour(fixture);
    await addTour(fixture, { routeName: 'Old Town' });
    await handheld.runSync();
    await startTour(handheld.delegateWorkspace, tour.id);
    await handheld.runSync();

    const content = await exportContent(office, {
      kind: 'report',
      scope: { ...SCOPE, delegateId: delegate.id },
    });

    expect(content).toContain('"North Market","In progress",3,0,0,0,0.00');
    expect(content).not.toContain('Old Town');
  });
});

describe('exporting records', () => {
  it('omits voided and rejected invoices from the invoices', async () => {
    const fixture = await createExportFixture();
    await createRejectedInvoice(fixture);

    expect(await exportRecords(fixture.office, { kind: 'invoices' })).toMatchObject([
      {
        Number: fixture.invoice.number,
        Delegate: 'Delegate 1',
        Customer: 'Palm Grocery',
        Total: '103.50',
      },
    ]);
  });

  it("omits other delegates' invoices", async () => {
    const fixture = await createExportFixture();
    const { delegate } = await addDelegate(fixture);

    expect(
      await exportRecords(fixture.office, { scope: { ...SCOPE, delegateId: delegate.id } }),
    ).toEqual([]);
  });

  it('writes invoice lines in the order of their invoice', async () => {
    const { handheld, office, customer, product, otherProduct } = await createExportFixture();
    const lines = [
      { productId: otherProduct.id, qty: 0.333 },
      { productId: product.id, qty: 2 },
    ];
    await handheld.issueInvoice({ customerId: customer.id, lines });
    await handheld.runSync();

    expect(await exportRecords(office, { kind: 'invoiceLines' })).toMatchObject([
      { SKU: 'BEV-001', Quantity: '4', 'Line value': '100.00' },
      { SKU: 'BEV-002', Quantity: '0.333', 'Line value': '8.33' },
      { SKU: 'BEV-001', Quantity: '2', 'Line value': '50.00' },
    ]);
  });

  it('writes a reversal as a negative payment', async () => {
    const { office } = await createExportFixture();

    expect(await exportRecords(office, { kind: 'payments' })).toContainEqual(
      expect.objectContaining({ Method: 'Cash', Reversal: 'Yes', Amount: '-103.50' }),
    );
  });

  it('writes credit notes with their invoice and reason', async () => {
    const { handheld, office, invoice } = await createExportFixture();
    await handheld.returnGoods(invoice.id, ONE_CARTON);
    await handheld.runSync();

    expect(await exportRecords(office, { kind: 'creditNotes' })).toMatchObject([
      { Total: '25.88', Invoice: invoice.number, Reason: 'Not needed' },
    ]);
  });

  it('writes the condition of each returned line', async () => {
    const { handheld, office, invoice } = await createExportFixture();
    await handheld.returnGoods(invoice.id, [
      ...ONE_CARTON,
      { lineIndex: 0, qty: 2, condition: 'damaged' },
    ]);
    await handheld.runSync();

    expect(await exportRecords(office, { kind: 'creditNoteLines' })).toMatchObject([
      { Quantity: '1', Condition: 'Sellable' },
      { Quantity: '2', Condition: 'Damaged' },
    ]);
  });

  it('omits the credit note of a rejected invoice', async () => {
    const fixture = await createExportFixture();
    const { invoice } = await createRejectedInvoice(fixture);
    await fixture.handheld.returnGoods(invoice.id, ONE_CARTON);
    await fixture.handheld.runSync();

    expect(await exportRecords(fixture.office, { kind: 'creditNotes' })).toEqual([]);
  });

  it('writes voided invoices with their reason', async () => {
    const { office } = await createExportFixture();

    expect(await exportRecords(office, { kind: 'voidedInvoices' })).toMatchObject([
      { Total: '103.50', 'Void reason': 'Wrong customer' },
    ]);
  });

  it('reports the row count after each page', async () => {
    const { office, invoice } = await createExportFixture();
    await insertDocuments({
      invoices: range(EXPORT_PAGE_SIZE).map(() => ({ ...invoice, id: randomUUID() })),
    });
    const onProgress = jest.fn();

    await runExport(office, { onProgress });

    expect(onProgress.mock.calls).toMatchObject([
      [{ rowCount: EXPORT_PAGE_SIZE }],
      [{ rowCount: EXPORT_PAGE_SIZE + 1 }],
    ]);
  });

  it('creates no file after a cancellation', async () => {
    const { office } = await createExportFixture();

    expect(await runExport(office, { signal: AbortSignal.abort() })).toEqual({
      status: 'cancelled',
    });
  });

  it('refuses too many invoices without a request', async () => {
    const { office } = await createExportFixture();
    const report = await office.callFunction('getReport', SCOPE);
    report.totals.invoiceCount = LIMITS.exportRowCount + 1;
    office.isOffline = true;

    expect(await runExport(office, { report })).toEqual({ status: 'tooLarge' });
  });

  it('stops when the invoice lines exceed the row limit', async () => {
    const { office, invoice } = await createExportFixture();
    const report = await office.callFunction('getReport', SCOPE);
    const documents = [{ ...invoice, lines: range(1_000).map(() => invoice.lines[0]) }];
    office.interceptRequest = async () => ({ documents, nextCursor: {} });

    expect(await runExport(office, { kind: 'invoiceLines', report })).toEqual({
      status: 'tooLarge',
    });
  });
});

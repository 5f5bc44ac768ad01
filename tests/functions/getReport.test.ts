import { addDaysToDate, parseBusinessDate, toBusinessDate } from '@/domain/dates';
import { createSummary } from '@/domain/summaries';
import { endTour, skipVisit, startTour } from '@/services/sales/tours';
import {
  addTour,
  createCompanyFixture,
  createHandheldFixture,
  signInClient,
  STANDARD_TOTAL,
} from '@/tests/support/company';
import { updateServerDocument } from '@/tests/support/server';

const TODAY = toBusinessDate(Date.now());
const SALE_DATE = addDaysToDate(TODAY, -1);
const SCOPE = { startDate: SALE_DATE, endDate: TODAY, delegateId: null };

/** Posts a tour with the standard sale at stop 1, stop 2 skipped and stop 3 missed. */
async function createReportFixture() {
  const fixture = await createHandheldFixture();
  const { handheld, standardSale, customer } = fixture;
  const { id: tourId, visits } = await addTour(fixture, { date: SALE_DATE });
  handheld.fixedTime = parseBusinessDate(SALE_DATE).getTime();
  await handheld.runSync();
  await startTour(handheld.delegateWorkspace, tourId);
  await handheld.issueInvoice({ ...standardSale, tourId, visitId: visits[0].id });
  await handheld.recordPayment({ customerId: customer.id, amount: 4_000 });
  await skipVisit(handheld.delegateWorkspace, {
    tourId,
    visitId: visits[1].id,
    reason: 'closed',
    note: null,
  });
  await endTour(handheld.delegateWorkspace, tourId);
  await handheld.runSync();
  return { ...fixture, office: await signInClient(fixture.supervisor) };
}

describe('getReport', () => {
  let fixture: Awaited<ReturnType<typeof createReportFixture>>;
  beforeAll(async () => {
    fixture = await createReportFixture();
  });

  function getReport(scope = {}) {
    return fixture.office.callFunction('getReport', { ...SCOPE, ...scope });
  }

  it('totals the tours, visits, invoices and payments of the range', async () => {
    expect((await getReport()).totals).toMatchObject({
      tourCount: 1,
      visitedCount: 1,
      skippedCount: 1,
      missedCount: 1,
      invoiceCount: 1,
      subtotal: 10_000,
      discount: 1_000,
      tax: 1_350,
      sales: STANDARD_TOTAL,
      collected: 4_000,
    });
  });

  it('reports a sale on its business date, not on the date of its sync', async () => {
    expect((await getReport()).salesByDay).toEqual([
      { date: SALE_DATE, sales: STANDARD_TOTAL },
      { date: TODAY, sales: 0 },
    ]);
  });

  it('names the top products, with their quantity', async () => {
    expect((await getReport()).topProducts).toEqual([
      {
        id: fixture.product.id,
        sku: 'BEV-001',
        name: 'Orange juice',
        unit: 'carton',
        qty: 4,
        lineValue: 10_000,
      },
    ]);
  });

  it('names the ranked delegates', async () => {
    expect((await getReport()).delegateRanking).toMatchObject([
      { name: 'Delegate 1', totals: { sales: STANDARD_TOTAL } },
    ]);
  });

  it('names a POS class that was deleted after the sale', async () => {
    const { office, posClass } = await createReportFixture();
    await updateServerDocument('posClasses', posClass.id, { deleted: true });

    const report = await office.callFunction('getReport', SCOPE);

    expect(report.salesByPosClass).toEqual([
      { id: posClass.id, name: 'Grocery', sales: STANDARD_TOTAL },
    ]);
  });

  it('accepts 366 days that start with 30 days of a month', async () => {
    const report = await getReport({ startDate: '2024-01-02', endDate: '2025-01-01' });

    expect(report.salesByDay).toHaveLength(366);
  });

  it.each(['2025-01-01', '9999-12-31'])(
    'refuses 2024-01-01 to %s, and names the limit',
    async (endDate) => {
      await expect(getReport({ startDate: '2024-01-01', endDate })).rejects.toMatchObject({
        code: 'reportRangeTooLong',
        message: expect.stringContaining('limit=366'),
      });
    },
  );

  it.each([
    ['an end date before the start date', { endDate: '2024-01-30' }],
    ['a date that does not exist', { startDate: '2024-02-01', endDate: '2024-02-30' }],
    ['a missing start date', { startDate: null }],
    ['an empty delegate id', { delegateId: '' }],
    ['a delegate id with a slash', { delegateId: 'users/1' }],
  ])('refuses %s', async (_description, scope) => {
    await expect(getReport(scope)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it("refuses another company's delegate", async () => {
    const { delegate } = await createCompanyFixture();

    await expect(getReport({ delegateId: delegate.id })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it("omits other companies' sales", async () => {
    const otherAdmin = await signInClient((await createCompanyFixture()).admin);

    const report = await otherAdmin.callFunction('getReport', SCOPE);

    expect(report.totals).toEqual(createSummary().totals);
  });
});

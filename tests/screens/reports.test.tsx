import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { insertDocuments } from '@/dev/seed/insertDocuments';
import { toBusinessDate } from '@/domain/dates';
import { formatDay } from '@/lib/format';
import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { startTour } from '@/services/sales/tours';
import { createReturnFixture } from '@/tests/support/accounts';
import {
  addDelegate,
  addTour,
  createCompanyFixture,
  createHandheldFixture,
  signInClient,
  type CompanyFixture,
} from '@/tests/support/company';
import { pressButton, pressControl, renderApp } from '@/tests/support/renderApp';
import { listServerDocuments, updateServerDocument } from '@/tests/support/server';

/** BarChart starts a 500 ms animation that unmounting does not stop. */
const CHART_ANIMATION_TIMEOUT_MS = 700;
afterAll(() => delay(CHART_ANIMATION_TIMEOUT_MS));

/** Posts the standard sale, a payment of 40.00, and a voided sale to Corner Kiosk. */
async function createSalesFixture() {
  const fixture = await createHandheldFixture();
  const { handheld, standardSale, customers } = fixture;
  await handheld.issueInvoice(standardSale);
  await handheld.recordPayment({ customerId: customers[0].id, amount: 4_000 });
  const { id: invoiceId } = await handheld.issueInvoice({
    ...standardSale,
    customerId: customers[1].id,
  });
  await voidInvoice(handheld.delegateWorkspace, {
    invoiceId,
    reason: 'Wrong customer',
    isMoneyReturned: false,
  });
  await handheld.runSync();
  return fixture;
}

async function openReports({ supervisor }: CompanyFixture) {
  const office = await signInClient(supervisor);
  const { platform } = await renderApp(office);
  await pressControl('tab', 'Reports');
  await screen.findByText('Top 10 products');
  return { office, platform };
}

/** The calendar renders no days without a layout, so this fires its confirm event. */
async function chooseDates(startDate: Date, endDate: Date) {
  await pressButton('Custom');
  await pressControl('radio', 'Choose dates');
  fireEvent(await screen.findByText('Apply'), 'confirm', { startDate, endDate });
}

describe('the period report', () => {
  it('shows outstanding as sales minus collected', async () => {
    await openReports(await createSalesFixture());

    expect(screen.getAllByLabelText('Outstanding: 63.50')[0]).toBeOnTheScreen();
  });

  it('states the values of both charts for a screen reader', async () => {
    await openReports(await createSalesFixture());

    expect(
      screen.getByLabelText(`${formatDay(toBusinessDate(Date.now()))}: 103.50`),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Grocery: 103.50, 100%')).toBeOnTheScreen();
  });

  it('says that there are no sales in both charts and the product list', async () => {
    await openReports(await createCompanyFixture());

    expect(screen.getAllByText('No sales in this period')).toHaveLength(3);
  });

  it('narrows a year to the days of the selected month', async () => {
    await openReports(await createSalesFixture());
    await pressButton('Custom');
    await pressControl('radio', '12 months');
    await screen.findByText('Sales by month');

    await pressButton(/Show days/);

    expect(await screen.findByText('Sales by day')).toBeOnTheScreen();
  });

  it('applies a custom range of 366 days', async () => {
    await openReports(await createCompanyFixture());

    await chooseDates(new Date(2024, 0, 1), new Date(2024, 11, 31));

    expect(await screen.findByText('1 Jan – 31 Dec 2024 · SAR')).toBeOnTheScreen();
  });

  it('refuses a custom range of 367 days, and names the limit', async () => {
    await openReports(await createCompanyFixture());

    await chooseDates(new Date(2024, 0, 1), new Date(2025, 0, 1));

    expect(await screen.findByText(/up to 366 days/)).toBeOnTheScreen();
  });

  it('loads on Retry after a connection failure', async () => {
    const { office } = await openReports(await createSalesFixture());
    office.isOffline = true;
    await pressButton('Today');
    await screen.findByText('Cannot connect');
    office.isOffline = false;

    await pressButton('Retry');

    expect(await screen.findByText('Orange juice')).toBeOnTheScreen();
  });

  it('opens from Account for the admin', async () => {
    await renderApp(await signInClient((await createSalesFixture()).admin));
    await pressButton('Account');

    await pressButton('Reports');

    expect(await screen.findByLabelText('Tax: 13.50')).toBeOnTheScreen();
  });
});

describe('the records behind a report', () => {
  it('opens an invoice from the selected day', async () => {
    await openReports(await createSalesFixture());
    await pressButton(/Show invoices/);

    await pressButton(/Palm Grocery/);

    expect(await screen.findByLabelText('Total: 103.50 SAR')).toBeOnTheScreen();
  });

  it('lists no invoices for a day without sales', async () => {
    await openReports(await createSalesFixture());
    await pressButton('Earlier');

    await pressButton(/Show invoices/);

    expect(await screen.findByText('No invoices in this period')).toBeOnTheScreen();
  });

  it('lists voided invoices separately', async () => {
    await openReports(await createSalesFixture());

    await pressButton(/^Voided invoices/);

    expect(await screen.findByText('Corner Kiosk')).toBeOnTheScreen();
    expect(screen.queryByText('Palm Grocery')).toBeNull();
  });

  it('loads the last page of a long list', async () => {
    const fixture = await createSalesFixture();
    const [payment] = await listServerDocuments('payments', fixture.companyId);
    await insertDocuments({ payments: range(60).map(() => ({ ...payment, id: randomUUID() })) });
    await openReports(fixture);
    await pressButton(/^Payments/);

    await pressButton('Load more');

    await waitFor(() => expect(screen.queryAllByText('Load more').length).toBe(0));
  });

  it('opens the receipt of a payment', async () => {
    await openReports(await createSalesFixture());
    await pressButton(/^Payments/);

    await pressButton(/Cash payment/);

    expect(await screen.findByLabelText('Method: Cash')).toBeOnTheScreen();
  });
});

describe('a report with a return', () => {
  it('subtracts it from net sales and outstanding, but not from sales', async () => {
    await openReports(await createReturnFixture());

    for (const label of [
      'Sales: 103.50',
      'Returns: 25.88',
      'Net sales: 77.62',
      'Outstanding: 77.62',
    ])
      expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();
  });

  it('opens its credit note', async () => {
    await openReports(await createReturnFixture());
    await pressButton(/^Credit notes/);

    await pressButton(/Palm Grocery/);

    expect(await screen.findByLabelText('Credit: 25.88 SAR')).toBeOnTheScreen();
  });
});

describe('the per-delegate report', () => {
  async function openReportWithTour() {
    const fixture = await createSalesFixture();
    const tour = await addTour(fixture);
    await fixture.handheld.runSync();
    await startTour(fixture.handheld.delegateWorkspace, tour.id);
    await fixture.handheld.runSync();
    await openReports(fixture);
  }

  it("opens from the ranking, and lists the delegate's tours", async () => {
    await openReportWithTour();

    await pressButton(/Delegate 1/);

    expect(await screen.findByText('North Market')).toBeOnTheScreen();
  });

  it("opens a tour's stops", async () => {
    await openReportWithTour();
    await pressButton(/Delegate 1/);

    await pressButton(/North Market/);

    expect(await screen.findByText('Station Café')).toBeOnTheScreen();
  });

  it('shows the figures of the chosen delegate', async () => {
    const fixture = await createSalesFixture();
    await addDelegate(fixture);
    await openReports(fixture);
    await pressControl('radio', 'Per delegate');
    await pressButton(/Change delegate/);

    await pressControl('radio', 'Delegate 2');

    expect(await screen.findByLabelText('Invoices: 0')).toBeOnTheScreen();
  });

  it('says when the company has no delegates', async () => {
    const fixture = await createCompanyFixture();
    await updateServerDocument('users', fixture.delegate.id, { role: 'supervisor' });
    await openReports(fixture);

    await pressControl('radio', 'Per delegate');

    expect(await screen.findByText('No delegates yet')).toBeOnTheScreen();
  });
});

describe('the export sheet', () => {
  it('shares the chosen file', async () => {
    const { platform } = await openReports(await createSalesFixture());
    await pressButton('Export');
    await pressControl('radio', /^Payments/);

    await pressButton('Export CSV');

    await waitFor(() =>
      expect(platform.shareCsv).toHaveBeenCalledWith({
        fileName: expect.stringMatching(/^payments-/),
        content: expect.stringContaining(',40.00'),
      }),
    );
  });

  it('says that exporting records needs a connection', async () => {
    const { office } = await openReports(await createSalesFixture());
    await pressButton('Export');
    await pressControl('radio', /^Invoice lines/);
    office.isOffline = true;

    await pressButton('Export CSV');

    expect(await screen.findByText('This export needs a connection.')).toBeOnTheScreen();
  });
});

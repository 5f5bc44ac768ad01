import { format, subDays } from 'date-fns';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { buildDemoCompany, type DemoCompany } from '@/dev/seed/demoCompany';
import { buildCustomer, buildPosClass, buildUser } from '@/dev/seed/factories';
import { postDemoHistory } from '@/dev/seed/history';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { SeededRandom } from '@/dev/seed/random';
import { DAY_MS } from '@/domain/dates';
import type { Phone } from '@/tests/e2e/support/phone';
import { openReportsPhone, waitForReport } from '@/tests/e2e/support/reportSteps';
import { expect } from '@/tests/e2e/support/test';
import { createCompanyFixture, signInClient } from '@/tests/support/company';
import { updateServerDocument } from '@/tests/support/server';

import { ARABIC_NAME, captureScreen, LONG_NAME, test } from './capture';

/** Seeds the demo company under unique ids and e-mail addresses, and returns its supervisor. */
async function seedDemoCopy() {
  const prefix = randomUUID().slice(0, 8);
  const demo: DemoCompany = JSON.parse(
    JSON.stringify(buildDemoCompany(new SeededRandom(1)))
      .replaceAll('"demo-', `"${prefix}-`)
      .replaceAll('@example.com', `-${prefix}@example.com`),
  );
  await insertDocuments(demo);
  await postDemoHistory(demo);
  return demo.users.filter((user) => user.role === 'supervisor')[0];
}

/** Posts a year of large sales to eight POS classes, with long and Arabic names. */
async function createYearFixture() {
  const fixture = await createCompanyFixture({
    product: { name: LONG_NAME, unitPrice: 1_234_567 },
  });
  const { companyId, delegate, device, product, otherProduct } = fixture;
  const posClasses = [
    LONG_NAME,
    'بقالات',
    'Kiosk',
    'Café',
    'Hotel',
    'School',
    'Pharmacy',
    'Canteen',
  ].map((name) => buildPosClass({ companyId, name }));
  const customers = posClasses.map(({ id }) =>
    buildCustomer({ companyId, posClassId: id, name: ARABIC_NAME }),
  );
  const users = [buildUser({ companyId, role: 'delegate', name: 'المندوب 2' })];
  await insertDocuments({ posClasses, customers, users });
  await updateServerDocument('products', otherProduct.id, {
    name: 'حليب طويل الأجل',
    unit: 'كرتون',
  });

  const handheld = await signInClient(delegate, device.deviceId);
  const random = new SeededRandom(1);
  for (const weekIndex of range(52)) {
    handheld.fixedTime = Date.now() - (51 - weekIndex) * 7 * DAY_MS;
    await handheld.issueInvoice({
      customerId: customers[(weekIndex % 10) % customers.length].id,
      lines: [product, otherProduct].map(({ id }) => ({
        productId: id,
        qty: random.getInteger(10, 40),
      })),
    });
  }
  await handheld.runSync();
  return fixture;
}

async function choosePreset(phone: Phone, name: string) {
  await phone.tapButton('Custom');
  await phone.chooseOption(name);
  await waitForReport(phone);
}

async function chooseLastDays(phone: Phone, dayCount: number) {
  await phone.tapButton('Custom');
  await phone.chooseOption('Choose dates');
  await phone.tapButton('Type in date');
  const startDateField = phone.page.getByRole('textbox').first();
  await startDateField.fill(format(subDays(Date.now(), dayCount - 1), 'dd/MM/yyyy'));
  await phone.tapButton('Apply');
  await waitForReport(phone);
}

async function captureSection(phone: Phone, heading: string, name: string) {
  await phone.page
    .getByRole('heading', { name: heading, exact: true })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, name);
}

async function captureRecords(
  phone: Phone,
  linkName: string | RegExp,
  expectedText: string | RegExp,
  name: string,
) {
  await phone.tapButton(linkName);
  await expect(phone.getText(expectedText).first()).toBeVisible();
  await captureScreen(phone, name);
  await phone.tapButton('Back');
}

test('reports with a month of history', async ({ openPhone }) => {
  const phone = await openReportsPhone(openPhone, await seedDemoCopy());
  await captureScreen(phone, 'reports-period');
  await captureSection(phone, 'Sales by POS class', 'reports-period-products');
  await captureSection(phone, 'Totals', 'reports-period-totals');
  await captureSection(phone, 'Delegates by sales', 'reports-period-ranking');
  await phone.tapButton('Custom');
  await captureScreen(phone, 'reports-range-sheet');
  await phone.chooseOption('Last month');
  await waitForReport(phone);
  await captureScreen(phone, 'reports-period-month');

  await choosePreset(phone, '12 months');
  await captureRecords(phone, /^Invoices/, /^VAN0/, 'reports-records-invoices');
  await captureRecords(phone, /^Payments/, 'Cash payment', 'reports-records-payments');
  await captureRecords(phone, /^Voided invoices/, 'Void', 'reports-records-voided');
  await phone.chooseOption('Per delegate');
  await captureRecords(phone, 'See all', 'Completed', 'reports-records-tours');
  await phone.tapButton('7 days');
  await waitForReport(phone);
  await captureScreen(phone, 'reports-delegate');
  await captureSection(phone, 'Tours', 'reports-delegate-tours');
  await phone.tapButton(/Change delegate/);
  await captureScreen(phone, 'reports-delegate-sheet');
});

test('reports with a year of large amounts', async ({ openPhone }) => {
  const { admin } = await createYearFixture();
  const phone = await openPhone();
  await phone.signIn(admin.email);
  await phone.tapButton('Account');
  await phone.tapButton('Reports');
  await chooseLastDays(phone, 1);
  await captureScreen(phone, 'reports-period-day');
  await chooseLastDays(phone, 120);
  await captureScreen(phone, 'reports-period-weeks');
  await chooseLastDays(phone, 366);
  await captureScreen(phone, 'reports-year');
  await captureSection(phone, 'Sales by POS class', 'reports-year-classes');
  await captureSection(phone, 'Top 10 products', 'reports-year-products');
  await captureSection(phone, 'Delegates by sales', 'reports-year-ranking');

  await phone.tapButton('Export');
  await captureScreen(phone, 'reports-export');
  await phone.chooseOption(/^Invoice lines/);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Export CSV');
  await expect(phone.getText('This export needs a connection.')).toBeVisible();
  await captureScreen(phone, 'reports-export-offline');
  await phone.page.route(/documents:runQuery/, () => {});
  await phone.setAirplaneMode(false);
  await phone.tapButton('Export CSV');
  await captureScreen(phone, 'reports-export-progress');
});

test('reports without data', async ({ openPhone }) => {
  const { supervisor, delegate } = await createCompanyFixture();
  await updateServerDocument('users', delegate.id, { role: 'supervisor' });
  const phone = await openReportsPhone(openPhone, supervisor);
  await captureScreen(phone, 'reports-state-empty');
  await captureRecords(
    phone,
    /^Invoices/,
    'No invoices in this period',
    'reports-state-no-records',
  );
  await phone.chooseOption('Per delegate');
  await captureScreen(phone, 'reports-state-no-delegates');

  await phone.setAirplaneMode(true);
  await phone.chooseOption('Period');
  await expect(phone.getText(/^Could not refresh/)).toBeVisible();
  await captureScreen(phone, 'reports-state-stale');
  await phone.tapButton('Today');
  await expect(phone.getText('Cannot connect')).toBeVisible();
  await captureScreen(phone, 'reports-state-offline');
  await phone.page.route('**/getReport', () => {});
  await phone.setAirplaneMode(false);
  await phone.tapButton('Custom');
  await phone.chooseOption('Last month');
  await captureScreen(phone, 'reports-state-loading');
});

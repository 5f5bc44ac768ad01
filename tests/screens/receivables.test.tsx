import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import { getPastDate, postOpeningBalance } from '@/tests/support/accounts';
import { createCompanyFixture, signInClient, type CompanyFixture } from '@/tests/support/company';
import { pressButton, pressControl, renderApp } from '@/tests/support/renderApp';

async function createDebtFixture() {
  const fixture = await createCompanyFixture();
  await postOpeningBalance(fixture.customers[0], 10_000, getPastDate(5));
  await postOpeningBalance(fixture.customers[1], 2_500, getPastDate(95));
  return fixture;
}

async function openReceivablesOffline({ supervisor }: CompanyFixture) {
  const office = await signInClient(supervisor);
  office.isOffline = true;
  const { platform } = await renderApp(office);
  await pressControl('tab', 'Reports');
  await pressControl('radio', 'Receivables');
  return platform;
}

it('shows the total debt without a connection', async () => {
  await openReceivablesOffline(await createDebtFixture());

  expect(await screen.findByLabelText('Total customer debt: 125.00 SAR')).toBeOnTheScreen();
});

it('lists only the customers with debt of the chosen age', async () => {
  await openReceivablesOffline(await createDebtFixture());

  await pressButton('Over 90');

  expect(await screen.findByText('Corner Kiosk')).toBeOnTheScreen();
  expect(screen.queryByText('Palm Grocery')).toBeNull();
});

it('opens a customer', async () => {
  await openReceivablesOffline(await createDebtFixture());

  await pressButton(/Corner Kiosk/);

  expect(await screen.findByLabelText('Balance: 25.00 SAR')).toBeOnTheScreen();
});

it('exports one row per customer with debt', async () => {
  const platform = await openReceivablesOffline(await createDebtFixture());

  await pressButton('Export');

  expect(
    Papa.parse(platform.shareCsv.mock.calls[0][0].content, { header: true }).data,
  ).toMatchObject([
    { Customer: 'Palm Grocery', '0–30 days': '100.00', Total: '100.00' },
    { Customer: 'Corner Kiosk', 'Over 90 days': '25.00', Total: '25.00' },
  ]);
});

it('says when no customer has debt', async () => {
  await openReceivablesOffline(await createCompanyFixture());

  expect(await screen.findByText('No customer owes anything')).toBeOnTheScreen();
});

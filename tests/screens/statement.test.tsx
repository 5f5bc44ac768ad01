import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import { getPastDate, postOpeningBalance } from '@/tests/support/accounts';
import { addDelegate, createHandheldFixture, signInClient } from '@/tests/support/company';
import { pressButton, pressControl } from '@/tests/support/renderApp';
import { renderCustomer } from '@/tests/support/renderCustomer';

/** Posts an old opening balance of 10.00, and today the standard sale and a payment of 50.00. */
async function postAccount() {
  const fixture = await createHandheldFixture();
  const { handheld, customer, standardSale } = fixture;
  await postOpeningBalance(customer, 1_000, getPastDate(200));
  await handheld.issueInvoice(standardSale);
  await handheld.recordPayment({ customerId: customer.id, amount: 5_000 });
  await handheld.runSync();
  return fixture;
}

async function openStatement() {
  const { platform } = await renderCustomer((await postAccount()).handheld);
  await pressButton('Statement');
  return platform;
}

it("closes with the customer's balance", async () => {
  await openStatement();

  expect(await screen.findByLabelText('Closing balance: 63.50 SAR')).toBeOnTheScreen();
});

it('shows the balance of a range without activity', async () => {
  await openStatement();
  await pressButton('Custom');

  await pressControl('radio', 'Last month');

  await screen.findByText(/^No activity/);
  expect(screen.getByLabelText('Closing balance: 10.00 SAR')).toBeOnTheScreen();
});

it('shares a PDF', async () => {
  const platform = await openStatement();

  await pressButton('Share PDF');

  expect(platform.sharePdf.mock.calls[0][0].html).toMatch(
    /Cash payment[^]*Closing balance[^]*>63\.50</,
  );
});

it('shares a CSV file from the opening to the closing balance', async () => {
  const platform = await openStatement();

  await pressButton('Share CSV');

  expect(
    Papa.parse(platform.shareCsv.mock.calls[0][0].content, { header: true }).data,
  ).toMatchObject([
    { Description: 'Opening balance', Balance: '10.00' },
    { Description: 'Invoice', Debit: '103.50', Balance: '113.50' },
    { Description: 'Cash payment', Credit: '50.00', Balance: '63.50' },
    { Description: 'Closing balance', Balance: '63.50' },
  ]);
});

it('includes a sale from offline after Retry', async () => {
  const { handheld, standardSale } = await createHandheldFixture();
  handheld.isOffline = true;
  await handheld.issueInvoice(standardSale);
  await renderCustomer(handheld);
  await pressButton('Statement');
  await screen.findByText('Cannot connect');
  handheld.isOffline = false;

  await pressButton('Retry');

  expect(await screen.findByLabelText('Closing balance: 103.50 SAR')).toBeOnTheScreen();
});

it("does not offer to open another delegate's record", async () => {
  const { delegate, device } = await addDelegate(await postAccount());
  await renderCustomer(await signInClient(delegate, device.deviceId));

  await pressButton('Statement');

  await screen.findByText('Cash payment');
  expect(screen.queryByRole('button', { name: /Cash payment/ })).toBeNull();
});

it("opens an entry's record in the office", async () => {
  await renderCustomer(await signInClient((await postAccount()).admin));
  await pressButton('Statement');

  await pressButton(/Balance 113\.50/);

  expect(await screen.findByLabelText('Total: 103.50 SAR')).toBeOnTheScreen();
});

it("lists the opening balance in the office's customer history", async () => {
  await renderCustomer(await signInClient((await postAccount()).admin));

  expect(await screen.findByText('Opening balance')).toBeOnTheScreen();
});

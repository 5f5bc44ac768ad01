import { screen } from '@testing-library/react-native';

import { reversePayment } from '@/tests/support/accounts';
import { createHandheldFixture, signInClient } from '@/tests/support/company';
import { fillField, pressButton, pressControl } from '@/tests/support/renderApp';
import { renderCustomer } from '@/tests/support/renderCustomer';
import { getServerBalance } from '@/tests/support/server';

/** Posts a cheque that settles a balance of 50.00. */
async function postCheque() {
  const { handheld, customer, supervisor } = await createHandheldFixture({
    customer: { balance: 5_000 },
  });
  const payment = await handheld.recordPayment({
    customerId: customer.id,
    amount: 5_000,
    method: 'cheque',
  });
  await handheld.runSync();
  return { handheld, customer, payment, office: await signInClient(supervisor) };
}

async function openReversalSheet() {
  const fixture = await postCheque();
  await renderCustomer(fixture.office);
  await pressButton(/Cheque payment/);
  await pressButton('Reverse payment');
  await screen.findByLabelText('Reason');
  return fixture;
}

it('restores the balance', async () => {
  const { customer } = await openReversalSheet();
  await pressControl('radio', 'Bounced cheque');

  await pressButton('Reverse payment');

  await screen.findByText(/^Reversed by Supervisor 1/);
  expect(await getServerBalance(customer.id)).toBe(5_000);
});

it('requires a reason', async () => {
  await openReversalSheet();

  await pressButton('Reverse payment');

  expect(await screen.findByText('Required')).toBeOnTheScreen();
});

it('keeps the reason when there is no connection', async () => {
  const { office } = await openReversalSheet();
  await fillField('Reason', 'Wrong customer');
  office.isOffline = true;

  await pressButton('Reverse payment');

  await screen.findByText(/^Saving needs a connection/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong customer');
});

describe.each([/Cheque payment/, /Payment reversed/])('the record %s', (rowName) => {
  it('tells the delegate who reversed the payment and why', async () => {
    const { handheld, office, payment } = await postCheque();
    await reversePayment(office, payment.id);
    await renderCustomer(handheld);

    await pressButton(rowName);

    expect(await screen.findByText(/^Reversed by Supervisor 1/)).toBeOnTheScreen();
    expect(screen.getByText('Bounced cheque')).toBeOnTheScreen();
  });

  it('offers no second reversal', async () => {
    const { office, payment } = await postCheque();
    await reversePayment(office, payment.id);
    await renderCustomer(office);

    await pressButton(rowName);

    await screen.findByText('Bounced cheque');
    expect(screen.queryByRole('button', { name: 'Reverse payment' })).toBeNull();
  });
});

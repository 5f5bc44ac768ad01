import { fireEvent, screen } from '@testing-library/react-native';

import { createHandheldFixture } from '@/tests/support/company';
import { fillField, pressButton, pressControl, renderApp } from '@/tests/support/renderApp';

async function openVisitOffline(options = {}, adapters = {}) {
  const fixture = await createHandheldFixture(options);
  fixture.handheld.isOffline = true;
  const { platform } = await renderApp(fixture.handheld, adapters);
  await pressControl('tab', 'Customers');
  await pressButton(/Palm Grocery/);
  return { ...fixture, platform };
}

async function draftInvoice(quantity = '4') {
  await pressButton('New invoice');
  await pressButton(/^Orange juice/);
  await fillField('Quantity', quantity);
  await pressButton('Set quantity');
}

describe('issuing an invoice', () => {
  it('case 2: issues one invoice when the button is tapped twice', async () => {
    const { handheld } = await openVisitOffline();
    await draftInvoice();
    await pressButton('Issue');
    const creditButton = await screen.findByRole('button', { name: 'On credit' });

    fireEvent.press(creditButton);
    fireEvent.press(creditButton);

    expect(await screen.findByText(/^VAN01-\d{8}-0001$/)).toBeOnTheScreen();
    expect(handheld.pendingCount).toBe(1);
  });

  it('case 12: accepts a quantity with a decimal comma', async () => {
    await openVisitOffline();

    await draftInvoice('1,5');

    expect(await screen.findByLabelText('Total: 38.81 SAR')).toBeOnTheScreen();
  });

  it('case 13: accepts a quantity in Arabic digits', async () => {
    await openVisitOffline({ product: { unitPrice: 400 }, posClass: { discountPct: 0 } });

    await draftInvoice('١٢٫٥');

    expect(await screen.findByLabelText('Total: 57.50 SAR')).toBeOnTheScreen();
  });

  it('refuses a quantity with four decimals', async () => {
    await openVisitOffline();

    await draftInvoice('1.2345');

    expect(await screen.findByText(/at most 3 decimals/)).toBeOnTheScreen();
  });

  it('warns when a sale exceeds the credit limit', async () => {
    await openVisitOffline({ customer: { creditLimit: 10000 } });
    await draftInvoice();

    await pressButton('Issue');

    expect(await screen.findByText('Over the credit limit by 3.50')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'On credit' })).toBeEnabled();
  });

  it('disables credit above the limit when the company blocks it', async () => {
    await openVisitOffline({ customer: { creditLimit: 0 }, company: { creditPolicy: 'block' } });
    await draftInvoice();

    await pressButton('Issue');

    expect(await screen.findByRole('button', { name: 'On credit' })).toBeDisabled();
  });

  it('says that the sale was not saved when storage is full', async () => {
    const { handheld } = await openVisitOffline();
    await draftInvoice();
    await pressButton('Issue');
    jest.spyOn(handheld.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('On credit');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  });

  it('case 6: keeps the invoice pending when printing fails', async () => {
    const printDocument = jest.fn().mockRejectedValue(new Error('No print service'));
    const { handheld } = await openVisitOffline({}, { printDocument });
    await draftInvoice();
    await pressButton('Issue');
    await pressButton('On credit');

    await pressButton('Print');

    expect(await screen.findByText('Could not print')).toBeOnTheScreen();
    expect(handheld.pendingCount).toBe(1);
  });

  it('case 8: shows the same tax on the screen and on paper', async () => {
    const { platform } = await openVisitOffline({
      company: { taxRate: 9.975 },
      product: { unitPrice: 14000 },
      posClass: { discountPct: 0 },
    });
    await draftInvoice('1');
    await pressButton('Issue');
    await pressButton('On credit');

    await pressButton('Print');

    expect(screen.getByLabelText('Tax 9.975%: 13.97')).toBeOnTheScreen();
    expect(platform.printDocument.mock.calls[0][0].html).toMatch(/>13\.97<[^]*>153\.97 SAR</);
  });
});

describe('recording a payment', () => {
  it('case 4: does not ask about an overpayment for an invoice issued offline', async () => {
    await openVisitOffline();
    await draftInvoice();
    await pressButton('Issue');
    await pressButton('On credit');
    await screen.findByRole('button', { name: 'Print' });

    await pressButton('Record payment');
    await pressButton('Save payment');

    expect(await screen.findByLabelText('New balance: 0.00')).toBeOnTheScreen();
  });

  it('asks before recording more than the balance', async () => {
    const { handheld } = await openVisitOffline({ customer: { balance: 5000 } });
    await pressButton('Record payment');
    await fillField('Amount', '60');

    await pressButton('Save payment');

    expect(await screen.findByText(/10\.00 SAR more than the customer owes/)).toBeOnTheScreen();
    expect(handheld.pendingCount).toBe(0);
  });

  it('records a confirmed overpayment', async () => {
    await openVisitOffline({ customer: { balance: 5000 } });
    await pressButton('Record payment');
    await fillField('Amount', '60');
    await pressButton('Save payment');

    await pressButton('Record overpayment');

    expect(await screen.findByLabelText('New balance: −10.00')).toBeOnTheScreen();
  });

  it('refuses an amount of zero', async () => {
    await openVisitOffline();
    await pressButton('Record payment');
    await fillField('Amount', '0');

    await pressButton('Save payment');

    expect(await screen.findByText('The amount must be more than 0')).toBeOnTheScreen();
  });
});

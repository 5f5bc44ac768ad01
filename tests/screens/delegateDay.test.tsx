import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addDaysToDate, DAY_MS, toBusinessDate } from '@/domain/dates';
import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { addTour, createHandheldFixture } from '@/tests/support/company';
import { fillField, pressButton, pressControl, renderApp } from '@/tests/support/renderApp';
import { createRejectedInvoice } from '@/tests/support/scenarios';
import { updateServerDocument } from '@/tests/support/server';

const RUNNING_TOUR = { state: 'in_progress', startedAt: 1 } as const;

async function renderTour(tourFields, options = {}) {
  const fixture = await createHandheldFixture(options);
  await addTour(fixture, tourFields);
  await renderApp(fixture.handheld);
}

describe('Today', () => {
  it('shows an earlier tour that is still in progress', async () => {
    await renderTour({ ...RUNNING_TOUR, date: addDaysToDate(toBusinessDate(Date.now()), -1) });

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  it('does not show a cancelled tour', async () => {
    await renderTour({ state: 'cancelled' });

    expect(await screen.findByText('No tour assigned for today')).toBeOnTheScreen();
  });

  it('says how many stops will be missed before ending a tour', async () => {
    await renderTour(RUNNING_TOUR);

    await pressButton('End tour');

    expect(await screen.findByText(/^3 stops will be marked as missed/)).toBeOnTheScreen();
  });

  it('opens the maps app for the next stop', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderTour(RUNNING_TOUR);

    await pressButton('Directions');

    expect(openUrl).toHaveBeenCalledWith('geo:0,0?q=21.6,39.15');
  });

  it('warns when the device clock is wrong', async () => {
    const { handheld } = await createHandheldFixture();
    handheld.fixedTime = Date.now() + DAY_MS;

    await renderApp(handheld);

    expect(await screen.findByText('This device’s clock is wrong')).toBeOnTheScreen();
  });
});

describe('Visit', () => {
  it('requires a reason to skip a stop', async () => {
    await renderTour(RUNNING_TOUR);
    await pressButton('Open visit');
    await pressButton('Skip');

    await pressButton('Skip stop');

    expect(await screen.findByText('Required')).toBeOnTheScreen();
  });

  it("repeats the last order at today's prices", async () => {
    const { handheld, standardSale, product } = await createHandheldFixture();
    await handheld.issueInvoice(standardSale);
    await handheld.runSync();
    await updateServerDocument('products', product.id, { unitPrice: 3000 });
    await renderApp(handheld);
    await pressControl('tab', 'Customers');
    await pressButton(/Palm Grocery/);

    await pressButton(/Repeat last order/);

    expect(await screen.findByLabelText('Subtotal: 120.00')).toBeOnTheScreen();
  });
});

describe('Invoices', () => {
  it('filters by status', async () => {
    const { handheld, standardSale, customers } = await createHandheldFixture();
    await handheld.issueInvoice(standardSale);
    const invoice = await handheld.issueInvoice({ ...standardSale, customerId: customers[1].id });
    await voidInvoice(handheld.delegateWorkspace, {
      invoiceId: invoice.id,
      reason: 'Mistake',
      isMoneyReturned: false,
    });
    await renderApp(handheld);
    await pressControl('tab', 'Invoices');

    await pressButton(/^Issued$/);

    expect(await screen.findByText('Palm Grocery')).toBeOnTheScreen();
    expect(screen.queryByText('Corner Kiosk')).not.toBeOnTheScreen();
  });

  it('offers no void for an invoice of an earlier date', async () => {
    const { handheld, standardSale } = await createHandheldFixture();
    handheld.fixedTime = Date.now() - 10 * DAY_MS;
    await handheld.issueInvoice(standardSale);
    handheld.fixedTime = null;
    await renderApp(handheld);
    await pressControl('tab', 'Invoices');
    await pressButton('7 days');
    await pressControl('radio', 'All dates');

    await pressButton(/Palm Grocery/);

    expect(await screen.findByRole('button', { name: 'Print' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Void invoice' })).not.toBeOnTheScreen();
  });

  it('asks whether the money was returned when a paid invoice is voided', async () => {
    const { handheld, standardSale } = await createHandheldFixture();
    await handheld.issueInvoice({ ...standardSale, terms: 'cash' });
    await renderApp(handheld);
    await pressControl('tab', 'Invoices');
    await pressButton(/Palm Grocery/);

    await pressButton('Void invoice');

    expect(await screen.findByText('Was the 103.50 SAR paid given back?')).toBeOnTheScreen();
  });
});

describe('Sync', () => {
  it('lists a rejected invoice with its reason', async () => {
    const fixture = await createHandheldFixture();
    await createRejectedInvoice(fixture);
    await renderApp(fixture.handheld);

    await pressControl('tab', /Sync/);

    expect(await screen.findByText('Orange juice is no longer active')).toBeOnTheScreen();
  });

  it('posts a rejected invoice with "Try again"', async () => {
    const fixture = await createHandheldFixture();
    await createRejectedInvoice(fixture);
    await updateServerDocument('products', fixture.product.id, { active: true });
    await renderApp(fixture.handheld);
    await pressControl('tab', /Sync/);
    await pressButton('View');

    await pressButton('Try again');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('Account', () => {
  it('says how many changes are unsent before signing out', async () => {
    const { handheld, standardSale } = await createHandheldFixture();
    handheld.isOffline = true;
    await handheld.issueInvoice(standardSale);
    await renderApp(handheld);
    await pressButton('Account');

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 change is not sent yet/)).toBeOnTheScreen();
  });

  it('shows a field error for a wrong current password', async () => {
    await renderApp((await createHandheldFixture()).handheld);
    await pressButton('Account');
    await pressButton('Change password');
    await fillField('Current password', 'wrong password');
    await fillField('New password', 'a new password');
    await fillField('Repeat new password', 'a new password');

    await pressButton('Save');

    expect(await screen.findByText('This is not your current password')).toBeOnTheScreen();
  });
});

it('offers a restart and reports the error when rendering fails', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { handheld } = await createHandheldFixture();
  handheld.isOffline = true;
  await renderApp(handheld);

  handheld.delegateWorkspace.delegate.projection.setState({ tours: null });

  expect(await screen.findByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  expect(handheld.reportedErrors).toHaveLength(1);
});

import { screen } from '@testing-library/react-native';

import * as vanText from '@/lib/vanText';
import { createHandheldFixture } from '@/tests/support/company';
import { fillField, pressButton, pressControl, renderApp } from '@/tests/support/renderApp';
import { createLoadedVanFixture } from '@/tests/support/vanFixtures';

async function openEditor({ handheld }) {
  handheld.isOffline = true;
  await renderApp(handheld);
  await pressControl('tab', 'Customers');
  await pressButton(/Palm Grocery/);
  await pressButton('New invoice');
}

async function typeOrangeJuiceQuantity(quantity: string) {
  await pressButton(/^Orange juice/);
  await fillField('Quantity', quantity);
  await pressButton('Set quantity');
}

afterEach(() => jest.restoreAllMocks());

describe('Van stock', () => {
  it('subtracts a sale that is not synced', async () => {
    const { handheld, product, customer } = await createLoadedVanFixture();
    handheld.isOffline = true;
    await handheld.issueInvoice({
      customerId: customer.id,
      lines: [{ productId: product.id, qty: 2.5 }],
    });
    await renderApp(handheld);

    await pressButton(/^Van stock/);

    expect(await screen.findByText('7.5')).toBeOnTheScreen();
  });

  it('shows the no-match state for a product that is not on the van', async () => {
    await renderApp((await createLoadedVanFixture()).handheld);
    await pressButton(/^Van stock/);

    await fillField('Search name or SKU', 'rice');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});

describe('stock in the invoice editor', () => {
  it('is absent when the company does not track it', async () => {
    await openEditor(await createHandheldFixture());

    await screen.findByText('Orange juice');

    expect(screen.queryByText(/on the van/i)).toBeNull();
  });

  it('omits a sold-out product from "On the van"', async () => {
    const fixture = await createLoadedVanFixture();
    const lines = [{ productId: fixture.otherProduct.id, qty: 6 }];
    await fixture.handheld.issueInvoice({ customerId: fixture.customer.id, lines });
    await openEditor(fixture);

    await pressButton('On the van');

    expect(await screen.findByText('10 on the van')).toBeOnTheScreen();
    expect(screen.queryByText('Mango nectar')).toBeNull();
  });

  it('warns in the row when the quantity exceeds the stock', async () => {
    await openEditor(await createLoadedVanFixture());

    await typeOrangeJuiceQuantity('11');

    expect(await screen.findByText('Only 10 on the van')).toBeOnTheScreen();
  });

  it('issues a sale that exceeds the stock after a warning', async () => {
    const fixture = await createLoadedVanFixture();
    await openEditor(fixture);
    await typeOrangeJuiceQuantity('11');
    await pressButton('Issue');
    await screen.findByText(/Orange juice: 11 sold, 10 recorded/);

    await pressButton('On credit');

    await screen.findByRole('button', { name: 'Print' });
    expect(fixture.handheld.pendingCount).toBe(1);
  });

  it('renders only the row whose quantity changes', async () => {
    await openEditor(await createLoadedVanFixture());
    await pressButton('Add Orange juice');
    const describeAvailability = jest.spyOn(vanText, 'describeAvailability');

    await pressButton('Add Orange juice');

    expect(describeAvailability.mock.calls).toEqual([[10, 2]]);
  });
});

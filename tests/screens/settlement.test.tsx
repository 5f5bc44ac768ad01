import { fireEvent, screen } from '@testing-library/react-native';

import { endTour, startTour } from '@/services/sales/tours';
import { addTour, createHandheldFixture } from '@/tests/support/company';
import { fillField, pressButton, renderApp } from '@/tests/support/renderApp';
import { createLoadedVanFixture, postShortSettlement } from '@/tests/support/vanFixtures';

/** Opens the form offline, after a cash payment of 50.00. */
async function openSettlementForm(createFixture = createHandheldFixture) {
  const { handheld, customer } = await createFixture();
  handheld.isOffline = true;
  await handheld.recordPayment({ customerId: customer.id, amount: 5000 });
  const { platform } = await renderApp(handheld);
  await pressButton(/^Unsettled cash/);
  await pressButton('Settle the day');
  return { handheld, platform };
}

async function openConfirmation(countedCash: string) {
  await fillField('Counted cash', countedCash);
  await pressButton('Submit settlement');
}

describe('the settlement form', () => {
  it('opens from a completed tour with the day’s returns', async () => {
    const fixture = await createHandheldFixture();
    const { handheld } = fixture;
    const tour = await addTour(fixture);
    await handheld.runSync();
    await startTour(handheld.delegateWorkspace, tour.id);
    const invoice = await handheld.issueInvoice(fixture.standardSale);
    await handheld.returnGoods(invoice.id, [{ lineIndex: 0, qty: 1, condition: 'sellable' }]);
    await endTour(handheld.delegateWorkspace, tour.id);
    await renderApp(handheld);

    await pressButton('Settle the day');

    expect(await screen.findByLabelText('Returns: 25.88')).toBeOnTheScreen();
  });

  it('subtracts an expense from the expected cash', async () => {
    await openSettlementForm();
    await fillField('Counted cash', '48');

    await pressButton('Add expense');
    await fillField('What was it for?', 'Parking');
    await fillField('Amount', '5');
    await pressButton('Save');

    expect(await screen.findByLabelText('Cash difference: +3.00')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Required'],
    ['-1', 'The amount cannot be negative'],
  ])('refuses the counted cash "%s"', async (countedCash, expectedMessage) => {
    await openSettlementForm();

    await openConfirmation(countedCash);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('queues one settlement when Submit is tapped twice', async () => {
    const { handheld } = await openSettlementForm();
    await openConfirmation('48');
    const submitButton = await screen.findByRole('button', { name: 'Submit' });

    fireEvent.press(submitButton);
    fireEvent.press(submitButton);

    await screen.findByText('Awaiting approval');
    expect(handheld.delegateWorkspace.delegate.projection.getState().settlements.size).toBe(1);
  });

  it('keeps the count when storage is full', async () => {
    const { handheld } = await openSettlementForm();
    await openConfirmation('48');
    jest.spyOn(handheld.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Submit');

    await screen.findByText(/^Not saved/);
    expect(screen.getByLabelText('Cash difference: −2.00')).toBeOnTheScreen();
  });

  it('prints the submitted settlement', async () => {
    const { platform } = await openSettlementForm();
    await openConfirmation('48');
    await pressButton('Submit');

    await pressButton('Print');

    expect(platform.printDocument.mock.calls[0][0].html).toMatch(/Cash difference[^]*?>−2\.00</);
  });
});

describe('the goods count', () => {
  beforeEach(async () => {
    await openSettlementForm(createLoadedVanFixture);
    await pressButton('Count goods');
  });

  it('keeps a count of 0 when the rest is counted as expected', async () => {
    await pressButton(/^Orange juice/);
    await fillField('Counted quantity', '0');
    await pressButton('Set count');

    await pressButton('All the rest as expected');

    expect(await screen.findByLabelText('Count of Mango nectar: 6')).toBeOnTheScreen();
    expect(screen.getByText('Difference −10')).toBeOnTheScreen();
  });

  it('names the uncounted products in the confirmation', async () => {
    await pressButton('As expected: Orange juice');
    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

    await openConfirmation('50');

    expect(await screen.findByText('1 product is not counted')).toBeOnTheScreen();
  });

  it('asks before leaving discards the count', async () => {
    await pressButton('All the rest as expected');
    await pressButton('Done');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('an earlier settlement', () => {
  it('shows the supervisor’s approval note', async () => {
    const fixture = await createLoadedVanFixture();
    const { id, number } = await postShortSettlement(fixture);
    await fixture.office.callFunction('approveSettlement', { id, note: 'Recounted together' });
    await renderApp(fixture.handheld);

    await pressButton(/^Unsettled cash/);
    await pressButton(new RegExp(number));

    expect(await screen.findByText(/Recounted together/)).toBeOnTheScreen();
  });
});

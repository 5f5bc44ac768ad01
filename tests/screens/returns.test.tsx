import { fireEvent, screen } from '@testing-library/react-native';

import type { HeadlessClient } from '@/dev/headless/headlessClient';
import { createReturnFixture, ONE_CARTON } from '@/tests/support/accounts';
import { createHandheldFixture, signInClient } from '@/tests/support/company';
import { fillField, pressButton, pressControl } from '@/tests/support/renderApp';
import { renderCustomer } from '@/tests/support/renderCustomer';
import { createRejectedInvoice } from '@/tests/support/scenarios';

const INVOICE_NUMBER = /^VAN01-\d{8}-0001/;

async function openReturnOffline() {
  const { handheld, standardSale } = await createHandheldFixture();
  handheld.isOffline = true;
  await handheld.issueInvoice(standardSale);
  await renderCustomer(handheld);
  await pressButton(INVOICE_NUMBER);
  await pressButton('Return goods');
  return { handheld };
}

async function typeQuantities(sellable: string, damaged: string) {
  await pressButton(/^Orange juice/);
  await fillField('Sellable', sellable);
  await fillField('Damaged', damaged);
  await pressButton('Set quantities');
}

async function chooseReason() {
  await pressButton('Continue');
  await pressControl('radio', 'Not sold');
}

function listCreditNotes({ delegateWorkspace }: HeadlessClient) {
  return [...delegateWorkspace.delegate.projection.getState().creditNotes.values()];
}

describe('the return form', () => {
  it('shows the credit for the selected quantity', async () => {
    await openReturnOffline();

    await pressButton('Add sellable Orange juice');

    expect(await screen.findByLabelText('Credit: 25.88 SAR')).toBeOnTheScreen();
  });

  it('selects only what is left after an earlier return', async () => {
    await renderCustomer((await createReturnFixture()).handheld);
    await pressButton(INVOICE_NUMBER);
    await pressButton('Return goods');

    await pressButton('Return all');

    expect(await screen.findByLabelText('Credit: 77.62 SAR')).toBeOnTheScreen();
  });

  it('stops the damaged stepper when the whole line is selected as sellable', async () => {
    await openReturnOffline();

    await pressButton('Return all');

    expect(screen.getByRole('button', { name: 'Add damaged Orange juice' })).toBeDisabled();
  });

  it('refuses typed quantities that exceed the sale', async () => {
    await openReturnOffline();

    await typeQuantities('3', '2');

    expect(await screen.findByText('At most 4 can come back in total')).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    await openReturnOffline();
    await pressButton('Return all');
    await pressButton('Continue');

    await pressButton('Issue credit note');

    expect(await screen.findByText('Required')).toBeOnTheScreen();
  });

  it('records a line in both conditions', async () => {
    const { handheld } = await openReturnOffline();
    await typeQuantities('2', '0,5');
    await chooseReason();

    await pressButton('Issue credit note');

    await screen.findByText(/-C0001$/);
    expect(listCreditNotes(handheld)[0].lines).toMatchObject([
      { qty: 2, condition: 'sellable' },
      { qty: 0.5, condition: 'damaged' },
    ]);
  });

  it('issues one credit note when the button is tapped twice', async () => {
    const { handheld } = await openReturnOffline();
    await pressButton('Add sellable Orange juice');
    await chooseReason();
    const issueButton = screen.getByRole('button', { name: 'Issue credit note' });

    fireEvent.press(issueButton);
    fireEvent.press(issueButton);

    await screen.findByText(/-C0001$/);
    expect(listCreditNotes(handheld)).toHaveLength(1);
  });

  it('says that the return was not saved when storage is full', async () => {
    const { handheld } = await openReturnOffline();
    await pressButton('Return all');
    await chooseReason();
    jest.spyOn(handheld.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Issue credit note');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  });

  it('asks before discarding the selected quantities', async () => {
    await openReturnOffline();
    await pressButton('Return all');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a credit note', () => {
  it("prints its invoice's number, the credit and the reason", async () => {
    const { platform } = await renderCustomer((await createReturnFixture()).handheld);
    await pressButton(/Credit note/);

    await pressButton('Print');

    expect(platform.printDocument.mock.calls[0][0].html).toMatch(
      /-0001<[^]*>25\.88 SAR<[^]*Reason for return: Not needed/,
    );
  });

  it('replaces the Void button of its invoice with the reason', async () => {
    await renderCustomer((await createReturnFixture()).handheld);

    await pressButton(INVOICE_NUMBER);

    expect(await screen.findByText('This invoice can no longer be voided')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Void invoice' })).toBeNull();
  });

  it('opens from its invoice in the office', async () => {
    await renderCustomer(await signInClient((await createReturnFixture()).supervisor));
    await pressButton(INVOICE_NUMBER);
    await screen.findByText('Credit notes');

    await pressButton(/Credit note/);

    expect(await screen.findByLabelText('Credit: 25.88 SAR')).toBeOnTheScreen();
  });

  it('says that it is not counted while its invoice is rejected', async () => {
    const fixture = await createHandheldFixture();
    const { invoice } = await createRejectedInvoice(fixture);
    await fixture.handheld.returnGoods(invoice.id, ONE_CARTON);
    await renderCustomer(fixture.handheld);

    await pressButton(/Credit note/);

    expect(await screen.findByText('Its invoice is rejected')).toBeOnTheScreen();
  });

  it('says that it is not counted after its invoice was dismissed', async () => {
    const fixture = await createHandheldFixture();
    const { invoice, rejectionId } = await createRejectedInvoice(fixture);
    await fixture.handheld.returnGoods(invoice.id, ONE_CARTON);
    await fixture.handheld.runSync();
    const office = await signInClient(fixture.supervisor);
    await office.callFunction('resolveRejection', {
      rejectionId,
      decision: 'dismissed',
      note: 'Checked',
    });
    await renderCustomer(office);

    await pressButton(/Credit note/);

    expect(await screen.findByText('Its invoice was dismissed')).toBeOnTheScreen();
  });
});

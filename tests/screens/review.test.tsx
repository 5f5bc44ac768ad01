import { screen } from '@testing-library/react-native';

import { voidInvoice } from '@/services/sales/invoiceCorrections';
import {
  createHandheldFixture,
  signInClient,
  STANDARD_TOTAL,
  type CompanyFixture,
} from '@/tests/support/company';
import { fillField, pressButton, pressControl, renderApp } from '@/tests/support/renderApp';
import { createRejectedInvoice, postModifiedSale } from '@/tests/support/scenarios';
import { getServerBalance } from '@/tests/support/server';

async function openReview({ supervisor }: CompanyFixture) {
  await renderApp(await signInClient(supervisor));
  await pressControl('tab', 'Tours');
  await pressButton('Review, 1 open item');
}

async function openRejectedInvoice() {
  const fixture = await createHandheldFixture();
  const { rejectionId } = await createRejectedInvoice(fixture);
  await openReview(fixture);
  await screen.findByText('Orange juice is no longer active');
  return { ...fixture, rejectionId };
}

async function submitDecision(label: 'Accept' | 'Dismiss', reason: string) {
  await pressButton(label);
  await fillField('Reason', reason);
  await pressButton(label);
}

describe('Review', () => {
  it('adds an accepted invoice to the balance', async () => {
    const { customer } = await openRejectedInvoice();

    await submitDecision('Accept', 'Last stock');

    await screen.findByText('Nothing to review');
    expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
  });

  it('shows who dismissed a record, when and why', async () => {
    await openRejectedInvoice();
    await submitDecision('Dismiss', 'Goods returned');

    await pressButton('Decided');

    expect(await screen.findByText('Dismissed by Supervisor 1')).toBeOnTheScreen();
    expect(screen.getByText(/\d\d:\d\d · Goods returned$/)).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    await openRejectedInvoice();

    await submitDecision('Accept', ' ');

    expect(await screen.findByText('Required')).toBeOnTheScreen();
  });

  it('reports a decision that another user has preceded', async () => {
    const { admin, rejectionId } = await openRejectedInvoice();
    const adminClient = await signInClient(admin);
    await adminClient.callFunction('resolveRejection', {
      rejectionId,
      decision: 'dismissed',
      note: 'Duplicate',
    });

    await submitDecision('Accept', 'Last stock');

    expect(await screen.findByText('This record was already closed')).toBeOnTheScreen();
  });

  it('does not offer to accept a miscalculated invoice', async () => {
    const fixture = await createHandheldFixture();
    await postModifiedSale(fixture, ({ payload }) => {
      payload.invoice.total = 1;
    });

    await openReview(fixture);

    await screen.findByText('The totals do not match the lines');
    expect(screen.queryByText('Accept')).toBeNull();
  });

  it('records who acknowledged a void', async () => {
    const fixture = await createHandheldFixture();
    const { handheld, standardSale } = fixture;
    const { id: invoiceId } = await handheld.issueInvoice(standardSale);
    await voidInvoice(handheld.delegateWorkspace, {
      invoiceId,
      reason: 'Wrong customer',
      isMoneyReturned: false,
    });
    await handheld.runSync();
    await openReview(fixture);

    await pressButton('Acknowledge');
    await screen.findByText('Nothing to review');
    await pressButton('Decided');

    expect(await screen.findByText('Acknowledged by Supervisor 1')).toBeOnTheScreen();
  });
});

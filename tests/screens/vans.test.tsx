import { fireEvent, screen } from '@testing-library/react-native';

import { firestore } from '@/functions/src/common/admin';
import { writeOpeningBalance } from '@/functions/src/posting/customerBalances';
import { createAdminFixture } from '@/tests/support/organization';
import { fillField, pressButton, pressControl, renderApp } from '@/tests/support/renderApp';
import { getServerDocument } from '@/tests/support/server';
import {
  createLoadedVanFixture,
  postShortSettlement,
  type LoadedVanFixture,
} from '@/tests/support/vanFixtures';

describe('the supervisor', () => {
  let fixture: LoadedVanFixture;
  beforeEach(async () => {
    fixture = await createLoadedVanFixture();
  });

  async function openVans() {
    await renderApp(fixture.office);
    await pressControl('tab', 'Tours');
    await pressButton(/^Vans/);
  }

  async function openVan() {
    await openVans();
    await pressButton(/Delegate 1/);
  }

  async function openSettlementReview() {
    await openVans();
    await pressControl('radio', 'To approve · 1');
    await pressButton(/Delegate 1/);
  }

  async function getServerStock() {
    return (await getServerDocument('vans', fixture.delegate.id)).stock;
  }

  it('sees the unsettled cash of all vans', async () => {
    await fixture.handheld.recordPayment({ customerId: fixture.customer.id, amount: 5000 });
    await fixture.handheld.runSync();

    await openVans();

    expect(await screen.findByLabelText('Unsettled cash: 50.00 SAR')).toBeOnTheScreen();
  });

  it('opens the lines of a movement', async () => {
    await openVan();

    await pressControl('radio', 'Movements');
    await pressButton(/Loaded/);

    expect(await screen.findByText('+10 carton')).toBeOnTheScreen();
  });

  it('loads a van from an edited copy of the previous load', async () => {
    await openVan();
    await pressButton('Load');

    await pressButton('Repeat previous load');
    await pressButton('Add Orange juice');
    await pressButton('Save load');

    await screen.findByRole('button', { name: 'Unload' });
    expect(await getServerStock()).toEqual({
      [fixture.product.id]: 21,
      [fixture.otherProduct.id]: 12,
    });
  });

  it('unloads the counted goods when a shortage awaits approval', async () => {
    const { id } = await postShortSettlement(fixture);
    await openVan();
    await pressButton('Unload');

    await pressButton('Everything on the van');
    await pressButton('Save unload');
    await screen.findByText('Unload saved');
    await fixture.office.callFunction('approveSettlement', { id, note: null });

    expect(await getServerStock()).toEqual({});
  });

  it('adds a scanned product to a load', async () => {
    await openVan();
    await pressButton('Load');
    await screen.findByRole('button', { name: 'Scan products' });

    fireEvent(screen.getByRole('searchbox'), 'submitEditing', { nativeEvent: { text: 'BEV-001' } });

    expect(await screen.findByLabelText('Quantity of Orange juice: 1')).toBeOnTheScreen();
  });

  it('keeps a load that cannot be saved offline', async () => {
    await openVan();
    await pressButton('Load');
    await pressButton('Add Orange juice');
    fixture.office.isOffline = true;

    await pressButton('Save load');

    await screen.findByText(/^Saving needs a connection/);
    expect(screen.getByLabelText('Quantity of Orange juice: 1')).toBeOnTheScreen();
  });

  it('is asked before leaving discards a load', async () => {
    await openVan();
    await pressButton('Load');
    await pressButton('Add Orange juice');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('sees only the payments that belong to a settlement', async () => {
    await postShortSettlement(fixture);
    await fixture.handheld.recordPayment({ customerId: fixture.customers[1].id, amount: 700 });
    await fixture.handheld.runSync();

    await openSettlementReview();

    expect(await screen.findByText('Palm Grocery')).toBeOnTheScreen();
    expect(screen.queryByText('Corner Kiosk')).toBeNull();
  });

  it('approves a settlement with a note', async () => {
    const { id } = await postShortSettlement(fixture);
    await openSettlementReview();

    await pressButton('Approve');
    await fillField('Note (optional)', 'Recounted together');
    await pressButton('Approve settlement');

    await screen.findByText('Approved by Supervisor 1');
    expect((await getServerDocument('settlements', id)).resolution.note).toBe('Recounted together');
  });
});

describe('the admin', () => {
  it('turns van stock on', async () => {
    const { adminClient, companyId } = await createAdminFixture();
    await renderApp(adminClient);
    await pressButton('Account');
    await pressButton('Company settings');

    await pressControl('switch', 'Track van stock');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect((await getServerDocument('companies', companyId)).tracksVanStock).toBe(true);
  });

  it('cannot edit the currency after an opening balance', async () => {
    const { adminClient, admin, customer } = await createAdminFixture();
    const batch = firestore.batch();
    writeOpeningBalance(batch, customer, {
      amount: 100,
      businessDate: '2026-01-01',
      userId: admin.id,
    });
    await batch.commit();
    await renderApp(adminClient);

    await pressButton('Account');
    await pressButton('Company settings');

    expect(await screen.findByText(/The currency is fixed/)).toBeOnTheScreen();
  });

  it('sees a van without Load while stock is not tracked', async () => {
    await renderApp((await createAdminFixture()).adminClient);

    await pressButton('Account');
    await pressButton('Vans');
    await pressButton(/Delegate 1/);

    await screen.findByText('No settlements yet');
    expect(screen.queryByRole('button', { name: 'Load' })).toBeNull();
  });
});

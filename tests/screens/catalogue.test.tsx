import { screen } from '@testing-library/react-native';

import { buildPosClass, buildProduct } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import {
  addToReplica,
  createEmptyCompanyAdmin,
  createOfficeFixture,
} from '@/tests/support/catalogue';
import { signInClient } from '@/tests/support/company';
import { fillField, pressButton, pressControl, renderApp } from '@/tests/support/renderApp';
import { dropNextResponse } from '@/tests/support/scenarios';

async function openCatalogue(options = {}) {
  const fixture = await createOfficeFixture(options);
  await renderApp(fixture.office);
  await pressControl('tab', 'Catalogue');
  return fixture;
}

async function fillNewProduct(sku = 'DRY-001') {
  await pressButton('Add product');
  await fillField('Name', 'Basmati rice');
  await fillField('SKU', sku);
  await fillField('Unit', 'bag');
  await fillField('Unit price', '42.5');
}

describe('products', () => {
  it('shows a hint and an add button in an empty catalogue', async () => {
    await renderApp(await signInClient(await createEmptyCompanyAdmin()));

    await pressControl('tab', 'Catalogue');

    expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add product' })).toBeOnTheScreen();
  });

  it('lists a product after it is saved', async () => {
    await openCatalogue();
    await fillNewProduct();

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Basmati rice/ })).toHaveTextContent(/42\.50/);
  });

  it('shows a duplicate SKU as a field error', async () => {
    await openCatalogue();
    await fillNewProduct('bev-001');

    await pressButton('Save');

    expect(await screen.findByText('Another product has this SKU')).toBeOnTheScreen();
  });

  it('keeps the input of an offline save', async () => {
    const { office } = await openCatalogue();
    await fillNewProduct();
    office.isOffline = true;

    await pressButton('Save');

    expect(await screen.findByText(/Saving needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Basmati rice');
  });

  it('adds one product when Save is pressed again after a lost response', async () => {
    const { office } = await openCatalogue();
    await fillNewProduct();
    dropNextResponse(office, 'callFunction');
    await pressButton('Save');
    await screen.findByText(/Saving needs a connection/);

    await pressButton('Save');

    expect(await screen.findByText(/^3 products/)).toBeOnTheScreen();
  });

  it('renders only the rows near the viewport of 10,000 products', async () => {
    const admin = await createEmptyCompanyAdmin();
    const client = await signInClient(admin);
    const products = Array.from({ length: 10_000 }, (_value, index) =>
      buildProduct({ companyId: admin.companyId, name: `Product ${index}` }),
    );
    await addToReplica(client, 'products', products);
    await renderApp(client);

    await pressControl('tab', 'Catalogue');

    expect(await screen.findByText(/^10,000 products/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Product \d+$/).length).toBeLessThan(50);
  });

  it('filters by status', async () => {
    await openCatalogue({ product: { active: false } });

    await pressButton('Active');

    expect(screen.getByText('Mango nectar')).toBeOnTheScreen();
    expect(screen.queryByText('Orange juice')).not.toBeOnTheScreen();
  });
});

describe('POS classes', () => {
  it('shows a changed discount', async () => {
    await openCatalogue();
    await pressControl('radio', 'POS classes');
    await pressButton(/Grocery/);

    await fillField('Discount (optional)', '7,5');
    await pressButton('Save');

    expect(await screen.findByText('7.5% off')).toBeOnTheScreen();
  });

  it('says why a class in use cannot be deleted', async () => {
    await openCatalogue();
    await pressControl('radio', 'POS classes');

    await pressButton(/Grocery/);

    expect(await screen.findByText('Used by 3 customers')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete POS class' })).not.toBeOnTheScreen();
  });

  it('deletes an unused class after a confirmation', async () => {
    const { office, companyId } = await openCatalogue();
    await insertDocuments({ posClasses: [buildPosClass({ companyId, name: 'Kiosk' })] });
    await office.runSync();
    await pressControl('radio', 'POS classes');
    await pressButton(/Kiosk/);

    await pressButton('Delete POS class');
    await pressButton('Delete');

    expect(await screen.findByText(/1 POS class$/)).toBeOnTheScreen();
  });
});

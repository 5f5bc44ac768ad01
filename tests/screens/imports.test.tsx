import { screen, waitFor } from '@testing-library/react-native';

import { createEmptyCompanyAdmin } from '@/tests/support/catalogue';
import { createCompanyFixture, signInClient } from '@/tests/support/company';
import { createPickedFile, writeWorkbook } from '@/tests/support/importFiles';
import { fillField, pressButton, pressControl, renderApp } from '@/tests/support/renderApp';

const PRODUCT_CSV = 'SKU,Name,Unit,Price\n00123,Café crème,box,12.50\nB-2,Tea,box,free';

async function openImport(tabName: 'Catalogue' | 'Customers') {
  const client = await signInClient(await createEmptyCompanyAdmin());
  const { platform } = await renderApp(client);
  await pressControl('tab', tabName);
  await pressButton('Import a file');
  return { client, platform };
}

async function chooseFile(
  tabName: 'Catalogue' | 'Customers',
  ...file: Parameters<typeof createPickedFile>
) {
  const app = await openImport(tabName);
  app.platform.pickFile.mockResolvedValue(createPickedFile(...file));
  await pressButton('Choose a file');
  return app;
}

describe('the import screen', () => {
  it('lists the imported products afterwards', async () => {
    await chooseFile('Catalogue', `\uFEFF${PRODUCT_CSV}`);
    await pressButton('Preview');

    await pressButton('Import 1 row');
    await pressButton('Done');

    expect(await screen.findByText('00123 · per box')).toBeOnTheScreen();
  });

  it('previews a workbook', async () => {
    const workbook = await writeWorkbook({
      List: [
        ['SKU', 'Name', 'Unit', 'Price'],
        ['A', 'حليب', 'box', 7.25],
      ],
    });
    await chooseFile('Catalogue', workbook, 'list.xlsx');

    await pressButton('Preview');

    expect(await screen.findByText('حليب')).toBeOnTheScreen();
  });

  it('says how to save a file that is not UTF-8', async () => {
    await chooseFile('Catalogue', Buffer.from(PRODUCT_CSV, 'latin1'));

    expect(await screen.findByText(/save it as .*CSV UTF-8/)).toBeOnTheScreen();
  });

  it('shares the invalid rows with their row number and cause', async () => {
    const { platform } = await chooseFile('Catalogue', PRODUCT_CSV);
    await pressButton('Preview');

    await pressButton('Share the invalid row');

    await waitFor(() => expect(platform.shareCsv).toHaveBeenCalled());
    expect(platform.shareCsv.mock.calls[0][0].content).toContain('\r\n3,"Unit price “free”: Enter');
  });

  it('asks for the decimal mark of an ambiguous column', async () => {
    await chooseFile('Catalogue', 'SKU;Name;Unit;Price\nA;Tea;box;1,250');
    await pressButton('Preview');

    await pressControl('radio', /A point is the decimal mark/);

    expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeOnTheScreen();
  });

  it('uses a column that the user chooses', async () => {
    await chooseFile('Catalogue', 'SKU,Name,Unit,Netto\nA,Tea,box,7.25');
    await pressButton(/^Unit price/);
    await pressControl('radio', /Netto/);

    await pressButton('Preview');

    expect(await screen.findByText('7.25')).toBeOnTheScreen();
  });

  it('offers to create the POS class of a fixed value', async () => {
    await chooseFile('Customers', 'Name,Address\nGreen Basket,41 Garden Lane');
    await pressButton(/^POS class/);
    await pressControl('radio', /Use a fixed value/);
    await fillField('Value', 'Kiosk');
    await pressButton('Done');
    await screen.findByText('“Kiosk” for new rows');

    await pressButton('Preview');

    expect(await screen.findByRole('checkbox', { name: /Create 1 POS class/ })).toBeChecked();
  });

  it('keeps the columns when the preview has no connection', async () => {
    const { client } = await chooseFile('Catalogue', PRODUCT_CSV);
    client.isOffline = true;

    await pressButton('Preview');

    expect(await screen.findByText(/The preview needs a connection/)).toBeOnTheScreen();
    expect(screen.getByText('SKU · e.g. 00123')).toBeOnTheScreen();
  });

  it('goes back from the preview to the columns', async () => {
    await chooseFile('Catalogue', PRODUCT_CSV);
    await pressButton('Preview');
    await screen.findByLabelText('New: 1');

    await pressButton('Back');

    expect(await screen.findByText('Step 2 of 4 · Columns')).toBeOnTheScreen();
  });

  it('continues an import that lost its connection', async () => {
    const { client } = await chooseFile('Catalogue', PRODUCT_CSV);
    await pressButton('Preview');
    await screen.findByLabelText('New: 1');
    client.isOffline = true;
    await pressButton('Import 1 row');
    await screen.findByText('Import stopped');
    client.isOffline = false;

    await pressButton('Continue import');

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  });

  it('is not offered to a supervisor', async () => {
    await renderApp(await signInClient((await createCompanyFixture()).supervisor));

    await pressControl('tab', 'Customers');

    await screen.findByText('Palm Grocery');
    expect(screen.queryByRole('button', { name: 'Import or export' })).not.toBeOnTheScreen();
  });
});

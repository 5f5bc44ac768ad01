import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { RESCAN_GAP_MS } from '@/domain/scanning';
import { createOfficeFixture } from '@/tests/support/catalogue';
import { createHandheldFixture } from '@/tests/support/company';
import { createHardwareFixture } from '@/tests/support/hardware';
import { pressButton, pressControl, renderApp } from '@/tests/support/renderApp';

const UPC_A_CODE = '036000291452';
const EAN_13_CODE = `0${UPC_A_CODE}`;

async function openEditor({ camera = 'ready', active = true } = {}) {
  const { handheld } = await createHandheldFixture({ product: { barcode: EAN_13_CODE, active } });
  handheld.isOffline = true;
  const { settings, adapters } = createHardwareFixture({ camera });
  const { platform } = await renderApp(handheld, adapters);
  await pressControl('tab', 'Customers');
  await pressButton(/Palm Grocery/);
  await pressButton('New invoice');
  return { settings, platform };
}

async function openScanner(options = {}) {
  const fixture = await openEditor(options);
  await pressButton('Scan products');
  return fixture;
}

describe('camera scanning', () => {
  it('adds one unit for a code that stays in view for many frames', async () => {
    const { settings } = await openScanner();

    settings.setState({ visibleCode: UPC_A_CODE });
    await screen.findByText(/^Added/);
    await delay(500);

    expect(screen.getByText('Added. Now 1 carton.')).toBeOnTheScreen();
  });

  it('adds a second unit when the code leaves the view and returns', async () => {
    const { settings } = await openScanner();
    settings.setState({ visibleCode: UPC_A_CODE });
    await screen.findByText('1 item added');
    settings.setState({ visibleCode: null });
    await delay(RESCAN_GAP_MS);

    settings.setState({ visibleCode: UPC_A_CODE });

    expect(await screen.findByText('Added. Now 2 carton.')).toBeOnTheScreen();
  });

  it('names an unknown code and adds nothing', async () => {
    const { settings } = await openScanner();

    settings.setState({ visibleCode: '96385074' });

    expect(await screen.findByText('No barcode or SKU matches 96385074.')).toBeOnTheScreen();
    expect(screen.getByText('Nothing added yet')).toBeOnTheScreen();
  });

  it('refuses an inactive product', async () => {
    const { settings } = await openScanner({ active: false });

    settings.setState({ visibleCode: EAN_13_CODE });

    expect(await screen.findByText('Not added. This product is no longer sold.')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await openScanner();

    await pressButton('Turn the torch on');

    expect(await screen.findByText('Torch on')).toBeOnTheScreen();
  });

  it('restarts a camera that failed on Retry', async () => {
    const { settings } = await openScanner({ camera: 'startFails' });
    await screen.findByText('The camera did not start');
    settings.setState({ camera: 'ready', visibleCode: 'BEV-002' });

    await pressButton('Retry');

    expect(await screen.findByText('1 item added')).toBeOnTheScreen();
  });
});

describe('camera permission', () => {
  it('is requested when the scanner opens', async () => {
    await openScanner({ camera: 'permissionUnrequested' });

    expect(await screen.findByText('Simulated camera')).toBeOnTheScreen();
  });

  it('can be requested again after a refusal', async () => {
    const { settings } = await openScanner({ camera: 'permissionDenied' });
    await screen.findByText('The camera is not allowed');
    settings.setState({ camera: 'permissionUnrequested' });

    await pressButton('Allow camera');

    expect(await screen.findByText('Simulated camera')).toBeOnTheScreen();
  });

  it('leads to the app settings after a permanent refusal', async () => {
    const { platform } = await openScanner({ camera: 'permissionBlocked' });

    await pressButton('Open settings');

    expect(platform.openAppSettings).toHaveBeenCalled();
  });

  it('is not needed for search', async () => {
    await openScanner({ camera: 'permissionDenied' });
    await screen.findByText('The camera is not allowed');
    await pressButton('Done');

    await userEvent.paste(screen.getByRole('searchbox'), 'mango');
    await pressButton(/^Add.*Mango nectar/);

    expect(await screen.findByLabelText('Subtotal: 25.00')).toBeOnTheScreen();
  });
});

describe('keyboard-wedge scanning', () => {
  async function submitSearch(text: string) {
    await userEvent.type(screen.getByRole('searchbox'), text, { submitEditing: true });
  }

  it('adds the product and clears the field on Enter', async () => {
    await openEditor();

    await submitSearch(UPC_A_CODE);

    expect(await screen.findByLabelText('Subtotal: 25.00')).toBeOnTheScreen();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  it('adds a unit for each of two codes that arrive before a render', async () => {
    await openEditor();
    const event = { nativeEvent: { text: 'BEV-001' } };

    fireEvent(screen.getByRole('searchbox'), 'submitEditing', event);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing', event);

    expect(await screen.findByLabelText('Subtotal: 50.00')).toBeOnTheScreen();
  });

  it('clears an unknown code, so that the next one is not appended to it', async () => {
    await openEditor();

    await submitSearch('96385074');

    expect(await screen.findByText('Product not found')).toBeOnTheScreen();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  it('keeps a typed name as the search query', async () => {
    await openEditor();

    await submitSearch('mango');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('mango');
  });
});

it('fills the product form’s barcode with the normalised code', async () => {
  const { adapters } = createHardwareFixture({ visibleCode: UPC_A_CODE });
  await renderApp((await createOfficeFixture()).office, adapters);
  await pressControl('tab', 'Catalogue');
  await pressButton('Add product');

  await pressButton('Scan barcode');

  expect(await screen.findByDisplayValue(EAN_13_CODE)).toBeOnTheScreen();
});

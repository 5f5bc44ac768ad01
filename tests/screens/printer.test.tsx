import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { createCompanyFixture, createHandheldFixture, signInClient } from '@/tests/support/company';
import { createHardwareFixture } from '@/tests/support/hardware';
import { pressButton, pressControl, renderApp } from '@/tests/support/renderApp';

async function openPrinterScreen(printer = 'ready') {
  const { handheld, standardSale } = await createHandheldFixture();
  handheld.isOffline = true;
  await handheld.issueInvoice(standardSale);
  const hardware = createHardwareFixture({ printer });
  const { platform } = await renderApp(handheld, hardware.adapters);
  await pressButton('Account');
  await pressButton('Printer');
  return { ...hardware, handheld, platform };
}

async function openInvoice() {
  await pressControl('tab', 'Invoices');
  await pressButton(/Palm Grocery/);
}

async function openInvoiceWithPrinter(printer = 'ready') {
  const fixture = await openPrinterScreen();
  await pressControl('radio', /Belt printer/);
  await pressButton('Back');
  await pressButton('Back');
  await openInvoice();
  fixture.settings.setState({ printer });
  return fixture;
}

describe('access', () => {
  it.each(['admin', 'supervisor'])('opens from Account for the %s', async (role) => {
    await renderApp(await signInClient((await createCompanyFixture())[role]));
    await pressButton('Account');

    await pressButton('Printer');

    expect(await screen.findByText('Paired devices')).toBeOnTheScreen();
  });

  it('is not offered without an adapter', async () => {
    await renderApp((await createHandheldFixture()).handheld, { receiptPrinter: null });

    await pressButton('Account');

    await screen.findByRole('button', { name: 'Change password' });
    expect(screen.queryByRole('button', { name: 'Printer' })).toBeNull();
  });
});

describe('permission', () => {
  it('lists paired devices once it is granted', async () => {
    await openPrinterScreen('permissionUnrequested');

    await pressButton('Allow Bluetooth');

    expect(await screen.findByRole('radio', { name: /Belt printer/ })).toBeOnTheScreen();
  });

  it('explains a refusal and offers to ask again', async () => {
    await openPrinterScreen('permissionDenied');

    await pressButton('Allow Bluetooth');

    expect(await screen.findByText('Bluetooth is not allowed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Allow Bluetooth' })).toBeOnTheScreen();
  });

  it('opens the app settings after a permanent refusal', async () => {
    const { platform } = await openPrinterScreen('permissionBlocked');
    await pressButton('Allow Bluetooth');

    await pressButton('Open settings');

    await waitFor(() => expect(platform.openAppSettings).toHaveBeenCalled());
  });

  it('detects a permission that was granted while the app was in the background', async () => {
    const { settings } = await openPrinterScreen('permissionBlocked');
    await pressButton('Allow Bluetooth');
    await pressButton('Open settings');
    focusManager.setFocused(false);
    settings.setState({ printer: 'ready' });

    focusManager.setFocused(true);

    expect(await screen.findByText('Paired devices')).toBeOnTheScreen();
  });
});

describe('choosing a printer', () => {
  it('lists paired devices after Bluetooth is turned on', async () => {
    await openPrinterScreen('bluetoothOff');

    await pressButton('Turn on Bluetooth');

    expect(await screen.findByText('Paired devices')).toBeOnTheScreen();
  });

  it.each([
    ['bluetoothUnsupported', 'This device has no Bluetooth'],
    ['notPaired', 'No paired printers'],
  ])('explains the condition %s', async (condition, expectedTitle) => {
    await openPrinterScreen(condition);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('prints a test page at the chosen width', async () => {
    const { paper } = await openPrinterScreen();
    await pressControl('radio', /Depot printer/);
    await pressControl('radio', '80 mm');

    await pressButton('Print a test page');

    await screen.findByText('Sent to Depot printer');
    expect(paper.getState().strips[0].width).toBe(576);
  });

  it('keeps the choice after a restart', async () => {
    const { handheld } = await openPrinterScreen();
    await pressControl('radio', /Depot printer/);
    await pressControl('radio', '80 mm');
    screen.unmount();

    await renderApp(handheld);
    await pressButton('Account');
    await pressButton('Printer');

    expect(await screen.findByRole('radio', { name: /Depot printer/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: '80 mm' })).toBeChecked();
  });

  it('prints through the system dialog after the printer is forgotten', async () => {
    const { platform } = await openPrinterScreen();
    await pressControl('radio', /Belt printer/);
    await pressButton('Forget');
    await pressButton('Back');
    await pressButton('Back');
    await openInvoice();

    await pressButton('Print');

    await waitFor(() => expect(platform.printDocument).toHaveBeenCalledTimes(1));
  });
});

describe('printing an invoice', () => {
  it('uses the chosen printer instead of the system dialog', async () => {
    const { platform, printedTexts } = await openInvoiceWithPrinter();

    await pressButton('Print');

    await screen.findByText('Sent to Belt printer');
    expect(printedTexts).toContain('103.50 SAR');
    expect(platform.printDocument).not.toHaveBeenCalled();
  });

  it('prints on Retry after the printer is turned on', async () => {
    const { settings } = await openInvoiceWithPrinter('printerOff');
    await pressButton('Print');
    await screen.findByText('Cannot reach the printer');
    settings.setState({ printer: 'ready' });

    await pressButton('Retry');

    expect(await screen.findByText('Sent to Belt printer')).toBeOnTheScreen();
  });

  it('offers the system dialog after a failure', async () => {
    const { platform } = await openInvoiceWithPrinter('printerOff');
    await pressButton('Print');

    await pressButton('Use the system dialog');

    await waitFor(() => expect(platform.printDocument).toHaveBeenCalledTimes(1));
  });

  it('shows a failure that occurs after the user has left the invoice', async () => {
    const { adapters } = await openInvoiceWithPrinter();
    let rejectConnection;
    jest
      .spyOn(adapters.receiptPrinter.bluetooth, 'openConnection')
      .mockReturnValue(new Promise((_, reject) => (rejectConnection = reject)));
    await pressButton('Print');
    await pressButton('Back');

    rejectConnection(new Error('Connection timed out'));

    expect(await screen.findByText('Cannot reach the printer')).toBeOnTheScreen();
  });

  it('keeps the invoice pending when the connection drops', async () => {
    const { handheld } = await openInvoiceWithPrinter('connectionDrops');

    await pressButton('Print');

    await screen.findByText('Printing stopped');
    expect(handheld.pendingCount).toBe(1);
  });
});

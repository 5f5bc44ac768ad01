import { range } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { BELT_PRINTER, createSimulatedPrinter } from '@/dev/hardware/simulatedPrinter';
import { DEFAULT_HARDWARE_STATE } from '@/dev/hardware/simulatedSettings';
import { MemoryStorage } from '@/dev/headless/memoryStorage';
import { printReceipt } from '@/services/printing/thermal/printReceipt';
import { MAX_PRINT_HISTORY_LENGTH, PrintHistory } from '@/stores/printHistory';
import { buildInvoiceDocument, createRecordingRasterizer } from '@/tests/support/receipts';

function createPrinterFixture(printer = 'ready') {
  const settings = createStore(() => ({ ...DEFAULT_HARDWARE_STATE, printer }));
  const { bluetooth } = createSimulatedPrinter(settings);
  const { loadRasterizer, printedTexts } = createRecordingRasterizer();
  const dependencies = { storage: new MemoryStorage(), reportError: jest.fn() };
  const onProgress = jest.fn();
  const printInvoice = (fields = {}) =>
    printReceipt(dependencies, {
      adapter: { bluetooth, loadRasterizer },
      address: BELT_PRINTER.address,
      paperSize: '58mm',
      document: buildInvoiceDocument(fields),
      onProgress,
    });
  return { ...dependencies, settings, bluetooth, printedTexts, onProgress, printInvoice };
}

describe('failures', () => {
  it.each([
    ['permissionDenied', 'permissionDenied'],
    ['permissionBlocked', 'permissionDenied'],
    ['bluetoothDeclined', 'bluetoothOff'],
    ['notPaired', 'notPaired'],
    ['printerOff', 'unreachable'],
    ['connectionDrops', 'interrupted'],
  ])('rejects in the condition %s with the failure %s', async (condition, failure) => {
    const { printInvoice } = createPrinterFixture(condition);

    await expect(printInvoice()).rejects.toMatchObject({ failure });
  });

  it.each(['permissionUnrequested', 'bluetoothOff'])(
    'prints in the condition %s once the user accepts the prompt',
    async (condition) => {
      const { printInvoice, printedTexts } = createPrinterFixture(condition);

      await printInvoice();

      expect(printedTexts).toContain('103.50 SAR');
    },
  );

  it('closes the connection after a failed write', async () => {
    const { printInvoice, bluetooth } = createPrinterFixture();
    const connection = { writeBytes: jest.fn().mockRejectedValue(new Error()), close: jest.fn() };
    jest.spyOn(bluetooth, 'openConnection').mockResolvedValue(connection);

    await expect(printInvoice()).rejects.toThrow();

    expect(connection.close).toHaveBeenCalledTimes(1);
  });
});

describe('reprints', () => {
  it('marks the second print of a document', async () => {
    const { printInvoice, printedTexts } = createPrinterFixture();
    await printInvoice();

    await printInvoice();

    expect(printedTexts).toContain('REPRINT');
  });

  it('does not mark the first print of another document', async () => {
    const { printInvoice, printedTexts } = createPrinterFixture();
    await printInvoice();

    await printInvoice({ number: 'VAN01-20270109-0002' });

    expect(printedTexts).not.toContain('REPRINT');
  });

  it('does not mark the retry of an interrupted print', async () => {
    const { printInvoice, printedTexts, settings } = createPrinterFixture('connectionDrops');
    await expect(printInvoice()).rejects.toThrow();
    settings.setState({ printer: 'ready' });

    await printInvoice();

    expect(printedTexts).not.toContain('REPRINT');
  });

  it('succeeds, and reports the error, when the history cannot be saved', async () => {
    const { printInvoice, storage, reportError } = createPrinterFixture();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await printInvoice();

    expect(reportError).toHaveBeenCalledWith(expect.any(Error), 'printHistory');
  });

  it('evicts the oldest document from a full history', async () => {
    const history = new PrintHistory(new MemoryStorage());

    for (const index of range(MAX_PRINT_HISTORY_LENGTH + 1)) await history.addDocument(`${index}`);

    expect([await history.hasDocument('0'), await history.hasDocument('1')]).toEqual([false, true]);
  });
});

it('finishes one job before it starts the next', async () => {
  const { printInvoice, onProgress } = createPrinterFixture();

  await Promise.all([printInvoice(), printInvoice()]);

  const fractions = onProgress.mock.calls.flat();
  expect(fractions.lastIndexOf(0)).toBeGreaterThan(fractions.indexOf(1));
});

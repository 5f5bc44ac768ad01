import type {
  BluetoothAdapter,
  PrinterConnection,
  ReceiptPrinterAdapter,
} from '@/platform/hardwareTypes';
import type { PaperSize } from '@/stores/preferences';

import type { PrintableDocument } from '../printableDocument';
import { encodeReceipt, STRIP_HEIGHT } from './encodeReceipt';
import { layOutReceipt } from './layOutReceipt';
import { PrinterError } from './PrinterError';

export interface PrintJob {
  adapter: ReceiptPrinterAdapter;
  address: string;
  paperSize: PaperSize;
  document: PrintableDocument;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Connects for this job only, so that a printer that has slept since the last one needs no recovery. */
export async function sendReceipt(job: PrintJob, isReprint: boolean): Promise<void> {
  const rasterizer = await job.adapter.loadRasterizer();
  const layout = layOutReceipt(rasterizer, job.document, { paperSize: job.paperSize, isReprint });
  const connection = await connectPrinter(job.adapter.bluetooth, job.address);
  try {
    let writeCount = 0;
    for (const bytes of encodeReceipt(rasterizer, layout)) {
      await connection.writeBytes(bytes).catch(throwInterruption);
      job.onProgress(Math.min(1, (writeCount * STRIP_HEIGHT) / layout.height));
      writeCount += 1;
    }
    await connection.flush().catch(throwInterruption);
  } finally {
    await connection.close();
  }
}

async function connectPrinter(
  bluetooth: BluetoothAdapter,
  address: string,
): Promise<PrinterConnection> {
  if ((await bluetooth.requestPermission()) !== 'granted')
    throw new PrinterError('permissionDenied');
  if (!(await bluetooth.requestRadio())) throw new PrinterError('bluetoothOff');
  const devices = await bluetooth.listPairedDevices();
  if (!devices.some((device) => device.address === address)) throw new PrinterError('notPaired');
  try {
    return await bluetooth.openConnection(address);
  } catch (cause) {
    throw new PrinterError('unreachable', cause);
  }
}

function throwInterruption(cause: unknown): never {
  throw new PrinterError('interrupted', cause);
}

import type { Coordinates } from '@/domain/routes/distance';

import type { CameraAdapter, ReceiptPrinterAdapter } from './hardwareTypes';

export type LocationResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export interface HtmlDocument {
  /** Without an extension. */
  fileName: string;
  html: string;
}

export interface CsvFile {
  /** Without an extension. */
  fileName: string;
  content: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Reports `error` for diagnosis. It must never throw, and `context` must hold no customer data. */
export type ErrorReporter = (error: unknown, context: string) => void;

/** The device capabilities that an entry point passes to the app. */
export interface PlatformAdapters {
  getHardwareId(): Promise<string>;
  reportError: ErrorReporter;
  getCurrentLocation(): Promise<LocationResult>;
  /** Opens the system print dialog. Closing the dialog without printing is not an error. */
  printDocument(document: HtmlDocument): Promise<void>;
  sharePdf(document: HtmlDocument): Promise<void>;
  shareCsv(file: CsvFile): Promise<void>;
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  openAppSettings(): Promise<void>;
  camera: CameraAdapter;
  /** `null` on a platform that cannot reach ordinary Bluetooth printers. */
  receiptPrinter: ReceiptPrinterAdapter | null;
}

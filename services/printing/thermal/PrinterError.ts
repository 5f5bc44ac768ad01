export type PrinterFailure =
  'permissionDenied' | 'bluetoothOff' | 'notPaired' | 'unreachable' | 'interrupted';

/** An expected printing failure. `failure` selects the text that users see. */
export class PrinterError extends Error {
  readonly failure: PrinterFailure;

  constructor(failure: PrinterFailure, cause?: unknown) {
    super(`Printing failed: failure=${failure}`, { cause });
    this.name = 'PrinterError';
    this.failure = failure;
  }
}

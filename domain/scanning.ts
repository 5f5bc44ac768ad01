import { normalizeBarcode } from './barcodes';
import type { EpochMs, Product } from './types';
import { normalizeUniqueValue } from './uniqueValues';

/** Longer than the gaps that refocusing or an unsteady hand leaves between detections. */
export const RESCAN_GAP_MS = 1_000;

/** Turns per-frame detections into scans. A code counts again only after it has left the view. */
export class ScanDebouncer {
  private readonly lastDetectionTimes = new Map<string, EpochMs>();

  /** Returns whether this detection starts a new scan. */
  recordDetection(code: string, time: EpochMs): boolean {
    const barcode = normalizeBarcode(code);
    const lastTime = this.lastDetectionTimes.get(barcode);
    this.lastDetectionTimes.set(barcode, time);
    return lastTime === undefined || time - lastTime >= RESCAN_GAP_MS;
  }
}

/** Matches the whole code, ignoring letter case. A barcode takes precedence over a SKU. */
export function findProductByCode(products: readonly Product[], code: string): Product | undefined {
  const key = getCodeKey(code);
  return (
    products.find(({ barcode }) => barcode !== null && normalizeUniqueValue(barcode) === key) ??
    products.find(({ sku }) => getCodeKey(sku) === key)
  );
}

function getCodeKey(code: string): string {
  return normalizeUniqueValue(normalizeBarcode(code));
}

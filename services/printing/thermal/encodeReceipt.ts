import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

import type { Rasterizer } from '@/platform/hardwareTypes';

import type { ReceiptLayout } from './ReceiptLayout';

/** A multiple of 8, as the encoder requires. At 576 dots a strip is 3,464 bytes, under a 4 kB buffer. */
export const STRIP_HEIGHT = 48;
/** A pixel darker than this prints. It is above mid-grey, so that thin strokes stay unbroken. */
export const LUMINANCE_THRESHOLD = 176;
/** Moves the last row past the tear bar. */
const FEED_LINE_COUNT = 4;

/**
 * Yields the ESC/POS commands of `layout`, one write at a time. Each strip is rendered on demand,
 * so paper moves at once and no bitmap grows with the receipt's length.
 */
export function* encodeReceipt(
  rasterizer: Rasterizer,
  layout: ReceiptLayout,
): Generator<Uint8Array> {
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    imageMode: 'raster',
    newline: '\n',
    feedAfterBlock: false,
  });
  const size = { width: layout.width, height: STRIP_HEIGHT };

  yield encoder.initialize().encode();
  for (let y = 0; y < layout.height; y += STRIP_HEIGHT) {
    // Stacked diacritics can extend beyond a shape's bounds, so adjacent strips' shapes are drawn too.
    const nearbyShapes = layout.shapes.filter(
      (shape) => shape.y < y + 2 * STRIP_HEIGHT && shape.y + shape.height > y - STRIP_HEIGHT,
    );
    const data = rasterizer.renderPixels(nearbyShapes, { x: 0, y, ...size });
    yield encoder.image({ data, ...size }, { ...size, threshold: LUMINANCE_THRESHOLD }).encode();
  }
  yield encoder.newline(FEED_LINE_COUNT).encode();
}

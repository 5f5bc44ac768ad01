/** One raster image: a byte per dot, row by row, where 1 is black. */
export interface PaperStrip {
  width: number;
  height: number;
  dots: Uint8Array;
}

/** `GS v 0` at normal density. The byte width and the row count follow, as little-endian uint16. */
const RASTER_COMMAND = [0x1d, 0x76, 0x30, 0x00];
const RASTER_HEADER_LENGTH = 8;
const NON_PRINTING_COMMANDS = [
  [0x1b, 0x40], // ESC @: initialize
  [0x1c, 0x2e], // FS .: single-byte character mode
  [0x1b, 0x4d, 0x00], // ESC M: font A
  [0x0a], // LF
];

/** Throws for text and for any command that a receipt must not contain. */
export function decodeEscPos(bytes: Uint8Array): PaperStrip[] {
  const strips: PaperStrip[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const remainingBytes = bytes.subarray(offset);
    if (hasPrefix(remainingBytes, RASTER_COMMAND)) {
      const strip = decodeRaster(remainingBytes);
      strips.push(strip);
      offset += RASTER_HEADER_LENGTH + strip.dots.length / 8;
    } else {
      const command = NON_PRINTING_COMMANDS.find((prefix) => hasPrefix(remainingBytes, prefix));
      if (!command)
        throw new Error(`Unexpected ESC/POS byte: offset=${offset}, value=${bytes[offset]}`);
      offset += command.length;
    }
  }
  return strips;
}

function decodeRaster(bytes: Uint8Array): PaperStrip {
  // DataView throws a RangeError if the image data is truncated.
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const width = view.getUint16(4, true) * 8;
  const height = view.getUint16(6, true);
  const dots = new Uint8Array(width * height).map(
    (_, index) => (view.getUint8(RASTER_HEADER_LENGTH + (index >> 3)) >> (7 - (index % 8))) & 1,
  );
  return { width, height, dots };
}

function hasPrefix(bytes: Uint8Array, prefix: number[]): boolean {
  return prefix.every((value, index) => bytes[index] === value);
}

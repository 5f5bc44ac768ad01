/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { range, sum } from 'es-toolkit';
import { readFileSync } from 'node:fs';

import { createCanvasKitRasterizer } from '@/dev/hardware/canvasKitRasterizer';
import { decodeEscPos } from '@/dev/hardware/decodeEscPos';
import { encodeReceipt, LUMINANCE_THRESHOLD } from '@/services/printing/thermal/encodeReceipt';
import { layOutReceipt } from '@/services/printing/thermal/layOutReceipt';
import { buildInvoiceDocument, listTexts, STANDARD_LINE } from '@/tests/support/receipts';

const readFont = (path: string) => readFileSync(require.resolve(`@expo-google-fonts/${path}.ttf`));
const rasterizer = createCanvasKitRasterizer({
  Roboto: ['roboto/400Regular/Roboto_400Regular', 'roboto/700Bold/Roboto_700Bold'].map(readFont),
  'Noto Naskh Arabic': [
    'noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular',
    'noto-naskh-arabic/700Bold/NotoNaskhArabic_700Bold',
  ].map(readFont),
});

function layOutInvoice(fields = {}, options = {}) {
  const receiptOptions = { paperSize: '58mm' as const, isReprint: false, ...options };
  return layOutReceipt(rasterizer, buildInvoiceDocument(fields), receiptOptions);
}

/** `rows` is the decoded paper, as one array of dots for each row. */
function printLayout(layout) {
  const writes = [...encodeReceipt(rasterizer, layout)];
  const strips = writes.flatMap(decodeEscPos);
  const rows = strips.flatMap(({ width, height, dots }) =>
    range(height).map((y) => dots.subarray(y * width, (y + 1) * width)),
  );
  return { writes, strips, rows };
}

function findShape(layout, text: string) {
  return layout.shapes.find((shape) => shape.text?.includes(text));
}

/** From left to right: how many separate strokes each word has on the row that joins its letters. */
function countStrokesPerWord(rows: Uint8Array[]) {
  const inkColumns = rows[0].map((_, x) => Number(rows.some((row) => row[x] === 1))).join('');
  const joiningRow = rows.reduce((first, second) => (sum(second) > sum(first) ? second : first));
  const words = [...inkColumns.matchAll(/1+(0{1,4}1+)*/g)];
  return words.map(
    (word) =>
      joiningRow
        .subarray(word.index, word.index + word[0].length)
        .join('')
        .match(/1+/g).length,
  );
}

describe('Arabic text', () => {
  const fields = {
    customerName: 'بقالة النور',
    discountPct: 0,
    lines: [{ ...STANDARD_LINE, qty: 120, unitPrice: 123450 }],
  };

  it('case 16: prints the name with joined letters, from right to left', () => {
    const layout = layOutInvoice(fields);
    const { y, height } = findShape(layout, fields.customerName);

    const { rows } = printLayout(layout);

    // Each word has five letters. النور, on the left, joins into 3 strokes, and بقالة into 2.
    expect(countStrokesPerWord(rows.slice(y, y + height))).toEqual([3, 2]);
  });

  it('case 16: prints 170,361.00 on one line of 58 mm paper', () => {
    const layout = layOutInvoice(fields);

    const { y, height } = findShape(layout, 'Total');
    expect(findShape(layout, '170,361.00 SAR')).toMatchObject({ y, height });
  });
});

describe('content', () => {
  it('has the parties, number, date, lines, totals, payment and balance', () => {
    const layout = layOutInvoice({ paidAtIssue: 10350, balanceAfter: 64000 });

    expect(listTexts(layout.shapes)).toEqual([
      ...['Harbour Foods Distribution', 'Tax no. 300000000000003'],
      ...['Invoice', 'VAN01-20270109-0001', '9 Jan 2027, 09:24'],
      ...['Customer', 'Palm Grocery', '18 Harbour Road', 'Tax no. 311111111111113'],
      ...['Orange juice', '4 carton × 25.00', '100.00'],
      ...['Subtotal', '100.00', 'Grocery discount 10%', '−10.00', 'Tax 15%', '13.50'],
      ...['Total', '103.50 SAR', 'Paid in cash', '103.50', 'New balance', '640.00'],
    ]);
  });

  it.each([
    { status: 'void', isReprint: false, stamp: 'VOID' },
    { status: 'issued', isReprint: true, stamp: 'REPRINT' },
    { status: 'void', isReprint: true, stamp: 'VOID · REPRINT' },
  ])('has the stamp $stamp at both ends', ({ status, isReprint, stamp }) => {
    const layout = layOutInvoice({ status }, { isReprint });

    expect(listTexts(layout.shapes).filter((text) => text === stamp)).toHaveLength(2);
  });

  it('keeps the largest total on one line of 58 mm paper', () => {
    const lines = [{ ...STANDARD_LINE, qty: 1, unitPrice: 99_999_999_999 }];

    const layout = layOutInvoice({ lines, discountPct: 0, taxRate: 0 });

    expect(findShape(layout, '999,999,999.99 SAR').height).toBe(findShape(layout, 'Total').height);
  });

  it('wraps a 200-character name that has no spaces', () => {
    const customerName = 'W'.repeat(200);

    const shape = findShape(layOutInvoice({ customerName }), customerName);

    expect(rasterizer.measureText(shape).width).toBeLessThanOrEqual(384);
    expect(shape.height).toBeGreaterThan(10 * shape.fontSize);
  });
});

describe('bytes', () => {
  it.each([
    ['58mm', 384],
    ['80mm', 576],
  ])('encodes %s paper as strips of %i dots', (paperSize, expectedWidth) => {
    const { strips } = printLayout(layOutInvoice({}, { paperSize }));

    expect(new Set(strips.map(({ width }) => width))).toEqual(new Set([expectedWidth]));
  });

  it('starts with a reset and ends with a paper feed', () => {
    const { writes } = printLayout(layOutInvoice());

    expect([...writes[0].subarray(0, 2)]).toEqual([0x1b, 0x40]);
    expect([...writes.at(-1)]).toEqual([0x0a, 0x0a, 0x0a, 0x0a]);
  });

  it('writes each strip as one raster command under 4 kB, with no line feed after it', () => {
    const { writes } = printLayout(layOutInvoice({}, { paperSize: '80mm' }));

    const stripByteCounts = writes.slice(1, -1).map((bytes) => bytes.length);
    expect(new Set(stripByteCounts)).toEqual(new Set([8 + (576 / 8) * 48]));
  });

  it('sends no user text as bytes, so text cannot act as a command', () => {
    const cutCommand = '\x1dV\x00 cut';

    const { writes } = printLayout(layOutInvoice({ customerName: cutCommand }));

    expect(Buffer.concat(writes).includes(cutCommand)).toBe(false);
  });

  it('produces the same dots in strips as in one bitmap', () => {
    const layout = layOutInvoice();
    const { shapes, width, height } = layout;
    const pixels = rasterizer.renderPixels(shapes, { x: 0, y: 0, width, height });

    const { rows } = printLayout(layout);

    const differingRowIndexes = range(height).filter((y) =>
      rows[y].some((dot, x) => {
        const luminance = pixels[4 * (y * width + x)];
        return dot === 1 ? luminance > LUMINANCE_THRESHOLD : luminance < LUMINANCE_THRESHOLD;
      }),
    );
    expect(differingRowIndexes).toEqual([]);
  });

  it('prints every line and the total of a 200-line invoice', () => {
    const lines = range(200).map((index) => ({ ...STANDARD_LINE, productName: `Item ${index}.` }));
    const layout = layOutInvoice({ lines });

    const { rows } = printLayout(layout);

    const expectedTexts = [...lines.map(({ productName }) => productName), '20,700.00 SAR'];
    const blankTexts = expectedTexts.filter((text) => {
      const { y, height } = findShape(layout, text);
      return !rows[y + Math.round(height / 2)].includes(1);
    });
    expect(blankTexts).toEqual([]);
  });
});

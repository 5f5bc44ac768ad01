import { buildCompany } from '@/dev/seed/factories';
import { calculateInvoiceTotals } from '@/domain/invoiceTotals';
import { calculateLineTotal } from '@/domain/money';
import type { Invoice } from '@/domain/types';
import type { Rasterizer, RasterShape } from '@/platform/hardwareTypes';
import { createInvoiceDocument } from '@/services/printing/invoiceDocument';

export const STANDARD_LINE = {
  productName: 'Orange juice',
  unit: 'carton',
  qty: 4,
  unitPrice: 2500,
};

export function buildInvoiceDocument(fields = {}) {
  const content = { lines: [STANDARD_LINE], discountPct: 10, taxRate: 15, ...fields };
  const invoice = {
    number: 'VAN01-20270109-0001',
    status: 'issued',
    businessDate: '2027-01-09',
    issuedAt: new Date(2027, 0, 9, 9, 24).getTime(),
    customerName: 'Palm Grocery',
    customerAddress: '18 Harbour Road',
    customerTaxNumber: '311111111111113',
    posClassName: 'Grocery',
    paidAtIssue: 0,
    balanceAfter: 0,
    ...content,
    ...calculateInvoiceTotals(content),
    lines: content.lines.map((line) => ({ ...line, lineTotal: calculateLineTotal(line) })),
  };
  return createInvoiceDocument(invoice as Invoice, buildCompany({ taxNumber: '300000000000003' }));
}

export function listTexts(shapes: RasterShape[]) {
  return shapes.flatMap((shape) => (shape.kind === 'text' ? [shape.text] : []));
}

/** Records the texts that it is given and draws nothing, for tests that do not inspect dots. */
export function createRecordingRasterizer() {
  const printedTexts = new Set<string>();
  const rasterizer: Rasterizer = {
    measureText: ({ text }) => ({ width: 12 * text.length, height: 30, baseline: 22 }),
    renderPixels(shapes, { width, height }) {
      for (const text of listTexts(shapes)) printedTexts.add(text);
      return new Uint8Array(4 * width * height).fill(255);
    },
  };
  return { loadRasterizer: async () => rasterizer, printedTexts };
}

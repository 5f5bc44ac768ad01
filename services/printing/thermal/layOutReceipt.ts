import { t } from '@/lib/i18n';
import type { Rasterizer } from '@/platform/hardwareTypes';
import type { PaperSize } from '@/stores/preferences';

import type { Party, PrintableDocument, PrintableLine } from '../printableDocument';
import { ReceiptLayout, type TextStyle } from './ReceiptLayout';

/** The printable width at 8 dots per millimetre. */
const PAPER_WIDTH_DOTS: Record<PaperSize, number> = { '58mm': 384, '80mm': 576 };
const LINE_GAP = 8;
const STAMP_RULE_THICKNESS = 5;

const BODY: TextStyle = { fontSize: 23, isBold: false };
const STRONG: TextStyle = { fontSize: 24, isBold: true };
const HEADING: TextStyle = { fontSize: 30, isBold: true };

export interface ReceiptOptions {
  paperSize: PaperSize;
  isReprint: boolean;
}

export function layOutReceipt(
  rasterizer: Rasterizer,
  document: PrintableDocument,
  { paperSize, isReprint }: ReceiptOptions,
): ReceiptLayout {
  const layout = new ReceiptLayout(rasterizer, PAPER_WIDTH_DOTS[paperSize]);
  const stamp = [document.stamp, isReprint && t('printer.reprint')].filter(Boolean).join(' · ');

  addSeller(layout, document.seller);
  addDivider(layout, stamp);
  layout.addText(document.title, HEADING, 'center');
  layout.addText(document.number, STRONG, 'center');
  layout.addText(document.date, BODY, 'center');
  layout.addRule();
  addBuyer(layout, document);
  layout.addRule();
  if (document.lines.length > 0) {
    addLines(layout, document.lines);
    layout.addRule();
  }
  for (const { label, value, isEmphasized } of document.figures) {
    layout.addLabelledValue(label, value, isEmphasized ? HEADING : BODY);
  }
  // The stamp is repeated, so that tearing off one end does not remove it.
  addDivider(layout, stamp);
  if (document.footer) layout.addText(document.footer, BODY, 'center');
  return layout;
}

function addSeller(layout: ReceiptLayout, { name, details }: Party): void {
  layout.addText(name, HEADING, 'center');
  for (const detail of details) layout.addText(detail, BODY, 'center');
}

function addBuyer(layout: ReceiptLayout, { buyerLabel, buyer }: PrintableDocument): void {
  layout.addText(buyerLabel, BODY);
  layout.addText(buyer.name, STRONG);
  for (const detail of buyer.details) layout.addText(detail, BODY);
}

/** Adds `stamp` between thick rules, or one thin rule if it is empty. */
function addDivider(layout: ReceiptLayout, stamp: string): void {
  if (stamp === '') {
    layout.addRule();
    return;
  }
  layout.addRule(STAMP_RULE_THICKNESS);
  layout.addText(stamp.toUpperCase(), HEADING, 'center');
  layout.addRule(STAMP_RULE_THICKNESS);
}

function addLines(layout: ReceiptLayout, lines: PrintableLine[]): void {
  lines.forEach(({ name, quantity, unitPrice, amount }, index) => {
    if (index > 0) layout.addSpace(LINE_GAP);
    layout.addText(name, STRONG);
    layout.addLabelledValue(`${quantity} × ${unitPrice}`, amount, BODY);
  });
}

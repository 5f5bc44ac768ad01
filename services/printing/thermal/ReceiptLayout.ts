import { isolateDirection } from '@/lib/format';
import type { Rasterizer, RasterShape, RasterText } from '@/platform/hardwareTypes';

export type TextStyle = Pick<RasterText, 'fontSize' | 'isBold'>;

const COLUMN_GAP = 16;
const RULE_MARGIN = 10;
/** A label keeps at least this fraction of the width; a longer value moves below it. */
const MIN_LABEL_FRACTION = 0.4;

/** Stacks text and rules from the top of the paper. All lengths are printer dots. */
export class ReceiptLayout {
  readonly width: number;
  readonly shapes: RasterShape[] = [];
  height = 0;
  private readonly rasterizer: Rasterizer;

  constructor(rasterizer: Rasterizer, width: number) {
    this.rasterizer = rasterizer;
    this.width = width;
  }

  addSpace(height: number): void {
    this.height += height;
  }

  addRule(thickness = 2): void {
    const y = this.height + RULE_MARGIN;
    this.shapes.push({ kind: 'rule', x: 0, y, width: this.width, height: thickness });
    this.height = y + thickness + RULE_MARGIN;
  }

  addText(text: string, style: TextStyle, alignment: RasterText['alignment'] = 'start'): void {
    // A direction isolate ends at a line break, so each line is laid out separately.
    for (const line of text.split('\n').filter(Boolean)) {
      this.addRow([{ ...style, text: isolateDirection(line), alignment, width: this.width }]);
    }
  }

  /** The label wraps beside the value. The value wraps only if it is wider than the paper. */
  addLabelledValue(label: string, value: string, style: TextStyle): void {
    const valueText: RasterText = {
      ...style,
      text: isolateDirection(value),
      alignment: 'end',
      width: this.width,
    };
    const labelText: RasterText = {
      ...valueText,
      text: isolateDirection(label),
      alignment: 'start',
    };
    const availableWidth = this.width - this.measureWidth(valueText) - COLUMN_GAP;
    const requiredWidth = Math.min(this.measureWidth(labelText), this.width * MIN_LABEL_FRACTION);

    if (availableWidth >= requiredWidth) {
      this.addRow([{ ...labelText, width: availableWidth }, valueText]);
    } else {
      this.addRow([labelText]);
      this.addRow([valueText]);
    }
  }

  private measureWidth(text: RasterText): number {
    return text.text === '' ? 0 : this.rasterizer.measureText(text).width;
  }

  /** Aligns the texts' first baselines, which differ between scripts. */
  private addRow(texts: RasterText[]): void {
    const cells = texts.map((text) => ({ text, ...this.rasterizer.measureText(text) }));
    const rowBaseline = this.height + Math.max(...cells.map((cell) => cell.baseline));
    for (const { text, height, baseline } of cells) {
      const y = rowBaseline - baseline;
      this.shapes.push({ ...text, kind: 'text', x: 0, y, height });
      this.height = Math.max(this.height, y + height);
    }
  }
}

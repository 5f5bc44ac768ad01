import { range } from 'es-toolkit';

import { findProductByCode, RESCAN_GAP_MS, ScanDebouncer } from './scanning';

describe('ScanDebouncer', () => {
  function countScans(detections: [code: string, time: number][]) {
    const debouncer = new ScanDebouncer();
    return detections.filter(([code, time]) => debouncer.recordDetection(code, time)).length;
  }

  it('counts a code that stays in view for ten seconds once', () => {
    expect(countScans(range(0, 10_000, 33).map((time) => ['A', time]))).toBe(1);
  });

  it('counts a code again after it has left the view', () => {
    expect(countScans([0, RESCAN_GAP_MS].map((time) => ['A', time]))).toBe(2);
  });

  it('counts two codes that alternate between frames once each', () => {
    expect(countScans(range(100).map((index) => [index % 2 ? 'A' : 'B', index * 33]))).toBe(2);
  });

  it('treats a UPC-A code and its EAN-13 form as one scan', () => {
    expect(countScans(['036000291452', '0036000291452'].map((code) => [code, 0]))).toBe(1);
  });
});

describe('findProductByCode', () => {
  const juice = { sku: 'BEV-001', barcode: '0036000291452' };

  it.each(['0036000291452', '036000291452', 'BEV-001', ' bev-001 ', '٠٣٦٠٠٠٢٩١٤٥٢'])(
    'finds the product by %j',
    (code) => {
      expect(findProductByCode([juice], code)).toBe(juice);
    },
  );

  it.each(['BEV-00', '36000291452', ''])('finds no product by the partial code %j', (code) => {
    expect(findProductByCode([juice, { sku: 'A', barcode: null }], code)).toBeUndefined();
  });

  it('prefers a barcode to another product’s equal SKU', () => {
    expect(findProductByCode([{ sku: juice.barcode, barcode: null }, juice], juice.barcode)).toBe(
      juice,
    );
  });
});
